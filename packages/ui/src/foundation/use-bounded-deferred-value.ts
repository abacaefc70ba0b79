import { useDeferredValue, useEffect, useState } from 'react';

const DEFERRAL_TIMEOUT_MS = 100;

/**
 * Like useDeferredValue, for at most DEFERRAL_TIMEOUT_MS. Every urgent update restarts a deferred
 * render, so a held key or a drag could otherwise keep the previous value on screen for seconds.
 */
export function useBoundedDeferredValue<Value>(value: Value, initialValue?: Value): Value {
  const deferredValue = useDeferredValue(value, initialValue);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isPending = deferredValue !== value;
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasTimedOut(true), DEFERRAL_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isPending]);
  return hasTimedOut ? value : deferredValue;
}
