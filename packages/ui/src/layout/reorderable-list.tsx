import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, sizes, spacing } from '@polyrow/theme';

import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/icon';
import { timings } from '../foundation/timing';
import { findDropIndex, getShiftDirection } from './reorder-geometry';

const LIFT_DELAY_MS = 300;
const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

export interface ReorderControls {
  /** The grip of a vertical list's item. Null in a horizontal list, where a long press lifts it. */
  handle: ReactNode;
  /** The screen-reader actions of `handle`. Spread them on a horizontal item's button. */
  accessibilityProps: AccessibilityProps;
}

export interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number, controls: ReorderControls) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  orientation?: 'vertical' | 'horizontal';
  gap?: number;
  style?: StyleProp<ViewStyle>;
  itemStyle?: StyleProp<ViewStyle>;
}

interface Drag {
  fromIndex: number;
  toIndex: number;
  distance: number;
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
  style,
  itemStyle,
}: ReorderableListProps<Item>) {
  const [sizesByKey, setSizesByKey] = useState<Record<string, number>>({});
  const drag = useSharedValue<Drag | null>(null);
  const isVertical = orientation === 'vertical';
  const extents = items.map((item) => (sizesByKey[getKey(item)] ?? 0) + gap);

  return (
    <View style={[!isVertical && styles.row, { gap }, style]}>
      {items.map((item, index) => (
        <ReorderableItem
          key={getKey(item)}
          index={index}
          label={getLabel(item)}
          isVertical={isVertical}
          extents={extents}
          drag={drag}
          onMove={onMove}
          onMeasure={(size) => setSizesByKey((current) => ({ ...current, [getKey(item)]: size }))}
          renderContent={(controls) => renderItem(item, index, controls)}
          style={itemStyle}
        />
      ))}
    </View>
  );
}

interface ReorderableItemProps {
  index: number;
  label: string;
  isVertical: boolean;
  extents: readonly number[];
  drag: SharedValue<Drag | null>;
  onMove: (fromIndex: number, toIndex: number) => void;
  onMeasure: (size: number) => void;
  renderContent: (controls: ReorderControls) => ReactNode;
  style: StyleProp<ViewStyle>;
}

function ReorderableItem({
  index,
  label,
  isVertical,
  extents,
  drag,
  onMove,
  onMeasure,
  renderContent,
  style,
}: ReorderableItemProps) {
  const moveItem = (toIndex: number) => {
    if (toIndex !== index && toIndex >= 0 && toIndex < extents.length) onMove(index, toIndex);
    drag.set(null);
  };

  const pan = Gesture.Pan()
    .withTestId(`reorder-${label}`)
    .onStart(() => {
      drag.set({ fromIndex: index, toIndex: index, distance: 0 });
      scheduleOnRN(triggerHaptic, 'impact');
    })
    .onUpdate((event) => {
      const distance = isVertical ? event.translationY : event.translationX;
      drag.set({ fromIndex: index, toIndex: findDropIndex(extents, index, distance), distance });
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(moveItem, isCompleted ? (drag.get()?.toIndex ?? index) : index);
    });
  if (isVertical) pan.minDistance(2);
  else pan.activateAfterLongPress(LIFT_DELAY_MS);

  // Derived separately, so that the shift animates once per change and not once per touch event.
  const shift = useDerivedValue(() => {
    const current = drag.get();
    if (current === null) return null;
    return (
      getShiftDirection(index, current.fromIndex, current.toIndex) *
      (extents[current.fromIndex] ?? 0)
    );
  });
  const animatedShift = useDerivedValue(() => {
    const target = shift.get();
    return target === null ? 0 : withTiming(target, timings.transition);
  });
  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const isLifted = current?.fromIndex === index;
    const offset = isLifted ? current.distance : animatedShift.get();
    return {
      zIndex: isLifted ? 1 : 0,
      transform: [
        isVertical ? { translateY: offset } : { translateX: offset },
        { scale: isLifted ? 1.03 : 1 },
      ],
    };
  });

  const accessibilityProps: AccessibilityProps = {
    accessibilityActions: MOVE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      moveItem(nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1),
  };
  const handle = isVertical ? (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${label}`}
        {...accessibilityProps}
        style={styles.handle}
      >
        <Icon name="reorder-two" color={colors.foregroundSubtle} />
      </View>
    </GestureDetector>
  ) : null;
  const content = (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) =>
        onMeasure(isVertical ? layout.height : layout.width)
      }
      style={[style, dragStyle]}
    >
      {renderContent({ handle, accessibilityProps })}
    </Animated.View>
  );
  return isVertical ? content : <GestureDetector gesture={pan}>{content}</GestureDetector>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
