export interface FileEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  byteCount: number;
  /** 0 for a directory. */
  modifiedAtMs: number;
}

/**
 * The app's private files. Every path, here and in the other services, is relative to one root
 * directory and uses "/". No write is atomic. Writes create missing parent directories, and reject
 * with the code "storageFull" on a full disk; reads of a missing file reject with "fileNotFound".
 */
export interface FileStorage {
  /** Resolves to null when nothing exists at path. */
  getEntry(path: string): Promise<FileEntry | null>;
  /** A missing directory is empty. */
  listDirectory(path: string): Promise<FileEntry[]>;
  createDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Returns fewer than byteCount bytes at the end of the file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies one file. An existing destination is deleted first. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file or a directory. An existing destination is deleted first. */
  moveEntry(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deleteEntry(path: string): Promise<void>;
  /** Copies a bundled asset, given as the value of its import. */
  copyAsset(assetModule: number, destinationPath: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}

/** Holds picked files and exports. The app empties it at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';
