import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useAppSelector } from '@/store/hooks';
import { colors, gridSizes, radii } from '@polyrow/theme';
import type { Point, Size } from '@polyrow/ui';

import { getFieldFrame, type ColumnLayout } from '../../grid-layout';
import { useAutoScroll } from '../../hooks/useAutoScroll';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import type { GridScroll } from '../../hooks/useGridScroll';
import { selectCursor, selectHasSelection, selectValueFormat } from '../../selectors';

const { cursorBorderWidth } = gridSizes;
const CURSOR_PADDING = 4.5;

interface GridCursorProps {
  trackIndex: number;
  columns: ColumnLayout[];
  scroll: GridScroll;
  viewport: Size;
  hoverPoint: SharedValue<Point | null>;
}

/** The cursor and the pointer's highlight. Only this component renders when the cursor moves. */
export function GridCursor({ trackIndex, columns, scroll, viewport, hoverPoint }: GridCursorProps) {
  const metrics = useGridMetrics();
  const { rowHeight } = metrics;
  const cursor = useAppSelector(selectCursor);
  const column = columns[trackIndex];
  const hasSelection = useAppSelector(selectHasSelection);
  const { left, width } = getFieldFrame(metrics, cursor, useAppSelector(selectValueFormat));
  useAutoScroll(scroll, columns, trackIndex, viewport, left + width + CURSOR_PADDING);

  const hoverStyle = useAnimatedStyle(() => {
    const point = hoverPoint.get();
    const hovered = point && columns.find((other) => point.x < other.left + other.width);
    return {
      opacity: hovered ? 1 : 0,
      left: hovered?.left ?? 0,
      width: hovered?.width ?? 0,
      top: Math.floor((point?.y ?? 0) / rowHeight) * rowHeight,
    };
  });

  return (
    <>
      <Animated.View style={[styles.hover, { height: rowHeight }, hoverStyle]} />
      {column && !hasSelection && (
        <View
          testID="grid-cursor"
          style={[
            styles.cursor,
            {
              top: cursor.row * rowHeight,
              height: rowHeight,
              left: column.left + left - CURSOR_PADDING,
              width: width + 2 * CURSOR_PADDING,
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hover: {
    position: 'absolute',
    backgroundColor: colors.gridLine,
    pointerEvents: 'none',
  },
  cursor: {
    position: 'absolute',
    borderWidth: cursorBorderWidth,
    borderColor: colors.cursor,
    borderRadius: radii.cell,
    pointerEvents: 'none',
  },
});
