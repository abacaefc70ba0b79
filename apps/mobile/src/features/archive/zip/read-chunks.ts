import type { FileStorage } from '@polyrow/contracts';

import { CHUNK_BYTE_COUNT } from './progress-tracker';

export interface FileRange {
  path: string;
  offset: number;
  byteCount: number;
}

/** Reads range in order, and waits for handleChunk before it reads more. */
export async function readChunks(
  fileStorage: FileStorage,
  { path, offset, byteCount }: FileRange,
  handleChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  for (let position = 0; position < byteCount; position += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - position);
    await handleChunk(await fileStorage.readBytes(path, offset + position, chunkByteCount));
  }
}
