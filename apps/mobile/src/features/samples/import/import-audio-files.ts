import { getErrorMessage, isServiceError, ServiceError, type PickedFile } from '@polyrow/contracts';
import type { Sample } from '@polyrow/project';

import { sortByNaturalName } from './file-names';
import {
  importAudioFile,
  type ImportedAudio,
  type ImportOptions,
  type ImportServices,
} from './import-audio-file';

export interface BatchOptions extends ImportOptions {
  /** Names the limit that importing all of samples would pass, or returns null. */
  findLimitProblem?: (samples: Sample[]) => string | null;
}

export interface BatchResult {
  imported: ImportedAudio[];
  /** message is written for the user. */
  skipped: { fileName: string; message: string }[];
  /** Why the batch ended before its last file, written for the user. */
  stopReason: string | null;
}

export async function deleteImportedFiles(
  { fileStorage }: ImportServices,
  imported: readonly ImportedAudio[],
): Promise<void> {
  await Promise.all(imported.map(({ path }) => fileStorage.deleteEntry(path)));
}

/**
 * Imports files in natural order. An unreadable file is skipped; a limit or a full disk ends the
 * batch and keeps what came before. Cancelling rejects and leaves no file.
 */
export async function importAudioFiles(
  services: ImportServices,
  files: readonly PickedFile[],
  { onProgress, findLimitProblem, ...options }: BatchOptions,
): Promise<BatchResult> {
  const result: BatchResult = { imported: [], skipped: [], stopReason: null };
  for (const [fileIndex, file] of sortByNaturalName(files).entries()) {
    if (result.stopReason !== null || options.signal?.aborted) break;
    const reportProgress = (fileFraction: number) =>
      onProgress?.((fileIndex + fileFraction) / files.length);
    try {
      const audio = await importAudioFile(services, file, {
        ...options,
        onProgress: reportProgress,
      });
      const samples = [...result.imported, audio].map(({ sample }) => sample);
      result.stopReason = findLimitProblem?.(samples) ?? null;
      if (result.stopReason === null) result.imported.push(audio);
      else await deleteImportedFiles(services, [audio]);
    } catch (error) {
      if (isServiceError(error, 'storageFull')) result.stopReason = error.message;
      else result.skipped.push({ fileName: file.name, message: getErrorMessage(error) });
    }
    reportProgress(1);
  }
  if (options.signal?.aborted) {
    await deleteImportedFiles(services, result.imported);
    throw new ServiceError('cancelled');
  }
  return result;
}
