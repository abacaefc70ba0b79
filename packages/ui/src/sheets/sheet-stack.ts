import { useEffect, useEffectEvent, useId, useSyncExternalStore } from 'react';
import { BackHandler, Platform } from 'react-native';

interface OpenSheet {
  id: string;
  close: () => void;
}

let openSheets: readonly OpenSheet[] = [];
const listeners = new Set<() => void>();

function setOpenSheets(sheets: readonly OpenSheet[]): void {
  openSheets = sheets;
  listeners.forEach((listener) => listener());
}

function subscribeToSheets(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function hasOpenSheet(): boolean {
  return openSheets.length > 0;
}

export function useHasOpenSheet(): boolean {
  return useSyncExternalStore(subscribeToSheets, hasOpenSheet);
}

/** Asks the topmost sheet to close. Returns false when no sheet is open. */
export function closeTopSheet(): boolean {
  const topSheet = openSheets.at(-1);
  topSheet?.close();
  return topSheet !== undefined;
}

/** Keeps the calling sheet on the stack while it is mounted. Returns whether it is topmost. */
export function useSheetRegistration(onClose: () => void): boolean {
  const id = useId();
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    setOpenSheets([...openSheets, { id, close: () => requestClose() }]);
    return () => setOpenSheets(openSheets.filter((sheet) => sheet.id !== id));
  }, [id]);

  // Subscribed per sheet, because the latest subscriber runs before the navigator's.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => closeTopSheet());
    return () => subscription.remove();
  }, []);

  return useSyncExternalStore(subscribeToSheets, () => openSheets.at(-1)?.id === id);
}
