import { getEdgeOverlap, listMountedItems } from '../layout/reorder-geometry';

const EXTENTS = [10, 10, 10, 10, 10];

describe('listMountedItems', () => {
  it('replaces the items outside the span with space', () => {
    expect(listMountedItems(EXTENTS, { start: 25, end: 30 }, null)).toEqual({
      mountedItems: [{ index: 2, leadingSpace: 20 }],
      trailingSpace: 20,
    });
  });

  it('keeps the lifted item outside the span', () => {
    expect(listMountedItems(EXTENTS, { start: 40, end: 50 }, 0).mountedItems).toEqual([
      { index: 0, leadingSpace: 0 },
      { index: 4, leadingSpace: 30 },
    ]);
  });
});

it.each([
  [-50, -1],
  [10, -0.5],
  [45, 0],
  [80, 0.5],
])('getEdgeOverlap of an item at %d is %d', (start, expectedOverlap) => {
  expect(getEdgeOverlap({ start, end: start + 10 }, { start: 0, end: 100 }, 20)).toBe(
    expectedOverlap,
  );
});
