import type { Unsubscribe } from './operation';

export interface PickedFile {
  /** The name that the user knows, with its extension. */
  name: string;
  /** A copy under TEMPORARY_DIRECTORY, which the caller may move or delete. */
  path: string;
}

export interface PickedDirectory {
  name: string;
  /** The files directly inside it, except hidden ones, in no particular order. */
  files: PickedFile[];
}

/** A cancelled picker resolves to null or to an empty list. */
export interface FilePicker {
  pickAudioFiles(): Promise<PickedFile[]>;
  pickDirectory(): Promise<PickedDirectory | null>;
  pickVideo(): Promise<PickedFile | null>;
  pickProjectArchive(): Promise<PickedFile | null>;
}

export interface FileSharing {
  /** Opens the share sheet with one file. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Reports documents that other apps open in Polyrow, including the one that launched it. */
  subscribeToOpenedFiles(listener: (file: PickedFile) => void): Unsubscribe;
}
