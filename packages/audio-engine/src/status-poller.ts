import type { PlaybackStatus, Unsubscribe } from '@polyrow/contracts';

const POLL_INTERVAL_MS = 16;

type StatusListener = (status: PlaybackStatus) => void;

export interface StatusPoller {
  addListener(listener: StatusListener): Unsubscribe;
  /** Reports until the engine is idle again. */
  startPolling(): void;
  /** Reports once, without waiting for the timer. */
  reportStatus(): void;
  removeAllListeners(): void;
}

export function createStatusPoller(
  pollStatus: () => { status: PlaybackStatus; isActive: boolean },
): StatusPoller {
  const listeners = new Set<StatusListener>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function stopPolling(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function reportStatus(): void {
    const { status, isActive } = pollStatus();
    if (!isActive) stopPolling();
    listeners.forEach((listener) => listener(status));
  }

  function startPolling(): void {
    if (listeners.size > 0) timer ??= setInterval(reportStatus, POLL_INTERVAL_MS);
  }

  return {
    startPolling,
    reportStatus,
    addListener(listener) {
      listeners.add(listener);
      startPolling();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopPolling();
      };
    },
    removeAllListeners() {
      listeners.clear();
      stopPolling();
    },
  };
}
