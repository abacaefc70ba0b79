import type { AppThunk } from '@/store/types';
import { clampValue } from '@polyrow/project';

import { PADS_PER_BANK } from '../pads';
import {
  selectEntryOptions,
  selectPadBankCount,
  selectPadBankIndex,
  selectPads,
} from '../selectors';
import { entryOptionsChanged } from '../tracker-slice';

export const MIN_OCTAVE = 0;
export const MAX_OCTAVE = 8;
export const EDIT_STEP_CHOICES = [0, 1, 2, 3, 4, 6, 8, 12, 16];

/** Changes the octave of the piano, or the bank of the pads. */
export function shiftKeyRange(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectPads(state) === null) {
      const octave = selectEntryOptions(state).octave + direction;
      dispatch(entryOptionsChanged({ octave: clampValue(octave, MIN_OCTAVE, MAX_OCTAVE) }));
      return;
    }
    const lastBankIndex = selectPadBankCount(state) - 1;
    const padBankIndex = clampValue(selectPadBankIndex(state) + direction, 0, lastBankIndex);
    dispatch(entryOptionsChanged({ padBankIndex }));
  };
}

/** Turns to the octave or the bank that has the note. */
export function showKeyForNote(note: number): AppThunk {
  return (dispatch, getState) => {
    const pads = selectPads(getState());
    if (pads === null) {
      const octave = clampValue(Math.floor(note / 12) - 1, MIN_OCTAVE, MAX_OCTAVE);
      dispatch(entryOptionsChanged({ octave }));
      return;
    }
    const padIndex = pads.findIndex((pad) => pad.note === note);
    if (padIndex >= 0)
      dispatch(entryOptionsChanged({ padBankIndex: Math.floor(padIndex / PADS_PER_BANK) }));
  };
}

export function shiftEditStep(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const index = EDIT_STEP_CHOICES.indexOf(selectEntryOptions(getState()).editStepRows);
    const editStepRows = EDIT_STEP_CHOICES[index + direction];
    if (editStepRows !== undefined) dispatch(entryOptionsChanged({ editStepRows }));
  };
}

export function toggleChordEntry(): AppThunk {
  return (dispatch, getState) => {
    dispatch(entryOptionsChanged({ isChordEntry: !selectEntryOptions(getState()).isChordEntry }));
  };
}
