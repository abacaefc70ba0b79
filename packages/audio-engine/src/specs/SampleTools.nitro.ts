import type { HybridObject } from 'react-native-nitro-modules';

export interface NativeAudioFileInfo {
  frameCount: number;
  sampleRate: number;
  channelCount: number;
}

export interface NativeSampleLoop {
  startFrame: number;
  endFrame: number;
  isPingPong: boolean;
}

export interface NativeConvertedAudio {
  info: NativeAudioFileInfo;
  isTruncated: boolean;
  rootNote?: number;
  loop?: NativeSampleLoop;
  cueFrames: number[];
}

/** Paths are absolute. The work runs on Nitro's thread pool. */
export interface SampleTools extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  convertAudio(
    operationId: number,
    sourcePath: string,
    destinationPath: string,
    maxSeconds: number,
    onProgress: (fraction: number) => void,
  ): Promise<NativeConvertedAudio>;
  /** Does nothing when the operation has ended. */
  cancelOperation(operationId: number): void;
  /** Resolves to 32-bit floats: a minimum and a maximum for each bucket. */
  readPeaks(
    path: string,
    startFrame: number,
    endFrame: number,
    bucketCount: number,
  ): Promise<ArrayBuffer>;
  detectTransients(
    operationId: number,
    path: string,
    sensitivity: number,
    maxCount: number,
    startFrame: number,
    endFrame: number,
    onProgress: (fraction: number) => void,
  ): Promise<number[]>;
  repairWav(path: string): Promise<NativeAudioFileInfo>;
}
