import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/types';
import { getSongSeconds, type Project } from '@polyrow/project';

export const selectIsProjectOpen = (state: RootState) => state.project.current !== null;
export const selectCanUndo = (state: RootState) => state.project.undoStack.length > 0;
export const selectCanRedo = (state: RootState) => state.project.redoStack.length > 0;

/** For the screens of an open project, which the navigator mounts only while one is open. */
export function selectProject(state: RootState): Project {
  const project = state.project.current ?? state.project.lastClosed;
  if (project === null) throw new Error('selectProject requires an open project');
  return project;
}

export const selectTracks = (state: RootState) => selectProject(state).tracks;
export const selectPatterns = (state: RootState) => selectProject(state).patterns;
export const selectInstruments = (state: RootState) => selectProject(state).instruments;
export const selectSongSeconds = createSelector([selectProject], getSongSeconds);
