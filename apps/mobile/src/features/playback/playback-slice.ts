import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { projectClosed } from '@/features/project/project-slice';
import type { Cue, CueBoundary, SongLoopMode } from '@polyrow/contracts';

export type PlayMode = 'pattern' | 'song';

/** The part of the engine's status that changes rarely enough for React. */
export interface TransportSummary {
  isPlaying: boolean;
  playingSectionId: string | null;
  playingPatternId: string | null;
  pendingCue: Cue | null;
}

interface PlaybackState extends TransportSummary {
  playMode: PlayMode;
  songLoopMode: SongLoopMode;
  /** Keys write notes into the pattern. */
  isRecordArmed: boolean;
  /** Knob moves write automation. Separate, because notes are armed by default. */
  isAutomationArmed: boolean;
  isMetronomeEnabled: boolean;
  isCountInEnabled: boolean;
  cueBoundary: CueBoundary;
  latestRandomSeed: number;
  missingSampleIds: string[];
}

const initialState: PlaybackState = {
  isPlaying: false,
  playingSectionId: null,
  playingPatternId: null,
  pendingCue: null,
  playMode: 'pattern',
  songLoopMode: 'off',
  isRecordArmed: true,
  isAutomationArmed: false,
  isMetronomeEnabled: false,
  isCountInEnabled: false,
  cueBoundary: 'pattern',
  latestRandomSeed: 0,
  missingSampleIds: [],
};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    transportChanged(state, action: PayloadAction<TransportSummary>) {
      if (state.isPlaying && !action.payload.isPlaying) state.isAutomationArmed = false;
      Object.assign(state, action.payload);
    },
    playModeChanged(state, action: PayloadAction<PlayMode>) {
      state.playMode = action.payload;
    },
    songLoopModeChanged(state, action: PayloadAction<SongLoopMode>) {
      state.songLoopMode = action.payload;
    },
    cueBoundaryChanged(state, action: PayloadAction<CueBoundary>) {
      state.cueBoundary = action.payload;
    },
    randomSeedChosen(state, action: PayloadAction<number>) {
      state.latestRandomSeed = action.payload;
    },
    recordToggled(state) {
      state.isRecordArmed = !state.isRecordArmed;
    },
    automationRecordToggled(state) {
      state.isAutomationArmed = !state.isAutomationArmed;
    },
    metronomeToggled(state) {
      state.isMetronomeEnabled = !state.isMetronomeEnabled;
    },
    countInToggled(state) {
      state.isCountInEnabled = !state.isCountInEnabled;
    },
    missingSamplesChanged(state, action: PayloadAction<string[]>) {
      state.missingSampleIds = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(projectClosed, () => initialState);
  },
});

export const {
  transportChanged,
  playModeChanged,
  songLoopModeChanged,
  cueBoundaryChanged,
  randomSeedChosen,
  recordToggled,
  automationRecordToggled,
  metronomeToggled,
  countInToggled,
  missingSamplesChanged,
} = playbackSlice.actions;
