import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { colors, sizes, spacing } from '@polyrow/theme';
import { PressableBase } from '@polyrow/ui';

import { useGridMetrics } from '../../hooks/useGridMetrics';
import type { GridTrack } from '../../hooks/useGridTracks';
import { getGridTrackColor } from '../../track-color';
import { sheetOpened } from '../../tracker-slice';

const MIN_DOT_COUNT = 8;

interface TrackListButtonProps {
  tracks: GridTrack[];
  isTrackInView: (trackIndex: number) => boolean;
}

/** A dot for each track, lit while the track is in view. */
export function TrackListButton({ tracks, isTrackInView }: TrackListButtonProps) {
  const dispatch = useAppDispatch();
  const { gutterWidth } = useGridMetrics();
  const isCrowded = tracks.length > MIN_DOT_COUNT;
  return (
    <PressableBase
      aria-label="All tracks"
      hitSlop={{ right: sizes.touchTarget - gutterWidth }}
      onPress={() => dispatch(sheetOpened('trackList'))}
      style={[styles.button, { width: gutterWidth }]}
    >
      <View style={styles.dots}>
        {Array.from({ length: Math.max(MIN_DOT_COUNT, tracks.length) }, (_, index) => {
          const track = tracks[index];
          return (
            <View
              key={index}
              style={[
                styles.dot,
                isCrowded && styles.crowdedDot,
                track && { backgroundColor: getGridTrackColor(track) },
                track && !isTrackInView(index) && styles.hiddenDot,
              ]}
            />
          );
        })}
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  dots: { width: 16, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  dot: { width: 7, height: 6, borderRadius: 2, backgroundColor: colors.surfaceSelected },
  crowdedDot: { height: 3 },
  hiddenDot: { opacity: 0.28 },
});
