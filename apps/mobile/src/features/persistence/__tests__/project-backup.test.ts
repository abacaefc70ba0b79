import { utimesSync } from 'node:fs';

import {
  createEmptyStorage,
  createSong,
  storeProject,
} from '../../../../../../test/support/stored-projects';
import { loadProjectBackup, replaceProjectFile } from '../storage/project-file';

async function storeSongSavedLongAgo() {
  const { fileStorage, rootDirectory } = createEmptyStorage();
  const song = await storeProject(fileStorage, createSong('Old'));
  const directory = `projects/${song.id}`;
  utimesSync(`${rootDirectory}/${directory}/project.json`, 0, 0);
  return {
    saveWithName: (name: string) => replaceProjectFile(fileStorage, directory, { ...song, name }),
    loadBackup: () => loadProjectBackup(fileStorage, directory),
  };
}

test('a save keeps a version that has reached the disk as the backup', async () => {
  const { saveWithName, loadBackup } = await storeSongSavedLongAgo();
  await saveWithName('New');
  expect((await loadBackup()).name).toBe('Old');
});

test('a version that may still be in the cache does not replace the backup', async () => {
  const { saveWithName, loadBackup } = await storeSongSavedLongAgo();
  await saveWithName('New');
  await saveWithName('Newer');
  expect((await loadBackup()).name).toBe('Old');
});
