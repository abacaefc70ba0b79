import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { loadProjectBackup, replaceProjectFile } from '@/features/persistence/storage/project-file';
import { getProjectDirectory } from '@/features/project/project-paths';
import type { AppThunk } from '@/store/types';
import { LIMITS, projectNameSchema, type Project } from '@polyrow/project';

import { addProject, copyAsNewProject } from './add-project';
import { indexSavedProject } from './index-commands';
import type { LibraryEntry } from './library-entry';
import { entryRemoved } from './library-slice';
import { loadListedProject } from './open-commands';
import { runOperation, type OperationLabels } from './run-operation';
import { copyProjectSamples } from './storage/project-directories';

/** Returns the message to show, or null when name is valid. */
export function validateProjectName(name: string): string | null {
  return projectNameSchema.safeParse(name).success
    ? null
    : `Enter a name of 1 to ${LIMITS.nameLength} characters.`;
}

/** For a closed project. updatedAt stays, because unsaved journal entries continue that version. */
export function renameStoredProject(projectId: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    try {
      const storedProject = await dispatch(loadListedProject(projectId));
      const project = { ...storedProject, name: projectNameSchema.parse(name) };
      const directory = getProjectDirectory(projectId);
      await replaceProjectFile(fileStorage, directory, project);
      await dispatch(indexSavedProject(project));
    } catch (error) {
      dispatch(reportFailure(`Could not rename the project to “${name}”`, error));
    }
  };
}

function addProjectCopy(
  labels: OperationLabels,
  loadSource: AppThunk<Promise<Project>>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    const copy = await dispatch(
      runOperation(labels, (options) =>
        dispatch(
          addProject(async (directory) => {
            const project = await dispatch(loadSource);
            await copyProjectSamples(fileStorage, project, directory, options);
            return copyAsNewProject(project);
          }),
        ),
      ),
    );
    if (copy !== null) dispatch(noticeRaised({ tone: 'success', title: `Created “${copy.name}”` }));
  };
}

export function duplicateProject({
  id,
  name,
}: Pick<LibraryEntry, 'id' | 'name'>): AppThunk<Promise<void>> {
  return addProjectCopy(
    { title: 'Duplicating', subject: name, failureTitle: 'Could not duplicate the project' },
    loadListedProject(id),
  );
}

/** Makes a new project of the backup, and leaves the damaged one as it is. */
export function restoreProjectBackup({ id, name }: LibraryEntry): AppThunk<Promise<void>> {
  return addProjectCopy(
    { title: 'Restoring', subject: name, failureTitle: 'Could not restore the project' },
    async (_dispatch, _getState, { fileStorage }) => ({
      ...(await loadProjectBackup(fileStorage, getProjectDirectory(id))),
      id,
    }),
  );
}

export function deleteProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    try {
      await fileStorage.deleteEntry(getProjectDirectory(projectId));
      dispatch(entryRemoved(projectId));
    } catch (error) {
      dispatch(reportFailure('Could not delete the project', error));
    }
  };
}
