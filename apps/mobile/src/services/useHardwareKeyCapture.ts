import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { TextInput } from 'react-native';

import { reportKeyEvent } from './device-hardware-keys';

const FOCUS_CHECK_INTERVAL_MS = 300;

/** Feeds deviceHardwareKeys. Use it once, at the root. */
export function useHardwareKeyCapture(): void {
  const { startListening, stopListening } = useKeyEventListener(reportKeyEvent, {
    captureModifiers: true,
    listenToRelease: true,
    preventReload: true,
  });

  // A text field takes the focus from the library's hidden view and does not give it back. With a
  // hardware keyboard no event reports that a field has closed, so the focus is polled.
  useEffect(() => {
    let wasTyping = false;
    const timer = setInterval(() => {
      const isTyping = Boolean(TextInput.State.currentlyFocusedInput());
      if (wasTyping && !isTyping) {
        stopListening();
        startListening();
      }
      wasTyping = isTyping;
    }, FOCUS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startListening, stopListening]);
}
