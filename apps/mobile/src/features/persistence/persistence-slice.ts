import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  editRedone,
  editUndone,
  projectClosed,
  projectEdited,
  projectOpened,
} from '@/features/project/project-slice';
import { listHiddenSteps, type HiddenStep, type Project } from '@polyrow/project';

export type SaveIntent = 'save' | 'close';

export interface SaveFailure {
  status: 'storageFull' | 'failed';
  message: string;
}

export type SavePrompt = { kind: 'hiddenSteps'; intent: SaveIntent } | { kind: 'closeUnsaved' };

interface PersistenceState {
  progress: 'saved' | 'unsaved' | 'saving';
  /** Stays through further edits and retries, until a save succeeds. */
  failure: SaveFailure | null;
  prompt: SavePrompt | null;
  /** Steps that were hidden at opening or that the user chose to keep. */
  keptHiddenSteps: HiddenStep[];
}

const initialState: PersistenceState = {
  progress: 'saved',
  failure: null,
  prompt: null,
  keptHiddenSteps: [],
};

export const isProjectChange = isAnyOf(projectEdited, editUndone, editRedone);

/** Saves at once, without a question or a confirmation. */
export const autosaveRequested = createAction('persistence/autosaveRequested');
/** The user's Save or Close, after any question about hidden steps. */
export const saveConfirmed = createAction<SaveIntent>('persistence/saveConfirmed');
/** The files of a closed project are final. The payload is its saved version. */
export const projectReleased = createAction<Project>('persistence/projectReleased');

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    saveStarted(state) {
      state.progress = 'saving';
    },
    saveSucceeded(state, action: PayloadAction<{ hasUnsavedChanges: boolean }>) {
      state.progress = action.payload.hasUnsavedChanges ? 'unsaved' : 'saved';
      state.failure = null;
      if (state.prompt?.kind === 'closeUnsaved') state.prompt = null;
    },
    saveFailed(state, action: PayloadAction<SaveFailure>) {
      state.progress = 'unsaved';
      state.failure = action.payload;
    },
    savePromptChanged(state, action: PayloadAction<SavePrompt | null>) {
      state.prompt = action.payload;
    },
    hiddenStepsKept(state, action: PayloadAction<HiddenStep[]>) {
      state.keptHiddenSteps = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectOpened, (_state, action) => ({
        ...initialState,
        keptHiddenSteps: listHiddenSteps(action.payload),
      }))
      .addCase(projectClosed, () => initialState)
      .addMatcher(isProjectChange, (state) => {
        state.progress = 'unsaved';
      });
  },
});

export const { saveStarted, saveSucceeded, saveFailed, savePromptChanged, hiddenStepsKept } =
  persistenceSlice.actions;
