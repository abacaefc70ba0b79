import { editProject } from '@/features/project/edit-project';
import type { AppThunk } from '@/store/types';
import {
  addStepNote,
  findStep,
  getById,
  getSteps,
  MIN_DURATION_ROWS,
  setStepCommandValue,
  setStepDuration,
  setStepNotes,
  type Project,
  type StepAddress,
} from '@polyrow/project';

import { selectNotesHeldOn } from '../selectors';
import type { LiveTiming } from '../tracker-slice';

const WRITE_MARGIN_MS = 15;

export interface LiveStep {
  address: StepAddress;
  timing: LiveTiming;
  gestureId: string;
}

export interface RecordedNote {
  note: number;
  velocity: number;
  delayValue: number | null;
  /** Whether the note joins those on its row instead of replacing them. */
  isLayered: boolean;
}

function hasClip(project: Project | null, { patternId, trackId }: StepAddress): boolean {
  return (
    project !== null &&
    project.patterns.some(({ id }) => id === patternId) &&
    project.tracks.some(({ id }) => id === trackId)
  );
}

/**
 * An early note has already sounded from its key. It is written only after the playhead has passed
 * its row, or the sequencer would play it a second time.
 */
function editAfterPlayhead(
  { address, timing, gestureId }: LiveStep,
  applyEdit: (project: Project, heldNotes: number[]) => void,
): AppThunk {
  return (dispatch, getState) => {
    const commitEdit = () => {
      if (!hasClip(getState().project.current, address)) return;
      const heldNotes = selectNotesHeldOn(getState(), address);
      const options = { gestureId, location: address };
      dispatch(editProject('Record notes', (project) => applyEdit(project, heldNotes), options));
    };
    const delayMs = timing.startMs + WRITE_MARGIN_MS - performance.now();
    if (delayMs > 0) setTimeout(commitEdit, delayMs);
    else commitEdit();
  };
}

function findStepAt(project: Project, { patternId, trackId, row }: StepAddress) {
  return findStep(getSteps(getById(project.patterns, patternId), trackId), row);
}

export function recordNoteStart(step: LiveStep, recorded: RecordedNote): AppThunk {
  const { address } = step;
  const { note, velocity, delayValue, isLayered } = recorded;
  return editAfterPlayhead(step, (project, heldNotes) => {
    if (isLayered && findStepAt(project, address)?.notes.length) {
      addStepNote(project, address, note);
      return;
    }
    // The timers of a chord's notes can fire in any order, so the first note keeps the later ones.
    setStepNotes(project, address, [note, ...heldNotes], { velocity, durationRows: null });
    setStepCommandValue(project, address, 'DLAY', delayValue);
  });
}

export function recordNoteEnd(step: LiveStep, isQuantized: boolean): AppThunk {
  const { startMs, rowsPerSecond } = step.timing;
  const heldRows = ((performance.now() - startMs) / 1000) * rowsPerSecond;
  const resolutionRows = isQuantized ? 1 : MIN_DURATION_ROWS;
  const durationRows = Math.max(1, Math.round(heldRows / resolutionRows)) * resolutionRows;
  return editAfterPlayhead(step, (project) => setStepDuration(project, step.address, durationRows));
}
