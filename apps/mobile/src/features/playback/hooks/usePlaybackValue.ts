import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { STOPPED_STATUS, type PlaybackStatus } from '@polyrow/contracts';

import { usePlaybackStatus } from '../provider';

/**
 * Renders when a value derived from the playback status changes. For text that changes about once
 * a second; selectValue is a worklet.
 */
export function usePlaybackValue<Value extends number | string | boolean>(
  selectValue: (status: PlaybackStatus) => Value,
): Value {
  const { status } = usePlaybackStatus();
  const [value, setValue] = useState(() => selectValue(STOPPED_STATUS));
  useAnimatedReaction(
    () => selectValue(status.get()),
    (nextValue, previousValue) => {
      if (nextValue !== previousValue) scheduleOnRN(setValue, nextValue);
    },
  );
  return value;
}

export function selectWholeSongSeconds(status: PlaybackStatus): number {
  'worklet';
  return status.isPlaying ? Math.floor(status.songSeconds) : 0;
}

export function selectRepeatIndex(status: PlaybackStatus): number {
  'worklet';
  return status.isPlaying ? status.repeatIndex : 0;
}
