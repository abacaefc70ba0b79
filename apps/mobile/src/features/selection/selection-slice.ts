import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { editRedone, editUndone, projectOpened } from '@/features/project/project-slice';

export type WorkspaceTab = 'pattern' | 'song' | 'sound' | 'mixer' | 'crate';

/** An id may name a deleted item; the selectors then return the first one. */
interface SelectionState {
  trackId: string | null;
  patternId: string | null;
  tab: WorkspaceTab;
}

const initialState: SelectionState = { trackId: null, patternId: null, tab: 'pattern' };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    trackSelected(state, action: PayloadAction<string>) {
      state.trackId = action.payload;
    },
    patternSelected(state, action: PayloadAction<string>) {
      state.patternId = action.payload;
    },
    tabSelected(state, action: PayloadAction<WorkspaceTab>) {
      state.tab = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectOpened, () => initialState)
      .addMatcher(isAnyOf(editUndone, editRedone), (state, action) => {
        state.trackId = action.payload.entry.location.trackId;
        state.patternId = action.payload.entry.location.patternId;
      });
  },
});

export const { trackSelected, patternSelected, tabSelected } = selectionSlice.actions;
