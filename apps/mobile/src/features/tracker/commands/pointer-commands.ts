import { selectTracks } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk, RootState } from '@/store/types';
import { getTrackLengthRows } from '@polyrow/project';

import { getFirstShownCommandIndex, type FieldPosition } from '../grid-layout';
import {
  selectCurrentTrackIndex,
  selectCursor,
  selectHasSelection,
  selectSelectionBounds,
} from '../selectors';
import { selectionChanged, sheetOpened, type GridPosition } from '../tracker-slice';
import { placeCursor } from './cursor-commands';

export const NOTE_FIELD: FieldPosition = { field: 'note', commandIndex: 0 };

/** shownField.commandIndex counts the slots on screen, which the cursor's row may have scrolled. */
export function pointAtCell(cell: GridPosition, shownField: FieldPosition): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const track = selectTracks(state)[cell.trackIndex];
    if (track === undefined) return;
    const cursor = selectCursor(state);
    const row = Math.min(cell.row, getTrackLengthRows(selectCurrentPattern(state), track) - 1);
    const isCursorRow = cell.trackIndex === selectCurrentTrackIndex(state) && row === cursor.row;
    const commandIndex =
      shownField.commandIndex + (isCursorRow ? getFirstShownCommandIndex(cursor) : 0);
    dispatch(placeCursor(cell.trackIndex, { row, field: shownField.field, commandIndex }));
  };
}

/** While selecting, a tap moves the selection, so that Paste stays at hand; a click ends it. */
export function tapCell(cell: GridPosition, shownField: FieldPosition, isMouse: boolean): AppThunk {
  return (dispatch, getState) => {
    const isSelecting = selectHasSelection(getState()) && !isMouse;
    dispatch(pointAtCell(cell, isSelecting ? NOTE_FIELD : shownField));
    dispatch(selectionChanged(isSelecting ? { anchor: cell, head: cell } : null));
  };
}

/** The selected track stays, because widening another would move the cells under the finger. */
export function startSelection(cell: GridPosition): AppThunk {
  return (dispatch, getState) => {
    if (cell.trackIndex === selectCurrentTrackIndex(getState()))
      dispatch(pointAtCell(cell, NOTE_FIELD));
    dispatch(selectionChanged({ anchor: cell, head: cell }));
  };
}

export function dragSelection(head: GridPosition): AppThunk {
  return (dispatch, getState) => {
    const { selection } = getState().tracker;
    if (selection === null) return;
    if (selection.head.row === head.row && selection.head.trackIndex === head.trackIndex) return;
    dispatch(selectionChanged({ anchor: selection.anchor, head }));
  };
}

function isCellSelected(state: RootState, { trackIndex, row }: GridPosition): boolean {
  const bounds = selectSelectionBounds(state);
  if (bounds === null) return false;
  const isInTracks = trackIndex >= bounds.firstTrackIndex && trackIndex <= bounds.lastTrackIndex;
  return isInTracks && row >= bounds.firstRow && row <= bounds.lastRow;
}

/** Opens the edit tools for the selection under the pointer, or else for the cell. */
export function openToolsAt(cell: GridPosition, shownField: FieldPosition): AppThunk {
  return (dispatch, getState) => {
    if (!isCellSelected(getState(), cell)) dispatch(tapCell(cell, shownField, true));
    dispatch(sheetOpened('tools'));
  };
}
