import { createTrackerProject } from '../../../../../../test/support/tracker-session';
import {
  addStepNote,
  CHORD_LIMIT_HINT,
  COMMAND_CODES,
  COMMAND_LIMIT_HINT,
  copyBlock,
  createSamplerInstrument,
  createStep,
  createSynthInstrument,
  deleteRows,
  describeCommand,
  duplicateNotes,
  fillBlock,
  findCommandProblem,
  humanizeBlock,
  insertRows,
  interpolateBlock,
  INTERPOLATION_HINT,
  listFillHits,
  listNoteSpans,
  moveNotes,
  NOTE_RANGE_HINT,
  pasteBlock,
  removeStepNote,
  reverseBlock,
  setStepCommand,
  setStepNotes,
  snapNoteToKey,
  transposeBlock,
} from '../../..';

const CLIP = { patternId: 'patternA', trackId: 'track0' };
const FULL_CHORD = [60, 62, 64, 65, 67, 69];
const FULL_COMMANDS = COMMAND_CODES.slice(0, 8).map((code) => ({ code, value: 1 }));

const createProjectWith = (...tracks) => createTrackerProject({ tracks });
const getAddress = (row) => ({ ...CLIP, row });
const getRange = (startRow, endRow, trackIds = ['track0']) => ({
  patternId: 'patternA',
  trackIds,
  startRow,
  endRow,
});
const getCells = (project, trackId = 'track0') => project.patterns[0].cells[trackId];
const listNotesByRow = (project, trackId?) =>
  Object.fromEntries(getCells(project, trackId).map(({ row, notes }) => [row, notes]));
const createBlock = (...steps) => ({ rowCount: 4, columns: [steps.map(createStep)] });
const formatHits = (hits) => hits.map((isHit) => (isHit ? 'x' : '.')).join('');

describe('single steps', () => {
  test('steps stay sorted by row', () => {
    const project = createProjectWith([]);
    for (const row of [8, 2, 5]) setStepNotes(project, getAddress(row), [60]);
    expect(getCells(project).map(({ row }) => row)).toEqual([2, 5, 8]);
  });

  test('a step without its last note is removed', () => {
    const project = createProjectWith([{ row: 0, notes: [60] }]);
    removeStepNote(project, getAddress(0), 60);
    expect(getCells(project)).toEqual([]);
  });

  test("a note that joins a chord takes the chord's velocity", () => {
    const project = createProjectWith([{ row: 0, notes: [64], velocity: 40 }]);
    addStepNote(project, getAddress(0), 60, { velocity: 127 });
    expect(getCells(project)).toMatchObject([{ notes: [60, 64], velocity: 40 }]);
  });

  test('a 9th command is refused', () => {
    const project = createProjectWith([{ row: 0, cmds: FULL_COMMANDS }]);
    expect(() => setStepCommand(project, getAddress(0), 8, { code: 'PAN', value: 0 })).toThrow(
      COMMAND_LIMIT_HINT,
    );
  });

  test('a moved note brings its velocity and commands', () => {
    const fields = { velocity: 40, cmds: [{ code: 'RTRG', value: 2 }] };
    const project = createProjectWith([{ row: 0, notes: [60], ...fields }]);
    moveNotes(project, CLIP, [{ row: 0, note: 60 }], { rows: 3, semitones: 2 });
    expect(getCells(project)).toMatchObject([{ row: 3, notes: [62], ...fields }]);
  });

  test('notes that move onto each other keep their order', () => {
    const project = createProjectWith([
      { row: 0, notes: [60] },
      { row: 1, notes: [62] },
    ]);
    const positions = [
      { row: 0, note: 60 },
      { row: 1, note: 62 },
    ];
    moveNotes(project, CLIP, positions, { rows: 1, semitones: 0 });
    expect(listNotesByRow(project)).toEqual({ 1: [60], 2: [62] });
  });

  test('duplicating a note into a full chord is refused', () => {
    const project = createProjectWith([{ row: 0, notes: FULL_CHORD }]);
    expect(() =>
      duplicateNotes(project, CLIP, [{ row: 0, note: 60 }], { rows: 0, semitones: 12 }),
    ).toThrow(CHORD_LIMIT_HINT);
  });
});

