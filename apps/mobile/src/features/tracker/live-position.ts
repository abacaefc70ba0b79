import type { PlaybackStatus } from '@polyrow/contracts';
import {
  getPlayedSections,
  getTrackLengthRows,
  LIMITS,
  type Project,
  type StepAddress,
  type Track,
} from '@polyrow/project';

const DELAY_UNITS_PER_ROW = 256;

export interface LivePosition {
  address: StepAddress;
  /** The value of the step's DLAY command; null when it needs none. */
  delayValue: number | null;
  /** From now to the recorded step's start; negative when that has passed. */
  rowsUntilStart: number;
}

/** When the track plays a row, in rows since the section's start. */
function getRowOnset(project: Project, track: Track, sectionRow: number): number {
  const entries = project.grooves.find(({ id }) => id === track.grooveId)?.entries;
  if (entries) return sectionRow + (entries[sectionRow % entries.length]?.offsetRows ?? 0);
  return sectionRow + (sectionRow % 2) * (project.swingPct / 200);
}

function findSectionRow(position: number, getOnset: (row: number) => number, isQuantized: boolean) {
  const nearRow = Math.max(0, Math.floor(position));
  const rows = [nearRow + 1, nearRow, nearRow - 1].filter((row) => row >= 0);
  if (!isQuantized)
    return rows.find((row) => getOnset(row) <= position) ?? Math.max(0, nearRow - 1);
  const getDistance = (row: number) => Math.abs(getOnset(row) - position);
  return rows.reduce((best, row) => (getDistance(row) < getDistance(best) ? row : best));
}

/** A note that rounds past the end of a song section belongs to the start of the next one. */
function findAddress(project: Project, track: Track, status: PlaybackStatus, sectionRow: number) {
  const pattern = project.patterns.find(({ id }) => id === status.patternId);
  if (pattern === undefined) return null;
  const sections = getPlayedSections(project);
  const sectionIndex = sections.findIndex(({ id }) => id === status.sectionId);
  const section = sections[sectionIndex];
  if (section && sectionRow >= pattern.rows * section.repeats) {
    const { patternId } = sections[sectionIndex + 1] ?? section;
    return { patternId, trackId: track.id, row: 0 };
  }
  const row = sectionRow % getTrackLengthRows(pattern, track);
  return { patternId: pattern.id, trackId: track.id, row };
}

/** Where a note played now is recorded. Null during the count-in, except for its last moment. */
export function findLivePosition(
  project: Project,
  track: Track,
  status: PlaybackStatus,
  isQuantized: boolean,
): LivePosition | null {
  const position = status.sectionRowPosition;
  if (status.rowsPerSecond <= 0 || (status.isCountingIn && position < -0.5)) return null;
  const getOnset = (row: number) => getRowOnset(project, track, row);
  const sectionRow = findSectionRow(position, getOnset, isQuantized);
  const address = findAddress(project, track, status, sectionRow);
  if (address === null) return null;
  const lateRows = position - getOnset(sectionRow);
  const delayValue = Math.min(Math.round(lateRows * DELAY_UNITS_PER_ROW), LIMITS.maxCommandValue);
  return isQuantized || delayValue <= 0
    ? { address, delayValue: null, rowsUntilStart: -lateRows }
    : { address, delayValue, rowsUntilStart: 0 };
}
