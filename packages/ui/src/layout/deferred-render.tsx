import type { PropsWithChildren } from 'react';

import { useBoundedDeferredValue } from '../foundation/use-bounded-deferred-value';

interface DeferredRenderProps extends PropsWithChildren {
  /** Shows the new children at once, for example while they are in view. */
  isUrgent?: boolean;
}

/**
 * Shows the previous children, at first none, while React renders the new ones in interruptible
 * slices. Previous children must not look up anything that an edit can delete.
 */
export function DeferredRender({ isUrgent = false, children }: DeferredRenderProps) {
  const deferredChildren = useBoundedDeferredValue(children, null);
  return isUrgent ? children : deferredChildren;
}
