import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@polyrow/theme';

import { FilterChip } from './filter-chip';

export interface FilterChipRowProps {
  labels: readonly string[];
  selectedLabel: string;
  onSelect: (label: string) => void;
}

/** Scrolls sideways, out to the edges of a sheet. */
export function FilterChipRow({ labels, selectedLabel, onSelect }: FilterChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {labels.map((label) => (
        <FilterChip
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => onSelect(label)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
