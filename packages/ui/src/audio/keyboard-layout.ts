const PITCH_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
/** The left edge of each pitch class's touch area, in white-key widths. */
const KEY_OFFSETS = [0, 0.5, 1, 1.5, 2, 3, 3.5, 4, 4.5, 5, 5.5, 6];
const WHITE_KEYS_PER_OCTAVE = 7;

export interface KeyLayout {
  note: number;
  pitchName: string;
  isBlack: boolean;
  /** Fractions of the keyboard's width. */
  left: number;
  width: number;
}

/** Lays out whole octaves from the C at `firstNote`, in ascending pitch. */
export function layOutKeys(firstNote: number, octaveCount: number): KeyLayout[] {
  const width = 1 / (octaveCount * WHITE_KEYS_PER_OCTAVE);
  return Array.from({ length: octaveCount }).flatMap((_, octaveIndex) =>
    PITCH_NAMES.map((pitchName, pitchClass) => ({
      note: firstNote + octaveIndex * PITCH_NAMES.length + pitchClass,
      pitchName,
      isBlack: pitchName.endsWith('#'),
      left: (octaveIndex * WHITE_KEYS_PER_OCTAVE + (KEY_OFFSETS[pitchClass] ?? 0)) * width,
      width,
    })),
  );
}
