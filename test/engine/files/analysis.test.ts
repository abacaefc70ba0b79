import type { OperationOptions } from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';

import { encodeWav } from '../../../dev/storage/encode-wav';
import {
  computeFMeasure,
  createDrumLoop,
  createHits,
  createRandomSource,
  DRUM_SAMPLE_RATE,
} from '../../support/drum-loops';
import { createSine } from '../../support/signal-analysis';
import { SOURCE_PATH, storeSource } from './source-file';

const MAX_EARLY_FRAMES = 0.005 * DRUM_SAMPLE_RATE;

async function readPeaks(
  channels: Float32Array[],
  startFrame: number,
  endFrame: number,
  bucketCount: number,
) {
  const { sampleTools } = await storeSource(encodeWav(channels, DRUM_SAMPLE_RATE));
  return [...(await sampleTools.readPeaks(SOURCE_PATH, startFrame, endFrame, bucketCount))];
}

async function detectHits(
  channels: Float32Array[],
  { sensitivity = 0.5, startFrame = 0, maxCount = LIMITS.sliceCount as number } = {},
) {
  const { sampleTools } = await storeSource(encodeWav(channels, DRUM_SAMPLE_RATE));
  const endFrame = channels[0]!.length;
  return sampleTools.detectTransients(SOURCE_PATH, sensitivity, maxCount, startFrame, endFrame);
}

async function prepareSilenceDetection(seconds: number) {
  const silence = new Float32Array(seconds * DRUM_SAMPLE_RATE);
  const { sampleTools } = await storeSource(encodeWav([silence], DRUM_SAMPLE_RATE));
  return (options: OperationOptions) =>
    sampleTools.detectTransients(SOURCE_PATH, 0.5, LIMITS.sliceCount, 0, silence.length, options);
}

function createNoise(gain: number, frameCount: number, seed: number): Float32Array {
  const drawRandom = createRandomSource(seed);
  return Float32Array.from({ length: frameCount }, () => gain * (2 * drawRandom() - 1));
}

function expectMarkersAt(markers: number[], onsetFrames: number[]): void {
  expect(markers).toHaveLength(onsetFrames.length);
  const leads = onsetFrames.map((frame, index) => frame - markers[index]!);
  expect(Math.min(...leads)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...leads)).toBeLessThanOrEqual(MAX_EARLY_FRAMES);
}

describe('peaks', () => {
  test('a bucket spans both channels', async () => {
    const channels = [Float32Array.of(0.5, 0, 0, 0), Float32Array.of(0, -0.25, 0.125, 0)];
    expect(await readPeaks(channels, 0, 4, 2)).toEqual([-0.25, 0.5, 0, 0.125]);
  });

  test('buckets finer than a frame repeat it', async () => {
    expect(await readPeaks([Float32Array.of(0, 0.5)], 1, 2, 2)).toEqual([0.5, 0.5, 0.5, 0.5]);
  });

  test('buckets past the end are zero', async () => {
    expect(await readPeaks([Float32Array.of(0.5)], 0, 2, 2)).toEqual([0.5, 0.5, 0, 0]);
  });

  test('one frame of a long file shows in its own bucket', async () => {
    const signal = new Float32Array(1_000_000);
    signal[600_000] = -0.75;
    expect(await readPeaks([signal], 0, signal.length, 4)).toEqual([0, 0, 0, 0, -0.75, 0, 0, 0]);
  });
});

