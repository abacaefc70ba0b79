import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppSelector } from '@/store/hooks';
import { colors, textStyles } from '@polyrow/theme';
import { useMeasuredSize } from '@polyrow/ui';

import { listRows, type RowWindow } from '../../grid-layout';
import { scaleTextStyle, type GridMetrics } from '../../grid-metrics';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import { usePlayheadRow, usePlayheadStyle } from '../../hooks/usePlayheadRow';
import { selectCurrentTrackIndex } from '../../selectors';
import { formatRow } from '../../value-format';

interface RowGutterProps {
  rowWindow: RowWindow;
  rowCount: number;
  rowsPerBeat: number;
}

function getNumberStyle(metrics: GridMetrics) {
  return [styles.number, scaleTextStyle('rowNumber', metrics), { width: metrics.gutterWidth }];
}

interface RowNumberProps {
  row: number;
  isBeat: boolean;
  metrics: GridMetrics;
}

// Memoized for the same reason as StepCell.
const RowNumber = memo(function RowNumber({ row, isBeat, metrics }: RowNumberProps) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        getNumberStyle(metrics),
        isBeat && styles.beat,
        { top: row * metrics.rowHeight, height: metrics.rowHeight },
      ]}
    >
      {formatRow(row)}
    </Text>
  );
});

/** Clips a dark copy of all row numbers, so that a new row needs no render. */
function NumberedPlayhead({ rowCount }: { rowCount: number }) {
  const metrics = useGridMetrics();
  const playheadRow = usePlayheadRow(useAppSelector(selectCurrentTrackIndex));
  const playheadStyle = usePlayheadStyle(playheadRow);
  // Measured, because Android rounds the height of each line up to whole pixels.
  const [textSize, onTextLayout] = useMeasuredSize();
  const lineHeight = textSize.height / rowCount;
  const numbersStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -playheadRow.get() * lineHeight }],
  }));
  return (
    <Animated.View
      style={[
        styles.playhead,
        { width: metrics.gutterWidth, height: metrics.rowHeight },
        playheadStyle,
      ]}
    >
      <Animated.Text
        testID="playhead-numbers"
        allowFontScaling={false}
        onLayout={onTextLayout}
        style={[getNumberStyle(metrics), styles.playing, numbersStyle]}
      >
        {listRows({ startRow: 0, endRow: rowCount }).map(formatRow).join('\n')}
      </Animated.Text>
    </Animated.View>
  );
}

/** Row numbers, and the playhead of the selected track. */
export function RowGutter({ rowWindow, rowCount, rowsPerBeat }: RowGutterProps) {
  const metrics = useGridMetrics();
  return (
    <View aria-hidden style={[styles.gutter, { width: metrics.gutterWidth }]}>
      {listRows(rowWindow).map((row) => (
        <RowNumber key={row} row={row} isBeat={row % rowsPerBeat === 0} metrics={metrics} />
      ))}
      <NumberedPlayhead rowCount={rowCount} />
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
