import { GRAIN_BANKS } from './grain';

export interface MacroControl {
  label: string;
  defaultValue: number;
  /** For a control whose range is divided into equal zones, the name of each. */
  zoneNames?: readonly string[];
}

export interface MacroEngine {
  name: string;
  description: string;
  controls: readonly [MacroControl, MacroControl, MacroControl];
  /** False for noise and drums, which follow the note without a clear pitch. */
  isPitched: boolean;
}

type ControlFields = readonly [label: string, defaultValue: number, zoneNames?: readonly string[]];

function defineEngine(
  name: string,
  description: string,
  ...controlFields: [ControlFields, ControlFields, ControlFields]
): MacroEngine {
  const toControl = ([label, defaultValue, zoneNames]: ControlFields) => ({
    label,
    defaultValue,
    zoneNames,
  });
  const [first, second, third] = controlFields;
  return {
    name,
    description,
    controls: [toControl(first), toControl(second), toControl(third)],
    isPitched: true,
  };
}

function defineUnpitchedEngine(...fields: Parameters<typeof defineEngine>): MacroEngine {
  return { ...defineEngine(...fields), isPitched: false };
}

function defineFmEngine(name: string, description: string, patchNames: string[]): MacroEngine {
  return defineEngine(
    name,
    description,
    ['Patch', 0, patchNames],
    ['Brightness', 0.5],
    ['Time', 0.5],
  );
}

const DUTY_CYCLES = ['12%', '25%', '37%', '50%'];
const ARPEGGIOS = ['Off', 'Octave', 'Fifth', 'Major', 'Minor', 'Sus 4', 'Minor 7', '2 octaves'];
const FM_RATIOS = ['0.5', '1', '1.41', '2', '2.76', '3', '3.5', '4', '5', '7', '9', '11'];
const CHORDS = [
  'Fifths',
  'Sus 4',
  'Minor',
  'Minor 7',
  'Minor 9',
  'Major',
  'Major 7',
  'Major 9',
  'Seventh',
  'Dim 7',
];
const VOICINGS = ['Close', 'Open', 'Wide', 'High'];

/** By engineIndex, in the order of the native engines. */
export const MACRO_ENGINES: readonly MacroEngine[] = [
  defineEngine(
    'Filtered analog',
    'Saw to square through a ladder filter',
    ['Shape', 0.1],
    ['Cutoff', 0.3],
    ['Resonance', 0.4],
  ),
  defineEngine(
    'Phase distortion',
    'A cosine bent into a saw or a square',
    ['Amount', 0.85],
    ['Square', 0],
    ['Ripple', 0],
  ),
  defineFmEngine('FM basses', 'Four six-operator basses', ['Solid', 'Slap', 'Hollow', 'Growl']),
  defineFmEngine('FM keys', 'Four six-operator keyboards', ['Tines', 'Clavinet', 'Organ', 'Bells']),
  defineFmEngine('FM pads', 'Four six-operator pads', ['Strings', 'Glass', 'Brass', 'Choir']),
  defineEngine(
    'Wave terrain',
    'An orbit over a curved surface',
    ['Terrain', 0.3],
    ['Radius', 0.7],
    ['Offset', 0.4],
  ),
  defineEngine(
    'String machine',
    'Octave saws through an ensemble',
    ['Octave', 0.6],
    ['Tone', 0.6],
    ['Ensemble', 0.7],
  ),
  defineEngine(
    'Chiptune',
    'A console pulse with fast arpeggios',
    ['Duty', 0.3, DUTY_CYCLES],
    ['Arpeggio', 0, ARPEGGIOS],
    ['Speed', 0.6],
  ),
  defineEngine(
    'Sync pair',
    'A hard-synced saw and a pulse',
    ['Sync', 0.55],
    ['Detune', 0.15],
    ['Pulse', 0.25],
  ),
  defineEngine(
    'Wavefolder',
    'A sine folded back on itself',
    ['Fold', 0.5],
    ['Shape', 0],
    ['Symmetry', 0.1],
  ),
  defineEngine(
    'Two-operator FM',
    'One sine modulates another',
    ['Amount', 0.6],
    ['Ratio', 0.3, FM_RATIOS],
    ['Feedback', 0.2],
  ),
  defineEngine(
    'Formant',
    'Bursts that ring at fixed pitches',
    ['Formant', 0.6],
    ['Spacing', 0.4],
    ['Width', 0.7],
  ),
  defineEngine(
    'Additive',
    '24 harmonics under a moving peak',
    ['Peak', 0.7],
    ['Width', 0.3],
    ['Hollow', 0],
  ),
  defineEngine(
    'Wavetable',
    'Sweeps through eight banks of waves',
    ['Bank', 0.45, GRAIN_BANKS],
    ['Position', 0.35],
    ['Sweep', 0.5],
  ),
  defineEngine(
    'Chords',
    'A four-note chord on every key',
    ['Chord', 0.35, CHORDS],
    ['Voicing', 0, VOICINGS],
    ['Tone', 0.55],
  ),
  defineEngine(
    'Vowel speech',
    'A voice that sings or babbles',
    ['Vowel', 0],
    ['Size', 0.5],
    ['Speech', 0],
  ),
  defineEngine(
    'Saw swarm',
    'Seven wandering saws',
    ['Detune', 0.4],
    ['Drift', 0.15],
    ['Tone', 0.9],
  ),
  defineUnpitchedEngine(
    'Filtered noise',
    'Noise through a tuned filter',
    ['Response', 0.4],
    ['Resonance', 0.5],
    ['Clock', 0.9],
  ),
  defineUnpitchedEngine(
    'Particle noise',
    'Rain, crackle and droplets',
    ['Density', 0.4],
    ['Scatter', 0.5],
    ['Ring', 0.6],
  ),
  defineEngine(
    'Inharmonic string',
    'A plucked string, from gut to steel bar',
    ['Stiffness', 0.25],
    ['Brightness', 0.6],
    ['Decay', 0.7],
  ),
  defineEngine(
    'Modal',
    'Struck skin, bell, wood and metal',
    ['Material', 2 / 3],
    ['Brightness', 0.6],
    ['Decay', 0.55],
  ),
  defineUnpitchedEngine(
    'Bass drum',
    'A swept sine with click and drive',
    ['Punch', 0.6],
    ['Drive', 0.35],
    ['Decay', 0.45],
  ),
  defineUnpitchedEngine(
    'Snare',
    'A drumhead and its wires',
    ['Snap', 0.6],
    ['Tone', 0.6],
    ['Decay', 0.55],
  ),
  defineUnpitchedEngine(
    'Hi-hat',
    'Metal and noise, closed to open',
    ['Noise', 0.4],
    ['Tone', 0.65],
    ['Decay', 0.3],
  ),
];

export function getMacroEngine(engineIndex: number): MacroEngine {
  const engine = MACRO_ENGINES[engineIndex];
  if (engine === undefined) throw new Error(`engineIndex=${engineIndex} is out of range`);
  return engine;
}
