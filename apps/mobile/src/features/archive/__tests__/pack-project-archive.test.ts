import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { readFile, replaceFile } from '../../../../../../dev/storage/file-helpers';
import { projectArbitrary } from '../../../../../../test/support/project-arbitrary';
import {
  createEmptyStorage,
  createSampleBytes,
  createSong,
  listFilesRecursively,
  storeProject,
} from '../../../../../../test/support/stored-projects';
import { packProjectArchive } from '../pack-project-archive';
import { toSafeFileName } from '../safe-file-name';
import { unpackProjectArchive } from '../unpack-project-archive';
import { CHUNK_BYTE_COUNT } from '../zip/progress-tracker';

/** Several chunks long, and full of the signature that ends a streamed zip entry. */
const LONG_SAMPLE = createSampleBytes('PK\x07\x08', 3.5 * CHUNK_BYTE_COUNT);

async function storeLongSong() {
  const { fileStorage, rootDirectory } = createEmptyStorage();
  const song = await storeProject(fileStorage, createSong('Song', ['long.wav']));
  const samplePath = `projects/${song.id}/samples/long.wav`;
  await replaceFile(fileStorage, samplePath, LONG_SAMPLE);
  return {
    fileStorage,
    samplePath,
    pack: (options = {}) => packProjectArchive(fileStorage, song, 'shared', options),
    listSharedFiles: () => listFilesRecursively(`${rootDirectory}/shared`),
  };
}

test('generated projects and their samples survive a round trip', () =>
  fc.assert(
    fc.asyncProperty(projectArbitrary, async (project) => {
      const { fileStorage } = createEmptyStorage();
      await storeProject(fileStorage, project);
      const archivePath = await packProjectArchive(fileStorage, project, 'shared');
      const unpacked = await unpackProjectArchive(fileStorage, archivePath, 'copy');
      expect(unpacked).toEqual({ project, missingFileNames: [] });
      for (const { fileName } of project.samples) {
        const bytes = await readFile(fileStorage, `copy/samples/${fileName}`);
        expect(bytes).toEqual(createSampleBytes(fileName));
      }
    }),
    { seed: 5, numRuns: 40 },
  ));

test('a sample that holds zip signatures survives a round trip', async () => {
  const { pack, fileStorage } = await storeLongSong();
  await unpackProjectArchive(fileStorage, await pack(), 'copy');
  expect(Buffer.compare(await readFile(fileStorage, 'copy/samples/long.wav'), LONG_SAMPLE)).toBe(0);
});

test('another zip reader finds project.json and the samples', async () => {
  const { pack, fileStorage } = await storeLongSong();
  const files = unzipSync(await readFile(fileStorage, await pack()));
  expect(Object.keys(files)).toEqual(['project.json', 'samples/long.wav']);
});

test('neither direction reads more than one chunk at a time', async () => {
  const { pack, fileStorage } = await storeLongSong();
  const readBytes = jest.spyOn(fileStorage, 'readBytes');
  await unpackProjectArchive(fileStorage, await pack(), 'copy');
  const byteCounts = readBytes.mock.calls.map(([, , byteCount]) => byteCount);
  expect(Math.max(...byteCounts)).toBe(CHUNK_BYTE_COUNT);
});

test('progress rises to 1', async () => {
  const { pack } = await storeLongSong();
  const fractions: number[] = [];
  await pack({ onProgress: (fraction: number) => fractions.push(fraction) });
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.slice(-2)).toEqual([expect.closeTo(0.86), 1]);
});

test('a project with a missing sample can still be shared', async () => {
  const { pack, fileStorage, samplePath } = await storeLongSong();
  await fileStorage.deleteEntry(samplePath);
  const { missingFileNames } = await unpackProjectArchive(fileStorage, await pack(), 'copy');
  expect(missingFileNames).toEqual(['long.wav']);
});

test('cancelling leaves no file', async () => {
  const { pack, listSharedFiles } = await storeLongSong();
  const controller = new AbortController();
  const options = { onProgress: () => controller.abort(), signal: controller.signal };
  await expect(pack(options)).rejects.toMatchObject({ code: 'cancelled' });
  expect(listSharedFiles()).toEqual([]);
});

test.each([
  ['project.json', 2 ** 28 + 1, '256 MB'],
  ['long.wav', 2 ** 32, '4 GB'],
])('a %s that import would refuse is not shared', async (fileName, byteCount, limit) => {
  const { pack, fileStorage } = await storeLongSong();
  const { getEntry } = fileStorage;
  fileStorage.getEntry = async (path) => {
    const entry = await getEntry(path);
    return entry?.name === fileName ? { ...entry, byteCount } : entry;
  };
  await expect(pack()).rejects.toThrow(limit);
});

test.each([
  ['Night Transit', 'Night Transit'],
  ['../AC/DC: Live?', '-AC-DC- Live-'],
  ['..', 'Untitled'],
])('the name "%s" becomes the file name "%s"', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});
