import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppSelector } from '@/store/hooks';
import { colors, textStyles } from '@polyrow/theme';

import { listRows, type RowWindow } from '../../grid-layout';
import { scaleTextStyle } from '../../grid-metrics';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import { usePlayheadRow, usePlayheadStyle } from '../../hooks/usePlayheadRow';
import { selectCurrentTrackIndex } from '../../selectors';
import { formatRow } from '../../value-format';

interface RowGutterProps {
  rowWindow: RowWindow;
  rowCount: number;
  rowsPerBeat: number;
}

/** Row numbers, and the playhead of the selected track. */
export function RowGutter({ rowWindow, rowCount, rowsPerBeat }: RowGutterProps) {
  const metrics = useGridMetrics();
  const { rowHeight, gutterWidth } = metrics;
  const numberStyle = [styles.number, scaleTextStyle('rowNumber', metrics), { width: gutterWidth }];
  const playheadRow = usePlayheadRow(useAppSelector(selectCurrentTrackIndex));
  const playheadStyle = usePlayheadStyle(playheadRow);
  const allNumbers = listRows({ startRow: 0, endRow: rowCount }).map(formatRow).join('\n');
  // The playhead is a window onto a dark copy of the numbers, so its text needs no render.
  const numbersStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -playheadRow.get() * rowHeight }],
  }));

  return (
    <View aria-hidden style={[styles.gutter, { width: gutterWidth }]}>
      {listRows(rowWindow).map((row) => (
        <Text
          key={row}
          allowFontScaling={false}
          style={[numberStyle, row % rowsPerBeat === 0 && styles.beat, { top: row * rowHeight }]}
        >
          {formatRow(row)}
        </Text>
      ))}
      <Animated.View
        style={[styles.playhead, { width: gutterWidth, height: rowHeight }, playheadStyle]}
      >
        <Animated.Text
          allowFontScaling={false}
          style={[numberStyle, styles.playing, { height: rowCount * rowHeight }, numbersStyle]}
        >
          {allNumbers}
        </Animated.Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { borderRightWidth: 1, borderRightColor: colors.outline },
  number: {
    position: 'absolute',
    textAlign: 'center',
    color: colors.foregroundSubtle,
    userSelect: 'none',
  },
  beat: { fontFamily: textStyles.rowNumberStrong.fontFamily, color: colors.foreground },
  playhead: {
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  playing: { fontFamily: textStyles.rowNumberStrong.fontFamily, color: colors.onPrimary },
});
