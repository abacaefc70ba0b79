import { findOnsetFrames, SAMPLE_RATE } from '../../support/engine-rendering';
import { renderTrack } from '../../support/instrument-rendering';
import {
  convertNoteToHz,
  measureAliasingDb,
  measureDifferenceDb,
  measureLevelDb,
  measureResidualDb,
} from '../../support/signal-analysis';
import {
  buildSteadySynth,
  listOptions,
  measureSmallestDifferenceDb,
  renderSettledSpectrum,
  renderSynthNote,
} from './synth-cases';

const BANKS = listOptions('grain', 'bank');
const STEADY_GRAINS = {
  size: 30,
  density: 200,
  spray: 0,
  lfoDepth: 0,
  cutoff: 20000,
  ampSustain: 1,
};
const SINE_GRAINS = { ...STEADY_GRAINS, bank: 0, position: 0 };

function renderBank(bank: number, position: number): Promise<Float32Array> {
  return renderSynthNote('grain', { ...STEADY_GRAINS, bank, position }, { rows: 1 });
}

test('the 8 banks differ from each other', async () => {
  const signals = await Promise.all(BANKS.map(({ index }) => renderBank(index, 0.5)));
  expect(signals).toHaveLength(8);
  expect(measureSmallestDifferenceDb(signals)).toBeGreaterThan(-10);
});

describe.each(BANKS)('the $label bank', ({ index: bank }) => {
  test('changes with the position', async () => {
    expect(
      measureDifferenceDb(await renderBank(bank, 0.1), await renderBank(bank, 0.9)),
    ).toBeGreaterThan(-10);
  });

  test('keeps its level across positions', async () => {
    const signals = await Promise.all([0, 0.5, 1].map((position) => renderBank(bank, position)));
    const levelsDb = signals.map(measureLevelDb);
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(6);
  });

  test('aliases below -50 dB at note 96', async () => {
    const spectrum = await renderSettledSpectrum(
      'grain',
      { ...STEADY_GRAINS, bank, position: 0.8 },
      { note: 96 },
    );
    expect(measureAliasingDb(spectrum, convertNoteToHz(96))).toBeLessThan(-50);
  });
});

test('density sets the number of grains per second', async () => {
  const left = await renderSynthNote(
    'grain',
    { ...SINE_GRAINS, size: 20, density: 10 },
    { rows: 7 },
  );
  const onsetFrames = findOnsetFrames(left);
  const gapCount = onsetFrames.filter(
    (frame, index) => frame - (onsetFrames[index - 1] ?? 0) > 0.05 * SAMPLE_RATE,
  ).length;
  expect(gapCount).toBe(8);
});

test('full shimmer plays every grain an octave up', async () => {
  const spectrum = await renderSettledSpectrum('grain', { ...SINE_GRAINS, shimmer: 1 });
  expect(measureResidualDb(spectrum, [440])).toBeLessThan(-20);
});

test('spread makes the channels differ', async () => {
  const { left, right } = await renderTrack(buildSteadySynth('grain', { spread: 1 }));
  expect(measureDifferenceDb(left, right)).toBeGreaterThan(-12);
});
