import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@polyrow/theme';
import { useMeasuredSize } from '@polyrow/ui';

import { MAX_BAR_COUNT } from '../level-history';

const BAR_FILL = 0.6;
const HEAD_POSITION = 0.83;
const MARGIN = 12;

interface LiveWaveformProps {
  /** Linear peaks, the latest last. */
  bars: readonly number[];
  color: string;
}

/** Scrolls to the left from a fixed record head. */
export function LiveWaveform({ bars, color }: LiveWaveformProps) {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const headX = width * HEAD_POSITION;
  const middleY = height / 2;
  const barPitch = headX / (MAX_BAR_COUNT + 2);
  const segments = bars.map((peak, index) => {
    const length = Math.max(0.1, Math.min(1, peak) * (height - 3 * MARGIN));
    const x = headX - (bars.length - index + 0.5) * barPitch;
    return `M${x.toFixed(1)} ${(middleY - length / 2).toFixed(1)}v${length.toFixed(1)}`;
  });

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <Svg width={width} height={height} strokeLinecap="round" style={styles.drawing}>
        <Defs>
          <LinearGradient id="age" gradientUnits="userSpaceOnUse" x1={0} x2={headX} y1={0} y2={0}>
            <Stop offset={0} stopColor={color} stopOpacity={0.4} />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Line x1={0} x2={headX} y1={middleY} y2={middleY} stroke={colors.outline} />
        <Line
          x1={headX + MARGIN}
          x2={width}
          y1={middleY}
          y2={middleY}
          stroke={colors.disabled}
          strokeWidth={1.5}
          strokeDasharray="0.1 4"
        />
        <Path d={segments.join('')} stroke="url(#age)" strokeWidth={BAR_FILL * barPitch} />
        <Line
          x1={headX}
          x2={headX}
          y1={MARGIN}
          y2={height - MARGIN}
          stroke={colors.foreground}
          strokeWidth={1.5}
        />
        <Circle cx={headX} cy={MARGIN} r={3.5} fill={colors.foreground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 48 },
  drawing: { position: 'absolute' },
});
