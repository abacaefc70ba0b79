export type Unsubscribe = () => void;

/** Progress and cancellation of a long operation. Cancelling rejects with the code "cancelled". */
export interface OperationOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}
