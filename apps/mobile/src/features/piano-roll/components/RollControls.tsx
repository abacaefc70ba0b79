import { StyleSheet } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentTrackLength } from '@/features/tracker/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { IconButton, NumberStepper, SegmentedControl } from '@polyrow/ui';

import { deleteNotes, repeatNotes, resizeNotes } from '../note-commands';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  newNoteLengthChanged,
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
export function LengthStepper() {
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
      style={styles.stepper}
    />
  );
}

export function SelectionButtons() {
  const dispatch = useAppDispatch();
  const selectedNotes = useAppSelector(selectSelectedNotes);
  const isDisabled = selectedNotes.length === 0;
  return (
    <>
      <IconButton
        icon="copy-outline"
        label="Duplicate notes"
        variant="key"
        isDisabled={isDisabled}
        onPress={() => dispatch(repeatNotes(selectedNotes))}
      />
      <IconButton
        icon="backspace-outline"
        label="Delete notes"
        variant="key"
        isDisabled={isDisabled}
        onPress={() => dispatch(deleteNotes(selectedNotes))}
      />
    </>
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
  toolSwitch: { width: 174 },
  stepper: { minWidth: 116 },
});
