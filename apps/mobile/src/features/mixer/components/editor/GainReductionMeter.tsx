import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { colors, radii, spacing } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

/** Evenly spaced on a square-root scale, which keeps the first decibels readable. */
const SCALE_DBS = [-36, -25, -16, -9, -4, -1, 0];
const MAX_REDUCTION_DB = 36;

/** Grows from right to left while the effect turns the sound down. */
export function GainReductionMeter({ slotId }: { slotId: string }) {
  const { status } = usePlaybackStatus();
  const barStyle = useAnimatedStyle(() => {
    const reductionDb = status.get().gainReductionsDb[slotId] ?? 0;
    return { transform: [{ scaleX: Math.sqrt(clamp(reductionDb / MAX_REDUCTION_DB, 0, 1)) }] };
  });

  return (
    <View accessible role="img" aria-label="Gain reduction meter" style={styles.meter}>
      <AppText variant="small" tone="muted" isDense>
        Reduction
      </AppText>
      <View style={styles.scale}>
        <View style={styles.track}>
          <Animated.View testID="gain-reduction" style={[styles.bar, barStyle]} />
        </View>
        <View style={styles.labels}>
          {SCALE_DBS.map((db) => (
            <AppText key={db} variant="rowNumber" tone="subtle" isDense style={styles.label}>
              {String(db).replace('-', '−')}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const LABEL_WIDTH = 28;

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  scale: { flex: 1, gap: spacing.xxs, paddingTop: 3 },
  track: {
    height: 8,
    marginHorizontal: LABEL_WIDTH / 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceHigh,
  },
  bar: { flex: 1, transformOrigin: 'right', backgroundColor: colors.warning },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { width: LABEL_WIDTH, textAlign: 'center' },
});
