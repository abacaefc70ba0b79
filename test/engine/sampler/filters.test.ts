import { computeFilterGainDb, FILTER_MODELS } from '@polyrow/project';

import { buildProject, buildSampler, buildStep } from '../../support/engine-projects';
import { ROW_FRAMES, runWithEngine, SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import {
  measureLargestError,
  renderInstrument,
  renderTrack,
} from '../../support/instrument-rendering';
import {
  computeSpectrum,
  convertGainToDb,
  createSine,
  measureLargestStep,
  measurePeak,
  measureToneDb,
} from '../../support/signal-analysis';
import { createBrightSignal, createConstantSample, createSineSample } from './sampler-signals';

const TONES_HZ = [100, 530, 1250, 3100, 9000];
const TONE_AMPLITUDE = 0.05;
const MODELS = FILTER_MODELS.filter((model) => model !== 'off');

const tones = TONES_HZ.map((hz) => createSine(hz, SAMPLE_RATE, SAMPLE_RATE, TONE_AMPLITUDE));
const chord = new Float32Array(SAMPLE_RATE).map((_, frame) =>
  tones.reduce((sum, tone) => sum + tone[frame]!, 0),
);
const chordSample = createTestSample(chord);

describe.each(MODELS)('%s', (model) => {
  test.each([
    { cutoff: 400, res: 0, morph: 0.15 },
    { cutoff: 1300, res: 0.8, morph: 0.8 },
  ])('has the response that the editor draws at %j', async (settings) => {
    const filter = { model, ...settings };
    const left = await renderInstrument(buildSampler(chordSample, { filter }));
    const spectrum = computeSpectrum(left.subarray(ROW_FRAMES), SAMPLE_RATE);
    for (const hz of TONES_HZ) {
      const gainDb = measureToneDb(spectrum, hz) - convertGainToDb(TONE_AMPLITUDE);
      expect(gainDb).toBeCloseTo(computeFilterGainDb(filter, hz), 0);
    }
  });

  test('filters the channels of a stereo sample separately', async () => {
    const filter = { model, cutoff: 900, res: 0.5, morph: 0.3 };
    const stereoSample = createTestSample([createBrightSignal(), chord]);
    const { right } = await renderTrack(buildSampler(stereoSample, { filter }));
    const mono = await renderInstrument(buildSampler(chordSample, { filter }));
    expect(measureLargestError(right, mono)).toBe(0);
  });
});

test('a resonant filter rings on after the sample has ended', async () => {
  const filter = { model: 'comb', cutoff: 100, res: 1, morph: 0 } as const;
  const left = await renderInstrument(buildSampler(createConstantSample(0.5, 16), { filter }));
  expect(measurePeak(left.subarray(3 * ROW_FRAMES))).toBeGreaterThan(0.01);
});

test('a step of the cutoff under a low sine is ramped', async () => {
  const filter = { model: 'highpass', cutoff: 20, res: 0, morph: 0 } as const;
  const instrument = buildSampler(createSineSample(50), { filter });
  const project = buildProject({ tracks: [{ instrument, steps: [buildStep(0)] }] });
  const left = await runWithEngine(project, async (engine) => {
    engine.playSong();
    engine.renderAudio(ROW_FRAMES);
    await engine.editProject(({ instruments: [sampler] }) => {
      if (sampler?.type === 'sampler') sampler.state.filter.cutoff = 10000;
    });
    return engine.renderAudio(ROW_FRAMES).left;
  });
  expect(measurePeak(left)).toBeGreaterThan(0.3);
  expect(measurePeak(left.subarray(ROW_FRAMES / 2))).toBeLessThan(0.001);
  expect(measureLargestStep(left)).toBeLessThan(0.02);
});
