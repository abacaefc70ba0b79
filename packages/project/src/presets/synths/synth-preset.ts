import type { SynthEngine, SynthState } from '../../model';

export const SYNTH_PRESET_CATEGORIES = [
  'Bass',
  'Lead',
  'Keys',
  'Pluck',
  'Pad',
  'Bell',
  'Drum',
  'Texture',
] as const;

export interface SynthPreset {
  /** Unique among all factory synth presets. */
  name: string;
  category: (typeof SYNTH_PRESET_CATEGORIES)[number];
  state: SynthState;
}

/** params holds only the values that differ from the catalog's defaults. */
export function createPresetFactory(engine: SynthEngine, engineIndex = 0) {
  return (
    name: string,
    category: SynthPreset['category'],
    params: SynthState['params'],
  ): SynthPreset => ({ name, category, state: { engine, engineIndex, params } });
}
