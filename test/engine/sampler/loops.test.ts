import type { SamplerState } from '@polyrow/project';

import { buildSampler, buildStep } from '../../support/engine-projects';
import { SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { measureLargestError, renderInstrument } from '../../support/instrument-rendering';
import {
  computeSpectrum,
  createSine,
  measureAliasingDb,
  measureLargestStep,
  measurePitchErrorCents,
} from '../../support/signal-analysis';
import { createLoop, createRamp, createSineSample, decodeRampFrames } from './sampler-signals';

async function listPlayedFrames(state: Partial<SamplerState>): Promise<number[]> {
  const left = await renderInstrument(buildSampler(createTestSample(createRamp(8)), state));
  return decodeRampFrames(left.subarray(0, 12));
}

test('a forward loop repeats up to its exclusive end', async () => {
  expect(await listPlayedFrames({ loop: createLoop(2, 5) })).toEqual([
    0, 1, 2, 3, 4, 2, 3, 4, 2, 3, 4, 2,
  ]);
});

test('a ping-pong loop turns without repeating a frame', async () => {
  const loop = createLoop(2, 6, { pingPong: true });
  expect(await listPlayedFrames({ loop })).toEqual([0, 1, 2, 3, 4, 5, 4, 3, 2, 3, 4, 5]);
});

test('a reversed sample keeps its loop points', async () => {
  const state = { loop: createLoop(2, 5), reverse: true };
  expect(await listPlayedFrames(state)).toEqual([7, 6, 5, 4, 3, 2, 4, 3, 2, 4, 3, 2]);
});

test.each([
  { start: 2000, end: 6910, pingPong: false, semitones: 0 },
  { start: 2000, end: 6910, pingPong: false, semitones: 7 },
  { start: 0, end: 4850, pingPong: false, semitones: 0 },
  { start: 0, end: 8000, pingPong: false, semitones: 0 },
  { start: 0, end: 8000, pingPong: true, semitones: -5 },
])('a crossfade hides a fractional cycle: %j', async ({ start, end, pingPong, semitones }) => {
  const loop = createLoop(start, end, { xfadeMs: 20, pingPong });
  const left = await renderInstrument(buildSampler(createSineSample(220, 8000), { loop }), {
    steps: [buildStep(0, { notes: [60 + semitones] })],
    rows: 8,
  });
  const sine = createSine(220 * 2 ** (semitones / 12), 1000, SAMPLE_RATE);
  expect(measureLargestStep(left)).toBeLessThan(1.5 * measureLargestStep(sine));
});

test('a crossfade keeps the period of a loop that spans the whole sample', async () => {
  const sampler = buildSampler(createTestSample(createRamp(5000)), {
    loop: createLoop(0, 5000, { xfadeMs: 20 }),
  });
  const left = await renderInstrument(sampler);
  expect(measureLargestError(left.subarray(5000, 10000), left.subarray(10000))).toBe(0);
});

test.each([36, 61, 96])('a single-cycle saw is in tune and clean at note %i', async (note) => {
  const cycle = new Float32Array(183).map((_, frame) => frame / 183 - 0.5);
  const sampler = buildSampler(createTestSample(cycle), { loop: createLoop(0, cycle.length) });
  const left = await renderInstrument(sampler, {
    steps: [buildStep(0, { notes: [note] })],
    rows: 8,
  });
  const expectedHz = (SAMPLE_RATE / cycle.length) * 2 ** ((note - 60) / 12);
  const settled = left.subarray(4096);
  expect(measurePitchErrorCents(settled, SAMPLE_RATE, expectedHz)).toBeCloseTo(0, 0);
  expect(measureAliasingDb(computeSpectrum(settled, SAMPLE_RATE), expectedHz)).toBeLessThan(-60);
});
