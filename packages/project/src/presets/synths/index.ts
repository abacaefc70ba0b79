import { GRAIN_PRESETS } from './grain-presets';
import { MACRO_PRESETS } from './macro-presets';
import { PD_PRESETS } from './pd-presets';
import { POLY2_PRESETS } from './poly2-presets';
import { RESONATOR_PRESETS } from './resonator-presets';
import { SUB_PRESETS } from './sub-presets';
import type { SynthPreset } from './synth-preset';

export { SYNTH_PRESET_CATEGORIES, type SynthPreset } from './synth-preset';

export const SYNTH_PRESETS: readonly SynthPreset[] = [
  ...MACRO_PRESETS,
  ...POLY2_PRESETS,
  ...PD_PRESETS,
  ...SUB_PRESETS,
  ...RESONATOR_PRESETS,
  ...GRAIN_PRESETS,
];
