import { nanoid } from '@reduxjs/toolkit';

import {
  DOWNLOAD_LIMIT_MB,
  ServiceError,
  TEMPORARY_DIRECTORY,
  type FetchAudio,
  type FileStorage,
  type OperationOptions,
  type ServiceErrorCode,
} from '@polyrow/contracts';

import { getUrlFileName, isWebUrl } from './audio-links';

/** Counted from the latest data, so that a slow download that advances may take longer. */
export const DOWNLOAD_TIMEOUT_MS = 20000;
const CHECK_INTERVAL_MS = 250;
const LIMIT_BYTE_COUNT = DOWNLOAD_LIMIT_MB * 1e6;

export interface DownloadControls {
  signal: AbortSignal;
  /** totalBytes is not positive when the server does not announce it. */
  onProgress(progress: { bytesWritten: number; totalBytes: number }): void;
}

/** Writes the response body to path. Rejects once signal is aborted. */
export type Downloader = (url: string, path: string, controls: DownloadControls) => Promise<void>;

async function downloadWithinLimits(
  startDownload: (controls: DownloadControls) => Promise<void>,
  { onProgress, signal }: OperationOptions,
): Promise<void> {
  const controller = new AbortController();
  let abortCode: ServiceErrorCode | null = null;
  let idleMs = 0;
  let fraction = 0;

  function abortDownload(code: ServiceErrorCode): void {
    abortCode ??= code;
    controller.abort();
  }

  const timer = setInterval(() => {
    idleMs += CHECK_INTERVAL_MS;
    onProgress?.(fraction);
    if (signal?.aborted) abortDownload('cancelled');
    else if (idleMs >= DOWNLOAD_TIMEOUT_MS) abortDownload('downloadTimedOut');
  }, CHECK_INTERVAL_MS);

  try {
    await startDownload({
      signal: controller.signal,
      onProgress({ bytesWritten, totalBytes }) {
        idleMs = 0;
        fraction = totalBytes > 0 ? bytesWritten / totalBytes : 0;
        if (Math.max(bytesWritten, totalBytes) > LIMIT_BYTE_COUNT)
          abortDownload('downloadTooLarge');
      },
    });
  } catch (cause) {
    if (abortCode === null) {
      throw cause instanceof ServiceError ? cause : new ServiceError('downloadFailed', { cause });
    }
  } finally {
    clearInterval(timer);
  }
  if (abortCode !== null) throw new ServiceError(abortCode);
}

/** Adds what a plain download lacks: a scheme check, a timeout, a size limit and cleanup. */
export function createFetchAudio(downloadFile: Downloader, fileStorage: FileStorage): FetchAudio {
  return async (url, options = {}) => {
    if (!isWebUrl(url)) throw new ServiceError('unsupportedLink');
    const name = getUrlFileName(url);
    // Only the extension comes from the URL; the system's decoder needs it.
    const extension = /\.[a-z\d]{1,5}$/i.exec(name)?.[0] ?? '';
    const path = `${TEMPORARY_DIRECTORY}/${nanoid()}${extension}`;
    await fileStorage.createDirectory(TEMPORARY_DIRECTORY);
    try {
      await downloadWithinLimits((controls) => downloadFile(url, path, controls), options);
      return { name, path };
    } catch (error) {
      await fileStorage.deleteEntry(path);
      throw error;
    }
  };
}
