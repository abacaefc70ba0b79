import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@polyrow/ui';

import { SOUND_FILTERS, type SoundFilter } from '../list-sounds';

interface FilterChipsProps {
  value: SoundFilter;
  onChange: (filter: SoundFilter) => void;
  inset?: number;
}

export function FilterChips({ value, onChange, inset = 0 }: FilterChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      {SOUND_FILTERS.map((filter) => (
        <FilterChip
          key={filter.value}
          label={filter.label}
          isSelected={filter.value === value}
          onPress={() => onChange(filter.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { gap: 6 },
});
