import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { colors, gridSizes } from '@polyrow/theme';
import { useMeasuredSize } from '@polyrow/ui';

import { getColumnsWidth, layOutColumns, type ColumnLayout } from '../../grid-layout';
import { useGridGesture } from '../../hooks/useGridGesture';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import { ROW_CHUNK_SIZE, useGridScroll } from '../../hooks/useGridScroll';
import { useGridTracks } from '../../hooks/useGridTracks';
import { selectGridRowCount } from '../../selectors';
import { BeatStripes } from './BeatStripes';
import { CursorControl } from './CursorControl';
import { GridCursor } from './GridCursor';
import { RowGutter } from './RowGutter';
import { SelectionOverlay } from './SelectionOverlay';
import { TrackColumn } from './TrackColumn';
import { TrackHeaderRow } from './TrackHeaderRow';

const OVERSCAN_WIDTH = 2 * gridSizes.trackWidth;
const OVERSCAN_ROWS = 1.5 * ROW_CHUNK_SIZE;
/** Covers a phone. Columns further right draw changed steps in later commits. */
const BATCH_WIDTH = 3 * gridSizes.trackWidthWide;
// Until its first layout, the grid renders a phone's worth of cells.
const UNMEASURED_VIEWPORT = { width: 360, height: 16 * gridSizes.rowHeight };

interface TrackerGridProps {
  /** Whether every track shows its instrument, volume and first command. */
  isWide: boolean;
  onOpenTrackSettings: () => void;
}

/** Renders only the rows and tracks near the viewport. */
export function TrackerGrid({ isWide, onOpenTrackSettings }: TrackerGridProps) {
  const metrics = useGridMetrics();
  const { rowHeight, gutterWidth, trackWidth, trackHeaderHeight } = metrics;
  const { tracks, selectedIndex } = useGridTracks();
  const rowCount = useAppSelector(selectGridRowCount);
  const rowsPerBeat = useAppSelector((state) => selectCurrentPattern(state).rowsPerBeat);
  const [size, onLayout] = useMeasuredSize();
  const { scroll, onHorizontalScroll, onVerticalScroll, coarseX, coarseRow } = useGridScroll();
  const { verticalRef, horizontalRef } = scroll;
  const columns = layOutColumns(metrics, tracks.length, selectedIndex, isWide);
  const { gesture, hoverPoint } = useGridGesture(columns, rowCount);

  const viewport = {
    width: Math.max(0, size.width - gutterWidth),
    height: Math.max(0, size.height - trackHeaderHeight),
  };
  const { width, height } = size.width > 0 ? viewport : UNMEASURED_VIEWPORT;
  const rowWindow = {
    startRow: Math.max(0, coarseRow - OVERSCAN_ROWS),
    endRow: Math.min(rowCount, coarseRow + Math.ceil(height / rowHeight) + OVERSCAN_ROWS),
  };
  const contentWidth = Math.max(width, getColumnsWidth(columns) + trackWidth);
  const isInView = (index: number, margin: number) => {
    const { left = 0, width: columnWidth = 0 } = columns[index] ?? {};
    return left + columnWidth > coarseX - margin && left < coarseX + width + margin;
  };
  const getBatchIndex = (index: number, { left }: ColumnLayout) =>
    index === selectedIndex ? 0 : Math.max(0, Math.floor((left - coarseX) / BATCH_WIDTH));

  return (
    <View testID="tracker-grid" style={styles.grid} onLayout={onLayout}>
      <TrackHeaderRow
        tracks={tracks}
        selectedIndex={selectedIndex}
        columns={columns}
        contentWidth={contentWidth}
        scroll={scroll}
        isTrackInView={(index) => isInView(index, 0)}
        onOpenTrackSettings={onOpenTrackSettings}
      />
      <CursorControl />
      <Animated.ScrollView
        ref={verticalRef}
        onScroll={onVerticalScroll}
        contentContainerStyle={[styles.rows, { height: rowCount * rowHeight }]}
        showsVerticalScrollIndicator={false}
      >
        <BeatStripes rowWindow={rowWindow} rowsPerBeat={rowsPerBeat} />
        <RowGutter rowWindow={rowWindow} rowCount={rowCount} rowsPerBeat={rowsPerBeat} />
        <Animated.ScrollView
          ref={horizontalRef}
          horizontal
          bounces={false}
          onScroll={onHorizontalScroll}
          showsHorizontalScrollIndicator={false}
        >
          <GestureDetector gesture={gesture} touchAction="manipulation">
            <View collapsable={false} style={{ width: contentWidth }}>
              {tracks.map((track, index) => {
                const layout = columns[index];
                if (layout === undefined || !isInView(index, OVERSCAN_WIDTH)) return null;
                return (
                  <TrackColumn
                    key={track.id}
                    track={track}
                    trackIndex={index}
                    layout={layout}
                    rowWindow={rowWindow}
                    isSelected={index === selectedIndex}
                    batchIndex={getBatchIndex(index, layout)}
                  />
                );
              })}
            </View>
          </GestureDetector>
          <GridCursor
            trackIndex={selectedIndex}
            columns={columns}
            scroll={scroll}
            viewport={viewport}
            hoverPoint={hoverPoint}
          />
          <SelectionOverlay columns={columns} rowCount={rowCount} scroll={scroll} />
        </Animated.ScrollView>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.background },
  rows: { flexDirection: 'row' },
});
