import { randomUUID } from 'expo-crypto';

import { soundStored } from '@/features/crate/crate-slice';
import { selectCrateSounds } from '@/features/crate/selectors';
import { DEFAULT_SOUND_DETAILS, type Sound, type SoundDetails } from '@/features/crate/sound';
import { deleteSoundFiles, finishSound, writeDetails } from '@/features/crate/storage/crate-files';
import { noticeRaised, type Notice } from '@/features/notices/notice-actions';
import type { AppThunk, RootState } from '@/store/types';
import type { RecordingOutcome } from '@polyrow/contracts';
import { createUniqueName, LIMITS } from '@polyrow/project';

import { selectSourceName, type RecordingSource } from './recording-source';

export const RECORDING_LIMIT_SECONDS = LIMITS.importSeconds;

export interface Take {
  id: string;
  details: SoundDetails;
}

export type TakeOutcome = RecordingOutcome | 'limitReached' | 'discarded';

const EARLY_END_TITLES: Partial<Record<TakeOutcome, string>> = {
  storageFull: 'This device is out of space',
  interrupted: 'The recording was interrupted',
  limitReached: `Recording stopped at ${RECORDING_LIMIT_SECONDS / 60} minutes`,
};

export function selectNextTakeName(state: RootState, source: RecordingSource): string {
  const stem = selectSourceName(state, source).slice(0, LIMITS.nameLength - ' take 1000'.length);
  return createUniqueName(`${stem} take 1`, selectCrateSounds(state));
}

/** Stores the take's details before its audio, so that the next launch finds it after a kill. */
export function beginTake(source: RecordingSource, isLoop: boolean): AppThunk<Promise<Take>> {
  return async (_dispatch, getState, { fileStorage }) => {
    const id = randomUUID();
    const details: SoundDetails = {
      ...DEFAULT_SOUND_DETAILS,
      name: selectNextTakeName(getState(), source),
      origin: 'record',
      isLoop,
      addedAtMs: Date.now(),
    };
    await writeDetails(fileStorage, id, details);
    return { id, details };
  };
}

function describeOutcome(outcome: TakeOutcome, sound: Sound | null): Notice {
  const title = EARLY_END_TITLES[outcome];
  if (sound === null) return { tone: 'warning', title: title ?? 'Nothing was recorded' };
  return title === undefined
    ? { tone: 'info', title: `Saved ${sound.name} to the Crate` }
    : { tone: 'warning', title, detail: `${sound.name} holds what was recorded.` };
}

/** Puts the take into the crate, whatever ended it, unless the user discarded it. */
export function finishTake(take: Take, outcome: TakeOutcome): AppThunk<Promise<Sound | null>> {
  return async (dispatch, _getState, services) => {
    if (outcome === 'discarded') {
      await deleteSoundFiles(services.fileStorage, take.id);
      return null;
    }
    const sound = await finishSound(services, take.id, take.details);
    if (sound !== null) dispatch(soundStored(sound));
    dispatch(noticeRaised(describeOutcome(outcome, sound)));
    return sound;
  };
}
