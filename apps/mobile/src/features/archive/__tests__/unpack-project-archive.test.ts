import fc from 'fast-check';
import { strToU8, zipSync, type Zippable } from 'fflate';

import { InvalidProjectError } from '@polyrow/project';

import { readFile, replaceFile } from '../../../../../../dev/storage/file-helpers';
import {
  createEmptyStorage,
  createSampleBytes,
  createSampleRecord,
  createSong,
  listFilesRecursively,
} from '../../../../../../test/support/stored-projects';
import { ArchiveError } from '../archive-error';
import { unpackProjectArchive } from '../unpack-project-archive';

const song = createSong('Song', ['Café.wav']);
const sampleBytes = createSampleBytes('Café.wav');
const DIRECTORY_HEADER = Buffer.from('PK\x01\x02');
const HEADER_OFFSETS = { flags: 8, method: 10, crc: 16, byteCount: 24 };

const encodeJson = (data: unknown) => strToU8(JSON.stringify(data));
const standardFiles = { 'project.json': encodeJson(song), 'samples/Café.wav': sampleBytes };
const createZip = (files: Zippable = standardFiles, level: 0 | 6 = 6) =>
  Buffer.from(zipSync(files, { level, mtime: '2026-01-10' }));

/** Overwrites a field in the directory header of the last entry. */
function patchLastEntry(zip: Buffer, field: keyof typeof HEADER_OFFSETS, value: number) {
  const byteCount = field === 'flags' || field === 'method' ? 2 : 4;
  zip.writeUIntLE(value, zip.lastIndexOf(DIRECTORY_HEADER) + HEADER_OFFSETS[field], byteCount);
  return zip;
}

function createCodePage437Zip() {
  const zip = createZip({ 'project.json': encodeJson(song), 'samples/Caf?.wav': sampleBytes });
  return Buffer.from(zip.toString('latin1').replaceAll('Caf?', 'Caf\x82'), 'latin1');
}

/** Moves the directory's location into ZIP64 records, as streaming zip tools do. */
function convertToZip64(zip: Buffer) {
  const endOffset = zip.length - 22;
  const endRecord = Buffer.from(zip.subarray(endOffset));
  const records = Buffer.alloc(56 + 20);
  records.write('PK\x06\x06');
  records.writeUInt32LE(endRecord.readUInt16LE(10), 32);
  records.writeUInt32LE(endRecord.readUInt32LE(12), 40);
  records.writeUInt32LE(endRecord.readUInt32LE(16), 48);
  records.write('PK\x06\x07', 56);
  records.writeUInt32LE(endOffset, 56 + 8);
  return Buffer.concat([zip.subarray(0, endOffset), records, endRecord.fill(0xff, 8, 20)]);
}

async function storeArchive(bytes: Uint8Array) {
  const { fileStorage, rootDirectory } = createEmptyStorage();
  await replaceFile(fileStorage, 'input.trackproj', bytes);
  return {
    fileStorage,
    unpack: (options = {}) =>
      unpackProjectArchive(fileStorage, 'input.trackproj', 'output', options),
    listFiles: () => listFilesRecursively(rootDirectory),
  };
}

test.each([
  ['deflated entries', createZip()],
  ['stored entries', createZip(standardFiles, 0)],
  ['an enclosing directory', createZip({ 'My Song': standardFiles })],
  ['a comment-like suffix', Buffer.concat([createZip(), Buffer.from('comment')])],
  ['ZIP64 records', convertToZip64(createZip())],
  ['names in CP437, as Explorer writes them', createCodePage437Zip()],
  [
    'Finder’s metadata and decomposed names',
    createZip({
      'Song/.DS_Store': strToU8('x'),
      'Song/project.json': encodeJson(song),
      'Song/samples/Cafe\u0301.wav': sampleBytes,
      '__MACOSX/Song/._project.json': strToU8('x'),
    }),
  ],
  [
    'backslashes and another letter case',
    createZip({ 'Song\\project.json': encodeJson(song), 'Song\\Samples\\CAFÉ.WAV': sampleBytes }),
  ],
  [
    'a byte-order mark',
    createZip({ ...standardFiles, 'project.json': strToU8(`\uFEFF${JSON.stringify(song)}`) }),
  ],
])('an archive with %s is accepted', async (_description, bytes) => {
  const { unpack, fileStorage, listFiles } = await storeArchive(bytes);
  expect(await unpack()).toEqual({ project: song, missingFileNames: [] });
  expect(await readFile(fileStorage, 'output/samples/Café.wav')).toEqual(sampleBytes);
  expect(listFiles()).toEqual([
    'input.trackproj',
    'output/project.json',
    'output/samples/Café.wav',
  ]);
});

