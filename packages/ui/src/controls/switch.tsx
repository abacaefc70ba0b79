import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, sizes } from '@polyrow/theme';

import { PressableBase, type AvailabilityProps } from '../foundation/pressable-base';
import { timings } from '../foundation/timing';

const THUMB_TRAVEL = 18;

export interface SwitchProps extends AvailabilityProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange, ...availability }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, timings.transition) }],
  }));
  return (
    <PressableBase
      {...availability}
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.surfaceSelected },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.foregroundMuted,
  },
  activeThumb: { backgroundColor: colors.cursor },
});
