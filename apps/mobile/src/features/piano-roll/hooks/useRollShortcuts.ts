import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { pasteClipboard } from '@/features/tracker/commands/block-commands';
import { moveCursorByRows, moveCursorByTracks } from '@/features/tracker/commands/cursor-commands';
import { shiftKeyRange } from '@/features/tracker/commands/entry-option-commands';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector, useAppStore } from '@/store/hooks';

import * as commands from '../note-commands';
import { noteSheetVisibilityChanged } from '../piano-roll-slice';
import { selectCursorNotes, selectHasNoteSelection, selectSelectedNotes } from '../selectors';

/** The keys edit the selected notes. Without any, a docked roll leaves them to the grid. */
export function useRollShortcuts(isDocked: boolean): void {
  const { dispatch, getState } = useAppStore();
  const isVisible = useIsScreenVisible();
  const hasSelection = useAppSelector(selectHasNoteSelection);
  const getNotes = () => selectSelectedNotes(getState());
  const shiftBy = (rows: number, semitones: number) =>
    dispatch(commands.shiftNotes(getNotes(), { rows, semitones }));
  const moveBy = (rows: number) =>
    hasSelection ? shiftBy(rows, 0) : dispatch(moveCursorByRows(rows));

  const getCursorNotes = () => selectCursorNotes(getState());
  const transposeOrSelect = (semitones: number) =>
    hasSelection ? shiftBy(0, semitones) : dispatch(commands.changeNoteSelection(getCursorNotes()));

  useShortcutHandlers(
    {
      moveLeft: () => moveBy(-1),
      moveRight: () => moveBy(1),
      moveUp: () => transposeOrSelect(1),
      moveDown: () => transposeOrSelect(-1),
      selectUp: () => shiftBy(0, 12),
      selectDown: () => shiftBy(0, -12),
      transposeUp: () => shiftBy(0, 1),
      transposeDown: () => shiftBy(0, -1),
      transposeOctaveUp: () => shiftBy(0, 12),
      transposeOctaveDown: () => shiftBy(0, -12),
      selectLeft: () => dispatch(commands.resizeNotes(getNotes(), -1)),
      selectRight: () => dispatch(commands.resizeNotes(getNotes(), 1)),
      decreaseValue: () => dispatch(commands.shiftVelocities(getNotes(), -commands.VELOCITY_STEP)),
      increaseValue: () => dispatch(commands.shiftVelocities(getNotes(), commands.VELOCITY_STEP)),
      selectAll: () => dispatch(commands.expandNoteSelection()),
      deselect: () => dispatch(commands.changeNoteSelection([])),
      clear: () => dispatch(commands.deleteNotes(hasSelection ? getNotes() : getCursorNotes())),
      duplicate: () => dispatch(commands.repeatNotes(getNotes())),
      copy: () => dispatch(commands.copyNotes(getNotes())),
      cut: () => dispatch(commands.cutNotes(getNotes())),
      paste: () => dispatch(pasteClipboard('mix')),
      openEditTools: () => dispatch(noteSheetVisibilityChanged(true)),
      previousTrack: () => dispatch(moveCursorByTracks(-1)),
      nextTrack: () => dispatch(moveCursorByTracks(1)),
      octaveDown: () => dispatch(shiftKeyRange(-1)),
      octaveUp: () => dispatch(shiftKeyRange(1)),
    },
    isVisible && (hasSelection || !isDocked),
  );
}
