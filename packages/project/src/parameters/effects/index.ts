export * from '../../presets/effects';
export * from './catalog';
export * from './coloring-responses';
export {
  EFFECT_CATEGORIES,
  getSyncIndex,
  SYNC_DIVISIONS,
  type EffectCategory,
  type EffectDescription,
} from './description';
export type { FrequencyResponse } from './filter-sections';
export * from './frequency-responses';
export { EQ_BANDS, EQ_HIGH_CUT, EQ_LOW_CUT } from './tone-effects';
export * from './transfer-curves';
