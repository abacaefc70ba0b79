import { selectTracks } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import type { Track } from '@polyrow/project';
import { useBoundedDeferredValue } from '@polyrow/ui';

import { selectCurrentTrackIndex } from '../selectors';

const SHOWN_FIELDS = [
  'id',
  'name',
  'colorIndex',
  'muted',
  'solo',
  'lengthRows',
  'instrumentId',
] as const;

export type GridTrack = Pick<Track, (typeof SHOWN_FIELDS)[number]>;

function areShownFieldsEqual(first: GridTrack[], second: GridTrack[]): boolean {
  return (
    first.length === second.length &&
    first.every((track, index) =>
      SHOWN_FIELDS.every((field) => track[field] === second[index]?.[field]),
    )
  );
}

function joinTrackIds(tracks: GridTrack[]): string {
  return tracks.map(({ id }) => id).join();
}

/**
 * The tracks as the grid shows them. A fader, a macro or an effect causes no render. Adding,
 * moving or deleting a track shifts every column, so that is deferred.
 */
export function useGridTracks(): { tracks: GridTrack[]; selectedIndex: number } {
  const tracks = useAppSelector(selectTracks, areShownFieldsEqual);
  const selectedIndex = useAppSelector(selectCurrentTrackIndex);
  const deferredTracks = useBoundedDeferredValue(tracks);
  const deferredIndex = useBoundedDeferredValue(selectedIndex);
  return joinTrackIds(tracks) === joinTrackIds(deferredTracks)
    ? { tracks, selectedIndex }
    : { tracks: deferredTracks, selectedIndex: deferredIndex };
}
