import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, withOpacity } from '@polyrow/theme';
import { DeferredRender } from '@polyrow/ui';

import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import { usePlayheadRow, usePlayheadStyle } from '../../hooks/usePlayheadRow';
import { getGridTrackColor } from '../../track-color';
import { TrackCells, type TrackCellsProps } from './TrackCells';

export function TrackColumn(props: TrackCellsProps) {
  const { track, trackIndex, layout, isSelected } = props;
  const metrics = useGridMetrics();
  const columnStyle = useColumnStyle(layout);
  const playheadStyle = usePlayheadStyle(usePlayheadRow(trackIndex));
  const color = getGridTrackColor(track);

  return (
    <Animated.View
      style={[
        styles.column,
        isSelected && { backgroundColor: withOpacity(color, 0.03) },
        columnStyle,
      ]}
    >
      <Animated.View
        testID={`playhead-${trackIndex}`}
        style={[styles.playhead, { height: metrics.rowHeight }, playheadStyle]}
      />
      <DeferredRender>
        <TrackCells {...props} />
      </DeferredRender>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    left: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  playhead: {
    backgroundColor: colors.playheadFill,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: withOpacity(colors.primary, 0.75),
  },
});
