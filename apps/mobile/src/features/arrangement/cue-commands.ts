import { playModeChanged } from '@/features/playback/playback-slice';
import { startPlaybackFrom } from '@/features/playback/transport-commands';
import type { AppThunk } from '@/store/types';

/** Plays from the section while stopped. While playing, queues it, or cancels its pending cue. */
export function cueSection(sectionId: string): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const { isPlaying, pendingCue, cueBoundary, playingSectionId } = getState().playback;
    if (!isPlaying) {
      dispatch(startPlaybackFrom({ kind: 'song', sectionId }));
      return;
    }
    const isCancelling = pendingCue?.kind === 'section' && pendingCue.sectionId === sectionId;
    audioEngine.setCue(isCancelling ? null : { kind: 'section', sectionId, boundary: cueBoundary });
    dispatch(playModeChanged(isCancelling && playingSectionId === null ? 'pattern' : 'song'));
  };
}

/** Queues a jump within the playing pattern, or cancels the pending jump to that row. */
export function cueRow(row: number): AppThunk {
  return (_dispatch, getState, { audioEngine }) => {
    const { pendingCue } = getState().playback;
    audioEngine.setCue(
      pendingCue?.kind === 'row' && pendingCue.row === row ? null : { kind: 'row', row },
    );
  };
}
