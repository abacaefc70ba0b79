import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from '@polyrow/ui';

import type { ColumnLayout } from '../grid-layout';

/** Positions a column or its header, and animates the widening of the selected track. */
export function useColumnStyle({ left, width }: ColumnLayout) {
  return useAnimatedStyle(() => ({
    left: withTiming(left, timings.transition),
    width: withTiming(width, timings.transition),
  }));
}
