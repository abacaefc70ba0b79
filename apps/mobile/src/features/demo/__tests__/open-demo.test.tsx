import path from 'node:path';

import { openDemoCopy } from '@/features/library/open-commands';
import { selectPlayMode } from '@/features/playback/selectors';
import { getSamplesDirectory } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';

import { runWithEngine, SAMPLE_RATE } from '../../../../../../test/support/engine-rendering';
import { launchStore } from '../../../../../../test/support/launch-store';
import { measurePeak } from '../../../../../../test/support/signal-analysis';
import { DEMO_SAMPLE_ASSETS, loadDemoProject } from '../bundled-demo';

test('the demo opens in song mode', async () => {
  const app = await launchStore();
  await app.dispatch(openDemoCopy(loadDemoProject(), DEMO_SAMPLE_ASSETS));
  expect(selectPlayMode(app.getState())).toBe('song');
});

test('the copy of the demo plays samples from its own directory', async () => {
  const app = await launchStore();
  await app.dispatch(openDemoCopy(loadDemoProject(), DEMO_SAMPLE_ASSETS));
  const copy = selectProject(app.getState());
  const samplersOnly = {
    ...copy,
    tracks: copy.tracks.map((track) => ({ ...track, muted: track.kind !== 'sampler' })),
  };

  await runWithEngine(
    samplersOnly,
    async (engine) => {
      const missingSampleIds = await engine.waitUntilReady();
      expect(missingSampleIds).toEqual([]);
      engine.playSong();
      expect(measurePeak(engine.renderAudio(SAMPLE_RATE / 2).left)).toBeGreaterThan(0.05);
    },
    { samplesDirectory: path.join(app.rootDirectory, getSamplesDirectory(copy.id)) },
  );
});
