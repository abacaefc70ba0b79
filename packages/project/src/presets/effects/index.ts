import type { BuiltInEffectType } from '../../model';
import { CHARACTER_PRESETS } from './character-presets';
import { DYNAMICS_PRESETS } from './dynamics-presets';
import type { EffectPreset, EffectPresetsOf } from './effect-preset';
import { MODULATION_PRESETS } from './modulation-presets';
import { SPACE_PRESETS } from './space-presets';
import { TONE_PRESETS } from './tone-presets';

export type { EffectPreset };

export const EFFECT_PRESETS: EffectPresetsOf<BuiltInEffectType> = {
  ...TONE_PRESETS,
  ...DYNAMICS_PRESETS,
  ...CHARACTER_PRESETS,
  ...MODULATION_PRESETS,
  ...SPACE_PRESETS,
};
