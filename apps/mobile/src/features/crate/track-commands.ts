import { randomUUID } from 'expo-crypto';

import { FACTORY_SOUNDS } from '@/features/factory-sounds/factory-catalog';
import { loadFactorySound } from '@/features/factory-sounds/factory-commands';
import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { editOrAddTrack } from '@/features/tracks/track-commands';
import type { AppThunk } from '@/store/types';
import {
  loadSamplesIntoTrack,
  replaceZoneSample,
  type SampleSource,
  type ZoneAddress,
} from '@polyrow/project';

import { createSampleSource, type Sound } from './sound';
import { copySoundToProject } from './storage/sound-files';

/** Resolves to null after a shown failure, or when the project is no longer open. */
function copySounds(sounds: readonly Sound[]): AppThunk<Promise<SampleSource[] | null>> {
  return async (dispatch, getState, { fileStorage }) => {
    const projectId = getState().project.current?.id;
    if (projectId === undefined) return null;
    try {
      for (const sound of sounds) await copySoundToProject(fileStorage, sound, projectId);
    } catch (error) {
      dispatch(reportFailure('Could not use the sound', error));
      return null;
    }
    if (getState().project.current?.id !== projectId) return null;
    return sounds.map((sound) => createSampleSource(sound, randomUUID()));
  };
}

/** Copies sounds into the project and onto a track; a null trackId adds one. Several make a kit. */
export function loadSoundsIntoTrack(
  trackId: string | null,
  sounds: readonly Sound[],
): AppThunk<Promise<boolean>> {
  const factorySound = FACTORY_SOUNDS.find(({ id }) => id === sounds[0]?.id);
  if (factorySound && sounds.length === 1) return loadFactorySound(trackId, factorySound);

  return async (dispatch) => {
    const sources = await dispatch(copySounds(sounds));
    if (sources === null) return false;
    const label = sounds.length === 1 ? 'Load sample' : 'Load samples';
    const loadedId = dispatch(
      editOrAddTrack(label, trackId, 'sampler', (project, id) =>
        loadSamplesIntoTrack(project, id, sources, randomUUID),
      ),
    );
    if (loadedId === null) return false;
    const subject = sounds.length === 1 ? sounds[0]?.name : `${sounds.length} samples`;
    dispatch(noticeRaised({ tone: 'success', title: `Loaded ${subject}` }));
    return true;
  };
}

export function loadSoundIntoZone(address: ZoneAddress, sound: Sound): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [source] = (await dispatch(copySounds([sound]))) ?? [];
    if (source === undefined) return;
    dispatch(
      editProject('Replace sample', (project) => replaceZoneSample(project, address, source)),
    );
  };
}
