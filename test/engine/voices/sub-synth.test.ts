import { computeFilterGainDb, SUB_FILTER_MODELS, type ParameterValues } from '@polyrow/project';

import { buildStep, buildSynth } from '../../support/engine-projects';
import { SAMPLE_RATE } from '../../support/engine-rendering';
import { renderInstrument } from '../../support/instrument-rendering';
import {
  computeSpectrum,
  convertGainToDb,
  convertNoteToHz,
  findSpectralPeak,
  measureAliasingDb,
  measureLevelDb,
  measurePeak,
  measureResidualDb,
  measureToneDb,
} from '../../support/signal-analysis';

const WAVEFORMS = ['saw', 'pulse', 'triangle', 'sine'].map((name, osc1Wave) => ({
  name,
  osc1Wave,
}));
const OPEN_OSCILLATOR = {
  oscMix: 0,
  cutoff: 20000,
  resonance: 0,
  filterEnvAmount: 0,
  keyTracking: 0,
  ampSustain: 1,
  pulseWidth: 0.3,
};

function renderNote(params: ParameterValues, note: number, rows = 4, sampleRate = SAMPLE_RATE) {
  return renderInstrument(buildSynth({ params }), {
    steps: [buildStep(0, { notes: [note] })],
    rows,
    sampleRate,
  });
}

describe.each([44100, 48000])('at %i Hz', (sampleRate) => {
  test.each(WAVEFORMS)(
    'the $name aliases below -80 dB at notes 96 and 108',
    async ({ osc1Wave }) => {
      for (const note of [96, 108]) {
        const left = await renderNote({ ...OPEN_OSCILLATOR, osc1Wave }, note, 3, sampleRate);
        const spectrum = computeSpectrum(left.subarray(2048), sampleRate);
        expect(measureAliasingDb(spectrum, convertNoteToHz(note))).toBeLessThan(-80);
      }
    },
  );
});

test.each([36, 48, 72])('a default 6-note chord on note %i does not clip', async (rootNote) => {
  const notes = [0, 7, 12, 16, 19, 24].map((interval) => rootNote + interval);
  const left = await renderInstrument(buildSynth(), { steps: [buildStep(0, { notes })], rows: 8 });
  expect(measurePeak(left)).toBeLessThan(1);
});

test('the sub-oscillator is one octave down', async () => {
  const left = await renderNote({ ...OPEN_OSCILLATOR, subLevel: 1 }, 57);
  expect(findSpectralPeak(computeSpectrum(left, SAMPLE_RATE)).hz).toBeCloseTo(110, 0);
});

test.each(SUB_FILTER_MODELS.map((model, filterType) => ({ model, filterType })))(
  'filter type $filterType has the $model response',
  async ({ model, filterType }) => {
    const left = await renderNote({ ...OPEN_OSCILLATOR, filterType, cutoff: 880 }, 57);
    const spectrum = computeSpectrum(left.subarray(2048), SAMPLE_RATE);
    const filter = { model, cutoff: 880, res: 0, morph: 0 };
    const sawSlopeDb = convertGainToDb(1 / 16);
    expect(measureToneDb(spectrum, 3520) - measureToneDb(spectrum, 220)).toBeCloseTo(
      sawSlopeDb + computeFilterGainDb(filter, 3520) - computeFilterGainDb(filter, 220),
      0,
    );
  },
);

test('drive adds harmonics without a large change of level', async () => {
  const [clean, driven] = await Promise.all(
    [0, 1].map((drive) => renderNote({ ...OPEN_OSCILLATOR, osc1Wave: 3, drive }, 57)),
  );
  expect(measureResidualDb(computeSpectrum(driven!, SAMPLE_RATE), [220])).toBeGreaterThan(-15);
  expect(Math.abs(measureLevelDb(driven!) - measureLevelDb(clean!))).toBeLessThan(4);
});
