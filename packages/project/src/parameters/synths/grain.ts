import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';
import {
  defineEnvelope,
  defineLfoRate,
  defineLfoShape,
  defineLfoSync,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
  VOICE_MODE_PARAMETER,
} from './common';
import { defineSynthFilter } from './synth-filter';

/** In the order of the native WavetableBanks. */
export const GRAIN_BANKS = [
  'Analog',
  'Pulse',
  'Vowel',
  'Organ',
  'Glass',
  'Sweep',
  'Comb',
  'Digital',
] as const;

/** A voice lowers the density until no more grains than this overlap on average. */
export const MAX_GRAIN_OVERLAP = 6;

export const GRAIN_PARAMETERS: readonly ParameterDefinition[] = [
  defineChoice('bank', 'Bank', GRAIN_BANKS, GRAIN_BANKS.indexOf('Sweep')),
  definePercent('position', 'Position', 0.45),
  defineParameter('size', 'Size', [5, 500], 110, 'ms', 'exponential'),
  defineParameter('density', 'Density', [2, 200], 28, 'hz', 'exponential'),
  definePercent('spray', 'Spray', 0.3),
  definePercent('spread', 'Spread', 0.6),
  defineParameter('detune', 'Detune', [0, 1200], 5, 'cents', 'cubic'),
  definePercent('shimmer', 'Shimmer', 0),
  defineParameter('positionEnvAmount', 'Position env', [-1, 1], 0, 'percent'),
  defineLfoShape('lfoShape', 'LFO shape'),
  defineLfoRate('lfoRate', 'LFO rate', 0.3),
  defineLfoSync('lfoSync', 'LFO sync'),
  definePercent('lfoDepth', 'Position LFO', 0.2),
  ...defineSynthFilter({
    cutoff: 9000,
    resonance: 0.1,
    envelopeSemitones: 0,
    envelope: [0, 900, 0.2, 600],
  }),
  ...defineEnvelope('amp', 'Amp', [12, 900, 0.9, 600]),
  VOICE_MODE_PARAMETER,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
];
