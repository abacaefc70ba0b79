import { createTemporaryDirectory } from '../../../test/support/test-services';
import { createNodeFileStorage } from '../node-file-storage';

const createStorage = () => createNodeFileStorage(createTemporaryDirectory());

test('refuses a path outside its directory', async () => {
  await expect(createStorage().readText('../other')).rejects.toThrow(
    'outside the storage directory',
  );
});

test('rejects a missing file with fileNotFound', async () => {
  await expect(createStorage().readText('missing')).rejects.toMatchObject({ code: 'fileNotFound' });
});

test('returns fewer bytes at the end of a file', async () => {
  const storage = createStorage();
  await storage.appendBytes('file', Uint8Array.of(1, 2, 3));

  expect(await storage.readBytes('file', 2, 10)).toEqual(Uint8Array.of(3));
});

test('a full disk keeps half of a write', async () => {
  const storage = createStorage();
  storage.setDiskFull(true);

  await expect(storage.writeText('file', 'abcd')).rejects.toMatchObject({ code: 'storageFull' });
  expect(await storage.readText('file')).toBe('ab');
});

test('a crash tears its write and blocks later ones', async () => {
  const storage = createStorage();
  storage.failAtWrite(2);

  await Promise.allSettled(['12', '34', '56'].map((text) => storage.appendText('file', text)));

  expect(await storage.readText('file')).toBe('123');
});

test('a crash inside a move leaves the source and no destination', async () => {
  const storage = createStorage();
  await storage.writeText('source', 'new');
  await storage.writeText('destination', 'old');
  storage.failAtWrite(2);

  await expect(storage.moveEntry('source', 'destination')).rejects.toThrow('Simulated crash');
  expect(await storage.listDirectory('')).toMatchObject([{ name: 'source' }]);
});
