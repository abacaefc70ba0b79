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
  OSCILLATOR_WAVEFORMS,
  VOICE_MODE_PARAMETER,
} from './common';
import { defineSynthFilter } from './synth-filter';

/** In the order of the native ModulationSource. */
export const MATRIX_SOURCES = [
  'Off',
  'LFO 1',
  'LFO 2',
  'Filter env',
  'Amp env',
  'Velocity',
  'Key',
  'Random',
] as const;

/** In the order of the native ModulationTarget. */
export const MATRIX_TARGETS = [
  'Cutoff',
  'Resonance',
  'Drive',
  'Pitch',
  'Osc 2 pitch',
  'Pulse width',
  'Osc mix',
  'Ring',
  'Noise',
  'Unison detune',
  'Volume',
  'Pan',
  'LFO 1 rate',
] as const;

export const MATRIX_SLOT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

function defineLfo(number: number, defaultHz: number): ParameterDefinition[] {
  return [
    defineLfoShape(`lfo${number}Shape`, `LFO ${number} shape`),
    defineLfoRate(`lfo${number}Rate`, `LFO ${number} rate`, defaultHz),
    defineLfoSync(`lfo${number}Sync`, `LFO ${number} sync`),
    defineParameter(`lfo${number}Fade`, `LFO ${number} fade`, [0, 5000], 0, 'ms', 'cubic'),
  ];
}

function defineModulationSlot(number: number): ParameterDefinition[] {
  return [
    defineChoice(`mod${number}Source`, `Mod ${number} source`, MATRIX_SOURCES),
    defineChoice(`mod${number}Target`, `Mod ${number} target`, MATRIX_TARGETS),
    defineParameter(`mod${number}Amount`, `Mod ${number} amount`, [-1, 1], 0, 'percent'),
  ];
}

export const POLY2_PARAMETERS: readonly ParameterDefinition[] = [
  defineChoice('osc1Wave', 'Osc 1 wave', OSCILLATOR_WAVEFORMS),
  defineChoice('osc2Wave', 'Osc 2 wave', OSCILLATOR_WAVEFORMS),
  defineParameter('osc1PulseWidth', 'Osc 1 width', [0.05, 0.95], 0.5, 'percent'),
  defineParameter('osc2PulseWidth', 'Osc 2 width', [0.05, 0.95], 0.5, 'percent'),
  defineParameter('osc2Pitch', 'Osc 2 pitch', [-24, 36], 0, 'semitones', 'stepped'),
  defineParameter('detune', 'Detune', [0, 50], 9, 'cents'),
  definePercent('oscMix', 'Osc mix', 0.4),
  defineChoice('sync', 'Osc sync', ['Off', 'On']),
  definePercent('ringMix', 'Ring', 0),
  definePercent('noiseLevel', 'Noise', 0),
  defineParameter('unison', 'Unison', [1, 7], 1, 'none', 'stepped'),
  defineParameter('unisonDetune', 'Unison detune', [0, 100], 14, 'cents'),
  definePercent('unisonWidth', 'Unison width', 0.7),
  ...defineSynthFilter({
    cutoff: 2200,
    resonance: 0.15,
    envelopeSemitones: 22,
    envelope: [15, 900, 0.35, 500],
  }),
  ...defineEnvelope('amp', 'Amp', [4, 900, 0.8, 320]),
  ...defineLfo(1, 5.2),
  ...defineLfo(2, 0.4),
  ...MATRIX_SLOT_NUMBERS.flatMap(defineModulationSlot),
  VOICE_MODE_PARAMETER,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
];
