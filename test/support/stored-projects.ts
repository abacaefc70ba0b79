import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { installProject } from '@/features/library/storage/project-directories';
import type { FileStorage } from '@polyrow/contracts';
import { createProject, createStep, type Project, type Sample } from '@polyrow/project';

import { createNodeFileStorage } from '../../dev/storage/node-file-storage';
import { createTemporaryDirectory } from './test-services';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/schema-version-1');

export function createEmptyStorage() {
  const rootDirectory = createTemporaryDirectory();
  return { rootDirectory, fileStorage: createNodeFileStorage(rootDirectory) };
}

export function createSampleRecord(fileName: string): Sample {
  const format = { frames: 1, rate: 48000, channels: 1 } as const;
  return { id: fileName, name: fileName, fileName, ...format, origin: 'file', inCrate: false };
}

/** Bytes that differ by fileName. Storage never decodes a sample, so they need not be audio. */
export function createSampleBytes(fileName: string, byteCount = 600): Uint8Array {
  return Uint8Array.from(Buffer.alloc(byteCount, fileName));
}

/** A new project with a step on rows 0 and 40, and one sample for each of sampleFileNames. */
export function createSong(name = 'Song', sampleFileNames: string[] = []): Project {
  const project = createProject(name, randomUUID, new Date('2026-01-10T12:00:00Z'));
  project.patterns[0]!.cells[project.tracks[0]!.id] = [
    createStep({ row: 0, notes: [60] }),
    createStep({ row: 40, notes: [64] }),
  ];
  project.samples = sampleFileNames.map(createSampleRecord);
  return project;
}

/** Puts project in the library, with createSampleBytes for each sample. */
export function storeProject(fileStorage: FileStorage, project: Project): Promise<Project> {
  return installProject(fileStorage, project.id, async (directory) => {
    for (const { fileName } of project.samples) {
      await fileStorage.appendBytes(
        `${directory}/samples/${fileName}`,
        createSampleBytes(fileName),
      );
    }
    return project;
  });
}

/** The relative paths of all files under directory, sorted. */
export function listFilesRecursively(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(path.join(directory, name)).isFile())
    .sort();
}
