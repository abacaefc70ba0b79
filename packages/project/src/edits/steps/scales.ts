export const SCALES = {
  major: { name: 'Major', semitones: [0, 2, 4, 5, 7, 9, 11] },
  minor: { name: 'Minor', semitones: [0, 2, 3, 5, 7, 8, 10] },
  harmonicMinor: { name: 'Harmonic minor', semitones: [0, 2, 3, 5, 7, 8, 11] },
  dorian: { name: 'Dorian', semitones: [0, 2, 3, 5, 7, 9, 10] },
  phrygian: { name: 'Phrygian', semitones: [0, 1, 3, 5, 7, 8, 10] },
  lydian: { name: 'Lydian', semitones: [0, 2, 4, 6, 7, 9, 11] },
  mixolydian: { name: 'Mixolydian', semitones: [0, 2, 4, 5, 7, 9, 10] },
  majorPentatonic: { name: 'Major pentatonic', semitones: [0, 2, 4, 7, 9] },
  minorPentatonic: { name: 'Minor pentatonic', semitones: [0, 3, 5, 7, 10] },
  blues: { name: 'Blues', semitones: [0, 3, 5, 6, 7, 10] },
} satisfies Record<string, { name: string; semitones: number[] }>;

export type ScaleId = keyof typeof SCALES;

export interface MusicalKey {
  scaleId: ScaleId;
  /** 0 is C. */
  rootPitchClass: number;
}

export function isNoteInKey(note: number, { scaleId, rootPitchClass }: MusicalKey): boolean {
  return SCALES[scaleId].semitones.includes((note - rootPitchClass + 12) % 12);
}

/** The nearest note of the key at or below note; above it when there is none below. */
export function snapNoteToKey(note: number, key: MusicalKey): number {
  for (let candidate = note; candidate >= 0; candidate--) {
    if (isNoteInKey(candidate, key)) return candidate;
  }
  return snapNoteToKey(note + 1, key);
}
