import type { AppThunk } from '@/store/types';
import type { Project } from '@polyrow/project';

import { entryStored, libraryLoaded, libraryLoadFailed } from './library-slice';
import { selectLibraryEntry } from './selectors';
import { readLibraryIndex } from './storage/library-index';
import { describeSavedProject, scanProject, scanProjects } from './storage/scan-projects';

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    try {
      dispatch(libraryLoaded(await scanProjects(fileStorage, await readLibraryIndex())));
    } catch {
      dispatch(libraryLoadFailed());
    }
  };
}

export function indexSavedProject(project: Project): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    dispatch(entryStored(await describeSavedProject(fileStorage, project)));
  };
}

export function rescanProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStorage }) => {
    const entry = selectLibraryEntry(getState(), projectId);
    const staleEntry = entry?.status === 'ready' ? { ...entry, fileSignature: '' } : entry;
    dispatch(entryStored(await scanProject(fileStorage, projectId, staleEntry)));
  };
}
