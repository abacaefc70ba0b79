import { Gesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@polyrow/theme';

import {
  commitChange,
  getAdjustableProps,
  type ChangeBoundaryProps,
} from '../foundation/adjustable';
import { triggerHaptic } from '../foundation/haptics';
import type { ValueSource } from './value-source';

// Below a scroll view's own threshold, so that the control wins a drag along its axis.
const ACTIVATION_DISTANCE = 3;
const CROSS_AXIS_TOLERANCE = 12;
const TAP_TOLERANCE = 8;

export interface NormalizedControlProps extends ChangeBoundaryProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
  /** Restored by a double tap. */
  defaultValue?: number;
  /** The change made by one screen-reader increment. */
  accessibilityStep?: number;
  onLongPress?: () => void;
  /** Names `onLongPress` for screen readers. */
  longPressLabel?: string;
  /** Shown instead of `value`, except during a drag. */
  valueSource?: ValueSource;
  isDisabled?: boolean;
  /** Also names the gestures: `<testID>-drag`, `-tap`, `-reset` and `-long-press`. */
  testID?: string;
}

interface DragGeometry {
  axis: 'x' | 'y';
  /** The distance in points that covers the whole range. */
  travel: number;
  /** The x of value 0. When set, the value jumps to the touch instead of moving relative to it. */
  trackStart?: number;
}

/** The gestures and accessibility of a knob, slider or fader. `position` leads `value` in a drag. */
export function useValueDrag(
  props: NormalizedControlProps,
  { axis, travel, trackStart }: DragGeometry,
) {
  const { label, value, valueText, onChange, defaultValue, onLongPress, valueSource } = props;
  const { accessibilityStep = 0.05, isDisabled = false, testID = label } = props;
  const dragValue = useSharedValue<number | null>(null);
  const position = useDerivedValue(() => dragValue.get() ?? valueSource?.getValue() ?? value);

  const startChange = () => props.onChangeStart?.();
  // Cleared here, after the last onChange, so that the control does not jump back to a stale value.
  const finishDrag = () => {
    props.onChangeEnd?.();
    dragValue.set(null);
  };
  const commitValue = (nextValue: number) => {
    if (!isDisabled) commitChange(props, () => onChange(clamp(nextValue, 0, 1)));
  };

  const drag = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .enabled(!isDisabled && travel > 0)
    .onStart(() => {
      dragValue.set(valueSource?.getValue() ?? value);
      scheduleOnRN(startChange);
    })
    .onChange((event) => {
      const previousValue = dragValue.get() ?? value;
      const distance = axis === 'x' ? event.changeX : -event.changeY;
      const unclampedValue =
        trackStart === undefined
          ? previousValue + distance / travel
          : (event.x - trackStart) / travel;
      const nextValue = clamp(unclampedValue, 0, 1);
      if (nextValue === previousValue) return;
      dragValue.set(nextValue);
      scheduleOnRN(onChange, nextValue);
      if (defaultValue !== undefined && previousValue < defaultValue !== nextValue < defaultValue) {
        scheduleOnRN(triggerHaptic, 'selection');
      }
    })
    .onEnd(() => {
      scheduleOnRN(finishDrag);
    });
  const activeRange: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
  const failRange: [number, number] = [-CROSS_AXIS_TOLERANCE, CROSS_AXIS_TOLERANCE];
  if (axis === 'x') drag.activeOffsetX(activeRange).failOffsetY(failRange);
  else drag.activeOffsetY(activeRange).failOffsetX(failRange);

  const reset = Gesture.Tap()
    .withTestId(`${testID}-reset`)
    .enabled(!isDisabled)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(() => {
      scheduleOnRN(triggerHaptic, 'selection');
      scheduleOnRN(commitValue, defaultValue ?? value);
    });

  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .enabled(!isDisabled && trackStart !== undefined)
    .maxDistance(TAP_TOLERANCE)
    .onStart((event) => {
      scheduleOnRN(commitValue, (event.x - (trackStart ?? 0)) / travel);
    });

  const taps = defaultValue === undefined ? tap : Gesture.Exclusive(reset, tap);

  const longPress = Gesture.LongPress()
    .withTestId(`${testID}-long-press`)
    .enabled(onLongPress !== undefined)
    .minDuration(motion.longPressMs)
    .onStart(() => {
      scheduleOnRN(triggerHaptic, 'impact');
      if (onLongPress) scheduleOnRN(onLongPress);
    });

  const adjustableProps = getAdjustableProps(
    label,
    valueText,
    (direction) => commitValue(value + direction * accessibilityStep),
    onLongPress && { label: props.longPressLabel ?? 'More options', onPerform: onLongPress },
    defaultValue === undefined
      ? []
      : [{ label: 'Reset', onPerform: () => commitValue(defaultValue) }],
  );

  return {
    position,
    dragValue,
    detectorProps: {
      gesture: Gesture.Race(drag, longPress, taps),
      touchAction: axis === 'x' ? ('pan-y' as const) : ('pan-x' as const),
    },
    viewProps: { ...adjustableProps, 'aria-disabled': isDisabled, testID: props.testID },
  };
}
