import type { Project } from '../../model';
import { setStepDuration } from './note-edits';
import { transformSteps, type StepAddress } from './step-access';

/** Removes each note-off that would end the step's notes before their durationRows. */
export function clearCoveredNoteOffs(project: Project, address: StepAddress): void {
  transformSteps(project, address, (steps) => {
    const durationRows = steps.find(({ row }) => row === address.row)?.durationRows ?? 0;
    const isCovered = (row: number) => row > address.row && row < address.row + durationRows;
    return steps.map((step) =>
      step.noteOff && isCovered(step.row) ? { ...step, noteOff: false } : step,
    );
  });
}

/** Makes the step's notes last exactly lengthRows. */
export function resizeStepNotes(project: Project, address: StepAddress, lengthRows: number): void {
  setStepDuration(project, address, lengthRows);
  clearCoveredNoteOffs(project, address);
}
