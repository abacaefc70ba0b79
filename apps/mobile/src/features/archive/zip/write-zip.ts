import { buf as updateCrc } from 'crc-32';
import { Deflate, Zip, type ZipInputFile } from 'fflate';

import { ServiceError, type FileStorage, type OperationOptions } from '@polyrow/contracts';

import { ArchiveError } from '../archive-error';
import { DEFLATED_METHOD, STORED_METHOD } from './central-directory';
import { createProgressTracker } from './progress-tracker';
import { readChunks } from './read-chunks';

/** fflate writes no ZIP64. */
const MAX_ZIP_BYTE_COUNT = 2 ** 32 - 1;
/** More than both headers of an entry with a name of 255 bytes. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1024;
/** Hermes deflates this much in about one frame. */
const DEFLATE_CHUNK_BYTE_COUNT = 32 * 1024;

export interface ZipSource {
  /** The entry's name in the archive. */
  name: string;
  path: string;
  /** For text. Audio is stored, because deflate is slow and barely shrinks it. */
  isCompressed?: boolean;
}

type MeasuredSource = ZipSource & { byteCount: number };

/**
 * fflate's ZipPassThrough or ZipDeflate, but with crc-32's checksum, which is three times faster
 * on Hermes.
 */
function createEntry({ name, isCompressed }: ZipSource) {
  const emitChunk = (chunk: Uint8Array, isFinal: boolean) =>
    entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
  const encoder = isCompressed ? new Deflate({ level: 1 }, emitChunk) : { push: emitChunk };
  const entry: ZipInputFile & Pick<Deflate, 'push'> = {
    filename: name,
    compression: isCompressed ? DEFLATED_METHOD : STORED_METHOD,
    size: 0,
    crc: 0,
    push(chunk, isFinal = false) {
      entry.crc = updateCrc(chunk, entry.crc);
      entry.size += chunk.length;
      encoder.push(chunk, isFinal);
    },
  };
  return entry;
}

async function measureSource(fileStorage: FileStorage, source: ZipSource): Promise<MeasuredSource> {
  const entry = await fileStorage.getEntry(source.path);
  if (entry === null) throw new ServiceError('fileNotFound');
  return { ...source, byteCount: entry.byteCount };
}

async function streamSources(
  fileStorage: FileStorage,
  sources: MeasuredSource[],
  zipPath: string,
  advanceProgress: (byteCount: number) => Promise<void>,
): Promise<void> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  async function flushOutput() {
    for (const chunk of outputChunks.splice(0)) await fileStorage.appendBytes(zipPath, chunk);
  }

  for (const source of sources) {
    const { path, byteCount, isCompressed } = source;
    const chunkByteCount = isCompressed ? DEFLATE_CHUNK_BYTE_COUNT : undefined;
    const entry = createEntry(source);
    zip.add(entry);
    await readChunks(fileStorage, { path, offset: 0, byteCount, chunkByteCount }, async (chunk) => {
      entry.push(chunk);
      await flushOutput();
      await advanceProgress(chunk.length);
    });
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  await flushOutput();
}

/** Streams any list of files into a new zip file. A failure or cancellation leaves no file. */
export async function writeZip(
  fileStorage: FileStorage,
  sources: ZipSource[],
  zipPath: string,
  options: OperationOptions = {},
): Promise<void> {
  const measuredSources = await Promise.all(
    sources.map((source) => measureSource(fileStorage, source)),
  );
  const totalByteCount = measuredSources.reduce((total, source) => total + source.byteCount, 0);
  if (totalByteCount + sources.length * ENTRY_OVERHEAD_BYTE_COUNT > MAX_ZIP_BYTE_COUNT) {
    throw new ArchiveError('These files are too large to share together. The limit is 4 GB.');
  }

  await fileStorage.deleteEntry(zipPath);
  try {
    const advanceProgress = createProgressTracker(totalByteCount, options);
    await streamSources(fileStorage, measuredSources, zipPath, advanceProgress);
  } catch (error) {
    await fileStorage.deleteEntry(zipPath);
    throw error;
  }
}
