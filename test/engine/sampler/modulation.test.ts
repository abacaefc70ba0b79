import fc from 'fast-check';

import {
  denormalizeParameterValue,
  FILTER_MODELS,
  INTERPOLATIONS,
  KEY_MODES,
  MODULATION_DESTINATIONS,
  MODULATION_SOURCES,
  SAMPLER_MODES,
  SAMPLER_PARAMETERS,
  STRETCH_MODES,
  type SamplerState,
} from '@polyrow/project';

import { buildSampler, buildStep } from '../../support/engine-projects';
import { findOnsetFrames, SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { renderInstrument, renderTrack } from '../../support/instrument-rendering';
import { measureDifferenceDb, measurePeak } from '../../support/signal-analysis';
import { createBrightSignal, createConstantSample, createRamp } from './sampler-signals';

const brightSample = createTestSample(createBrightSignal());
const steps = [buildStep(1, { notes: [67], velocity: 90, durationRows: 2 })];
const BASE_STATE: Partial<SamplerState> = {
  filter: { model: 'morph', cutoff: 1500, res: 0.3, morph: 0.2 },
  ampEnvelope: { attackMs: 5, decayMs: 80, sustainLevel: 0.6, releaseMs: 200 },
  modEnvelope: { attackMs: 5, decayMs: 80, sustainLevel: 0.6, releaseMs: 200 },
};

const ROUTES = MODULATION_SOURCES.flatMap((source) =>
  MODULATION_DESTINATIONS.map((dest) => ({ source, dest })),
);

test.each(ROUTES)('$source modulates $dest', async (route) => {
  const render = (amount: number) =>
    renderInstrument(buildSampler(brightSample, { ...BASE_STATE, mods: [{ ...route, amount }] }), {
      steps,
    });
  expect(measureDifferenceDb(await render(0), await render(0.5))).toBeGreaterThan(-40);
});

test('a synchronized LFO repeats after its rows', async () => {
  const sampler = buildSampler(createConstantSample(0.5, 2 * SAMPLE_RATE), {
    lfo: { shape: 'square', rateHz: 9, syncRows: 2 },
    mods: [{ source: 'lfo', dest: 'gain', amount: 1 }],
  });
  const onsets = findOnsetFrames(await renderInstrument(sampler, { bpm: 150, rows: 8 }), 0.5);
  expect(onsets.map((frame) => Math.round(frame / 960))).toEqual([0, 10, 20, 30]);
});

test.each(SAMPLER_PARAMETERS)('$id changes the sound', async (parameter) => {
  const render = (position: number) => {
    const sampler = buildSampler(brightSample, {
      ...BASE_STATE,
      mods: [
        { source: 'env', dest: 'cutoff', amount: 0.3 },
        { source: 'lfo', dest: 'gain', amount: 0.5 },
      ],
    });
    parameter.setValue(sampler.state, denormalizeParameterValue(parameter, position));
    return renderInstrument(sampler, { steps });
  };
  expect(measureDifferenceDb(await render(0.1), await render(0.7))).toBeGreaterThan(-40);
});

const positionArbitrary = fc.integer({ min: 0, max: 20 }).map((step) => step / 20);
const frameArbitrary = fc.nat(3100);
const structureArbitrary = fc.record({
  keyMode: fc.constantFrom(...KEY_MODES),
  mode: fc.constantFrom(...SAMPLER_MODES),
  interp: fc.constantFrom(...INTERPOLATIONS),
  reverse: fc.boolean(),
  stretchMode: fc.constantFrom(...STRETCH_MODES),
  stretchBars: fc.constantFrom(null, 0.01, 0.25, 64),
  loop: fc.record({
    start: frameArbitrary,
    end: frameArbitrary,
    xfadeMs: fc.nat(200),
    pingPong: fc.boolean(),
  }),
  filter: fc
    .constantFrom(...FILTER_MODELS)
    .map((model) => ({ model, cutoff: 1000, res: 0, morph: 0 })),
  mods: fc.array(
    fc
      .tuple(fc.constantFrom(...ROUTES), positionArbitrary)
      .map(([route, position]) => ({ ...route, amount: 2 * position - 1 })),
    { maxLength: 3 },
  ),
});

test('random settings give finite, bounded output', async () => {
  const sample = createTestSample([createBrightSignal(3000), createRamp(3000)], 44100);
  const count = SAMPLER_PARAMETERS.length;
  const positionsArbitrary = fc.array(positionArbitrary, { minLength: count, maxLength: count });
  await fc.assert(
    fc.asyncProperty(
      structureArbitrary,
      positionsArbitrary,
      fc.nat(255),
      async (structure, positions, pitch) => {
        const sampler = buildSampler(sample, structure);
        SAMPLER_PARAMETERS.forEach((parameter, index) =>
          parameter.setValue(
            sampler.state,
            denormalizeParameterValue(parameter, positions[index]!),
          ),
        );
        const { left } = await renderTrack(sampler, {
          steps: [buildStep(0), buildStep(1, {}, { PTCH: pitch })],
          rows: 2,
        });
        expect(measurePeak(left)).toBeLessThan(8);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
