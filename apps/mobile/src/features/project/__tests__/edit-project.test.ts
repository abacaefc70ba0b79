import { configureStore } from '@reduxjs/toolkit';

import { noticeRaised } from '@/features/notices/notice-actions';
import { rootReducer } from '@/store/root-reducer';
import { EditRefusedError, setBpm } from '@polyrow/project';

import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import { editProject, redoEdit, undoEdit } from '../edit-project';
import { projectOpened } from '../project-slice';
import { selectCanRedo, selectCanUndo, selectProject } from '../selectors';

function openProject() {
  const notices = [];
  const collectNotices = () => (next) => (action) => {
    if (noticeRaised.match(action)) notices.push(action.payload.title);
    return next(action);
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        collectNotices,
      ),
  });
  store.dispatch(projectOpened(createMinimalProject().project));
  return {
    store,
    notices,
    getBpm: () => selectProject(store.getState()).bpm,
    editBpm: (bpm, options) =>
      store.dispatch(editProject('Tempo', (project) => setBpm(project, bpm), options)),
  };
}

test('200 edits undo to the start', () => {
  const { store, editBpm, getBpm } = openProject();
  for (let bpm = 21; bpm <= 220; bpm++) editBpm(bpm);
  for (let count = 0; count < 200; count++) store.dispatch(undoEdit());
  expect(getBpm()).toBe(120);
});

test('a gesture through 100 values is one undo step', () => {
  const { store, editBpm, getBpm } = openProject();
  for (let bpm = 121; bpm <= 220; bpm++) editBpm(bpm, { gestureId: 'drag' });
  store.dispatch(undoEdit());
  expect([getBpm(), selectCanUndo(store.getState())]).toEqual([120, false]);
});

test('redo restores the last value of a gesture', () => {
  const { store, editBpm, getBpm } = openProject();
  for (const bpm of [130, 140]) editBpm(bpm, { gestureId: 'drag' });
  store.dispatch(undoEdit());
  store.dispatch(redoEdit());
  expect(getBpm()).toBe(140);
});

test('undo restores the same objects, so that nothing unchanged is compiled again', () => {
  const { store, editBpm } = openProject();
  const project = selectProject(store.getState());
  editBpm(130);
  store.dispatch(undoEdit());
  expect(selectProject(store.getState())).toBe(project);
});

test('a new edit drops the redo steps', () => {
  const { store, editBpm } = openProject();
  editBpm(130);
  store.dispatch(undoEdit());
  editBpm(140);
  expect(selectCanRedo(store.getState())).toBe(false);
});

test('an edit that writes equal data adds no undo step', () => {
  const { store } = openProject();
  store.dispatch(editProject('Clear', (project) => (project.grooves = [])));
  expect(selectCanUndo(store.getState())).toBe(false);
});

test('a refused edit changes nothing and shows its reason', () => {
  const { store, notices, getBpm } = openProject();
  store.dispatch(
    editProject('Refused', (project) => {
      setBpm(project, 200);
      throw new EditRefusedError('Limit reached');
    }),
  );
  expect([getBpm(), notices]).toEqual([120, ['Limit reached']]);
});

test('undo names the edit', () => {
  const { store, notices, editBpm } = openProject();
  editBpm(130);
  store.dispatch(undoEdit());
  expect(notices).toEqual(['Undo: Tempo']);
});
