import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '@polyrow/project';
import { fontScaleLimits, spacing } from '@polyrow/theme';
import { useLayoutClass, useMeasuredSize } from '@polyrow/ui';

import type { SoundUses } from '../list-sounds';
import type { Sound } from '../sound';
import { SoundCard } from './SoundCard';

const GAP = 6;
const MIN_CARD_WIDTHS = { compact: 104, short: 112, wide: 168 };

interface SoundGridProps {
  sounds: readonly Sound[];
  uses: SoundUses;
  selectedId: string | undefined;
  /** Of the selected sound. */
  progress: number;
  header: ReactElement;
  emptyView: ReactElement;
  onPress: (sound: Sound) => void;
  onLongPress: (sound: Sound) => void;
}

export function SoundGrid(props: SoundGridProps) {
  const { sounds, uses, selectedId, progress, header, emptyView, onPress, onLongPress } = props;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize();
  const textScale = clampValue(fontScale, 1, fontScaleLimits.dense);
  const minCardWidth = MIN_CARD_WIDTHS[useLayoutClass()] * textScale;
  const rowWidth = (size.width || windowWidth) - 2 * spacing.md + GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minCardWidth + GAP)));
  // FlatList cannot change numColumns without remounting its header, which holds the search field.
  const rows = Array.from({ length: Math.ceil(sounds.length / columnCount) }, (_, rowIndex) =>
    sounds.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={(_row, rowIndex) => String(rowIndex)}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={3}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={handleLayout}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((sound) => (
            <SoundCard
              key={sound.id}
              sound={sound}
              use={uses.get(sound.id)}
              width={rowWidth / columnCount - GAP}
              isSelected={sound.id === selectedId}
              progress={sound.id === selectedId ? progress : 1}
              onPress={onPress}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: GAP },
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP, paddingHorizontal: spacing.md },
});
