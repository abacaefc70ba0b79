import type { Instrument, NoteTable, Step } from '@polyrow/project';

import { matchNumbers } from '../support/engine-matchers';
import {
  buildCommandStep,
  buildConstantSampler,
  buildImpulseSampler,
  buildProject,
  buildSampler,
  buildSineSampler,
  buildStep,
  type ProjectOptions,
} from '../support/engine-projects';
import {
  findFirstDifference,
  findOnsetFrames,
  renderProject,
  ROW_FRAMES,
  SAMPLE_RATE,
  sampleRowCentres,
} from '../support/engine-rendering';
import { createTestSample } from '../support/engine-samples';
import { computeSpectrum, findSpectralPeak, measureLargestStep } from '../support/signal-analysis';

const impulse = buildImpulseSampler();
const constant = buildConstantSampler(1);
const sine = buildSineSampler(440);
/** Frame n has the value (n + 1) / 1024. */
const rampSample = createTestSample(new Float32Array(1024).map((_, frame) => (frame + 1) / 1024));
const slicer = buildSampler(rampSample, { keyMode: 'slices', slices: [0, 256, 512, 768] });

function renderSteps(instrument: Instrument, steps: Step[], options: Partial<ProjectOptions> = {}) {
  return renderProject(buildProject({ rows: 8, ...options, tracks: [{ instrument, steps }] }));
}

async function renderLeft(...parameters: Parameters<typeof renderSteps>) {
  return (await renderSteps(...parameters)).left;
}

/** Semitones from 440 Hz, in a window that is centred on row. */
function measureSemitones(signal: Float32Array, row: number): number {
  const window = signal.subarray(row * ROW_FRAMES - 1024, row * ROW_FRAMES + 1024);
  return 12 * Math.log2(findSpectralPeak(computeSpectrum(window, SAMPLE_RATE)).hz / 440);
}

