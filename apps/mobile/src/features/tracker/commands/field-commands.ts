import { noticeRaised } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { selectInstruments } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import {
  clampValue,
  clearStep,
  COMMAND_DEFINITIONS,
  COMMAND_LIMIT_HINT,
  DEFAULT_VELOCITY,
  LIMITS,
  removeStepCommand,
  setStepCommand,
  setStepInstrument,
  setStepNoteOff,
  setStepVelocity,
  type CommandCode,
  type Project,
  type StepAddress,
} from '@polyrow/project';

import {
  selectCursor,
  selectCursorAddress,
  selectCursorCommand,
  selectCursorInstrument,
  selectCursorRow,
  selectCursorStep,
} from '../selectors';
import { commandEntered, cursorMoved, velocityEntered } from '../tracker-slice';
import { advanceCursor, moveCursorByRows } from './cursor-commands';

export const NOTE_REQUIRED_HINT = 'Enter a note on this row first.';

function editCursorStep(
  label: string,
  applyEdit: (project: Project, address: StepAddress) => void,
  gestureId?: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const address = selectCursorAddress(getState());
    return dispatch(
      editProject(label, (project) => applyEdit(project, address), {
        gestureId,
        location: address,
      }),
    );
  };
}

function requireCursorNote(): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectCursorStep(getState())?.notes.length) return true;
    dispatch(noticeRaised({ tone: 'info', title: NOTE_REQUIRED_HINT }));
    return false;
  };
}

export function enterNoteOff(): AppThunk {
  return (dispatch) => {
    dispatch(editCursorStep('Note off', setStepNoteOff));
    dispatch(advanceCursor());
  };
}

export function enterVelocity(velocity: number, gestureId?: string): AppThunk {
  return (dispatch) => {
    if (!dispatch(requireCursorNote())) return;
    const value = clampValue(velocity, 0, LIMITS.maxVelocity);
    dispatch(
      editCursorStep(
        'Volume',
        (project, address) => setStepVelocity(project, address, value),
        gestureId,
      ),
    );
    dispatch(velocityEntered(value));
  };
}

/** The track's own instrument is stored as null, so that the step follows the track. */
export function enterInstrument(instrumentId: string | null, gestureId?: string): AppThunk {
  return (dispatch, getState) => {
    if (!dispatch(requireCursorNote())) return;
    const isTrackInstrument = instrumentId === selectCurrentTrack(getState()).instrumentId;
    const storedId = isTrackInstrument ? null : instrumentId;
    dispatch(
      editCursorStep(
        'Step instrument',
        (project, address) => setStepInstrument(project, address, storedId),
        gestureId,
      ),
    );
  };
}

/** Writes the command, with its last value, into the cursor's slot, or moves to where it is. */
export function enterCommand(code: CommandCode): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const existingIndex = selectCursorStep(state)?.cmds.findIndex((other) => other.code === code);
    if (existingIndex !== undefined && existingIndex >= 0) {
      dispatch(cursorMoved({ field: 'command', commandIndex: existingIndex }));
      return;
    }
    const { commandIndex } = selectCursor(state);
    const { name, defaultValue } = COMMAND_DEFINITIONS[code];
    const command = { code, value: state.tracker.lastCommandValues[code] ?? defaultValue };
    dispatch(
      editCursorStep(name, (project, address) =>
        setStepCommand(project, address, commandIndex, command),
      ),
    );
    dispatch(cursorMoved({ field: 'command', commandIndex }));
  };
}

export function enterCommandValue(
  commandIndex: number,
  value: number,
  gestureId?: string,
): AppThunk {
  return (dispatch, getState) => {
    const code = selectCursorStep(getState())?.cmds[commandIndex]?.code;
    if (code === undefined) return;
    const command = { code, value: clampValue(value, 0, LIMITS.maxCommandValue) };
    dispatch(
      editCursorStep(
        COMMAND_DEFINITIONS[code].name,
        (project, address) => setStepCommand(project, address, commandIndex, command),
        gestureId,
      ),
    );
    dispatch(commandEntered(command));
  };
}

/** Returns false, with a hint, when the step is full. */
export function moveToFreeCommandSlot(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const commandIndex = selectCursorStep(getState())?.cmds.length ?? 0;
    const hasFreeSlot = commandIndex < LIMITS.commandCount;
    if (hasFreeSlot) dispatch(cursorMoved({ field: 'command', commandIndex }));
    else dispatch(noticeRaised({ tone: 'warning', title: COMMAND_LIMIT_HINT }));
    return hasFreeSlot;
  };
}

export function removeCommand(commandIndex: number): AppThunk<boolean> {
  return editCursorStep('Remove command', (project, address) =>
    removeStepCommand(project, address, commandIndex),
  );
}

export function clearCursorStep(): AppThunk<boolean> {
  return editCursorStep('Clear step', clearStep);
}

/** On an empty step it first goes back by the edit step, which takes back the last note entered. */
function eraseNote(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const backRows = Math.max(1, state.tracker.entry.editStepRows);
    if (!selectCursorStep(state) && selectCursorRow(state) >= backRows)
      dispatch(moveCursorByRows(-backRows));
    dispatch(clearCursorStep());
  };
}

export function clearCursorField(): AppThunk {
  return (dispatch, getState) => {
    const { field, commandIndex } = selectCursor(getState());
    if (field === 'note') dispatch(eraseNote());
    else if (field === 'instrument') dispatch(enterInstrument(null));
    else if (field === 'volume') dispatch(enterVelocity(DEFAULT_VELOCITY));
    else dispatch(removeCommand(commandIndex));
  };
}

/** Changes the instrument, the command value or else the volume at the cursor by one. */
export function nudgeCursorValue(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { field, commandIndex } = selectCursor(state);
    if (field === 'command') {
      const command = selectCursorCommand(state);
      if (command) dispatch(enterCommandValue(commandIndex, command.value + direction));
    } else if (field === 'instrument') {
      const instruments = selectInstruments(state);
      const index = instruments.findIndex(({ id }) => id === selectCursorInstrument(state)?.id);
      const instrument = instruments[index + direction];
      if (instrument) dispatch(enterInstrument(instrument.id));
    } else {
      dispatch(enterVelocity((selectCursorStep(state)?.velocity ?? 0) + direction));
    }
  };
}
