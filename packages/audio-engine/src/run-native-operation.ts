import { ServiceError, type OperationOptions } from '@polyrow/contracts';

import { convertNativeError } from './convert-native-error';

export interface NativeOperation<Result> {
  start(reportProgress: (fraction: number) => void): Promise<Result>;
  cancel(): void;
}

/** Connects a long native call to progress, cancellation and ServiceError. */
export async function runNativeOperation<Result>(
  { start, cancel }: NativeOperation<Result>,
  { onProgress, signal }: OperationOptions = {},
): Promise<Result> {
  if (signal?.aborted) throw new ServiceError('cancelled');
  signal?.addEventListener('abort', cancel);
  // Nitro can deliver queued progress after the promise has settled.
  let isSettled = false;
  try {
    const result = await start((fraction) => {
      if (!isSettled) onProgress?.(fraction);
    });
    onProgress?.(1);
    return result;
  } catch (error) {
    throw convertNativeError(error);
  } finally {
    isSettled = true;
    signal?.removeEventListener('abort', cancel);
  }
}
