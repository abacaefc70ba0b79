import type { FileStorage } from '@polyrow/contracts';

import { CHUNK_BYTE_COUNT } from './progress-tracker';

export interface FileRange {
  path: string;
  offset: number;
  byteCount: number;
  chunkByteCount?: number;
}

/** Reads range in order, and waits for handleChunk before it reads more. */
export async function readChunks(
  fileStorage: FileStorage,
  { path, offset, byteCount, chunkByteCount = CHUNK_BYTE_COUNT }: FileRange,
  handleChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  for (let position = 0; position < byteCount; position += chunkByteCount) {
    const readByteCount = Math.min(chunkByteCount, byteCount - position);
    await handleChunk(await fileStorage.readBytes(path, offset + position, readByteCount));
  }
}
