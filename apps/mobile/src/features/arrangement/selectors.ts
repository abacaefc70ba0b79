import { createSelector } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';

import { selectProject } from '@/features/project/selectors';
import type { RootState } from '@/store/types';
import { getSongTimeline, type Track } from '@polyrow/project';

import { getNoteDensity, type SectionSpan } from './overview-lane';

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: dequal } };

export const selectArrangement = (state: RootState) => selectProject(state).arrangement;

/** Stays the same array through edits that change no section, pattern or tempo. */
const selectSongTimeline = createSelector([selectProject], getSongTimeline, KEEP_EQUAL_RESULT);

/** Stays the same array through edits of notes too. */
export const selectSectionSpans = createSelector(
  [selectSongTimeline],
  (timeline) =>
    timeline.map(({ section, startSeconds, durationSeconds }): SectionSpan => ({
      section,
      startSeconds,
      durationSeconds,
    })),
  KEEP_EQUAL_RESULT,
);

/** One density of track for each of selectSectionSpans. */
export const selectNoteDensities = createSelector(
  [selectSongTimeline, (_state: RootState, track: Track) => track],
  (timeline, track) => timeline.map((entry) => getNoteDensity(entry, track)),
);
