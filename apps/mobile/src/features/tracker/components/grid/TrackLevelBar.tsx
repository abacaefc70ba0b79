import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { colors, motion, radii, spacing } from '@polyrow/theme';

const MIN_DB = -48;
const FALL_TIMING = {
  duration: motion.meterFallMs,
  easing: Easing.in(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

interface TrackLevelBarProps {
  trackIndex: number;
  color: string;
}

/** Two views per track, where the mixer's segmented meter would be too heavy for 16 headers. */
export function TrackLevelBar({ trackIndex, color }: TrackLevelBarProps) {
  const { status } = usePlaybackStatus();
  const level = useSharedValue(0);

  useAnimatedReaction(
    () => status.get().trackPeaks[trackIndex],
    (peaks) => {
      const peak = peaks ? Math.max(peaks[0], peaks[1]) : 0;
      const target = clamp(1 - (20 * Math.log10(peak)) / MIN_DB, 0, 1);
      if (target <= level.get()) return;
      level.set(target);
      level.set(withTiming(0, FALL_TIMING));
    },
  );
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: level.get() }] }));

  return (
    <View style={styles.track}>
      <Animated.View
        testID={`track-level-${trackIndex}`}
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 3,
    marginRight: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
