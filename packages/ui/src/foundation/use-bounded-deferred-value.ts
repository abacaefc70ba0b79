import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

const INTERRUPTED_TIMEOUT_MS = 100;
const MAX_DEFERRAL_MS = 1000;

let urgentUpdateCount = 0;

/** Call it for each update of the app's state, which restarts every deferred render. */
export function reportUrgentUpdate(): void {
  urgentUpdateCount++;
}

/**
 * Like useDeferredValue, with a timeout. A held key or a drag keeps restarting a deferred render,
 * and could keep the previous value on screen for seconds. A render that is only slow gets more
 * time, because the timeout repeats it in one piece.
 */
export function useBoundedDeferredValue<Value>(value: Value, initialValue?: Value): Value {
  const deferredValue = useDeferredValue(value, initialValue);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isPending = deferredValue !== value;
  const getValue = useEffectEvent(() => value);
  useEffect(() => {
    if (!isPending) return;
    const start = { value: getValue(), urgentUpdateCount, timeMs: Date.now() };
    const timer = setInterval(() => {
      const isInterrupted =
        urgentUpdateCount !== start.urgentUpdateCount || getValue() !== start.value;
      if (isInterrupted || Date.now() - start.timeMs >= MAX_DEFERRAL_MS) setHasTimedOut(true);
    }, INTERRUPTED_TIMEOUT_MS);
    return () => {
      clearInterval(timer);
      setHasTimedOut(false);
    };
  }, [isPending]);
  return hasTimedOut ? value : deferredValue;
}
