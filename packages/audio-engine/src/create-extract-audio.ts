import { TEMPORARY_DIRECTORY, type ExtractAudio } from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';

import { runNativeOperation } from './run-native-operation';
import type { AudioExtraction } from './specs/AudioExtraction.nitro';

/** One second past the limit, so that the import can tell that it cut the audio. */
export const MAX_EXTRACTED_SECONDS = LIMITS.importSeconds + 1;

/** rootDirectory is the absolute file system path that storage paths are relative to. */
export function createExtractAudio(
  createExtraction: () => AudioExtraction,
  rootDirectory: string,
): ExtractAudio {
  let extractionCount = 0;

  return async (sourcePath, options) => {
    const destinationPath = `${TEMPORARY_DIRECTORY}/extracted-${++extractionCount}.wav`;
    const extraction = createExtraction();
    await runNativeOperation(
      {
        start: (reportProgress) =>
          extraction.extractAudio(
            `${rootDirectory}/${sourcePath}`,
            `${rootDirectory}/${destinationPath}`,
            MAX_EXTRACTED_SECONDS,
            reportProgress,
          ),
        cancel: () => extraction.cancelExtraction(),
      },
      options,
    );
    return destinationPath;
  };
}
