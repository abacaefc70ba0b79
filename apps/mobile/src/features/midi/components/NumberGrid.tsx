import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { AppText, PressableBase } from '@polyrow/ui';

export interface NumberGridCell {
  value: number;
  /** Shown under the number. */
  caption?: string;
  isDisabled?: boolean;
}

interface NumberGridProps {
  /** Screen readers announce it before each number. */
  label: string;
  cells: NumberGridCell[];
  columnCount: number;
  value: number | null;
  onChange: (value: number) => void;
}

export function NumberGrid({ label, cells, columnCount, value, onChange }: NumberGridProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {cells.map((cell) => {
        const isSelected = cell.value === value;
        return (
          <View key={cell.value} style={[styles.slot, { width: `${100 / columnCount}%` }]}>
            <PressableBase
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label} ${cell.value}${cell.caption ? `, ${cell.caption}` : ''}`}
              isDisabled={cell.isDisabled}
              onPress={() => onChange(cell.value)}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <AppText variant="transport" tone={isSelected ? 'primary' : 'default'} isDense>
                {cell.value}
              </AppText>
              {cell.caption !== undefined && (
                <AppText variant="small" tone="muted" isDense>
                  {cell.caption}
                </AppText>
              )}
            </PressableBase>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  slot: { padding: spacing.xxs },
  cell: {
    minHeight: sizes.controlLarge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primaryTonal },
});
