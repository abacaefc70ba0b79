import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { formatCount, formatNote } from '@polyrow/project';
import { getActionProps, useBoundedDeferredValue } from '@polyrow/ui';

import { getNoteRectangle, type RollGeometry, type RollNote } from '../geometry';
import * as commands from '../note-commands';
import { selectPadNames, selectRollNotes, selectSelectedNotes } from '../selectors';

interface NoteAction {
  name: string;
  label: string;
  createCommand: (notes: RollNote[]) => AppThunk;
}

function createShift(name: string, label: string, rows: number, semitones: number): NoteAction {
  return { name, label, createCommand: (notes) => commands.shiftNotes(notes, { rows, semitones }) };
}

const NOTE_ACTIONS: NoteAction[] = [
  { name: 'activate', label: 'Select', createCommand: commands.changeNoteSelection },
  createShift('transposeUp', 'Up a semitone', 0, 1),
  createShift('transposeDown', 'Down a semitone', 0, -1),
  createShift('moveEarlier', 'Earlier', -1, 0),
  createShift('moveLater', 'Later', 1, 0),
  { name: 'lengthen', label: 'Longer', createCommand: (notes) => commands.resizeNotes(notes, 1) },
  { name: 'shorten', label: 'Shorter', createCommand: (notes) => commands.resizeNotes(notes, -1) },
  {
    name: 'increaseVelocity',
    label: 'Louder',
    createCommand: (notes) => commands.shiftVelocities(notes, commands.VELOCITY_STEP),
  },
  {
    name: 'decreaseVelocity',
    label: 'Softer',
    createCommand: (notes) => commands.shiftVelocities(notes, -commands.VELOCITY_STEP),
  },
  { name: 'delete', label: 'Delete', createCommand: commands.deleteNotes },
];

function describeNote(name: string, { row, lengthRows, velocity }: RollNote): string {
  const length = formatCount(Number(lengthRows.toFixed(2)), 'row');
  return `${name}, row ${row}, ${length} long, velocity ${velocity}`;
}

/** An invisible element over each note, through which a screen reader reads and edits it. */
export function NoteTargets({ geometry }: { geometry: RollGeometry }) {
  const dispatch = useAppDispatch();
  // Deferred, because these cover the whole track and not only the drawn area.
  const notes = useBoundedDeferredValue(useAppSelector(selectRollNotes));
  const selectedNotes = useBoundedDeferredValue(useAppSelector(selectSelectedNotes));
  const padNames = useAppSelector(selectPadNames);

  return notes.map((note, index) => {
    const { x, y, width, height } = getNoteRectangle(geometry, note);
    return (
      <View
        // By index, so that the focus stays on a note while it is moved.
        key={index}
        accessible
        role="button"
        aria-label={describeNote(padNames?.get(note.note) ?? formatNote(note.note), note)}
        aria-selected={selectedNotes.includes(note)}
        {...getActionProps(
          NOTE_ACTIONS.map(({ createCommand, ...action }) => ({
            ...action,
            onPerform: () => dispatch(createCommand([note])),
          })),
        )}
        style={[styles.target, { left: x, top: y, width, height }]}
      />
    );
  });
}

const styles = StyleSheet.create({ target: { position: 'absolute' } });
