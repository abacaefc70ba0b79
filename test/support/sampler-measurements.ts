import type { SamplerState } from '@polyrow/project';

import { buildSampler, buildStep } from './engine-projects';
import { SAMPLE_RATE } from './engine-rendering';
import { createTestSample } from './engine-samples';
import { renderTrack } from './instrument-rendering';
import {
  computeSpectrum,
  convertGainToDb,
  createSine,
  findSpectralPeak,
  measureResidualDb,
  measureToneDb,
  removeTones,
} from './signal-analysis';

const SOURCE_RATE = 44100;
const AMPLITUDE = 0.9;
const HIGHEST_AUDIBLE_HZ = 20000;
const SETTLING_FRAMES = 4096;

/** Transposes a 44.1 kHz sine, whose toneHz is a multiple of 10. Levels are relative to it. */
export async function measureTransposedTone(
  toneHz: number,
  semitones: number,
  state: Partial<SamplerState> = {},
) {
  const frameCount = SOURCE_RATE / 10;
  const sample = createTestSample(
    createSine(toneHz, frameCount, SOURCE_RATE, AMPLITUDE),
    SOURCE_RATE,
  );
  const loop = { start: 0, end: frameCount, xfadeMs: 0, pingPong: false };
  const { left } = await renderTrack(buildSampler(sample, { loop, ...state }), {
    steps: [buildStep(0, {}, { PTCH: 128 + semitones })],
    rows: 3,
  });

  const spectrum = computeSpectrum(left.subarray(SETTLING_FRAMES), SAMPLE_RATE);
  const outputHz = toneHz * 2 ** (semitones / 12);
  const spuriousPeak = findSpectralPeak(removeTones(spectrum, [outputHz]), 0, HIGHEST_AUDIBLE_HZ);
  return {
    gainDb: measureToneDb(spectrum, outputHz) - convertGainToDb(AMPLITUDE),
    thdPlusNoiseDb: measureResidualDb(spectrum, [outputHz]),
    spuriousDb: spuriousPeak.levelDb - convertGainToDb(AMPLITUDE),
  };
}
