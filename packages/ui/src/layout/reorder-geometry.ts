export interface Drag {
  fromIndex: number;
  toIndex: number;
  /** Of the item within the list: the touch's translation plus scrolledDistance. */
  distance: number;
  /** How far the list has scrolled by itself since the drag began. */
  scrolledDistance: number;
}

/** The index at which an item lands after a drag of `distance`. `extents` include the gap. */
export function findDropIndex(
  extents: readonly number[],
  fromIndex: number,
  distance: number,
): number {
  'worklet';
  const direction = distance < 0 ? -1 : 1;
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  let nextExtent = extents[index + direction];
  while (nextExtent !== undefined && remainingDistance > nextExtent / 2) {
    remainingDistance -= nextExtent;
    index += direction;
    nextExtent = extents[index + direction];
  }
  return index;
}

/** The direction in which the item at `index` moves to make room for the dragged item. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -1;
  if (index < fromIndex && index >= toIndex) return 1;
  return 0;
}

export interface Span {
  start: number;
  end: number;
}

export interface MountedItem {
  index: number;
  /** The extent of the unmounted items between this one and the previous mounted one. */
  leadingSpace: number;
}

/** The items that overlap `span`, and the one at `liftedIndex`, whose gesture must stay alive. */
export function listMountedItems(
  extents: readonly number[],
  span: Span,
  liftedIndex: number | null,
): { mountedItems: MountedItem[]; trailingSpace: number } {
  const mountedItems: MountedItem[] = [];
  let start = 0;
  let space = 0;
  for (const [index, extent] of extents.entries()) {
    const isMounted = index === liftedIndex || (start + extent > span.start && start < span.end);
    if (isMounted) mountedItems.push({ index, leadingSpace: space });
    space = isMounted ? 0 : space + extent;
    start += extent;
  }
  return { mountedItems, trailingSpace: space };
}

/** How far `item` reaches into a margin of `viewport`: from -1 at its start to 1 at its end. */
export function getEdgeOverlap(item: Span, viewport: Span, margin: number): number {
  'worklet';
  const startOverlap = Math.max(0, viewport.start + margin - item.start);
  const endOverlap = Math.max(0, item.end - (viewport.end - margin));
  return Math.max(-1, Math.min(1, (endOverlap - startOverlap) / margin));
}
