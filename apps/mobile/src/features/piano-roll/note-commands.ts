import { noticeRaised } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { moveCursorToRow } from '@/features/tracker/commands/cursor-commands';
import { selectCurrentTrackLength, selectCursorAddress } from '@/features/tracker/selectors';
import { blockCopied, velocityEntered } from '@/features/tracker/tracker-slice';
import type { AppThunk } from '@/store/types';
import {
  addStepNote,
  clampValue,
  clearCoveredNoteOffs,
  duplicateNotes,
  formatCount,
  LIMITS,
  moveNotes,
  removeStepNote,
  resizeStepNotes,
  setStepDuration,
  setStepVelocity,
  type ClipAddress,
  type NoteOffset,
  type NotePosition,
  type Project,
} from '@polyrow/project';

import { includesPosition, type RollNote } from './geometry';
import { clampOffset, getResizedLength, offsetNote, type NoteDrag } from './note-drag';
import { newNoteLengthChanged, notesSelected } from './piano-roll-slice';
import { selectCurrentSteps, selectIsKit, selectRollNotes } from './selectors';

const AUDITION_MS = 160;
/** The change made by one key press or screen-reader action. */
export const VELOCITY_STEP = 8;

function editClip(
  label: string,
  notes: readonly NotePosition[],
  applyEdit: (project: Project, clip: ClipAddress) => void,
  gestureId?: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const [firstNote] = notes;
    if (firstNote === undefined) return false;
    const { patternId, trackId } = selectCursorAddress(getState());
    const options = { gestureId, location: { row: firstNote.row } };
    return dispatch(
      editProject(label, (project) => applyEdit(project, { patternId, trackId }), options),
    );
  };
}

/** Plays a note briefly, unless the pattern is playing. */
export function auditionNote(note: number): AppThunk {
  return (_dispatch, getState, { audioEngine }) => {
    const state = getState();
    if (state.playback.isPlaying) return;
    const trackId = selectCurrentTrack(state).id;
    audioEngine.startNote({ trackId, note, velocity: state.tracker.lastVelocity });
    setTimeout(() => audioEngine.stopNote(trackId, note), AUDITION_MS);
  };
}

/** The tracker's cursor follows, so that the step inspector and Paste refer to the same step. */
export function changeNoteSelection(notes: readonly NotePosition[]): AppThunk {
  return (dispatch) => {
    if (notes.length > 0) dispatch(moveCursorToRow(Math.min(...notes.map(({ row }) => row))));
    dispatch(notesSelected(notes.map(({ row, note }) => ({ row, note }))));
  };
}

export function expandNoteSelection(): AppThunk {
  return (dispatch, getState) => dispatch(changeNoteSelection(selectRollNotes(getState())));
}

export function drawNote(position: NotePosition, lengthRows?: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { row, note } = position;
    const availableRows = selectCurrentTrackLength(state) - row;
    if (availableRows <= 0) return;
    const drawnRows = Math.min(lengthRows ?? state.pianoRoll.newNoteLengthRows, availableRows);
    const durationRows = selectIsKit(state) && drawnRows === 1 ? null : drawnRows;
    const attributes = { durationRows, velocity: state.tracker.lastVelocity };
    const isAdded = dispatch(
      editClip('Draw note', [position], (project, clip) => {
        addStepNote(project, { ...clip, row }, note, attributes);
        clearCoveredNoteOffs(project, { ...clip, row });
      }),
    );
    if (!isAdded) return;
    dispatch(moveCursorToRow(row));
    dispatch(auditionNote(note));
  };
}

export function deleteNotes(notes: readonly NotePosition[]): AppThunk {
  return (dispatch) => {
    dispatch(
      editClip(notes.length === 1 ? 'Delete note' : 'Delete notes', notes, (project, clip) => {
        for (const { row, note } of notes) removeStepNote(project, { ...clip, row }, note);
      }),
    );
    dispatch(notesSelected([]));
  };
}

/** A note that lasts until the next one would change its length in time, so it gets its own. */
function placeNotes(
  label: string,
  notes: readonly RollNote[],
  offset: NoteOffset,
  applyPlacement: typeof moveNotes,
  gestureId?: string,
): AppThunk {
  return (dispatch, getState) => {
    const placedNotes = notes.map((note) => offsetNote(note, offset));
    const state = getState();
    const openEndedRows = selectCurrentSteps(state)
      .filter((step) => step.durationRows === null && offset.rows !== 0 && !selectIsKit(state))
      .map(({ row }) => row);
    const isPlaced = dispatch(
      editClip(
        label,
        placedNotes,
        (project, clip) => {
          for (const { row, lengthRows } of notes)
            if (openEndedRows.includes(row)) setStepDuration(project, { ...clip, row }, lengthRows);
          applyPlacement(project, clip, notes, offset);
          if (offset.rows === 0) return;
          for (const { row } of placedNotes) clearCoveredNoteOffs(project, { ...clip, row });
        },
        gestureId,
      ),
    );
    if (isPlaced) dispatch(changeNoteSelection(placedNotes));
  };
}

