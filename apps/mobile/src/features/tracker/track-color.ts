import type { Track } from '@polyrow/project';
import { colors, getTrackColor } from '@polyrow/theme';

/** A muted track loses its colour in the grid. */
export function getGridTrackColor({
  muted,
  colorIndex,
}: Pick<Track, 'muted' | 'colorIndex'>): string {
  return muted ? colors.foregroundSubtle : getTrackColor(colorIndex);
}
