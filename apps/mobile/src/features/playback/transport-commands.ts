import { selectPatterns, selectProject } from '@/features/project/selectors';
import { patternSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import type { PlaybackSource } from '@polyrow/contracts';
import { getPlayedSections } from '@polyrow/project';

import { playModeChanged, randomSeedChosen, type PlayMode } from './playback-slice';

const COUNT_IN_BEATS = 4;

export function startPlaybackFrom(source: PlaybackSource, startRow = 0): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const { isRecordArmed, isCountInEnabled } = getState().playback;
    const randomSeed = Math.floor(Math.random() * 2 ** 32);
    dispatch(playModeChanged(source.kind));
    dispatch(randomSeedChosen(randomSeed));
    audioEngine.startPlayback({
      source,
      startRow,
      countInBeats: isRecordArmed && isCountInEnabled ? COUNT_IN_BEATS : 0,
      randomSeed,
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

export function openAdjacentPattern(offset: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const patterns = selectPatterns(getState());
    const pattern = patterns[patterns.indexOf(selectCurrentPattern(getState())) + offset];
    if (pattern) dispatch(openPattern(pattern.id));
  };
}

/** During playback, the other mode takes over when the playing pattern ends. */
export function switchPlayMode(mode: PlayMode): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const state = getState();
    dispatch(playModeChanged(mode));
    if (!state.playback.isPlaying || mode === state.playback.playMode) return;
    const patternId = selectCurrentPattern(state).id;
    const sections = getPlayedSections(selectProject(state));
    const section = sections.find((candidate) => candidate.patternId === patternId) ?? sections[0];
    audioEngine.setCue(
      mode === 'song' && section
        ? { kind: 'section', sectionId: section.id, boundary: 'pattern' }
        : { kind: 'pattern', patternId, boundary: 'pattern' },
    );
  };
}
