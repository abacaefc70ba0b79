import type { AudioFileInfo, SampleTools } from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';

import { convertNativeError } from './convert-native-error';
import { runNativeOperation } from './run-native-operation';
import type {
  NativeAudioFileInfo,
  SampleTools as NativeSampleTools,
} from './specs/SampleTools.nitro';

function convertInfo({ frameCount, sampleRate, channelCount }: NativeAudioFileInfo): AudioFileInfo {
  return { frameCount, sampleRate, channelCount: channelCount === 1 ? 1 : 2 };
}

function throwServiceError(error: unknown): never {
  throw convertNativeError(error);
}

/** rootDirectory is the absolute file system path that storage paths are relative to. */
export function createSampleTools(
  hybridObject: NativeSampleTools,
  rootDirectory: string,
): SampleTools {
  const resolvePath = (path: string) => `${rootDirectory}/${path}`;
  let operationCount = 0;

  return {
    async convertAudio(sourcePath, destinationPath, options) {
      const operationId = operationCount++;
      const { info, isTruncated, rootNote, loop, cueFrames } = await runNativeOperation(
        {
          start: (reportProgress) =>
            hybridObject.convertAudio(
              operationId,
              resolvePath(sourcePath),
              resolvePath(destinationPath),
              LIMITS.importSeconds,
              reportProgress,
            ),
          cancel: () => hybridObject.cancelOperation(operationId),
        },
        options,
      );
      return {
        ...convertInfo(info),
        isTruncated,
        rootNote: rootNote ?? null,
        loop: loop ? { ...loop } : null,
        cueFrames: [...cueFrames],
      };
    },

    async readPeaks(path, startFrame, endFrame, bucketCount) {
      const buffer = await hybridObject
        .readPeaks(resolvePath(path), startFrame, endFrame, bucketCount)
        .catch(throwServiceError);
      return new Float32Array(buffer);
    },

    detectTransients(path, sensitivity, maxCount, startFrame, endFrame, options) {
      const operationId = operationCount++;
      return runNativeOperation(
        {
          start: (reportProgress) =>
            hybridObject.detectTransients(
              operationId,
              resolvePath(path),
              sensitivity,
              maxCount,
              startFrame,
              endFrame,
              reportProgress,
            ),
          cancel: () => hybridObject.cancelOperation(operationId),
        },
        options,
      );
    },

    repairWav(path) {
      return hybridObject.repairWav(resolvePath(path)).then(convertInfo, throwServiceError);
    },
  };
}
