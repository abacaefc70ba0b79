import { editProject } from '@/features/project/edit-project';
import { commitPendingEdit } from '@/features/project/pending-edit';
import { selectProject } from '@/features/project/selectors';
import type { AppThunk, RootState } from '@/store/types';
import { discardHiddenSteps, listHiddenSteps, type HiddenStep } from '@polyrow/project';

import {
  hiddenStepsKept,
  saveConfirmed,
  savePromptChanged,
  type SaveIntent,
} from './persistence-slice';

function getStepKey({ patternId, trackId, row }: HiddenStep): string {
  return JSON.stringify([patternId, trackId, row]);
}

/** Save asks about every hidden step; closing asks only about those hidden since the last answer. */
function needsHiddenStepsPrompt(state: RootState, intent: SaveIntent): boolean {
  const keptKeys = new Set(
    intent === 'close' ? state.persistence.keptHiddenSteps.map(getStepKey) : [],
  );
  return listHiddenSteps(selectProject(state)).some((step) => !keptKeys.has(getStepKey(step)));
}

function requestIntent(intent: SaveIntent): AppThunk {
  return (dispatch, getState) => {
    commitPendingEdit();
    if (needsHiddenStepsPrompt(getState(), intent)) {
      dispatch(savePromptChanged({ kind: 'hiddenSteps', intent }));
    } else {
      dispatch(saveConfirmed(intent));
    }
  };
}

export function requestSave(): AppThunk {
  return requestIntent('save');
}

/** The project stays open until it is saved, or the user chooses to close it unsaved. */
export function requestClose(): AppThunk {
  return requestIntent('close');
}

export function answerHiddenStepsPrompt(intent: SaveIntent, answer: 'keep' | 'discard'): AppThunk {
  return (dispatch, getState) => {
    if (answer === 'discard') dispatch(editProject('Discard hidden rows', discardHiddenSteps));
    dispatch(hiddenStepsKept(listHiddenSteps(selectProject(getState()))));
    dispatch(savePromptChanged(null));
    dispatch(saveConfirmed(intent));
  };
}
