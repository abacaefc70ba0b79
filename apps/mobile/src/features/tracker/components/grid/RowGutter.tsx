import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppSelector } from '@/store/hooks';
import { colors, gridSizes, textStyles } from '@polyrow/theme';

import { listRows, type RowWindow } from '../../grid-layout';
import { usePlayheadRow, usePlayheadStyle } from '../../hooks/usePlayheadRow';
import { selectCurrentTrackIndex } from '../../selectors';
import { formatRow } from '../../value-format';

const { rowHeight, gutterWidth } = gridSizes;

interface RowGutterProps {
  rowWindow: RowWindow;
  rowCount: number;
  rowsPerBeat: number;
}

/** Row numbers, and the playhead of the selected track. */
export function RowGutter({ rowWindow, rowCount, rowsPerBeat }: RowGutterProps) {
  const playheadRow = usePlayheadRow(useAppSelector(selectCurrentTrackIndex));
  const playheadStyle = usePlayheadStyle(playheadRow);
  const allNumbers = listRows({ startRow: 0, endRow: rowCount }).map(formatRow).join('\n');
  // The playhead is a window onto a dark copy of the numbers, so its text needs no render.
  const numbersStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -playheadRow.get() * rowHeight }],
  }));

  return (
    <View aria-hidden style={styles.gutter}>
      {listRows(rowWindow).map((row) => (
        <Text
          key={row}
          allowFontScaling={false}
          style={[styles.number, row % rowsPerBeat === 0 && styles.beat, { top: row * rowHeight }]}
        >
          {formatRow(row)}
        </Text>
      ))}
      <Animated.View style={[styles.playhead, playheadStyle]}>
        <Animated.Text
          allowFontScaling={false}
          style={[styles.number, styles.playing, { height: rowCount * rowHeight }, numbersStyle]}
        >
          {allNumbers}
        </Animated.Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { width: gutterWidth, borderRightWidth: 1, borderRightColor: colors.outline },
  number: {
    ...textStyles.rowNumber,
    position: 'absolute',
    width: gutterWidth,
    lineHeight: rowHeight,
    textAlign: 'center',
    color: colors.foregroundSubtle,
    userSelect: 'none',
  },
  beat: { fontFamily: textStyles.rowNumberStrong.fontFamily, color: colors.foreground },
  playhead: {
    width: gutterWidth,
    height: rowHeight,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  playing: { fontFamily: textStyles.rowNumberStrong.fontFamily, color: colors.onPrimary },
});
