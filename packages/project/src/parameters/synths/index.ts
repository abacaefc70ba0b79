import type { SynthEngine, SynthState } from '../../model';
import type { ParameterDefinition } from '../definition';
import { GRAIN_PARAMETERS } from './grain';
import { listMacroParameters } from './macro';
import { PD_PARAMETERS } from './pd';
import { POLY2_PARAMETERS } from './poly2';
import { RESONATOR_PARAMETERS } from './resonator';
import { SUB_PARAMETERS } from './sub';

export { MAX_GRAIN_OVERLAP } from './grain';
export { MACRO_CONTROL_IDS } from './macro';
export * from './macro-engines';
export { MATRIX_SLOT_NUMBERS, MATRIX_SOURCES, MATRIX_TARGETS } from './poly2';
export * from './resonator-partials';
export {
  convertStageEnvelopeToParams,
  MAX_STAGE_COUNT,
  readStageEnvelope,
  type StageEnvelope,
} from './stage-envelope';

/** Each list is in the order of the native processor's parameters. */
export const SYNTH_PARAMETERS: Record<SynthEngine, readonly ParameterDefinition[]> = {
  macro: listMacroParameters(0),
  poly2: POLY2_PARAMETERS,
  pd: PD_PARAMETERS,
  sub: SUB_PARAMETERS,
  resonator: RESONATOR_PARAMETERS,
  grain: GRAIN_PARAMETERS,
};

export function listSynthParameters(state: SynthState): readonly ParameterDefinition[] {
  return state.engine === 'macro'
    ? listMacroParameters(state.engineIndex)
    : SYNTH_PARAMETERS[state.engine];
}
