import { AppState } from 'react-native';

import { importProjectArchive } from '@/features/archive/import-commands';
import { reportFailure } from '@/features/notices/notice-actions';
import { autosaveRequested } from '@/features/persistence/persistence-slice';
import { loadSettings } from '@/features/settings/settings-storage';
import type { AppThunk } from '@/store/types';
import { TEMPORARY_DIRECTORY, type Unsubscribe } from '@polyrow/contracts';

import { loadLibrary } from './index-commands';

/** Dispatched once for each store, at launch. */
export function initializeLibrary(): AppThunk<Promise<Unsubscribe>> {
  return async (dispatch, _getState, { fileStorage, fileSharing }) => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') dispatch(autosaveRequested());
    });
    await Promise.all([
      dispatch(loadSettings()),
      fileStorage
        .deleteEntry(TEMPORARY_DIRECTORY)
        .catch((error) => dispatch(reportFailure('Could not remove temporary files', error))),
    ]);
    await dispatch(loadLibrary());
    // Last, because the document that launched the app arrives in the temporary directory.
    const unsubscribeFromFiles = fileSharing.subscribeToOpenedFiles((file) =>
      dispatch(importProjectArchive(file)),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromFiles();
    };
  };
}
