import { z } from 'zod';

import { idSchema, parameterValuesSchema } from './field-schemas';
import { samplerStateSchema, synthStateSchema } from './instrument-schema';
import { BUILT_IN_EFFECT_TYPES } from './mixer-schema';

const presetFields = { id: idSchema, name: z.string().min(1) };

/** A user's preset. It belongs to the app, so a sampler preset holds nothing tied to a sample. */
export const presetSchema = z.discriminatedUnion('kind', [
  z.object({ ...presetFields, kind: z.literal('synth'), state: synthStateSchema }),
  z.object({
    ...presetFields,
    kind: z.literal('sampler'),
    state: samplerStateSchema.omit({
      zones: true,
      slices: true,
      loop: true,
      keyMode: true,
      stretchBars: true,
    }),
  }),
  z.object({
    ...presetFields,
    kind: z.literal('fx'),
    state: z.object({ type: z.enum(BUILT_IN_EFFECT_TYPES), params: parameterValuesSchema }),
  }),
]);

export type Preset = z.infer<typeof presetSchema>;
export type PresetKind = Preset['kind'];
export type PresetState<Kind extends PresetKind> = Extract<Preset, { kind: Kind }>['state'];

export interface PresetOfKind<Kind extends PresetKind> {
  id: string;
  name: string;
  kind: Kind;
  state: PresetState<Kind>;
}
