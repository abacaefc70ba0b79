import { startTransition, useEffect, useState } from 'react';

import { WORKSPACE_TABS } from '../tabs';

/** Counts up while the app is idle. Each step is a transition, which a touch can interrupt. */
export function usePreloadedTabCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count === WORKSPACE_TABS.length) return;
    const handle = requestIdleCallback(() => startTransition(() => setCount(count + 1)));
    return () => cancelIdleCallback(handle);
  }, [count]);
  return count;
}
