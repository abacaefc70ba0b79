import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { colors, motion } from '@polyrow/theme';

import { useMeasuredSize } from '../foundation/use-measured-size';

const SEGMENT_PITCH = 4;
const SEGMENT_LENGTH = 3;
const WARNING_DB = -12;
/** A level that no update confirms within this time falls to silence. */
const UPDATE_TIMEOUT_MS = 120;

export interface LevelMeterProps {
  /** Linear peaks, one per channel. Each new array counts as an update. */
  peaks: DerivedValue<readonly number[]>;
  channelCount?: 1 | 2;
  orientation?: 'vertical' | 'horizontal';
  /** One colour throughout. By default the meter is green, and amber above -12 dB. */
  color?: string;
  /** The level at the empty end; the full end is 0 dB. */
  minDb?: number;
  /** Of one channel's bar. */
  thickness?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stretches along its orientation. */
export function LevelMeter({
  peaks,
  channelCount = 2,
  orientation = 'vertical',
  color,
  minDb = -48,
  thickness = 4,
  style,
}: LevelMeterProps) {
  const [size, handleLayout] = useMeasuredSize();
  const isVertical = orientation === 'vertical';
  const segmentCount = Math.floor((isVertical ? size.height : size.width) / SEGMENT_PITCH);
  const bar = { isVertical, segmentCount, thickness };
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.meter, isVertical && styles.verticalMeter, style]}
    >
      {Array.from({ length: channelCount }, (_, channelIndex) => (
        <MeterChannel
          key={channelIndex}
          channelIndex={channelIndex}
          peaks={peaks}
          color={color}
          minDb={minDb}
          bar={bar}
        />
      ))}
    </View>
  );
}

interface BarGeometry {
  isVertical: boolean;
  segmentCount: number;
  thickness: number;
}

interface MeterChannelProps {
  peaks: LevelMeterProps['peaks'];
  channelIndex: number;
  color: string | undefined;
  minDb: number;
  bar: BarGeometry;
}

function animateFall(from: number, to: number): number {
  'worklet';
  return withTiming(to, {
    duration: (from - to) * motion.meterFallMs,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}

function translateAlongBar(isVertical: boolean, segments: number) {
  'worklet';
  const distance = segments * SEGMENT_PITCH;
  return [isVertical ? { translateY: -distance } : { translateX: distance }];
}

function MeterChannel({ peaks, channelIndex, color, minDb, bar }: MeterChannelProps) {
  const { isVertical, segmentCount, thickness } = bar;
  const level = useSharedValue(0);
  const heldLevel = useSharedValue(0);

  useAnimatedReaction(
    () => peaks.get(),
    (channelPeaks) => {
      const target = clamp(1 - (20 * Math.log10(channelPeaks[channelIndex] ?? 0)) / minDb, 0, 1);
      // Silence needs no new animation: the running one already ends at zero.
      if (target === 0) return;
      const start = Math.max(target, level.get());
      level.set(start);
      level.set(
        withSequence(
          ReduceMotion.Never,
          animateFall(start, target),
          withDelay(UPDATE_TIMEOUT_MS, animateFall(target, 0), ReduceMotion.Never),
        ),
      );
      if (target < heldLevel.get()) return;
      heldLevel.set(target);
      heldLevel.set(withDelay(motion.peakHoldMs, animateFall(target, 0), ReduceMotion.Never));
    },
  );

  // The clip slides one way and its content the other, so only transforms change per frame.
  const unlitCount = useDerivedValue(() => Math.round((1 - level.get()) * segmentCount));
  const heldCount = useDerivedValue(() => Math.round(heldLevel.get() * segmentCount));
  const clipStyle = useAnimatedStyle(() => ({
    transform: translateAlongBar(isVertical, -unlitCount.get()),
  }));
  const litStyle = useAnimatedStyle(() => ({
    transform: translateAlongBar(isVertical, unlitCount.get()),
  }));
  const holdStyle = useAnimatedStyle(() => ({
    transform: translateAlongBar(isVertical, heldCount.get() - 1),
  }));

  const warningIndex = Math.round((1 - WARNING_DB / minDb) * segmentCount);
  return (
    <View style={isVertical ? { width: thickness } : { height: thickness }}>
      <View style={[styles.bar, getBarSize(bar, segmentCount * SEGMENT_PITCH)]}>
        <Segments bar={bar} color={colors.surfaceHigh} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, litStyle]}>
            <Segments bar={bar} color={color ?? colors.success} />
            {!color && <Segments bar={bar} color={colors.warning} firstIndex={warningIndex} />}
          </Animated.View>
        </Animated.View>
        <Animated.View
          style={[
            styles.bar,
            getBarSize(bar, SEGMENT_LENGTH),
            { backgroundColor: color ?? colors.foregroundMuted },
            holdStyle,
          ]}
        />
      </View>
    </View>
  );
}

function getBarSize({ isVertical, thickness }: BarGeometry, length: number) {
  return isVertical ? { width: thickness, height: length } : { width: length, height: thickness };
}

interface SegmentsProps {
  bar: BarGeometry;
  color: string;
  firstIndex?: number;
}

function Segments({ bar, color, firstIndex = 0 }: SegmentsProps) {
  const length = bar.segmentCount * SEGMENT_PITCH;
  const start = firstIndex * SEGMENT_PITCH;
  const middle = bar.thickness / 2;
  const endpoints = bar.isVertical
    ? { x1: middle, x2: middle, y1: length - start, y2: 0 }
    : { x1: start, x2: length, y1: middle, y2: middle };
  return (
    <Svg {...getBarSize(bar, length)} style={StyleSheet.absoluteFill}>
      <Line
        {...endpoints}
        stroke={color}
        strokeWidth={bar.thickness}
        strokeDasharray={[SEGMENT_LENGTH, SEGMENT_PITCH - SEGMENT_LENGTH]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch', gap: 1.5 },
  verticalMeter: { flexDirection: 'row', gap: 1 },
  bar: { position: 'absolute', left: 0, bottom: 0, overflow: 'hidden' },
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
