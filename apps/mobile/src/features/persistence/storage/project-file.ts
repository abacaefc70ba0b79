import { freezeDeep } from '@/features/project/freeze-deep';
import { PROJECT_FILE_NAME } from '@/features/project/project-paths';
import { createTimeSlicer } from '@/features/project/time-slicer';
import { getErrorMessage, type FileStorage } from '@polyrow/contracts';
import { InvalidProjectError, parseProjectIncrementally, type Project } from '@polyrow/project';

import { generateProjectChunks } from './serialize-project';

/** A save writes this file in full, then moves it over project.json. */
export const NEXT_PROJECT_FILE_NAME = 'project.next.json';
export const BACKUP_FILE_NAME = 'project.backup.json';

/** The age by which the operating system has written a file from its cache to the disk. */
const FLUSHED_AGE_MS = 60_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new InvalidProjectError(
      'invalidData',
      `The project data is not valid: ${PROJECT_FILE_NAME} is not UTF-8 JSON (${getErrorMessage(error)}).`,
    );
  }
}

/**
 * Yields to the JavaScript thread between patterns. It also freezes each one, which the store
 * would otherwise do for all of them at once.
 */
async function readProjectFile(fileStorage: FileStorage, path: string): Promise<Project> {
  const text = await fileStorage.readText(path);
  const yieldIfDue = createTimeSlicer();
  const parser = parseProjectIncrementally(parseJson(text));
  for (;;) {
    await yieldIfDue();
    const { done, value } = parser.next();
    if (done) return value;
    freezeDeep(value);
  }
}

/**
 * A move deletes its destination first, so an interrupted save can leave only the next file.
 * That file is then complete, because the move starts after the write.
 */
async function findCompleteFile(fileStorage: FileStorage, directory: string) {
  for (const fileName of [PROJECT_FILE_NAME, NEXT_PROJECT_FILE_NAME]) {
    const path = `${directory}/${fileName}`;
    if ((await fileStorage.getEntry(path)) !== null) return path;
  }
  return null;
}

/** Reads the last saved version and writes nothing. Rejects with InvalidProjectError on bad data. */
export async function loadProjectDirectory(
  fileStorage: FileStorage,
  directory: string,
): Promise<Project> {
  const path = await findCompleteFile(fileStorage, directory);
  if (path === null) {
    throw new InvalidProjectError('invalidData', `The project has no ${PROJECT_FILE_NAME} file.`);
  }
  return readProjectFile(fileStorage, path);
}

export async function loadProjectBackup(
  fileStorage: FileStorage,
  directory: string,
): Promise<Project> {
  return readProjectFile(fileStorage, `${directory}/${BACKUP_FILE_NAME}`);
}

/**
 * FileStorage cannot flush, so a power loss can empty any recent file. The replaced version
 * becomes the backup only when it is old enough to survive one.
 */
async function keepFlushedVersion(fileStorage: FileStorage, directory: string): Promise<void> {
  const path = `${directory}/${PROJECT_FILE_NAME}`;
  const file = await fileStorage.getEntry(path);
  if (file === null || Date.now() - file.modifiedAtMs < FLUSHED_AGE_MS) return;
  await fileStorage.moveEntry(path, `${directory}/${BACKUP_FILE_NAME}`);
}

/** Yields to the JavaScript thread between chunks, so that saving a long song delays no edit. */
export async function writeProjectFile(fileStorage: FileStorage, path: string, project: Project) {
  const yieldIfDue = createTimeSlicer();
  let isFirstChunk = true;
  for (const chunk of generateProjectChunks(project)) {
    await (isFirstChunk ? fileStorage.writeText(path, chunk) : fileStorage.appendText(path, chunk));
    isFirstChunk = false;
    await yieldIfDue();
  }
}

/** Replaces an existing project's file. A complete version is on disk at every moment. */
export async function replaceProjectFile(
  fileStorage: FileStorage,
  directory: string,
  project: Project,
): Promise<void> {
  const path = `${directory}/${PROJECT_FILE_NAME}`;
  const nextPath = `${directory}/${NEXT_PROJECT_FILE_NAME}`;
  if ((await findCompleteFile(fileStorage, directory)) === nextPath) {
    await fileStorage.moveEntry(nextPath, path);
  }
  await writeProjectFile(fileStorage, nextPath, project);
  await keepFlushedVersion(fileStorage, directory);
  await fileStorage.moveEntry(nextPath, path);
}
