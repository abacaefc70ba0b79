import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { pasteClipboard } from '@/features/tracker/commands/block-commands';
import { selectCurrentTrackLength, selectHasClipboard } from '@/features/tracker/selectors';
import { formatRow } from '@/features/tracker/value-format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { formatCount, formatNote, LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  ModalSheet,
  NumberStepper,
  TileButton,
  useLayoutClass,
  type IconName,
} from '@polyrow/ui';

import type { RollNote } from '../geometry';
import * as commands from '../note-commands';
import { noteSheetVisibilityChanged } from '../piano-roll-slice';
import { selectPadNames, selectRollNotes, selectSelectedNotes } from '../selectors';
import { LengthStepper } from './RollControls';

const OCTAVE_SEMITONES = 12;

/** The steppers show firstNote, and change every selected note by the same amount. */
function NoteSteppers({ firstNote }: { firstNote: RollNote }) {
  const dispatch = useAppDispatch();
  const { gestureProps, getGestureId } = useProjectEditor();
  const notes = useAppSelector(selectSelectedNotes);
  const padNames = useAppSelector(selectPadNames);
  const lengthRows = useAppSelector(selectCurrentTrackLength);
  const { row, note, velocity } = firstNote;
  const octave = Math.floor(note / OCTAVE_SEMITONES) - 1;
  const sharedProps = { ...gestureProps, style: styles.stepper };
  const shiftBy = (rows: number, semitones: number) =>
    dispatch(commands.shiftNotes(notes, { rows, semitones }, getGestureId()));

  return (
    <View style={styles.steppers}>
      <NumberStepper
        {...sharedProps}
        label={padNames?.has(note) ? 'Pad' : 'Pitch'}
        value={note}
        valueText={formatNote(note)}
        min={0}
        max={LIMITS.maxNote}
        onChange={(nextNote) => shiftBy(0, nextNote - note)}
      />
      {padNames === null && (
        <NumberStepper
          {...sharedProps}
          label="Octave"
          value={octave}
          min={-1}
          max={octave + Math.floor((LIMITS.maxNote - note) / OCTAVE_SEMITONES)}
          onChange={(nextOctave) => shiftBy(0, (nextOctave - octave) * OCTAVE_SEMITONES)}
        />
      )}
      <NumberStepper
        {...sharedProps}
        label="Start row"
        value={row}
        valueText={formatRow(row)}
        min={0}
        max={lengthRows - 1}
        onChange={(nextRow) => shiftBy(nextRow - row, 0)}
      />
      <LengthStepper style={styles.stepper} />
      <NumberStepper
        {...sharedProps}
        label="Velocity"
        value={velocity}
        min={1}
        max={LIMITS.maxVelocity}
        onChange={(nextVelocity) =>
          dispatch(commands.shiftVelocities(notes, nextVelocity - velocity, getGestureId()))
        }
      />
    </View>
  );
}

function NoteTools({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const notes = useAppSelector(selectSelectedNotes);
  const hasNotes = useAppSelector((state) => selectRollNotes(state).length > 0);
  const hasClipboard = useAppSelector(selectHasClipboard);
  const tileStyle = useLayoutClass() === 'compact' ? styles.tile : styles.narrowTile;

  const renderTool = (
    label: string,
    icon: IconName,
    command: AppThunk,
    isEnabled = notes.length > 0,
  ) => (
    <TileButton
      label={label}
      icon={icon}
      isDisabled={!isEnabled}
      onPress={() => {
        onClose();
        dispatch(command);
      }}
      style={tileStyle}
    />
  );

  return (
    <View style={styles.tiles}>
      <TileButton
        label="Select all"
        icon="scan-outline"
        isDisabled={!hasNotes}
        onPress={() => dispatch(commands.expandNoteSelection())}
        style={tileStyle}
      />
      {renderTool('Duplicate', 'duplicate-outline', commands.repeatNotes(notes))}
      {renderTool('Delete', 'trash-outline', commands.deleteNotes(notes))}
      {renderTool('Copy', 'copy-outline', commands.copyNotes(notes))}
      {renderTool('Cut', 'cut-outline', commands.cutNotes(notes))}
      {renderTool('Paste', 'clipboard-outline', pasteClipboard('mix'), hasClipboard)}
    </View>
  );
}

/** Everything that a drag does to notes, without one, and the clipboard. */
export function NoteSheet() {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.pianoRoll.isNoteSheetOpen);
  const notes = useAppSelector(selectSelectedNotes);
  const [firstNote] = notes;
  const closeSheet = () => void dispatch(noteSheetVisibilityChanged(false));

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Edit notes"
      detail={firstNote && formatCount(notes.length, 'note')}
    >
      {firstNote ? (
        <NoteSteppers firstNote={firstNote} />
      ) : (
        <>
          <AppText variant="detail" tone="muted">
            Select notes to move, resize or copy them. Paste goes to the cursor, which a tap on the
            ruler places.
          </AppText>
          <View style={styles.newNoteLength}>
            <AppText variant="labelMedium" style={styles.stepper}>
              Length of new notes
            </AppText>
            <LengthStepper style={styles.stepper} />
          </View>
        </>
      )}
      <NoteTools onClose={closeSheet} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  newNoteLength: { flexDirection: 'row', alignItems: 'center' },
  stepper: { flexGrow: 1, flexBasis: 148 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: { flexGrow: 1, flexBasis: '30%' },
  narrowTile: { flex: 1 },
});
