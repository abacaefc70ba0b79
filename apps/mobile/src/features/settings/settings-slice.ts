import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Settings {
  valueFormat: 'hexadecimal' | 'decimal';
  isHapticsEnabled: boolean;
  isFollowingPlayhead: boolean;
  isRecordingQuantized: boolean;
  dismissedHintIds: string[];
}

const initialState: Settings = {
  valueFormat: 'hexadecimal',
  isHapticsEnabled: true,
  isFollowingPlayhead: true,
  isRecordingQuantized: true,
  dismissedHintIds: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
