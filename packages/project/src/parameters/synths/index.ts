import type { SynthEngine, SynthState } from '../../model';
import type { ParameterDefinition } from '../definition';
import { SUB_PARAMETERS } from './sub';

/** Each list is in the order of the native processor's parameters. */
export const SYNTH_PARAMETERS: Partial<Record<SynthEngine, readonly ParameterDefinition[]>> = {
  sub: SUB_PARAMETERS,
};

export function listSynthParameters(state: SynthState): readonly ParameterDefinition[] {
  return SYNTH_PARAMETERS[state.engine] ?? [];
}
