import { hasOpenSheet } from '@polyrow/ui';

import type { ShortcutActionId } from '../bindings';
import { findShortcutAction } from '../key-matching';
import { useHardwareKeys } from './useHardwareKeys';

export type ShortcutHandlers = Partial<Record<ShortcutActionId, () => void>>;

/** Keys do nothing while a sheet is open. A screen that can be hidden passes isEnabled. */
export function useShortcutHandlers(handlers: ShortcutHandlers, isEnabled = true): void {
  useHardwareKeys((event) => {
    const actionId = isEnabled && !hasOpenSheet() ? findShortcutAction(event) : null;
    if (actionId !== null) handlers[actionId]?.();
  });
}