const createZipOfProject = (fields: object) =>
  createZip({ 'project.json': encodeJson({ ...song, ...fields }) });
const createZipWithEntry = (name: string) => createZip({ ...standardFiles, [name]: sampleBytes });
const manyFiles = Object.fromEntries(
  Array.from({ length: 4096 }, (_, index) => [`file${index}`, new Uint8Array(0)]),
);

test.each([
  ['no zip data', strToU8('RIFF'), 'not a .trackproj file'],
  ['no bytes', new Uint8Array(0), 'not a .trackproj file'],
  ['its end cut off', createZip().subarray(0, 400), 'only partly copied'],
  ['no project.json', createZip({ 'notes.txt': sampleBytes }), 'has no project.json'],
  ['two projects', createZip({ a: standardFiles, b: standardFiles }), 'more than one project'],
  ['a newer schemaVersion', createZipOfProject({ schemaVersion: 2 }), 'newer version of Polyrow'],
  ['invalid data', createZipOfProject({ bpm: 9000 }), 'not valid: bpm'],
  ['a project id that is a path', createZipOfProject({ id: '../other' }), 'not valid: id'],
  [
    'a fileName that is a path',
    createZipOfProject({ samples: [createSampleRecord('../../escape.wav')] }),
    'samples.0.fileName',
  ],
  ['a parent path', createZipWithEntry('samples/../../escape.wav'), 'leaves the project'],
  ['a parent path with backslashes', createZipWithEntry('..\\escape.wav'), 'leaves the project'],
  ['an absolute path', createZipWithEntry('/escape.wav'), 'leaves the project'],
  ['a drive path', createZipWithEntry('C:\\escape.wav'), 'leaves the project'],
  ['a wrong CRC', patchLastEntry(createZip(), 'crc', 1), 'Café.wav" does not match its checksum'],
  ['an understated size', patchLastEntry(createZip(), 'byteCount', 10), 'larger than it claims'],
  ['a password', patchLastEntry(createZip(), 'flags', 0x801), 'password'],
  ['LZMA compression', patchLastEntry(createZip(), 'method', 14), 'kind of compression'],
  ['too many entries', createZip({ ...standardFiles, ...manyFiles }, 0), 'The limit is 4096'],
  ['more than 4 GB', patchLastEntry(createZip(), 'byteCount', 2 ** 32 - 2), 'limit of 4 GB'],
  [
    'a project.json over 256 MB',
    patchLastEntry(createZipOfProject({}), 'byteCount', 2 ** 28 + 1),
    'limit of 256 MB',
  ],
])('an archive with %s is refused and leaves nothing', async (_description, bytes, message) => {
  const { unpack, listFiles } = await storeArchive(bytes);
  await expect(unpack()).rejects.toThrow(message);
  expect(listFiles()).toEqual(['input.trackproj']);
});

test('a sample that the archive lacks stays in the project and is named', async () => {
  const { unpack } = await storeArchive(createZipOfProject({}));
  expect(await unpack()).toEqual({ project: song, missingFileNames: ['Café.wav'] });
});

test('samples larger than the free space are refused before they are written', async () => {
  const { unpack, fileStorage } = await storeArchive(createZip());
  fileStorage.getAvailableBytes = async () => sampleBytes.length - 1;
  await expect(unpack()).rejects.toMatchObject({ code: 'storageFull' });
});

test('cancelling leaves nothing', async () => {
  const { unpack, listFiles } = await storeArchive(createZip());
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && controller.abort();
  await expect(unpack({ onProgress, signal: controller.signal })).rejects.toThrow('Cancelled');
  expect(listFiles()).toEqual(['input.trackproj']);
});

test.each([0, 6] as const)(
  'a mutated archive of level %i gives the original project or a message',
  async (level) => {
    const zip = convertToZip64(createZip(standardFiles, level));
    // Most offsets come from the end, where the directory is.
    const offsetFromEnd = fc.oneof(fc.nat(250), fc.nat(zip.length - 1));
    const mutations = fc.array(fc.tuple(offsetFromEnd, fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    });
    const { unpack, fileStorage } = await storeArchive(zip);
    await fc.assert(
      fc.asyncProperty(mutations, async (changes) => {
        const bytes = Buffer.from(zip);
        for (const [offset, byte] of changes) bytes[bytes.length - 1 - offset] = byte;
        await replaceFile(fileStorage, 'input.trackproj', bytes);
        await unpack().then(
          ({ project }) => expect(project).toEqual(song),
          (error) => expect([ArchiveError, InvalidProjectError]).toContain(error.constructor),
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  },
);
