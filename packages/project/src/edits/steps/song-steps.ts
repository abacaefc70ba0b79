import type { FxCmd, Project, Step } from '../../model';
import { getSnapshot } from '../draft-snapshot';
import { getEditablePattern } from './step-access';

/** A mutable step changes in place. A frozen one is replaced, which is faster than drafting it. */
function writeStep(step: Step, nextStep: Step): Step {
  return Object.isFrozen(step) ? nextStep : Object.assign(step, nextStep);
}

/**
 * Rewrites the steps of every pattern, of which a long song has 50,000. transform returns its
 * input to keep a step, and must not mutate it.
 */
export function transformSongSteps(
  project: Project,
  transform: (step: Step, trackId: string) => Step,
): void {
  for (const { id, cells } of getSnapshot(project.patterns)) {
    for (const [trackId, steps] of Object.entries(cells)) {
      const nextSteps = steps.map((step) => transform(step, trackId));
      if (nextSteps.every((step, index) => step === steps[index])) continue;
      getEditablePattern(project, id).cells[trackId] = steps.map((step, index) =>
        writeStep(step, nextSteps[index] ?? step),
      );
    }
  }
}

/** Returns step itself when no value changes. */
export function remapCommandValues(step: Step, getValue: (command: FxCmd) => number): Step {
  if (step.cmds.every((command) => getValue(command) === command.value)) return step;
  return { ...step, cmds: step.cmds.map((command) => ({ ...command, value: getValue(command) })) };
}
