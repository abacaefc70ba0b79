import { useDeferredValue } from 'react';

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

import { getFirstShownCommandIndex, listRows } from '../../grid-layout';
import type { ColumnLayout, RowWindow } from '../../grid-layout';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import { isPlayedFromPads } from '../../pads';
import { selectCursor, selectValueFormat } from '../../selectors';
import { getGridTrackColor } from '../../track-color';
import { HeldNoteBar } from './HeldNoteBar';
import { StepCell } from './StepCell';
import { TrackEndRegion } from './TrackEndRegion';

const EMPTY_CELL_PROPS = { instrumentIndex: -1, unusableCodes: '' };

export interface TrackCellsProps {
  track: Track;
  trackIndex: number;
  layout: ColumnLayout;
  rowWindow: RowWindow;
  isSelected: boolean;
}

export function TrackCells({ track, trackIndex, layout, rowWindow, isSelected }: TrackCellsProps) {
  const metrics = useGridMetrics();
  // Deferred, so that an edit of a whole pattern or a change of pattern blocks no key press.
  const steps = useDeferredValue(
    useAppSelector((state) => getSteps(selectCurrentPattern(state), track.id)),
  );
  const lengthRows = useDeferredValue(
    useAppSelector((state) => getTrackLengthRows(selectCurrentPattern(state), track)),
  );
  const instruments = useDeferredValue(useAppSelector(selectInstruments));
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
    const context = { instrument: instruments[instrumentIndex] ?? null, macros: track.macros };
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
