import {
  createUniqueName,
  getById,
  LIMITS,
  type IdGenerator,
  type Project,
  type Section,
  type Track,
} from '../../model';
import { clampValue, getEffectParameterPath } from '../../parameters';
import { getSnapshot } from '../draft-snapshot';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById, moveListItem, shareOrCloneData } from '../list-edits';
import { getEditablePattern } from '../steps/step-access';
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
  const { lengthRowsByTrackId } = getEditablePattern(project, patternId);
  if (rowCount === null) delete lengthRowsByTrackId[trackId];
  else lengthRowsByTrackId[trackId] = constrainRowCount(rowCount);
}

/** Makes the track as long as each pattern. */
export function fitTrackToPatterns(project: Project, trackId: string): void {
  const { lengthRows } = getById(project.tracks, trackId);
  for (const { id, rows, lengthRowsByTrackId } of getSnapshot(project.patterns)) {
    const rowCount = rows === lengthRows ? null : rows;
    if (rowCount !== (lengthRowsByTrackId[trackId] ?? null))
      setPatternTrackLength(project, id, trackId, rowCount);
  }
}

const TRACK_RECORD_KEYS = ['cells', 'lengthRowsByTrackId', 'automationPoints', 'ccPoints'] as const;

/** The records of all patterns that have an entry for trackId. */
function listTrackRecords(project: Project, trackId: string): Record<string, unknown>[] {
  return getSnapshot(project.patterns).flatMap((pattern) =>
    TRACK_RECORD_KEYS.filter((key) => trackId in pattern[key]).map(
      (key) => getEditablePattern(project, pattern.id)[key],
    ),
  );
}

function listMutingSections({ arrangement }: Project, trackId: string): Section[] {
  return getSnapshot(arrangement).flatMap(({ mutedTrackIds }, index) =>
    mutedTrackIds.includes(trackId) ? (arrangement[index] ?? []) : [],
  );
}

export function deleteTrack(project: Project, trackId: string): void {
  if (project.tracks.length === 1)
    throw new EditRefusedError('A project needs at least one track.');
  project.tracks.splice(getIndexById(project.tracks, trackId), 1);
  for (const record of listTrackRecords(project, trackId)) delete record[trackId];
  for (const section of listMutingSections(project, trackId)) {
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

  for (const record of listTrackRecords(project, sourceId)) {
    record[copyId] = shareOrCloneData(record[sourceId]);
  }
  for (const pattern of project.patterns) {
    const pointsByPath = pattern.automationPoints[copyId];
    if (pointsByPath === undefined) continue;
    pattern.automationPoints[copyId] = Object.fromEntries(
      Object.entries(pointsByPath).map(([path, points]) => [updatePath(path), points]),
    );
  }
  for (const section of listMutingSections(project, sourceId)) section.mutedTrackIds.push(copyId);
}
