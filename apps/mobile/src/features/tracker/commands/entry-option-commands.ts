import type { AppThunk } from '@/store/types';
import { clampValue } from '@polyrow/project';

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
