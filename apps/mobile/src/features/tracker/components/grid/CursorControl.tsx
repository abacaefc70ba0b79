import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import type { AppThunk, RootState } from '@/store/types';
import { COMMAND_DEFINITIONS, describeCommand, formatCount } from '@polyrow/project';
import { getAdjustableProps } from '@polyrow/ui';

import { clearSelection, transposeSelection } from '../../commands/block-commands';
import {
  extendSelection,
  moveCursorByFields,
  moveCursorByRows,
  moveCursorByTracks,
} from '../../commands/cursor-commands';
import { nudgeCursorValue } from '../../commands/field-commands';
import { describeStep } from '../../describe-step';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import {
  selectCommandContext,
  selectCursor,
  selectCursorCommand,
  selectCursorInstrument,
  selectCursorStep,
  selectSelectionBounds,
} from '../../selectors';

function adjustCursorField(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    if (selectCursor(getState()).field === 'note') dispatch(transposeSelection(direction));
    else dispatch(nudgeCursorValue(direction));
  };
}

const CURSOR_ACTIONS: Record<string, AppThunk> = {
  'Next field': moveCursorByFields(1),
  'Previous field': moveCursorByFields(-1),
  'Next track': moveCursorByTracks(1),
  'Previous track': moveCursorByTracks(-1),
  'Raise the value': adjustCursorField(1),
  'Lower the value': adjustCursorField(-1),
  Erase: clearSelection(),
  'Extend the selection down': extendSelection(1, 0),
  'Extend the selection right': extendSelection(0, 1),
};

function describeCursorField(state: RootState): string {
  const { field, commandIndex } = selectCursor(state);
  const step = selectCursorStep(state);
  if (field === 'note') return describeStep(step);
  if (field === 'command') {
    const command = selectCursorCommand(state);
    if (command === undefined) return `command ${commandIndex + 1}, empty`;
    const meaning = describeCommand(command, selectCommandContext(state)).join('');
    return `command ${commandIndex + 1}, ${COMMAND_DEFINITIONS[command.code].name}, ${meaning}`;
  }
  if (!step?.notes.length) return `${field}, empty`;
  return `${field} ${field === 'volume' ? step.velocity : (selectCursorInstrument(state)?.name ?? 'none')}`;
}

function describeCursor(state: RootState): string {
  const bounds = selectSelectionBounds(state);
  if (bounds === null)
    return `Row ${selectCursor(state).row}, ${describeCursorField(state)}, in ${selectCurrentTrack(state).name}`;
  const tracks = formatCount(bounds.lastTrackIndex - bounds.firstTrackIndex + 1, 'track');
  return `Rows ${bounds.firstRow} to ${bounds.lastRow} selected, in ${tracks}`;
}

/**
 * An invisible element over the row numbers. A screen reader swipes it up and down through the
 * rows, and edits the cursor's field with its actions, without losing its place among the cells.
 */
export function CursorControl() {
  const { dispatch, getState } = useAppStore();
  const { gutterWidth, trackHeaderHeight } = useGridMetrics();
  const valueText = useAppSelector(describeCursor);

  const actions = Object.entries(CURSOR_ACTIONS).map(([label, command]) => ({
    label,
    onPerform: () => {
      dispatch(command);
      // Only a swipe reads the new value by itself.
      AccessibilityInfo.announceForAccessibility(describeCursor(getState()));
    },
  }));

  return (
    <View
      // An upward swipe increments, and must lead up the grid.
      {...getAdjustableProps(
        'Grid cursor',
        valueText,
        (direction) => dispatch(moveCursorByRows(-direction)),
        undefined,
        actions,
      )}
      style={[styles.control, { top: trackHeaderHeight, width: gutterWidth }]}
    />
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
