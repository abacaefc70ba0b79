import { defineParameter, definePercent } from './definition';

/** A volume at the minimum is silence. */
export const MIXER_PARAMETERS = {
  volumeDb: defineParameter('volumeDb', 'Volume', [-60, 12], 0, 'db'),
  pan: defineParameter('pan', 'Pan', [-1, 1], 0, 'pan'),
  sendA: definePercent('sendA', 'Send A', 0),
  sendB: definePercent('sendB', 'Send B', 0),
} as const;

export type MixerParameterId = keyof typeof MIXER_PARAMETERS;

export const MACRO_PARAMETER = definePercent('macro', 'Macro', 0);
