import { createMacro, getById, type Project, type Track } from '../../model';
import {
  findParameterTarget,
  isUnlistedPluginPath,
  setTargetValue,
  type ParameterTarget,
} from '../../parameters';
import { getSnapshot } from '../draft-snapshot';
import { removeAutomationLane } from './lanes';

export function getParameterTarget(project: Project, track: Track, path: string): ParameterTarget {
  const target = findParameterTarget(project, track, path);
  if (target === null) throw new Error(`Track id="${track.id}" has no parameter path="${path}"`);
  return target;
}

export function setParameterValue(
  project: Project,
  trackId: string,
  path: string,
  value: number,
): void {
  setTargetValue(getParameterTarget(project, getById(project.tracks, trackId), path), value);
}

/** Call after removing or replacing an effect or an instrument, in the same edit. */
export function removeDanglingTargets(project: Project): void {
  const snapshot = getSnapshot(project);
  for (const track of snapshot.tracks) {
    const isDangling = (path: string) =>
      findParameterTarget(snapshot, track, path) === null &&
      !isUnlistedPluginPath(snapshot, track, path);
    for (const path of track.automation.map((lane) => lane.paramPath).filter(isDangling)) {
      removeAutomationLane(project, track.id, path);
    }
    track.macros.forEach((macro, macroIndex) => {
      if (macro.targetParam !== '' && isDangling(macro.targetParam))
        getById(project.tracks, track.id).macros[macroIndex] = createMacro(macroIndex);
    });
  }
}
