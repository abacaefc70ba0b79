import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { projectOpened } from '@/features/project/project-slice';

import type { LibraryEntry } from './library-entry';

/** A share, import or duplication in progress. */
export interface LibraryOperation {
  id: string;
  title: string;
  subject: string;
  progress: number;
  isCancelled: boolean;
}

interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  entries: LibraryEntry[];
  /** "new", "demo" or a project's id, while that is being opened. */
  openingTarget: string | null;
  /** The project whose opening waits for a decision about its unsaved edits. */
  recoveryPromptId: string | null;
  hiddenRecoveryBannerIds: string[];
  operations: LibraryOperation[];
}

const initialState: LibraryState = {
  status: 'loading',
  entries: [],
  openingTarget: null,
  recoveryPromptId: null,
  hiddenRecoveryBannerIds: [],
  operations: [],
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded(state, action: PayloadAction<LibraryEntry[]>) {
      state.status = 'ready';
      state.entries = action.payload;
    },
    libraryLoadFailed(state) {
      state.status = 'failed';
    },
    entryStored(state, action: PayloadAction<LibraryEntry>) {
      const otherEntries = state.entries.filter(({ id }) => id !== action.payload.id);
      state.entries = [...otherEntries, action.payload];
    },
    entryRemoved(state, action: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== action.payload);
    },
    openingTargetChanged(state, action: PayloadAction<string | null>) {
      state.openingTarget = action.payload;
    },
    recoveryPromptChanged(state, action: PayloadAction<string | null>) {
      state.recoveryPromptId = action.payload;
    },
    recoveryBannerHidden(state, action: PayloadAction<string>) {
      state.hiddenRecoveryBannerIds.push(action.payload);
    },
    operationStarted(
      state,
      action: PayloadAction<Omit<LibraryOperation, 'progress' | 'isCancelled'>>,
    ) {
      state.operations.push({ ...action.payload, progress: 0, isCancelled: false });
    },
    operationChanged(state, action: PayloadAction<Partial<LibraryOperation> & { id: string }>) {
      const operation = state.operations.find(({ id }) => id === action.payload.id);
      if (operation !== undefined) Object.assign(operation, action.payload);
    },
    operationEnded(state, action: PayloadAction<string>) {
      state.operations = state.operations.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(projectOpened, (state, action) => {
      state.recoveryPromptId = null;
      state.hiddenRecoveryBannerIds = state.hiddenRecoveryBannerIds.filter(
        (id) => id !== action.payload.id,
      );
    });
  },
});

export const {
  libraryLoaded,
  libraryLoadFailed,
  entryStored,
  entryRemoved,
  openingTargetChanged,
  recoveryPromptChanged,
  recoveryBannerHidden,
  operationStarted,
  operationChanged,
  operationEnded,
} = librarySlice.actions;
