import { useEffect } from 'react';

import { patternSelected } from '@/features/selection/selection-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

function selectFollowedPatternId({ playback, settings }: RootState): string | null {
  const isFollowingSong = settings.isFollowingPlayhead && playback.playMode === 'song';
  return isFollowingSong && playback.isPlaying ? playback.playingPatternId : null;
}

/** While the song plays and the playhead is followed, shows each pattern as it starts. */
export function useFollowedPattern(): void {
  const dispatch = useAppDispatch();
  const patternId = useAppSelector(selectFollowedPatternId);
  useEffect(() => {
    if (patternId !== null) dispatch(patternSelected(patternId));
  }, [dispatch, patternId]);
}
