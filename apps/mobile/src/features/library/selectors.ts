import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/types';

export const selectLibraryStatus = (state: RootState) => state.library.status;
export const selectLibraryEntries = (state: RootState) => state.library.entries;
export const selectOpeningTarget = (state: RootState) => state.library.openingTarget;
export const selectCurrentOperation = (state: RootState) => state.library.operations[0];

export const selectLibraryEntry = (state: RootState, projectId: string | null) =>
  state.library.entries.find(({ id }) => id === projectId);

export const selectRecoveryPromptEntry = (state: RootState) =>
  selectLibraryEntry(state, state.library.recoveryPromptId);

export const selectRecoveryBannerEntries = createSelector(
  [selectLibraryEntries, (state: RootState) => state.library.hiddenRecoveryBannerIds],
  (entries, hiddenIds) =>
    entries.filter(
      ({ id, unsavedEditAtMs }) => unsavedEditAtMs !== null && !hiddenIds.includes(id),
    ),
);
