import { AppState } from 'react-native';

import { openProject } from '@/features/library/open-commands';
import { loadStoredProject } from '@/features/library/storage/project-directories';
import { editProject, redoEdit, undoEdit } from '@/features/project/edit-project';
import { projectClosed } from '@/features/project/project-slice';
import { selectIsProjectOpen, selectProject } from '@/features/project/selectors';
import { listHiddenSteps, setBpm, setTrackLength } from '@polyrow/project';

import { launchStore } from '../../../../../../test/support/launch-store';
import { createSong, storeProject } from '../../../../../../test/support/stored-projects';
import { createTestServices } from '../../../../../../test/support/test-services';
import { answerHiddenStepsPrompt, requestClose, requestSave } from '../save-commands';
import { selectSavePrompt, selectSaveStatus } from '../selectors';
import { recoverProject } from '../storage/recover-project';

const advanceTime = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function openSong(song = createSong('Song', ['kick.wav'])) {
  const services = createTestServices();
  await storeProject(services.fileStorage, song);
  const app = await launchStore(services);
  await app.dispatch(openProject(song.id));

  async function runAction(action: Parameters<typeof app.dispatch>[0]) {
    app.dispatch(action);
    await advanceTime(0);
  }

  return {
    ...app,
    runAction,
    editBpm: (bpm: number) => runAction(editProject('Tempo', (project) => setBpm(project, bpm))),
    removeSample: () => runAction(editProject('Remove', (project) => project.samples.pop())),
    shortenTrack: () =>
      runAction(editProject('Length', (project) => setTrackLength(project, song.tracks[0].id, 16))),
    loadSaved: () => loadStoredProject(app.fileStorage, song.id),
    hasSampleFile: async () =>
      (await app.fileStorage.getEntry(`projects/${song.id}/samples/kick.wav`)) !== null,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('autosave', () => {
  test('runs 3 s after the last edit', async () => {
    const { editBpm, loadSaved } = await openSong();
    await editBpm(130);
    await advanceTime(2000);
    await editBpm(140);
    await advanceTime(2999);
    expect((await loadSaved()).bpm).toBe(120);
    await advanceTime(1);
    expect((await loadSaved()).bpm).toBe(140);
  });

  test('runs every 15 s during continuous editing', async () => {
    const { editBpm, loadSaved } = await openSong();
    const savedBpms = new Set<number>();
    for (let second = 1; second <= 30; second++) {
      await editBpm(200 + second);
      await advanceTime(1000);
      savedBpms.add((await loadSaved()).bpm);
    }
    expect([...savedBpms]).toEqual([120, 215, 230]);
  });

  test('runs on backgrounding', async () => {
    const { editBpm, loadSaved } = await openSong();
    await editBpm(130);
    const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    handleAppState('background');
    await advanceTime(0);
    expect((await loadSaved()).bpm).toBe(130);
  });

  test.each([
    ['at the user’s request', requestClose],
    ['directly', projectClosed],
  ])('runs when the project is closed %s', async (_route, createAction) => {
    const { editBpm, runAction, loadSaved, getState } = await openSong();
    await editBpm(130);
    await runAction(createAction());
    expect((await loadSaved()).bpm).toBe(130);
    expect(selectIsProjectOpen(getState())).toBe(false);
  });

  test('writes nothing for a project that was only opened and closed', async () => {
    const { runAction, fileStorage } = await openSong();
    const writeCount = fileStorage.getWriteCount();
    await runAction(requestClose());
    expect(fileStorage.getWriteCount()).toBe(writeCount);
  });

  test('reports unsaved, then saved', async () => {
    const { editBpm, getState } = await openSong();
    await editBpm(130);
    expect(selectSaveStatus(getState())).toBe('unsaved');
    await advanceTime(3000);
    expect(selectSaveStatus(getState())).toBe('saved');
  });
});

test('undo and redo are journaled like edits', async () => {
  const { editBpm, runAction, fileStorage, loadSaved } = await openSong();
  await editBpm(130);
  await editBpm(140);
  for (const action of [undoEdit(), undoEdit(), redoEdit()]) await runAction(action);
  expect((await recoverProject(fileStorage, await loadSaved())).project.bpm).toBe(130);
});

describe('on a full disk', () => {
  async function editOnFullDisk() {
    const app = await openSong();
    app.fileStorage.setDiskFull(true);
    await app.editBpm(130);
    await advanceTime(3000);
    return app;
  }

  test('the edit stays in memory and the saved version stays on disk', async () => {
    const { getState, loadSaved } = await editOnFullDisk();
    expect(selectSaveStatus(getState())).toBe('storageFull');
    expect(selectProject(getState()).bpm).toBe(130);
    expect((await loadSaved()).bpm).toBe(120);
  });

  test('saving resumes by itself when there is room', async () => {
    const { getState, loadSaved, fileStorage } = await editOnFullDisk();
    fileStorage.setDiskFull(false);
    await advanceTime(5000);
    expect((await loadSaved()).bpm).toBe(130);
    expect(selectSaveStatus(getState())).toBe('saved');
  });

  test('closing asks first', async () => {
    const { getState, runAction } = await editOnFullDisk();
    await runAction(requestClose());
    expect(selectIsProjectOpen(getState())).toBe(true);
    expect(selectSavePrompt(getState())).toEqual({ kind: 'closeUnsaved' });
  });
});

describe('the file of a removed sample', () => {
  test('stays through autosave, because undo can restore the sample', async () => {
    const { removeSample, hasSampleFile } = await openSong();
    await removeSample();
    await advanceTime(3000);
    expect(await hasSampleFile()).toBe(true);
  });

  test('is deleted on closing', async () => {
    const { removeSample, runAction, hasSampleFile } = await openSong();
    await removeSample();
    await runAction(requestClose());
    expect(await hasSampleFile()).toBe(false);
  });

  test('stays on closing after an undo', async () => {
    const { removeSample, runAction, hasSampleFile } = await openSong();
    await removeSample();
    await advanceTime(3000);
    await runAction(undoEdit());
    await runAction(requestClose());
    expect(await hasSampleFile()).toBe(true);
  });

  test('stays when the project closes unsaved and the journal restores the sample', async () => {
    const { removeSample, runAction, hasSampleFile, fileStorage } = await openSong();
    await removeSample();
    await advanceTime(3000);
    await runAction(undoEdit());
    fileStorage.setDiskFull(true);
    await runAction(projectClosed());
    expect(await hasSampleFile()).toBe(true);
  });
});

describe('steps hidden by shortening a track', () => {
  test('survive autosave without a question', async () => {
    const { shortenTrack, loadSaved, getState } = await openSong();
    await shortenTrack();
    await advanceTime(3000);
    expect(listHiddenSteps(await loadSaved())).toHaveLength(1);
    expect(selectSavePrompt(getState())).toBeNull();
  });

  test.each([
    ['save', requestSave],
    ['close', requestClose],
  ])('raise a question at %s', async (intent, createRequest) => {
    const { shortenTrack, runAction, getState } = await openSong();
    await shortenTrack();
    await runAction(createRequest());
    expect(selectSavePrompt(getState())).toEqual({ kind: 'hiddenSteps', intent });
  });

  test.each([
    ['keep', [0, 40]],
    ['discard', [0]],
  ] as const)('follow the answer "%s"', async (answer, expectedRows) => {
    const { shortenTrack, runAction, loadSaved } = await openSong();
    await shortenTrack();
    await runAction(answerHiddenStepsPrompt('close', answer));
    const [steps] = Object.values((await loadSaved()).patterns[0].cells);
    expect(steps.map(({ row }) => row)).toEqual(expectedRows);
  });

  test('raise no second question at close after they were kept', async () => {
    const { shortenTrack, runAction, getState } = await openSong();
    await shortenTrack();
    await runAction(answerHiddenStepsPrompt('save', 'keep'));
    await runAction(requestClose());
    expect(selectIsProjectOpen(getState())).toBe(false);
  });

  test('raise no question at close when an earlier session hid them', async () => {
    const song = createSong();
    song.tracks[0].lengthRows = 16;
    const { runAction, getState } = await openSong(song);
    await runAction(requestClose());
    expect(selectIsProjectOpen(getState())).toBe(false);
  });
});
