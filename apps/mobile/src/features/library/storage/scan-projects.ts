import { z } from 'zod';

import { BACKUP_FILE_NAME } from '@/features/persistence/storage/project-file';
import { getVersionMs } from '@/features/persistence/storage/project-version';
import {
  JOURNAL_FILE_NAME,
  readUnsavedEntries,
} from '@/features/persistence/storage/recovery-files';
import {
  getProjectDirectory,
  PROJECT_FILE_NAME,
  PROJECTS_DIRECTORY,
} from '@/features/project/project-paths';
import { getErrorMessage, type FileEntry, type FileStorage } from '@polyrow/contracts';
import { InvalidProjectError, type Project } from '@polyrow/project';

import { summarizeProject, type LibraryEntry } from '../library-entry';
import { loadStoredProject } from './project-directories';

const projectIdSchema = z.guid();

function findProjectFile(files: FileEntry[]): FileEntry | undefined {
  return files.find(({ name }) => name === PROJECT_FILE_NAME);
}

function getFileSignature(files: FileEntry[]): string {
  const file = findProjectFile(files);
  return file === undefined ? '' : `${file.byteCount}@${file.modifiedAtMs}`;
}

function createReadyEntry(project: Project, files: FileEntry[]): LibraryEntry {
  return {
    status: 'ready',
    id: project.id,
    name: project.name,
    updatedAtMs: getVersionMs(project),
    unsavedEditAtMs: null,
    summary: summarizeProject(project),
    fileSignature: getFileSignature(files),
  };
}

function createUnreadableEntry(
  known: Pick<LibraryEntry, 'id' | 'name' | 'updatedAtMs'>,
  files: FileEntry[],
  error: unknown,
): LibraryEntry {
  const isNewer = error instanceof InvalidProjectError && error.reason === 'newerVersion';
  return {
    ...known,
    status: isNewer ? 'newerVersion' : 'damaged',
    unsavedEditAtMs: null,
    problem: getErrorMessage(error),
    backupSavedAtMs: files.find(({ name }) => name === BACKUP_FILE_NAME)?.modifiedAtMs ?? null,
  };
}

async function addRecoveryState(
  fileStorage: FileStorage,
  entry: LibraryEntry,
  files: FileEntry[],
): Promise<LibraryEntry> {
  const unsavedEntries = files.some(({ name }) => name === JOURNAL_FILE_NAME)
    ? await readUnsavedEntries(fileStorage, entry.id, entry.updatedAtMs)
    : [];
  return { ...entry, unsavedEditAtMs: unsavedEntries.at(-1)?.versionMs ?? null };
}

/** Describes a project that is in memory exactly as it is on disk, without reading it again. */
export async function describeSavedProject(
  fileStorage: FileStorage,
  project: Project,
): Promise<LibraryEntry> {
  const files = await fileStorage.listDirectory(getProjectDirectory(project.id));
  return addRecoveryState(fileStorage, createReadyEntry(project, files), files);
}

function isCurrentEntry(entry: LibraryEntry | undefined, files: FileEntry[]) {
  return (
    entry?.status === 'ready' &&
    entry.fileSignature !== '' &&
    entry.fileSignature === getFileSignature(files)
  );
}

/** Loads the project only when cachedEntry is missing or stale. Never rejects. */
export async function scanProject(
  fileStorage: FileStorage,
  projectId: string,
  cachedEntry?: LibraryEntry,
): Promise<LibraryEntry> {
  let files: FileEntry[] = [];
  try {
    files = await fileStorage.listDirectory(getProjectDirectory(projectId));
    const entry =
      cachedEntry !== undefined && isCurrentEntry(cachedEntry, files)
        ? cachedEntry
        : createReadyEntry(await loadStoredProject(fileStorage, projectId), files);
    return await addRecoveryState(fileStorage, entry, files);
  } catch (error) {
    const name = cachedEntry?.name ?? 'Unknown project';
    const updatedAtMs = findProjectFile(files)?.modifiedAtMs ?? cachedEntry?.updatedAtMs ?? 0;
    return createUnreadableEntry({ id: projectId, name, updatedAtMs }, files, error);
  }
}

/** The directories decide which projects exist; cachedEntries only save reading them. */
export async function scanProjects(
  fileStorage: FileStorage,
  cachedEntries: LibraryEntry[],
): Promise<LibraryEntry[]> {
  const cachedEntriesById = new Map(cachedEntries.map((entry) => [entry.id, entry]));
  const entries: LibraryEntry[] = [];
  // One at a time, so that a rebuild holds one project in memory.
  for (const { name, isDirectory } of await fileStorage.listDirectory(PROJECTS_DIRECTORY)) {
    if (!isDirectory || !projectIdSchema.safeParse(name).success) continue;
    entries.push(await scanProject(fileStorage, name, cachedEntriesById.get(name)));
  }
  return entries;
}
