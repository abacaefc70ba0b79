import { dequal } from 'dequal/lite';

import { editProject } from '@/features/project/edit-project';
import { selectProject } from '@/features/project/selectors';
import {
  selectCurrentInstrument,
  selectCurrentTab,
  selectCurrentTrack,
} from '@/features/selection/selectors';
import type { AppThunk, RootState } from '@/store/types';
import type { PlaybackStatus } from '@polyrow/contracts';
import {
  addStepNote,
  findInstrument,
  removeStepNote,
  setStepNotes,
  snapNoteToKey,
  type StepAddress,
} from '@polyrow/project';

import { findLivePosition } from '../live-position';
import { isKit, isPlayedFromPads } from '../pads';
import {
  selectCursorAddress,
  selectCursorStep,
  selectGestureId,
  selectNotesHeldOn,
} from '../selectors';
import { notePressed, noteReleased, type HeldNote } from '../tracker-slice';
import { advanceCursor } from './cursor-commands';
import { recordNoteEnd, recordNoteStart } from './live-recording';

export interface NotePress {
  note: number;
  /** From a device that measures it. Otherwise the last volume entered is used. */
  velocity?: number;
  /** The playback status at the moment of the press. With null the note only sounds. */
  status: PlaybackStatus | null;
}

type PressedNote = Pick<HeldNote, 'inputNote' | 'note' | 'trackId'>;

function isStepHeld(state: RootState, address: StepAddress): boolean {
  return selectNotesHeldOn(state, address).length > 0;
}

function enterStepNote(pressed: PressedNote, measuredVelocity: number | undefined): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { note } = pressed;
    const address = selectCursorAddress(state);
    const step = selectCursorStep(state);
    const isInChord = isStepHeld(state, address);
    const isToggling = state.tracker.entry.isChordEntry || isKit(selectCurrentInstrument(state));
    const attributes = step?.notes.length
      ? { velocity: measuredVelocity ?? step.velocity }
      : { velocity: measuredVelocity ?? state.tracker.lastVelocity, durationRows: null };

    dispatch(notePressed({ ...pressed, address, liveTiming: null }));
    const options = { gestureId: selectGestureId(getState()), location: address };
    if (isToggling && step?.notes.includes(note)) {
      dispatch(
        editProject('Remove note', (project) => removeStepNote(project, address, note), options),
      );
      return;
    }
    dispatch(
      editProject(
        'Enter note',
        (project) =>
          isToggling || isInChord
            ? addStepNote(project, address, note, attributes)
            : setStepNotes(project, address, [note], attributes),
        options,
      ),
    );
  };
}

function enterLiveNote(pressed: PressedNote, velocity: number, status: PlaybackStatus): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { isRecordingQuantized } = state.settings;
    const track = selectCurrentTrack(state);
    const position = findLivePosition(selectProject(state), track, status, isRecordingQuantized);
    if (position === null) {
      dispatch(notePressed({ ...pressed, address: null, liveTiming: null }));
      return;
    }
    const { address, delayValue, rowsUntilStart } = position;
    const { rowsPerSecond } = status;
    const startMs = performance.now() + (rowsUntilStart / rowsPerSecond) * 1000;
    const timing = { startMs, rowsPerSecond };
    const isLayered = isKit(selectCurrentInstrument(state)) || isStepHeld(state, address);

    dispatch(notePressed({ ...pressed, address, liveTiming: timing }));
    dispatch(
      recordNoteStart(
        { address, timing, gestureId: selectGestureId(getState()) },
        { note: pressed.note, velocity, delayValue, isLayered },
      ),
    );
  };
}

/** The key that played notes snap to; null when the track plays them as they are. */
export function selectInputKey(state: RootState) {
  return isPlayedFromPads(selectCurrentInstrument(state)) ? null : state.tracker.entry.lockedKey;
}

function resolvePressedNote(state: RootState, inputNote: number): PressedNote {
  const inputKey = selectInputKey(state);
  const note = inputKey ? snapNoteToKey(inputNote, inputKey) : inputNote;
  return { inputNote, note, trackId: selectCurrentTrack(state).id };
}

/**
 * Holds a note that is already sounding, as one from a MIDI input is. While recording is armed,
 * the note is written: at the playhead while playing, and at the cursor while the grid shows.
 */
export function registerNotePress({ note: inputNote, velocity, status }: NotePress): AppThunk {
  return (dispatch, getState) => {
    dispatch(registerNoteRelease(inputNote));
    const state = getState();
    const pressed = resolvePressedNote(state, inputNote);
    const playedVelocity = velocity ?? state.tracker.lastVelocity;

    const isWriting = status !== null && state.playback.isRecordArmed;
    if (isWriting && status.isPlaying) dispatch(enterLiveNote(pressed, playedVelocity, status));
    else if (isWriting && selectCurrentTab(state) === 'pattern')
      dispatch(enterStepNote(pressed, velocity));
    else dispatch(notePressed({ ...pressed, address: null, liveTiming: null }));
  };
}

/** Sounds a note on the selected track, and registers it. */
export function pressNote(press: NotePress): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    dispatch(releaseNote(press.note));
    const { note, trackId } = resolvePressedNote(getState(), press.note);
    const velocity = press.velocity ?? getState().tracker.lastVelocity;
    audioEngine.startNote({ trackId, note, velocity });
    dispatch(registerNotePress(press));
  };
}

function finishEntry({ address, liveTiming, trackId }: HeldNote): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { current: project } = state.project;
    if (project === null || address === null || isStepHeld(state, address)) return;
    if (liveTiming === null) {
      const isAtCursor = dequal(address, selectCursorAddress(state));
      if (isAtCursor && !state.tracker.entry.isChordEntry) dispatch(advanceCursor());
      return;
    }
    const track = project.tracks.find(({ id }) => id === trackId);
    if (!track || isPlayedFromPads(findInstrument(project, track.instrumentId))) return;
    const step = { address, timing: liveTiming, gestureId: selectGestureId(state) };
    dispatch(recordNoteEnd(step, state.settings.isRecordingQuantized));
  };
}

function findHeldNote(state: RootState, inputNote: number): HeldNote | undefined {
  return state.tracker.heldNotes.find((held) => held.inputNote === inputNote);
}

/** The counterpart of registerNotePress. The last note of a chord completes its step. */
export function registerNoteRelease(inputNote: number): AppThunk {
  return (dispatch, getState) => {
    const released = findHeldNote(getState(), inputNote);
    if (released === undefined) return;
    dispatch(noteReleased(inputNote));
    dispatch(finishEntry(released));
  };
}

/** Ends the note on the track where it started, and registers that. */
export function releaseNote(inputNote: number): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const released = findHeldNote(getState(), inputNote);
    if (released === undefined) return;
    const { note, trackId } = released;
    // Under scale lock, two keys can hold one note.
    const isStillHeld = getState().tracker.heldNotes.some(
      (held) => held !== released && held.note === note && held.trackId === trackId,
    );
    if (!isStillHeld) audioEngine.stopNote(trackId, note);
    dispatch(registerNoteRelease(inputNote));
  };
}
