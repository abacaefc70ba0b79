import { createSelector } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';

import { selectInstruments, selectProject, selectTracks } from '@/features/project/selectors';
import {
  selectCurrentInstrument,
  selectCurrentPattern,
  selectCurrentTrack,
} from '@/features/selection/selectors';
import type { RootState } from '@/store/types';
import {
  findStep,
  getSteps,
  getTrackLengthRows,
  LIMITS,
  type CommandContext,
  type StepAddress,
} from '@polyrow/project';

import { listPads, PADS_PER_BANK } from './pads';
import type { Cursor } from './tracker-slice';

/** The selected cells; both ends are inclusive. */
export interface SelectionBounds {
  firstTrackIndex: number;
  lastTrackIndex: number;
  firstRow: number;
  lastRow: number;
}

export const selectEntryOptions = (state: RootState) => state.tracker.entry;
export const selectHasClipboard = (state: RootState) => state.tracker.clipboard !== null;
export const selectHasSelection = (state: RootState) => state.tracker.selection !== null;
export const selectPanelMode = (state: RootState) => state.tracker.panelMode;
export const selectIsRollOpen = (state: RootState) => state.tracker.panelMode === 'roll';
export const selectIsPanelCollapsed = (state: RootState) => state.tracker.isPanelCollapsed;
export const selectOpenSheet = (state: RootState) => state.tracker.openSheet;
export const selectCursorField = (state: RootState) => state.tracker.cursor.field;
export const selectValueFormat = (state: RootState) => state.settings.valueFormat;
export const selectGestureId = (state: RootState) => `entry-${state.tracker.gestureCount}`;

export const selectCurrentTrackIndex = (state: RootState) =>
  selectTracks(state).indexOf(selectCurrentTrack(state));

export const selectCurrentTrackLength = (state: RootState) =>
  getTrackLengthRows(selectCurrentPattern(state), selectCurrentTrack(state));

/** A track may be longer than the pattern; the grid then shows its extra rows. */
export function selectGridRowCount(state: RootState): number {
  const pattern = selectCurrentPattern(state);
  const trackLengths = selectTracks(state).map((track) => getTrackLengthRows(pattern, track));
  return Math.max(pattern.rows, ...trackLengths);
}

export const selectCursorRow = (state: RootState) =>
  Math.min(state.tracker.cursor.row, selectCurrentTrackLength(state) - 1);

export const selectCursorStep = (state: RootState) =>
  findStep(
    getSteps(selectCurrentPattern(state), selectCurrentTrack(state).id),
    selectCursorRow(state),
  );

/** The slot after the step's last command is the furthest that the cursor can reach. */
export const selectLastCommandSlot = (state: RootState) =>
  Math.min(selectCursorStep(state)?.cmds.length ?? 0, LIMITS.commandCount - 1);

export const selectCursor = createSelector(
  [(state: RootState) => state.tracker.cursor, selectCursorRow, selectLastCommandSlot],
  (cursor, row, lastSlot): Cursor => ({
    row,
    field: cursor.field,
    commandIndex: Math.min(cursor.commandIndex, lastSlot),
  }),
);

export const selectCursorCommand = (state: RootState) =>
  selectCursorStep(state)?.cmds[selectCursor(state).commandIndex];

export function selectCursorAddress(state: RootState): StepAddress {
  return {
    patternId: selectCurrentPattern(state).id,
    trackId: selectCurrentTrack(state).id,
    row: selectCursorRow(state),
  };
}

/** The instrument that the cursor's step plays: its own, or else the track's. */
export function selectCursorInstrument(state: RootState) {
  const stepInstrumentId = selectCursorStep(state)?.instrumentId;
  return (
    selectInstruments(state).find(({ id }) => id === stepInstrumentId) ??
    selectCurrentInstrument(state)
  );
}

export const selectCommandContext = createSelector(
  [
    selectCursorInstrument,
    (state: RootState) => selectProject(state).noteTables,
    (state: RootState) => selectCurrentTrack(state).macros,
  ],
  (instrument, noteTables, macros): CommandContext => ({ instrument, noteTables, macros }),
);

export const selectSelectionBounds = createSelector(
  [
    (state: RootState) => state.tracker.selection,
    (state: RootState) => selectTracks(state).length,
    selectGridRowCount,
  ],
  (selection, trackCount, rowCount): SelectionBounds | null => {
    if (selection === null) return null;
    const corners = [selection.anchor, selection.head];
    const trackIndexes = corners.map(({ trackIndex }) => Math.min(trackIndex, trackCount - 1));
    const rows = corners.map(({ row }) => Math.min(row, rowCount - 1));
    return {
      firstTrackIndex: Math.min(...trackIndexes),
      lastTrackIndex: Math.max(...trackIndexes),
      firstRow: Math.min(...rows),
      lastRow: Math.max(...rows),
    };
  },
);

export const selectPads = createSelector(
  [selectCurrentInstrument, (state: RootState) => selectProject(state).samples],
  listPads,
  // A sampler's knobs change the instrument but not its pads.
  { memoizeOptions: { resultEqualityCheck: dequal } },
);

export const selectPadBankCount = (state: RootState) =>
  Math.max(1, Math.ceil((selectPads(state)?.length ?? 0) / PADS_PER_BANK));

export const selectPadBankIndex = (state: RootState) =>
  Math.min(state.tracker.entry.padBankIndex, selectPadBankCount(state) - 1);

export const selectOctaveStartNote = (state: RootState) => (state.tracker.entry.octave + 1) * 12;

/** The note of the key that lies keyIndex keys or pads above the keypad's first one. */
export function selectKeyNote(state: RootState, keyIndex: number): number | null {
  const pads = selectPads(state);
  if (pads !== null)
    return pads[selectPadBankIndex(state) * PADS_PER_BANK + keyIndex]?.note ?? null;
  const note = selectOctaveStartNote(state) + keyIndex;
  return note <= LIMITS.maxNote ? note : null;
}

export function selectNotesHeldOn(state: RootState, address: StepAddress): number[] {
  const heldNotes = state.tracker.heldNotes.filter((held) => dequal(held.address, address));
  return heldNotes.map(({ note }) => note);
}

/** Keys light up while held, from any device, and show the step at the cursor. */
export const selectLitNotes = createSelector(
  [(state: RootState) => state.tracker.heldNotes, selectCursorStep],
  (heldNotes, step) => [...heldNotes.map(({ note }) => note), ...(step?.notes ?? [])],
);
