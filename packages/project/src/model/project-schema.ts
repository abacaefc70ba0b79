import { z } from 'zod';

import { bpmSchema } from './field-schemas';
import { instrumentSchema, sampleSchema } from './instrument-schema';
import { LIMITS, SCHEMA_VERSION } from './limits';
import { storedBusSchema, storedTrackSchema, type Bus, type Track } from './mixer-schema';
import { grooveSchema, noteTableSchema, sectionSchema, type Pattern } from './pattern-schema';
import { pluginPresetSchema } from './plugin-schema';

export const projectNameSchema = z.string().min(1).max(LIMITS.nameLength);

const timestampSchema = z.iso.datetime({ offset: true });

export const storedProjectSchema = z.object({
  id: z.guid(),
  name: projectNameSchema,
  bpm: bpmSchema,
  swingPct: z.int().min(0).max(LIMITS.maxSwingPct),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  schemaVersion: z.literal(SCHEMA_VERSION),
  tracks: z.array(storedTrackSchema).min(1).max(LIMITS.trackCount),
  /** parseProject validates each one separately, with patternSchema. */
  patterns: z.array(z.unknown()).min(1).max(LIMITS.patternCount),
  arrangement: z.array(sectionSchema),
  returns: z.tuple([storedBusSchema, storedBusSchema]),
  master: storedBusSchema,
  instruments: z
    .array(instrumentSchema)
    .max(LIMITS.instrumentCount)
    .default(() => []),
  samples: z
    .array(sampleSchema)
    .max(LIMITS.sampleCount)
    .default(() => []),
  grooves: z.array(grooveSchema).default(() => []),
  noteTables: z.array(noteTableSchema).default(() => []),
  pluginPresets: z.array(pluginPresetSchema).default(() => []),
  lockedRandomSeed: z.int().nullable().default(null),
});

export type StoredProject = z.infer<typeof storedProjectSchema>;

/** A loaded project: every optional field of the stored form has its value. */
export interface Project extends Omit<StoredProject, 'tracks' | 'patterns' | 'returns' | 'master'> {
  tracks: Track[];
  patterns: Pattern[];
  returns: [Bus, Bus];
  master: Bus;
}
