import { applyPatches, enablePatches } from 'immer';

import { getProjectDirectory } from '@/features/project/project-paths';
import type { FileStorage } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import { replaceProjectFile } from './project-file';
import { copyWithVersion, getVersionMs } from './project-version';
import { deleteRecoveryFiles, readUnsavedEntries, type JournalEntry } from './recovery-files';
import { validateChangedProject } from './serialize-project';

enablePatches();

export interface RecoveryResult {
  project: Project;
  /** Journal entries that could not be applied. */
  lostEditCount: number;
}

/** The project after each entry, up to the first entry whose patches do not apply. */
function replayEntries(savedProject: Project, entries: JournalEntry[]): Project[] {
  const versions: Project[] = [];
  let project = savedProject;
  for (const { patches, versionMs } of entries) {
    try {
      project = copyWithVersion(applyPatches(project, patches), versionMs);
    } catch {
      break;
    }
    versions.push(project);
  }
  return versions;
}

async function isValidVersion(version: Project, savedProject: Project): Promise<boolean> {
  try {
    await validateChangedProject(version, savedProject);
    return version.id === savedProject.id;
  } catch {
    return false;
  }
}

/** -1 when no version is valid. */
async function findLastValidIndex(versions: Project[], savedProject: Project): Promise<number> {
  for (const [index, version] of [...versions.entries()].reverse()) {
    if (await isValidVersion(version, savedProject)) return index;
  }
  return -1;
}

/** Saves the newest valid version that the journal leads to, then clears the journal. */
export async function recoverProject(
  fileStorage: FileStorage,
  savedProject: Project,
): Promise<RecoveryResult> {
  const { id } = savedProject;
  const entries = await readUnsavedEntries(fileStorage, id, getVersionMs(savedProject));
  const versions = replayEntries(savedProject, entries);
  const index = await findLastValidIndex(versions, savedProject);
  const project = versions[index] ?? savedProject;
  await replaceProjectFile(fileStorage, getProjectDirectory(id), project);
  await deleteRecoveryFiles(fileStorage, id);
  return { project, lostEditCount: entries.length - (index + 1) };
}
