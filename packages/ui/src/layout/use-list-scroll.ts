import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredSize } from '../foundation/use-measured-size';
import type { Span } from './reorder-geometry';

/** The list renders again only when it has scrolled this far. */
const CHUNK_HEIGHT = 128;
const OVERSCAN_HEIGHT = 2 * CHUNK_HEIGHT;

export interface ListScroll {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  viewportHeight: number;
  /** The part of the scroll view's content in which items are mounted. */
  mountedSpan: Span;
}

/** Spread scrollViewProps on the Animated.ScrollView whose direct child is a ReorderableList. */
export function useListScroll() {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const { height: windowHeight } = useWindowDimensions();
  const [size, onLayout] = useMeasuredSize();
  const viewportHeight = size.height || windowHeight;
  const [coarseOffset, setCoarseOffset] = useState(0);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset.y));
  useAnimatedReaction(
    () => Math.round(offset.get() / CHUNK_HEIGHT) * CHUNK_HEIGHT,
    (nextOffset, previousOffset) => {
      if (nextOffset !== previousOffset) scheduleOnRN(setCoarseOffset, nextOffset);
    },
  );

  const mountedSpan = {
    start: coarseOffset - OVERSCAN_HEIGHT,
    end: coarseOffset + viewportHeight + OVERSCAN_HEIGHT,
  };
  const scroll: ListScroll = { ref, offset, viewportHeight, mountedSpan };
  return { scroll, scrollViewProps: { ref, onScroll, onLayout } };
}
