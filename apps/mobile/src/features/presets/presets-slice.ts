import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Preset } from '@polyrow/project';

interface PresetsState {
  userPresets: Preset[];
}

const initialState: PresetsState = { userPresets: [] };

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    presetsLoaded(state, action: PayloadAction<Preset[]>) {
      state.userPresets = action.payload;
    },
    presetStored(state, action: PayloadAction<Preset>) {
      state.userPresets = [
        ...state.userPresets.filter(({ id }) => id !== action.payload.id),
        action.payload,
      ];
    },
    presetDeleted(state, action: PayloadAction<string>) {
      state.userPresets = state.userPresets.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { presetsLoaded, presetStored, presetDeleted } = presetsSlice.actions;
