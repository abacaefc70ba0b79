import { computeResonatorDecaySeconds, computeResonatorPartials } from '@polyrow/project';

import { ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import {
  computeCents,
  computeSpectrum,
  convertNoteToHz,
  findSpectralPeak,
  measureLevelDb,
  measurePitchErrorCents,
  measureToneDb,
} from '../../support/signal-analysis';
import { listOptions, renderSettledSpectrum, renderSynthNote } from './synth-cases';

const MIDDLE_C_HZ = convertNoteToHz(60);
const [BOW, BREATH] = [3, 4];

function getRow(signal: Float32Array, row: number): Float32Array {
  return signal.subarray(row * ROW_FRAMES, (row + 1) * ROW_FRAMES);
}

describe.each(listOptions('resonator', 'model'))('the $label model', ({ label, index: model }) => {
  test.each([44100, 48000])('stays in tune at any structure at %i Hz', async (sampleRate) => {
    for (const structure of [0.1, 1]) {
      for (const note of [24, 60, 96]) {
        const options = { note, rows: note < 36 ? 7 : 2, sampleRate };
        const left = await renderSynthNote('resonator', { model, structure }, options);
        expect(
          Math.abs(measurePitchErrorCents(left, sampleRate, convertNoteToHz(note))),
        ).toBeLessThan(3);
      }
    }
  });

  test('has the partials that the editor draws', async () => {
    const shape = { model, structure: 0.8, brightness: 0.9, damping: 0.2, position: 0.1 };
    const spectrum = await renderSettledSpectrum('resonator', shape, { note: 60 });
    for (const { frequencyRatio } of computeResonatorPartials(shape).slice(0, 5)) {
      const expectedHz = frequencyRatio * MIDDLE_C_HZ;
      const { hz } = findSpectralPeak(spectrum, 0.93 * expectedHz, 1.07 * expectedHz);
      expect(Math.abs(computeCents(hz, expectedHz))).toBeLessThan(15);
    }
  });

  test('decays in the time that the editor shows', async () => {
    const left = await renderSynthNote('resonator', { model, damping: 0.5 }, { note: 60, rows: 6 });
    const [earlyDb, lateDb] = [1, 5].map((row) =>
      measureToneDb(computeSpectrum(getRow(left, row), SAMPLE_RATE), MIDDLE_C_HZ),
    );
    const decaySeconds = (60 * 0.5) / (earlyDb! - lateDb!);
    expect(decaySeconds / computeResonatorDecaySeconds(0.5)).toBeCloseTo(1, 0.7);
  });

  test('lacks the second harmonic when it is struck in the middle', async () => {
    const structure = label === 'Modal' ? 0.25 : 0;
    const spectrum = await renderSettledSpectrum('resonator', { model, structure, position: 0.5 });
    expect(measureToneDb(spectrum, 440)).toBeLessThan(measureToneDb(spectrum, 660) - 20);
  });

  test.each([BOW, BREATH])('sustains with exciter %i', async (exciter) => {
    const left = await renderSynthNote('resonator', { model, exciter, damping: 0.9 }, { rows: 8 });
    expect(measureLevelDb(getRow(left, 7))).toBeGreaterThan(-34);
  });
});
