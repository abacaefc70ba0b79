import type { ViewProps } from 'react-native';

import { getActionProps, type AccessibilityAction } from './accessibility-actions';

export type Direction = 1 | -1;

/** An entry in VoiceOver's actions rotor and in TalkBack's actions menu. */
type NamedAction = Omit<AccessibilityAction, 'name'>;

/** Props that let a screen reader announce a view's value and step it up or down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: Direction) => void,
  longPressAction?: NamedAction,
  otherActions: readonly NamedAction[] = [],
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    ...getActionProps([
      { name: 'increment', label: 'Increase', onPerform: () => onAdjust(1) },
      { name: 'decrement', label: 'Decrease', onPerform: () => onAdjust(-1) },
      ...(longPressAction ? [{ name: 'longpress', ...longPressAction }] : []),
      ...otherActions.map((action) => ({ name: action.label, ...action })),
    ]),
    // Without a handler, VoiceOver's double tap becomes a touch, which moves a slider to its centre.
    onAccessibilityTap: () => undefined,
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
