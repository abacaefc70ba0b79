import { SAMPLER_MODE_DEFAULTS, SAMPLER_MODES, type SamplerState } from '@polyrow/project';

import { buildSampler, buildStep } from '../../support/engine-projects';
import { SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { renderInstrument } from '../../support/instrument-rendering';
import { measureTransposedTone } from '../../support/sampler-measurements';
import {
  computeSpectrum,
  createSine,
  findSpectralPeak,
  measureDifferenceDb,
  measureResidualDb,
} from '../../support/signal-analysis';
import { createBrightSignal, createSineSample } from './sampler-signals';

const brightSample = createTestSample(createBrightSignal());

test('bit depth sets the number of output levels', async () => {
  const sample = createTestSample(createSine(100, 4800, SAMPLE_RATE, 0.875));
  const left = await renderInstrument(buildSampler(sample, { bitDepth: 4 }));
  expect(new Set(left).size).toBe(15);
});

test('a reduced rate mirrors a tone around it', async () => {
  const left = await renderInstrument(buildSampler(createSineSample(1000), { rateHz: 7000 }));
  const image = findSpectralPeak(computeSpectrum(left, SAMPLE_RATE), 2000);
  expect(image.hz).toBeCloseTo(6000, -1);
});

test.each([
  { description: 'without reduction', settings: { bitDepth: 24, rateHz: 48000 } },
  { description: 'at equal reduction', settings: { bitDepth: 10, rateHz: 22000 } },
])('the four modes differ $description', async ({ settings }) => {
  const renders = await Promise.all(
    SAMPLER_MODES.map((mode) =>
      renderInstrument(buildSampler(brightSample, { mode, ...settings })),
    ),
  );
  const differencesDb = renders.flatMap((first, index) =>
    renders.slice(index + 1).map((second) => measureDifferenceDb(first, second)),
  );
  expect(Math.min(...differencesDb)).toBeGreaterThan(-30);
});

test.each(SAMPLER_MODES)('%s keeps the level with its own settings', async (mode) => {
  const { bitDepth, rateHz, interp } = SAMPLER_MODE_DEFAULTS[mode];
  const { gainDb } = await measureTransposedTone(1000, 3, { mode, bitDepth, rateHz, interp });
  expect(Math.abs(gainDb)).toBeLessThan(1);
});

test('the companding of vintage B keeps a quiet tone cleaner than linear steps do', async () => {
  const quietSample = createTestSample(createSine(997, SAMPLE_RATE, SAMPLE_RATE, 0.02));
  const measureNoiseDb = async (mode: SamplerState['mode']) => {
    const left = await renderInstrument(buildSampler(quietSample, { mode, bitDepth: 8 }));
    return measureResidualDb(computeSpectrum(left, SAMPLE_RATE), [997]);
  };
  expect(await measureNoiseDb('vintageB')).toBeLessThan((await measureNoiseDb('modern')) - 12);
});

test.each([
  { mode: 'vintageA', imageHz: 7500 },
  { mode: 'vintageB', imageHz: 3500 },
] as const)('$mode puts the image of a lowered tone at $imageHz Hz', async ({ mode, imageHz }) => {
  const sampler = buildSampler(createSineSample(1000), { mode, rateHz: 8000 });
  const left = await renderInstrument(sampler, { steps: [buildStep(0, { notes: [48] })] });
  expect(findSpectralPeak(computeSpectrum(left, SAMPLE_RATE), 2000).hz).toBeCloseTo(imageHz, -1);
});
