import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '@polyrow/theme';
import { AppText, LevelMeter, PressableBase } from '@polyrow/ui';

const SCALE_LABELS = ['−48', '−36', '−24', '−12', '0'];
/** Integer converters stop just short of 1. */
const CLIP_LEVEL = 0.999;
const MIN_SHOWN_PEAK = 1e-4;

interface LevelPanelProps {
  peaks: DerivedValue<readonly number[]>;
  highestPeak: number;
  onResetPeak: () => void;
}

function formatPeak(peak: number): string {
  const text = peak < MIN_SHOWN_PEAK ? '-∞' : (20 * Math.log10(peak)).toFixed(1);
  return `Peak ${text.replace('-', '−')} dB`;
}

/** The clip light stays on until the panel is tapped. */
export function LevelPanel({ peaks, highestPeak, onResetPeak }: LevelPanelProps) {
  const hasClipped = highestPeak >= CLIP_LEVEL;
  return (
    <PressableBase
      aria-label={`${hasClipped ? 'Clipped. ' : ''}${formatPeak(highestPeak)}`}
      accessibilityHint="Resets the peak"
      hasPressScale={false}
      onPress={onResetPeak}
      style={styles.panel}
    >
      <View style={styles.row}>
        <AppText variant="captionMedium" tone="muted" isDense style={styles.title}>
          Level
        </AppText>
        <AppText variant="field" isDense>
          {formatPeak(highestPeak)}
        </AppText>
        <View style={[styles.clipLight, hasClipped && styles.litClipLight]}>
          <AppText variant="smallStrong" tone={hasClipped ? 'onPrimary' : 'subtle'} isDense>
            CLIP
          </AppText>
        </View>
      </View>
      <LevelMeter peaks={peaks} orientation="horizontal" thickness={7} />
      <View style={styles.row}>
        {SCALE_LABELS.map((label) => (
          <AppText key={label} variant="rowNumber" tone="subtle" isDense>
            {label}
          </AppText>
        ))}
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceLow,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  clipLight: {
    paddingVertical: 1,
    paddingHorizontal: 6,
    borderRadius: radii.cell,
    backgroundColor: colors.surfaceHigh,
  },
  litClipLight: { backgroundColor: colors.record },
});
