import { INTERPOLATIONS } from '@polyrow/project';

import { buildSampler, buildStep } from '../../support/engine-projects';
import { ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { renderInstrument, renderTrack } from '../../support/instrument-rendering';
import { measureTransposedTone } from '../../support/sampler-measurements';
import {
  computeSpectrum,
  createSine,
  measureLargestStep,
  measurePitchErrorCents,
  measureResidualDb,
} from '../../support/signal-analysis';
import { createLoop, createSineSample } from './sampler-signals';

// Pitched mode reads octave copies; kit mode reads the sample through a sinc kernel.
describe.each(['pitched', 'kit'] as const)('%s mode', (keyMode) => {
  test.each([-12, 0, 7, 12, 17, 24])(
    'keeps THD+N below -85 dB at %i semitones',
    async (semitones) => {
      const { gainDb, thdPlusNoiseDb } = await measureTransposedTone(1000, semitones, { keyMode });
      expect(gainDb).toBeCloseTo(0, 1);
      expect(thdPlusNoiseDb).toBeLessThan(-85);
    },
  );

  test.each([7000, 15000, 20000])('keeps spurious tones of %i Hz below -60 dB', async (toneHz) => {
    for (const semitones of [-12, 4, 12, 24]) {
      const { spuriousDb } = await measureTransposedTone(toneHz, semitones, { keyMode });
      expect(spuriousDb).toBeLessThan(-60);
    }
  });

  test('keeps the treble when it converts the sample rate', async () => {
    const { gainDb } = await measureTransposedTone(18000, 0, { keyMode });
    expect(gainDb).toBeCloseTo(0, 0);
  });
});

test('a glide across three octaves has no click', async () => {
  const sampler = buildSampler(createSineSample(100, 4800), { loop: createLoop(0, 4800) });
  const left = await renderInstrument(sampler, {
    steps: [buildStep(0), buildStep(1, { notes: [96] }, { GLID: 24 })],
    rows: 8,
  });
  expect(measurePitchErrorCents(left.subarray(5 * ROW_FRAMES), SAMPLE_RATE, 800)).toBeCloseTo(0, 0);
  expect(measureLargestStep(left)).toBeLessThan(
    1.02 * measureLargestStep(createSine(800, 1000, SAMPLE_RATE)),
  );
});

test('a transposed stereo sample keeps its channels apart', async () => {
  const channels = [500, 1200].map((hz) => createSine(hz, SAMPLE_RATE, SAMPLE_RATE));
  const { left, right } = await renderTrack(buildSampler(createTestSample(channels)), {
    steps: [buildStep(0, { notes: [72] })],
  });
  expect(measureResidualDb(computeSpectrum(left, SAMPLE_RATE), [1000])).toBeLessThan(-80);
  expect(measureResidualDb(computeSpectrum(right, SAMPLE_RATE), [2400])).toBeLessThan(-80);
});

test('a sample too long for octave copies is transposed cleanly', async () => {
  const audio = new Float32Array(30 * SAMPLE_RATE);
  audio.set(createSine(1000, 2 * SAMPLE_RATE, SAMPLE_RATE));
  const left = await renderInstrument(buildSampler(createTestSample(audio)), {
    steps: [buildStep(0, { notes: [67] })],
  });
  const spectrum = computeSpectrum(left, SAMPLE_RATE);
  expect(measureResidualDb(spectrum, [1000 * 2 ** (7 / 12)])).toBeLessThan(-85);
});

test('each interpolation is cleaner than the one before it', async () => {
  const [none, linear, cubic] = await Promise.all(
    INTERPOLATIONS.map((interp) => measureTransposedTone(1000, -5, { interp })),
  );
  expect(linear!.thdPlusNoiseDb).toBeLessThan(none!.thdPlusNoiseDb - 20);
  expect(cubic!.thdPlusNoiseDb).toBeLessThan(linear!.thdPlusNoiseDb - 20);
});
