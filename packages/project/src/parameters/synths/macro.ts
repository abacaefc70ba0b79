import { defineParameter, definePercent, type ParameterDefinition } from '../definition';
import { defineEnvelope, GLIDE_PARAMETER, LEVEL_PARAMETER, VOICE_MODE_PARAMETER } from './common';
import { MACRO_ENGINES } from './macro-engines';

export const MACRO_CONTROL_IDS = ['control1', 'control2', 'control3'] as const;

const SHARED_PARAMETERS = [
  ...defineEnvelope('amp', 'Amp', [0.5, 500, 1, 250]),
  definePercent('gateAmount', 'Gate', 0),
  defineParameter('gateDecay', 'Gate decay', [30, 8000], 900, 'ms', 'exponential'),
  definePercent('gateColor', 'Gate colour', 0.7),
  VOICE_MODE_PARAMETER,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
];

// The ids are the same for every engine; the three controls differ in label and default.
const PARAMETERS_BY_ENGINE_INDEX = MACRO_ENGINES.map(({ controls }) => [
  ...controls.map(({ label, defaultValue }, index) =>
    definePercent(`control${index + 1}`, label, defaultValue),
  ),
  ...SHARED_PARAMETERS,
]);

export function listMacroParameters(engineIndex: number): readonly ParameterDefinition[] {
  return PARAMETERS_BY_ENGINE_INDEX[engineIndex] ?? [];
}
