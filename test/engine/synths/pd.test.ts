import { convertStageEnvelopeToParams, type StageEnvelope } from '@polyrow/project';

import { buildStep } from '../../support/engine-projects';
import { ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { renderInstrument } from '../../support/instrument-rendering';
import {
  convertNoteToHz,
  measureAliasingDb,
  measureLargestStep,
  measurePeak,
  measurePitchErrorCents,
  measureResidualDb,
} from '../../support/signal-analysis';
import {
  buildSteadySynth,
  listOptions,
  measureSmallestDifferenceDb,
  renderSettledSpectrum,
  renderSynthNote,
} from './synth-cases';

const ROW_MS = 125;
const WAVEFORMS = listOptions('pd', 'line1Wave');
const HELD_OPEN: StageEnvelope = { startLevel: 1, stages: [[1, 1]], sustainStage: 1 };
const STEADY_LINE = {
  lineMix: 0,
  ...convertStageEnvelopeToParams('distortion', HELD_OPEN),
  ...convertStageEnvelopeToParams('amp', HELD_OPEN),
};
const SINE_LINE = { ...STEADY_LINE, line1Distortion: 0 };

function renderSineWithAmpEnvelope(envelope: StageEnvelope, durationRows: number) {
  const params = { ...SINE_LINE, ...convertStageEnvelopeToParams('amp', envelope) };
  return renderInstrument(buildSteadySynth('pd', params), {
    steps: [buildStep(0, { notes: [81], durationRows })],
    rows: 9,
  });
}

/** The envelope's level at the start of each row: the gain is its square. */
function measureLevels(signal: Float32Array, rows: number[]): number[] {
  return rows.map((row) => {
    const peak = measurePeak(signal.subarray(row * ROW_FRAMES - 100, row * ROW_FRAMES - 40));
    return Number(Math.sqrt(peak / measurePeak(signal)).toFixed(1));
  });
}

test('a line without distortion is a sine', async () => {
  expect(measureResidualDb(await renderSettledSpectrum('pd', SINE_LINE), [220])).toBeLessThan(-70);
});

test('every waveform differs from the others', async () => {
  const signals = await Promise.all(
    WAVEFORMS.map(({ index }) =>
      renderSynthNote('pd', { ...STEADY_LINE, line1Wave: index }, { rows: 1 }),
    ),
  );
  expect(measureSmallestDifferenceDb(signals)).toBeGreaterThan(-10);
});

test.each(WAVEFORMS)('$label aliases below -45 dB at full distortion', async ({ index }) => {
  const params = { ...STEADY_LINE, line1Wave: index, line1Distortion: 1 };
  const spectrum = await renderSettledSpectrum('pd', params, { note: 84 });
  expect(measureAliasingDb(spectrum, convertNoteToHz(84))).toBeLessThan(-45);
});

test('an envelope passes through all 8 stages on time', async () => {
  const levels = [1, 0.4, 0.8, 0.3, 0.9, 0.5, 0.7, 0.2];
  const stages = levels.map((level) => [ROW_MS, level] as const);
  const left = await renderSineWithAmpEnvelope({ startLevel: 0, stages, sustainStage: 0 }, 9);
  expect(measureLevels(left, [1, 2, 3, 4, 5, 6, 7, 8])).toEqual(levels);
});

test('an envelope holds its sustain stage, and continues at the release', async () => {
  const stages = [1, 0.5, 0.8, 0].map((level) => [ROW_MS, level] as const);
  const left = await renderSineWithAmpEnvelope({ startLevel: 0, stages, sustainStage: 2 }, 5);
  expect(measureLevels(left, [2, 4, 6, 8])).toEqual([0.5, 0.5, 0.8, 0]);
});

test('an envelope that ends above 0 fades out at the release', async () => {
  const left = await renderSineWithAmpEnvelope(HELD_OPEN, 2);
  expect(measurePeak(left.subarray(2 * ROW_FRAMES + 480))).toBe(0);
  expect(measureLargestStep(left)).toBeLessThan(0.15 * measurePeak(left));
});

test('the pitch envelope transposes by its share of the range', async () => {
  const envelope = convertStageEnvelopeToParams('pitch', { ...HELD_OPEN, stages: [[1, -0.5]] });
  const left = await renderSynthNote('pd', { ...SINE_LINE, ...envelope, pitchRange: 24 });
  expect(measurePitchErrorCents(left, SAMPLE_RATE, 110)).toBeCloseTo(0, 0);
});
