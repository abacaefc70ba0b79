import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { clampValue } from '@polyrow/project';
import { colors, radii, spacing, withOpacity } from '@polyrow/theme';
import {
  AppText,
  Card,
  commitChange,
  getAdjustableProps,
  useDenseTextScale,
  useLayoutClass,
  useMeasuredSize,
  type ChangeBoundaryProps,
  type Direction,
  type Point,
} from '@polyrow/ui';

import { drawBars, getTopFraction, snapToScale, type BarScale } from '../table-bars';

const PLOT_HEIGHTS = { compact: 144, short: 96, wide: 192 };
const PLOT_MARGIN = spacing.sm;
const CAP_HEIGHT = 4;
const MIN_NUMBERED_WIDTH = 24;
const SPARSE_NUMBER_INTERVAL = 4;

interface TableGraphProps extends ChangeBoundaryProps {
  scale: BarScale;
  values: readonly number[];
  /** From 0 to 1 for each bar: a quiet step is dimmer. */
  opacities: readonly number[];
  color: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
  onChange: (values: number[]) => void;
}

/** One bar per step. A tap selects a step, and a drag draws across the bars. */
export function TableGraph(props: TableGraphProps) {
  const { scale, values, opacities, color, selectedIndex, onSelect, onChange } = props;
  const [{ width }, onLayout] = useMeasuredSize();
  const plotHeight = PLOT_HEIGHTS[useLayoutClass()];
  const isCrowded = width / values.length < MIN_NUMBERED_WIDTH * useDenseTextScale();
  // The stroke keeps its own values, because the prop lags behind the touch.
  const stroke = useSharedValue({ values, index: 0 });

  const getTop = (value: number) => PLOT_MARGIN + getTopFraction(scale, value) * plotHeight;
  const findIndexAt = (x: number) =>
    clampValue(Math.floor((x / width) * values.length), 0, values.length - 1);

  function drawTo({ x, y }: Point) {
    const index = findIndexAt(x);
    const value = scale.max - ((y - PLOT_MARGIN) / plotHeight) * (scale.max - scale.min);
    const previous = stroke.get();
    const nextValues = drawBars(previous.values, previous.index, index, snapToScale(scale, value));
    stroke.set({ values: nextValues, index });
    onSelect(index);
    onChange(nextValues);
  }

  function adjustBar(index: number, value: number, direction: Direction) {
    const nextValue = snapToScale(scale, value + direction * scale.step);
    onSelect(index);
    commitChange(props, () => onChange(drawBars(values, index, index, nextValue)));
  }

  const drag = Gesture.Pan()
    .withTestId('table-draw')
    .runOnJS(true)
    .minDistance(3)
    .onStart(({ x }) => {
      stroke.set({ values, index: findIndexAt(x) });
      props.onChangeStart?.();
    })
    .onUpdate(drawTo)
    .onEnd(() => props.onChangeEnd?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSelect(findIndexAt(x)));

  return (
    <Card variant="inset" style={styles.card}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View testID="table-graph" onLayout={onLayout} style={styles.columns} collapsable={false}>
          <View style={[styles.zeroLine, { top: getTop(0) }]} />
          {values.map((value, index) => {
            const isSelected = index === selectedIndex;
            const hasNumber = !isCrowded || isSelected || index % SPARSE_NUMBER_INTERVAL === 0;
            const opacity = opacities[index] ?? 1;
            const stemStyle = {
              top: Math.min(getTop(value), getTop(0)),
              height: Math.abs(getTop(value) - getTop(0)),
              backgroundColor: withOpacity(color, 0.35 * opacity),
            };
            const capStyle = {
              top: getTop(value) - CAP_HEIGHT / 2,
              backgroundColor: isSelected ? colors.cursor : withOpacity(color, opacity),
            };
            return (
              <View
                key={index}
                {...getAdjustableProps(
                  `Step ${index + 1} ${scale.label.toLowerCase()}`,
                  scale.formatValue(value),
                  (direction) => adjustBar(index, value, direction),
                )}
                style={[
                  styles.column,
                  { paddingTop: plotHeight + 2 * PLOT_MARGIN },
                  isSelected && styles.selectedColumn,
                ]}
              >
                <View style={[styles.bar, stemStyle]} />
                <View style={[styles.bar, styles.cap, capStyle]} />
                <AppText variant="rowNumber" tone={isSelected ? 'default' : 'subtle'} isDense>
                  {hasNumber && index + 1}
                </AppText>
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  columns: { flexDirection: 'row' },
  zeroLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.outlineStrong,
  },
  column: { flex: 1, alignItems: 'center', paddingBottom: spacing.xxs, borderRadius: radii.cell },
  selectedColumn: { backgroundColor: colors.outline },
  bar: { position: 'absolute', left: '12%', right: '12%' },
  cap: { height: CAP_HEIGHT, borderRadius: radii.pill },
});
