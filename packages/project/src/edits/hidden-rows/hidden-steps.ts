import { getSteps, getTrackLengthRows, type Project } from '../../model';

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
  for (const pattern of project.patterns) {
    for (const track of project.tracks) {
      const lengthRows = getTrackLengthRows(pattern, track);
      const steps = pattern.cells[track.id] ?? [];
      const firstHiddenIndex = steps.findIndex((step) => step.row >= lengthRows);
      if (firstHiddenIndex >= 0) steps.splice(firstHiddenIndex);
    }
  }
}
