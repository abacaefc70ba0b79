import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { InvalidProjectError } from '@polyrow/project';

import { createNodeFileStorage } from '../../../../../../dev/storage/node-file-storage';
import { replaceFile } from '../../../../../../dev/storage/file-helpers';
import { projectArbitrary } from '../../../../../../test/support/project-arbitrary';
import {
  createEmptyStorage,
  FIXTURE_DIRECTORY,
} from '../../../../../../test/support/stored-projects';
import { loadProjectDirectory, replaceProjectFile } from '../storage/project-file';

const fixtureText = readFileSync(`${FIXTURE_DIRECTORY}/project.json`, 'utf8');
const { fileStorage } = createEmptyStorage();

async function loadContent(content: string | Uint8Array) {
  await replaceFile(fileStorage, 'project/project.json', Buffer.from(content));
  return loadProjectDirectory(fileStorage, 'project');
}

async function expectLoadOrRefusal(content: string | Uint8Array) {
  await loadContent(content).catch((error) => expect(error).toBeInstanceOf(InvalidProjectError));
}

function listJsonPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listJsonPaths(child).map((path) => [key, ...path]),
  ]);
}

test('the schemaVersion 1 fixture opens with every value intact', async () => {
  const project = await loadProjectDirectory(createNodeFileStorage(FIXTURE_DIRECTORY), '.');
  expect(project).toMatchObject(JSON.parse(fixtureText));
});

test('generated projects load as they were saved', () =>
  fc.assert(
    fc.asyncProperty(projectArbitrary, async (project) => {
      await replaceProjectFile(fileStorage, project.id, project);
      expect(await loadProjectDirectory(fileStorage, project.id)).toEqual(project);
    }),
    { seed: 1, numRuns: 50 },
  ));

test('a byte-order mark and CRLF line endings are accepted', async () => {
  const project = await loadContent(`\uFEFF${fixtureText.replaceAll('\n', '\r\n')}`);
  expect(project.name).toBe('Version 1');
});

test('a truncated file is refused as invalid JSON', () =>
  expect(loadContent(fixtureText.slice(0, 500))).rejects.toThrow('project.json is not UTF-8 JSON'));

test('a directory without project.json is refused by name', () =>
  expect(loadProjectDirectory(fileStorage, 'absent')).rejects.toThrow('has no project.json'));

test('a file with any byte changed loads or is refused with a message', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(fixtureText.length - 1), fc.nat(255), (offset, byte) =>
      expectLoadOrRefusal(Buffer.from(fixtureText).fill(byte, offset, offset + 1)),
    ),
    { seed: 2, numRuns: 200 },
  ));

test('a file with any value replaced loads or is refused with a message', () => {
  const paths = listJsonPaths(JSON.parse(fixtureText));
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom('__proto__', undefined));
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), value, (path, replacement) => {
      const data = JSON.parse(fixtureText);
      path.slice(0, -1).reduce((parent, key) => parent[key], data)[path.at(-1)] = replacement;
      return expectLoadOrRefusal(JSON.stringify(data));
    }),
    { seed: 3, numRuns: 300 },
  );
});
