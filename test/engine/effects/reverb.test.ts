import {
  computeSpectrum,
  convertGainToDb,
  measureDifferenceDb,
  measureLevelDb,
  measurePeak,
} from '../../support/signal-analysis';
import {
  countFrames,
  createImpulse,
  createNoise,
  createSilence,
  createTone,
  joinSignals,
  measureDecaySeconds,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

const MODELS = ['room', 'plate', 'hall'].map((name, model) => ({ name, model }));

/** Noise below about 700 Hz, the range that the decay setting describes. */
function createDullBurst(totalSeconds: number): Float32Array {
  let [first, second] = [0, 0];
  const burst = createNoise(0.02, 1).map((value) => {
    first += 0.1 * (value - first);
    return (second += 0.1 * (first - second));
  });
  return joinSignals(burst, createSilence(totalSeconds - 0.02));
}

/** The spectrum's amplitudes from minHz to maxHz. */
function measureBand(signal: Float32Array, minHz: number, maxHz: number): Float64Array {
  const { amplitudes, binHz } = computeSpectrum(signal, SAMPLE_RATE);
  return amplitudes.subarray(Math.round(minHz / binHz), Math.round(maxHz / binHz));
}

function measureCrestDb(values: Float32Array | Float64Array): number {
  return convertGainToDb(measurePeak(values)) - measureLevelDb(values);
}

describe('space', () => {
  it.each(MODELS.flatMap((model) => [0.5, 3].map((decay) => ({ ...model, decay }))))(
    'decays within 15% of $decay s as a $name',
    async ({ model, decay }) => {
      const { left } = await renderEffect(
        'space',
        { model, decay, mix: 1 },
        createDullBurst(decay + 0.2),
      );

      expect(Math.abs(measureDecaySeconds(left) / decay - 1)).toBeLessThan(0.15);
    },
  );

  // Gaussian noise has a crest factor near 11 dB here; separate echoes or resonances have more.
  it.each(MODELS)('is as dense as noise after 100 ms as a $name', async ({ model }) => {
    const { left } = await renderEffect('space', { model, damping: 0, mix: 1 }, createImpulse(0.2));

    expect(measureCrestDb(sliceSeconds(left, 0.1, 0.15))).toBeLessThan(14);
  });

  it.each(MODELS)('has no ringing resonance in its tail as a $name', async ({ model }) => {
    const { left } = await renderEffect('space', { model, damping: 0, mix: 1 }, createImpulse(1.5));

    expect(measureCrestDb(measureBand(sliceSeconds(left, 1.1, 1.5), 200, 4000))).toBeLessThan(13);
  });

  it.each(MODELS)('has uncorrelated channels as a $name', async ({ model }) => {
    const { left, right } = await renderEffect('space', { model, mix: 1 }, createImpulse(0.6));

    expect(measureDifferenceDb(left, right)).toBeCloseTo(3, 0);
  });

  it('is silent during the pre-delay', async () => {
    const { left } = await renderEffect('space', { preDelay: 100, mix: 1 }, createImpulse(0.2));

    expect(measureRmsDb(left, 0.1, 0.2)).toBeGreaterThan(-70);
    expect(measurePeak(sliceSeconds(left, 0, 0.1))).toBe(0);
  });

  it('shortens the treble with damping', async () => {
    const measureTrebleDb = async (damping: number) => {
      const { left } = await renderEffect('space', { damping, mix: 1 }, createImpulse(0.7));
      return measureLevelDb(measureBand(sliceSeconds(left, 0.5, 0.7), 5000, 7000));
    };

    expect(await measureTrebleDb(0.8)).toBeLessThan((await measureTrebleDb(0)) - 30);
  });
});

describe('ambient reverb', () => {
  it.each([2, 8])('decays within 15%% of %d s', async (decay) => {
    const { left } = await renderEffect(
      'ambientReverb',
      { decay, shimmer: 0, mix: 1 },
      createDullBurst(decay),
    );

    expect(Math.abs(measureDecaySeconds(left) / decay - 1)).toBeLessThan(0.15);
  });

  it.each([
    { interval: 0, hz: 750 },
    { interval: 1, hz: 1000 },
    { interval: 2, hz: 1500 },
  ])('shimmers at $hz Hz above a 500 Hz tone', async ({ interval, hz }) => {
    const measureShimmerDb = async (shimmer: number) => {
      const { left } = await renderEffect(
        'ambientReverb',
        { shimmer, interval, mix: 1 },
        createTone(500, 1.4, -12),
      );
      return measureLevelDb(measureBand(sliceSeconds(left, 0.7, 1.4), hz - 30, hz + 30));
    };

    expect(await measureShimmerDb(1)).toBeGreaterThan((await measureShimmerDb(0)) + 30);
  });

  it('dies out with full shimmer and no damping', async () => {
    const { left } = await renderEffect(
      'ambientReverb',
      { decay: 3, shimmer: 1, interval: 0, damping: 0, mix: 1 },
      createDullBurst(6),
    );

    expect(measureRmsDb(left, 5.5, 6)).toBeLessThan(measureRmsDb(left, 0, 0.5) - 50);
  });

  it('holds its level while frozen', async () => {
    const change = { frame: countFrames(0.5), params: { freeze: 1 } };

    const { left } = await renderEffect('ambientReverb', { decay: 2, mix: 1 }, createDullBurst(4), {
      change,
    });

    expect(Math.abs(measureRmsDb(left, 3, 4) - measureRmsDb(left, 1, 2))).toBeLessThan(1.5);
  });
});
