import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import { ServiceError, type FileEntry, type FileStorage } from '@polyrow/contracts';

import { getStorageUri } from './storage-locations';
import { runWrite } from './write-errors';

const EMPTY_INFO = { size: 0, modificationTime: 0 };

function findEntry(path: string): File | Directory | null {
  const uri = getStorageUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return null;
  return isDirectory ? new Directory(uri) : new File(uri);
}

function requireFile(path: string): File {
  const file = new File(getStorageUri(path));
  if (!file.exists) throw new ServiceError('fileNotFound');
  return file;
}

function describeEntry(entry: File | Directory): FileEntry {
  const isDirectory = entry instanceof Directory;
  // Directory.info would walk the whole directory to add up its size.
  const { size, modificationTime } = isDirectory ? EMPTY_INFO : entry.info();
  return {
    name: entry.name,
    isDirectory,
    byteCount: size ?? 0,
    modifiedAtMs: modificationTime ?? 0,
  };
}

function createDirectory(path: string): void {
  new Directory(getStorageUri(path)).create({ intermediates: true, idempotent: true });
}

/** Returns the URI of path, after making its parent and deleting what is there. */
function prepareDestination(path: string): string {
  findEntry(path)?.delete();
  createDirectory(path.split('/').slice(0, -1).join('/'));
  return getStorageUri(path);
}

function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** File.write would crash on iOS when it appends to a full disk; a handle throws. */
function writeBytes(path: string, bytes: Uint8Array, mode: FileMode): void {
  const file = new File(getStorageUri(path));
  if (!file.exists) file.create({ intermediates: true });
  withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export const deviceFileStorage: FileStorage = {
  async getEntry(path) {
    const entry = findEntry(path);
    return entry && describeEntry(entry);
  },
  async listDirectory(path) {
    const directory = new Directory(getStorageUri(path));
    return directory.exists ? directory.list().map(describeEntry) : [];
  },
  createDirectory: (path) => runWrite(() => createDirectory(path)),

  readText: async (path) => requireFile(path).text(),
  writeText: (path, text) => runWrite(() => writeBytes(path, encodeText(text), FileMode.Truncate)),
  appendText: (path, text) => runWrite(() => writeBytes(path, encodeText(text), FileMode.Append)),
  readBytes: async (path, offset, byteCount) =>
    withHandle(requireFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    }),
  appendBytes: (path, bytes) => runWrite(() => writeBytes(path, bytes, FileMode.Append)),

  copyFile: (sourcePath, destinationPath) =>
    runWrite(() => requireFile(sourcePath).copy(new File(prepareDestination(destinationPath)))),
  moveEntry: (sourcePath, destinationPath) =>
    runWrite(() => {
      const source = findEntry(sourcePath);
      if (source === null) throw new ServiceError('fileNotFound');
      const uri = prepareDestination(destinationPath);
      source.moveSync(source instanceof Directory ? new Directory(uri) : new File(uri));
    }),
  deleteEntry: async (path) => findEntry(path)?.delete(),
  copyAsset: (assetModule, destinationPath) =>
    runWrite(async () => {
      const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
      if (localUri === null) throw new ServiceError('fileNotFound');
      await new File(localUri).copy(new File(prepareDestination(destinationPath)));
    }),
  getAvailableBytes: async () => Paths.availableDiskSpace,
};
