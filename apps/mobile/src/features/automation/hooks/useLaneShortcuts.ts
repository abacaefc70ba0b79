import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { clampValue } from '@polyrow/project';
import type { Direction } from '@polyrow/ui';

import { addPoint, deleteSelectedPoint, shiftSelectedPoint, type LanePoints } from '../lane-points';

/** Every key has a modifier, because the plain arrows belong to the page's knobs. */
export function useLaneShortcuts(lane: LanePoints): void {
  const { points, selectedIndex, valueStep, onSelect } = lane;

  const selectNeighbor = (direction: Direction) =>
    onSelect(clampValue(selectedIndex + direction, 0, Math.max(0, points.length - 1)));

  useShortcutHandlers(
    {
      selectLeft: () => selectNeighbor(-1),
      selectRight: () => selectNeighbor(1),
      decreaseValue: () => shiftSelectedPoint(lane, { x: -1, y: 0 }),
      increaseValue: () => shiftSelectedPoint(lane, { x: 1, y: 0 }),
      transposeUp: () => shiftSelectedPoint(lane, { x: 0, y: valueStep }),
      transposeDown: () => shiftSelectedPoint(lane, { x: 0, y: -valueStep }),
      insertRow: () => addPoint(lane),
      deleteRow: () => deleteSelectedPoint(lane),
    },
    useIsScreenVisible(),
  );
}
