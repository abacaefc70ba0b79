import { getSamplePath } from '@/features/project/project-paths';
import type { FileStorage } from '@polyrow/contracts';

import { getSoundFileName, type Sound } from '../sound';

const assetCopiesByStorage = new WeakMap<FileStorage, Map<string, Promise<void>>>();

/** Makes sure that sound.path exists. A factory sound is unpacked once per launch. */
export async function prepareSoundFile(fileStorage: FileStorage, sound: Sound): Promise<void> {
  if (sound.assetModule === undefined) return;
  const copies = assetCopiesByStorage.get(fileStorage) ?? new Map<string, Promise<void>>();
  const copy = copies.get(sound.id) ?? fileStorage.copyAsset(sound.assetModule, sound.path);
  assetCopiesByStorage.set(fileStorage, copies.set(sound.id, copy));
  try {
    await copy;
  } catch (error) {
    copies.delete(sound.id);
    throw error;
  }
}

/** Samples of one sound share a file, so a complete earlier copy is kept. */
export async function copySoundToProject(
  fileStorage: FileStorage,
  sound: Sound,
  projectId: string,
): Promise<void> {
  await prepareSoundFile(fileStorage, sound);
  const path = getSamplePath(projectId, getSoundFileName(sound));
  const [source, copy] = await Promise.all(
    [sound.path, path].map((entryPath) => fileStorage.getEntry(entryPath)),
  );
  if (!copy || copy.byteCount !== source?.byteCount) await fileStorage.copyFile(sound.path, path);
}
