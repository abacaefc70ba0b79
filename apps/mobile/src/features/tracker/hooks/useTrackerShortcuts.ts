import { startPlaybackFrom } from '@/features/playback/transport-commands';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { settingsChanged } from '@/features/settings/settings-slice';
import { useHardwareKeys } from '@/features/shortcuts/hooks/useHardwareKeys';
import { useNoteKeys } from '@/features/shortcuts/hooks/useNoteKeys';
import {
  useShortcutHandlers,
  type ShortcutHandlers,
} from '@/features/shortcuts/hooks/useShortcutHandlers';
import type { AppStore } from '@/store/create-store';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { hasOpenSheet } from '@polyrow/ui';

import * as blocks from '../commands/block-commands';
import * as cursor from '../commands/cursor-commands';
import { shiftEditStep, shiftKeyRange, toggleChordEntry } from '../commands/entry-option-commands';
import { enterNoteOff, nudgeCursorValue } from '../commands/field-commands';
import { requestNewTrack, toggleMute, toggleSolo } from '../commands/track-commands';
import { typeIntoField } from '../commands/value-typing';
import { selectCursorAddress, selectCursorField, selectIsRollOpen } from '../selectors';
import { rollVisibilityChanged, selectionChanged, sheetOpened } from '../tracker-slice';

const PAGE_ROWS = 16;

function createCursorHandlers({ dispatch }: AppStore): ShortcutHandlers {
  return {
    moveUp: () => dispatch(cursor.moveCursorByRows(-1)),
    moveDown: () => dispatch(cursor.moveCursorByRows(1)),
    moveLeft: () => dispatch(cursor.moveCursorByFields(-1)),
    moveRight: () => dispatch(cursor.moveCursorByFields(1)),
    previousTrack: () => dispatch(cursor.moveCursorByTracks(-1)),
    nextTrack: () => dispatch(cursor.moveCursorByTracks(1)),
    pageUp: () => dispatch(cursor.moveCursorByPage(-PAGE_ROWS)),
    pageDown: () => dispatch(cursor.moveCursorByPage(PAGE_ROWS)),
    moveToStart: () => dispatch(cursor.moveCursorToRow(0)),
    moveToEnd: () => dispatch(cursor.moveCursorToRow(LIMITS.rowCount)),
    selectUp: () => dispatch(cursor.extendSelection(-1, 0)),
    selectDown: () => dispatch(cursor.extendSelection(1, 0)),
    selectLeft: () => dispatch(cursor.extendSelection(0, -1)),
    selectRight: () => dispatch(cursor.extendSelection(0, 1)),
    selectPageUp: () => dispatch(cursor.extendSelection(-PAGE_ROWS, 0)),
    selectPageDown: () => dispatch(cursor.extendSelection(PAGE_ROWS, 0)),
    selectAll: () => dispatch(cursor.expandSelection()),
    deselect: () => dispatch(selectionChanged(null)),
  };
}

function createEditHandlers({ dispatch }: AppStore): ShortcutHandlers {
  return {
    octaveDown: () => dispatch(shiftKeyRange(-1)),
    octaveUp: () => dispatch(shiftKeyRange(1)),
    decreaseEditStep: () => dispatch(shiftEditStep(-1)),
    increaseEditStep: () => dispatch(shiftEditStep(1)),
    toggleChordEntry: () => dispatch(toggleChordEntry()),
    decreaseValue: () => dispatch(nudgeCursorValue(-1)),
    increaseValue: () => dispatch(nudgeCursorValue(1)),
    clear: () => dispatch(blocks.clearSelection()),
    copy: () => dispatch(blocks.copySelection()),
    cut: () => dispatch(blocks.cutSelection()),
    paste: () => dispatch(blocks.pasteClipboard('replace')),
    mixPaste: () => dispatch(blocks.pasteClipboard('mix')),
    duplicate: () => dispatch(blocks.duplicateSelection()),
    insertRow: () => dispatch(blocks.insertSelectedRows()),
    deleteRow: () => dispatch(blocks.deleteSelectedRows()),
    transposeUp: () => dispatch(blocks.transposeSelection(1)),
    transposeDown: () => dispatch(blocks.transposeSelection(-1)),
    transposeOctaveUp: () => dispatch(blocks.transposeSelection(12)),
    transposeOctaveDown: () => dispatch(blocks.transposeSelection(-12)),
    interpolate: () => dispatch(blocks.interpolateSelection()),
    humanizeVolume: () => dispatch(blocks.humanizeSelection('volume')),
    humanizeTiming: () => dispatch(blocks.humanizeSelection('timing')),
    reverse: () => dispatch(blocks.reverseSelection()),
    openFill: () => dispatch(blocks.openFillSheet()),
    openEditTools: () => dispatch(sheetOpened('tools')),
  };
}

function createViewHandlers({ dispatch, getState }: AppStore): ShortcutHandlers {
  return {
    playFromCursor: () => {
      const { patternId, row } = selectCursorAddress(getState());
      dispatch(startPlaybackFrom({ kind: 'pattern', patternId }, row));
    },
    toggleFollowPlayhead: () =>
      dispatch(settingsChanged({ isFollowingPlayhead: !getState().settings.isFollowingPlayhead })),
    toggleMute: () => dispatch(toggleMute(selectCurrentTrack(getState()))),
    toggleSolo: () => dispatch(toggleSolo(selectCurrentTrack(getState()))),
    addTrack: () => dispatch(requestNewTrack()),
    togglePianoRoll: () => dispatch(rollVisibilityChanged(!selectIsRollOpen(getState()))),
  };
}

interface TrackerShortcutOptions {
  isVisible: boolean;
  /** False while the piano roll takes the cursor and editing keys. */
  isGridActive: boolean;
  onOpenTrackSettings: () => void;
}

/** Letters and digits play notes on the note field, and type values on the others. */
export function useTrackerShortcuts(options: TrackerShortcutOptions): void {
  const { isVisible, isGridActive, onOpenTrackSettings } = options;
  const store = useAppStore();
  const isOnNote = useAppSelector((state) => selectCursorField(state) === 'note');
  const isEditing = isVisible && isGridActive;

  useShortcutHandlers(
    { ...createViewHandlers(store), openTrackSettings: onOpenTrackSettings },
    isVisible,
  );
  useShortcutHandlers({ ...createCursorHandlers(store), ...createEditHandlers(store) }, isEditing);
  useShortcutHandlers(
    { enterNoteOff: () => store.dispatch(enterNoteOff()) },
    isEditing && isOnNote,
  );
  useNoteKeys({ isEnabled: isVisible && (isOnNote || !isGridActive), canWrite: true });
  useHardwareKeys((event) => {
    const isTyped = event.isDown && !event.isRepeat && !event.hasAlt && !event.hasCommand;
    if (isTyped && isEditing && !isOnNote && !hasOpenSheet()) store.dispatch(typeIntoField(event));
  });
}
