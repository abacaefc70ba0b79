import { getById, LIMITS, type Project, type Step } from '../../model';
import { clampValue } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { findStep, transformSteps, updateStep } from './step-access';
import type { ClipAddress, StepAddress } from './step-access';

export const CHORD_LIMIT_HINT = `A chord holds up to ${LIMITS.chordNoteCount} notes.`;
export const NOTE_RANGE_HINT = 'That is outside the range of notes.';
export const MIN_DURATION_ROWS = 1 / 16;

/** What all notes of a step share. */
export type NoteAttributes = Partial<Pick<Step, 'velocity' | 'durationRows'>>;

export interface NotePosition {
  row: number;
  note: number;
}

/** Sorts the notes and drops duplicates; refuses too many, or one out of range. */
export function createChord(notes: readonly number[]): number[] {
  const chord = [...new Set(notes)].sort((first, second) => first - second);
  if (chord.length > LIMITS.chordNoteCount) throw new EditRefusedError(CHORD_LIMIT_HINT);
  if (chord.some((note) => note < 0 || note > LIMITS.maxNote))
    throw new EditRefusedError(NOTE_RANGE_HINT);
  return chord;
}

/** Replaces the step's notes; its commands stay. */
export function setStepNotes(
  project: Project,
  address: StepAddress,
  notes: readonly number[],
  attributes: NoteAttributes = {},
): void {
  updateStep(project, address, () => ({
    ...attributes,
    notes: createChord(notes),
    noteOff: false,
  }));
}

/** attributes apply only to a step without notes: a note that joins a chord takes the chord's. */
export function addStepNote(
  project: Project,
  address: StepAddress,
  note: number,
  attributes: NoteAttributes = {},
): void {
  updateStep(project, address, (step) => ({
    ...(step.notes.length === 0 && attributes),
    notes: createChord([...step.notes, note]),
    noteOff: false,
  }));
}

export function removeStepNote(project: Project, address: StepAddress, note: number): void {
  updateStep(project, address, (step) => ({ notes: step.notes.filter((other) => other !== note) }));
}

export function setStepNoteOff(project: Project, address: StepAddress): void {
  updateStep(project, address, () => ({ notes: [], noteOff: true, durationRows: null }));
}

export function setStepVelocity(project: Project, address: StepAddress, velocity: number): void {
  updateStep(project, address, () => ({
    velocity: clampValue(Math.round(velocity), 0, LIMITS.maxVelocity),
  }));
}

/** With null, the notes last until the track's next note. */
export function setStepDuration(
  project: Project,
  address: StepAddress,
  durationRows: number | null,
): void {
  updateStep(project, address, () => ({
    durationRows:
      durationRows === null ? null : clampValue(durationRows, MIN_DURATION_ROWS, LIMITS.rowCount),
  }));
}

/** With null, the step plays the track's instrument. */
export function setStepInstrument(
  project: Project,
  address: StepAddress,
  instrumentId: string | null,
): void {
  if (instrumentId !== null && getById(project.instruments, instrumentId).type === 'plugin')
    throw new EditRefusedError('A step can play a sampler or a synth, but not a plug-in.');
  updateStep(project, address, () => ({ instrumentId }));
}

export interface NoteOffset {
  rows: number;
  semitones: number;
}

function placeNotes(
  project: Project,
  clip: ClipAddress,
  positions: readonly NotePosition[],
  offset: NoteOffset,
  isMove: boolean,
): void {
  let sourceSteps: readonly Step[] = [];
  const listNotesAt = (row: number) =>
    positions.filter((position) => position.row === row).map(({ note }) => note);
  transformSteps(project, clip, (steps) => {
    sourceSteps = steps;
    if (!isMove) return steps;
    return steps.map((step) => {
      const movedNotes = listNotesAt(step.row);
      if (movedNotes.length === 0) return step;
      const notes = step.notes.filter((note) => !movedNotes.includes(note));
      return { ...step, notes, cmds: notes.length === 0 ? [] : step.cmds };
    });
  });

  for (const sourceRow of new Set(positions.map(({ row }) => row))) {
    const source = findStep(sourceSteps, sourceRow);
    if (source === undefined) continue;
    const row = sourceRow + offset.rows;
    if (row < 0 || row >= LIMITS.rowCount)
      throw new EditRefusedError('That is outside the pattern.');
    const notes = listNotesAt(sourceRow).map((note) => note + offset.semitones);
    updateStep(project, { ...clip, row }, (target) => ({
      ...(target.notes.length === 0 && source),
      cmds: target.notes.length === 0 && target.cmds.length === 0 ? source.cmds : target.cmds,
      notes: createChord([...target.notes, ...notes]),
      noteOff: false,
    }));
  }
}

/** A note that lands on an empty row brings its velocity, length, instrument and commands. */
export function moveNotes(
  project: Project,
  clip: ClipAddress,
  positions: readonly NotePosition[],
  offset: NoteOffset,
): void {
  placeNotes(project, clip, positions, offset, true);
}

export function duplicateNotes(
  project: Project,
  clip: ClipAddress,
  positions: readonly NotePosition[],
  offset: NoteOffset,
): void {
  placeNotes(project, clip, positions, offset, false);
}
