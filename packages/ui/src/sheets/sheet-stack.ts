import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { BackHandler, Platform } from 'react-native';

let closeHandlers: readonly (() => void)[] = [];
const listeners = new Set<() => void>();

function setCloseHandlers(handlers: typeof closeHandlers): void {
  closeHandlers = handlers;
  listeners.forEach((listener) => listener());
}

function subscribeToSheets(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function hasOpenSheet(): boolean {
  return closeHandlers.length > 0;
}

export function useHasOpenSheet(): boolean {
  return useSyncExternalStore(subscribeToSheets, hasOpenSheet);
}

/** Asks the topmost sheet to close. Returns false when no sheet is open. */
export function closeTopSheet(): boolean {
  const closeSheet = closeHandlers.at(-1);
  closeSheet?.();
  return closeSheet !== undefined;
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetRegistration(onClose: () => void): void {
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    const closeSheet = () => requestClose();
    setCloseHandlers([...closeHandlers, closeSheet]);
    return () => setCloseHandlers(closeHandlers.filter((handler) => handler !== closeSheet));
  }, []);

  // Subscribed per sheet, because the latest subscriber runs before the navigator's.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeTopSheet);
    return () => subscription.remove();
  }, []);
}
