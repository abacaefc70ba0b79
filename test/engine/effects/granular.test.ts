import { getSyncIndex } from '@polyrow/project';

import {
  computeSpectrum,
  measurePitchErrorCents,
  measureSpectralCentroidHz,
} from '../../support/signal-analysis';
import {
  countFrames,
  createNoise,
  createSilence,
  createTone,
  joinSignals,
  measurePeakDb,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

const PLAIN_GRAINS = { position: 0, spray: 0, reverse: 0, spread: 0, feedback: 0, mix: 1 };

describe('granular', () => {
  it.each([-12, 7, 24])('transposes by %d semitones', async (pitch) => {
    const params = { ...PLAIN_GRAINS, pitch, size: 200, density: 1 };

    const { left } = await renderEffect('granular', params, createTone(1000, 1.2, -6));

    const errorCents = measurePitchErrorCents(
      sliceSeconds(left, 1, 1.2),
      SAMPLE_RATE,
      1000 * 2 ** (pitch / 12),
    );
    expect(Math.abs(errorCents)).toBeLessThan(2);
  });

  it('starts one grain per synced division', async () => {
    const params = { ...PLAIN_GRAINS, size: 50, sync: getSyncIndex('1/8') };

    const { left } = await renderEffect('granular', params, createNoise(0.8, 0.5), { bpm: 120 });

    const isSounding = [0.25, 0.375, 0.5, 0.625].map(
      (time) => measurePeakDb(left, time, time + 0.1) > -20,
    );
    expect(isSounding).toEqual([true, false, true, false]);
  });

  it('reads as far back as its position', async () => {
    const input = joinSignals(createNoise(0.1, 0.5), createSilence(0.7));

    const { left } = await renderEffect('granular', { ...PLAIN_GRAINS, position: 500 }, input);

    expect(measureRmsDb(left, 0.5, 0.6)).toBeGreaterThan(-20);
    expect(measureRmsDb(left, 0, 0.5)).toBe(-Infinity);
  });

  it('keeps playing the frozen sound and ignores new input', async () => {
    const input = joinSignals(createTone(500, 0.7, -6), createTone(3000, 1.3, -6));
    const change = { frame: countFrames(0.6), params: { freeze: 1 } };

    const { left } = await renderEffect('granular', { mix: 1 }, input, { change });

    const spectrum = computeSpectrum(sliceSeconds(left, 1.5, 2), SAMPLE_RATE);
    expect(measureRmsDb(left, 1.5, 2)).toBeGreaterThan(-20);
    expect(measureSpectralCentroidHz(spectrum)).toBeLessThan(600);
  });
});
