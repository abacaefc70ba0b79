import { createMinimalProject } from '../../../../../test/support/minimal-project';
import { createStep, parseProject } from '../..';

function createStoredProject() {
  return JSON.parse(JSON.stringify(createMinimalProject().project));
}

test('a new project survives a round trip through JSON', () => {
  const { project } = createMinimalProject();
  expect(parseProject(JSON.parse(JSON.stringify(project)))).toEqual(project);
});

test('added fields take their defaults', () => {
  const stored = createStoredProject();
  delete stored.grooves;
  delete stored.tracks[0].colorIndex;
  delete stored.patterns[0].rowsPerBeat;
  expect(parseProject(stored)).toMatchObject({
    grooves: [],
    tracks: [{ colorIndex: 0 }],
    patterns: [{ rowsPerBeat: 4 }],
  });
});

test('an effect without an id gets the same id on every load', () => {
  const stored = createStoredProject();
  delete stored.master.fx[0].id;
  expect(parseProject(stored).master.fx[0].id).toBe('master-slot0');
});

test('steps are sorted by row', () => {
  const stored = createStoredProject();
  const trackId = stored.tracks[0].id;
  stored.patterns[0].cells[trackId] = [createStep({ row: 8 }), createStep({ row: 2 })];
  expect(parseProject(stored).patterns[0].cells[trackId].map((step) => step.row)).toEqual([2, 8]);
});

test('a newer schemaVersion asks for an update', () => {
  expect(() => parseProject({ schemaVersion: 2 })).toThrow('saved by a newer version');
});

test.each([
  ['a value out of range', (stored) => (stored.bpm = 301), 'bpm'],
  [
    'a section without its pattern',
    (stored) => (stored.arrangement[0].patternId = 'gone'),
    'the pattern "gone"',
  ],
  ['a repeated id', (stored) => stored.tracks.push(stored.tracks[0]), 'more than one track'],
  [
    'an id that every object has as a key',
    (stored) => (stored.tracks[0].id = 'constructor'),
    'tracks.0.id',
  ],
  [
    'a sample outside the project',
    (stored) =>
      stored.samples.push({
        id: 'a',
        fileName: '../a.wav',
        frames: 1,
        rate: 8000,
        channels: 1,
        origin: 'file',
        inCrate: false,
      }),
    'samples.0.fileName',
  ],
])('the refusal of %s names the cause', (_name, damageProject, expectedText) => {
  const stored = createStoredProject();
  damageProject(stored);
  expect(() => parseProject(stored)).toThrow(expectedText);
});
