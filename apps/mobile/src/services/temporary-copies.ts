import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import { TEMPORARY_DIRECTORY, type PickedFile } from '@polyrow/contracts';

import { getStorageUri } from './storage-locations';
import { runWrite } from './write-errors';

/**
 * Gives transfer a new temporary directory to fill, and lists the result. A file that is copied into
 * a directory gets its display name, which an Android content URI does not reveal.
 */
export function receiveFiles(
  transfer: (directory: Directory) => Promise<void>,
): Promise<PickedFile[]> {
  return runWrite(async () => {
    const directoryPath = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
    const directory = new Directory(getStorageUri(directoryPath));
    directory.create({ intermediates: true });
    await transfer(directory);
    return directory.list().map(({ name }) => ({ name, path: `${directoryPath}/${name}` }));
  });
}

/** Takes over the copy that a picker made in the app's cache, under a generated file name. */
export async function adoptCachedFile(
  uri: string,
  name: string | null = null,
): Promise<PickedFile | null> {
  const [file] = await receiveFiles((directory) => new File(uri).move(directory));
  return file ? { name: name ?? file.name, path: file.path } : null;
}
