import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { STOPPED_STATUS } from '@polyrow/contracts';

const SILENCE_PEAK = 0.01;
/** Frames within this share of a sound's peak stand for that sound afterwards. */
const HELD_PEAK_FRACTION = 0.6;

/** The probed channel's frames while it sounds, and a loud part of its last sound in silence. */
export function useHeldScope(): SharedValue<Float32Array> {
  const { status } = usePlaybackStatus();
  const shownFrames = useSharedValue(STOPPED_STATUS.scope);
  const heldFrames = useSharedValue(STOPPED_STATUS.scope);
  const soundPeak = useSharedValue(0);

  useAnimatedReaction(
    () => status.get().scope,
    (frames) => {
      const peak = frames.reduce((largest, value) => Math.max(largest, Math.abs(value)), 0);
      const isSounding = peak > SILENCE_PEAK;
      soundPeak.set(isSounding ? Math.max(soundPeak.get(), peak) : 0);
      if (isSounding && peak >= HELD_PEAK_FRACTION * soundPeak.get()) heldFrames.set(frames);
      shownFrames.set(isSounding ? frames : heldFrames.get());
    },
  );
  return shownFrames;
}
