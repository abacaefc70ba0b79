import type { SamplerState } from '../model';
import { defineParameter, definePercent, type ParameterDefinition } from './definition';
import { defineEnvelope, defineLfoRate } from './synths/common';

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

function bindEnvelope(
  field: 'ampEnvelope' | 'modEnvelope',
  idPrefix: string,
  labelPrefix: string,
): SamplerParameter[] {
  const [attack, decay, sustain, release] = defineEnvelope(idPrefix, labelPrefix, [0, 0, 1, 5]);
  const getEnvelope = (state: SamplerState) => state[field];
  return [
    bindParameter(attack, getEnvelope, 'attackMs'),
    bindParameter(decay, getEnvelope, 'decayMs'),
    bindParameter(sustain, getEnvelope, 'sustainLevel'),
    bindParameter(release, getEnvelope, 'releaseMs'),
  ];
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
  ...bindEnvelope('ampEnvelope', 'amp', 'Amp'),
  ...bindEnvelope('modEnvelope', 'mod', 'Mod'),
  bindParameter(defineLfoRate('lfoRate', 'LFO rate', 2), (state) => state.lfo, 'rateHz'),
  bindParameter(
    defineParameter('bitDepth', 'Bit depth', [4, 24], 24, 'bits', 'stepped'),
    (state) => state,
    'bitDepth',
  ),
  {
    ...defineParameter('rateHz', 'Sample rate', [4000, 48000], 48000, 'hz', 'exponential'),
    getValue: (state) => state.rateHz,
    // The schema stores whole hertz.
    setValue: (state, value) => {
      state.rateHz = Math.round(value);
    },
  },
];

export interface SamplerModeDefaults extends Pick<SamplerState, 'bitDepth' | 'rateHz' | 'interp'> {
  label: string;
  description: string;
}

/** Each playback mode with the settings of the hardware that it models. */
export const SAMPLER_MODE_DEFAULTS: Record<SamplerState['mode'], SamplerModeDefaults> = {
  modern: {
    label: 'Modern',
    description: 'Clean and transparent',
    bitDepth: 24,
    rateHz: 48000,
    interp: 'cubic',
  },
  vintageA: {
    label: 'Vintage A',
    description: '12-bit drum machine: gritty, with a ringing top',
    bitDepth: 12,
    rateHz: 26000,
    interp: 'none',
  },
  vintageB: {
    label: 'Vintage B',
    description: '8-bit keyboard: dark and breathy',
    bitDepth: 8,
    rateHz: 27700,
    interp: 'linear',
  },
  vintageC: {
    label: 'Vintage C',
    description: '12-bit rack unit: warm and rounded',
    bitDepth: 12,
    rateHz: 32000,
    interp: 'cubic',
  },
};
