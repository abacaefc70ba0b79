import { isAnyOf } from '@reduxjs/toolkit';

import { projectReleased } from '@/features/persistence/persistence-slice';
import type { AppStartListening } from '@/store/types';

import { indexSavedProject } from './index-commands';
import { entryRemoved, entryStored, libraryLoaded } from './library-slice';
import { selectLibraryEntries } from './selectors';
import { writeLibraryIndex } from './storage/library-index';

export function startLibraryListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: projectReleased,
    effect: (action, { dispatch }) => dispatch(indexSavedProject(action.payload)),
  });

  startListening({
    matcher: isAnyOf(libraryLoaded, entryStored, entryRemoved),
    effect: (_action, { getState }) => writeLibraryIndex(selectLibraryEntries(getState())),
  });
}
