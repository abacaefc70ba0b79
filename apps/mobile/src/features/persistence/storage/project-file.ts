import { PROJECT_FILE_NAME } from '@/features/project/project-paths';
import { getErrorMessage, type FileStorage } from '@polyrow/contracts';
import { InvalidProjectError, parseProject, type Project } from '@polyrow/project';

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

/** Replaces an existing project's file. A complete version is on disk at every moment. */
export async function replaceProjectFile(
  fileStorage: FileStorage,
  directory: string,
  text: string,
): Promise<void> {
  const path = `${directory}/${PROJECT_FILE_NAME}`;
  const nextPath = `${directory}/${NEXT_PROJECT_FILE_NAME}`;
  if ((await findCompleteFile(fileStorage, directory)) === nextPath) {
    await fileStorage.moveEntry(nextPath, path);
  }
  await fileStorage.writeText(nextPath, text);
  await fileStorage.moveEntry(nextPath, path);
}