/** Stops at the ends of the track and of the note range. */
export function shiftNotes(
  notes: readonly RollNote[],
  offset: NoteOffset,
  gestureId?: string,
): AppThunk {
  return (dispatch, getState) => {
    const lengthRows = selectCurrentTrackLength(getState());
    const bounds = { lengthRows, lowestNote: 0, highestNote: LIMITS.maxNote };
    const label = notes.length === 1 ? 'Move note' : 'Move notes';
    dispatch(placeNotes(label, notes, clampOffset(notes, offset, bounds), moveNotes, gestureId));
  };
}

function getRowSpan(notes: readonly RollNote[]) {
  const startRow = Math.min(...notes.map(({ row }) => row));
  const endRow = Math.ceil(Math.max(...notes.map(({ row, lengthRows }) => row + lengthRows)));
  return { startRow, rowCount: endRow - startRow };
}

/** Repeats the notes directly after themselves and selects the copies. */
export function repeatNotes(notes: readonly RollNote[]): AppThunk {
  return (dispatch, getState) => {
    const rows = getRowSpan(notes).rowCount;
    const lengthRows = selectCurrentTrackLength(getState());
    if (notes.some(({ row }) => row + rows >= lengthRows)) {
      dispatch(noticeRaised({ tone: 'warning', title: 'The copy would not fit in the track.' }));
      return;
    }
    dispatch(placeNotes('Duplicate', notes, { rows, semitones: 0 }, duplicateNotes));
  };
}

/** Uses the grid's clipboard, so that notes can be pasted in either editor. */
export function copyNotes(notes: readonly RollNote[]): AppThunk {
  return (dispatch, getState) => {
    if (notes.length === 0) return;
    const { startRow, rowCount } = getRowSpan(notes);
    const steps = selectCurrentSteps(getState()).flatMap((step) => {
      const copied = step.notes.filter((note) => includesPosition(notes, { row: step.row, note }));
      return copied.length === 0 ? [] : [{ ...step, row: step.row - startRow, notes: copied }];
    });
    dispatch(blockCopied({ rowCount, columns: [steps] }));
    dispatch(noticeRaised({ tone: 'info', title: `Copied ${formatCount(notes.length, 'note')}` }));
  };
}

export function cutNotes(notes: readonly RollNote[]): AppThunk {
  return (dispatch) => {
    dispatch(copyNotes(notes));
    dispatch(deleteNotes(notes));
  };
}

/** The next drawn note gets the first note's new length. */
export function resizeNotes(
  notes: readonly RollNote[],
  addedRows: number,
  gestureId?: string,
): AppThunk {
  return (dispatch, getState) => {
    const trackLengthRows = selectCurrentTrackLength(getState());
    const getLength = (note: RollNote) => getResizedLength(note, addedRows, trackLengthRows);
    const applyLengths = (project: Project, clip: ClipAddress) => {
      for (const note of notes)
        resizeStepNotes(project, { ...clip, row: note.row }, getLength(note));
    };
    dispatch(editClip('Note length', notes, applyLengths, gestureId));
    if (notes[0]) dispatch(newNoteLengthChanged(getLength(notes[0])));
  };
}

/** Velocity stays above 0, which would silence a note that is still drawn. */
export function shiftVelocities(
  notes: readonly RollNote[],
  difference: number,
  gestureId?: string,
): AppThunk {
  return (dispatch) => {
    const getVelocity = (note: RollNote) =>
      clampValue(note.velocity + difference, 1, LIMITS.maxVelocity);
    const applyVelocities = (project: Project, clip: ClipAddress) => {
      for (const note of notes)
        setStepVelocity(project, { ...clip, row: note.row }, getVelocity(note));
    };
    dispatch(editClip('Velocity', notes, applyVelocities, gestureId));
    if (notes[0]) dispatch(velocityEntered(getVelocity(notes[0])));
  };
}

export function commitNoteDrag(drag: NoteDrag): AppThunk {
  switch (drag.kind) {
    case 'move':
      return shiftNotes(drag.notes, drag.offset);
    case 'resize':
      return resizeNotes(drag.notes, drag.addedRows);
    case 'draw':
      return drawNote(drag.note, drag.note.lengthRows);
    case 'select':
      return changeNoteSelection(drag.notes);
    case 'erase':
      return deleteNotes(drag.notes);
  }
}
