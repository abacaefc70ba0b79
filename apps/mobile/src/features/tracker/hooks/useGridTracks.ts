import { selectTracks } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import type { Track } from '@polyrow/project';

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

/** The tracks as the grid shows them. A fader, a macro or an effect causes no render. */
export function useGridTracks(): GridTrack[] {
  return useAppSelector(selectTracks, areShownFieldsEqual);
}
