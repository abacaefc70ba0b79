import { StyleSheet, View } from 'react-native';

import { colors } from '@polyrow/theme';

import { listRows, type RowWindow } from '../../grid-layout';
import { useGridMetrics } from '../../hooks/useGridMetrics';

const BEATS_PER_BAR = 4;

interface BeatStripesProps {
  rowWindow: RowWindow;
  rowsPerBeat: number;
}

export function BeatStripes({ rowWindow, rowsPerBeat }: BeatStripesProps) {
  const { rowHeight } = useGridMetrics();
  return listRows(rowWindow)
    .filter((row) => row % rowsPerBeat === 0)
    .map((row) => (
      <View
        key={row}
        style={[
          styles.beat,
          row % (rowsPerBeat * BEATS_PER_BAR) === 0 && styles.bar,
          { top: row * rowHeight, height: rowHeight },
        ]}
      />
    ));
}

const styles = StyleSheet.create({
  beat: {
    position: 'absolute',
    left: 0,
    right: 0,

    backgroundColor: colors.beatRow,
  },
  bar: { backgroundColor: colors.barRow },
});
