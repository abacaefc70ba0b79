import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from '@polyrow/ui';

import type { ColumnLayout } from '../grid-layout';

/** Positions a column or its header, and animates the widening of the selected track. */
export function useColumnStyle({ left, width }: ColumnLayout) {
  return useAnimatedStyle(() => ({
    // Unlike left, a transform moves the other columns without a layout.
    transform: [{ translateX: withTiming(left, timings.transition) }],
    width: withTiming(width, timings.transition),
  }));
}
