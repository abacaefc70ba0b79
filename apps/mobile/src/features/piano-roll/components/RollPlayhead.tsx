import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePlayheadRow } from '@/features/tracker/hooks/usePlayheadRow';
import { selectCurrentTrackIndex } from '@/features/tracker/selectors';
import { useAppSelector } from '@/store/hooks';
import { colors } from '@polyrow/theme';

import type { ScrollControls } from '../hooks/useScrollAxis';
import { RULER_HEIGHT } from './RollRuler';

const MARKER_SIZE = 12;

interface RollPlayheadProps {
  rowWidth: number;
  left: number;
  horizontal: ScrollControls;
  /** Once the user touches the notes, the view stays put until playback stops. */
  isFollowSuspended: SharedValue<boolean>;
}

/** Moves on the UI thread, and turns the page when it leaves the viewport. */
export function RollPlayhead({ rowWidth, left, horizontal, isFollowSuspended }: RollPlayheadProps) {
  const row = usePlayheadRow(useAppSelector(selectCurrentTrackIndex));
  const isFollowing = useAppSelector((state) => state.settings.isFollowingPlayhead);
  const { offset } = horizontal;

  useAnimatedReaction(
    () => row.get(),
    (currentRow, previousRow) => {
      if (currentRow < 0 || currentRow === previousRow) return;
      if (previousRow === -1) isFollowSuspended.set(false);
      const isHidden = horizontal.getOverflow((currentRow + 0.5) * rowWidth) !== 0;
      if (isFollowing && isHidden && !isFollowSuspended.get())
        horizontal.scrollToOffset(currentRow * rowWidth);
    },
  );

  const playheadStyle = useAnimatedStyle(() => ({
    opacity: row.get() < 0 ? 0 : 1,
    transform: [{ translateX: row.get() * rowWidth - offset.get() }],
  }));

  return (
    <View style={[styles.overlay, { left }]}>
      <Animated.View
        testID="roll-playhead"
        style={[styles.playhead, { width: rowWidth }, playheadStyle]}
      >
        <View style={styles.band} />
        <Svg width={MARKER_SIZE} height={MARKER_SIZE} style={styles.marker}>
          <Path d="M0 1h12L6 12z" fill={colors.primaryText} />
        </Svg>
        <View style={styles.line} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  playhead: { flex: 1, alignItems: 'center' },
  band: { ...StyleSheet.absoluteFill, top: RULER_HEIGHT, backgroundColor: colors.primaryTonal },
  marker: { marginTop: 7, marginBottom: -2 },
  line: { flex: 1, width: 2, backgroundColor: colors.primaryText },
});
