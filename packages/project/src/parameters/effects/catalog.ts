import type { BuiltInEffectType } from '../../model';
import { getParameterValue, type ParameterValues } from '../definition';
import { formatParameterValue } from '../format';
import { LO_FI, SATURATION, TAPE, VINYL } from './character-effects';
import type { EffectDescription } from './description';
import { COMPRESSOR, GATE, LIMITER, TRANSIENT_DESIGNER } from './dynamics-effects';
import { CHORUS, PHASER } from './modulation-effects';
import { AMBIENT_REVERB, DELAY, GRANULAR, SPACE } from './space-effects';
import { FILTER, PROGRAM_EQ } from './tone-effects';

export const EFFECT_CATALOG: Record<BuiltInEffectType, EffectDescription> = {
  eq: PROGRAM_EQ,
  filter: FILTER,
  compressor: COMPRESSOR,
  limiter: LIMITER,
  gate: GATE,
  transient: TRANSIENT_DESIGNER,
  saturation: SATURATION,
  tape: TAPE,
  vinyl: VINYL,
  lofi: LO_FI,
  chorus: CHORUS,
  phaser: PHASER,
  delay: DELAY,
  space: SPACE,
  ambientReverb: AMBIENT_REVERB,
  granular: GRANULAR,
};

function getEffectParameter(type: BuiltInEffectType, parameterId: string) {
  const definition = EFFECT_CATALOG[type].parameters.find(({ id }) => id === parameterId);
  if (!definition) throw new Error(`Effect type "${type}" has no parameter "${parameterId}"`);
  return definition;
}

/** Returns the value in params, or the catalog default. Throws for an unknown parameterId. */
export function getEffectValue(
  type: BuiltInEffectType,
  params: ParameterValues,
  parameterId: string,
): number {
  return getParameterValue(getEffectParameter(type, parameterId), params);
}

export function formatEffectValue(
  type: BuiltInEffectType,
  params: ParameterValues,
  parameterId: string,
): string {
  const definition = getEffectParameter(type, parameterId);
  return formatParameterValue(definition, getParameterValue(definition, params));
}
