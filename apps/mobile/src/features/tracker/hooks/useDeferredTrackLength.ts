import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { getTrackLengthRows } from '@polyrow/project';
import { useBoundedDeferredValue } from '@polyrow/ui';

import type { GridTrack } from './useGridTracks';

/** The track's rows in the current pattern. Deferred, because a pattern's length changes all tracks. */
export function useDeferredTrackLength(track: GridTrack): number {
  return useBoundedDeferredValue(
    useAppSelector((state) => getTrackLengthRows(selectCurrentPattern(state), track)),
  );
}
