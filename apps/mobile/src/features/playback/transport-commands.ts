import { patternSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import type { PlaybackSource } from '@polyrow/contracts';

import { playModeChanged } from './playback-slice';

const COUNT_IN_BEATS = 4;

export function startPlaybackFrom(source: PlaybackSource, startRow = 0): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const { isRecordArmed, isCountInEnabled } = getState().playback;
    dispatch(playModeChanged(source.kind));
    audioEngine.startPlayback({
      source,
      startRow,
      countInBeats: isRecordArmed && isCountInEnabled ? COUNT_IN_BEATS : 0,
      randomSeed: Math.floor(Math.random() * 2 ** 32),
    });
  };
}

/** Plays the song or loops the selected pattern, as the play mode says. */
export function startPlayback(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const source: PlaybackSource =
      state.playback.playMode === 'song'
        ? { kind: 'song', sectionId: null }
        : { kind: 'pattern', patternId: selectCurrentPattern(state).id };
    dispatch(startPlaybackFrom(source));
  };
}

export function stopPlayback(): AppThunk {
  return (_dispatch, _getState, { audioEngine }) => audioEngine.stopPlayback();
}

export function togglePlayback(): AppThunk {
  return (dispatch, getState) =>
    dispatch(getState().playback.isPlaying ? stopPlayback() : startPlayback());
}

/** Shows a pattern. While another one loops, this one takes over at its end. */
export function openPattern(patternId: string): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const { isPlaying, playMode, playingPatternId } = getState().playback;
    dispatch(patternSelected(patternId));
    if (!isPlaying || playMode !== 'pattern') return;
    audioEngine.setCue(
      patternId === playingPatternId ? null : { kind: 'pattern', patternId, boundary: 'pattern' },
    );
  };
}
