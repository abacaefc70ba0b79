import { randomUUID } from 'expo-crypto';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import type { AppThunk } from '@/store/types';
import { TEMPORARY_DIRECTORY } from '@polyrow/contracts';
import { formatCount } from '@polyrow/project';

import { crateLoaded, crateLoadFailed, soundDeleted, soundStored } from './crate-slice';
import { isCopyOfSound, type Sound, type SoundDetails } from './sound';
import { deleteSoundFiles, readCrate, storeSound, writeDetails } from './storage/crate-files';

/** Dispatched at launch. It also repairs a recording that the previous launch did not finish. */
export function loadCrate(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const { sounds, recoveredNames, unreadableCount } = await readCrate(services);
      dispatch(crateLoaded(sounds));
      if (recoveredNames.length > 0) {
        const title = `Recovered ${formatCount(recoveredNames.length, 'sound')}`;
        const detail = `Find ${recoveredNames.slice(0, 3).join(', ')} in the Crate.`;
        dispatch(noticeRaised({ tone: 'success', title, detail }));
      }
      if (unreadableCount > 0) {
        const title = `Could not read ${formatCount(unreadableCount, 'sound')} in the Crate`;
        dispatch(noticeRaised({ tone: 'warning', title, detail: 'The others are not affected.' }));
      }
    } catch {
      dispatch(crateLoadFailed());
    }
  };
}

export function changeSound(
  sound: Sound,
  changes: Partial<Pick<SoundDetails, 'name' | 'isLoop'>>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    const changedSound = { ...sound, ...changes };
    try {
      await writeDetails(fileStorage, sound.id, changedSound);
      dispatch(soundStored(changedSound));
    } catch (error) {
      dispatch(reportFailure('Could not save the change', error));
    }
  };
}

/** Projects keep their copies. */
export function deleteSound(sound: Sound): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage }) => {
    try {
      await deleteSoundFiles(fileStorage, sound.id);
      dispatch(soundDeleted(sound.id));
    } catch (error) {
      dispatch(reportFailure('Could not delete the sound', error));
    }
  };
}

/** Copies a sample of the open project into the crate. */
export function keepProjectSound(sound: Sound): AppThunk<Promise<Sound | null>> {
  return async (dispatch, getState, { fileStorage }) => {
    const id = randomUUID();
    const copyPath = `${TEMPORARY_DIRECTORY}/${id}.wav`;
    try {
      await fileStorage.copyFile(sound.path, copyPath);
      const storedSound = await storeSound(fileStorage, id, copyPath, sound);
      if (storedSound === null) return null;
      dispatch(soundStored(storedSound));
      if (getState().project.current !== null) dispatch(markSamplesInCrate(sound));
      dispatch(noticeRaised({ tone: 'success', title: `Added ${sound.name} to the Crate` }));
      return storedSound;
    } catch (error) {
      dispatch(reportFailure('Could not add the sound', error));
      await fileStorage.deleteEntry(copyPath);
      return null;
    }
  };
}

function markSamplesInCrate(sound: Sound): AppThunk<boolean> {
  return editProject('Add to Crate', (project) => {
    for (const sample of project.samples) sample.inCrate ||= isCopyOfSound(sample, sound);
  });
}
