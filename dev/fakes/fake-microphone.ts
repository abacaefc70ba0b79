import { createPcmRecorder, type PcmRecorder } from '@/services/pcm-recorder';
import {
  ServiceError,
  type FileStorage,
  type Microphone,
  type MicrophonePermission,
} from '@polyrow/contracts';

import { GENERATED_SAMPLE_RATE, generatePlucks } from './generated-audio';

const BUFFER_MS = 50;
const FORMAT = { sampleRate: GENERATED_SAMPLE_RATE, channelCount: 1 } as const;

export interface FakeMicrophone extends Microphone {
  setPermission(permission: MicrophonePermission): void;
  /** Delivers the next frameCount frames to the open input. */
  emitFrames(frameCount: number): void;
  interruptRecording(): void;
  isInputOpen(): boolean;
}

/** Hears generated tones: by the clock when isFreeRunning, else on emitFrames. It has no interface. */
export function createFakeMicrophone(
  fileStorage: FileStorage,
  { isFreeRunning = false } = {},
): FakeMicrophone {
  let permission: MicrophonePermission = 'granted';
  let recorder: PcmRecorder | null = null;
  let nextFrame = 0;

  function emitFrames(frameCount: number): void {
    recorder?.pushSamples(generatePlucks(nextFrame, frameCount));
    nextFrame += frameCount;
  }

  return {
    emitFrames,
    interruptRecording: () => recorder?.interruptRecording(),
    isInputOpen: () => recorder !== null,
    setPermission(newPermission) {
      permission = newPermission;
    },

    getPermission: async () => permission,
    requestPermission: async () => (permission === 'denied' ? 'denied' : 'granted'),
    recoverRecording: async () => {},
    async openInput(kind, onPeaks) {
      if (kind === 'interface') throw new ServiceError('inputUnavailable');
      recorder = createPcmRecorder(fileStorage, FORMAT, onPeaks);
      const bufferFrameCount = (GENERATED_SAMPLE_RATE * BUFFER_MS) / 1000;
      const timer = isFreeRunning
        ? setInterval(() => emitFrames(bufferFrameCount), BUFFER_MS)
        : undefined;
      return {
        inputName: 'Test signal',
        channelCount: FORMAT.channelCount,
        recordFile: recorder.recordFile,
        stopRecording: recorder.stopRecording,
        async close() {
          clearInterval(timer);
          recorder = null;
        },
      };
    },
  };
}
