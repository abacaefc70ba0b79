import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@polyrow/theme';

import { getActionProps } from '../foundation/accessibility-actions';
import { triggerHaptic } from '../foundation/haptics';

const SLIDE_TOLERANCE = 200;
const UNREACHABLE_DURATION_MS = 3_600_000;
const ACTIVATION_HOLD_MS = 250;

export interface NoteTouchHandlers {
  onPressIn: () => void;
  onPressOut?: () => void;
  onLongPress?: () => void;
}

/** Pairs each press with the release callback of the same render, whatever changes in between. */
function createPressTracker() {
  let pendingRelease: (() => void) | undefined;
  function release() {
    pendingRelease?.();
    pendingRelease = undefined;
  }
  function press({ onPressIn, onPressOut }: NoteTouchHandlers) {
    release();
    pendingRelease = onPressOut;
    onPressIn();
    triggerHaptic('impact');
  }
  return { press, release };
}

/** Touch handling for one key or pad. Unlike Pressable, several can be held at once. */
export function useNoteTouches(label: string, handlers: NoteTouchHandlers) {
  const { onLongPress } = handlers;
  const isHeld = useSharedValue(false);
  const [{ press, release }] = useState(createPressTracker);
  const startPress = () => press(handlers);

  useEffect(() => release, [release]);

  const gesture = Gesture.LongPress()
    .withTestId(`note-${label}`)
    // Activation cancels the gestures of overlapping keys, so it happens only when needed.
    .minDuration(onLongPress ? motion.longPressMs : UNREACHABLE_DURATION_MS)
    .maxDistance(SLIDE_TOLERANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      isHeld.set(true);
      scheduleOnRN(startPress);
    })
    .onStart(() => {
      if (onLongPress) scheduleOnRN(onLongPress);
    })
    .onFinalize(() => {
      isHeld.set(false);
      scheduleOnRN(release);
    });

  function pressBriefly() {
    startPress();
    setTimeout(release, ACTIVATION_HOLD_MS);
  }

  const viewProps: ViewProps = {
    accessible: true,
    role: 'button',
    'aria-label': label,
    ...getActionProps([
      { name: 'activate', label: 'Play', onPerform: pressBriefly },
      ...(onLongPress
        ? [{ name: 'longpress', label: 'More options', onPerform: onLongPress }]
        : []),
    ]),
  };

  return { gesture, isHeld, viewProps };
}
