import type { ParameterValues, Step } from '@polyrow/project';

import {
  buildConstantSampler,
  buildProject,
  buildStep,
  buildSynth,
} from '../../support/engine-projects';
import { renderProject, ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { measureLargestError, renderInstrument } from '../../support/instrument-rendering';
import {
  computeSpectrum,
  convertNoteToHz,
  measureLargestStep,
  measurePeak,
  measurePitchErrorCents,
  measureToneDb,
} from '../../support/signal-analysis';

/** One sine that follows its note at once, so that the output shows pitch and level. */
function buildSineSynth(params: ParameterValues = {}) {
  return buildSynth({
    params: {
      osc1Wave: 3,
      oscMix: 0,
      cutoff: 20000,
      filterEnvAmount: 0,
      ampSustain: 1,
      ampRelease: 5,
      ...params,
    },
  });
}

function measureNoteDb(signal: Float32Array, note: number): number {
  return measureToneDb(computeSpectrum(signal, SAMPLE_RATE), convertNoteToHz(note));
}

test('gain follows the square of the velocity', async () => {
  const left = await renderInstrument(buildConstantSampler(0.5), {
    steps: [buildStep(0, { velocity: 64 })],
  });
  expect(left[100]).toBeCloseTo(0.5 * (64 / 127) ** 2, 6);
});

test('a release starts and ends on its exact frame', async () => {
  const left = await renderInstrument(buildConstantSampler(0.5), {
    steps: [buildStep(1, { durationRows: 1.25 })],
  });
  const releaseFrame = 2.25 * ROW_FRAMES;
  expect(left[releaseFrame]).toBe(0.5);
  expect(left[releaseFrame + 1]).toBeLessThan(0.5);
  expect(left[releaseFrame + 239]).toBeGreaterThan(0);
  expect(measurePeak(left.subarray(releaseFrame + 240))).toBeLessThan(1e-9);
});

test('the envelope peaks after its attack and reaches its sustain after its decay', async () => {
  const sampler = buildConstantSampler(1);
  sampler.state.ampEnvelope = { attackMs: 100, decayMs: 200, sustainLevel: 0.25, releaseMs: 5 };
  const left = await renderInstrument(sampler);
  expect([0, 4800, 14400].map((frame) => left[frame])).toEqual(
    [0, 1, 0.25].map((level) => expect.closeTo(level, 3)),
  );
});

test('a note sounds the same wherever in a block it starts', async () => {
  const render = (row: number) =>
    renderInstrument(buildSynth(), { steps: [buildStep(row, { durationRows: 1 })] });
  expect(measureLargestError((await render(1)).subarray(ROW_FRAMES), await render(0))).toBe(0);
});

test('a panned note adds to a centred note that outlasts it', async () => {
  const centred = buildStep(0, { durationRows: 4 });
  const panned = buildStep(1, { notes: [67], durationRows: 1 }, { PAN: 0 });
  const render = async (steps: Step[]) =>
    (
      await renderProject(
        buildProject({ tracks: [{ instrument: buildSineSynth(), steps }], rows: 4 }),
      )
    ).right;

  const expected = await render([centred]);

  expect(measurePeak(expected)).toBeGreaterThan(0.01);
  expect(measureLargestError(await render([centred, panned]), expected)).toBeLessThan(1e-6);
});

test('a track is bit-identical whichever tracks share its vectors', async () => {
  const createTrack = (filterType: number, notes: number[]) => ({
    instrument: buildSynth({ params: { filterType, drive: 0.3 } }),
    steps: [buildStep(0, { notes }), buildStep(1, { notes })],
  });
  const track = { ...createTrack(0, [48, 55, 64]), pan: -1 };
  const others = [0, 1, 2].map((filterType) => ({
    ...createTrack(filterType, [50, 53, 57, 60, 67]),
    pan: 1,
  }));
  const alone = await renderProject(buildProject({ tracks: [track], rows: 4 }));
  const shared = await renderProject(
    buildProject({ tracks: [others[0]!, track, ...others.slice(1)], rows: 4 }),
  );
  expect(measurePeak(alone.left)).toBeGreaterThan(0.1);
  expect(measureLargestError(shared.left, alone.left)).toBe(0);
});

test('two 6-note chords overlap during a release', async () => {
  const chords = [0, 1].map((index) => [60, 64, 68, 72, 76, 80].map((note) => note + 2 * index));
  const left = await renderInstrument(buildSineSynth({ ampRelease: 10000 }), {
    steps: chords.map((notes, row) => buildStep(row, { notes })),
  });
  const levelsDb = chords.flat().map((note) => measureNoteDb(left.subarray(ROW_FRAMES), note));
  expect(Math.min(...levelsDb)).toBeGreaterThan(-16);
});

test('stealing voices fades them out', async () => {
  const sampler = buildConstantSampler(0.05);
  sampler.state.ampEnvelope = { attackMs: 20, decayMs: 0, sustainLevel: 1, releaseMs: 10000 };
  const steps = [0, 1, 2, 3, 4, 5].map((row) =>
    buildStep(row, { notes: [57, 58, 59, 60, 61, 62] }),
  );
  const left = await renderInstrument(sampler, { steps, rows: 6 });
  expect(measurePeak(left)).toBeLessThan(17 * 0.05);
  expect(measureLargestStep(left)).toBeLessThan(0.003);
});

describe('voice modes', () => {
  const [POLY, MONO, LEGATO] = [0, 1, 2];
  const overlappingSteps = [
    buildStep(0, { notes: [69], durationRows: 4 }),
    buildStep(2, { notes: [81], durationRows: 2 }),
  ];

  async function measureLevelAfterSecondOnset(voiceMode: number): Promise<number> {
    const left = await renderInstrument(buildSineSynth({ voiceMode, ampAttack: 200 }), {
      steps: overlappingSteps,
    });
    return (
      measurePeak(left.subarray(2 * ROW_FRAMES + 240, 2 * ROW_FRAMES + 480)) / measurePeak(left)
    );
  }

  test.each([MONO, LEGATO])('mode %i plays only the latest note', async (voiceMode) => {
    const left = await renderInstrument(buildSineSynth({ voiceMode }), { steps: overlappingSteps });
    const secondNote = left.subarray(2 * ROW_FRAMES + 480);
    expect(measureNoteDb(secondNote, 69)).toBeLessThan(measureNoteDb(secondNote, 81) - 80);
  });

  test('mono starts a new attack', async () => {
    expect(await measureLevelAfterSecondOnset(MONO)).toBeLessThan(0.2);
  });

  test('legato keeps the envelope running', async () => {
    expect(await measureLevelAfterSecondOnset(LEGATO)).toBeGreaterThan(0.9);
  });

  test('legato returns to a note that is still held', async () => {
    const left = await renderInstrument(buildSineSynth({ voiceMode: LEGATO }), {
      steps: [
        buildStep(0, { notes: [69], durationRows: 4 }),
        buildStep(1, { notes: [81], durationRows: 1 }),
      ],
    });
    expect(measureNoteDb(left.subarray(2 * ROW_FRAMES + 480), 69)).toBeGreaterThan(-14);
  });

  test.each([POLY, MONO, LEGATO])('mode %i glides from the previous note', async (voiceMode) => {
    const left = await renderInstrument(buildSineSynth({ voiceMode, glide: 500 }), {
      steps: [buildStep(0, { notes: [69] }), buildStep(1, { notes: [81] })],
    });
    const halfway = left.subarray(3 * ROW_FRAMES - 512, 3 * ROW_FRAMES + 512);
    expect(
      Math.abs(measurePitchErrorCents(halfway, SAMPLE_RATE, convertNoteToHz(75))),
    ).toBeLessThan(15);
  });
});
