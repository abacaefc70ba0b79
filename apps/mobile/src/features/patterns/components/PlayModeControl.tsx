import { selectPlayMode } from '@/features/playback/selectors';
import { switchPlayMode } from '@/features/playback/transport-commands';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SegmentedControl } from '@polyrow/ui';

const PLAY_MODE_OPTIONS = [
  { value: 'pattern', label: 'Loop pattern' },
  { value: 'song', label: 'Play song' },
] as const;

export function PlayModeControl() {
  const dispatch = useAppDispatch();
  const playMode = useAppSelector(selectPlayMode);
  return (
    <SegmentedControl
      label="What Play plays"
      options={PLAY_MODE_OPTIONS}
      value={playMode}
      onChange={(mode) => dispatch(switchPlayMode(mode))}
    />
  );
}
