import { TEMPORARY_DIRECTORY, type FileStorage, type PickedFile } from '@polyrow/contracts';

/** Stays well below the WebSocket's message limit. */
const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

export async function replaceFile(
  storage: FileStorage,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await storage.writeText(path, '');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await storage.appendBytes(path, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
}

/** Stores bytes as a picker would: under their own name, in a new temporary directory. */
export async function storeTemporaryFile(
  storage: FileStorage,
  name: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}/${name}`;
  await replaceFile(storage, path, bytes);
  return { name, path };
}

export async function readFile(
  storage: FileStorage,
  path: string,
): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await storage.readBytes(path, 0, Number.MAX_SAFE_INTEGER));
}
