import {
  formatParameterValue,
  getParameterValue,
  listSynthParameters,
  type SynthState,
} from '@polyrow/project';

/** The text of a parameter's stored value, such as "Saw". */
export function describeParameter(state: SynthState, parameterId: string): string {
  const definition = listSynthParameters(state).find(({ id }) => id === parameterId);
  return definition
    ? formatParameterValue(definition, getParameterValue(definition, state.params))
    : '';
}
