import fc from 'fast-check';
import { produce } from 'immer';

import { requestSave } from '@/features/persistence/save-commands';
import {
  deleteNoteTable,
  duplicateTrack,
  EditRefusedError,
  insertSlice,
  parseProject,
  removeSlice,
  setBpm,
  setZoneNote,
  sliceEvenly,
} from '@polyrow/project';

import { createProjectStore } from '../../../../../../test/support/project-store';
import demoData from '../../../../assets/demo/project.json';
import { editAllPatterns } from '../edit-all-patterns';
import { editProject, undoEdit } from '../edit-project';
import { projectClosed } from '../project-slice';
import { selectProject } from '../selectors';

const SEED = 20270111;
const demo = parseProject(demoData);
const findSamplerId = (keyMode) =>
  demo.instruments.find(({ state }) => state.keyMode === keyMode).id;
const slicedId = findSamplerId('slices');
const splitFirstSlice = (project) => insertSlice(project, slicedId, 3000);

function openDemo() {
  const { store, notices } = createProjectStore(demo);
  return {
    store,
    notices,
    getProject: () => selectProject(store.getState()),
    listUndoLabels: () => store.getState().project.undoStack.map(({ label }) => label),
    startSplit: (options) => store.dispatch(editAllPatterns('Split', splitFirstSlice, options)),
  };
}

afterEach(() => jest.restoreAllMocks());

test('each song-wide edit gives the same project as it does in one piece', async () => {
  const trackIds = fc.constantFrom(...demo.tracks.map(({ id }) => id));
  const edits = fc.oneof(
    trackIds.map((trackId) => (project) => duplicateTrack(project, trackId, 'copy', () => 'slot')),
    fc.nat(60000).map((frame) => (project) => insertSlice(project, slicedId, frame)),
    fc.nat(20).map((index) => (project) => removeSlice(project, slicedId, index)),
    fc.nat(47).map((count) => (project) => sliceEvenly(project, slicedId, count + 1)),
    fc.nat(3).map((index) => (project) => deleteNoteTable(project, demo.noteTables[index].id)),
    fc.tuple(fc.constantFrom(slicedId, findSamplerId('kit')), fc.nat(127)).map(
      ([instrumentId, note]) =>
        (project) =>
          setZoneNote(project, { instrumentId, zoneIndex: 0 }, note),
    ),
  );
  await fc.assert(
    fc.asyncProperty(edits, async (applyEdit) => {
      const { store, getProject } = openDemo();
      await store.dispatch(editAllPatterns('Edit', applyEdit));
      expect(getProject()).toEqual(produce(demo, (draft) => void applyEdit(draft)));
    }),
    { seed: SEED, numRuns: 50 },
  );
});

test('the edit is one undo step', async () => {
  const { startSplit, listUndoLabels } = openDemo();
  await startSplit();
  expect(listUndoLabels()).toEqual(['Split']);
});

test('other tasks run before a slow edit ends, and see the project unchanged', async () => {
  const { startSplit, getProject } = openDemo();
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  const projectInOtherTask = new Promise((resolve) => setImmediate(() => resolve(getProject())));
  await startSplit();
  expect(await projectInOtherTask).toBe(demo);
});

test('a refusal is shown once and changes nothing', async () => {
  const { store, notices, getProject } = openDemo();
  const refuseEdit = () => {
    throw new EditRefusedError('Too many');
  };
  expect(await store.dispatch(editAllPatterns('Edit', refuseEdit))).toBe(false);
  expect(notices).toEqual(['Too many']);
  expect(getProject()).toBe(demo);
});

describe('while the edit is pending', () => {
  test('a later edit follows it', async () => {
    const { store, startSplit, listUndoLabels } = openDemo();
    const split = startSplit();
    store.dispatch(editProject('Tempo', (project) => setBpm(project, 99)));
    await split;
    expect(listUndoLabels()).toEqual(['Split', 'Tempo']);
  });

  test('a later edit finds every pattern rewritten', async () => {
    const { store, startSplit, getProject } = openDemo();
    const split = startSplit();
    store.dispatch(editProject('Tempo', (project) => setBpm(project, 99)));
    expect(getProject().patterns).toEqual(produce(demo, splitFirstSlice).patterns);
    await split;
  });

  test('Undo reverts it, and not the edit before it', async () => {
    const { store, startSplit, listUndoLabels } = openDemo();
    store.dispatch(editProject('Tempo', (project) => setBpm(project, 99)));
    const split = startSplit();
    store.dispatch(undoEdit());
    await split;
    expect(listUndoLabels()).toEqual(['Tempo']);
  });

  test('Save commits it first', async () => {
    const { store, startSplit, listUndoLabels } = openDemo();
    const split = startSplit();
    store.dispatch(requestSave());
    expect(listUndoLabels()).toEqual(['Split']);
    await split;
  });

  test('a repeat of its gesture is dropped', async () => {
    const { startSplit } = openDemo();
    const splits = [startSplit({ gestureId: 'hold' }), startSplit({ gestureId: 'hold' })];
    expect(await Promise.all(splits)).toEqual([true, false]);
  });

  test('a project that closes stays closed', async () => {
    const { store, startSplit } = openDemo();
    const split = startSplit();
    store.dispatch(projectClosed());
    await split;
    expect(store.getState().project.current).toBeNull();
  });
});
