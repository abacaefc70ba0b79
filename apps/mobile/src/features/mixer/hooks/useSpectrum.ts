import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';

/** The probed channel's band levels in dBFS. */
export function useSpectrum(): DerivedValue<readonly number[]> {
  const { status } = usePlaybackStatus();
  return useDerivedValue(() => status.get().spectrumDb);
}