describe('note spans', () => {
  test.each([
    ['the next note', [{ row: 3, notes: [62] }], null, 3],
    ['a note off', [{ row: 2, noteOff: true }], 6, 2],
    ['its own length, over later notes', [{ row: 1, notes: [62] }], 2.5, 2.5],
    ["the track's end", [{ row: 20, notes: [62] }], null, 16],
  ])('a note is held until %s', (_, laterSteps, durationRows, expectedRows) => {
    const steps = [{ row: 0, notes: [60], durationRows }, ...laterSteps].map(createStep);
    expect(listNoteSpans(steps, 16)[0].lengthRows).toBe(expectedRows);
  });
});

describe('paste', () => {
  test('replaces the whole rectangle, also with empty rows', () => {
    const project = createProjectWith([{ row: 0, notes: [60] }], [{ row: 9, notes: [50] }]);
    const block = copyBlock(project, getRange(0, 4));
    pasteBlock(project, { ...getAddress(8), trackId: 'track1' }, block, 'replace');
    expect(listNotesByRow(project, 'track1')).toEqual({ 8: [60] });
  });

  test("stops at the track's length and keeps hidden steps", () => {
    const project = createProjectWith([{ row: 17, notes: [50] }]);
    project.tracks[0].lengthRows = 16;
    const block = createBlock({ row: 0, notes: [60] }, { row: 2, notes: [62] });
    pasteBlock(project, getAddress(15), block, 'replace');
    expect(listNotesByRow(project)).toEqual({ 15: [60], 17: [50] });
  });

  test('drops an instrument that the project lacks', () => {
    const project = createProjectWith([]);
    const block = createBlock({ row: 0, notes: [60], instrumentId: 'deleted' });
    pasteBlock(project, getAddress(0), block, 'replace');
    expect(getCells(project)[0].instrumentId).toBeNull();
  });

  test('mix paste joins notes and keeps other rows', () => {
    const project = createProjectWith([
      { row: 0, notes: [36] },
      { row: 1, notes: [38] },
    ]);
    pasteBlock(project, getAddress(0), createBlock({ row: 0, notes: [42] }), 'mix');
    expect(listNotesByRow(project)).toEqual({ 0: [36, 42], 1: [38] });
  });

  test.each([
    ['7th note', { notes: FULL_CHORD }, { notes: [72] }, CHORD_LIMIT_HINT],
    [
      '9th command',
      { cmds: FULL_COMMANDS },
      { cmds: [{ code: 'PAN', value: 0 }] },
      COMMAND_LIMIT_HINT,
    ],
  ])('mix paste refuses a %s', (_, existing, pasted, hint) => {
    const project = createProjectWith([{ row: 0, ...existing }]);
    const block = createBlock({ row: 0, ...pasted });
    expect(() => pasteBlock(project, getAddress(0), block, 'mix')).toThrow(hint);
  });
});

describe('rows and transforms', () => {
  const createScale = () => createProjectWith([0, 2, 4].map((row) => ({ row, notes: [60 + row] })));

  test('inserting rows pushes later steps down', () => {
    const project = createScale();
    insertRows(project, getRange(2, 3));
    expect(listNotesByRow(project)).toEqual({ 0: [60], 3: [62], 5: [64] });
  });

  test('deleting rows pulls later steps up', () => {
    const project = createScale();
    deleteRows(project, getRange(1, 3));
    expect(listNotesByRow(project)).toEqual({ 0: [60], 2: [64] });
  });

  test('reversing mirrors the range', () => {
    const project = createScale();
    reverseBlock(project, getRange(0, 4));
    expect(listNotesByRow(project)).toEqual({ 1: [62], 3: [60], 4: [64] });
  });

  test('transposing changes only the range', () => {
    const project = createScale();
    transposeBlock(project, getRange(0, 3), -12);
    expect(listNotesByRow(project)).toEqual({ 0: [48], 2: [50], 4: [64] });
  });

  test('transposing past the highest note is refused', () => {
    expect(() => transposeBlock(createScale(), getRange(0, 8), 64)).toThrow(NOTE_RANGE_HINT);
  });

  test('interpolation ramps the volume of the notes between the ends', () => {
    const project = createProjectWith([
      { row: 0, notes: [60], velocity: 20 },
      { row: 1, notes: [60] },
      { row: 4, notes: [60], velocity: 100 },
    ]);
    interpolateBlock(project, getRange(0, 8));
    expect(getCells(project).map(({ velocity }) => velocity)).toEqual([20, 40, 100]);
  });

  test('interpolation writes a pan on every row between the ends', () => {
    const project = createProjectWith([
      { row: 0, cmds: [{ code: 'PAN', value: 0 }] },
      { row: 3, cmds: [{ code: 'PAN', value: 255 }] },
    ]);
    interpolateBlock(project, getRange(0, 8));
    expect(getCells(project).map(({ cmds }) => cmds[0].value)).toEqual([0, 85, 170, 255]);
  });

  test('interpolation of one step is refused', () => {
    expect(() => interpolateBlock(createScale(), getRange(0, 2))).toThrow(INTERPOLATION_HINT);
  });

  test('humanizing varies volumes by at most 12', () => {
    const project = createScale();
    humanizeBlock(project, getRange(0, 8), 'volume', 1);
    const offsets = getCells(project).map(({ velocity }) => Math.abs(velocity - 100));
    expect(Math.max(...offsets)).toBeGreaterThan(0);
    expect(Math.max(...offsets)).toBeLessThanOrEqual(12);
  });

  test('humanizing timing twice leaves one delay per step', () => {
    const project = createScale();
    for (const seed of [1, 2]) humanizeBlock(project, getRange(0, 8), 'timing', seed);
    expect(getCells(project)[0].cmds).toMatchObject([{ code: 'DLAY' }]);
  });
});

