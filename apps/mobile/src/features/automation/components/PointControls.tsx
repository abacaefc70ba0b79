import { StyleSheet, View } from 'react-native';

import { formatRow } from '@/features/tracker/value-format';
import type { ParameterDefinition } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  commitChange,
  IconButton,
  NumberStepper,
  type ChangeBoundaryProps,
  type Point,
} from '@polyrow/ui';

const CONTINUOUS_STEP = 0.01;

interface PointControlsProps extends ChangeBoundaryProps {
  points: readonly Point[];
  selectedIndex: number;
  rowCount: number;
  definition: ParameterDefinition;
  formatY: (y: number) => string;
  onChange: (points: Point[]) => void;
}

/** Reads out the selected point, and moves it without a drag. */
export function PointControls(props: PointControlsProps) {
  const { points, selectedIndex, rowCount, definition, formatY, onChange, ...gestureProps } = props;
  const point = points[selectedIndex];
  if (point === undefined) return null;

  const changePoint = (fields: Partial<Point>) =>
    onChange(points.map((other) => (other === point ? { ...point, ...fields } : other)));
  const deletePoint = () =>
    commitChange(gestureProps, () => onChange(points.filter((other) => other !== point)));

  return (
    <View style={styles.controls}>
      <NumberStepper
        label="Row"
        accessibilityLabel="Point row"
        value={point.x}
        valueText={formatRow(point.x)}
        min={(points[selectedIndex - 1]?.x ?? -1) + 1}
        max={(points[selectedIndex + 1]?.x ?? rowCount) - 1}
        onChange={(x) => changePoint({ x })}
        {...gestureProps}
      />
      <NumberStepper
        label="Value"
        accessibilityLabel="Point value"
        value={point.y}
        valueText={formatY(point.y)}
        min={0}
        max={1}
        step={
          definition.curve === 'stepped' ? 1 / (definition.max - definition.min) : CONTINUOUS_STEP
        }
        onChange={(y) => changePoint({ y })}
        {...gestureProps}
        style={styles.value}
      />
      <IconButton icon="backspace-outline" label="Delete point" onPress={deletePoint} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexBasis: 300, flexDirection: 'row', gap: spacing.xs },
  value: { flex: 1 },
});