describe('transients', () => {
  test('16 hits give 16 markers, each at most 5 ms early', async () => {
    const { signal, onsetFrames } = createHits(new Array(16).fill(1));
    expectMarkersAt(await detectHits([signal]), onsetFrames);
  });

  test('of 100 hits the strongest 48 are kept', async () => {
    const isStrong = (index: number) => (index * 37) % 100 < 48;
    const { signal, onsetFrames } = createHits(
      Array.from({ length: 100 }, (_, index) => (isStrong(index) ? 1 : 0.7)),
    );
    expectMarkersAt(
      await detectHits([signal]),
      onsetFrames.filter((_, index) => isStrong(index)),
    );
  });

  test('silence has no hit', async () => {
    expect(await detectHits([new Float32Array(DRUM_SAMPLE_RATE)])).toEqual([]);
  });

  test('a low sensitivity leaves out quiet hits', async () => {
    const { signal, onsetFrames } = createHits([1, 0.05]);
    expectMarkersAt(await detectHits([signal], { sensitivity: 0 }), onsetFrames.slice(0, 1));
  });

  test('hits in opposite phase on the two channels are found', async () => {
    const { signal, onsetFrames } = createHits([1, 1]);
    expectMarkersAt(await detectHits([signal, signal.map((level) => -level)]), onsetFrames);
  });

  test('the abrupt end of a tone is not a hit', async () => {
    const signal = new Float32Array(DRUM_SAMPLE_RATE);
    signal.set(createSine(220, 20_000, DRUM_SAMPLE_RATE));
    expect(await detectHits([signal])).toEqual([0]);
  });

  test('a marker precedes the soft start of a hit', async () => {
    const { signal, onsetFrames } = createHits([1]);
    const softStartFrame = onsetFrames[0]! - 0.014 * DRUM_SAMPLE_RATE;
    signal.set(createNoise(0.01, onsetFrames[0]! - softStartFrame, 1), softStartFrame);
    expectMarkersAt(await detectHits([signal]), [softStartFrame]);
  });

  test('a repeat whose soft start is covered is cut like the clear hit', async () => {
    const hit = [...createNoise(0.01, 672, 1), ...createNoise(0.5, 2400, 2)];
    const signal = new Float32Array(DRUM_SAMPLE_RATE);
    signal.set(createNoise(0.05, 24_000, 3), 24_000);
    for (const startFrame of [6000, 36_000]) {
      hit.forEach((level, frame) => (signal[startFrame + frame]! += level));
    }
    expectMarkersAt(await detectHits([signal]), [6000, 24_000, 36_000]);
  });

  test('a repeat is found under noise as loud as itself', async () => {
    const hit = createNoise(0.5, 3600, 2);
    const signal = new Float32Array(2 * DRUM_SAMPLE_RATE);
    signal.set(hit, 6000);
    signal.set(createNoise(0.1, signal.length - 24_000, 3), 24_000);
    hit.forEach((level, frame) => (signal[48_000 + frame]! += 0.2 * level));
    expectMarkersAt(await detectHits([signal]), [6000, 24_000, 48_000]);
  });

  test('a faint swell between repeats of one sample gets no marker', async () => {
    const { signal, onsetFrames } = createHits([...new Array(12).fill(1), 0, 0, 0, 1]);
    const swellFrame = onsetFrames[13]!;
    createNoise(0.004, signal.length, 2).forEach((level, frame) => {
      signal[frame]! += level * (1 + 2 * Math.exp(-(((frame - swellFrame) / 960) ** 2)));
    });
    const hitFrames = [0, ...onsetFrames.slice(0, 12), onsetFrames[15]!];
    expectMarkersAt(await detectHits([signal]), hitFrames);
  });

  test('a drum loop with ghost notes reaches an F-measure of 0.97', async () => {
    const { signal, onsetFrames } = createDrumLoop(4, 1);
    const markers = await detectHits([signal], { maxCount: 100 });
    expect(computeFMeasure(onsetFrames, markers, 0.01 * DRUM_SAMPLE_RATE)).toBeGreaterThanOrEqual(
      0.97,
    );
  });

  test('a quiet hit under a ringing tone is found', async () => {
    const { signal, onsetFrames } = createHits([0, 0.1]);
    const tone = createSine(5000, signal.length, DRUM_SAMPLE_RATE);
    const mix = signal.map((level, frame) => level + tone[frame]!);
    expectMarkersAt(await detectHits([mix]), [0, onsetFrames[1]!]);
  });

  test('progress rises in steps', async () => {
    const fractions: number[] = [];
    const detectSilence = await prepareSilenceDetection(20);
    await detectSilence({ onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions[0]).toBeLessThan(1);
    expect(fractions).toEqual([...fractions].sort());
  });

  test('cancelling rejects', async () => {
    const controller = new AbortController();
    const detection = (await prepareSilenceDetection(120))(controller);
    controller.abort();
    await expect(detection).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('hits before the range are left out', async () => {
    const { signal, onsetFrames } = createHits([1, 1, 1]);
    const markers = await detectHits([signal], { startFrame: onsetFrames[1]! - 500 });
    expectMarkersAt(markers, onsetFrames.slice(1));
  });
});
