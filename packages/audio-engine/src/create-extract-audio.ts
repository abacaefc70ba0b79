import { ServiceError, TEMPORARY_DIRECTORY, type ExtractAudio } from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';

import { convertNativeError } from './convert-native-error';
import type { AudioExtraction } from './specs/AudioExtraction.nitro';

/** One second past the limit, so that the import can tell that it cut the audio. */
export const MAX_EXTRACTED_SECONDS = LIMITS.importSeconds + 1;

/** rootDirectory is the absolute file system path that storage paths are relative to. */
export function createExtractAudio(
  createExtraction: () => AudioExtraction,
  rootDirectory: string,
): ExtractAudio {
  let extractionCount = 0;

  return async (sourcePath, { onProgress, signal } = {}) => {
    if (signal?.aborted) throw new ServiceError('cancelled');
    const destinationPath = `${TEMPORARY_DIRECTORY}/extracted-${++extractionCount}.wav`;
    const extraction = createExtraction();
    const cancelExtraction = () => extraction.cancelExtraction();
    signal?.addEventListener('abort', cancelExtraction);
    // Nitro can deliver queued progress after the promise has settled.
    let isSettled = false;
    try {
      await extraction.extractAudio(
        `${rootDirectory}/${sourcePath}`,
        `${rootDirectory}/${destinationPath}`,
        MAX_EXTRACTED_SECONDS,
        (fraction) => {
          if (!isSettled) onProgress?.(fraction);
        },
      );
      onProgress?.(1);
      return destinationPath;
    } catch (error) {
      throw convertNativeError(error);
    } finally {
      isSettled = true;
      signal?.removeEventListener('abort', cancelExtraction);
    }
  };
}
