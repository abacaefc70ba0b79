import { z } from 'zod';

import { COMMAND_CODES } from './commands';
import {
  bpmSchema,
  idSchema,
  midiValueSchema,
  noteSchema,
  rowCountSchema,
  rowSchema,
} from './field-schemas';
import { LIMITS } from './limits';

export const commandSchema = z.object({
  code: z.enum(COMMAND_CODES),
  value: z.int().min(0).max(LIMITS.maxCommandValue),
});

export const stepSchema = z.object({
  row: rowSchema,
  notes: z.array(noteSchema).max(LIMITS.chordNoteCount),
  instrumentId: idSchema.nullable(),
  velocity: z.int().min(0).max(LIMITS.maxVelocity),
  cmds: z.array(commandSchema).max(LIMITS.commandCount),
  noteOff: z.boolean().default(false),
  durationRows: z.number().positive().nullable().default(null),
});

export const automationPointSchema = z.object({ row: rowSchema, value: z.number() });
export const ccPointSchema = z.object({ row: rowSchema, value: midiValueSchema });

export const patternSchema = z.object({
  id: idSchema,
  name: z.string(),
  rows: rowCountSchema,
  rowsPerBeat: z.int().min(1).max(LIMITS.rowsPerBeat).default(4),
  /** Steps by track id, sorted by row, at most one per row. */
  cells: z.record(idSchema, z.array(stepSchema).max(LIMITS.rowCount)),
  lengthRowsByTrackId: z.record(idSchema, rowCountSchema).default(() => ({})),
  /** Points by track id, then by parameter path. */
  automationPoints: z
    .record(idSchema, z.record(z.string(), z.array(automationPointSchema)))
    .default(() => ({})),
  /** Points by track id, then by controller number. */
  ccPoints: z.record(idSchema, z.record(z.string(), z.array(ccPointSchema))).default(() => ({})),
});

export const sectionSchema = z.object({
  id: idSchema,
  name: z.string(),
  patternId: idSchema,
  repeats: z.int().min(1).max(LIMITS.repeatCount),
  mutedTrackIds: z.array(idSchema).default(() => []),
  bpm: bpmSchema.nullable().default(null),
});

export const grooveSchema = z.object({
  id: idSchema,
  name: z.string(),
  entries: z
    .array(
      z.object({ offsetRows: z.number().min(-1).max(1), velocityScale: z.number().min(0).max(2) }),
    )
    .max(LIMITS.tableEntryCount),
});

export const noteTableSchema = z.object({
  id: idSchema,
  name: z.string(),
  entries: z
    .array(
      z.object({
        transposeSemitones: z.number().min(-127).max(127),
        velocityScale: z.number().min(0).max(2),
      }),
    )
    .max(LIMITS.tableEntryCount),
  entriesPerRow: z
    .number()
    .min(1 / 16)
    .max(16)
    .default(1),
  /** With null, the table holds its last entry. */
  loopStartIndex: z
    .int()
    .min(0)
    .max(LIMITS.tableEntryCount - 1)
    .nullable()
    .default(0),
});

export type FxCmd = z.infer<typeof commandSchema>;
export type Step = z.infer<typeof stepSchema>;
export type AutomationPoint = z.infer<typeof automationPointSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Groove = z.infer<typeof grooveSchema>;
export type NoteTable = z.infer<typeof noteTableSchema>;
