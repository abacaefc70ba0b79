import { z } from 'zod';

import {
  bipolarSchema,
  idSchema,
  midiValueSchema,
  parameterValuesSchema,
  rowCountSchema,
  unipolarSchema,
} from './field-schemas';
import { LIMITS } from './limits';
import { automationPointSchema, ccPointSchema } from './pattern-schema';
import { pluginRefSchema } from './plugin-schema';

export const BUILT_IN_EFFECT_TYPES = [
  'eq',
  'saturation',
  'tape',
  'vinyl',
  'gate',
  'transient',
  'granular',
  'ambientReverb',
  'space',
  'delay',
  'lofi',
  'compressor',
  'limiter',
  'filter',
  'chorus',
  'phaser',
] as const;

export const effectSlotSchema = z.object({
  id: idSchema,
  type: z.enum([...BUILT_IN_EFFECT_TYPES, 'plugin']),
  params: parameterValuesSchema,
  bypass: z.boolean(),
  plugin: pluginRefSchema.nullable().default(null),
  sidechainTrackId: idSchema.nullable().default(null),
});

/** A stored slot may omit its id; parseProject assigns one. */
const storedEffectChainSchema = z
  .array(effectSlotSchema.partial({ id: true }))
  .max(LIMITS.effectCount);

export const storedBusSchema = z.object({ fx: storedEffectChainSchema, volumeDb: z.number() });

const macroSchema = z.object({
  name: z.string(),
  targetParam: z.string(),
  min: z.number(),
  max: z.number(),
  value: unipolarSchema,
});

const automationLaneSchema = z.object({
  paramPath: z.string(),
  points: z.array(automationPointSchema),
});
const ccLaneSchema = z.object({ cc: midiValueSchema, points: z.array(ccPointSchema) });

export const storedTrackSchema = z.object({
  id: idSchema,
  name: z.string(),
  colorIndex: z.int().min(0).optional(),
  lengthRows: rowCountSchema,
  instrumentId: idSchema.nullable(),
  kind: z.enum(['sampler', 'synth', 'plugin', 'midi']),
  grooveId: idSchema.nullable(),
  macros: z.array(macroSchema).length(LIMITS.macroCount),
  automation: z.array(automationLaneSchema).max(LIMITS.automationLaneCount),
  midiChannel: z.int().min(1).max(16).nullable(),
  midiPortId: z.string().nullable().default(null),
  midiBank: z.int().min(0).max(16383).nullable().default(null),
  midiProgram: midiValueSchema.nullable().default(null),
  ccLanes: z.array(ccLaneSchema).max(LIMITS.ccLaneCount),
  fx: storedEffectChainSchema,
  volumeDb: z.number(),
  pan: bipolarSchema,
  sendA: unipolarSchema,
  sendB: unipolarSchema,
  muted: z.boolean(),
  solo: z.boolean(),
});

export type BuiltInEffectType = (typeof BUILT_IN_EFFECT_TYPES)[number];
export type FxSlot = z.infer<typeof effectSlotSchema>;
export type Macro = z.infer<typeof macroSchema>;
export type AutoLane = z.infer<typeof automationLaneSchema>;
export type CcLane = z.infer<typeof ccLaneSchema>;

export interface Bus {
  fx: FxSlot[];
  volumeDb: number;
}

export interface Track extends Omit<z.infer<typeof storedTrackSchema>, 'fx' | 'colorIndex'> {
  fx: FxSlot[];
  colorIndex: number;
}

/** Identifies a mixer channel: anything that has an effect chain and a volume. */
export type ChannelRef =
  { kind: 'track'; trackId: string } | { kind: 'return'; returnIndex: 0 | 1 } | { kind: 'master' };
