import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue, LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { NumberStepper, SegmentedControl, type ChangeBoundaryProps } from '@polyrow/ui';

import { drawBars, type BarScale } from '../table-bars';
import { VELOCITY_SCALE } from '../table-scales';
import { TableGraph } from './TableGraph';

const MIN_BAR_OPACITY = 0.3;

/** An entry of a groove or a note table: value is a row offset or a transposition. */
export interface TableEntry {
  value: number;
  velocityScale: number;
}

interface TableEntriesEditorProps extends ChangeBoundaryProps {
  entries: readonly TableEntry[];
  valueScale: BarScale;
  color: string;
  onChange: (entries: TableEntry[]) => void;
}

export function TableEntriesEditor(props: TableEntriesEditorProps) {
  const { entries, valueScale, color, onChange, ...gestureProps } = props;
  const [field, setField] = useState<keyof TableEntry>('value');
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.min(requestedIndex, entries.length - 1);
  const scale = field === 'value' ? valueScale : VELOCITY_SCALE;
  const values = entries.map((entry) => entry[field]);
  const selectedValue = values[selectedIndex] ?? 0;

  const changeValues = (nextValues: number[]) =>
    onChange(entries.map((entry, index) => ({ ...entry, [field]: nextValues[index] })));
  const changeEntryCount = (length: number) =>
    onChange(
      Array.from({ length }, (_, index) => entries[index] ?? { value: 0, velocityScale: 1 }),
    );

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label="Shown values"
          options={[
            { value: 'value', label: valueScale.label },
            { value: 'velocityScale', label: VELOCITY_SCALE.label },
          ]}
          value={field}
          onChange={setField}
          style={styles.mainControl}
        />
        <NumberStepper
          label="Steps"
          value={entries.length}
          min={1}
          max={LIMITS.tableEntryCount}
          onChange={changeEntryCount}
          {...gestureProps}
          style={styles.countStepper}
        />
      </View>
      <TableGraph
        scale={scale}
        values={values}
        opacities={entries.map(({ velocityScale }) =>
          clampValue(velocityScale, MIN_BAR_OPACITY, 1),
        )}
        color={color}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
        onChange={changeValues}
        {...gestureProps}
      />
      <View style={styles.row}>
        <NumberStepper
          label="Step"
          accessibilityLabel="Selected step"
          value={selectedIndex + 1}
          min={1}
          max={entries.length}
          onChange={(number) => setRequestedIndex(number - 1)}
          style={styles.countStepper}
        />
        <NumberStepper
          label={scale.label}
          value={selectedValue}
          valueText={scale.formatValue(selectedValue)}
          min={scale.min}
          max={scale.max}
          step={scale.step}
          onChange={(value) => changeValues(drawBars(values, selectedIndex, selectedIndex, value))}
          {...gestureProps}
          style={styles.mainControl}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainControl: { flex: 1 },
  countStepper: { width: '38%' },
});
