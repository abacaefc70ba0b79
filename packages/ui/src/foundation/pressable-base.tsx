import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@polyrow/theme';

import { triggerHaptic, type HapticKind } from './haptics';
import { timings } from './timing';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.4;
const PRESSED_DIMMING = 0.25;
const HOVER_PROGRESS = 0.4;

export interface AvailabilityProps {
  /** Dims the control and ignores presses. */
  isDisabled?: boolean;
  /** Dims the control but still calls `onPress`, so that the caller can explain the limit. */
  isAtLimit?: boolean;
}

export interface PressableBaseProps
  extends Omit<PressableProps, 'style' | 'children' | 'disabled'>, AvailabilityProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind | 'none';
  /** False for full-width rows, which only dim. */
  hasPressScale?: boolean;
  /** False for a control that draws its own disabled state. */
  isDimmedWhenDisabled?: boolean;
}

export function PressableBase({
  isDisabled = false,
  isAtLimit = false,
  haptic = 'impact',
  hasPressScale = true,
  isDimmedWhenDisabled = true,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableBaseProps) {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const hoverProgress = useSharedValue(0);
  const scaleRange = hasPressScale && !isMotionReduced ? 1 - motion.pressScale : 0;
  const restingOpacity = (isDisabled && isDimmedWhenDisabled) || isAtLimit ? DISABLED_OPACITY : 1;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity:
      restingOpacity * (1 - PRESSED_DIMMING * Math.max(pressProgress.get(), hoverProgress.get())),
    transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
  }));

  return (
    <ScalingPressable
      role="button"
      accessibilityHint={isAtLimit ? 'Unavailable. Activate to find out why.' : undefined}
      delayLongPress={motion.longPressMs}
      {...pressableProps}
      disabled={isDisabled}
      style={[style, feedbackStyle]}
      onHoverIn={() => hoverProgress.set(withTiming(HOVER_PROGRESS, timings.press))}
      onHoverOut={() => hoverProgress.set(withTiming(0, timings.press))}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, timings.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, timings.press));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        // At a limit, the caller's warning toast supplies the haptic.
        if (haptic !== 'none' && !isAtLimit) triggerHaptic(haptic);
        onPress?.(event);
      }}
    />
  );
}
