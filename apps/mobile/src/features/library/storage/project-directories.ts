import {
  loadProjectDirectory,
  writeProjectFile,
} from '@/features/persistence/storage/project-file';
import { listStoredSampleFileNames } from '@/features/persistence/storage/sample-files';
import {
  getProjectDirectory,
  getSamplePath,
  getSamplesDirectory,
  PROJECT_FILE_NAME,
  SAMPLES_DIRECTORY_NAME,
} from '@/features/project/project-paths';
import { createProgressTracker } from '@/features/archive/zip/progress-tracker';
import { TEMPORARY_DIRECTORY, type FileStorage, type OperationOptions } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

/** The directory's name is the project's id, whatever a copied file says. */
export async function loadStoredProject(
  fileStorage: FileStorage,
  projectId: string,
): Promise<Project> {
  const project = await loadProjectDirectory(fileStorage, getProjectDirectory(projectId));
  return { ...project, id: projectId };
}

/**
 * Builds a project in the temporary directory and then moves it into the library, so that a
 * failure or a kill leaves no partial project. buildProject writes the samples into directory.
 */
export async function installProject(
  fileStorage: FileStorage,
  projectId: string,
  buildProject: (directory: string) => Promise<Project>,
): Promise<Project> {
  const directory = `${TEMPORARY_DIRECTORY}/${projectId}`;
  try {
    const project = { ...(await buildProject(directory)), id: projectId };
    await fileStorage.createDirectory(`${directory}/${SAMPLES_DIRECTORY_NAME}`);
    await writeProjectFile(fileStorage, `${directory}/${PROJECT_FILE_NAME}`, project);
    await fileStorage.moveEntry(directory, getProjectDirectory(projectId));
    return project;
  } catch (error) {
    await fileStorage.deleteEntry(directory);
    throw error;
  }
}

export async function copyProjectSamples(
  fileStorage: FileStorage,
  project: Project,
  directory: string,
  options: OperationOptions,
): Promise<void> {
  const fileNames = await listStoredSampleFileNames(fileStorage, project);
  const advanceProgress = createProgressTracker(fileNames.length, options);
  for (const fileName of fileNames) {
    const destinationPath = `${directory}/${SAMPLES_DIRECTORY_NAME}/${fileName}`;
    await fileStorage.copyFile(getSamplePath(project.id, fileName), destinationPath);
    await advanceProgress(1);
  }
}

export async function measureProjectBytes(
  fileStorage: FileStorage,
  projectId: string,
): Promise<number> {
  const entries = [
    ...(await fileStorage.listDirectory(getProjectDirectory(projectId))),
    ...(await fileStorage.listDirectory(getSamplesDirectory(projectId))),
  ];
  return entries.reduce((total, entry) => total + (entry.isDirectory ? 0 : entry.byteCount), 0);
}
