import { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';

import { useGridMetrics } from './useGridMetrics';

/** The row that a track plays, or -1 unless the pattern on screen is playing. */
export function usePlayheadRow(trackIndex: number): DerivedValue<number> {
  const { status } = usePlaybackStatus();
  const shownPatternId = useAppSelector((state) => selectCurrentPattern(state).id);
  return useDerivedValue(() => {
    const { isPlaying, isCountingIn, patternId, trackRows } = status.get();
    const isShown = isPlaying && !isCountingIn && patternId === shownPatternId;
    return isShown ? (trackRows[trackIndex] ?? -1) : -1;
  });
}

export function usePlayheadStyle(row: DerivedValue<number>) {
  const { rowHeight } = useGridMetrics();
  return useAnimatedStyle(() => ({
    opacity: row.get() < 0 ? 0 : 1,
    transform: [{ translateY: row.get() * rowHeight }],
  }));
}
