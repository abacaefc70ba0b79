import type { RootState } from '@/store/types';
import type { Project } from '@polyrow/project';

export const selectIsProjectOpen = (state: RootState) => state.project.current !== null;
export const selectCanUndo = (state: RootState) => state.project.undoStack.length > 0;
export const selectCanRedo = (state: RootState) => state.project.redoStack.length > 0;

/** For the screens of an open project, which the navigator mounts only while one is open. */
export function selectProject(state: RootState): Project {
  if (state.project.current === null) throw new Error('selectProject requires an open project');
  return state.project.current;
}

export const selectTracks = (state: RootState) => selectProject(state).tracks;
export const selectPatterns = (state: RootState) => selectProject(state).patterns;
export const selectInstruments = (state: RootState) => selectProject(state).instruments;
