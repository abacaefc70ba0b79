import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

let isEnabled = true;
let isSuspended = false;

/** Applies the user's setting. */
export function setHapticsEnabled(value: boolean): void {
  isEnabled = value;
}

/** Silences haptics while the microphone records, independently of the user's setting. */
export function setHapticsSuspended(value: boolean): void {
  isSuspended = value;
}

export function triggerHaptic(kind: HapticKind): void {
  if (isEnabled && !isSuspended) void HAPTIC_EFFECTS[kind]();
}
