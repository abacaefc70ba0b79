import type { SamplerState } from '../model';
import { defineParameter, definePercent, type ParameterDefinition } from './definition';

export interface SamplerParameter extends ParameterDefinition {
  getValue(state: SamplerState): number;
  setValue(state: SamplerState, value: number): void;
}

/** Binds a definition to the field of SamplerState that stores its value. */
function bindParameter<Key extends string>(
  definition: ParameterDefinition,
  getOwner: (state: SamplerState) => Record<Key, number>,
  key: Key,
): SamplerParameter {
  return {
    ...definition,
    getValue: (state) => getOwner(state)[key],
    setValue: (state, value) => {
      getOwner(state)[key] = value;
    },
  };
}

/** The sampler's automatable parameters, in the order of the native processor. */
export const SAMPLER_PARAMETERS: readonly SamplerParameter[] = [
  bindParameter(
    defineParameter('cutoff', 'Cutoff', [20, 20000], 20000, 'hz', 'exponential'),
    (state) => state.filter,
    'cutoff',
  ),
  bindParameter(definePercent('res', 'Resonance', 0), (state) => state.filter, 'res'),
  bindParameter(definePercent('morph', 'Morph', 0), (state) => state.filter, 'morph'),
];
