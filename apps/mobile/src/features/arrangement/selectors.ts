import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';

import { selectProject, selectTracks } from '@/features/project/selectors';
import type { RootState } from '@/store/types';
import { getSongTimeline, type Pattern, type Section } from '@polyrow/project';

import { getNoteDensity, type SectionSpan, type TrackLength } from './overview-lane';

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: dequal } };

export const selectArrangement = (state: RootState) => selectProject(state).arrangement;

const selectSongTimeline = createSelector([selectProject], getSongTimeline);

/** Stays the same array through edits that change no section, pattern length or tempo. */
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

const selectTrackLengths = createSelector(
  [selectTracks],
  (tracks) => tracks.map(({ id, lengthRows }): TrackLength => ({ id, lengthRows })),
  KEEP_EQUAL_RESULT,
);

// Cached per section, so that an edit counts only the notes of the pattern that it changed.
const listSectionDensities = weakMapMemoize(
  (section: Section, pattern: Pattern, tracks: TrackLength[]) =>
    tracks.map((track) => getNoteDensity(section, pattern, track)),
);

/** For each of selectSectionSpans, the note density of each track. */
export const selectNoteDensities = createSelector(
  [selectSongTimeline, selectTrackLengths],
  (timeline, tracks) =>
    timeline.map(({ section, pattern }) => listSectionDensities(section, pattern, tracks)),
  KEEP_EQUAL_RESULT,
);
