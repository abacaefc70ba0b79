import type { PropsWithChildren } from 'react';

import { useBoundedDeferredValue } from '../foundation/use-bounded-deferred-value';

/**
 * Shows the previous children, at first none, while React renders the new ones in interruptible
 * slices. Previous children must not look up anything that an edit can delete.
 */
export function DeferredRender({ children }: PropsWithChildren) {
  return useBoundedDeferredValue(children, null);
}
