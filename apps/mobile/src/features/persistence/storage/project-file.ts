import { createProgressTracker } from '@/features/archive/zip/progress-tracker';
import { PROJECT_FILE_NAME } from '@/features/project/project-paths';
import { getErrorMessage, type FileStorage } from '@polyrow/contracts';
import { InvalidProjectError, parseProject, type Project } from '@polyrow/project';

import { generateProjectChunks } from './serialize-project';

/** A save writes this file in full, then moves it over project.json. */
export const NEXT_PROJECT_FILE_NAME = 'project.next.json';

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
  return parseProject(parseJson(await fileStorage.readText(path)));
}

/** Yields to the JavaScript thread between chunks, so that saving a long song delays no edit. */
async function writeProjectChunks(fileStorage: FileStorage, path: string, project: Project) {
  const advanceProgress = createProgressTracker(0, {});
  let isFirstChunk = true;
  for (const chunk of generateProjectChunks(project)) {
    await (isFirstChunk ? fileStorage.writeText(path, chunk) : fileStorage.appendText(path, chunk));
    isFirstChunk = false;
    await advanceProgress(chunk.length);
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
  await writeProjectChunks(fileStorage, nextPath, project);
  await fileStorage.moveEntry(nextPath, path);
}
