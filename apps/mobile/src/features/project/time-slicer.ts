import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

const TIME_SLICE_MS = 8;

/** Lets input and rendering run. It sets no timer, because Android stops them in the background. */
export function yieldToScheduler(): Promise<void> {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve()));
}

/** Await the returned function between units of work. It yields at the end of each time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToScheduler();
    sliceStartMs = performance.now();
  };
}
