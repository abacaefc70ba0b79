import { createSelector } from '@reduxjs/toolkit';

import {
  selectCurrentInstrument,
  selectCurrentPattern,
  selectCurrentTrack,
} from '@/features/selection/selectors';
import { isKit } from '@/features/tracker/pads';
import {
  selectCurrentTrackLength,
  selectCursorRow,
  selectPads,
} from '@/features/tracker/selectors';
import type { RootState } from '@/store/types';
import { getSteps, listNoteSpans } from '@polyrow/project';

import { includesPosition, type NoteRange, type RollNote } from './geometry';

export const selectRollTool = (state: RootState) => state.pianoRoll.tool;
export const selectRollZoom = (state: RootState) => state.pianoRoll.zoom;
export const selectIsKit = (state: RootState) => isKit(selectCurrentInstrument(state));

export const selectCurrentSteps = (state: RootState) =>
  getSteps(selectCurrentPattern(state), selectCurrentTrack(state).id);

/** Sorted by row, then by note. A kit hit without a length rings out, and is drawn one row long. */
export const selectRollNotes = createSelector(
  [selectCurrentSteps, selectCurrentTrackLength, selectIsKit],
  (steps, trackLengthRows, isKitTrack): RollNote[] =>
    listNoteSpans(steps, trackLengthRows).flatMap(({ step, lengthRows }) =>
      step.notes.map((note) => ({
        row: step.row,
        note,
        lengthRows: isKitTrack && step.durationRows === null ? 1 : lengthRows,
        velocity: step.velocity,
      })),
    ),
);

export const selectSelectedNotes = createSelector(
  [selectRollNotes, (state: RootState) => state.pianoRoll.selection],
  (notes, selection) => notes.filter((note) => includesPosition(selection, note)),
);

/** The notes that start at the cursor's row. */
export const selectCursorNotes = createSelector(
  [selectRollNotes, selectCursorRow],
  (notes, cursorRow) => notes.filter(({ row }) => row === cursorRow),
);

export const selectHasNoteSelection = (state: RootState) =>
  state.pianoRoll.selection.length > 0 && selectSelectedNotes(state).length > 0;

/** Sample or slice names by note. Null when the track is played from a piano. */
export const selectPadNames = createSelector([selectPads], (pads) =>
  pads?.length ? new Map(pads.map(({ note, name }) => [note, name])) : null,
);

/** Covers the pads and every written note, so that a note without a pad stays reachable. */
export const selectPadRange = createSelector(
  [selectPadNames, selectRollNotes],
  (padNames, notes): NoteRange | null => {
    if (padNames === null) return null;
    const usedNotes = [...padNames.keys(), ...notes.map(({ note }) => note)];
    return { lowestNote: Math.min(...usedNotes), highestNote: Math.max(...usedNotes) };
  },
);
