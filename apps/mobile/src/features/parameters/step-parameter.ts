import {
  constrainParameterValue,
  denormalizeParameterValue,
  normalizeParameterValue,
  type ParameterDefinition,
} from '@polyrow/project';

export const POSITION_STEP = 0.01;

/** A step is 1 for a stepped parameter, and a hundredth of the control's travel for any other. */
export function stepParameterValue(
  definition: ParameterDefinition,
  value: number,
  stepCount: number,
): number {
  if (definition.curve === 'stepped') return constrainParameterValue(definition, value + stepCount);
  const position = normalizeParameterValue(definition, value) + stepCount * POSITION_STEP;
  return denormalizeParameterValue(definition, position);
}
