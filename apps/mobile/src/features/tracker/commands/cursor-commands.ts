import { selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import type { AppThunk, RootState } from '@/store/types';
import { clampValue, getSteps } from '@polyrow/project';

import {
  selectCurrentTrackIndex,
  selectCurrentTrackLength,
  selectCursor,
  selectCursorRow,
  selectCursorStep,
  selectGridRowCount,
  selectLastCommandSlot,
  selectSelectionBounds,
} from '../selectors';
import { cursorMoved, selectionChanged } from '../tracker-slice';
import type { Cursor, CursorField, GridPosition } from '../tracker-slice';
import { showKeyForNote } from './entry-option-commands';

const FIELDS: readonly CursorField[] = ['note', 'instrument', 'volume', 'command'];
const FIRST_COMMAND_COLUMN = FIELDS.indexOf('command');

function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

function selectCursorPosition(state: RootState): GridPosition {
  return { trackIndex: selectCurrentTrackIndex(state), row: selectCursorRow(state) };
}

/** Turns the keys to the note at the cursor, or else to the track's first note. */
export function showKeysForTrack(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const trackSteps = getSteps(selectCurrentPattern(state), selectCurrentTrack(state).id);
    const step = [selectCursorStep(state), ...trackSteps].find((other) => other?.notes.length);
    const [note] = step?.notes ?? [];
    if (note !== undefined) dispatch(showKeyForNote(note));
  };
}

/** Leaves the selection as it is. The keys turn to the note there, or to a new track's range. */
export function placeCursor(trackIndex: number, cursor: Partial<Cursor>): AppThunk {
  return (dispatch, getState) => {
    const track = selectTracks(getState())[trackIndex];
    if (track === undefined) return;
    const isNewTrack = trackIndex !== selectCurrentTrackIndex(getState());
    if (isNewTrack) dispatch(trackSelected(track.id));
    dispatch(cursorMoved(cursor));
    if (isNewTrack || selectCursorStep(getState())?.notes.length) dispatch(showKeysForTrack());
  };
}

/** Stops at the track's first and last row. */
export function moveCursorToRow(row: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(selectionChanged(null));
    dispatch(cursorMoved({ row: clampValue(row, 0, selectCurrentTrackLength(getState()) - 1) }));
  };
}

/** Wraps around the track's length, as playback does. */
export function moveCursorByRows(rowCount: number): AppThunk {
  return (dispatch, getState) => {
    const row = selectCursorRow(getState()) + rowCount;
    dispatch(moveCursorToRow(wrapIndex(row, selectCurrentTrackLength(getState()))));
  };
}

export function moveCursorByPage(rowCount: number): AppThunk {
  return (dispatch, getState) => dispatch(moveCursorToRow(selectCursorRow(getState()) + rowCount));
}

export function advanceCursor(): AppThunk {
  return (dispatch, getState) => dispatch(moveCursorByRows(getState().tracker.entry.editStepRows));
}

export function moveCursorByTracks(trackCount: number): AppThunk {
  return (dispatch, getState) => {
    const trackIndex = selectCurrentTrackIndex(getState()) + trackCount;
    dispatch(selectionChanged(null));
    dispatch(
      placeCursor(wrapIndex(trackIndex, selectTracks(getState()).length), { field: 'note' }),
    );
  };
}

/** Past either end of the step's fields, the cursor enters the neighbouring track. */
export function moveCursorByFields(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const { field, commandIndex } = selectCursor(getState());
    const column = FIELDS.indexOf(field) + (field === 'command' ? commandIndex : 0) + direction;
    if (column < 0 || column > FIRST_COMMAND_COLUMN + selectLastCommandSlot(getState())) {
      dispatch(moveCursorByTracks(direction));
      return;
    }
    dispatch(selectionChanged(null));
    dispatch(
      cursorMoved({
        field: FIELDS[column] ?? 'command',
        commandIndex: Math.max(0, column - FIRST_COMMAND_COLUMN),
      }),
    );
  };
}

/** Starts at the cursor when nothing is selected. */
export function extendSelection(rowCount: number, trackCount: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const origin = selectCursorPosition(state);
    const { anchor, head } = state.tracker.selection ?? { anchor: origin, head: origin };
    const nextHead = {
      row: clampValue(head.row + rowCount, 0, selectGridRowCount(state) - 1),
      trackIndex: clampValue(head.trackIndex + trackCount, 0, selectTracks(state).length - 1),
    };
    dispatch(selectionChanged({ anchor, head: nextHead }));
  };
}

/** Selects the current track; when it is already selected, every track. */
export function expandSelection(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const bounds = selectSelectionBounds(state);
    const trackIndex = selectCurrentTrackIndex(state);
    const lastRow = selectCurrentTrackLength(state) - 1;
    if (bounds?.firstRow !== 0 || bounds.lastRow < lastRow) {
      dispatch(
        selectionChanged({ anchor: { trackIndex, row: lastRow }, head: { trackIndex, row: 0 } }),
      );
      return;
    }
    const anchor = {
      trackIndex: selectTracks(state).length - 1,
      row: selectGridRowCount(state) - 1,
    };
    dispatch(selectionChanged({ anchor, head: { trackIndex: 0, row: 0 } }));
  };
}
