import { addTrack, createPattern, createSamplerInstrument, createStep } from '@polyrow/project';

import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import { createPatternPreview, findFullestPattern } from '../pattern-preview';

const createNote = (row: number, fields = {}) => createStep({ row, notes: [60], ...fields });

test('a column shows loud, soft and held notes up to the track’s length', () => {
  const { project, pattern, track } = createMinimalProject();
  track.lengthRows = 8;
  pattern.cells[track.id] = [
    createNote(0),
    createStep({ row: 2, noteOff: true }),
    createNote(4, { velocity: 40, durationRows: 2 }),
    createNote(9),
  ];
  expect(createPatternPreview(project, pattern)).toEqual([{ colorIndex: 0, cells: 'X|..x|..' }]);
});

test('a kit’s hits are not held', () => {
  const { project, pattern, track } = createMinimalProject();
  const identity = { id: track.instrumentId, name: 'Kit' };
  project.instruments = [createSamplerInstrument(identity, { keyMode: 'kit' })];
  track.lengthRows = 4;
  pattern.cells[track.id] = [createNote(0)];
  expect(createPatternPreview(project, pattern)[0].cells).toBe('X...');
});

test('of more than 8 tracks, those with notes are shown', () => {
  const { project, pattern } = createMinimalProject();
  for (let index = 1; index < 16; index++)
    addTrack(project, { id: `track${index}`, name: 'Track' });
  pattern.cells.track15 = [createNote(0)];
  const colorIndexes = createPatternPreview(project, pattern).map(({ colorIndex }) => colorIndex);
  expect(colorIndexes).toEqual([0, 1, 2, 3, 4, 5, 6, 15]);
});

test('a project is pictured by the pattern in which most tracks play', () => {
  const { project, track } = createMinimalProject();
  const cells = { [track.id]: [createNote(0)] };
  project.patterns.push(createPattern({ id: 'drop', name: 'Drop', cells }));
  expect(findFullestPattern(project).id).toBe('drop');
});
