import { clampValue } from '@polyrow/project';
import { gridSizes } from '@polyrow/theme';

import type { GridMetrics } from './grid-metrics';
import type { Cursor, GridPosition } from './tracker-slice';
import type { ValueFormat } from './value-format';

const SELECTED_COMMAND_SLOT_COUNT = gridSizes.fieldOffsets.commands.length;

const FIELD_GAP = 3;

export interface ColumnLayout {
  left: number;
  width: number;
  /** With 0, the column shows only notes. */
  commandSlotCount: number;
}

export interface RowWindow {
  startRow: number;
  /** Exclusive. */
  endRow: number;
}

export type FieldPosition = Pick<Cursor, 'field' | 'commandIndex'>;

export function layOutColumns(
  { selectedTrackWidth, trackWidth, trackWidthWide }: GridMetrics,
  trackCount: number,
  selectedIndex: number,
  isWide: boolean,
): ColumnLayout[] {
  const otherWidth = isWide ? trackWidthWide : trackWidth;
  return Array.from({ length: trackCount }, (_, index) => {
    const left = index * otherWidth + (index > selectedIndex ? selectedTrackWidth - otherWidth : 0);
    return index === selectedIndex
      ? { left, width: selectedTrackWidth, commandSlotCount: SELECTED_COMMAND_SLOT_COUNT }
      : { left, width: otherWidth, commandSlotCount: isWide ? 1 : 0 };
  });
}

export function getColumnsWidth(columns: readonly ColumnLayout[]): number {
  return columns.reduce((total, { width }) => total + width, 0);
}

/** The cell nearest to a point of the grid's content. */
export function findCellAt(
  { rowHeight }: GridMetrics,
  columns: readonly ColumnLayout[],
  rowCount: number,
  x: number,
  y: number,
): GridPosition {
  const index = columns.findIndex(({ left, width }) => x < left + width);
  return {
    trackIndex: index < 0 ? columns.length - 1 : index,
    row: clampValue(Math.floor(y / rowHeight), 0, rowCount - 1),
  };
}

/** commandIndex counts the slots that the column shows. */
export function findFieldAt(
  { fieldOffsets }: GridMetrics,
  { left, commandSlotCount }: ColumnLayout,
  x: number,
): FieldPosition {
  const offset = x - left + FIELD_GAP;
  if (commandSlotCount === 0 || offset < fieldOffsets.instrument)
    return { field: 'note', commandIndex: 0 };
  if (offset < fieldOffsets.volume) return { field: 'instrument', commandIndex: 0 };
  if (offset < fieldOffsets.commands[0]) return { field: 'volume', commandIndex: 0 };
  const isSecondSlot = commandSlotCount > 1 && offset >= fieldOffsets.commands[1];
  return { field: 'command', commandIndex: isSecondSlot ? 1 : 0 };
}

/** The cursor's row scrolls its commands, so that the cursor's slot is always shown. */
export function getFirstShownCommandIndex({ field, commandIndex }: FieldPosition): number {
  return field === 'command' ? Math.max(0, commandIndex - SELECTED_COMMAND_SLOT_COUNT + 1) : 0;
}

/** The extent of a field's text within its column. */
export function getFieldFrame(
  { fieldOffsets, noteWidth, digitWidth, commandValueOffset }: GridMetrics,
  { field, commandIndex }: FieldPosition,
  valueFormat: ValueFormat,
) {
  if (field === 'note') return { left: fieldOffsets.note, width: noteWidth };
  if (field === 'instrument') return { left: fieldOffsets.instrument, width: 2 * digitWidth };
  const valueWidth = (valueFormat === 'decimal' ? 3 : 2) * digitWidth;
  if (field === 'volume') return { left: fieldOffsets.volume, width: valueWidth };
  const left = fieldOffsets.commands[commandIndex > 0 ? 1 : 0];
  return { left, width: commandValueOffset + valueWidth };
}

export function listRows({ startRow, endRow }: RowWindow): number[] {
  return Array.from({ length: Math.max(0, endRow - startRow) }, (_, offset) => startRow + offset);
}

/** The least scroll offset change that brings start to end into a viewport. */
export function getRevealOffset(
  offset: number,
  viewportLength: number,
  start: number,
  end: number,
): number {
  return Math.max(0, Math.min(start, Math.max(offset, end - viewportLength)));
}
