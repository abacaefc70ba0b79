import { StyleSheet, View } from 'react-native';

import { formatRow } from '@/features/tracker/value-format';

import { spacing } from '@polyrow/theme';
import { IconButton, LabelButton, NumberStepper, type ChangeBoundaryProps } from '@polyrow/ui';

import { addPoint, deleteSelectedPoint, shiftSelectedPoint, type LanePoints } from '../lane-points';

interface PointControlsProps extends ChangeBoundaryProps {
  lane: LanePoints;
  formatY: (y: number) => string;
}

/** Reads out the selected point, and moves it without a drag. */
export function PointControls({ lane, formatY, ...gestureProps }: PointControlsProps) {
  const { points, selectedIndex, rowCount, valueStep } = lane;
  const point = points[selectedIndex];
  if (point === undefined) {
    return (
      <View style={styles.controls}>
        <LabelButton
          label="Add a point"
          icon="add"
          variant="tonal"
          onPress={() => addPoint(lane)}
        />
      </View>
    );
  }

  return (
    <View style={styles.controls}>
      <NumberStepper
        label="Row"
        accessibilityLabel="Point row"
        value={point.x}
        valueText={formatRow(point.x)}
        min={(points[selectedIndex - 1]?.x ?? -1) + 1}
        max={(points[selectedIndex + 1]?.x ?? rowCount) - 1}
        onChange={(x) => shiftSelectedPoint(lane, { x: x - point.x, y: 0 })}
        {...gestureProps}
      />
      <NumberStepper
        label="Value"
        accessibilityLabel="Point value"
        value={point.y}
        valueText={formatY(point.y)}
        min={0}
        max={1}
        step={valueStep}
        onChange={(y) => shiftSelectedPoint(lane, { x: 0, y: y - point.y })}
        {...gestureProps}
        style={styles.value}
      />
      <IconButton
        icon="backspace-outline"
        label="Delete point"
        onPress={() => deleteSelectedPoint(lane)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexBasis: 300, flexDirection: 'row', gap: spacing.xs },
  value: { flex: 1, maxWidth: 200 },
});
