import { Fragment, type PropsWithChildren } from 'react';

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

interface DeferredRemountProps extends PropsWithChildren {
  contentKey: string | undefined;
}

/** When contentKey changes, it removes its children and mounts the new ones in interruptible slices. */
export function DeferredRemount({ contentKey, children }: DeferredRemountProps) {
  const isReady = useBoundedDeferredValue(contentKey) === contentKey;
  return isReady && <Fragment key={contentKey}>{children}</Fragment>;
}
