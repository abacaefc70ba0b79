import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type Direction = 1 | -1;

/** Props that let a screen reader announce a view's value and step it up or down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: Direction) => void,
  longPressAction?: { label: string; onPerform: () => void },
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: longPressAction
      ? [...ADJUST_ACTIONS, { name: 'longpress', label: longPressAction.label }]
      : ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'increment') onAdjust(1);
      if (nativeEvent.actionName === 'decrement') onAdjust(-1);
      if (nativeEvent.actionName === 'longpress') longPressAction?.onPerform();
    },
  };
}

/** Every `onChange` call lies between these two, so that a gesture can be one undo step. */
export interface ChangeBoundaryProps {
  onChangeStart?: () => void;
  onChangeEnd?: () => void;
}

/** Reports a single change, such as a reset, as a complete gesture. */
export function commitChange(boundaries: ChangeBoundaryProps, applyChange: () => void): void {
  boundaries.onChangeStart?.();
  applyChange();
  boundaries.onChangeEnd?.();
}
