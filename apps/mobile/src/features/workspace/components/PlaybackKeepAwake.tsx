import { useKeepAwake } from 'expo-keep-awake';

import { selectIsPlaying } from '@/features/playback/selectors';
import { useAppSelector } from '@/store/hooks';

export function PlaybackKeepAwake() {
  return useAppSelector(selectIsPlaying) ? <KeepAwake /> : null;
}

function KeepAwake() {
  useKeepAwake('playback', { suppressDeactivateWarnings: true });
  return null;
}
