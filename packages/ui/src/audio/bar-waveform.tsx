import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@polyrow/theme';

import { useMeasuredSize } from '../foundation/use-measured-size';

/** Returns `barCount` values, each the largest magnitude in its share of `peaks`. */
export function resamplePeaks(peaks: ArrayLike<number>, barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor((barIndex * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((barIndex + 1) * peaks.length) / barCount));
    let peak = 0;
    for (let index = start; index < end; index++)
      peak = Math.max(peak, Math.abs(peaks[index] ?? 0));
    return peak;
  });
}

export interface BarWaveformProps {
  /** Any number of magnitudes from 0 to 1. */
  peaks: ArrayLike<number>;
  color?: string;
  /** From 0 to 1. Bars after it use `remainingColor`. */
  progress?: number;
  remainingColor?: string;
  height?: number;
  barWidth?: number;
  barGap?: number;
  style?: StyleProp<ViewStyle>;
}

export function BarWaveform({
  peaks,
  color = colors.primaryText,
  progress = 1,
  remainingColor = colors.disabled,
  height = 44,
  barWidth = 2.4,
  barGap = 1.6,
  style,
}: BarWaveformProps) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const pitch = barWidth + barGap;
  const bars = resamplePeaks(peaks, Math.floor((width + barGap) / pitch)).map((peak, index) => {
    // Round caps add `barWidth` to the length, and leave a dot for silence.
    const length = Math.max(0.1, Math.min(1, peak) * (height - barWidth));
    return `M${(index * pitch + barWidth / 2).toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const playedCount = Math.round(progress * bars.length);

  return (
    <View aria-hidden onLayout={handleLayout} style={[{ height }, style]}>
      <Svg
        width={width}
        height={height}
        strokeWidth={barWidth}
        strokeLinecap="round"
        style={styles.drawing}
      >
        <Path d={bars.slice(0, playedCount).join('')} stroke={color} />
        <Path d={bars.slice(playedCount).join('')} stroke={remainingColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
});
