import type { RootState } from '@/store/types';

export const selectIsPlaying = (state: RootState) => state.playback.isPlaying;
export const selectPlayMode = (state: RootState) => state.playback.playMode;
export const selectSongLoopMode = (state: RootState) => state.playback.songLoopMode;
export const selectPlayingSectionId = (state: RootState) => state.playback.playingSectionId;
export const selectPendingCue = (state: RootState) => state.playback.pendingCue;
export const selectIsRecordArmed = (state: RootState) => state.playback.isRecordArmed;
export const selectIsMetronomeEnabled = (state: RootState) => state.playback.isMetronomeEnabled;
export const selectIsCountInEnabled = (state: RootState) => state.playback.isCountInEnabled;
export const selectMissingSampleIds = (state: RootState) => state.playback.missingSampleIds;
export const selectIsAutomationArmed = (state: RootState) => state.playback.isAutomationArmed;
