import { clampValue, type ParameterValues } from '../definition';
import { getEffectValue } from './catalog';

/** Maps the peak level of a steady input in dB to the output's level in dB. */
export type LevelCurve = (inputDb: number) => number;

/** Maps an input sample to an output sample. */
export type ShaperCurve = (input: number) => number;

function convertDbToGain(db: number): number {
  return 10 ** (db / 20);
}

/** Includes makeup and mix. */
export function createCompressorCurve(params: ParameterValues): LevelCurve {
  const getValue = (parameterId: string) => getEffectValue('compressor', params, parameterId);
  const [thresholdDb, makeupDb, mix] = [getValue('threshold'), getValue('makeup'), getValue('mix')];
  const kneeDb = Math.max(getValue('knee'), 0.001);
  const slope = 1 - 1 / getValue('ratio');
  return (inputDb) => {
    const withinKneeDb = clampValue(inputDb - thresholdDb + kneeDb / 2, 0, kneeDb);
    const aboveKneeDb = Math.max(inputDb - thresholdDb - kneeDb / 2, 0);
    const reductionDb = slope * (withinKneeDb ** 2 / (2 * kneeDb) + aboveKneeDb);
    return inputDb + 20 * Math.log10(1 - mix + mix * convertDbToGain(makeupDb - reductionDb));
  };
}

export function createGateCurve(params: ParameterValues): LevelCurve {
  const getValue = (parameterId: string) => getEffectValue('gate', params, parameterId);
  const [thresholdDb, ratio, rangeDb] = [
    getValue('threshold'),
    getValue('ratio'),
    getValue('range'),
  ];
  return (inputDb) => inputDb - clampValue((thresholdDb - inputDb) * (ratio - 1), 0, rangeDb);
}

export function createLimiterCurve(params: ParameterValues): LevelCurve {
  const gainDb = getEffectValue('limiter', params, 'gain');
  const ceilingDb = getEffectValue('limiter', params, 'ceiling');
  return (inputDb) => Math.min(inputDb + gainDb, ceilingDb);
}

const TUBE_BIAS = 0.35;
const OCTAVE_FUNDAMENTAL_GAIN = 0.4;
const MAKEUP_REFERENCE_POWER = 0.25 ** 2;

function saturateSoftly(input: number): number {
  return input / Math.sqrt(1 + input * input);
}

/** By option of "curve", as in the engine's Waveshaper.cpp. */
const SHAPER_CURVES: readonly ShaperCurve[] = [
  saturateSoftly,
  (input) => saturateSoftly(input + TUBE_BIAS) - saturateSoftly(TUBE_BIAS),
  (input) => clampValue(input, -1, 1),
  Math.sin,
  (input) => OCTAVE_FUNDAMENTAL_GAIN * saturateSoftly(input) + Math.abs(saturateSoftly(input)),
];

function createDrivenCurve(shapeInput: ShaperCurve, driveDb: number): ShaperCurve {
  const drive = convertDbToGain(driveDb);
  const makeup = Math.sqrt((drive ** -2 + MAKEUP_REFERENCE_POWER) / (1 + MAKEUP_REFERENCE_POWER));
  return (input) => makeup * shapeInput(drive * input);
}

/** Includes drive, mix and output. The engine also removes the DC that an asymmetric curve adds. */
export function createSaturationCurve(params: ParameterValues): ShaperCurve {
  const getValue = (parameterId: string) => getEffectValue('saturation', params, parameterId);
  const shapeInput = createDrivenCurve(
    SHAPER_CURVES[getValue('curve')] ?? saturateSoftly,
    getValue('drive'),
  );
  const [mix, outputGain] = [getValue('mix'), convertDbToGain(getValue('output'))];
  return (input) => outputGain * (mix * shapeInput(input) + (1 - mix) * input);
}
