import { useState } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { gridSizes } from '@polyrow/theme';

import { useGridMetrics } from './useGridMetrics';

/** The grid renders again only when it has scrolled this far. */
export const ROW_CHUNK_SIZE = 8;

const CHUNK_WIDTH = gridSizes.trackWidth;

export function useGridScroll() {
  const chunkHeight = ROW_CHUNK_SIZE * useGridMetrics().rowHeight;
  const verticalRef = useAnimatedRef<Animated.ScrollView>();
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  /** Set when the user scrolls or edits, so that the playhead does not take the view away. */
  const isFollowSuspended = useSharedValue(false);
  const [coarseX, setCoarseX] = useState(0);
  const [coarseRow, setCoarseRow] = useState(0);

  const onHorizontalScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    offsetX.set(contentOffset.x);
  });
  const onVerticalScroll = useAnimatedScrollHandler({
    onScroll: ({ contentOffset }) => offsetY.set(contentOffset.y),
    onBeginDrag: () => isFollowSuspended.set(true),
  });

  useAnimatedReaction(
    () => Math.round(offsetX.get() / CHUNK_WIDTH) * CHUNK_WIDTH,
    (x, previousX) => {
      if (x !== previousX) scheduleOnRN(setCoarseX, x);
    },
  );
  useAnimatedReaction(
    () => Math.round(offsetY.get() / chunkHeight) * ROW_CHUNK_SIZE,
    (row, previousRow) => {
      if (row !== previousRow) scheduleOnRN(setCoarseRow, row);
    },
  );

  return {
    scroll: { verticalRef, horizontalRef, offsetX, offsetY, isFollowSuspended },
    onHorizontalScroll,
    onVerticalScroll,
    coarseX,
    coarseRow,
  };
}

export type GridScroll = ReturnType<typeof useGridScroll>['scroll'];
