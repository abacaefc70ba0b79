import { randomUUID } from 'expo-crypto';

import type { AppThunk } from '@/store/types';
import { createUniqueName, type Project } from '@polyrow/project';

import { indexSavedProject } from './index-commands';
import { selectLibraryEntries } from './selectors';
import { installProject } from './storage/project-directories';

/** Adds a project under a new id and an unused name, so it never replaces another one. */
export function addProject(
  buildProject: (directory: string) => Promise<Project>,
): AppThunk<Promise<Project>> {
  return async (dispatch, getState, { fileStorage }) => {
    const project = await installProject(fileStorage, randomUUID(), async (directory) => {
      const built = await buildProject(directory);
      return { ...built, name: createUniqueName(built.name, selectLibraryEntries(getState())) };
    });
    await dispatch(indexSavedProject(project));
    return project;
  };
}

export function copyAsNewProject(project: Project): Project {
  const timestamp = new Date().toISOString();
  return { ...project, createdAt: timestamp, updatedAt: timestamp };
}
