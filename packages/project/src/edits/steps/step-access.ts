import { isDraft, original } from 'immer';

import { createStep, getById, getSteps, type Pattern, type Project, type Step } from '../../model';
import { getSnapshot } from '../draft-snapshot';

/** One track's steps in one pattern. */
export interface ClipAddress {
  patternId: string;
  trackId: string;
}

export interface StepAddress extends ClipAddress {
  row: number;
}

export function getEditablePattern({ patterns }: Project, patternId: string): Pattern {
  // A snapshot would copy all that the edit has changed so far, so this searches the original list.
  const originalPatterns = (isDraft(patterns) && original(patterns)) || patterns;
  const unmovedPattern = patterns[originalPatterns.findIndex(({ id }) => id === patternId)];
  return unmovedPattern?.id === patternId ? unmovedPattern : getById(patterns, patternId);
}

export function findStep(steps: readonly Step[], row: number): Step | undefined {
  return steps.find((step) => step.row === row);
}

export function isStepEmpty(step: Step): boolean {
  return step.notes.length === 0 && step.cmds.length === 0 && !step.noteOff;
}

function storeSteps(pattern: Pattern, trackId: string, steps: readonly Step[]): void {
  const keptSteps = steps.filter((step) => !isStepEmpty(step));
  if (keptSteps.length === 0 && getSteps(pattern, trackId).length === 0) return;
  pattern.cells[trackId] = keptSteps.sort((first, second) => first.row - second.row);
}

/** transform must not mutate its input. Its result is sorted by row and loses its empty steps. */
export function transformSteps(
  project: Project,
  { patternId, trackId }: ClipAddress,
  transform: (steps: readonly Step[]) => readonly Step[],
): void {
  const pattern = getEditablePattern(project, patternId);
  storeSteps(pattern, trackId, transform(getSnapshot(getSteps(pattern, trackId))));
}

/** Sets the fields that getChanges returns. The step is created or removed as needed. */
export function updateStep(
  project: Project,
  { patternId, trackId, row }: StepAddress,
  getChanges: (step: Step) => Partial<Step>,
): void {
  const pattern = getEditablePattern(project, patternId);
  const storedSteps = pattern.cells[trackId] ?? [];
  const steps = getSnapshot(storedSteps);
  const index = steps.findIndex((step) => step.row === row);
  const previous = steps[index] ?? createStep({ row });
  const next = { ...previous, ...getChanges(previous), row };
  // Replacing in place keeps the patch of a slider drag to one step.
  if (index >= 0 && !isStepEmpty(next)) storedSteps[index] = next;
  else storeSteps(pattern, trackId, [...steps.filter((step) => step !== previous), next]);
}

export function clearStep(project: Project, address: StepAddress): void {
  updateStep(project, address, ({ row }) => createStep({ row }));
}
