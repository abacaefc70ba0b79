import { drawSegment, findWidestGapPoint, movePoint } from '../graphs/breakpoint-edits';
import { findDropIndex } from '../layout/reorder-geometry';

const POINTS = [
  { x: 0, y: 0 },
  { x: 4, y: 0.5 },
  { x: 8, y: 1 },
];

it('a moved point stops one step before its neighbour', () => {
  expect(movePoint(POINTS, 1, { x: 20, y: 0.2 }, 1)[1]).toEqual({ x: 7, y: 0.2 });
});

it('a backward stroke replaces the points that it passes over', () => {
  const points = drawSegment(POINTS, { x: 6, y: 0.1 }, { x: 2, y: 0.9 });
  expect(points.map(({ x }) => x)).toEqual([0, 2, 6, 8]);
});

it.each([
  [49, 0],
  [51, 1],
  [126, 2],
  [999, 2],
  [-999, 0],
])('an item dragged by %d points lands at index %d', (distance, expectedIndex) => {
  expect(findDropIndex([50, 100, 50], 0, distance)).toBe(expectedIndex);
});

it('a point added without a touch goes in the middle of the widest gap', () => {
  expect(findWidestGapPoint(POINTS, 16, 1)).toEqual({ x: 12, y: 0.5 });
});