describe('fill', () => {
  test.each([
    [{ kind: 'interval', intervalRows: 4, offsetRows: 2 }, '..x...x.'],
    [{ kind: 'euclidean', hitCount: 3, cycleRows: 8, offsetRows: 0 }, 'x..x..x.'],
    [{ kind: 'euclidean', hitCount: 3, cycleRows: 8, offsetRows: 2 }, 'x.x..x..'],
  ])('%j hits %s', (rhythm, expectedHits) => {
    expect(formatHits(listFillHits(rhythm, 8))).toBe(expectedHits);
  });

  test('a random fill has about its density', () => {
    const hits = listFillHits({ kind: 'random', probability: 0.25, seed: 7 }, 1000);
    expect(hits.filter(Boolean).length / 1000).toBeCloseTo(0.25, 1);
  });

  test("a layered fill replaces the note's own rhythm and keeps the others", () => {
    const project = createProjectWith([
      { row: 0, notes: [36] },
      { row: 1, notes: [42] },
    ]);
    const rhythm = { kind: 'interval', intervalRows: 2, offsetRows: 0 } as const;
    fillBlock(project, getRange(0, 4), { rhythm, note: 42, velocity: 100, isLayered: true });
    expect(listNotesByRow(project)).toEqual({ 0: [36, 42], 2: [42] });
  });
});

describe('command texts', () => {
  const context = { instrument: null, noteTables: [], macros: [] };

  test.each([
    ['CHNC', 128, 'Plays 50% of the time'],
    ['CHNC', 254, 'Plays 99.6% of the time'],
    ['RTRG', 4, 'Repeats 4 times in the row'],
    ['GLID', 12, 'Slides over 1.5 rows'],
    ['CUT', 16, 'Ends after 1 row'],
    ['PAN', 0, 'Pans 100% left'],
    ['PAN', 255, 'Pans 100% right'],
    ['PTCH', 116, 'Plays 12 semitones lower'],
    ['NTBL', 3, 'There is no note table 3 yet'],
  ])('%s %d reads "%s"', (code, value, expectedText) => {
    expect(describeCommand({ code, value }, context).join('')).toBe(expectedText);
  });

  test.each([
    ['REV', createSynthInstrument({ id: 'a', name: 'A' }), 'Needs a sampler'],
    ['SLIC', createSamplerInstrument({ id: 'a', name: 'A' }), 'Needs slices'],
    ['REV', createSamplerInstrument({ id: 'a', name: 'A' }), null],
  ])('%s says what its instrument lacks', (code, instrument, expectedProblem) => {
    expect(findCommandProblem(code, { ...context, instrument })).toBe(expectedProblem);
  });
});

test.each([
  [61, 60],
  [62, 62],
  [0, 0],
])('in A minor, note %d snaps to %d', (note, expectedNote) => {
  expect(snapNoteToKey(note, { scaleId: 'minor', rootPitchClass: 9 })).toBe(expectedNote);
});
