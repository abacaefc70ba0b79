import { Platform } from 'react-native';
import { Gesture, MouseButton, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { motion } from '@polyrow/theme';
import { triggerHaptic, type Point } from '@polyrow/ui';

import {
  dragSelection,
  NOTE_FIELD,
  openToolsAt,
  startSelection,
  tapCell,
} from '../commands/pointer-commands';
import { findCellAt, findFieldAt, getColumnsWidth, type ColumnLayout } from '../grid-layout';
import { useGridMetrics } from './useGridMetrics';

const TAP_SLOP = 12;
const POINTER_DRAG_DISTANCE = 6;

/** One gesture for the whole grid, which finds the cell from the position of the touch. */
export function useGridGesture(columns: ColumnLayout[], rowCount: number) {
  const metrics = useGridMetrics();
  const dispatch = useAppDispatch();
  const { isSecondaryPress } = useServices();
  const hoverPoint = useSharedValue<Point | null>(null);

  function locatePoint(x: number, y: number) {
    const cell = findCellAt(metrics, columns, rowCount, x, y);
    const column = columns[cell.trackIndex];
    const isInColumn = column !== undefined && x < getColumnsWidth(columns);
    return { cell, field: isInColumn ? findFieldAt(metrics, column, x) : NOTE_FIELD };
  }

  function startSelectionAt(x: number, y: number) {
    triggerHaptic('selection');
    dispatch(startSelection(locatePoint(x, y).cell));
  }

  function dragSelectionTo(x: number, y: number) {
    dispatch(dragSelection(locatePoint(x, y).cell));
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y, pointerType }) => {
      const { cell, field } = locatePoint(x, y);
      if (isSecondaryPress()) dispatch(openToolsAt(cell, field));
      else dispatch(tapCell(cell, field, pointerType === PointerType.MOUSE));
    });

  const secondaryClick = Gesture.Tap()
    // On iOS, Gesture Handler reports every button as a tap.
    .enabled(Platform.OS !== 'ios')
    .runOnJS(true)
    .mouseButton(MouseButton.RIGHT)
    .onStart(({ x, y, pointerType }) => {
      const { cell, field } = locatePoint(x, y);
      if (pointerType === PointerType.MOUSE) dispatch(openToolsAt(cell, field));
    });

  const longPressDrag = Gesture.Pan()
    .withTestId('grid-long-press')
    .runOnJS(true)
    .activateAfterLongPress(motion.longPressMs)
    .onStart(({ x, y }) => startSelectionAt(x, y))
    .onUpdate(({ x, y }) => dragSelectionTo(x, y));

  const dragOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const pointerDrag = Gesture.Pan()
    .minDistance(POINTER_DRAG_DISTANCE)
    .onTouchesDown(({ pointerType }, manager) => {
      if (pointerType !== PointerType.MOUSE) manager.fail();
    })
    .onBegin(({ x, y }) => dragOrigin.set({ x, y }))
    .onStart(() => scheduleOnRN(startSelectionAt, dragOrigin.get().x, dragOrigin.get().y))
    .onUpdate(({ x, y }) => scheduleOnRN(dragSelectionTo, x, y));

  const hover = Gesture.Hover()
    .onUpdate(({ x, y }) => hoverPoint.set({ x, y }))
    .onFinalize(() => hoverPoint.set(null));

  const gesture = Gesture.Simultaneous(
    Gesture.Race(longPressDrag, pointerDrag, Gesture.Simultaneous(tap, secondaryClick)),
    hover,
  );
  return { gesture, hoverPoint };
}
