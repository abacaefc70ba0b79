import { ServiceError, type OperationOptions } from '@polyrow/contracts';

export const CHUNK_BYTE_COUNT = 256 * 1024;
const TIME_SLICE_MS = 24;

/** Counts finished work. Rejects with "cancelled" once the operation's signal is aborted. */
export type AdvanceProgress = (amount: number) => Promise<void>;

/** Archives are processed on the JavaScript thread, so each time slice ends by yielding to it. */
export function createProgressTracker(
  totalAmount: number,
  { onProgress, signal }: OperationOptions,
): AdvanceProgress {
  let finishedAmount = 0;
  let sliceStartMs = performance.now();
  return async (amount) => {
    finishedAmount += amount;
    onProgress?.(totalAmount > 0 ? finishedAmount / totalAmount : 0);
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new ServiceError('cancelled');
  };
}
