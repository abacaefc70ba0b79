import type { OperationOptions } from './operation';

export interface AudioFileInfo {
  frameCount: number;
  sampleRate: number;
  channelCount: 1 | 2;
}

export interface ConvertedAudio extends AudioFileInfo {
  /** True when the source was longer than the import limit. */
  isTruncated: boolean;
  rootNote: number | null;
  loop: { startFrame: number; endFrame: number; isPingPong: boolean } | null;
  cueFrames: number[];
}

/** Work on audio files, off the JavaScript thread. */
export interface SampleTools {
  /** Converts a WAV or AIFF file to a project's WAV. Rejects with the code "unreadableAudio". */
  convertAudio(
    sourcePath: string,
    destinationPath: string,
    options?: OperationOptions,
  ): Promise<ConvertedAudio>;
  /** Resolves to a minimum and a maximum, interleaved, for each of bucketCount equal spans. */
  readPeaks(
    path: string,
    startFrame: number,
    endFrame: number,
    bucketCount: number,
  ): Promise<Float32Array>;
  /** Resolves to the sorted frames of the range's strongest maxCount hits. sensitivity is from 0 to 1. */
  detectTransients(
    path: string,
    sensitivity: number,
    maxCount: number,
    startFrame: number,
    endFrame: number,
    options?: OperationOptions,
  ): Promise<number[]>;
  /** Corrects the header of a WAV file whose writer was interrupted. */
  repairWav(path: string): Promise<AudioFileInfo>;
}

/**
 * Decodes compressed audio, or the audio of a video, and resolves to the path of a temporary WAV
 * file. Rejects with the code "noAudioInVideo" or "unreadableAudio".
 */
export type ExtractAudio = (uri: string, options?: OperationOptions) => Promise<string>;
