import { SUB_PRESETS } from './sub-presets';
import type { SynthPreset } from './synth-preset';

export { SYNTH_PRESET_CATEGORIES, type SynthPreset } from './synth-preset';

export const SYNTH_PRESETS: readonly SynthPreset[] = [...SUB_PRESETS];
