import {
  isServiceError,
  type FileStorage,
  type InputSession,
  type PeakListener,
  type RecordingOutcome,
  type StereoPeak,
} from '@polyrow/contracts';

import { encodeFloatWavHeader, type PcmFormat } from './wav-header';

export interface PcmRecorder extends Pick<InputSession, 'recordFile' | 'stopRecording'> {
  /** samples holds interleaved frames. The recorder keeps the array until it is written. */
  pushSamples(samples: Float32Array): void;
  interruptRecording(): void;
}

interface OpenFile {
  appendBytes(bytes: Uint8Array): void;
  finishFile(outcome: RecordingOutcome): void;
}

function measurePeaks(samples: Float32Array, channelCount: number): StereoPeak {
  let left = 0;
  let right = 0;
  for (let index = 0; index < samples.length; index += channelCount) {
    left = Math.max(left, Math.abs(samples[index] ?? 0));
    right = Math.max(right, Math.abs(samples[index + channelCount - 1] ?? 0));
  }
  return [left, right];
}

/** Meters a stream of PCM buffers, and appends them in order to a WAV file while it records. */
export function createPcmRecorder(
  fileStorage: FileStorage,
  format: PcmFormat,
  onPeaks: PeakListener,
): PcmRecorder {
  let file: OpenFile | null = null;

  function recordFile(path: string): Promise<RecordingOutcome> {
    return new Promise((resolve, reject) => {
      let writes = Promise.resolve();
      function handleWriteError(error: unknown) {
        file = null;
        if (isServiceError(error, 'storageFull')) resolve('storageFull');
        else reject(error);
      }
      file = {
        appendBytes(bytes) {
          writes = writes.then(() => fileStorage.appendBytes(path, bytes));
          writes.catch(handleWriteError);
        },
        finishFile(outcome) {
          file = null;
          writes.then(() => resolve(outcome), handleWriteError);
        },
      };
      file.appendBytes(encodeFloatWavHeader(format));
    });
  }

  return {
    recordFile,
    stopRecording: () => file?.finishFile('complete'),
    interruptRecording: () => file?.finishFile('interrupted'),
    pushSamples(samples) {
      onPeaks(measurePeaks(samples, format.channelCount));
      file?.appendBytes(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
    },
  };
}
