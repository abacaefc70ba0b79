import { randomUUID } from 'expo-crypto';

import { runOperation } from '@/features/library/run-operation';
import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { describeImport } from '@/features/samples/import/describe-import';
import { importAudioFiles } from '@/features/samples/import/import-audio-files';
import { getUrlFileName } from '@/services/audio-links';
import type { AppThunk } from '@/store/types';
import { TEMPORARY_DIRECTORY, type PickedFile } from '@polyrow/contracts';
import type { Sample } from '@polyrow/project';

import { soundStored } from './crate-slice';
import { describeImportedAudio } from './sound';
import { storeSound } from './storage/crate-files';

/** Resolves to whether a sound was added. A failure is shown, never thrown. */
type CollectThunk = AppThunk<Promise<boolean>>;

/** Converts temporary files into sounds of the crate, then deletes them. */
export function collectFiles(files: readonly PickedFile[], origin: Sample['origin']): CollectThunk {
  return async (dispatch, _getState, services) => {
    const { fileStorage } = services;
    const labels = {
      title: 'Adding to the Crate',
      subject: files.length === 1 ? (files[0]?.name ?? '') : `${files.length} files`,
      failureTitle: 'Could not add the audio',
    };
    const result = await dispatch(
      runOperation(labels, async (operation) => {
        const batch = await importAudioFiles(services, files, {
          ...operation,
          destinationDirectory: TEMPORARY_DIRECTORY,
          createId: randomUUID,
          origin,
        });
        // The last is stored first, so that "newest first" shows a kit in its order.
        for (const audio of [...batch.imported].reverse()) {
          const details = describeImportedAudio(audio);
          const sound = await storeSound(fileStorage, audio.sample.id, audio.path, details);
          if (sound !== null) dispatch(soundStored(sound));
        }
        return batch;
      }),
    );
    await Promise.all(files.map(({ path }) => fileStorage.deleteEntry(path)));
    if (result !== null) dispatch(noticeRaised(describeImport(result)));
    return result !== null && result.imported.length > 0;
  };
}

export function collectPickedFiles(): CollectThunk {
  return async (dispatch, _getState, { filePicker }) => {
    try {
      const files = await filePicker.pickAudioFiles();
      return files.length > 0 && (await dispatch(collectFiles(files, 'file')));
    } catch (error) {
      dispatch(reportFailure('Could not open the files', error));
      return false;
    }
  };
}

export function collectWebAudio(url: string): CollectThunk {
  return async (dispatch, getState, { fetchAudio }) => {
    // A page can request downloads by script, so requests do not queue up.
    if (getState().library.operations.length > 0) return false;
    const labels = {
      title: 'Downloading',
      subject: getUrlFileName(url),
      failureTitle: 'Download failed',
    };
    const file = await dispatch(runOperation(labels, (operation) => fetchAudio(url, operation)));
    return file !== null && dispatch(collectFiles([file], 'web'));
  };
}
