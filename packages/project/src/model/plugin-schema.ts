import { z } from 'zod';

import { PARAMETER_CURVES, PARAMETER_UNITS } from '../parameters/definition';
import { idSchema } from './field-schemas';
import { LIMITS } from './limits';

const MAX_FLOAT32 = 3.4e38;
const floatSchema = z.number().min(-MAX_FLOAT32).max(MAX_FLOAT32);

/** A ParameterDefinition with its value. The project holds it, so it works without the plug-in. */
export const pluginParameterSchema = z
  .object({
    id: z.string().min(1),
    label: z.string(),
    min: floatSchema,
    max: floatSchema,
    defaultValue: floatSchema,
    unit: z.enum(PARAMETER_UNITS),
    curve: z.enum(PARAMETER_CURVES),
    options: z.array(z.string()).optional(),
    /** Applies on top of the plug-in's stateBlob. */
    value: floatSchema,
  })
  .refine(({ min, max }) => min < max, 'min must be less than max')
  .refine(({ min, curve }) => curve !== 'exponential' || min > 0, 'min must be positive');

export const pluginRefSchema = z.object({
  componentId: z.string(),
  name: z.string(),
  stateBlob: z.base64(),
  /** What the file's author saw. The app asks the device instead, and leaves this as it is. */
  available: z.boolean(),
  manufacturer: z.string().optional(),
  presetName: z.string().optional(),
  /** Absent until they have been read from the plug-in. */
  parameters: z.array(pluginParameterSchema).max(LIMITS.pluginParameterCount).optional(),
});

export const pluginPresetSchema = z.object({
  id: idSchema,
  name: z.string(),
  componentId: z.string(),
  stateBlob: z.base64(),
});

export type PluginParameter = z.infer<typeof pluginParameterSchema>;
export type PluginRef = z.infer<typeof pluginRefSchema>;
export type PluginPreset = z.infer<typeof pluginPresetSchema>;
