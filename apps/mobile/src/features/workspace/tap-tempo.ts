const MAX_INTERVAL_MS = 3000;
const MAX_TAP_COUNT = 8;

/** A pause longer than a beat at the lowest tempo starts a new series. */
export function appendTap(tapTimesMs: readonly number[], nowMs: number): number[] {
  const previousMs = tapTimesMs[tapTimesMs.length - 1];
  const isContinued = previousMs !== undefined && nowMs - previousMs <= MAX_INTERVAL_MS;
  return isContinued ? [...tapTimesMs.slice(1 - MAX_TAP_COUNT), nowMs] : [nowMs];
}

/** Returns null until there are two taps. */
export function estimateBpm(tapTimesMs: readonly number[]): number | null {
  const spanMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  return spanMs > 0 ? Math.round((60000 * (tapTimesMs.length - 1)) / spanMs) : null;
}
