export const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
export const MIDDLE_C_NOTE = 60;

/** Note 60 is "C-4" and note 61 is "C#4". The octave below 0 is written "m" to keep 3 characters. */
export function formatNote(note: number): string {
  const octave = Math.floor(note / 12) - 1;
  return `${PITCH_CLASS_NAMES[note % 12]?.padEnd(2, '-')}${octave < 0 ? 'm' : octave}`;
}

export function convertNoteToHz(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}
