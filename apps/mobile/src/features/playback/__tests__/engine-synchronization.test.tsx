import { editProject, undoEdit } from '@/features/project/edit-project';
import { projectClosed, projectOpened } from '@/features/project/project-slice';
import { yieldToScheduler } from '@/features/project/time-slicer';
import { createPattern } from '@polyrow/project';

import { launchStore } from '../../../../../../test/support/launch-store';
import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import { metronomeToggled, songLoopModeChanged } from '../playback-slice';
import { selectMissingSampleIds } from '../selectors';

async function launchWithProject() {
  const app = await launchStore();
  const applyUpdate = jest.spyOn(app.audioEngine, 'applyUpdate');
  app.dispatch(projectOpened(createMinimalProject().project));
  const getLatestUpdate = () => applyUpdate.mock.lastCall?.[0];
  const changeTempo = () => app.dispatch(editProject('Tempo', (draft) => void (draft.bpm = 90)));
  return { ...app, getLatestUpdate, changeTempo };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

test('opening a project loads all of it into the engine', async () => {
  const app = await launchWithProject();

  expect(app.getLatestUpdate()).toMatchObject({ isReset: true, tracks: [{}], song: { bpm: 120 } });
});

test('an edit and its undo reach the engine before dispatch returns', async () => {
  const app = await launchWithProject();

  app.changeTempo();
  expect(app.getLatestUpdate()?.song?.bpm).toBe(90);

  app.dispatch(undoEdit());
  expect(app.getLatestUpdate()?.song?.bpm).toBe(120);
});

describe('an edit of 20 patterns', () => {
  async function addPatterns() {
    const app = await launchWithProject();
    const patterns = Array.from({ length: 20 }, (_, index) =>
      createPattern({ id: `added${index}`, name: `Added ${index}` }),
    );
    app.dispatch(editProject('Add', (draft) => void draft.patterns.push(...patterns)));
    return app;
  }

  test('reaches the engine in a later task', async () => {
    const app = await addPatterns();
    expect(app.getLatestUpdate()?.patterns).toHaveLength(1);
    await yieldToScheduler();
    expect(app.getLatestUpdate()?.patterns).toHaveLength(20);
  });

  test('does not overwrite an edit that follows at once', async () => {
    const app = await addPatterns();
    app.changeTempo();
    await yieldToScheduler();
    expect(app.getLatestUpdate()).toMatchObject({ song: { bpm: 90 }, patterns: { length: 20 } });
  });

  test('does not refill the engine after the project has closed', async () => {
    const app = await addPatterns();
    app.dispatch(projectClosed());
    await yieldToScheduler();
    expect(app.getLatestUpdate()).toEqual({ isReset: true });
  });
});

test('closing the project empties the engine', async () => {
  const app = await launchWithProject();

  app.dispatch(projectClosed());

  expect(app.getLatestUpdate()).toEqual({ isReset: true });
});

test('the metronome and the loop mode follow the store', async () => {
  const app = await launchWithProject();
  const setMetronomeEnabled = jest.spyOn(app.audioEngine, 'setMetronomeEnabled');
  const setSongLoopMode = jest.spyOn(app.audioEngine, 'setSongLoopMode');

  app.dispatch(metronomeToggled());
  app.dispatch(songLoopModeChanged('song'));
  app.dispatch(projectClosed());

  expect(setMetronomeEnabled.mock.calls).toEqual([[true], [false]]);
  expect(setSongLoopMode.mock.calls).toEqual([['song'], ['off']]);
});

test('samples that the engine cannot read reach the store', async () => {
  const app = await launchWithProject();
  jest.spyOn(app.audioEngine, 'waitUntilReady').mockResolvedValue(['kick']);

  app.changeTempo();
  await flushPromises();

  expect(selectMissingSampleIds(app.getState())).toEqual(['kick']);
});

test('a sound that the engine cannot build is reported', async () => {
  const app = await launchWithProject();
  jest.spyOn(app.audioEngine, 'waitUntilReady').mockRejectedValue(new Error('std::bad_alloc'));

  app.changeTempo();
  await flushPromises();

  expect(app.notices).toMatchObject([{ tone: 'error', title: 'A sound could not be loaded' }]);
});
