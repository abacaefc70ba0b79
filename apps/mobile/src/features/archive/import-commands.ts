import { addProject } from '@/features/library/add-project';
import { openAddedProject } from '@/features/library/open-commands';
import { runOperation } from '@/features/library/run-operation';
import { noticeRaised, reportFailure, type Notice } from '@/features/notices/notice-actions';
import { copyWithVersion, getVersionMs } from '@/features/persistence/storage/project-version';
import { selectIsProjectOpen } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import type { OperationOptions, PickedFile } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import { unpackProjectArchive, type UnpackedProject } from './unpack-project-archive';

const FAILURE_TITLE = 'Could not import the project';

/** Versions only increase, so a date from a wrong clock would otherwise stay in the future. */
function limitVersionToNow(project: Project): Project {
  return copyWithVersion(project, Math.min(getVersionMs(project), Date.now()));
}

function addArchivedProject(
  archivePath: string,
  options: OperationOptions,
): AppThunk<Promise<UnpackedProject>> {
  return async (dispatch, _getState, { fileStorage }) => {
    let missingFileNames: string[] = [];
    try {
      const project = await dispatch(
        addProject(async (directory) => {
          const unpacked = await unpackProjectArchive(fileStorage, archivePath, directory, options);
          missingFileNames = unpacked.missingFileNames;
          return limitVersionToNow(unpacked.project);
        }),
      );
      return { project, missingFileNames };
    } finally {
      await fileStorage.deleteEntry(archivePath);
    }
  };
}

function describeImport(
  { project, missingFileNames }: UnpackedProject,
  isOpening: boolean,
): Notice {
  const title = `Imported “${project.name}”`;
  const [firstName, ...otherNames] = missingFileNames;
  if (firstName === undefined) {
    return { tone: 'success', title, detail: isOpening ? undefined : 'It is in your projects.' };
  }
  const names = otherNames.length === 0 ? firstName : `${firstName} and ${otherNames.length} more`;
  return { tone: 'warning', title, detail: `The file came without ${names}.` };
}

/** Imports file, deletes that temporary copy, and opens the project unless another one is open. */
export function importProjectArchive(file: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const labels = { title: 'Importing', subject: file.name, failureTitle: FAILURE_TITLE };
    const imported = await dispatch(
      runOperation(labels, (options) => dispatch(addArchivedProject(file.path, options))),
    );
    if (imported === null) return;
    dispatch(noticeRaised(describeImport(imported, !selectIsProjectOpen(getState()))));
    await dispatch(openAddedProject(imported.project));
  };
}

export function pickAndImportProject(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { filePicker }) => {
    try {
      const file = await filePicker.pickProjectArchive();
      if (file !== null) await dispatch(importProjectArchive(file));
    } catch (error) {
      dispatch(reportFailure(FAILURE_TITLE, error));
    }
  };
}
