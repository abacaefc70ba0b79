import { createSection, getSongTimeline } from '@polyrow/project';

import {
  buildProject,
  buildSynth,
  PATTERN_ID,
} from '../../../../../../test/support/engine-projects';
import { createLanePaths, listSectionLabels } from '../overview-lane';

function createLongTimeline() {
  const arrangement = Array.from({ length: 200 }, (_, index) =>
    createSection({ id: `section${index}`, name: 'Part', patternId: PATTERN_ID }),
  );
  return getSongTimeline(buildProject({ tracks: [{ instrument: buildSynth() }], arrangement }));
}

test('sections of one note density share a path', () => {
  const timeline = createLongTimeline();
  const densities = timeline.map(() => 0.5);
  const geometry = { top: 0, height: 10, pointsPerSecond: 1 };
  const paths = createLanePaths(timeline, densities, 'red', geometry);
  expect(paths.map(({ d }) => d.match(/M/g)?.length)).toEqual([200]);
});

test('narrow sections are numbered at intervals', () => {
  const timeline = createLongTimeline();
  const pointsPerSecond = 4 / timeline[0].durationSeconds;
  const labels = listSectionLabels(timeline, pointsPerSecond, 40);
  expect(labels.map(({ text }) => text)).toEqual(['1', '4', '7']);
});
