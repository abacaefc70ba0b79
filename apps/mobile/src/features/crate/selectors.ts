import { createSelector } from '@reduxjs/toolkit';

import { getSamplePath } from '@/features/project/project-paths';
import { selectInstruments, selectProject, selectTracks } from '@/features/project/selectors';
import type { RootState } from '@/store/types';
import { getTrackColor } from '@polyrow/theme';

import { FACTORY_CRATE_SOUNDS } from './factory-sounds';
import type { SoundUse, SoundUses } from './list-sounds';
import { describeSample, isCopyOfSound, type Sound } from './sound';

const selectProjectId = (state: RootState) => selectProject(state).id;
const selectSamples = (state: RootState) => selectProject(state).samples;

export const selectCrateSounds = (state: RootState) => state.crate.sounds;

/** The crate's sounds, the samples that only the open project holds, then the factory's. */
export const selectAllSounds = createSelector(
  [selectCrateSounds, selectSamples, selectProjectId],
  (crateSounds, samples, projectId) => {
    const projectSounds: Sound[] = [];
    for (const sample of samples) {
      const isListed = (sound: Sound) => isCopyOfSound(sample, sound);
      if (
        [crateSounds, projectSounds, FACTORY_CRATE_SOUNDS].some((sounds) => sounds.some(isListed))
      )
        continue;
      projectSounds.push({
        ...describeSample(sample),
        // The demo's samples have the ids of the factory sounds that they came from.
        id: `project-${sample.id}`,
        sourceSampleId: sample.id,
        location: 'project',
        path: getSamplePath(projectId, sample.fileName),
        byteCount: 0,
      });
    }
    return [...crateSounds, ...projectSounds, ...FACTORY_CRATE_SOUNDS];
  },
);

/** The first track that plays each sound, by the sound's id. */
export const selectSoundUses = createSelector(
  [selectAllSounds, selectSamples, selectTracks, selectInstruments],
  (sounds, samples, tracks, instruments): SoundUses => {
    const uses = new Map<string, SoundUse>();
    for (const track of tracks) {
      const instrument = instruments.find(({ id }) => id === track.instrumentId);
      if (instrument?.type !== 'sampler') continue;
      const sampleIds = new Set(instrument.state.zones.map((zone) => zone.sampleId));
      for (const sample of samples.filter(({ id }) => sampleIds.has(id))) {
        const sound = sounds.find((candidate) => isCopyOfSound(sample, candidate));
        if (sound === undefined || uses.has(sound.id)) continue;
        uses.set(sound.id, { trackName: track.name, color: getTrackColor(track.colorIndex) });
      }
    }
    return uses;
  },
);

/** True while the user has neither collected a sound nor used one in the open project. */
export const selectIsCrateEmpty = (state: RootState) =>
  selectCrateSounds(state).length === 0 && selectSamples(state).length === 0;
