import { Paths } from 'expo-file-system';

/** A subdirectory, because iOS puts opened documents into the documents directory itself. */
function getStorageRootUri(): string {
  return Paths.join(Paths.document, 'storage');
}

/** The root as native code takes it: a file system path. */
export function getStorageRootPath(): string {
  return decodeURIComponent(new URL(getStorageRootUri()).pathname);
}

/** Escapes each segment itself: Paths.join leaves "[" and "|", which Android's URI parser rejects. */
export function getStorageUri(path: string): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new Error(`The path "${path}" contains the segment ".."`);
  return [getStorageRootUri(), ...segments.map(encodeURIComponent)].join('/');
}
