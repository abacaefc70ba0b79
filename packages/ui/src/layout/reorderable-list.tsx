import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { spacing } from '@polyrow/theme';

import { DragAutoScroll } from './drag-auto-scroll';
import { listMountedItems, type Drag } from './reorder-geometry';
import { ReorderableItem, type ReorderControls } from './reorderable-item';
import type { ListScroll } from './use-list-scroll';

export type { ReorderControls };

const UNBOUNDED_SPAN = { start: -Infinity, end: Infinity };

export interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number, controls: ReorderControls) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  orientation?: 'vertical' | 'horizontal';
  gap?: number;
  /** For a long vertical list: only items near the viewport mount, and a drag scrolls the list. */
  scroll?: ListScroll;
  /** The size of an item until it has been measured. Required with `scroll`. */
  estimatedItemSize?: number;
  style?: StyleProp<ViewStyle>;
  itemStyle?: StyleProp<ViewStyle>;
}

/** Each item's size along the list, with the gap after it. */
function useExtents<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  estimatedSize: number,
  gap: number,
) {
  const [sizesByKey, setSizesByKey] = useState<Record<string, number>>({});
  function storeSize(key: string, size: number) {
    // The items of a hidden list report no size, and would then all seem to fit the viewport.
    if (size === 0) return;
    setSizesByKey((current) =>
      (current[key] ?? estimatedSize) === size ? current : { ...current, [key]: size },
    );
  }
  const extents = items.map((item) => (sizesByKey[getKey(item)] ?? estimatedSize) + gap);
  return { extents, storeSize };
}

/** Does not scroll: place it in a ScrollView. Items may differ in size. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onMove,
  orientation = 'vertical',
  gap = spacing.sm,
  scroll,
  estimatedItemSize = 0,
  style,
  itemStyle,
}: ReorderableListProps<Item>) {
  const { extents, storeSize } = useExtents(items, getKey, estimatedItemSize, gap);
  const [listTop, setListTop] = useState(0);
  const [liftedIndex, setLiftedIndex] = useState<number | null>(null);
  const drag = useSharedValue<Drag | null>(null);
  const isVertical = orientation === 'vertical';

  const { start, end } = scroll?.mountedSpan ?? UNBOUNDED_SPAN;
  const span = { start: start - listTop, end: end - listTop };
  const { mountedItems, trailingSpace } = listMountedItems(extents, span, liftedIndex);
  const elements = mountedItems.map(({ index, leadingSpace }) => {
    const item = items[index] as Item;
    return (
      <ReorderableItem
        key={getKey(item)}
        item={item}
        itemKey={getKey(item)}
        index={index}
        label={getLabel(item)}
        isVertical={isVertical}
        extents={extents}
        leadingSpace={leadingSpace}
        drag={drag}
        onLiftChange={setLiftedIndex}
        onMove={onMove}
        onMeasure={storeSize}
        renderItem={renderItem}
        style={itemStyle}
      />
    );
  });

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setListTop(layout.y)}
      style={[!isVertical && styles.row, { gap, paddingBottom: trailingSpace }, style]}
    >
      {elements}
      {scroll && liftedIndex !== null && (
        <DragAutoScroll
          scroll={scroll}
          drag={drag}
          extents={extents}
          listTop={listTop}
          liftedIndex={liftedIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
