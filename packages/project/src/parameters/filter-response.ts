import type { SamplerState } from '../model';
import { clampValue } from './definition';
import { warpFrequency } from './effects/filter-sections';

export type VoiceFilter = SamplerState['filter'];

/** The filter model of each option of the subtractive synth's filterType. */
export const SUB_FILTER_MODELS = ['lowpass', 'ladder', 'bandpass', 'highpass'] as const;

type Complex = readonly [real: number, imaginary: number];
type Formants = readonly [number, number, number];

const LADDER_MAX_FEEDBACK = 3.8;
const VOWEL_FORMANTS_HZ: readonly Formants[] = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];
const FORMANT_GAINS: Formants = [1, 0.7, 0.4];
const FORMANT_NEUTRAL_CUTOFF_HZ = 2000;

/** The frequency relative to the cutoff, as a trapezoidal filter warps it. */
function computeWarpedRatio(hz: number, cutoffHz: number, sampleRate: number): number {
  return warpFrequency(hz, sampleRate) / warpFrequency(cutoffHz, sampleRate);
}

function computeMultimodeGain(ratio: number, resonance: number, morph: number): number {
  const damping = Math.SQRT2 * 2 ** (-4 * resonance);
  const low = Math.max(1 - 2 * morph, 0);
  const high = Math.max(2 * morph - 1, 0);
  const band = (1 - low - high) * damping * 2 ** (2 * resonance);
  return (
    Math.hypot(low - high * ratio ** 2, band * ratio) / Math.hypot(1 - ratio ** 2, damping * ratio)
  );
}

function computeLadderGain(ratio: number, resonance: number): number {
  const feedback = LADDER_MAX_FEEDBACK * resonance;
  const real = 1 - 6 * ratio ** 2 + ratio ** 4 + feedback;
  return (1 + feedback / 2) / Math.hypot(real, 4 * ratio - 4 * ratio ** 3);
}

function computeCombGain({ cutoff, res, morph }: VoiceFilter, hz: number, sampleRate: number) {
  const feedback = (0.5 + 0.47 * res) * (1 - 2 * morph);
  const delayFrames = sampleRate / clampValue(cutoff, 20, sampleRate / 2);
  const wholeFrames = Math.floor(delayFrames);
  const fraction = delayFrames - wholeFrames;
  const radians = (2 * Math.PI * hz) / sampleRate;
  const interpolate = (project: (angle: number) => number) =>
    (1 - fraction) * project(radians * wholeFrames) +
    fraction * project(radians * (wholeFrames + 1));
  return (
    Math.sqrt(1 - feedback ** 2) /
    Math.hypot(1 - feedback * interpolate(Math.cos), feedback * interpolate(Math.sin))
  );
}

function interpolateFormantHz(morph: number, formantIndex: number): number {
  const position = morph * (VOWEL_FORMANTS_HZ.length - 1);
  return VOWEL_FORMANTS_HZ.reduce(
    (sum, formants, vowelIndex) =>
      sum + (formants[formantIndex] ?? 0) * Math.max(0, 1 - Math.abs(position - vowelIndex)),
    0,
  );
}

function computeFormantGain({ cutoff, res, morph }: VoiceFilter, hz: number, sampleRate: number) {
  const shift = (cutoff / FORMANT_NEUTRAL_CUTOFF_HZ) ** 0.25;
  const peakGain = 2 * 2 ** res;
  const sum = FORMANT_GAINS.reduce<Complex>(
    ([real, imaginary], gain, formantIndex) => {
      const ratio = computeWarpedRatio(
        hz,
        interpolateFormantHz(morph, formantIndex) * shift,
        sampleRate,
      );
      const detuning = peakGain ** 2 * (ratio - 1 / ratio);
      const scale = gain / (1 + detuning ** 2);
      return [real + scale, imaginary - scale * detuning];
    },
    [0, 0],
  );
  return peakGain * Math.hypot(...sum);
}

function computeFilterGain(filter: VoiceFilter, hz: number, sampleRate: number): number {
  const ratio = computeWarpedRatio(hz, filter.cutoff, sampleRate);
  switch (filter.model) {
    case 'off':
      return 1;
    case 'lowpass':
      return computeMultimodeGain(ratio, filter.res, 0);
    case 'bandpass':
      return computeMultimodeGain(ratio, filter.res, 0.5);
    case 'highpass':
      return computeMultimodeGain(ratio, filter.res, 1);
    case 'morph':
      return computeMultimodeGain(ratio, filter.res, filter.morph);
    case 'ladder':
      return computeLadderGain(ratio, filter.res);
    case 'comb':
      return computeCombGain(filter, hz, sampleRate);
    case 'formant':
      return computeFormantGain(filter, hz, sampleRate);
  }
}

/** The magnitude response of a voice's native filter at hz, which must be above 0. */
export function computeFilterGainDb(filter: VoiceFilter, hz: number, sampleRate = 48000): number {
  return 20 * Math.log10(computeFilterGain(filter, hz, sampleRate));
}
