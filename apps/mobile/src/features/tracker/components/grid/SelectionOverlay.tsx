import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, radii, sizes } from '@polyrow/theme';
import type { Point } from '@polyrow/ui';

import { dragSelection } from '../../commands/pointer-commands';
import { findCellAt, type ColumnLayout } from '../../grid-layout';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import type { GridScroll } from '../../hooks/useGridScroll';
import { selectSelectionBounds } from '../../selectors';
import { selectionChanged, type GridSelection } from '../../tracker-slice';

const HANDLE_SIZE = 15;

interface SelectionOverlayProps {
  columns: ColumnLayout[];
  rowCount: number;
  scroll: GridScroll;
}

interface SelectionHandleProps extends SelectionOverlayProps {
  corner: Point;
  /** 1 for the top left corner and -1 for the bottom right. */
  inwardSign: 1 | -1;
  /** The selection with this handle's corner as its head. */
  selection: GridSelection;
}

function SelectionHandle(props: SelectionHandleProps) {
  const { columns, rowCount, corner, inwardSign, selection } = props;
  const { offsetX, offsetY } = props.scroll;
  const metrics = useGridMetrics();
  const dispatch = useAppDispatch();
  // Relative to the viewport, because the grid may scroll during the drag.
  const grabPoint = useSharedValue<Point>(corner);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart(() => {
      // The handle points inside its corner, so that grabbing it selects the same cell.
      const inset = (inwardSign * metrics.rowHeight) / 2;
      grabPoint.set({ x: corner.x + inset - offsetX.get(), y: corner.y + inset - offsetY.get() });
      dispatch(selectionChanged(selection));
    })
    .onUpdate(({ translationX, translationY }) => {
      const x = grabPoint.get().x + translationX + offsetX.get();
      const y = grabPoint.get().y + translationY + offsetY.get();
      dispatch(dragSelection(findCellAt(metrics, columns, rowCount, x, y)));
    });

  const left = Math.max(corner.x, HANDLE_SIZE / 2) - sizes.touchTarget / 2;
  const top = Math.max(corner.y, HANDLE_SIZE / 2) - sizes.touchTarget / 2;
  return (
    <GestureDetector gesture={drag}>
      <View
        testID={inwardSign === 1 ? 'selection-start' : 'selection-end'}
        style={[styles.handleTarget, { left, top }]}
      >
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

export function SelectionOverlay(props: SelectionOverlayProps) {
  const { rowHeight } = useGridMetrics();
  const bounds = useAppSelector(selectSelectionBounds);
  const firstColumn = bounds && props.columns[bounds.firstTrackIndex];
  const lastColumn = bounds && props.columns[bounds.lastTrackIndex];
  if (!bounds || !firstColumn || !lastColumn) return null;

  const first = { trackIndex: bounds.firstTrackIndex, row: bounds.firstRow };
  const last = { trackIndex: bounds.lastTrackIndex, row: bounds.lastRow };
  const start = { x: firstColumn.left, y: first.row * rowHeight };
  const end = { x: lastColumn.left + lastColumn.width, y: (last.row + 1) * rowHeight };
  return (
    <>
      <View
        style={[
          styles.selection,
          { left: start.x, top: start.y, width: end.x - start.x, height: end.y - start.y },
        ]}
      />
      <SelectionHandle
        {...props}
        corner={start}
        inwardSign={1}
        selection={{ anchor: last, head: first }}
      />
      <SelectionHandle
        {...props}
        corner={end}
        inwardSign={-1}
        selection={{ anchor: first, head: last }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    backgroundColor: colors.selectionFill,
    borderWidth: 1,
    borderColor: colors.cursor,
    borderRadius: 4,
    pointerEvents: 'none',
  },
  handleTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.cursor,
  },
});
