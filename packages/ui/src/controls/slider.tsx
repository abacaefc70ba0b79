import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, sizes } from '@polyrow/theme';

import { useMeasuredSize } from '../foundation/use-measured-size';
import { useValueDrag, type NormalizedControlProps } from './use-value-drag';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
const TICK_INDICES = Array.from({ length: 17 }, (_, index) => index);
const MIN_ACCESSIBILITY_STEP = 1 / 128;

export interface SliderProps extends Omit<NormalizedControlProps, 'accessibilityStep'> {
  /** `value`, `defaultValue` and `onChange` use this range, 0 to 1 by default. */
  min?: number;
  max?: number;
  step?: number;
  color?: string;
  hasTicks?: boolean;
  /** Fills from the centre. */
  isBipolar?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  min = 0,
  max = 1,
  step,
  color = colors.primary,
  hasTicks = false,
  isBipolar = false,
  style,
  ...controlProps
}: SliderProps) {
  const { value, defaultValue, onChange } = controlProps;
  const [{ width }, handleLayout] = useMeasuredSize();
  const travel = Math.max(0, width - THUMB_SIZE);
  const range = max - min || 1;

  function reportFraction(fraction: number) {
    const offset = step ? Math.round((fraction * range) / step) * step : fraction * range;
    onChange(clamp(Number((min + offset).toFixed(6)), min, max));
  }

  const { position, detectorProps, viewProps } = useValueDrag(
    {
      ...controlProps,
      value: clamp((value - min) / range, 0, 1),
      defaultValue: defaultValue === undefined ? undefined : (defaultValue - min) / range,
      accessibilityStep: step && Math.max(step / range, MIN_ACCESSIBILITY_STEP),
      onChange: reportFraction,
    },
    { axis: 'x', travel, trackStart: THUMB_SIZE / 2 },
  );
  const fillStyle = useAnimatedStyle(() => {
    const offset = position.get() - 0.5;
    return {
      transform: isBipolar
        ? [{ translateX: (offset * travel) / 2 }, { scaleX: Math.abs(offset) }]
        : [{ translateX: (position.get() - 1) * travel }],
    };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travel }],
  }));

  return (
    <GestureDetector {...detectorProps}>
      <View
        {...viewProps}
        onLayout={handleLayout}
        style={[styles.slider, controlProps.isDisabled && styles.disabled, style]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
        </View>
        {hasTicks && (
          <View style={styles.ticks}>
            {TICK_INDICES.map((index) => (
              <View key={index} style={[styles.tick, index % 4 === 0 && styles.majorTick]} />
            ))}
          </View>
        )}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  fill: { flex: 1 },
  ticks: {
    position: 'absolute',
    top: 32,
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  tick: { width: 1, height: 3, backgroundColor: colors.disabled },
  majorTick: { height: 6 },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surfaceLow,
    backgroundColor: colors.foreground,
  },
});
