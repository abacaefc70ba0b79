import type { AppThunk, RootState } from '@/store/types';
import { DEFAULT_VELOCITY, MIDDLE_C_NOTE, SYNTH_PRESETS } from '@polyrow/project';

import { selectCurrentSynth, selectCurrentTrackId } from './selectors';

const BASS_NOTE = 36;
const SHORT_AUDITION_MS = 450;
const SLOW_ATTACK_AUDITION_MS = 1400;

/** Ends the latest audition. Its timer must not end a later audition of the same note. */
let stopLatestAudition: (() => void) | null = null;

function selectPresetCategory(state: RootState) {
  const presetName = selectCurrentSynth(state)?.presetName;
  return SYNTH_PRESETS.find(({ name }) => name === presetName)?.category;
}

export function selectAuditionNote(state: RootState): number {
  return selectPresetCategory(state) === 'Bass' ? BASS_NOTE : MIDDLE_C_NOTE;
}

/** Plays one note of the selected synth, unless the song is already playing the sound. */
export function auditionSynth(requestedNote?: number): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { audioEngine }) => {
    const state = getState();
    if (state.playback.isPlaying) return;
    const trackId = selectCurrentTrackId(state);
    const note = requestedNote ?? selectAuditionNote(state);
    const category = selectPresetCategory(state);
    // Engine synchronization reports a failure to load.
    await audioEngine.waitUntilReady().catch(() => undefined);

    stopLatestAudition?.();
    audioEngine.startNote({ trackId, note, velocity: DEFAULT_VELOCITY });
    const hasSlowAttack = category === 'Pad' || category === 'Texture';
    const timer = setTimeout(
      () => stopLatestAudition?.(),
      hasSlowAttack ? SLOW_ATTACK_AUDITION_MS : SHORT_AUDITION_MS,
    );
    stopLatestAudition = () => {
      stopLatestAudition = null;
      clearTimeout(timer);
      audioEngine.stopNote(trackId, note);
    };
  };
}
