import { randomUUID } from 'expo-crypto';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { getVersionMs } from '@/features/persistence/storage/project-version';
import { recoverProject } from '@/features/persistence/storage/recover-project';
import {
  deleteRecoveryFiles,
  readUnsavedEntries,
} from '@/features/persistence/storage/recovery-files';
import { playModeChanged } from '@/features/playback/playback-slice';
import { SAMPLES_DIRECTORY_NAME } from '@/features/project/project-paths';
import { projectOpened } from '@/features/project/project-slice';
import { selectIsProjectOpen } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import { createProject, type Project } from '@polyrow/project';

import { addProject, copyAsNewProject } from './add-project';
import { indexSavedProject, rescanProject } from './index-commands';
import { openingTargetChanged, recoveryPromptChanged } from './library-slice';
import { selectOpeningTarget } from './selectors';
import { loadStoredProject } from './storage/project-directories';

type OpenThunk = AppThunk<Promise<void>>;

/** Opens what prepareProject resolves to. A second tap meanwhile is ignored. */
function openPreparedProject(
  target: string,
  failureTitle: string,
  prepareProject: AppThunk<Promise<Project | null>>,
): OpenThunk {
  return async (dispatch, getState) => {
    if (selectOpeningTarget(getState()) !== null || selectIsProjectOpen(getState())) return;
    dispatch(openingTargetChanged(target));
    try {
      const project = await dispatch(prepareProject);
      if (project !== null) dispatch(projectOpened(project));
    } catch (error) {
      dispatch(reportFailure(failureTitle, error));
    } finally {
      dispatch(openingTargetChanged(null));
    }
  };
}

/** A project that fails to load is listed as damaged from then on. */
export function loadListedProject(projectId: string): AppThunk<Promise<Project>> {
  return async (dispatch, _getState, { fileStorage }) => {
    try {
      return await loadStoredProject(fileStorage, projectId);
    } catch (error) {
      await dispatch(rescanProject(projectId));
      throw error;
    }
  };
}

export function openNewProject(): OpenThunk {
  return openPreparedProject(
    'new',
    'Could not create the project',
    addProject(async () => createProject('Untitled', randomUUID, new Date())),
  );
}

/** sampleAssets maps each sample's file name to its bundled asset. */
export function openDemoCopy(demo: Project, sampleAssets: Record<string, number>): OpenThunk {
  return openPreparedProject(
    'demo',
    'Could not open the demo',
    async (dispatch, _, { fileStorage }) => {
      const copy = await dispatch(
        addProject(async (directory) => {
          for (const [fileName, asset] of Object.entries(sampleAssets)) {
            await fileStorage.copyAsset(
              asset,
              `${directory}/${SAMPLES_DIRECTORY_NAME}/${fileName}`,
            );
          }
          return copyAsNewProject(demo);
        }),
      );
      // The first press of Play then plays the whole song instead of looping its intro.
      dispatch(playModeChanged('song'));
      return copy;
    },
  );
}

/** For a project that was just added, which needs no second validation and has no journal. */
export function openAddedProject(project: Project): OpenThunk {
  return openPreparedProject(project.id, 'Could not open the project', async () => project);
}

/** A project with unsaved edits opens only after the user recovers or discards them. */
export function openProject(projectId: string): OpenThunk {
  return openPreparedProject(
    projectId,
    'Could not open the project',
    async (dispatch, _getState, { fileStorage }) => {
      const project = await dispatch(loadListedProject(projectId));
      const unsavedEntries = await readUnsavedEntries(
        fileStorage,
        projectId,
        getVersionMs(project),
      );
      if (unsavedEntries.length === 0) return project;
      await dispatch(indexSavedProject(project));
      dispatch(recoveryPromptChanged(projectId));
      return null;
    },
  );
}

export function openRecoveredProject(projectId: string): OpenThunk {
  return openPreparedProject(
    projectId,
    'Could not recover the edits',
    async (dispatch, _getState, { fileStorage }) => {
      const savedProject = await dispatch(loadListedProject(projectId));
      const { project, lostEditCount } = await recoverProject(fileStorage, savedProject);
      await dispatch(indexSavedProject(project));
      dispatch(
        lostEditCount === 0
          ? noticeRaised({ tone: 'success', title: 'Edits recovered' })
          : noticeRaised({ tone: 'warning', title: 'Some edits could not be recovered' }),
      );
      return project;
    },
  );
}

export function openWithoutUnsavedEdits(projectId: string): OpenThunk {
  return openPreparedProject(
    projectId,
    'Could not open the project',
    async (dispatch, _getState, { fileStorage }) => {
      const project = await dispatch(loadListedProject(projectId));
      await deleteRecoveryFiles(fileStorage, projectId);
      await dispatch(indexSavedProject(project));
      return project;
    },
  );
}
