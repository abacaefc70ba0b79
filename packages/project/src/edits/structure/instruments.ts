import { createUniqueName, getById, type Project } from '../../model';
import { removeDanglingTargets } from '../automation/targets';
import { getSnapshot } from '../draft-snapshot';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById } from '../list-edits';
import { releaseSamples } from '../samples/project-samples';
import { addInstrument, setTrackInstrument } from '../tracks';

export function renameInstrument(project: Project, instrumentId: string, name: string): void {
  getById(project.instruments, instrumentId).name = name;
}

export function duplicateInstrument(project: Project, sourceId: string, copyId: string): void {
  const source = getById(project.instruments, sourceId);
  addInstrument(project, {
    ...cloneData(source),
    id: copyId,
    name: createUniqueName(source.name, project.instruments),
  });
}

/** Lanes and macros whose parameter the new instrument lacks go with the old one. */
export function replaceTrackInstrument(
  project: Project,
  trackId: string,
  instrumentId: string,
): void {
  setTrackInstrument(project, trackId, instrumentId);
  removeDanglingTargets(project);
}

function describeInstrumentUse(project: Project, instrumentId: string): string | null {
  const track = project.tracks.find((candidate) => candidate.instrumentId === instrumentId);
  if (track) return `the track ${track.name}`;
  const pattern = project.patterns.find((candidate) =>
    Object.values(candidate.cells).some((steps) =>
      steps.some((step) => step.instrumentId === instrumentId),
    ),
  );
  return pattern ? `the pattern ${pattern.name}` : null;
}

/** Samples that only this instrument played leave the project with it. */
export function deleteInstrument(project: Project, instrumentId: string): void {
  const use = describeInstrumentUse(getSnapshot(project), instrumentId);
  if (use !== null) throw new EditRefusedError(`This instrument plays in ${use}.`);
  const [instrument] = project.instruments.splice(
    getIndexById(project.instruments, instrumentId),
    1,
  );
  if (instrument?.type === 'sampler')
    releaseSamples(
      project,
      instrument.state.zones.map((zone) => zone.sampleId),
    );
}
