import { writeProjectFile } from '@/features/persistence/storage/project-file';
import { listStoredSampleFileNames } from '@/features/persistence/storage/sample-files';
import {
  getProjectDirectory,
  getSamplePath,
  getSamplesDirectory,
  PROJECT_FILE_NAME,
  SAMPLES_DIRECTORY_NAME,
} from '@/features/project/project-paths';
import type { FileStorage, OperationOptions } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import { assertProjectFileSize } from './archive-limits';
import { toSafeFileName } from './safe-file-name';
import { writeZip, type ZipSource } from './zip/write-zip';

function getArchivePath(directory: string, projectName: string): string {
  return `${directory}/${toSafeFileName(projectName)}.trackproj`;
}

/** Writes project and its stored samples to a .trackproj in directory, and returns its path. */
export async function packProjectArchive(
  fileStorage: FileStorage,
  project: Project,
  directory: string,
  options: OperationOptions = {},
): Promise<string> {
  const archivePath = getArchivePath(directory, project.name);
  const projectPath = `${directory}/${PROJECT_FILE_NAME}`;
  try {
    await writeProjectFile(fileStorage, projectPath, project);
    assertProjectFileSize((await fileStorage.getEntry(projectPath))?.byteCount ?? 0);
    const sampleSources = (await listStoredSampleFileNames(fileStorage, project)).map(
      (fileName) => ({
        name: `${SAMPLES_DIRECTORY_NAME}/${fileName}`,
        path: getSamplePath(project.id, fileName),
      }),
    );
    const projectSource = { name: PROJECT_FILE_NAME, path: projectPath, isCompressed: true };
    await writeZip(fileStorage, [projectSource, ...sampleSources], archivePath, options);
    return archivePath;
  } finally {
    await fileStorage.deleteEntry(projectPath);
  }
}

async function listSources(
  fileStorage: FileStorage,
  directory: string,
  namePrefix: string,
): Promise<ZipSource[]> {
  return (await fileStorage.listDirectory(directory))
    .filter((entry) => !entry.isDirectory)
    .map(({ name }) => ({ name: namePrefix + name, path: `${directory}/${name}` }));
}

/** Like packProjectArchive, but copies a stored project's files without loading them. */
export async function packProjectFiles(
  fileStorage: FileStorage,
  { id, name }: Pick<Project, 'id' | 'name'>,
  directory: string,
  options: OperationOptions = {},
): Promise<string> {
  const sources = [
    ...(await listSources(fileStorage, getProjectDirectory(id), '')),
    ...(await listSources(fileStorage, getSamplesDirectory(id), `${SAMPLES_DIRECTORY_NAME}/`)),
  ];
  const archivePath = getArchivePath(directory, name);
  await writeZip(fileStorage, sources, archivePath, options);
  return archivePath;
}
