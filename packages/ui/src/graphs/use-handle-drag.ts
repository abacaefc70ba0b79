import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChangeBoundaryProps } from '../foundation/adjustable';
import { findNearestPoint, type Point } from './point';

export const HANDLE_REACH = 32;

interface HandleDragOptions extends ChangeBoundaryProps {
  testID: string;
  isEnabled?: boolean;
  positions: readonly Point[];
  onGrab?: (index: number) => void;
  onDrag: (index: number, position: Point) => void;
}

/** Drags the handle nearest to the touch. A touch far from every handle is left to scroll. */
export function useHandleDrag({
  testID,
  isEnabled = true,
  positions,
  onGrab,
  onDrag,
  onChangeStart,
  onChangeEnd,
}: HandleDragOptions) {
  const grab = useSharedValue({ index: -1, offsetX: 0, offsetY: 0 });

  return Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .enabled(isEnabled)
    .minDistance(3)
    .onTouchesDown(({ allTouches: [touch], numberOfTouches }, stateManager) => {
      if (!touch || numberOfTouches > 1) return;
      if (findNearestPoint(positions, touch, HANDLE_REACH) === -1) stateManager.fail();
    })
    .onBegin((event) => {
      const index = findNearestPoint(positions, event, HANDLE_REACH);
      const position = positions[index] ?? event;
      grab.set({ index, offsetX: position.x - event.x, offsetY: position.y - event.y });
      if (index !== -1 && onGrab) scheduleOnRN(onGrab, index);
    })
    .onStart(() => {
      if (onChangeStart) scheduleOnRN(onChangeStart);
    })
    .onUpdate((event) => {
      const { index, offsetX, offsetY } = grab.get();
      if (index !== -1) scheduleOnRN(onDrag, index, { x: event.x + offsetX, y: event.y + offsetY });
    })
    .onEnd(() => {
      if (onChangeEnd) scheduleOnRN(onChangeEnd);
    });
}
