export interface Point {
  x: number;
  y: number;
}

/** The index of the point nearest to `target`, or -1 when none is within `maxDistance`. */
export function findNearestPoint(
  points: readonly Point[],
  target: Point,
  maxDistance: number,
): number {
  'worklet';
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, y - target.y));
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= maxDistance ? distances.indexOf(nearestDistance) : -1;
}

export function buildPolylinePath(points: readonly Point[]): string {
  'worklet';
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
