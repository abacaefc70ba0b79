import { editProject } from '@/features/project/edit-project';
import { selectProject } from '@/features/project/selectors';
import { tabSelected } from '@/features/selection/selection-slice';
import { setBpm } from '@polyrow/project';

import { openTrackerSession } from '../../../../../test/support/tracker-session';
import { createSceneStore } from '../create-scene-store';

const changeTempo = editProject('Tempo', (project) => setBpm(project, 99));

function openWithHiddenSongTab() {
  const { store } = openTrackerSession();
  return { store, songStore: createSceneStore(store, (state) => state.selection.tab === 'song') };
}

test("an edit does not notify a hidden tab's subscribers", () => {
  const { store, songStore } = openWithHiddenSongTab();
  const listener = jest.fn();
  songStore.subscribe(listener);
  store.dispatch(changeTempo);
  expect(listener).not.toHaveBeenCalled();
});

test('a hidden tab keeps its last state', () => {
  const { store, songStore } = openWithHiddenSongTab();
  const state = songStore.getState();
  store.dispatch(changeTempo);
  expect(songStore.getState()).toBe(state);
});

test('a tab receives the edits that it missed when it is selected', () => {
  const { store, songStore } = openWithHiddenSongTab();
  store.dispatch(changeTempo);
  store.dispatch(tabSelected('song'));
  expect(selectProject(songStore.getState()).bpm).toBe(99);
});

test("a hidden tab's thunk edits the current project", () => {
  const { store, songStore } = openWithHiddenSongTab();
  store.dispatch(changeTempo);
  songStore.dispatch(editProject('Tempo', (project) => setBpm(project, project.bpm + 1)));
  expect(selectProject(store.getState()).bpm).toBe(100);
});
