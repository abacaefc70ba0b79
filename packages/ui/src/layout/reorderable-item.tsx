import type { ReactNode } from 'react';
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
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, sizes } from '@polyrow/theme';

import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/icon';
import { timings } from '../foundation/timing';
import { findDropIndex, getShiftDirection, type Drag } from './reorder-geometry';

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

interface ReorderableItemProps<Item> {
  item: Item;
  itemKey: string;
  index: number;
  label: string;
  isVertical: boolean;
  extents: readonly number[];
  leadingSpace: number;
  drag: SharedValue<Drag | null>;
  onLiftChange: (liftedIndex: number | null) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onMeasure: (itemKey: string, size: number) => void;
  renderItem: (item: Item, index: number, controls: ReorderControls) => ReactNode;
  style: StyleProp<ViewStyle>;
}

export function ReorderableItem<Item>(props: ReorderableItemProps<Item>) {
  const { item, itemKey, index, label, isVertical, extents, leadingSpace, drag, style } = props;
  const { onLiftChange, onMove, onMeasure, renderItem } = props;
  const moveItem = (toIndex: number) => {
    if (toIndex !== index && toIndex >= 0 && toIndex < extents.length) onMove(index, toIndex);
    drag.set(null);
    onLiftChange(null);
  };

  const pan = Gesture.Pan()
    .withTestId(`reorder-${label}`)
    .onStart(() => {
      drag.set({ fromIndex: index, toIndex: index, distance: 0, scrolledDistance: 0 });
      scheduleOnRN(onLiftChange, index);
      scheduleOnRN(triggerHaptic, 'impact');
    })
    .onUpdate((event) => {
      const scrolledDistance = drag.get()?.scrolledDistance ?? 0;
      const distance = (isVertical ? event.translationY : event.translationX) + scrolledDistance;
      const toIndex = findDropIndex(extents, index, distance);
      drag.set({ fromIndex: index, toIndex, distance, scrolledDistance });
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
        onMeasure(itemKey, isVertical ? layout.height : layout.width)
      }
      style={[style, { marginTop: leadingSpace }, dragStyle]}
    >
      {renderItem(item, index, { handle, accessibilityProps })}
    </Animated.View>
  );
  return isVertical ? content : <GestureDetector gesture={pan}>{content}</GestureDetector>;
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
