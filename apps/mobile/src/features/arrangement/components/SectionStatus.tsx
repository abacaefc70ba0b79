import { selectRepeatIndex, usePlaybackValue } from '@/features/playback/hooks/usePlaybackValue';
import { selectPatterns } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import type { CueBoundary, PlaybackStatus } from '@polyrow/contracts';
import { formatCount } from '@polyrow/project';
import { AppText } from '@polyrow/ui';

import { CUE_BOUNDARY_LABELS } from '../cue-labels';

const BEATS_PER_BAR = 4;

export function PlayingStatus({ repeatCount }: { repeatCount: number }) {
  const repeatIndex = usePlaybackValue(selectRepeatIndex);
  return (
    <AppText variant="caption" tone="primary" numberOfLines={2}>
      {repeatCount === 1 ? 'Playing' : `Playing · ${repeatIndex + 1} of ${repeatCount}`}
    </AppText>
  );
}

/** Counts the bars down to the end of the playing pattern. The other boundaries come too soon. */
export function QueuedStatus({ boundary }: { boundary: CueBoundary }) {
  const playingPattern = useAppSelector((state) =>
    selectPatterns(state).find(({ id }) => id === state.playback.playingPatternId),
  );
  const { rows = 1, rowsPerBeat = 1 } = playingPattern ?? {};
  const barCount = usePlaybackValue(({ patternRow }: PlaybackStatus) => {
    'worklet';
    return Math.ceil((rows - patternRow) / (BEATS_PER_BAR * rowsPerBeat));
  });
  const timeText =
    boundary === 'pattern'
      ? `in ${formatCount(barCount, 'bar')}`
      : CUE_BOUNDARY_LABELS[boundary].toLowerCase();
  return (
    <AppText variant="caption" tone="warning" numberOfLines={2}>
      Starts {timeText}
    </AppText>
  );
}
