// The effect editors draw these curves from constants that mirror the engine's.
import {
  createEffectPlot,
  type PlottedEffectType,
} from '@/features/mixer/plots/create-effect-plot';
import {
  createPhaserResponse,
  createTapeResponse,
  createVinylResponse,
  getSyncIndex,
  type ParameterValues,
} from '@polyrow/project';

import {
  countFrames,
  createImpulse,
  createSilence,
  createTone,
  joinSignals,
  measureDecaySeconds,
  measurePeakDb,
  measureResponseDb,
  SAMPLE_RATE,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

const BPM = 120;

function getDrawnLines(type: PlottedEffectType, params: ParameterValues, traceIndex: number) {
  return createEffectPlot(type, params, BPM).traces[traceIndex]!.lines;
}

function findPeakSeconds(signal: Float32Array, start: number, end: number): number {
  const magnitudes = sliceSeconds(signal, start, end).map(Math.abs);
  return start + magnitudes.indexOf(Math.max(...magnitudes)) / SAMPLE_RATE;
}

describe('a drawn frequency response', () => {
  const FREQUENCIES_HZ = [30, 45, 64, 90, 130, 300, 700, 1500, 3000, 6000, 10000];
  /** Quiet enough to pass saturation unchanged. */
  const IMPULSE_AMPLITUDE = 0.005;
  const IMPULSE_GAIN_DB = 40;

  it.each([
    ['tape', createTapeResponse, { speed: 0, bump: 6, drive: 0, wow: 0, flutter: 0, hiss: 0 }],
    ['tape', createTapeResponse, { speed: 3, bump: 2, drive: 0, wow: 0, flutter: 0, hiss: 0 }],
    ['vinyl', createVinylResponse, { wear: 0.3, crackle: 0, noise: 0, warp: 0 }],
    ['vinyl', createVinylResponse, { wear: 1, crackle: 0, noise: 0, warp: 0 }],
    ['phaser', createPhaserResponse, { stages: 0, depth: 0, feedback: 0.6, mix: 1 }],
    ['phaser', createPhaserResponse, { stages: 2, depth: 0, feedback: -0.4, mix: 0.5 }],
  ] as const)('matches the engine for %s, case %#', async (type, createResponse, params) => {
    const input = joinSignals(createSilence(0.05), createImpulse(0.3, IMPULSE_AMPLITUDE));
    const { left } = await renderEffect(type, params, input);
    const getDrawnDb = createResponse(params);
    const errorsDb = FREQUENCIES_HZ.map((hz) =>
      Math.abs(measureResponseDb(left, hz) + IMPULSE_GAIN_DB - getDrawnDb(hz)),
    );
    expect(Math.max(...errorsDb)).toBeLessThan(0.5);
  });
});

describe('the drawn echoes', () => {
  const OPEN_FILTERS = { lowCut: 20, highCut: 20000, mix: 1, sync: 0 };

  it.each([0, 1])('have the times and levels of the delay, with pingPong=%d', async (pingPong) => {
    const params = { ...OPEN_FILTERS, time: 100, feedback: 0.6, pingPong };
    const input = joinSignals(createTone(1000, 0.02, -24), createSilence(0.5));
    const { left, right } = await renderEffect('delay', params, input);
    const measureEcho = (channel: Float32Array, seconds: number) =>
      10 ** ((measurePeakDb(channel, seconds + 0.005, seconds + 0.015) + 24) / 20);

    for (const [top, bottom] of getDrawnLines('delay', params, 0).slice(0, 4)) {
      const firstEchoLevel = measureEcho(left, 0.1);
      expect(measureEcho(left, top!.x) / firstEchoLevel).toBeCloseTo(top!.y, 1);
      expect(measureEcho(right, bottom!.x) / firstEchoLevel).toBeCloseTo(-bottom!.y, 1);
    }
  });

  it('halve a synced time that is too long for the delay, as it does', async () => {
    const [params, bpm] = [{ ...OPEN_FILTERS, sync: getSyncIndex('1 bar') }, 50];
    const drawnSeconds = createEffectPlot('delay', params, bpm).traces[0]!.lines[0]![0]!.x;
    const { left } = await renderEffect('delay', params, createImpulse(2.6), { bpm });
    expect(findPeakSeconds(left, 2, 2.6)).toBeCloseTo(drawnSeconds, 2);
  });
});

describe.each(['space', 'ambientReverb'] as const)('the drawn decay of %s', (type) => {
  /** A burst with smooth edges, whose energy stays near hz. */
  function createBurst(hz: number, totalSeconds: number): Float32Array {
    const burst = createTone(hz, 0.008, -6).map(
      (value, frame, frames) => value * Math.sin((Math.PI * frame) / frames.length) ** 2,
    );
    return joinSignals(burst, createSilence(totalSeconds));
  }

  // The engine sets the treble's decay at 6 kHz.
  it.each([
    { band: 'bass', hz: 400, traceIndex: 0, damping: 0.6 },
    { band: 'treble', hz: 6000, traceIndex: 1, damping: 0.3 },
    { band: 'treble', hz: 6000, traceIndex: 1, damping: 0.7 },
  ])('is within 15% for $band at a damping of $damping', async ({ hz, traceIndex, damping }) => {
    const params = { decay: 2, damping, preDelay: 0, shimmer: 0, mix: 1 };
    const drawnSeconds = getDrawnLines(type, params, traceIndex)[0]!.at(-1)!.x;
    const { left } = await renderEffect(type, params, createBurst(hz, 2));
    expect(Math.abs(measureDecaySeconds(left) / drawnSeconds - 1)).toBeLessThan(0.15);
  });
});

test.each([
  { attack: 1, sustain: 0, length: 20 },
  { attack: 0, sustain: 1, length: 40 },
  { attack: -0.5, sustain: -0.5, length: 10 },
])('the drawn hit matches the transient designer with %j', async (params) => {
  const [inputLine] = getDrawnLines('transient', params, 0);
  const [outputLine] = getDrawnLines('transient', params, 1);
  const [start, end] = [inputLine![0]!, inputLine!.at(-1)!];
  const hit = createTone(2000, end.x, start.y).map(
    (value, frame) => value * 10 ** ((((end.y - start.y) / 20) * frame) / countFrames(end.x)),
  );

  const { left } = await renderEffect('transient', params, hit);

  const errorsDb = outputLine!
    .slice(1, -1)
    .map(({ x, y }) => Math.abs(measurePeakDb(left, x, x + 0.001) - y));
  expect(Math.max(...errorsDb)).toBeLessThan(2);
});

test.each([
  { rate: 0.5, depth: 1, delay: 8 },
  { rate: 2, depth: 0.7, delay: 20 },
])("the drawn sweep spans the chorus's delays with %j", async (settings) => {
  const params = { ...settings, mode: 0, mix: 1 };
  const drawnMs = getDrawnLines('chorus', params, 1)[0]!.map(({ y }) => y);
  const clickSeconds = Array.from({ length: 50 }, (_, index) => index * 0.041);
  const input = joinSignals(...clickSeconds.map(() => createImpulse(0.041)));

  const { left } = await renderEffect('chorus', params, input);

  const delaysMs = clickSeconds.map(
    (start) => 1000 * (findPeakSeconds(left, start, start + 0.04) - start),
  );
  expect(Math.abs(Math.min(...delaysMs) - Math.min(...drawnMs))).toBeLessThan(0.1);
  expect(Math.abs(Math.max(...delaysMs) - Math.max(...drawnMs))).toBeLessThan(0.1);
});

describe('the drawn grains', () => {
  const PLAIN_GRAINS = { position: 0, spray: 0, reverse: 0, spread: 0, feedback: 0, mix: 1 };
  const STEADY_INPUT = createSilence(1.5).fill(0.25);

  it('start and end with those of the granular effect', async () => {
    const params = { ...PLAIN_GRAINS, size: 100, density: 4 };
    const { left } = await renderEffect('granular', params, STEADY_INPUT);
    for (const [start, end] of getDrawnLines('granular', params, 1).slice(1, 5)) {
      expect(findPeakSeconds(left, start!.x - 0.05, end!.x + 0.05)).toBeCloseTo(
        (start!.x + end!.x) / 2,
        2,
      );
    }
  });

  it('overlap no more than those of the granular effect', async () => {
    const params = { ...PLAIN_GRAINS, size: 500, density: 100 };
    const [first, second] = getDrawnLines('granular', params, 1);
    const overlap = (first![1]!.x - first![0]!.x) / (second![0]!.x - first![0]!.x);
    const { left } = await renderEffect('granular', params, STEADY_INPUT);
    // Each window averages one half, and the effect divides their sum by its root and gains 1.2.
    expect(left.at(-1)! / 0.25).toBeCloseTo(1.2 * Math.sqrt(overlap / 2), 1);
  });
});

test('the drawn steps have the levels and the length of those of lo-fi', async () => {
  const params = { bits: 3, rate: 3000, jitter: 0, antiAlias: 0, highCut: 20000 };
  const [steps] = getDrawnLines('lofi', params, 1);
  const { left } = await renderEffect('lofi', params, createTone(220, 0.1, 20 * Math.log10(0.85)));
  const stepStarts = steps!.filter((_, index) => index % 2 === 0);
  for (const { x, y } of stepStarts)
    expect(left[countFrames(x + 0.5 / params.rate)]).toBeCloseTo(y);
});
