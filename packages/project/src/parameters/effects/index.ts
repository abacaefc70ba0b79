import type { BuiltInEffectType } from '../../model';
import type { ParameterDefinition } from '../definition';

export interface EffectDescription {
  name: string;
  /** In the order of the native processor's parameters. */
  parameters: readonly ParameterDefinition[];
}

export const EFFECT_CATALOG: Partial<Record<BuiltInEffectType, EffectDescription>> = {};
