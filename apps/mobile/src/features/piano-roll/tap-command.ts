import { moveCursorToRow } from '@/features/tracker/commands/cursor-commands';
import type { AppThunk } from '@/store/types';
import type { Point } from '@polyrow/ui';

import {
  findNoteAt,
  getPositionAt,
  includesPosition,
  TOUCH_REACH,
  type RollGeometry,
} from './geometry';
import { auditionNote, changeNoteSelection, deleteNotes, drawNote } from './note-commands';
import type { RollTool } from './piano-roll-slice';
import { selectRollNotes, selectSelectedNotes } from './selectors';

export function applyToolAt(tool: RollTool, geometry: RollGeometry, point: Point): AppThunk {
  return (dispatch, getState) => {
    // Drawing needs the cells next to a note, so only the other tools take the nearest one.
    const reach = tool === 'draw' ? 0 : TOUCH_REACH;
    const note = findNoteAt(geometry, selectRollNotes(getState()), point, reach);
    if (note === undefined) {
      const position = getPositionAt(geometry, point);
      dispatch(tool === 'draw' ? drawNote(position) : moveCursorToRow(position.row));
      return;
    }
    if (tool === 'erase') {
      dispatch(deleteNotes([note]));
      return;
    }
    const selectedNotes = selectSelectedNotes(getState());
    if (includesPosition(selectedNotes, note)) {
      dispatch(changeNoteSelection(selectedNotes.filter((selected) => selected !== note)));
      return;
    }
    dispatch(changeNoteSelection(tool === 'select' ? [...selectedNotes, note] : [note]));
    dispatch(auditionNote(note.note));
  };
}
