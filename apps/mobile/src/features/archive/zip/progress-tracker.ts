import { createTimeSlicer } from '@/features/project/time-slicer';
import { ServiceError, type OperationOptions } from '@polyrow/contracts';

export const CHUNK_BYTE_COUNT = 256 * 1024;

/** Counts finished work. Rejects with "cancelled" once the operation's signal is aborted. */
export type AdvanceProgress = (amount: number) => Promise<void>;

/** Archives are processed on the JavaScript thread, so each time slice ends by yielding to it. */
export function createProgressTracker(
  totalAmount: number,
  { onProgress, signal }: OperationOptions,
): AdvanceProgress {
  let finishedAmount = 0;
  const yieldIfDue = createTimeSlicer();
  return async (amount) => {
    finishedAmount += amount;
    onProgress?.(totalAmount > 0 ? finishedAmount / totalAmount : 0);
    await yieldIfDue();
    if (signal?.aborted) throw new ServiceError('cancelled');
  };
}
