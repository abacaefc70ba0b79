import {
  findInstrument,
  getById,
  getSteps,
  getTrackLengthRows,
  LIMITS,
  type Project,
  type Step,
} from '../../model';
import { getSnapshot } from '../draft-snapshot';
import { getIndexById } from '../list-edits';
import { createChord } from './note-edits';
import { findStep, getEditablePattern, transformSteps } from './step-access';
import type { StepAddress } from './step-access';
import { mergeCommand } from './step-commands';

/** A rectangle of the grid. endRow is exclusive. */
export interface BlockRange {
  patternId: string;
  trackIds: readonly string[];
  startRow: number;
  endRow: number;
}

/** Copied steps, one list per track, with rows counted from the top of the block. */
export interface StepBlock {
  rowCount: number;
  columns: Step[][];
}

export type PasteMode = 'replace' | 'mix';

export interface BlockColumn {
  /** The steps inside the range. */
  steps: readonly Step[];
  /** The range's endRow, cut at the track's length. */
  endRow: number;
  columnIndex: number;
}

function shiftSteps(steps: readonly Step[], offsetRows: number): Step[] {
  return steps.map((step) => ({ ...step, row: step.row + offsetRows }));
}

function getColumnEndRow(project: Project, range: BlockRange, trackId: string): number {
  const pattern = getEditablePattern(project, range.patternId);
  const track = getById(getSnapshot(project.tracks), trackId);
  return Math.min(range.endRow, getTrackLengthRows(pattern, track));
}

/** Replaces each track's steps inside the range. Steps hidden past a track's length never change. */
export function transformBlock(
  project: Project,
  range: BlockRange,
  transform: (column: BlockColumn) => readonly Step[],
): void {
  range.trackIds.forEach((trackId, columnIndex) => {
    const endRow = getColumnEndRow(project, range, trackId);
    const isInside = (step: Step) => step.row >= range.startRow && step.row < endRow;
    transformSteps(project, { patternId: range.patternId, trackId }, (steps) => [
      ...steps.filter((step) => !isInside(step)),
      ...transform({ steps: steps.filter(isInside), endRow, columnIndex }).filter(isInside),
    ]);
  });
}

export function copyBlock(project: Project, range: BlockRange): StepBlock {
  const pattern = getSnapshot(getEditablePattern(project, range.patternId));
  const columns = range.trackIds.map((trackId) => {
    const endRow = getColumnEndRow(project, range, trackId);
    const steps = getSteps(pattern, trackId);
    return shiftSteps(
      steps.filter((step) => step.row >= range.startRow && step.row < endRow),
      -range.startRow,
    );
  });
  return { rowCount: range.endRow - range.startRow, columns };
}

export function clearBlock(project: Project, range: BlockRange): void {
  transformBlock(project, range, () => []);
}

function mixStep(existing: Step, pasted: Step): Step {
  const notes = createChord([...existing.notes, ...pasted.notes]);
  return {
    ...(existing.notes.length > 0 ? existing : pasted),
    notes,
    noteOff: notes.length === 0 && (existing.noteOff || pasted.noteOff),
    cmds: pasted.cmds.reduce(mergeCommand, existing.cmds),
  };
}

function mixSteps(existingSteps: readonly Step[], pastedSteps: readonly Step[]): Step[] {
  return [
    ...existingSteps.filter((step) => !findStep(pastedSteps, step.row)),
    ...pastedSteps.map((pasted) => {
      const existing = findStep(existingSteps, pasted.row);
      return existing ? mixStep(existing, pasted) : pasted;
    }),
  ];
}

/** The range that a paste at origin covers, cut at the last track. */
export function getPasteRange(project: Project, origin: StepAddress, block: StepBlock): BlockRange {
  const tracks = getSnapshot(project.tracks);
  const firstIndex = getIndexById(tracks, origin.trackId);
  return {
    patternId: origin.patternId,
    trackIds: tracks.slice(firstIndex, firstIndex + block.columns.length).map(({ id }) => id),
    startRow: origin.row,
    endRow: origin.row + block.rowCount,
  };
}

/** "mix" joins notes and commands with those already there, and refuses at their limits. */
export function pasteBlock(
  project: Project,
  origin: StepAddress,
  block: StepBlock,
  mode: PasteMode,
): void {
  transformBlock(project, getPasteRange(project, origin, block), ({ steps, columnIndex }) => {
    const pastedSteps = shiftSteps(block.columns[columnIndex] ?? [], origin.row).map((step) =>
      // The instrument may be deleted by now, or belong to another project.
      step.instrumentId !== null && findInstrument(project, step.instrumentId) === null
        ? { ...step, instrumentId: null }
        : step,
    );
    return mode === 'mix' ? mixSteps(steps, pastedSteps) : pastedSteps;
  });
}

/** Pushes the range and the rows below it down by its height; steps pushed past the end are lost. */
export function insertRows(project: Project, range: BlockRange): void {
  transformBlock(project, { ...range, endRow: LIMITS.rowCount }, ({ steps }) =>
    shiftSteps(steps, range.endRow - range.startRow),
  );
}

/** Removes the range and pulls the rows below it up. */
export function deleteRows(project: Project, range: BlockRange): void {
  transformBlock(project, { ...range, endRow: LIMITS.rowCount }, ({ steps }) =>
    shiftSteps(steps, range.startRow - range.endRow),
  );
}
