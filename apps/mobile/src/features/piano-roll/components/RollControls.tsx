import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentTrackLength } from '@/features/tracker/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, sizes } from '@polyrow/theme';
import { IconButton, NumberStepper, SegmentedControl } from '@polyrow/ui';

import { deleteNotes, repeatNotes, resizeNotes } from '../note-commands';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  newNoteLengthChanged,
  noteSheetVisibilityChanged,
  toolSelected,
  zoomChanged,
} from '../piano-roll-slice';
import { selectRollTool, selectRollZoom, selectSelectedNotes } from '../selectors';

const TOOLS = [
  { value: 'draw', label: 'Draw' },
  { value: 'select', label: 'Select' },
  { value: 'erase', label: 'Erase' },
] as const;

const ZOOM_FACTOR = Math.SQRT2;

export function ToolSwitch() {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label="Tool"
      options={TOOLS}
      value={useAppSelector(selectRollTool)}
      onChange={(tool) => dispatch(toolSelected(tool))}
      style={styles.toolSwitch}
    />
  );
}

/** Sets the length of the selected notes, or else of the next drawn note. */
export function LengthStepper({ style }: { style?: StyleProp<ViewStyle> }) {
  const dispatch = useAppDispatch();
  const { gestureProps, getGestureId } = useProjectEditor();
  const selectedNotes = useAppSelector(selectSelectedNotes);
  const newNoteLengthRows = useAppSelector((state) => state.pianoRoll.newNoteLengthRows);
  const trackLengthRows = useAppSelector(selectCurrentTrackLength);
  const [firstNote] = selectedNotes;
  const lengthRows = Number((firstNote?.lengthRows ?? newNoteLengthRows).toFixed(2));

  return (
    <NumberStepper
      {...gestureProps}
      label={lengthRows === 1 ? 'Row' : 'Rows'}
      accessibilityLabel="Note length"
      value={lengthRows}
      min={Math.min(1, lengthRows)}
      max={trackLengthRows - (firstNote?.row ?? 0)}
      onChange={(nextRows) =>
        firstNote
          ? dispatch(resizeNotes(selectedNotes, nextRows - lengthRows, getGestureId()))
          : dispatch(newNoteLengthChanged(nextRows))
      }
      style={[styles.stepper, style]}
    />
  );
}

export function DuplicateButton() {
  const dispatch = useAppDispatch();
  const selectedNotes = useAppSelector(selectSelectedNotes);
  return (
    <IconButton
      icon="copy-outline"
      label="Duplicate notes"
      variant="key"
      onPress={() => dispatch(repeatNotes(selectedNotes))}
    />
  );
}

export function DeleteButton() {
  const dispatch = useAppDispatch();
  const selectedNotes = useAppSelector(selectSelectedNotes);
  return (
    <IconButton
      icon="backspace-outline"
      label="Delete notes"
      variant="key"
      isDisabled={selectedNotes.length === 0}
      onPress={() => dispatch(deleteNotes(selectedNotes))}
    />
  );
}

export function NoteSheetButton({ isFloating = false }: { isFloating?: boolean }) {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="color-wand-outline"
      label="Edit notes"
      variant={isFloating ? 'filled' : 'key'}
      iconSize={sizes.iconSmall}
      backgroundColor={isFloating ? colors.surfaceSelected : undefined}
      onPress={() => dispatch(noteSheetVisibilityChanged(true))}
    />
  );
}

export function ZoomButtons() {
  const dispatch = useAppDispatch();
  const zoom = useAppSelector(selectRollZoom);
  return (
    <>
      <IconButton
        icon="contract-outline"
        label="Zoom out"
        variant="key"
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => dispatch(zoomChanged(zoom / ZOOM_FACTOR))}
      />
      <IconButton
        icon="expand-outline"
        label="Zoom in"
        variant="key"
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => dispatch(zoomChanged(zoom * ZOOM_FACTOR))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolSwitch: { minWidth: 174 },
  stepper: { minWidth: 116 },
});
