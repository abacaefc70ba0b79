import { LIMITS } from '@polyrow/project';

import { encodeWav } from '../../../dev/storage/encode-wav';
import { createHits, DRUM_SAMPLE_RATE } from '../../support/drum-loops';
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

async function detectHits(channels: Float32Array[], { sensitivity = 0.5, startFrame = 0 } = {}) {
  const { sampleTools } = await storeSource(encodeWav(channels, DRUM_SAMPLE_RATE));
  const endFrame = channels[0]!.length;
  return sampleTools.detectTransients(
    SOURCE_PATH,
    sensitivity,
    LIMITS.sliceCount,
    startFrame,
    endFrame,
  );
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

  test('hits before the range are left out', async () => {
    const { signal, onsetFrames } = createHits([1, 1, 1]);
    const markers = await detectHits([signal], { startFrame: onsetFrames[1]! - 500 });
    expectMarkersAt(markers, onsetFrames.slice(1));
  });
});
