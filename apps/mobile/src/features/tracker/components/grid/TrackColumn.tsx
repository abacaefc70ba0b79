import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { selectInstruments } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  findCommandProblem,
  getSteps,
  getTrackLengthRows,
  listNoteSpans,
  type Step,
  type Track,
} from '@polyrow/project';
import { colors, withOpacity } from '@polyrow/theme';

import { getFirstShownCommandIndex, listRows } from '../../grid-layout';
import type { ColumnLayout, RowWindow } from '../../grid-layout';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import { usePlayheadRow, usePlayheadStyle } from '../../hooks/usePlayheadRow';
import { isPlayedFromPads } from '../../pads';
import { selectCursor, selectValueFormat } from '../../selectors';
import { getGridTrackColor } from '../../track-color';
import { HeldNoteBar } from './HeldNoteBar';
import { StepCell } from './StepCell';
import { TrackEndRegion } from './TrackEndRegion';

const EMPTY_CELL_PROPS = { instrumentIndex: -1, unusableCodes: '' };

interface TrackColumnProps {
  track: Track;
  trackIndex: number;
  layout: ColumnLayout;
  rowWindow: RowWindow;
  isSelected: boolean;
}

export function TrackColumn({
  track,
  trackIndex,
  layout,
  rowWindow,
  isSelected,
}: TrackColumnProps) {
  const metrics = useGridMetrics();
  const steps = useAppSelector((state) => getSteps(selectCurrentPattern(state), track.id));
  const lengthRows = useAppSelector((state) =>
    getTrackLengthRows(selectCurrentPattern(state), track),
  );
  const instruments = useAppSelector(selectInstruments);
  const valueFormat = useAppSelector(selectValueFormat);
  // Null unless the cursor's row has scrolled its commands, so that other moves render nothing.
  const scrolledCursor = useAppSelector((state) =>
    isSelected && getFirstShownCommandIndex(selectCursor(state)) > 0 ? selectCursor(state) : null,
  );
  const columnStyle = useColumnStyle(layout);
  const playheadStyle = usePlayheadStyle(usePlayheadRow(trackIndex));

  const color = getGridTrackColor(track);
  const stepsByRow = new Map(steps.map((step) => [step.row, step]));
  const instrument = instruments.find(({ id }) => id === track.instrumentId) ?? null;
  const heldSpans = listNoteSpans(isPlayedFromPads(instrument) ? [] : steps, lengthRows).filter(
    (span) =>
      span.step.row < rowWindow.endRow && span.step.row + span.lengthRows > rowWindow.startRow,
  );

  function getInstrumentProps(step: Step | undefined) {
    if (step === undefined) return EMPTY_CELL_PROPS;
    const instrumentId = step.instrumentId ?? track.instrumentId;
    const instrumentIndex = instruments.findIndex(({ id }) => id === instrumentId);
    const context = { instrument: instruments[instrumentIndex] ?? null, macros: track.macros };
    const unusableCommands = step.cmds.filter(
      ({ code }) => findCommandProblem(code, context) !== null,
    );
    return { instrumentIndex, unusableCodes: unusableCommands.map(({ code }) => code).join(' ') };
  }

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
      {listRows({ ...rowWindow, endRow: Math.min(rowWindow.endRow, lengthRows) }).map((row) => (
        <StepCell
          key={row}
          row={row}
          step={stepsByRow.get(row)}
          trackName={track.name}
          trackIndex={trackIndex}
          color={color}
          isMuted={track.muted}
          {...getInstrumentProps(stepsByRow.get(row))}
          commandSlotCount={layout.commandSlotCount}
          firstCommandIndex={
            scrolledCursor?.row === row ? getFirstShownCommandIndex(scrolledCursor) : 0
          }
          valueFormat={valueFormat}
          metrics={metrics}
        />
      ))}
      {heldSpans.map(({ step: { row }, lengthRows: heldRows }) => (
        <HeldNoteBar
          key={row}
          row={row}
          lengthRows={heldRows}
          rowHeight={metrics.rowHeight}
          color={color}
        />
      ))}
      {lengthRows < rowWindow.endRow && (
        <TrackEndRegion
          lengthRows={lengthRows}
          rowWindow={rowWindow}
          width={layout.width}
          color={color}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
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
