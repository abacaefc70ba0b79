import { getSteps, getTrackLengthRows, type Project } from '../../model';
import { getSnapshot } from '../draft-snapshot';
import { getEditablePattern } from '../steps/step-access';

/** A step at or past its track's length. */
export interface HiddenStep {
  patternId: string;
  trackId: string;
  row: number;
}

export function listHiddenSteps(project: Project): HiddenStep[] {
  return project.patterns.flatMap((pattern) =>
    project.tracks.flatMap((track) => {
      const lengthRows = getTrackLengthRows(pattern, track);
      return getSteps(pattern, track.id)
        .filter((step) => step.row >= lengthRows)
        .map(({ row }) => ({ patternId: pattern.id, trackId: track.id, row }));
    }),
  );
}

export function discardHiddenSteps(project: Project): void {
  const { patterns, tracks } = getSnapshot(project);
  for (const pattern of patterns) {
    for (const track of tracks) {
      const steps = getSteps(pattern, track.id);
      const shownSteps = steps.filter((step) => step.row < getTrackLengthRows(pattern, track));
      if (shownSteps.length < steps.length)
        getEditablePattern(project, pattern.id).cells[track.id] = shownSteps;
    }
  }
}
