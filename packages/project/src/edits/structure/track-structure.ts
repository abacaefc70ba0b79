import {
  createUniqueName,
  getById,
  LIMITS,
  type IdGenerator,
  type Pattern,
  type Project,
  type Track,
} from '../../model';
import { clampValue, getEffectParameterPath } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById, moveListItem, shareOrCloneData } from '../list-edits';
import { addTrack } from '../tracks';

export function renameTrack(project: Project, trackId: string, name: string): void {
  getById(project.tracks, trackId).name = name;
}

export function setTrackColor(project: Project, trackId: string, colorIndex: number): void {
  getById(project.tracks, trackId).colorIndex = colorIndex;
}

export function moveTrack(project: Project, fromIndex: number, toIndex: number): void {
  moveListItem(project.tracks, fromIndex, toIndex);
}

export function constrainRowCount(rowCount: number): number {
  return clampValue(Math.round(rowCount), 1, LIMITS.rowCount);
}

/** Steps past the new length stay in the project, hidden. */
export function setTrackLength(project: Project, trackId: string, rowCount: number): void {
  getById(project.tracks, trackId).lengthRows = constrainRowCount(rowCount);
}

/** A null rowCount returns the pattern to the track's own length. */
export function setPatternTrackLength(
  project: Project,
  patternId: string,
  trackId: string,
  rowCount: number | null,
): void {
  const { lengthRowsByTrackId } = getById(project.patterns, patternId);
  if (rowCount === null) delete lengthRowsByTrackId[trackId];
  else lengthRowsByTrackId[trackId] = constrainRowCount(rowCount);
}

/** Makes the track as long as each pattern. */
export function fitTrackToPatterns(project: Project, trackId: string): void {
  const { lengthRows } = getById(project.tracks, trackId);
  for (const { id, rows } of project.patterns) {
    setPatternTrackLength(project, id, trackId, rows === lengthRows ? null : rows);
  }
}

function listTrackRecords(pattern: Pattern): Record<string, unknown>[] {
  return [pattern.cells, pattern.lengthRowsByTrackId, pattern.automationPoints, pattern.ccPoints];
}

export function deleteTrack(project: Project, trackId: string): void {
  if (project.tracks.length === 1)
    throw new EditRefusedError('A project needs at least one track.');
  project.tracks.splice(getIndexById(project.tracks, trackId), 1);
  for (const record of project.patterns.flatMap(listTrackRecords)) delete record[trackId];
  for (const section of project.arrangement) {
    if (section.mutedTrackIds.includes(trackId))
      section.mutedTrackIds = section.mutedTrackIds.filter((id) => id !== trackId);
  }
  for (const slot of [...project.tracks, ...project.returns, project.master].flatMap(
    (channel) => channel.fx,
  )) {
    if (slot.sidechainTrackId === trackId) slot.sidechainTrackId = null;
  }
}

/** Gives each effect of track a new id; returns the function that updates a parameter path. */
function reassignSlotIds(track: Track, createId: IdGenerator): (path: string) => string {
  const prefixPairs = track.fx.map((slot) => {
    const oldPrefix = getEffectParameterPath(slot.id, '');
    slot.id = createId();
    return { oldPrefix, newPrefix: getEffectParameterPath(slot.id, '') };
  });
  return (path) => {
    const pair = prefixPairs.find(({ oldPrefix }) => path.startsWith(oldPrefix));
    return pair ? pair.newPrefix + path.slice(pair.oldPrefix.length) : path;
  };
}

/** The copy follows the source and shares its instrument. */
export function duplicateTrack(
  project: Project,
  sourceId: string,
  copyId: string,
  createId: IdGenerator,
): void {
  const copy = cloneData(getById(project.tracks, sourceId));
  const updatePath = reassignSlotIds(copy, createId);
  for (const lane of copy.automation) lane.paramPath = updatePath(lane.paramPath);
  for (const macro of copy.macros) macro.targetParam = updatePath(macro.targetParam);
  const name = createUniqueName(copy.name, project.tracks);
  addTrack(
    project,
    { ...copy, id: copyId, name, solo: false },
    getIndexById(project.tracks, sourceId) + 1,
  );

  for (const pattern of project.patterns) {
    for (const record of listTrackRecords(pattern)) {
      if (sourceId in record) record[copyId] = shareOrCloneData(record[sourceId]);
    }
    const pointsByPath = pattern.automationPoints[copyId];
    if (pointsByPath === undefined) continue;
    pattern.automationPoints[copyId] = Object.fromEntries(
      Object.entries(pointsByPath).map(([path, points]) => [updatePath(path), points]),
    );
  }
  for (const section of project.arrangement) {
    if (section.mutedTrackIds.includes(sourceId)) section.mutedTrackIds.push(copyId);
  }
}
