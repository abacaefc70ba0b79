import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';
import { defineEnvelope, GLIDE_PARAMETER, LEVEL_PARAMETER, VOICE_MODE_PARAMETER } from './common';

/** In the order of the native ResonatorModel. */
export const RESONATOR_MODELS = ['Modal', 'String'] as const;
/** In the order of the native ExciterType. */
export const RESONATOR_EXCITERS = ['Mallet', 'Pluck', 'Scrape', 'Bow', 'Breath'] as const;

export const RESONATOR_PARAMETERS: readonly ParameterDefinition[] = [
  defineChoice('model', 'Model', RESONATOR_MODELS),
  defineChoice('exciter', 'Exciter', RESONATOR_EXCITERS),
  definePercent('hardness', 'Hardness', 0.75),
  definePercent('structure', 'Structure', 0.25),
  definePercent('brightness', 'Brightness', 0.5),
  definePercent('damping', 'Damping', 0.2),
  defineParameter('position', 'Position', [0.03, 0.5], 0.22, 'percent'),
  definePercent('velocityToBrightness', 'Velocity', 0.5),
  definePercent('spread', 'Spread', 0),
  ...defineEnvelope('amp', 'Amp', [0, 1000, 1, 900]),
  VOICE_MODE_PARAMETER,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
];
