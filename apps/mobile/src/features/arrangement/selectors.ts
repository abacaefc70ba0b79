import { createSelector } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';

import { selectProject } from '@/features/project/selectors';
import type { RootState } from '@/store/types';
import { getSongTimeline } from '@polyrow/project';

export const selectArrangement = (state: RootState) => selectProject(state).arrangement;

/** Stays the same array through edits that change no section, pattern or tempo. */
export const selectSongTimeline = createSelector([selectProject], getSongTimeline, {
  memoizeOptions: { resultEqualityCheck: dequal },
});
