export * from './catalog';
export {
  EFFECT_CATEGORIES,
  getSyncIndex,
  SYNC_DIVISIONS,
  type EffectCategory,
  type EffectDescription,
} from './description';
export { EQ_BANDS } from './tone-effects';
