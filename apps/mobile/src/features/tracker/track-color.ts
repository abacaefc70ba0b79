import type { Track } from '@polyrow/project';
import { colors, getTrackColor } from '@polyrow/theme';

/** A muted track loses its colour in the grid. */
export function getGridTrackColor({ muted, colorIndex }: Track): string {
  return muted ? colors.foregroundSubtle : getTrackColor(colorIndex);
}
