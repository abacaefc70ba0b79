import {
  createPattern,
  createUniqueName,
  getById,
  getSteps,
  getTrackLengthRows,
  LIMITS,
  type Pattern,
  type Project,
  type Track,
} from '../../model';
import { clampValue } from '../../parameters';
import { getPlayedPoints, setPatternLanePoints } from '../automation/lanes';
import { getSnapshot } from '../draft-snapshot';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById, shareOrCloneData } from '../list-edits';
import { getEditablePattern } from '../steps/step-access';
import { constrainRowCount, setPatternTrackLength } from './track-structure';

export const PATTERN_LIMIT_HINT = `A project holds up to ${LIMITS.patternCount} patterns.`;
export const ROW_LIMIT_HINT = `A pattern holds up to ${LIMITS.rowCount} rows.`;

function appendPattern(project: Project, pattern: Pattern): void {
  if (project.patterns.length >= LIMITS.patternCount)
    throw new EditRefusedError(PATTERN_LIMIT_HINT);
  project.patterns.push({
    ...pattern,
    name: createUniqueName(pattern.name, getSnapshot(project.patterns)),
  });
}

/** Adds an empty pattern with the dimensions of the template. */
export function addPattern(project: Project, patternId: string, templateId: string): void {
  const { rows, rowsPerBeat, lengthRowsByTrackId } = getById(project.patterns, templateId);
  const name = `Pattern ${project.patterns.length + 1}`;
  appendPattern(
    project,
    createPattern({
      id: patternId,
      name,
      rows,
      rowsPerBeat,
      lengthRowsByTrackId: { ...lengthRowsByTrackId },
    }),
  );
}

export function duplicatePattern(project: Project, sourceId: string, copyId: string): void {
  appendPattern(project, {
    ...shareOrCloneData(getEditablePattern(project, sourceId)),
    id: copyId,
  });
}

export function renamePattern(project: Project, patternId: string, name: string): void {
  getById(project.patterns, patternId).name = name;
}

/** Names the sections that play the pattern, as "2 Build". */
export function listPatternUses(project: Project, patternId: string): string[] {
  return project.arrangement.flatMap((section, index) =>
    section.patternId === patternId ? [`${index + 1} ${section.name}`] : [],
  );
}

/** Also removes the sections that play it; the screen names them first. */
export function deletePattern(project: Project, patternId: string): void {
  if (project.patterns.length === 1)
    throw new EditRefusedError('A project needs at least one pattern.');
  project.patterns.splice(getIndexById(project.patterns, patternId), 1);
  project.arrangement = project.arrangement.filter((section) => section.patternId !== patternId);
}

/** The tracks that are as long as the pattern; the others form a polymeter against it. */
export function listFullLengthTracks(project: Project, pattern: Pattern): Track[] {
  return project.tracks.filter((track) => getTrackLengthRows(pattern, track) === pattern.rows);
}

/** followingTrackIds take the new length too, in this pattern only. */
export function setPatternRows(
  project: Project,
  patternId: string,
  rowCount: number,
  followingTrackIds: readonly string[],
): void {
  const rows = constrainRowCount(rowCount);
  getById(project.patterns, patternId).rows = rows;
  for (const track of project.tracks.filter(({ id }) => followingTrackIds.includes(id))) {
    setPatternTrackLength(project, patternId, track.id, rows === track.lengthRows ? null : rows);
  }
}

export function setPatternRowsPerBeat(
  project: Project,
  patternId: string,
  rowsPerBeat: number,
): void {
  getById(project.patterns, patternId).rowsPerBeat = clampValue(
    Math.round(rowsPerBeat),
    1,
    LIMITS.rowsPerBeat,
  );
}

function repeatRows<Item extends { row: number }>(
  items: readonly Item[],
  rowCount: number,
): Item[] {
  const firstPass = items.filter((item) => item.row < rowCount);
  const secondPass = firstPass.map((item) => ({ ...item, row: item.row + rowCount }));
  const hiddenItems = items.filter((item) => item.row >= 2 * rowCount);
  return cloneData([...firstPass, ...secondPass, ...hiddenItems]);
}

function repeatTrackContent(project: Project, pattern: Pattern, track: Track): void {
  pattern.cells[track.id] = repeatRows(getSteps(pattern, track.id), pattern.rows);
  for (const lane of track.automation) {
    const address = { trackId: track.id, patternId: pattern.id, paramPath: lane.paramPath };
    setPatternLanePoints(
      project,
      address,
      repeatRows(getPlayedPoints(pattern, track.id, lane), pattern.rows),
    );
  }
  for (const { cc, points } of track.ccLanes) {
    const ownPoints = pattern.ccPoints[track.id]?.[cc];
    pattern.ccPoints[track.id] = {
      ...pattern.ccPoints[track.id],
      [cc]: repeatRows(ownPoints?.length ? ownPoints : points, pattern.rows),
    };
  }
}

/** Full-length tracks get a copy of their content; polymeter tracks keep looping as before. */
export function doublePatternLength(project: Project, patternId: string): void {
  const pattern = getById(project.patterns, patternId);
  if (2 * pattern.rows > LIMITS.rowCount) throw new EditRefusedError(ROW_LIMIT_HINT);
  const tracks = listFullLengthTracks(project, pattern);
  for (const track of tracks) repeatTrackContent(project, pattern, track);
  setPatternRows(
    project,
    patternId,
    2 * pattern.rows,
    tracks.map((track) => track.id),
  );
}
