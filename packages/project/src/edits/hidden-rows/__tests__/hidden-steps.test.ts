import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import { createPattern, createStep } from '../../../model';
import { discardHiddenSteps, listHiddenSteps } from '../hidden-steps';

function createShortenedProject() {
  const { project, track, pattern } = createMinimalProject();
  const createSteps = () => [15, 16, 40].map((row) => createStep({ row, notes: [60] }));
  track.lengthRows = 16;
  pattern.cells[track.id] = createSteps();
  const longPattern = createPattern({
    id: 'long',
    name: 'Long',
    cells: { [track.id]: createSteps() },
    lengthRowsByTrackId: { [track.id]: 32 },
  });
  project.patterns.push(longPattern);
  return { project, track, pattern };
}

test('steps at or past the length that each pattern gives the track are hidden', () => {
  const { project, track, pattern } = createShortenedProject();
  expect(listHiddenSteps(project)).toEqual([
    { patternId: pattern.id, trackId: track.id, row: 16 },
    { patternId: pattern.id, trackId: track.id, row: 40 },
    { patternId: 'long', trackId: track.id, row: 40 },
  ]);
});

test('discarding removes only the hidden steps', () => {
  const { project, track } = createShortenedProject();
  discardHiddenSteps(project);
  const rows = project.patterns.map(({ cells }) => cells[track.id].map(({ row }) => row));
  expect(rows).toEqual([[15], [15, 16]]);
});
