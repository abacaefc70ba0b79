import { createSelector } from '@reduxjs/toolkit';

import { selectPatterns, selectProject, selectTracks } from '@/features/project/selectors';
import type { RootState } from '@/store/types';
import { findInstrument } from '@polyrow/project';

function getByIdOrFirst<Item extends { id: string }>(items: Item[], id: string | null): Item {
  const item = items.find((candidate) => candidate.id === id) ?? items[0];
  if (item === undefined) throw new Error('A project has at least one track and one pattern');
  return item;
}

export const selectCurrentTab = (state: RootState) => state.selection.tab;

export const selectCurrentTrack = (state: RootState) =>
  getByIdOrFirst(selectTracks(state), state.selection.trackId);

// Memoized, because most selectors of the editors start here and a song has up to 256 patterns.
export const selectCurrentPattern = createSelector(
  [selectPatterns, (state: RootState) => state.selection.patternId],
  (patterns, patternId) => getByIdOrFirst(patterns, patternId),
);

export const selectCurrentInstrument = (state: RootState) =>
  findInstrument(selectProject(state), selectCurrentTrack(state).instrumentId);
