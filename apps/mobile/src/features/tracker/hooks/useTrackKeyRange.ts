import { useEffect } from 'react';

import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { showKeysForTrack } from '../commands/cursor-commands';

/** Turns the keys to a track's notes when it is selected outside the grid, or the project opens. */
export function useTrackKeyRange(): void {
  const dispatch = useAppDispatch();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  useEffect(() => dispatch(showKeysForTrack()), [dispatch, trackId]);
}
