import type { Point } from './point';

// Each function takes and returns points in ascending x, with at most one point per x.

/** Moves a point without letting it reach or pass a neighbour. */
export function movePoint(
  points: readonly Point[],
  index: number,
  target: Point,
  xStep: number,
): Point[] {
  const minX = (points[index - 1]?.x ?? -Infinity) + xStep;
  const maxX = (points[index + 1]?.x ?? Infinity) - xStep;
  return points.map((point, pointIndex) => {
    if (pointIndex !== index) return point;
    return { x: minX > maxX ? point.x : Math.min(maxX, Math.max(minX, target.x)), y: target.y };
  });
}

/** Continues a stroke from `start` to `end`, removing the points that it passes over. */
export function drawSegment(points: readonly Point[], start: Point, end: Point): Point[] {
  'worklet';
  const minX = Math.min(start.x, end.x);
  const maxX = Math.max(start.x, end.x);
  const keptPoints = points.filter(({ x }) => x < minX || x > maxX);
  const strokePoints = start.x === end.x ? [end] : [start, end];
  return [...keptPoints, ...strokePoints].sort((first, second) => first.x - second.x);
}

/** Adds `point`, replacing one at the same x. */
export function insertPoint(points: readonly Point[], point: Point): Point[] {
  return drawSegment(points, point, point);
}

/** The drawn line: level before the first point and after the last. */
export function tracePoints(points: readonly Point[], xMax: number): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return [];

  return [{ x: 0, y: first.y }, ...points, { x: Math.max(xMax, last.x), y: last.y }];
}

/** A point at half height, in the middle of the widest span that has none. */
export function findWidestGapPoint(points: readonly Point[], xMax: number, xStep: number): Point {
  const edges = [0, ...points.map(({ x }) => x), xMax];
  const gaps = edges.slice(1).map((end, index) => ({ start: edges[index] ?? 0, end }));
  const { start, end } = gaps.reduce((widest, gap) =>
    gap.end - gap.start > widest.end - widest.start ? gap : widest,
  );
  return { x: Math.round((start + end) / 2 / xStep) * xStep, y: 0.5 };
}
