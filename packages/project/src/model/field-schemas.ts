import { z } from 'zod';

import { LIMITS } from './limits';

/** Ids are used as object keys, so a name that Object.prototype defines cannot be one. */
export const idSchema = z
  .string()
  .min(1)
  .refine((id) => !(id in Object.prototype), 'Reserved word');
export const noteSchema = z.int().min(0).max(LIMITS.maxNote);
export const midiValueSchema = z.int().min(0).max(127);
export const rowCountSchema = z.int().min(1).max(LIMITS.rowCount);
export const rowSchema = z
  .int()
  .min(0)
  .max(LIMITS.rowCount - 1);
export const bpmSchema = z.number().min(LIMITS.minBpm).max(LIMITS.maxBpm);
export const unipolarSchema = z.number().min(0).max(1);
export const bipolarSchema = z.number().min(-1).max(1);
export const parameterValuesSchema = z.record(z.string(), z.number());
