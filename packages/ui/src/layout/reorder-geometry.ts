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
