import type { LibraryEntry } from '@/features/library/library-entry';
import { loadListedProject } from '@/features/library/open-commands';
import { runOperation } from '@/features/library/run-operation';
import { reportFailure } from '@/features/notices/notice-actions';
import { copyWithVersion } from '@/features/persistence/storage/project-version';
import { selectCanUndo, selectProject } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import { TEMPORARY_DIRECTORY, type OperationOptions } from '@polyrow/contracts';

import { packProjectArchive, packProjectFiles } from './pack-project-archive';

/** A receiving app may read the file after the sheet closes, so it stays until the next share. */
const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared-project`;
/** With application/zip, Android apps append ".zip" to the name. */
const ARCHIVE_MIME_TYPE = 'application/octet-stream';
const FAILURE_TITLE = 'Could not share the project';

function shareArchive(
  projectName: string,
  writeArchive: (options: OperationOptions) => Promise<string>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage, fileSharing }) => {
    const labels = {
      title: 'Preparing to share',
      subject: projectName,
      failureTitle: FAILURE_TITLE,
    };
    const archivePath = await dispatch(
      runOperation(labels, async (options) => {
        await fileStorage.deleteEntry(SHARE_DIRECTORY);
        return writeArchive(options);
      }),
    );
    if (archivePath === null) return;
    await fileSharing
      .shareFile(archivePath, ARCHIVE_MIME_TYPE)
      .catch((error) => dispatch(reportFailure(FAILURE_TITLE, error)));
  };
}

/** Shares the project as it is in memory, including edits that are not saved yet. */
export function shareOpenProject(): AppThunk<Promise<void>> {
  return (dispatch, getState, { fileStorage }) => {
    const state = getState();
    const openProject = selectProject(state);
    const project = selectCanUndo(state) ? copyWithVersion(openProject, Date.now()) : openProject;
    return dispatch(
      shareArchive(project.name, (options) =>
        packProjectArchive(fileStorage, project, SHARE_DIRECTORY, options),
      ),
    );
  };
}

/** A project that cannot be loaded is shared as its files are, for repair elsewhere. */
export function shareStoredProject(entry: LibraryEntry): AppThunk<Promise<void>> {
  return (dispatch, _getState, { fileStorage }) =>
    dispatch(
      shareArchive(entry.name, async (options) => {
        if (entry.status !== 'ready') {
          return packProjectFiles(fileStorage, entry, SHARE_DIRECTORY, options);
        }
        const project = await dispatch(loadListedProject(entry.id));
        return packProjectArchive(fileStorage, project, SHARE_DIRECTORY, options);
      }),
    );
}
