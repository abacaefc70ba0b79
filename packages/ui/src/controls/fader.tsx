import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@polyrow/theme';

import { useMeasuredSize } from '../foundation/use-measured-size';
import { useValueDrag, type NormalizedControlProps } from './use-value-drag';

const CAP_WIDTH = 25;
const CAP_HEIGHT = 20;
const HORIZONTAL_CAP_WIDTH = 8;
const TICK_VALUES = [0.08, 0.24, 0.4, 0.56, 0.72];

export interface FaderProps extends NormalizedControlProps {
  /** A `LevelMeter` of the same orientation. It is part of the touch target. */
  meter?: ReactNode;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface VerticalFaderProps extends FaderProps {
  /** Renders the text under the fader. `dragValue` is for a `SourceText`. */
  renderReadout?: (dragValue: DerivedValue<number | null>) => ReactNode;
}

/** Fills its parent's height. A long tick marks `defaultValue`. */
export function VerticalFader({
  meter,
  isMuted = false,
  renderReadout,
  style,
  ...controlProps
}: VerticalFaderProps) {
  const { defaultValue } = controlProps;
  const [{ height }, handleLayout] = useMeasuredSize();
  const travel = Math.max(0, height - CAP_HEIGHT);
  const { position, dragValue, detectorProps, viewProps } = useValueDrag(controlProps, {
    axis: 'y',
    travel,
  });
  const capStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -position.get() * travel }],
  }));
  const getTickStyle = (value: number) => ({ bottom: CAP_HEIGHT / 2 + value * travel });

  return (
    <>
      <GestureDetector {...detectorProps}>
        <View {...viewProps} onLayout={handleLayout} style={[styles.vertical, style]}>
          <View style={styles.lane}>
            <View style={styles.slot} />
            {TICK_VALUES.map((value) => (
              <View key={value} style={[styles.tick, getTickStyle(value)]} />
            ))}
            {defaultValue !== undefined && (
              <View style={[styles.tick, styles.defaultTick, getTickStyle(defaultValue)]} />
            )}
            <Animated.View style={[styles.cap, isMuted && styles.mutedCap, capStyle]}>
              <View style={styles.capLine} />
            </Animated.View>
          </View>
          {meter}
        </View>
      </GestureDetector>
      {renderReadout?.(dragValue)}
    </>
  );
}

/** A slim cap that slides over `meter`, for buses. */
export function HorizontalFader({ meter, isMuted = false, style, ...controlProps }: FaderProps) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const travel = Math.max(0, width - HORIZONTAL_CAP_WIDTH);
  const { position, detectorProps, viewProps } = useValueDrag(controlProps, { axis: 'x', travel });
  const capStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travel }],
  }));

  return (
    <GestureDetector {...detectorProps}>
      <View {...viewProps} onLayout={handleLayout} style={[styles.horizontal, style]}>
        {meter}
        <Animated.View style={[styles.horizontalCap, isMuted && styles.mutedCap, capStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  vertical: {
    flexGrow: 1,
    minHeight: 2 * sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  lane: { width: CAP_WIDTH, alignItems: 'center' },
  slot: { flex: 1, width: 3, borderRadius: radii.pill, backgroundColor: colors.backgroundInset },
  tick: { position: 'absolute', left: 5, width: 3, height: 1, backgroundColor: colors.disabled },
  defaultTick: { left: 3, width: CAP_WIDTH - 6 },
  cap: {
    position: 'absolute',
    bottom: 0,
    width: CAP_WIDTH,
    height: CAP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 5,
    backgroundColor: colors.faderCap,
  },
  mutedCap: { backgroundColor: colors.foregroundSubtle },
  capLine: { height: 2, borderRadius: radii.pill, backgroundColor: colors.surfaceHigh },
  horizontal: { height: sizes.touchTarget, justifyContent: 'center' },
  horizontalCap: {
    position: 'absolute',
    left: 0,
    width: HORIZONTAL_CAP_WIDTH,
    height: 18,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.backgroundInset,
    backgroundColor: colors.faderCap,
  },
});
