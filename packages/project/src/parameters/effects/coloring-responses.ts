import type { ParameterValues } from '../definition';
import { getEffectValue } from './catalog';
import { createCascadeResponse, type FrequencyResponse } from './filter-sections';

const SAMPLE_RATE = 48000;

/** The head bump and the bandwidth of the engine's Tape.cpp, for a quiet input. */
export function createTapeResponse(params: ParameterValues): FrequencyResponse {
  const speedFactor = 2 ** (getEffectValue('tape', params, 'speed') / 2);
  const gainDb = getEffectValue('tape', params, 'bump');
  return createCascadeResponse(
    [
      { shape: 'bell', hz: 45 * speedFactor, q: 1.2, gainDb },
      { shape: 'lowPass', hz: 7000 * speedFactor, q: 0.6 },
    ],
    SAMPLE_RATE,
  );
}

/** The bandwidth that wear leaves, as in the engine's Vinyl.cpp. */
export function createVinylResponse(params: ParameterValues): FrequencyResponse {
  const wear = getEffectValue('vinyl', params, 'wear');
  return createCascadeResponse(
    [
      { shape: 'highPass', hz: 15 * 2 ** (3.5 * wear), q: Math.SQRT1_2 },
      { shape: 'lowPass', hz: 20000 * 2 ** (-2.7 * wear), q: Math.SQRT1_2 },
    ],
    SAMPLE_RATE,
  );
}

/** The notches of the engine's Phaser.cpp with its LFO at rest. */
export function createPhaserResponse(params: ParameterValues): FrequencyResponse {
  const getValue = (parameterId: string) => getEffectValue('phaser', params, parameterId);
  const [centerHz, feedback, mix] = [getValue('center'), getValue('feedback'), getValue('mix')];
  const stageCount = 4 * (getValue('stages') + 1);
  const dryGain = 1 - mix * (1 - Math.SQRT1_2);
  const wetGain = mix * Math.SQRT1_2 * Math.sqrt(1 - feedback ** 2);
  return (hz) => {
    const radians = (Math.PI * hz) / SAMPLE_RATE;
    const warpedRatio = Math.tan(radians) / Math.tan((Math.PI * centerHz) / SAMPLE_RATE);
    const chainPhase = -2 * stageCount * Math.atan(warpedRatio);
    // The feedback path is the chain and one frame of delay.
    const loopPhase = chainPhase - 2 * radians;
    const loopReal = 1 - feedback * Math.cos(loopPhase);
    const loopImaginary = -feedback * Math.sin(loopPhase);
    const magnitude = Math.hypot(
      dryGain * loopReal + wetGain * Math.cos(chainPhase),
      dryGain * loopImaginary + wetGain * Math.sin(chainPhase),
    );
    return 20 * Math.log10(magnitude / Math.hypot(loopReal, loopImaginary));
  };
}
