import type { Groove, NoteTable } from '../../model';

export type GrooveTemplate = Omit<Groove, 'id'>;
export type NoteTableTemplate = Omit<NoteTable, 'id'>;

function defineGroove(name: string, offsets: number[], velocityScales: number[]): GrooveTemplate {
  return {
    name,
    entries: offsets.map((offsetRows, index) => ({
      offsetRows,
      velocityScale: velocityScales[index] ?? 1,
    })),
  };
}

function defineNoteTable(
  name: string,
  entriesPerRow: number,
  loopStartIndex: number | null,
  semitones: number[],
  velocityScales: number[] = [],
): NoteTableTemplate {
  const entries = semitones.map((transposeSemitones, index) => ({
    transposeSemitones,
    velocityScale: velocityScales[index] ?? 1,
  }));
  return { name, entries, entriesPerRow, loopStartIndex };
}

export const BLANK_GROOVE = defineGroove('My groove', [0, 0, 0, 0], []);
export const BLANK_NOTE_TABLE = defineNoteTable('My table', 1, 0, [0, 0, 0, 0]);

export const BUILT_IN_GROOVES: readonly GrooveTemplate[] = [
  defineGroove('Straight', [0, 0, 0, 0], []),
  defineGroove('Late sixteenths', [0, 0.16], [1, 0.9]),
  defineGroove('Triplet shuffle', [0, 1 / 3], [1, 0.82]),
  defineGroove('Swung eighths', [0, 0.2, 0.4, 0.2], [1, 0.8, 0.9, 0.8]),
  defineGroove(
    'Lazy backbeat',
    [0, 0.04, 0.02, 0.08, 0.14, 0.1, 0.04, 0.08],
    [1, 0.8, 0.9, 0.8, 1, 0.8, 0.9, 0.8],
  ),
  defineGroove('Pushing', [0, -0.06, -0.1, -0.12], [1, 0.85, 0.95, 0.9]),
  defineGroove('Samba', [0, 0.08, -0.06, -0.16], [1, 0.7, 0.78, 0.96]),
  defineGroove('Offbeat accents', [0, 0, 0, 0], [0.78, 0.62, 1, 0.62]),
];

export const BUILT_IN_NOTE_TABLES: readonly NoteTableTemplate[] = [
  defineNoteTable('Major arpeggio', 1, 0, [0, 4, 7, 12]),
  defineNoteTable('Minor arpeggio', 1, 0, [0, 3, 7, 12]),
  defineNoteTable('Minor seventh up and down', 1, 0, [0, 3, 7, 10, 12, 10, 7, 3]),
  defineNoteTable('Chip major', 6, 0, [0, 4, 7]),
  defineNoteTable('Chip minor', 6, 0, [0, 3, 7]),
  defineNoteTable('Octave bounce', 2, 0, [0, 12]),
  defineNoteTable('Grace note', 4, null, [-2, 0]),
  defineNoteTable('Pitch drop', 8, null, [24, 12, 7, 3, 0]),
  defineNoteTable('Gate', 2, 0, [0, 0, 0, 0], [1, 0, 0.8, 0]),
];
