import fc from 'fast-check';

import { MACRO_CONTROL_IDS, MACRO_ENGINES } from '@polyrow/project';

import { buildStep, buildSynth } from '../../support/engine-projects';
import { ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { renderInstrument, renderTrack } from '../../support/instrument-rendering';
import {
  computeSpectrum,
  convertGainToDb,
  convertNoteToHz,
  measureDifferenceDb,
  measureLevelDb,
  measureMean,
  measurePeak,
  measurePitchErrorCents,
  measureSpectralCentroidHz,
} from '../../support/signal-analysis';

const ENGINES = MACRO_ENGINES.map((engine, engineIndex) => ({ ...engine, engineIndex }));
const BAND_EDGES_HZ = Array.from({ length: 28 }, (_, index) => 40 * 2 ** (index / 3));

const buildMacro = (engineIndex, params = {}) =>
  buildSynth({ engine: 'macro', engineIndex, params });

/** Third-octave levels, down to -60 dB, of the attack and of what follows it. */
function measureTimbre(signal) {
  return [signal.subarray(0, 4096), signal.subarray(12000, 12000 + 8192)].flatMap((part) => {
    const { amplitudes, binHz } = computeSpectrum(part, SAMPLE_RATE);
    return BAND_EDGES_HZ.slice(1).map((edgeHz, index) => {
      const band = amplitudes.subarray(
        Math.ceil(BAND_EDGES_HZ[index] / binHz),
        Math.ceil(edgeHz / binHz),
      );
      return Math.max(-60, convertGainToDb(Math.hypot(...band)));
    });
  });
}

describe.each(ENGINES)('$name', ({ engineIndex, controls, isPitched }) => {
  test('each of its three controls changes the sound', async () => {
    const reference = await renderInstrument(buildMacro(engineIndex));
    for (const [index, id] of MACRO_CONTROL_IDS.entries()) {
      const changed = await renderInstrument(
        buildMacro(engineIndex, { [id]: (controls[index].defaultValue + 0.5) % 1 }),
      );
      expect(measureDifferenceDb(reference, changed)).toBeGreaterThan(-26);
    }
  });

  test('it is level with the other synths', async () => {
    const signal = await renderInstrument(buildMacro(engineIndex));
    expect(measurePeak(signal)).toBeGreaterThan(0.12);
    expect(measurePeak(signal)).toBeLessThan(0.55);
    expect(measureLevelDb(signal)).toBeLessThan(-17);
  });

  test('any controls and note give bounded output without DC', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { minLength: 3, maxLength: 3 }),
        fc.integer({ min: 36, max: 127 }),
        async ([control1, control2, control3], note) => {
          const { left } = await renderTrack(
            buildMacro(engineIndex, { control1, control2, control3 }),
            { rows: 6, steps: [buildStep(0, { notes: [note] })] },
          );
          expect(measurePeak(left)).toBeLessThan(1);
          expect(Math.abs(measureMean(left.subarray(ROW_FRAMES)))).toBeLessThan(0.02);
        },
      ),
      { seed: engineIndex, numRuns: 6 },
    ));

  if (!isPitched) return;
  test.each([
    [24, 44100],
    [24, 48000],
    [60, 48000],
    [96, 44100],
    [96, 48000],
  ])('note %i at %i Hz is within 3 cents', async (note, sampleRate) => {
    const signal = await renderInstrument(buildMacro(engineIndex), {
      sampleRate,
      rows: note <= 60 ? 24 : 6,
      steps: [buildStep(0, { notes: [note] })],
    });
    expect(
      Math.abs(measurePitchErrorCents(signal, sampleRate, convertNoteToHz(note))),
    ).toBeLessThan(3);
  });
});

test('no two engines sound alike', async () => {
  const timbres = [];
  for (const { engineIndex } of ENGINES)
    timbres.push(measureTimbre(await renderInstrument(buildMacro(engineIndex))));
  const similarPairs = ENGINES.flatMap((first) =>
    ENGINES.slice(first.engineIndex + 1).flatMap((second) => {
      const differencesDb = timbres[first.engineIndex].map(
        (levelDb, index) => levelDb - timbres[second.engineIndex][index],
      );
      const rmsDifferenceDb = Math.hypot(...differencesDb) / Math.sqrt(differencesDb.length);
      return rmsDifferenceDb < 3
        ? [`${first.name} and ${second.name}: ${rmsDifferenceDb.toFixed(1)} dB`]
        : [];
    }),
  );
  expect(similarPairs).toEqual([]);
});

describe('the low-pass gate', () => {
  const SAW_SWARM_INDEX = 16;
  const renderGated = (params) =>
    renderInstrument(buildMacro(SAW_SWARM_INDEX, { gateAmount: 1, gateDecay: 600, ...params }));
  const getRow = (signal, row) => signal.subarray(row * ROW_FRAMES, (row + 1) * ROW_FRAMES);
  const measureBrightness = (signal) =>
    measureSpectralCentroidHz(computeSpectrum(signal, SAMPLE_RATE));

  test('it closes on a held note', async () => {
    const signal = await renderGated({ gateColor: 0 });
    expect(measureLevelDb(getRow(signal, 3))).toBeLessThan(measureLevelDb(getRow(signal, 0)) - 15);
  });

  test('a longer decay keeps it open', async () => {
    const [short, long] = [await renderGated({}), await renderGated({ gateDecay: 6000 })];
    expect(measureLevelDb(getRow(long, 3))).toBeGreaterThan(measureLevelDb(getRow(short, 3)) + 10);
  });

  test('colour darkens the note as it closes', async () => {
    const [plain, colored] = [
      await renderGated({ gateColor: 0 }),
      await renderGated({ gateColor: 1 }),
    ];
    expect(measureBrightness(getRow(colored, 2))).toBeLessThan(
      measureBrightness(getRow(plain, 2)) / 2,
    );
  });
});
