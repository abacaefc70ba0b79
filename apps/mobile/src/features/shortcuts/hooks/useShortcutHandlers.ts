import type { ShortcutActionId } from '../bindings';
import { findShortcutAction } from '../key-matching';
import { useHardwareKeys } from './useHardwareKeys';

export type ShortcutHandlers = Partial<Record<ShortcutActionId, () => void>>;

/** A screen that stays mounted behind another passes its focus as isEnabled. */
export function useShortcutHandlers(handlers: ShortcutHandlers, isEnabled = true): void {
  useHardwareKeys((event) => {
    const actionId = isEnabled ? findShortcutAction(event) : null;
    if (actionId !== null) handlers[actionId]?.();
  });
}
