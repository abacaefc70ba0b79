import type { BuiltInEffectType } from '../../model';

export interface EffectPreset {
  name: string;
  /** Replaces a slot's params. A parameter that is missing takes its catalog default. */
  params: Readonly<Record<string, number>>;
}

export type EffectPresetsOf<Type extends BuiltInEffectType> = Record<Type, readonly EffectPreset[]>;
