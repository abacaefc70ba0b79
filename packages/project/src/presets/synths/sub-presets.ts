import { createPresetFactory, type SynthPreset } from './synth-preset';

const definePreset = createPresetFactory('sub');

export const SUB_PRESETS: readonly SynthPreset[] = [definePreset('Warm Pluck', 'Pluck', {})];
