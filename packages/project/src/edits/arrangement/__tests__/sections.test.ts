import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import {
  addSection,
  createStep,
  duplicateSection,
  makeSectionUnique,
  moveSection,
  setSectionRepeats,
} from '../../..';

test('a duplicate follows its source', () => {
  const { project, pattern, section } = createMinimalProject();
  addSection(project, 'last', pattern.id);
  duplicateSection(project, section.id, 'copy');
  expect(project.arrangement.map(({ id }) => id)).toEqual([section.id, 'copy', 'last']);
});

test('a section moves to the given index', () => {
  const { project, pattern, section } = createMinimalProject();
  addSection(project, 'second', pattern.id);
  moveSection(project, 0, 1);
  expect(project.arrangement.map(({ id }) => id)).toEqual(['second', section.id]);
});

test('a unique section shares no steps with the original pattern', () => {
  const { project, track, pattern, section } = createMinimalProject();
  pattern.cells[track.id] = [createStep({ row: 0, notes: [60] })];
  makeSectionUnique(project, section.id, 'copy');
  pattern.cells[track.id][0].notes[0] = 72;
  expect(section.patternId).toBe('copy');
  expect(project.patterns[1].cells[track.id][0].notes).toEqual([60]);
});

test('repeats stop at 64', () => {
  const { project, section } = createMinimalProject();
  setSectionRepeats(project, section.id, 100);
  expect(section.repeats).toBe(64);
});
