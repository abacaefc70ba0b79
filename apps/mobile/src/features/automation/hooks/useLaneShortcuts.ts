import { useIsFocused } from '@react-navigation/native';

import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { clampValue } from '@polyrow/project';
import { findWidestGapPoint, insertPoint, type Direction } from '@polyrow/ui';

import { deleteSelectedPoint, shiftSelectedPoint, type LanePoints } from '../lane-points';

/** Every key has a modifier, because the plain arrows belong to the page's knobs. */
export function useLaneShortcuts(lane: LanePoints, onSelect: (index: number) => void): void {
  const { points, selectedIndex, rowCount, valueStep } = lane;

  const selectNeighbor = (direction: Direction) =>
    onSelect(clampValue(selectedIndex + direction, 0, Math.max(0, points.length - 1)));

  function addPoint() {
    const point = findWidestGapPoint(points, rowCount - 1, 1);
    const nextPoints = insertPoint(points, point);
    lane.onChange(nextPoints);
    onSelect(nextPoints.indexOf(point));
  }

  useShortcutHandlers(
    {
      selectLeft: () => selectNeighbor(-1),
      selectRight: () => selectNeighbor(1),
      decreaseValue: () => shiftSelectedPoint(lane, { x: -1, y: 0 }),
      increaseValue: () => shiftSelectedPoint(lane, { x: 1, y: 0 }),
      transposeUp: () => shiftSelectedPoint(lane, { x: 0, y: valueStep }),
      transposeDown: () => shiftSelectedPoint(lane, { x: 0, y: -valueStep }),
      insertRow: addPoint,
      deleteRow: () => deleteSelectedPoint(lane),
    },
    useIsFocused(),
  );
}
