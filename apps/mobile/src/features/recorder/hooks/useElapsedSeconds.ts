import { useEffect, useState } from 'react';

/** The time since startedAtMs, a value of performance.now(), or 0 while it is null. */
export function useElapsedSeconds(startedAtMs: number | null, intervalMs: number): number {
  const [nowMs, setNowMs] = useState(() => performance.now());
  useEffect(() => {
    if (startedAtMs === null) return;
    const timer = setInterval(() => setNowMs(performance.now()), intervalMs);
    return () => clearInterval(timer);
  }, [startedAtMs, intervalMs]);
  return startedAtMs === null ? 0 : Math.max(0, nowMs - startedAtMs) / 1000;
}
