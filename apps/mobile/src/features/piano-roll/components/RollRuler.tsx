import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { G, Line, Rect } from 'react-native-svg';

import { selectCurrentPattern } from '@/features/selection/selectors';
import { moveCursorByRows, moveCursorToRow } from '@/features/tracker/commands/cursor-commands';
import { selectCursorRow } from '@/features/tracker/selectors';
import { formatRow } from '@/features/tracker/value-format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, spacing, withOpacity } from '@polyrow/theme';
import { AppText, getAdjustableProps, Icon } from '@polyrow/ui';

import { listRowsIn, type Rectangle, type RollGeometry } from '../geometry';
import type { ScrollControls } from '../hooks/useScrollAxis';
import { AreaSvg, SvgLabel } from './AreaSvg';
import { TimelineStrip } from './TimelineStrip';

export const RULER_HEIGHT = 24;
const MIN_LABEL_SPACING = 40;

interface RollRulerProps {
  geometry: RollGeometry;
  area: Rectangle;
  color: string;
  horizontal: ScrollControls;
}

/** Row numbers. A drag scrolls with any tool; a tap places the cursor. */
export function RollRuler({ geometry, area, color, horizontal }: RollRulerProps) {
  const dispatch = useAppDispatch();
  const rowsPerBeat = useAppSelector((state) => selectCurrentPattern(state).rowsPerBeat);
  const cursorRow = useAppSelector(selectCursorRow);
  const { rowWidth, lengthRows } = geometry;
  const doublingCount = Math.ceil(Math.log2(MIN_LABEL_SPACING / (rowsPerBeat * rowWidth)));
  const labelInterval = rowsPerBeat * 2 ** Math.max(0, doublingCount);

  const pan = Gesture.Pan()
    .onBegin(() => horizontal.stopFling())
    .onChange(({ changeX }) => horizontal.scrollToOffset(horizontal.offset.get() - changeX))
    .onEnd(({ velocityX }) => horizontal.startFling(-velocityX));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) =>
      dispatch(moveCursorToRow(Math.floor((horizontal.offset.get() + x) / rowWidth))),
    );

  return (
    <TimelineStrip
      {...getAdjustableProps('Cursor', `Row ${cursorRow}`, (direction) =>
        dispatch(moveCursorByRows(direction)),
      )}
      gesture={Gesture.Race(pan, tap)}
      scrollOffset={horizontal.offset}
      contentWidth={geometry.width}
    >
      <AreaSvg area={{ ...area, y: 0, height: RULER_HEIGHT }}>
        {listRowsIn(geometry, area)
          .filter((row) => row % labelInterval === 0)
          .map((row) => (
            <G key={row} transform={`translate(${row * rowWidth})`}>
              <Line y1={4} y2={RULER_HEIGHT} stroke={colors.outlineStrong} />
              <SvgLabel
                variant="rowNumber"
                textScale={geometry.textScale}
                x={5}
                y={15}
                fill={colors.foregroundMuted}
              >
                {formatRow(row)}
              </SvgLabel>
            </G>
          ))}
        <Rect
          x={cursorRow * rowWidth}
          y={RULER_HEIGHT - 2}
          width={rowWidth}
          height={2}
          fill={colors.cursor}
        />
      </AreaSvg>
      <View
        style={[
          styles.endLabel,
          { left: lengthRows * rowWidth - 0.75, borderLeftColor: withOpacity(color, 0.7) },
        ]}
      >
        <AppText variant="rowNumber" tone="muted" isDense>
          {lengthRows}
        </AppText>
        <Icon name="repeat" size={14} color={color} />
      </View>
    </TimelineStrip>
  );
}

const styles = StyleSheet.create({
  endLabel: {
    position: 'absolute',
    height: RULER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    borderLeftWidth: 1.5,
    backgroundColor: colors.surfaceLow,
  },
});
