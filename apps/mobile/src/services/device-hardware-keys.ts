import type { KeyEvent } from 'expo-key-event';

import type { HardwareKeyEvent, HardwareKeys } from '@polyrow/contracts';

const listeners = new Set<(event: HardwareKeyEvent) => void>();

/** iOS gives arrow keys a name such as "UIKeyInputUpArrow", and Control gives a control code. */
function getPrintableCharacter(text: string | null | undefined): string | null {
  return text?.length === 1 && text >= ' ' ? text.toLowerCase() : null;
}

/** Called by useHardwareKeyCapture, because expo-key-event offers its events only to a hook. */
export function reportKeyEvent(event: KeyEvent): void {
  const keyEvent: HardwareKeyEvent = {
    code: event.key,
    character: getPrintableCharacter(event.character),
    isDown: event.eventType === 'press',
    isRepeat: Boolean(event.repeat),
    hasShift: Boolean(event.shiftKey),
    hasAlt: Boolean(event.altKey),
    hasCommand: Boolean(event.metaKey || event.ctrlKey),
  };
  for (const listener of [...listeners]) listener(keyEvent);
}

export const deviceHardwareKeys: HardwareKeys = {
  subscribeToKeys(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
