import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { selectProject } from '@/features/project/selectors';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';
import type { AudioEngine, LiveNote } from '@polyrow/contracts';
import {
  DEFAULT_VELOCITY,
  getZoneLoop,
  getZoneRange,
  isLoopEnabled,
  listSliceRanges,
} from '@polyrow/project';

import { getPlayedSeconds, type SamplerView } from '../sampler-view';

export const HIDDEN_PLAYHEAD = -1;

/** A tap plays this much of a long sound; holding plays the rest. */
const MAX_TAP_MS = 3000;

export interface Audition {
  /** Plays a slice, or with null the view's whole zone. */
  startAudition: (view: SamplerView, sliceIndex: number | null) => void;
  releaseAudition: () => void;
  playheadFrame: SharedValue<number>;
}

/** Plays one note at a time, and for at least minDurationMs, so that a short tap is heard. */
function createNotePlayer(audioEngine: AudioEngine, onStop: () => void) {
  let current: { liveNote: LiveNote; earliestStopMs: number } | null = null;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function stopNote() {
    clearTimeout(stopTimer);
    if (current === null) return;
    audioEngine.stopNote(current.liveNote.trackId, current.liveNote.note);
    current = null;
    onStop();
  }

  function startNote(liveNote: LiveNote, minDurationMs: number) {
    stopNote();
    current = { liveNote, earliestStopMs: Date.now() + minDurationMs };
    audioEngine.startNote(liveNote);
  }

  function releaseNote() {
    clearTimeout(stopTimer);
    if (current !== null) stopTimer = setTimeout(stopNote, current.earliestStopMs - Date.now());
  }

  return { startNote, releaseNote, stopNote };
}

export function useAudition(): Audition {
  const store = useAppStore();
  const { audioEngine } = useServices();
  const playheadFrame = useSharedValue(HIDDEN_PLAYHEAD);
  const [player] = useState(() =>
    createNotePlayer(audioEngine, () => playheadFrame.set(HIDDEN_PLAYHEAD)),
  );

  useEffect(() => player.stopNote, [player]);

  function startAudition(view: SamplerView, sliceIndex: number | null) {
    const { trackId, state, zone, sample } = view;
    const trim = getZoneRange(zone, sample);
    const slices = listSliceRanges(state.slices, trim.endFrame);
    // With slices on the keys, the zone's own note is its first slice.
    const range = slices[sliceIndex ?? (state.keyMode === 'slices' ? 0 : -1)] ?? trim;
    const durationMs = 1000 * getPlayedSeconds(view, range, selectProject(store.getState()).bpm);
    player.startNote(
      { trackId, note: zone.note, velocity: DEFAULT_VELOCITY, sliceIndex: sliceIndex ?? undefined },
      Math.min(durationMs, MAX_TAP_MS),
    );
    if (isLoopEnabled(getZoneLoop(state, zone))) return;

    const { startFrame, endFrame } = range;
    const moveTo = (frame: number, duration: number) =>
      withTiming(frame, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
    playheadFrame.set(
      withSequence(
        ReduceMotion.Never,
        moveTo(state.reverse ? endFrame : startFrame, 0),
        moveTo(state.reverse ? startFrame : endFrame, durationMs),
        moveTo(HIDDEN_PLAYHEAD, 0),
      ),
    );
  }

  return { startAudition, releaseAudition: player.releaseNote, playheadFrame };
}
