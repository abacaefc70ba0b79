import { selectInstruments, selectTracks } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { findCommandProblem, getSteps, listNoteSpans, type Step } from '@polyrow/project';
import { useBoundedDeferredValue } from '@polyrow/ui';

import { getFirstShownCommandIndex, listRows } from '../../grid-layout';
import type { ColumnLayout, RowWindow } from '../../grid-layout';
import { useBatchedValue } from '../../hooks/useBatchedValue';
import { useDeferredTrackLength } from '../../hooks/useDeferredTrackLength';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import type { GridTrack } from '../../hooks/useGridTracks';
import { isPlayedFromPads } from '../../pads';
import { selectCursor, selectValueFormat } from '../../selectors';
import { getGridTrackColor } from '../../track-color';
import { HeldNoteBar } from './HeldNoteBar';
import { StepCell } from './StepCell';
import { TrackEndRegion } from './TrackEndRegion';

const EMPTY_CELL_PROPS = { instrumentIndex: -1, unusableCodes: '' };

export interface TrackCellsProps {
  track: GridTrack;
  trackIndex: number;
  layout: ColumnLayout;
  rowWindow: RowWindow;
  isSelected: boolean;
  batchIndex: number;
}

export function TrackCells(props: TrackCellsProps) {
  const { track, trackIndex, layout, rowWindow, isSelected, batchIndex } = props;
  const metrics = useGridMetrics();
  // Deferred, so that an edit of a whole pattern or a change of pattern blocks no key press.
  const steps = useBatchedValue(
    useAppSelector((state) => getSteps(selectCurrentPattern(state), track.id)),
    batchIndex,
  );
  const lengthRows = useDeferredTrackLength(track);
  const instruments = useBoundedDeferredValue(useAppSelector(selectInstruments));
  const macros =
    useBoundedDeferredValue(useAppSelector((state) => selectTracks(state)[trackIndex]?.macros)) ??
    [];
  const valueFormat = useAppSelector(selectValueFormat);
  // Null unless the cursor's row has scrolled its commands, so that other moves render nothing.
  const scrolledCursor = useAppSelector((state) =>
    isSelected && getFirstShownCommandIndex(selectCursor(state)) > 0 ? selectCursor(state) : null,
  );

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
    const context = { instrument: instruments[instrumentIndex] ?? null, macros };
    const unusableCommands = step.cmds.filter(
      ({ code }) => findCommandProblem(code, context) !== null,
    );
    return { instrumentIndex, unusableCodes: unusableCommands.map(({ code }) => code).join(' ') };
  }

  return (
    <>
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
    </>
  );
}
