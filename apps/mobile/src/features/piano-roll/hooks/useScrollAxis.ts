import { useState } from 'react';
import Animated, {
  cancelAnimation,
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The roll renders again only when it has scrolled this far. */
const CHUNK_SIZE = 160;
const OVERSCAN = 1.5 * CHUNK_SIZE;

/**
 * One axis of the roll. Its ScrollView serves the wheel and screen readers; gestures scroll it
 * through the returned worklets, so that a finger can pan both axes at once.
 */
export function useScrollAxis(axis: 'x' | 'y', viewportSize: number, contentSize: number) {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const flingOffset = useSharedValue(0);
  const [coarseOffset, setCoarseOffset] = useState(0);
  const maxOffset = Math.max(0, contentSize - viewportSize);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset[axis]));

  const scrollToOffset = (target: number) => {
    'worklet';
    const nextOffset = clamp(target, 0, maxOffset);
    offset.set(nextOffset);
    scrollTo(ref, axis === 'x' ? nextOffset : 0, axis === 'y' ? nextOffset : 0, false);
  };

  const startFling = (velocity: number) => {
    'worklet';
    flingOffset.set(offset.get());
    flingOffset.set(withDecay({ velocity, clamp: [0, maxOffset] }));
  };

  const stopFling = () => {
    'worklet';
    cancelAnimation(flingOffset);
  };

  /** How far position lies before (negative) or after (positive) the viewport. */
  const getOverflow = (position: number) => {
    'worklet';
    return position - clamp(position, offset.get(), offset.get() + viewportSize);
  };

  useAnimatedReaction(
    () => flingOffset.get(),
    (target, previousTarget) => {
      if (previousTarget !== null && target !== previousTarget) scrollToOffset(target);
    },
  );
  useAnimatedReaction(
    () => Math.round(offset.get() / CHUNK_SIZE) * CHUNK_SIZE,
    (chunkOffset, previousOffset) => {
      if (chunkOffset !== previousOffset) scheduleOnRN(setCoarseOffset, chunkOffset);
    },
  );

  const windowStart = Math.max(0, Math.min(coarseOffset, maxOffset) - OVERSCAN);
  const windowEnd = Math.min(contentSize, coarseOffset + viewportSize + OVERSCAN);
  return {
    scrollViewProps: { ref, onScroll },
    /** Safe to capture in a worklet. */
    controls: { offset, viewportSize, scrollToOffset, startFling, stopFling, getOverflow },
    windowStart,
    windowSize: windowEnd - windowStart,
  };
}

export type ScrollControls = ReturnType<typeof useScrollAxis>['controls'];
