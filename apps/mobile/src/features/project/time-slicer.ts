import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

const TIME_SLICE_MS = 8;

/** Await it between units of work. At the end of a time slice it lets input and rendering run. */
export type YieldIfDue = () => Promise<void>;

/** Yields through React's scheduler, because Android stops timers while the app is in the background. */
export function createTimeSlicer(): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise<void>((resolve) =>
      unstable_scheduleCallback(unstable_LowPriority, () => resolve()),
    );
    sliceStartMs = performance.now();
  };
}