/** The value at frame 100 of each of 256 one-row loops, and how often it occurs. */
async function countDraws(instrument: Instrument, step: Step, lockedRandomSeed = 1) {
  const options = { rows: 4, repeats: 64, bpm: 300, lockedRandomSeed };
  const project = buildProject({
    ...options,
    tracks: [{ instrument, steps: [step], lengthRows: 1 }],
  });
  const { left } = await renderProject(project);
  const counts = new Map<number, number>();
  for (let row = 0; row < 256; row++) {
    const value = left[row * 2400 + 100]!;
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return new Map([...counts].sort(([first], [second]) => first - second));
}

describe('RTRG', () => {
  test.each([
    [0, [0]],
    [1, [0]],
    [4, [0, 1500, 3000, 4500]],
  ])('%d gives its onsets evenly within the row', async (value, expectedFrames) => {
    const left = await renderLeft(impulse, [buildStep(0, {}, { RTRG: value })]);

    expect(findOnsetFrames(left)).toEqual(expectedFrames);
  });

  test('stays within a row that swing has shortened', async () => {
    const left = await renderLeft(impulse, [buildStep(1, {}, { RTRG: 3 })], { swingPct: 50 });

    expect(findOnsetFrames(left)).toEqual([7500, 9000, 10500]);
  });

  test.each([
    [0, [1, 0.75, 0.5, 0.25]],
    [128, [1, 1, 1, 1]],
    [255, [0.25, 0.5, 0.75, 1]],
  ])('with RVOL %d ramps the level', async (value, expectedGains) => {
    const left = await renderLeft(impulse, [buildStep(0, {}, { RTRG: 4, RVOL: value })]);

    const gains = findOnsetFrames(left).map((frame) => left[frame]! / 0.5);
    expect(gains).toEqual(matchNumbers(expectedGains));
  });
});

describe('CHNC', () => {
  const step = buildStep(0, { durationRows: 0.5 }, { CHNC: 64 });

  test('64 plays about a quarter of the steps', async () => {
    const playedCount = (await countDraws(constant, step)).get(1);

    expect(playedCount).toBeGreaterThan(44);
    expect(playedCount).toBeLessThan(84);
  });

  test('depends only on the seed', async () => {
    const renderSeed = (lockedRandomSeed: number) =>
      renderLeft(constant, [step], { rows: 1, repeats: 32, lockedRandomSeed });
    const reference = await renderSeed(1);

    expect(findFirstDifference(await renderSeed(1), reference)).toBe(-1);
    expect(findFirstDifference(await renderSeed(2), reference)).not.toBe(-1);
  });
});

describe('GLID', () => {
  const steps = [buildStep(0), buildStep(2, { notes: [72] }, { GLID: 16 })];

  test('16 slides to the note over 2 rows', async () => {
    const left = await renderLeft(sine, steps);

    const pitches = [1.5, 3, 4.5].map((row) => measureSemitones(left, row));
    expect(pitches).toEqual(matchNumbers([0, 6, 12], 0));
  });

  test('has no new attack', async () => {
    const left = await renderLeft(constant, steps);

    expect(measureLargestStep(left.subarray(ROW_FRAMES))).toBeLessThan(0.01);
  });

  test('starts the note normally when none is held', async () => {
    const left = await renderLeft(sine, steps.slice(1));

    expect(measureSemitones(left, 2.5)).toBeCloseTo(12, 1);
  });
});

test('SSTA 128 starts at the middle of the sample', async () => {
  const left = await renderLeft(buildSampler(rampSample), [buildStep(0, {}, { SSTA: 128 })]);

  expect(left[300]).toBeCloseTo(813 / 1024, 4);
});

test.each([
  [1, 256],
  [200, 768],
])('SLIC %d plays the slice at frame %d', async (value, startFrame) => {
  const left = await renderLeft(slicer, [buildStep(0, {}, { SLIC: value })]);

  expect(left[10]).toBeCloseTo((startFrame + 11) / 1024, 4);
});

describe.each([
  ['RSLC', slicer],
  [
    'RSMP',
    buildSampler(
      [1, 2, 3, 4].map((level) => createTestSample(new Float32Array(512).fill(level / 4))),
      { keyMode: 'kit' },
    ),
  ],
] as const)('%s', (code, instrument) => {
  test('0 picks uniformly among all', async () => {
    const counts = [...(await countDraws(instrument, buildStep(0, {}, { [code]: 0 }))).values()];

    expect(counts).toHaveLength(4);
    expect(Math.min(...counts)).toBeGreaterThan(44);
  });

  test('2 picks among the first two', async () => {
    const values = [...(await countDraws(instrument, buildStep(0, {}, { [code]: 2 }))).keys()];

    expect(values).toHaveLength(2);
    expect(Math.max(...values)).toBeLessThanOrEqual(0.5);
  });
});

describe('NTBL', () => {
  function buildTables(fields: Partial<NoteTable> = {}): NoteTable[] {
    const entries = [0, 4, 7].map((transposeSemitones) => ({
      transposeSemitones,
      velocityScale: 1,
    }));
    return [
      { id: 'table', name: 'Major', entries, entriesPerRow: 1, loopStartIndex: 1, ...fields },
    ];
  }

  async function renderPitches(steps: Step[], fields?: Partial<NoteTable>) {
    const left = await renderLeft(sine, steps, { noteTables: buildTables(fields) });
    return [0.5, 1.5, 2.5, 3.5, 4.5].map((row) => measureSemitones(left, row));
  }

  const tableStep = buildStep(0, {}, { NTBL: 1 });

  test('runs the table and loops from its loop start', async () => {
    expect(await renderPitches([tableStep])).toEqual(matchNumbers([0, 4, 7, 4, 7], 1));
  });

  test('holds the last entry of a table without a loop', async () => {
    const pitches = await renderPitches([tableStep], { loopStartIndex: null });

    expect(pitches).toEqual(matchNumbers([0, 4, 7, 7, 7], 1));
  });

  test.each([
    ['NTBL 0', buildCommandStep(3, { NTBL: 0 })],
    ['the next note', buildStep(3)],
  ])('%s stops the table', async (_, step) => {
    expect(await renderPitches([tableStep, step])).toEqual(matchNumbers([0, 4, 7, 0, 0], 1));
  });

  test('an entry scales the velocity', async () => {
    const entries = [1, 0.5].map((velocityScale) => ({ transposeSemitones: 0, velocityScale }));
    const left = await renderLeft(constant, [tableStep], { noteTables: buildTables({ entries }) });

    expect(sampleRowCentres(left, 2)).toEqual(matchNumbers([1, 0.25]));
  });
});

test('VOL sets the gain, also on a row without a note, until the next note', async () => {
  const steps = [buildStep(0, {}, { VOL: 51 }), buildCommandStep(1, { VOL: 102 }), buildStep(3)];

  const left = await renderLeft(constant, steps);

  expect(sampleRowCentres(left, 4)).toEqual(matchNumbers([0.2, 0.4, 0.4, 1]));
});

test('PAN sets the position, also on a row without a note, until the next note', async () => {
  const { left, right } = await renderSteps(constant, [
    buildStep(0, {}, { PAN: 0 }),
    buildCommandStep(1, { PAN: 128 }),
    buildCommandStep(2, { PAN: 255 }),
    buildStep(3),
  ]);

  expect(sampleRowCentres(left, 4)).toEqual(matchNumbers([Math.SQRT2, 1, 0, 1]));
  expect(sampleRowCentres(right, 4)).toEqual(matchNumbers([0, 1, Math.SQRT2, 1]));
});

test('DLAY 64 delays the step by a quarter of a row', async () => {
  const left = await renderLeft(impulse, [buildStep(1, {}, { DLAY: 64 })]);

  expect(findOnsetFrames(left)).toEqual([1.25 * ROW_FRAMES]);
});

test.each([
  ['the note', [buildStep(0, {}, { CUT: 24 })]],
  ['a later row', [buildStep(0), buildCommandStep(1, { CUT: 8 })]],
])('CUT on %s ends the note within 5 ms of its time', async (_, steps) => {
  const left = await renderLeft(constant, steps);

  expect(left[1.5 * ROW_FRAMES - 1]).toBe(1);
  expect(left[1.5 * ROW_FRAMES + 240]).toBe(0);
});

test.each([
  [0, 101],
  [1, 924],
])('REV %d reads frame %d at output frame 100', async (value, expectedFrame) => {
  const left = await renderLeft(buildSampler(rampSample), [buildStep(0, {}, { REV: value })]);

  expect(left[100]).toBeCloseTo(expectedFrame / 1024, 4);
});

test('PTCH transposes from 128, also on a row without a note', async () => {
  const steps = [buildStep(0, {}, { PTCH: 135 }), buildCommandStep(2, { PTCH: 123 })];

  const left = await renderLeft(sine, steps);

  expect([1, 3].map((row) => measureSemitones(left, row))).toEqual(matchNumbers([7, -5], 1));
});

test('the later of two equal codes wins', async () => {
  const cmds = [255, 51].map((value) => ({ code: 'VOL' as const, value }));

  const left = await renderLeft(constant, [buildStep(0, { cmds })]);

  expect(left[100]).toBeCloseTo(0.2);
});
