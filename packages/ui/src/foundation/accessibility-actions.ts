import type { AccessibilityProps } from 'react-native';

export interface AccessibilityAction {
  /** `activate` is a screen reader's double tap. */
  name: string;
  label: string;
  onPerform: () => void;
}

/** Props that offer `actions` to VoiceOver and TalkBack. */
export function getActionProps(actions: readonly AccessibilityAction[]): AccessibilityProps {
  const findAction = (actionName: string) => actions.find(({ name }) => name === actionName);
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => findAction(nativeEvent.actionName)?.onPerform(),
    // Without this, VoiceOver's double tap is a touch on whatever lies at the view's centre.
    onAccessibilityTap: findAction('activate')?.onPerform,
  };
}
