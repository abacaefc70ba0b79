import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import type { PickedFile } from '@polyrow/contracts';

import { deviceFilePicker } from '../device-file-picker';
import { deviceFileSharing } from '../device-file-sharing';
import { deviceFileStorage as storage } from '../device-file-storage';
import { getStorageUri } from '../storage-locations';
import { runWrite } from '../write-errors';

// These tests run against the in-memory mock that expo-file-system ships for Jest. It cannot
// rename a directory, as both phones do when the destination is missing, so no test here moves one.

function createExternalFile(path: string, text: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function receiveLaunchDocument(url: string): Promise<PickedFile> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return new Promise((resolve) => deviceFileSharing.subscribeToOpenedFiles(resolve));
}

describe('storage URIs', () => {
  test('escape characters that a URI reserves', () => {
    expect(getStorageUri('kit/Kick [808] #1 50%.wav')).toMatch(
      /\/kit\/Kick%20%5B808%5D%20%231%2050%25\.wav$/,
    );
  });

  test('refuse a path that leaves the root', () => {
    expect(() => getStorageUri('../Inbox')).toThrow('".."');
  });
});

describe('storage', () => {
  test('appends to a file in a directory that did not exist', async () => {
    await storage.appendText('journal/log.txt', 'one');
    await storage.appendText('journal/log.txt', 'two');

    expect(await storage.readText('journal/log.txt')).toBe('onetwo');
  });

  test('replaces a longer file', async () => {
    await storage.writeText('replaced.txt', 'a long text');
    await storage.writeText('replaced.txt', 'short');

    expect(await storage.readText('replaced.txt')).toBe('short');
  });

  test('moves a file onto an existing one', async () => {
    await storage.writeText('source.txt', 'new');
    await storage.writeText('destination.txt', 'old');

    await storage.moveEntry('source.txt', 'destination.txt');

    expect(await storage.readText('destination.txt')).toBe('new');
  });

  test('keeps the destination when the source of a move is missing', async () => {
    await storage.writeText('kept.txt', 'kept');

    await expect(storage.moveEntry('missing.txt', 'kept.txt')).rejects.toMatchObject({
      code: 'fileNotFound',
    });
    expect(await storage.readText('kept.txt')).toBe('kept');
  });

  test('reports ENOSPC as a full disk', async () => {
    const write = () => Promise.reject(new Error('write failed: ENOSPC'));

    await expect(runWrite(write)).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('the directory picker', () => {
  test('copies only the visible files directly inside the directory', async () => {
    for (const path of ['kit/kick.wav', 'kit/.DS_Store', 'kit/loops/break.wav']) {
      createExternalFile(path, 'content');
    }
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockResolvedValue(new Directory(Paths.cache, 'kit'));

    expect(await deviceFilePicker.pickDirectory()).toMatchObject({
      name: 'kit',
      files: [{ name: 'kick.wav' }],
    });
  });

  test('resolves to null when the user cancels', async () => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(new Error('File picking was cancelled by the user'));

    expect(await deviceFilePicker.pickDirectory()).toBeNull();
  });
});

test('the document that launched the app arrives in storage', async () => {
  const { path } = await receiveLaunchDocument(createExternalFile('Song.trackproj', 'archive').uri);

  expect(await storage.readText(path)).toBe('archive');
});
