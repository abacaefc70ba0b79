import { EditRefusedError, setBpm } from '@polyrow/project';

import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import { createProjectStore } from '../../../../../../test/support/project-store';
import { editProject, redoEdit, undoEdit } from '../edit-project';
import { selectCanRedo, selectCanUndo, selectProject } from '../selectors';

function openProject() {
  const { store, notices } = createProjectStore(createMinimalProject().project);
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
