import { STRETCH_MODES } from '@polyrow/project';

import { buildSampler, buildStep } from '../../support/engine-projects';
import { findOnsetFrames, ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { renderInstrument } from '../../support/instrument-rendering';
import { measurePeak, measurePitchErrorCents } from '../../support/signal-analysis';
import { createConstantSample, createSineSample } from './sampler-signals';

const WITHOUT_REPITCH = ['granular', 'cyclic'] as const;

function findEndFrame(signal: Float32Array): number {
  return (
    signal.length -
    signal
      .slice()
      .reverse()
      .findIndex((value) => value !== 0)
  );
}

describe.each(STRETCH_MODES)('%s', (stretchMode) => {
  test.each([97, 174])('lands on the bar at %i BPM', async (bpm) => {
    const sampler = buildSampler(createConstantSample(0.5, 80000), { stretchBars: 1, stretchMode });
    const left = await renderInstrument(sampler, { bpm, rows: 18 });
    expect(findEndFrame(left)).toBe(Math.round((240 / bpm) * SAMPLE_RATE));
  });

  test('gives each slice its share of the bar', async () => {
    const sampler = buildSampler(createConstantSample(0.5, 80000), {
      keyMode: 'slices',
      slices: [0, 10000, 20000],
      stretchBars: 1,
      stretchMode,
    });
    const left = await renderInstrument(sampler, { steps: [buildStep(0, { notes: [61] })] });
    expect(findEndFrame(left)).toBe(2 * ROW_FRAMES);
  });
});

test('repitch changes the pitch with the tempo', async () => {
  const sampler = buildSampler(createSineSample(440), { stretchBars: 1, stretchMode: 'repitch' });
  const left = await renderInstrument(sampler, { bpm: 180 });
  expect(measurePitchErrorCents(left, SAMPLE_RATE, 330)).toBeCloseTo(0, 0);
});

describe.each(WITHOUT_REPITCH)('%s', (stretchMode) => {
  test.each([
    { hz: 55, frameCount: 48000 },
    { hz: 440, frameCount: 70000 },
    { hz: 3000, frameCount: 140000 },
  ])('keeps $hz Hz within 5 cents', async ({ hz, frameCount }) => {
    const sampler = buildSampler(createSineSample(hz, frameCount), { stretchBars: 1, stretchMode });
    const left = await renderInstrument(sampler, { rows: 12 });
    expect(Math.abs(measurePitchErrorCents(left, SAMPLE_RATE, hz))).toBeLessThan(5);
  });

  test('transposes without changing the length', async () => {
    const sampler = buildSampler(createSineSample(440), { stretchBars: 0.5, stretchMode });
    const left = await renderInstrument(sampler, {
      steps: [buildStep(0, { notes: [72] })],
      rows: 10,
    });
    expect(Math.abs(measurePitchErrorCents(left, SAMPLE_RATE, 880))).toBeLessThan(5);
    expect(findEndFrame(left)).toBe(8 * ROW_FRAMES);
  });
});

test.each([48000, 72000, 128000])(
  'granular plays each hit of %i frames once and on time',
  async (frameCount) => {
    const hitSpacing = frameCount / 8;
    const hits = new Float32Array(frameCount).map((_, frame) =>
      frame % hitSpacing < 40 ? 0.8 : 0,
    );
    const sampler = buildSampler(createTestSample(hits), {
      stretchBars: 1,
      stretchMode: 'granular',
    });
    const onsets = findOnsetFrames(await renderInstrument(sampler, { rows: 16 }), 0.05);
    expect(onsets).toHaveLength(8);
    const errors = Float32Array.from(onsets, (frame, index) => frame - index * 2 * ROW_FRAMES);
    expect(measurePeak(errors)).toBeLessThan(0.002 * SAMPLE_RATE);
  },
);
