import fc from 'fast-check';

import { createCompressorCurve, createGateCurve, createLimiterCurve } from '@polyrow/project';

import { computeSpectrum, measurePeak, measureResidualDb } from '../../support/signal-analysis';
import {
  createHits,
  createSilence,
  createTone,
  joinSignals,
  measurePeakDb,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

/** What a one-pole smoother still has to cover after one time constant. */
const TIME_CONSTANT_REMAINDER = Math.exp(-1);

/** Its period divides a millisecond, so that the peak of any millisecond is the tone's. */
function createProbeTone(seconds: number, peakDb: number): Float32Array {
  return createTone(4000, seconds, peakDb);
}

function measureLevelAt(signal: Float32Array, time: number): number {
  return measurePeakDb(signal, time - 0.0002, time + 0.0002);
}

describe('compressor', () => {
  const params = { threshold: -30, ratio: 4, knee: 0, makeup: 0, attack: 20, release: 100 };

  it.each([2, 4, 10])('divides the level above the threshold by a ratio of %d', async (ratio) => {
    const { left } = await renderEffect(
      'compressor',
      { ...params, ratio },
      createProbeTone(0.3, -10),
    );

    expect(measureLevelAt(left, 0.25)).toBeCloseTo(-30 + 20 / ratio, 1);
  });

  it.each([-45, -34, -30, -26, -6])(
    'is within 0.5 dB of its drawn curve at %d dB',
    async (inputDb) => {
      const softParams = { ...params, knee: 12, makeup: 5, mix: 0.8 };

      const { left } = await renderEffect('compressor', softParams, createProbeTone(0.3, inputDb));

      expect(measureLevelAt(left, 0.25)).toBeCloseTo(createCompressorCurve(softParams)(inputDb), 0);
    },
  );

  it('applies 63% of the reduction after the attack time', async () => {
    const { left } = await renderEffect('compressor', params, createProbeTone(0.1, -10));

    expect(measureLevelAt(left, 0.02)).toBeCloseTo(-25 + 15 * TIME_CONSTANT_REMAINDER, 0);
  });

  it('releases 63% of the reduction after the release time', async () => {
    const input = joinSignals(createProbeTone(0.1, -10), createProbeTone(0.2, -40));

    const { left } = await renderEffect('compressor', { ...params, attack: 1 }, input);

    expect(measureLevelAt(left, 0.2)).toBeCloseTo(-40 - 15 * TIME_CONSTANT_REMAINDER, 0);
  });

  it('follows the level of its sidechain track', async () => {
    const sidechain = joinSignals(createSilence(0.1), createProbeTone(0.2, -10));

    const { left } = await renderEffect('compressor', params, createProbeTone(0.3, -6), {
      sidechain,
    });

    expect(measureLevelAt(left, 0.05)).toBeCloseTo(-6, 1);
    expect(measureLevelAt(left, 0.28)).toBeCloseTo(-21, 0);
  });

  it('ignores bass below the detector low cut', async () => {
    const { left } = await renderEffect(
      'compressor',
      { ...params, detectorLowCut: 500 },
      createTone(50, 0.5, -10),
    );

    expect(measurePeakDb(left, 0.4, 0.5)).toBeCloseTo(-10, 0);
  });
});

describe('limiter', () => {
  it('never passes its ceiling', async () => {
    const paramsArbitrary = fc.record({
      gain: fc.integer({ min: 3, max: 24 }),
      ceiling: fc.integer({ min: -24, max: 0 }),
      release: fc.integer({ min: 5, max: 1000 }),
    });
    const input = createHits(0.5);

    await fc.assert(
      fc.asyncProperty(paramsArbitrary, async (params) => {
        const { left } = await renderEffect('limiter', params, input);
        expect(measurePeak(left) / 10 ** (params.ceiling / 20)).toBeCloseTo(1, 5);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  it('passes a signal below the ceiling unchanged', async () => {
    const input = createHits(0.1);

    expect((await renderEffect('limiter', {}, input)).left).toEqual(input);
  });

  it('passes the signal unchanged again after a peak', async () => {
    const quietPart = createProbeTone(0.3, -20);

    const { left } = await renderEffect(
      'limiter',
      { ceiling: -12, release: 5 },
      joinSignals(createProbeTone(0.1, 0), quietPart),
    );

    expect(sliceSeconds(left, 0.35, 0.4)).toEqual(sliceSeconds(quietPart, 0.25, 0.3));
  });

  it('turns a bass tone down without distorting it', async () => {
    const params = { gain: 12, ceiling: -1 };

    const { left } = await renderEffect('limiter', params, createTone(55, 1, -3));

    expect(measurePeakDb(left, 0.3, 1)).toBeCloseTo(createLimiterCurve(params)(-3), 1);
    expect(
      measureResidualDb(computeSpectrum(sliceSeconds(left, 0.3, 1), SAMPLE_RATE), [55]),
    ).toBeLessThan(-80);
  });

  it('has the reduction in place before a sudden peak, instead of clipping it', async () => {
    const input = joinSignals(createSilence(0.01), createProbeTone(0.01, 0));

    const { left } = await renderEffect('limiter', { ceiling: -20 }, input);

    expect(measureRmsDb(left, 0.01, 0.0105)).toBeCloseTo(-23, 0);
  });
});

describe('gate', () => {
  const params = { threshold: -30, ratio: 50, range: 40, hold: 0, release: 20 };

  it.each([
    { inputDb: -29, expectedDb: -29 },
    { inputDb: -31, expectedDb: -71 },
  ])(
    'turns $inputDb dB into $expectedDb dB at a threshold of -30 dB',
    async ({ inputDb, expectedDb }) => {
      const { left } = await renderEffect('gate', params, createProbeTone(0.2, inputDb));

      expect(measureLevelAt(left, 0.15)).toBeCloseTo(expectedDb, 1);
    },
  );

  it.each([-60, -45, -35])('expands within 0.5 dB of its drawn curve at %d dB', async (inputDb) => {
    const expanderParams = { ...params, ratio: 2, range: 20 };

    const { left } = await renderEffect('gate', expanderParams, createTone(100, 0.2, inputDb));

    expect(measurePeakDb(left, 0.15, 0.2)).toBeCloseTo(createGateCurve(expanderParams)(inputDb), 0);
  });

  it('stays open for the hold time', async () => {
    const input = joinSignals(createProbeTone(0.1, -25), createProbeTone(0.5, -35));

    const { left } = await renderEffect('gate', { ...params, hold: 200 }, input);

    expect(measureLevelAt(left, 0.3)).toBeCloseTo(-35, 1);
    expect(measureLevelAt(left, 0.4)).toBeLessThan(-70);
  });

  it('opens when its sidechain track sounds', async () => {
    const sidechain = joinSignals(createSilence(0.1), createProbeTone(0.1, -10));

    const { left } = await renderEffect('gate', params, createProbeTone(0.2, -6), { sidechain });

    expect(measureLevelAt(left, 0.05)).toBeCloseTo(-46, 1);
    expect(measureLevelAt(left, 0.15)).toBeCloseTo(-6, 1);
  });
});

describe('transient designer', () => {
  async function measureHitGainsDb(attack: number, sustain: number, amplitude = 0.2) {
    const input = createHits(0.5, amplitude);
    const { left } = await renderEffect('transient', { attack, sustain }, input);
    const measureGainDb = (start: number, end: number) =>
      measureRmsDb(left, start, end) - measureRmsDb(input, start, end);
    return { onsetDb: measureGainDb(0.25, 0.26), tailDb: measureGainDb(0.4, 0.5) };
  }

  it.each([1, -1])('changes only the onset with an attack of %d', async (attack) => {
    const { onsetDb, tailDb } = await measureHitGainsDb(attack, 0);

    expect(attack * onsetDb).toBeGreaterThan(8);
    expect(Math.abs(tailDb)).toBeLessThan(1);
  });

  it.each([1, -1])('changes only the tail with a sustain of %d', async (sustain) => {
    const { onsetDb, tailDb } = await measureHitGainsDb(0, sustain);

    expect(sustain * tailDb).toBeGreaterThan(8);
    expect(Math.abs(onsetDb)).toBeLessThan(2);
  });

  it('treats quiet and loud hits alike', async () => {
    const quiet = await measureHitGainsDb(0.8, -0.5, 0.02);
    const loud = await measureHitGainsDb(0.8, -0.5, 0.4);

    expect(quiet.onsetDb).toBeCloseTo(loud.onsetDb, 1);
    expect(quiet.tailDb).toBeCloseTo(loud.tailDb, 1);
  });
});
