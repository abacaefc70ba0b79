import {
  selectRepeatIndex,
  selectWholeSongSeconds,
  usePlaybackValue,
} from '@/features/playback/hooks/usePlaybackValue';
import { selectPlayingSectionId } from '@/features/playback/selectors';
import { selectProject, selectSongSeconds } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatDuration } from '@polyrow/project';

import { TransportReadout } from './TransportReadout';

interface SongPositionReadoutsProps {
  onPress: () => void;
}

export function SongPositionReadouts({ onPress }: SongPositionReadoutsProps) {
  const songSeconds = useAppSelector(selectSongSeconds);
  const repeatCount = useAppSelector((state) => {
    const sectionId = selectPlayingSectionId(state);
    return selectProject(state).arrangement.find(({ id }) => id === sectionId)?.repeats;
  });
  const elapsedSeconds = usePlaybackValue(selectWholeSongSeconds);
  const repeatIndex = usePlaybackValue(selectRepeatIndex);
  return (
    <>
      <TransportReadout
        valueText={formatDuration(elapsedSeconds)}
        label={`of ${formatDuration(songSeconds)}`}
        tone="primary"
        onPress={onPress}
        style={{ minWidth: 72 }}
      />
      <TransportReadout
        valueText={repeatCount === undefined ? '–' : `${repeatIndex + 1}/${repeatCount}`}
        label="Repeat"
        onPress={onPress}
      />
    </>
  );
}
