import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Project } from '@polyrow/project';

import { freezeDeep } from './freeze-deep';

export const UNDO_STEP_LIMIT = 500;

/** Where an edit was made; undo and redo return there. */
export interface EditLocation {
  trackId: string;
  patternId: string;
  row: number | null;
}

export interface HistoryEntry {
  label: string;
  gestureId: string | null;
  location: EditLocation;
  /** Both versions share all that the edit left unchanged. */
  projectBefore: Project;
  projectAfter: Project;
}

export interface ProjectState {
  current: Project | null;
  /** What screens and sheets still read while they unmount after the project has closed. */
  lastClosed: Project | null;
  undoStack: HistoryEntry[];
  redoStack: HistoryEntry[];
}

interface HistoryChange {
  project: Project;
  entry: HistoryEntry;
}

export const projectOpened = createAction<Project>('project/opened');
export const projectClosed = createAction('project/closed');
export const projectEdited = createAction<HistoryChange>('project/edited');
export const editUndone = createAction<HistoryChange>('project/editUndone');
export const editRedone = createAction<HistoryChange>('project/editRedone');

const initialState: ProjectState = {
  current: null,
  lastClosed: null,
  undoStack: [],
  redoStack: [],
};

function appendEntry(undoStack: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  const previous = undoStack[undoStack.length - 1];
  if (entry.gestureId === null || previous?.gestureId !== entry.gestureId) {
    return [...undoStack.slice(1 - UNDO_STEP_LIMIT), entry];
  }
  return [...undoStack.slice(0, -1), { ...previous, projectAfter: entry.projectAfter }];
}

// A plain reducer: createSlice would draft the history and walk every entry on each edit.
function reduceProjectState(state = initialState, action: UnknownAction): ProjectState {
  if (projectOpened.match(action)) return { ...initialState, current: freezeDeep(action.payload) };
  if (projectClosed.match(action)) return { ...initialState, lastClosed: state.current };
  if (projectEdited.match(action)) {
    const { project, entry } = action.payload;
    return {
      ...state,
      current: project,
      undoStack: appendEntry(state.undoStack, entry),
      redoStack: [],
    };
  }
  if (editUndone.match(action)) {
    const { project, entry } = action.payload;
    return {
      ...state,
      current: project,
      undoStack: state.undoStack.slice(0, -1),
      redoStack: [...state.redoStack, entry],
    };
  }
  if (editRedone.match(action)) {
    const { project, entry } = action.payload;
    return {
      ...state,
      current: project,
      undoStack: [...state.undoStack, entry],
      redoStack: state.redoStack.slice(0, -1),
    };
  }
  return state;
}

export const projectSlice = { reducerPath: 'project' as const, reducer: reduceProjectState };
