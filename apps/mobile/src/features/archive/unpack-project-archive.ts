import { loadProjectDirectory } from '@/features/persistence/storage/project-file';
import {
  listSampleFileNames,
  normalizeFileName,
} from '@/features/persistence/storage/sample-files';
import { PROJECT_FILE_NAME, SAMPLES_DIRECTORY_NAME } from '@/features/project/project-paths';
import { ServiceError, type FileStorage, type OperationOptions } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import { ArchiveError } from './archive-error';
import { ARCHIVE_LIMITS, assertProjectFileSize, assertUnpackedSize } from './archive-limits';
import { readCentralDirectory, type ZipEntry } from './zip/central-directory';
import { extractEntry } from './zip/extract-entry';
import { createProgressTracker } from './zip/progress-tracker';

export interface UnpackedProject {
  project: Project;
  /** Samples that the project lists and the archive lacks. */
  missingFileNames: string[];
}

const ABSOLUTE_PATH_PATTERN = /^(\/|[a-z]:)/i;

function assertContainedPath({ name }: ZipEntry): void {
  if (ABSOLUTE_PATH_PATTERN.test(name) || name.split('/').includes('..')) {
    throw new ArchiveError(`The file holds a path that leaves the project: "${name}".`);
  }
}

function getDepth(entry: ZipEntry): number {
  return entry.name.split('/').length;
}

/** The project may be inside enclosing directories; the outermost project.json is the project. */
function findProjectEntry(entries: ZipEntry[]): ZipEntry {
  const [first, second] = entries
    .filter(({ name }) => name.split('/').pop() === PROJECT_FILE_NAME)
    .filter(({ name }) => !name.startsWith('__MACOSX/'))
    .sort((left, right) => getDepth(left) - getDepth(right));
  if (first === undefined) {
    throw new ArchiveError(`This is not a Polyrow project: it has no ${PROJECT_FILE_NAME}.`);
  }
  if (second !== undefined && getDepth(second) === getDepth(first)) {
    throw new ArchiveError('The file holds more than one project. Zip each one on its own.');
  }
  return first;
}

function createEntryFinder(entries: ZipEntry[]): (name: string) => ZipEntry | undefined {
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const byNormalizedName = new Map(entries.map((entry) => [normalizeFileName(entry.name), entry]));
  return (name) => byName.get(name) ?? byNormalizedName.get(normalizeFileName(name));
}

function sumByteCounts(entries: ZipEntry[]): number {
  return entries.reduce((total, entry) => total + entry.byteCount, 0);
}

async function extractProject(
  fileStorage: FileStorage,
  archivePath: string,
  directory: string,
  options: OperationOptions,
): Promise<UnpackedProject> {
  const entries = await readCentralDirectory(fileStorage, archivePath, ARCHIVE_LIMITS.entryCount);
  entries.forEach(assertContainedPath);
  assertUnpackedSize(sumByteCounts(entries));
  const projectEntry = findProjectEntry(entries);
  assertProjectFileSize(projectEntry.byteCount);

  const projectPath = `${directory}/${PROJECT_FILE_NAME}`;
  const checkCancellation = createProgressTracker(0, options);
  await extractEntry(fileStorage, archivePath, projectEntry, projectPath, checkCancellation);
  const project = await loadProjectDirectory(fileStorage, directory);

  // Destinations come from the validated project, never from an entry's name.
  const findEntry = createEntryFinder(entries);
  const enclosingPath = projectEntry.name.slice(0, -PROJECT_FILE_NAME.length);
  const samples = listSampleFileNames(project).map((fileName) => ({
    fileName,
    entry: findEntry(`${enclosingPath}${SAMPLES_DIRECTORY_NAME}/${fileName}`),
  }));
  const sampleByteCount = sumByteCounts(samples.flatMap(({ entry }) => entry ?? []));
  assertUnpackedSize(sampleByteCount);
  if (sampleByteCount > (await fileStorage.getAvailableBytes())) {
    throw new ServiceError('storageFull');
  }

  const advanceProgress = createProgressTracker(sampleByteCount, options);
  for (const { fileName, entry } of samples) {
    if (entry === undefined) continue;
    const path = `${directory}/${SAMPLES_DIRECTORY_NAME}/${fileName}`;
    await extractEntry(fileStorage, archivePath, entry, path, advanceProgress);
  }
  const missingSamples = samples.filter(({ entry }) => entry === undefined);
  return { project, missingFileNames: missingSamples.map(({ fileName }) => fileName) };
}

/** Unpacks a .trackproj into directory, which must be new: a failure or cancellation deletes it. */
export async function unpackProjectArchive(
  fileStorage: FileStorage,
  archivePath: string,
  directory: string,
  options: OperationOptions = {},
): Promise<UnpackedProject> {
  try {
    return await extractProject(fileStorage, archivePath, directory, options);
  } catch (error) {
    await fileStorage.deleteEntry(directory);
    throw error;
  }
}
