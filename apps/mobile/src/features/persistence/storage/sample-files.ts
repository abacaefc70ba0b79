import { getSamplePath, getSamplesDirectory } from '@/features/project/project-paths';
import type { FileStorage } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

/** Apple's file systems ignore case and list names in decomposed Unicode. */
export function normalizeFileName(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

export function listSampleFileNames(project: Project): string[] {
  return [...new Set(project.samples.map((sample) => sample.fileName))];
}

/** The names of the project's sample files that exist; a missing sample has no file. */
export async function listStoredSampleFileNames(
  fileStorage: FileStorage,
  project: Project,
): Promise<string[]> {
  const fileNames = listSampleFileNames(project);
  const entries = await Promise.all(
    fileNames.map((fileName) => fileStorage.getEntry(getSamplePath(project.id, fileName))),
  );
  return fileNames.filter((_fileName, index) => entries[index] !== null);
}

/** Only for a closed, fully saved project: undo history or a journal can refer to other files. */
export async function deleteUnusedSampleFiles(
  fileStorage: FileStorage,
  project: Project,
): Promise<void> {
  const usedNames = new Set(listSampleFileNames(project).map(normalizeFileName));
  for (const { name } of await fileStorage.listDirectory(getSamplesDirectory(project.id))) {
    if (usedNames.has(normalizeFileName(name))) continue;
    await fileStorage.deleteEntry(getSamplePath(project.id, name));
  }
}
