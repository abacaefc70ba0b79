import { z } from 'zod';

import {
  bipolarSchema,
  idSchema,
  noteSchema,
  parameterValuesSchema,
  unipolarSchema,
} from './field-schemas';
import { LIMITS } from './limits';
import { pluginRefSchema } from './plugin-schema';

export const SYNTH_ENGINES = ['macro', 'poly2', 'pd', 'sub', 'resonator', 'grain'] as const;
export const SAMPLER_MODES = ['modern', 'vintageA', 'vintageB', 'vintageC'] as const;
export const INTERPOLATIONS = ['none', 'linear', 'cubic'] as const;
export const KEY_MODES = ['pitched', 'kit', 'slices'] as const;
export const STRETCH_MODES = ['repitch', 'granular', 'cyclic'] as const;
export const FILTER_MODELS = [
  'off',
  'lowpass',
  'highpass',
  'bandpass',
  'morph',
  'ladder',
  'comb',
  'formant',
] as const;
export const MODULATION_SOURCES = ['env', 'lfo', 'vel', 'note'] as const;
export const MODULATION_DESTINATIONS = [
  'pitch',
  'gain',
  'pan',
  'cutoff',
  'res',
  'morph',
  'start',
] as const;
export const LFO_SHAPES = ['sine', 'triangle', 'saw', 'square', 'random'] as const;
export const SAMPLE_ORIGINS = ['file', 'video', 'web', 'record', 'bounce'] as const;

const frameSchema = z.int().min(0);
const durationMsSchema = z.number().min(0);

const loopSchema = z.object({
  start: frameSchema,
  end: frameSchema,
  xfadeMs: durationMsSchema,
  pingPong: z.boolean().default(false),
});

const envelopeSchema = z.object({
  attackMs: durationMsSchema.default(0),
  decayMs: durationMsSchema.default(0),
  sustainLevel: unipolarSchema.default(1),
  releaseMs: durationMsSchema.default(5),
});

export const zoneSchema = z.object({
  note: noteSchema,
  sampleId: idSchema,
  gainDb: z.number().default(0),
  pan: bipolarSchema.default(0),
  tuneCents: z.number().default(0),
  startFrame: frameSchema.default(0),
  /** Exclusive; null is the end of the sample. */
  endFrame: frameSchema.nullable().default(null),
  chokeGroup: z.int().min(0).nullable().default(null),
  /** Null uses the sampler's loop. */
  loop: loopSchema.nullable().default(null),
});

export const samplerStateSchema = z.object({
  zones: z.array(zoneSchema).max(LIMITS.maxNote + 1),
  slices: z.array(frameSchema).max(LIMITS.sliceCount),
  mode: z.enum(SAMPLER_MODES),
  bitDepth: z.int().min(4).max(24),
  rateHz: z.int().min(4000).max(48000),
  interp: z.enum(INTERPOLATIONS),
  filter: z.object({
    model: z.enum(FILTER_MODELS),
    cutoff: z.number().positive(),
    res: unipolarSchema,
    morph: unipolarSchema,
  }),
  mods: z.array(
    z.object({
      source: z.enum(MODULATION_SOURCES),
      dest: z.enum(MODULATION_DESTINATIONS),
      amount: bipolarSchema,
    }),
  ),
  loop: loopSchema,
  stretchBars: z.number().positive().nullable(),
  reverse: z.boolean(),
  keyMode: z.enum(KEY_MODES).default('pitched'),
  ampEnvelope: envelopeSchema.prefault({}),
  modEnvelope: envelopeSchema.prefault({}),
  lfo: z
    .object({
      shape: z.enum(LFO_SHAPES).default('sine'),
      rateHz: z.number().positive().default(2),
      /** The period in rows; null uses rateHz. */
      syncRows: z.number().positive().nullable().default(null),
    })
    .prefault({}),
  stretchMode: z.enum(STRETCH_MODES).default('granular'),
});

export const synthStateSchema = z.object({
  engine: z.enum(SYNTH_ENGINES),
  engineIndex: z.int().min(0).max(23).default(0),
  params: parameterValuesSchema,
});

const instrumentFields = {
  id: idSchema,
  name: z.string().default('Instrument'),
  presetName: z.string().nullable(),
  bypassTrackEffects: z.boolean().default(false),
};

export const instrumentSchema = z.discriminatedUnion('type', [
  z.object({ ...instrumentFields, type: z.literal('sampler'), state: samplerStateSchema }),
  z.object({ ...instrumentFields, type: z.literal('synth'), state: synthStateSchema }),
  z.object({
    ...instrumentFields,
    type: z.literal('plugin'),
    state: pluginRefSchema,
    /** A built-in synth plays the notes instead of the plug-in. */
    bypass: z.boolean().optional(),
  }),
]);

export const sampleSchema = z
  .object({
    id: idSchema,
    name: z.string().optional(),
    fileName: z
      .string()
      .regex(/^(?!\.{1,2}$)[^/\\\0]+$/, 'Must be a file name without a directory'),
    frames: frameSchema,
    rate: z.int().positive(),
    channels: z.literal([1, 2]),
    origin: z.enum(SAMPLE_ORIGINS),
    inCrate: z.boolean(),
  })
  .transform((sample) => ({
    ...sample,
    name: sample.name ?? sample.fileName.replace(/\.wav$/i, ''),
  }));

export type SynthEngine = (typeof SYNTH_ENGINES)[number];
export type SampleLoop = z.infer<typeof loopSchema>;
export type Envelope = z.infer<typeof envelopeSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type SamplerState = z.infer<typeof samplerStateSchema>;
export type SynthState = z.infer<typeof synthStateSchema>;
export type Instrument = z.infer<typeof instrumentSchema>;
export type SamplerInstrument = Extract<Instrument, { type: 'sampler' }>;
export type SynthInstrument = Extract<Instrument, { type: 'synth' }>;
export type Sample = z.infer<typeof sampleSchema>;
