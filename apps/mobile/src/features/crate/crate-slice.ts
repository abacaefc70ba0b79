import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SoundOrder } from './list-sounds';
import type { Sound } from './sound';

interface CrateState {
  status: 'loading' | 'ready' | 'failed';
  sounds: Sound[];
  order: SoundOrder;
}

const initialState: CrateState = { status: 'loading', sounds: [], order: 'newest' };

export const crateSlice = createSlice({
  name: 'crate',
  initialState,
  reducers: {
    crateLoaded(state, action: PayloadAction<Sound[]>) {
      const loadedIds = new Set(action.payload.map(({ id }) => id));
      const addedSounds = state.sounds.filter(({ id }) => !loadedIds.has(id));
      return { ...state, status: 'ready', sounds: [...action.payload, ...addedSounds] };
    },
    crateLoadFailed(state) {
      state.status = 'failed';
    },
    soundStored(state, action: PayloadAction<Sound>) {
      const otherSounds = state.sounds.filter(({ id }) => id !== action.payload.id);
      return { ...state, sounds: [...otherSounds, action.payload] };
    },
    soundDeleted(state, action: PayloadAction<string>) {
      state.sounds = state.sounds.filter(({ id }) => id !== action.payload);
    },
    soundOrderChanged(state, action: PayloadAction<SoundOrder>) {
      state.order = action.payload;
    },
  },
});

export const { crateLoaded, crateLoadFailed, soundStored, soundDeleted, soundOrderChanged } =
  crateSlice.actions;
