import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { findDropIndex, getEdgeOverlap, type Drag } from './reorder-geometry';
import type { ListScroll } from './use-list-scroll';

const EDGE_MARGIN = 48;
const MAX_POINTS_PER_MS = 0.8;

interface DragAutoScrollProps {
  scroll: ListScroll;
  drag: SharedValue<Drag | null>;
  extents: readonly number[];
  /** The list's position in the scroll view's content. */
  listTop: number;
  liftedIndex: number;
}

function sumExtents(extents: readonly number[]): number {
  return extents.reduce((total, extent) => total + extent, 0);
}

/** Scrolls while the lifted item is near an edge. It runs every frame: mount it only in a drag. */
export function DragAutoScroll(props: DragAutoScrollProps) {
  const { drag, extents, listTop, liftedIndex } = props;
  const { ref, offset, viewportHeight } = props.scroll;
  const startOffset = useSharedValue<number | null>(null);
  const restingTop = listTop + sumExtents(extents.slice(0, liftedIndex));
  const itemExtent = extents[liftedIndex] ?? 0;
  const maxOffset = Math.max(0, listTop + sumExtents(extents) - viewportHeight);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (current === null) return;
    const initialOffset = startOffset.get() ?? offset.get();
    startOffset.set(initialOffset);
    const start = initialOffset + current.scrolledDistance;
    const top = restingTop + current.distance;
    const overlap = getEdgeOverlap(
      { start: top, end: top + itemExtent },
      { start, end: start + viewportHeight },
      EDGE_MARGIN,
    );
    const requestedStep = overlap * MAX_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    const step = clamp(requestedStep, Math.min(0, -start), Math.max(0, maxOffset - start));
    if (step === 0) return;
    scrollTo(ref, 0, start + step, false);
    const distance = current.distance + step;
    drag.set({
      fromIndex: current.fromIndex,
      toIndex: findDropIndex(extents, current.fromIndex, distance),
      distance,
      scrolledDistance: current.scrolledDistance + step,
    });
  });
  return null;
}
