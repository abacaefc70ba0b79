import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { colors, radii, spacing } from '@polyrow/theme';

const MAX_DIVIDED_REPEAT_COUNT = 16;

interface SectionProgressProps {
  rowCount: number;
  repeatCount: number;
  /** Draws the gaps between repeats. */
  backgroundColor: string;
}

export function SectionProgress({ rowCount, repeatCount, backgroundColor }: SectionProgressProps) {
  const { status } = usePlaybackStatus();
  const fillStyle = useAnimatedStyle(() => {
    const { repeatIndex, patternRow } = status.get();
    return {
      transform: [
        { scaleX: Math.min(1, (repeatIndex + (patternRow + 1) / rowCount) / repeatCount) },
      ],
    };
  });
  const dividerCount = repeatCount <= MAX_DIVIDED_REPEAT_COUNT ? repeatCount - 1 : 0;
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
      {Array.from({ length: dividerCount }, (_, index) => (
        <View key={index} style={[styles.divider, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginHorizontal: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceSelected,
  },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.primary },
  divider: { width: 3 },
});
