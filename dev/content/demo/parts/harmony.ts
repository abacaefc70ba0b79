import { createPartParser, parsePitch } from '../notation';

// Each change keeps its common tones, and the upper voices move by a third at most.
const VOICINGS = {
  Fm9: { keys: 'Ab3 C4 Eb4 G4', pad: 'F3 Eb4 Ab4 C5' },
  Dbmaj9: { keys: 'Ab3 C4 Eb4 F4', pad: 'Db3 F4 Ab4 C5' },
  Bbm9: { keys: 'Ab3 C4 Db4 F4', pad: 'Bb2 F4 Ab4 Bb4' },
  Cm11: { keys: 'G3 Bb3 Eb4 F4', pad: 'C3 Eb4 G4 Bb4' },
  Eb69: { keys: 'G3 Bb3 C4 F4', pad: 'Eb3 Eb4 G4 Bb4' },
};

type Chord = keyof typeof VOICINGS;

function createChordParser(track: 'keys' | 'pad') {
  const entries = Object.entries(VOICINGS).map(
    ([chord, voicing]) => [chord, voicing[track].split(' ').map(parsePitch)] as const,
  );
  return createPartParser(Object.fromEntries(entries));
}

const parseKeys = createChordParser('keys');
const parsePad = createChordParser('pad');

/** The main progression is i VI iv v VII: these chords for two bars each, then Cm11 and Eb69. */
const MAIN_CHORDS: Chord[] = ['Fm9', 'Dbmaj9', 'Bbm9'];
/** VI VII v i, two bars each. */
const BRIDGE_CHORDS: Chord[] = ['Dbmaj9', 'Eb69', 'Cm11', 'Fm9'];

const createGentleBars = (chord: Chord) =>
  `${chord}:5@68 - ${chord}:4@54,PAN=98 - C5@48,CHNC=C0 Bb4:2@4C Ab4:2@50 | ${chord}:10@58,PAN=68 -:2 Eb4:2@48 F4:2@50,CHNC=C0`;

const createCompingBars = (chord: Chord) =>
  `${chord}:4@70 -:2 ${chord}:2@60,PAN=98 -:2 ${chord}:6@68 | -:2 ${chord}@58,PAN=60 -:3 ${chord}:6@68 -:2 ${chord}@50,CHNC=A0 -`;

const createStabBar = (chord: Chord) =>
  `-:2 ${chord}@74,PAN=60 -:2 ${chord}@60,PAN=A0 -:2 ${chord}:2@74 -:4 ${chord}@64,CHNC=B0 -`;

/** Holds the chord, and answers it with three notes that fall from the first. */
const createBalladBars = (chord: Chord, [first, second, third]: [string, string, string]) =>
  `${chord}:12@64,duration=22 ${first}:4@58 | ${second}:6@54 ${third}:2@4C ${chord}:8@4C`;

export const KEYS = {
  gentle: parseKeys(
    ...MAIN_CHORDS.map(createGentleBars),
    'Cm11:5@68 - Cm11:6@54,PAN=98 Bb4:2@4C G4:2@50 | Eb69:10@60,PAN=68 -:2 Bb4:2@48 C5:2@50',
  ),
  build: parseKeys(
    ...MAIN_CHORDS.map(createCompingBars),
    'Cm11:3@68 Cm11:3@60 Cm11:2@64 '.repeat(2),
    'Eb69:3@70 Eb69:3@70 Eb69:2@78 -:8',
  ),
  comping: parseKeys(
    ...MAIN_CHORDS.map(createCompingBars),
    'Cm11:4@70 -:2 Cm11:2@60,PAN=98 -:2 Cm11:6@68 | Eb69:4@70 -:2 Eb69:8@68 -:2',
  ),
  stabs: parseKeys(
    ...MAIN_CHORDS.flatMap((chord) => [chord, chord]).map(createStabBar),
    createStabBar('Cm11'),
    createStabBar('Eb69'),
  ),
  ballad: parseKeys(
    createBalladBars('Dbmaj9', ['F5', 'Eb5', 'C5']),
    createBalladBars('Eb69', ['Eb5', 'C5', 'Bb4']),
    createBalladBars('Cm11', ['G5', 'Eb5', 'C5']),
    createBalladBars('Fm9', ['F5', 'Eb5', 'C5']),
  ),
  bridge: parseKeys(...BRIDGE_CHORDS.map(createCompingBars)),
  lastChord: parseKeys('Fm9:24@68,duration=96 C5:4@58 Eb5:4@58 | F5:16@58 | Fm9+C5:48@50 | -:32'),
};

export const PAD = {
  main: parsePad(
    'Fm9:6@60 .:4,PAN=70 .:22,PAN=80',
    'Dbmaj9:32@60',
    'Bbm9:32@60',
    'Cm11:16@60',
    'Eb69:16@64',
  ),
  build: parsePad(
    'Fm9:32@60',
    'Dbmaj9:32@60',
    'Bbm9:32@64',
    'Cm11:16@6C,NTBL=03',
    'Eb69:8@74,NTBL=03 -:8',
  ),
  bridge: parsePad(...BRIDGE_CHORDS.map((chord) => `${chord}:32@68`)),
  lastChord: parsePad('Fm9:88@68 -:40'),
};
