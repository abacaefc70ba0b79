import { createMinimalProject } from '../../../../../test/support/minimal-project';
import { createSection, formatDuration, getSongSeconds } from '../..';

test('a section lasts rows times repeats', () => {
  const { project, section } = createMinimalProject();
  section.repeats = 3;
  expect(getSongSeconds(project)).toBe(24);
});

test('a section with its own tempo uses it', () => {
  const { project, pattern } = createMinimalProject();
  project.arrangement.push(
    createSection({ id: 'slow', name: 'Slow', patternId: pattern.id, bpm: 60 }),
  );
  expect(getSongSeconds(project)).toBe(8 + 16);
});

test('an empty arrangement plays the first pattern once', () => {
  const { project } = createMinimalProject();
  project.arrangement = [];
  expect(getSongSeconds(project)).toBe(8);
});

test('a duration rounds before it splits into minutes', () => {
  expect(formatDuration(119.7)).toBe('2:00');
});
