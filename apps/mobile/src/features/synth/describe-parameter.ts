import {
  formatParameterValue,
  getParameterValue,
  listSynthParameters,
  type ParameterDefinition,
  type SynthState,
} from '@polyrow/project';

export function findSynthParameter(
  state: SynthState,
  parameterId: string,
): ParameterDefinition | undefined {
  return listSynthParameters(state).find(({ id }) => id === parameterId);
}

/** The stored value or the default; 0 when the engine lacks the parameter. */
export function getSynthValue(state: SynthState, parameterId: string): number {
  const definition = findSynthParameter(state, parameterId);
  return definition ? getParameterValue(definition, state.params) : 0;
}

/** The text of a parameter's stored value, such as "Saw". */
export function describeParameter(state: SynthState, parameterId: string): string {
  const definition = findSynthParameter(state, parameterId);
  return definition
    ? formatParameterValue(definition, getParameterValue(definition, state.params))
    : '';
}
