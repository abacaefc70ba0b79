import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue, LIMITS } from '@polyrow/project';
import { colors, radii, spacing, withOpacity } from '@polyrow/theme';
import {
  AppText,
  Card,
  NumberStepper,
  PressableBase,
  Slider,
  type ChangeBoundaryProps,
} from '@polyrow/ui';

const GRAPH_HEIGHT = 112;
const MAX_VELOCITY_SCALE = 1.5;

/** An entry of a groove or a note table: value is a row offset or a transposition. */
export interface TableEntry {
  value: number;
  velocityScale: number;
}

interface TableEntriesEditorProps extends ChangeBoundaryProps {
  entries: readonly TableEntry[];
  valueLabel: string;
  /** value runs from -valueRange to valueRange. */
  valueRange: number;
  valueStep: number;
  formatValue: (value: number) => string;
  color: string;
  onChange: (entries: TableEntry[]) => void;
}

export function TableEntriesEditor({
  entries,
  valueLabel,
  valueRange,
  valueStep,
  formatValue,
  color,
  onChange,
  ...gestureProps
}: TableEntriesEditorProps) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.min(requestedIndex, entries.length - 1);
  const selectedEntry = entries[selectedIndex];

  const changeSelectedEntry = (fields: Partial<TableEntry>) =>
    onChange(
      entries.map((entry, index) => (index === selectedIndex ? { ...entry, ...fields } : entry)),
    );
  const changeEntryCount = (length: number) =>
    onChange(
      Array.from({ length }, (_, index) => entries[index] ?? { value: 0, velocityScale: 1 }),
    );

  return (
    <>
      <Card variant="inset" role="radiogroup" style={styles.graph}>
        <View style={styles.zeroLine} />
        {entries.map((entry, index) => {
          const offset = (clampValue(entry.value / valueRange, -1, 1) * GRAPH_HEIGHT) / 2;
          const barStyle = {
            top: GRAPH_HEIGHT / 2 - Math.max(0, offset) - 2,
            height: Math.abs(offset) + 4,
            backgroundColor: withOpacity(color, clampValue(entry.velocityScale, 0.2, 1)),
          };
          return (
            <PressableBase
              key={index}
              role="radio"
              aria-label={`Step ${index + 1}: ${formatValue(entry.value)}`}
              aria-checked={index === selectedIndex}
              haptic="selection"
              hasPressScale={false}
              onPress={() => setRequestedIndex(index)}
              style={[styles.column, index === selectedIndex && styles.selectedColumn]}
            >
              <View style={[styles.bar, barStyle]} />
              <AppText
                variant="rowNumber"
                tone={index === selectedIndex ? 'default' : 'subtle'}
                isDense
              >
                {index + 1}
              </AppText>
            </PressableBase>
          );
        })}
      </Card>
      {selectedEntry && (
        <Card isPadded>
          <SliderLabel
            label={`Step ${selectedIndex + 1} · ${valueLabel}`}
            valueText={formatValue(selectedEntry.value)}
          />
          <Slider
            label={valueLabel}
            value={selectedEntry.value}
            valueText={formatValue(selectedEntry.value)}
            min={-valueRange}
            max={valueRange}
            step={valueStep}
            defaultValue={0}
            color={color}
            onChange={(value) => changeSelectedEntry({ value })}
            {...gestureProps}
          />
          <SliderLabel label="Velocity" valueText={formatPercent(selectedEntry.velocityScale)} />
          <Slider
            label="Velocity"
            value={selectedEntry.velocityScale}
            valueText={formatPercent(selectedEntry.velocityScale)}
            max={MAX_VELOCITY_SCALE}
            step={0.01}
            defaultValue={1}
            color={color}
            onChange={(velocityScale) => changeSelectedEntry({ velocityScale })}
            {...gestureProps}
          />
        </Card>
      )}
      <NumberStepper
        label="Steps"
        value={entries.length}
        min={1}
        max={LIMITS.tableEntryCount}
        onChange={changeEntryCount}
        {...gestureProps}
      />
    </>
  );
}

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

function SliderLabel({ label, valueText }: { label: string; valueText: string }) {
  return (
    <View aria-hidden style={styles.sliderLabel}>
      <AppText variant="labelMedium" tone="muted">
        {label}
      </AppText>
      <AppText variant="note">{valueText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { flexDirection: 'row', padding: spacing.xs },
  zeroLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: GRAPH_HEIGHT / 2 + spacing.xs,
    height: 1,
    backgroundColor: colors.outline,
  },
  column: {
    flex: 1,
    height: GRAPH_HEIGHT + 20,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxs,
    borderRadius: radii.cell,
  },
  selectedColumn: { backgroundColor: colors.outline },
  bar: { position: 'absolute', left: '16%', right: '16%', borderRadius: 2 },
  sliderLabel: { flexDirection: 'row', justifyContent: 'space-between' },
});
