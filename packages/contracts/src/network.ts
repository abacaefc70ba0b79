import type { PickedFile } from './file-exchange';
import type { OperationOptions, Unsubscribe } from './operation';

export interface NetworkStatus {
  /** Reports the current state and each change, without making a request. */
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export const DOWNLOAD_LIMIT_MB = 250;

/**
 * Downloads an http or https URL to a temporary file. Rejects with the code "unsupportedLink",
 * "downloadRefused", "downloadTimedOut", "downloadTooLarge" or "downloadFailed", and then leaves no file.
 */
export type FetchAudio = (url: string, options?: OperationOptions) => Promise<PickedFile>;
