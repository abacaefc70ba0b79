import type { Step } from '../../model';

export interface NoteSpan {
  step: Step;
  /** How long the step's notes are held, cut at the track's end. May be fractional. */
  lengthRows: number;
}

function getHeldRows(step: Step, laterSteps: readonly Step[], trackLengthRows: number): number {
  const endingStep = laterSteps.find(
    (later) => later.noteOff || (step.durationRows === null && later.notes.length > 0),
  );
  const availableRows = (endingStep?.row ?? trackLengthRows) - step.row;
  return Math.min(step.durationRows ?? availableRows, availableRows);
}

/** One span for each step with notes inside the track's length. */
export function listNoteSpans(steps: readonly Step[], trackLengthRows: number): NoteSpan[] {
  const playedSteps = steps.filter((step) => step.row < trackLengthRows);
  return playedSteps.flatMap((step, index) =>
    step.notes.length === 0
      ? []
      : [{ step, lengthRows: getHeldRows(step, playedSteps.slice(index + 1), trackLengthRows) }],
  );
}
