import { dequal } from 'dequal/lite';
import { produce } from 'immer';

import { noticeRaised } from '@/features/notices/notice-actions';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import { EditRefusedError, type Project } from '@polyrow/project';

import { commitPendingEdit } from './pending-edit';
import { editRedone, editUndone, projectEdited, type EditLocation } from './project-slice';
import { selectProject } from './selectors';

export interface EditOptions {
  /** Consecutive edits with one gestureId are one undo step. */
  gestureId?: string;
  /** Defaults to the selected track and pattern. */
  location?: Partial<EditLocation>;
}

/**
 * The one way to change the open project. label names the edit to the user ("Paste").
 * Returns false when the edit is refused; the refusal is shown and nothing changes.
 */
export function editProject(
  label: string,
  applyEdit: (project: Project) => void,
  options: EditOptions = {},
): AppThunk<boolean> {
  return (dispatch, getState) => {
    commitPendingEdit();
    const state = getState();
    const previous = selectProject(state);
    try {
      const project = produce(previous, (draft) => {
        applyEdit(draft);
      });
      if (dequal(previous, project)) return true;
      const location = {
        trackId: selectCurrentTrack(state).id,
        patternId: selectCurrentPattern(state).id,
        row: null,
        ...options.location,
      };
      const entry = {
        label,
        gestureId: options.gestureId ?? null,
        location,
        projectBefore: previous,
        projectAfter: project,
      };
      dispatch(projectEdited({ project, entry }));
      return true;
    } catch (error) {
      if (!(error instanceof EditRefusedError)) throw error;
      dispatch(noticeRaised({ tone: 'warning', title: error.message }));
      return false;
    }
  };
}

export function undoEdit(): AppThunk {
  return (dispatch, getState) => {
    commitPendingEdit();
    const { undoStack } = getState().project;
    const entry = undoStack[undoStack.length - 1];
    if (entry === undefined) return;
    dispatch(editUndone({ project: entry.projectBefore, entry }));
    dispatch(noticeRaised({ tone: 'info', title: `Undo: ${entry.label}` }));
  };
}

export function redoEdit(): AppThunk {
  return (dispatch, getState) => {
    commitPendingEdit();
    const { redoStack } = getState().project;
    const entry = redoStack[redoStack.length - 1];
    if (entry === undefined) return;
    dispatch(editRedone({ project: entry.projectAfter, entry }));
    dispatch(noticeRaised({ tone: 'info', title: `Redo: ${entry.label}` }));
  };
}
