import {
  ServiceError,
  type ConvertedAudio,
  type OperationOptions,
  type PickedFile,
  type Services,
} from '@polyrow/contracts';
import type { IdGenerator, Sample, SampleSource } from '@polyrow/project';

import { getSampleName } from './file-names';

export type ImportServices = Pick<Services, 'extractAudio' | 'fileStorage' | 'sampleTools'>;

export interface ImportOptions extends OperationOptions {
  destinationDirectory: string;
  createId: IdGenerator;
  /** Defaults to "file". */
  origin?: Sample['origin'];
}

export interface ImportedAudio extends SampleSource {
  /** The storage path of the new WAV file. */
  path: string;
  /** True when the source was longer than the import limit. */
  isTruncated: boolean;
}

const HEADER_BYTE_COUNT = 12;
const ENGINE_FORM_TYPES = ['WAVE', 'AIFF', 'AIFC'];
/** The share of an import's progress that the system's decoder takes. */
const EXTRACTION_SHARE = 0.8;

/** Decided by content, because a file's extension may be missing or wrong. */
async function isWavOrAiff({ fileStorage }: ImportServices, path: string): Promise<boolean> {
  const header = await fileStorage.readBytes(path, 0, HEADER_BYTE_COUNT);
  return ENGINE_FORM_TYPES.includes(String.fromCharCode(...header.subarray(8)));
}

async function extractAndConvert(
  { extractAudio, fileStorage, sampleTools }: ImportServices,
  sourcePath: string,
  destinationPath: string,
  { onProgress, signal }: OperationOptions,
): Promise<ConvertedAudio> {
  const extractedPath = await extractAudio(sourcePath, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction * EXTRACTION_SHARE),
  });
  try {
    return await sampleTools.convertAudio(extractedPath, destinationPath, {
      signal,
      onProgress: (fraction) => onProgress?.(EXTRACTION_SHARE + fraction * (1 - EXTRACTION_SHARE)),
    });
  } finally {
    await fileStorage.deleteEntry(extractedPath);
  }
}

async function convertFile(
  services: ImportServices,
  sourcePath: string,
  destinationPath: string,
  options: OperationOptions,
): Promise<ConvertedAudio> {
  try {
    return (await isWavOrAiff(services, sourcePath))
      ? await services.sampleTools.convertAudio(sourcePath, destinationPath, options)
      : await extractAndConvert(services, sourcePath, destinationPath, options);
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : new ServiceError('unreadableAudio', { cause: error });
  }
}

/**
 * Converts an audio or video file to a new WAV file in destinationDirectory, and leaves the source
 * unchanged. Rejects with a ServiceError, and then leaves no file.
 */
export async function importAudioFile(
  services: ImportServices,
  file: PickedFile,
  { destinationDirectory, createId, origin = 'file', ...operation }: ImportOptions,
): Promise<ImportedAudio> {
  const id = createId();
  const fileName = `${id}.wav`;
  const path = `${destinationDirectory}/${fileName}`;
  const audio = await convertFile(services, file.path, path, operation);
  const { loop } = audio;
  return {
    path,
    isTruncated: audio.isTruncated,
    rootNote: audio.rootNote,
    cueFrames: audio.cueFrames,
    loop: loop && {
      start: loop.startFrame,
      end: loop.endFrame,
      xfadeMs: 0,
      pingPong: loop.isPingPong,
    },
    sample: {
      id,
      name: getSampleName(file.name),
      fileName,
      frames: audio.frameCount,
      rate: audio.sampleRate,
      channels: audio.channelCount,
      origin,
      inCrate: false,
    },
  };
}
