import { buf as updateCrc } from 'crc-32';
import { Inflate } from 'fflate';

import type { FileStorage } from '@polyrow/contracts';

import { ArchiveError, createDamagedArchiveError } from '../archive-error';
import {
  DEFLATED_METHOD,
  findEntryDataOffset,
  STORED_METHOD,
  type ZipEntry,
} from './central-directory';
import type { AdvanceProgress } from './progress-tracker';
import { readChunks } from './read-chunks';

/** Deflate expands up to 1,032 times, so this bounds the output of one push to 8 MB. */
const INFLATE_INPUT_BYTE_COUNT = 8 * 1024;
/** Twice deflate's largest stored block. Inflate buffers input that gives no output. */
const MAX_INPUT_WITHOUT_OUTPUT = 128 * 1024;

type ChunkHandler = (chunk: Uint8Array) => Promise<void>;

function createInflatingHandler(entry: ZipEntry, handleOutput: ChunkHandler): ChunkHandler {
  const outputChunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  const inflate = new Inflate((chunk) => {
    if (chunk.length === 0) return;
    outputChunks.push(chunk);
    bufferedByteCount = 0;
  });
  const problem = `"${entry.name}" cannot be unpacked`;

  return async (chunk) => {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_INPUT_BYTE_COUNT) {
      const input = chunk.subarray(offset, offset + INFLATE_INPUT_BYTE_COUNT);
      bufferedByteCount += input.length;
      try {
        inflate.push(input);
      } catch (error) {
        throw createDamagedArchiveError(problem, { cause: error });
      }
      if (bufferedByteCount > MAX_INPUT_WITHOUT_OUTPUT) throw createDamagedArchiveError(problem);
      for (const output of outputChunks.splice(0)) await handleOutput(output);
    }
  };
}

function assertSupportedEntry({ name, isEncrypted, compressionMethod }: ZipEntry): void {
  if (isEncrypted) {
    throw new ArchiveError('The file is protected by a password. Zip it again without one.');
  }
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATED_METHOD) {
    throw new ArchiveError(
      `"${name}" uses a kind of compression that Polyrow cannot read. Zip it again with the standard settings.`,
    );
  }
}

/** Streams entry to destinationPath, never past its declared size, and verifies its CRC. */
export async function extractEntry(
  fileStorage: FileStorage,
  zipPath: string,
  entry: ZipEntry,
  destinationPath: string,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  assertSupportedEntry(entry);
  let crc = 0;
  let writtenByteCount = 0;

  async function writeOutput(chunk: Uint8Array) {
    writtenByteCount += chunk.length;
    if (writtenByteCount > entry.byteCount) {
      throw createDamagedArchiveError(`"${entry.name}" is larger than it claims`);
    }
    crc = updateCrc(chunk, crc);
    await fileStorage.appendBytes(destinationPath, chunk);
    await advanceProgress(chunk.length);
  }

  const offset = await findEntryDataOffset(fileStorage, zipPath, entry);
  await fileStorage.writeText(destinationPath, '');
  await readChunks(
    fileStorage,
    { path: zipPath, offset, byteCount: entry.compressedByteCount },
    entry.compressionMethod === STORED_METHOD
      ? writeOutput
      : createInflatingHandler(entry, writeOutput),
  );
  if (writtenByteCount !== entry.byteCount || crc !== entry.crc) {
    throw createDamagedArchiveError(`"${entry.name}" does not match its checksum`);
  }
}
