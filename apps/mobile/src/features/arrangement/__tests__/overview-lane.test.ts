import { createSection, getSongTimeline } from '@polyrow/project';

import {
  buildProject,
  buildSynth,
  PATTERN_ID,
} from '../../../../../../test/support/engine-projects';
import { createLanePaths } from '../overview-lane';

test('sections of one note density share a path', () => {
  const arrangement = Array.from({ length: 200 }, (_, index) =>
    createSection({ id: `section${index}`, name: 'Part', patternId: PATTERN_ID }),
  );
  const project = buildProject({ tracks: [{ instrument: buildSynth() }], arrangement });
  const geometry = { top: 0, height: 10, pointsPerSecond: 1 };
  const paths = createLanePaths(getSongTimeline(project), project.tracks[0], geometry);
  expect(paths.map(({ d }) => d.match(/M/g)?.length)).toEqual([200]);
});
