import { createStep, LIMITS, type FxCmd, type Project, type Step } from '../../model';
import { clampValue } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { copyBlock, transformBlock, type BlockRange } from './blocks';
import { COMMAND_DEFINITIONS } from './command-catalog';
import { createChord } from './note-edits';
import { createRandomSource } from './random-source';
import { findStep } from './step-access';
import { mergeCommand } from './step-commands';

export const INTERPOLATION_HINT = 'Select at least two steps of a track to interpolate between.';

const HUMANIZE_VELOCITY_SPREAD = 12;
const HUMANIZE_MAX_DELAY = 32;

export type HumanizeTarget = 'volume' | 'timing';

function mapNoteSteps(project: Project, range: BlockRange, change: (step: Step) => Step): void {
  transformBlock(project, range, ({ steps }) =>
    steps.map((step) => (step.notes.length > 0 ? change(step) : step)),
  );
}

/** Refuses when any note would leave the range, so that intervals never change. */
export function transposeBlock(project: Project, range: BlockRange, semitones: number): void {
  mapNoteSteps(project, range, (step) => ({
    ...step,
    notes: createChord(step.notes.map((note) => note + semitones)),
  }));
}

export function humanizeBlock(
  project: Project,
  range: BlockRange,
  target: HumanizeTarget,
  seed: number,
): void {
  const getRandom = createRandomSource(seed);
  mapNoteSteps(project, range, (step) => {
    if (target === 'timing') {
      const delay: FxCmd = { code: 'DLAY', value: getRandom() * HUMANIZE_MAX_DELAY };
      return { ...step, cmds: mergeCommand(step.cmds, delay) };
    }
    const offset = Math.round((2 * getRandom() - 1) * HUMANIZE_VELOCITY_SPREAD);
    return { ...step, velocity: clampValue(step.velocity + offset, 1, LIMITS.maxVelocity) };
  });
}

export function reverseBlock(project: Project, range: BlockRange): void {
  transformBlock(project, range, ({ steps, endRow }) =>
    steps.map((step) => ({ ...step, row: range.startRow + endRow - 1 - step.row })),
  );
}

function interpolateStep(step: Step, first: Step, last: Step): Step {
  const fraction = (step.row - first.row) / (last.row - first.row);
  const interpolate = (start: number, end: number) => Math.round(start + (end - start) * fraction);
  const hasNotes = step.notes.length > 0;
  const commands = first.cmds.flatMap(({ code, value }) => {
    const end = last.cmds.find((command) => command.code === code);
    const isAudible = hasNotes || !COMMAND_DEFINITIONS[code].needsNote;
    return end && isAudible ? [{ code, value: interpolate(value, end.value) }] : [];
  });
  const hasVelocityRamp = hasNotes && first.notes.length > 0 && last.notes.length > 0;
  return {
    ...step,
    velocity: hasVelocityRamp ? interpolate(first.velocity, last.velocity) : step.velocity,
    cmds: commands.reduce(mergeCommand, step.cmds),
  };
}

/** Ramps volume, and each command that both ends hold, from a track's first step to its last. */
export function interpolateBlock(project: Project, range: BlockRange): void {
  if (copyBlock(project, range).columns.every((steps) => steps.length < 2))
    throw new EditRefusedError(INTERPOLATION_HINT);
  transformBlock(project, range, ({ steps }) => {
    const first = steps[0];
    const last = steps[steps.length - 1];
    if (!first || !last || first === last) return steps;
    return Array.from({ length: last.row - first.row + 1 }, (_, offset) => {
      const row = first.row + offset;
      return interpolateStep(findStep(steps, row) ?? createStep({ row }), first, last);
    });
  });
}
