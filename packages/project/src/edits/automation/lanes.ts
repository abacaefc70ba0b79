import {
  getById,
  LIMITS,
  type AutoLane,
  type AutomationPoint,
  type Pattern,
  type Project,
  type Track,
} from '../../model';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData } from '../list-edits';

export const LANE_LIMIT_HINT = `A track holds up to ${LIMITS.automationLaneCount} automation lanes.`;

export interface LaneAddress {
  trackId: string;
  patternId: string;
  paramPath: string;
}

export function findAutomationLane(track: Track, paramPath: string): AutoLane | undefined {
  return track.automation.find((lane) => lane.paramPath === paramPath);
}

/** The points that play in pattern: its own, or else the track's. */
export function getPlayedPoints(
  pattern: Pattern,
  trackId: string,
  lane: AutoLane,
): AutomationPoint[] {
  const ownPoints = pattern.automationPoints[trackId]?.[lane.paramPath];
  return ownPoints?.length ? ownPoints : lane.points;
}

/** Returns the existing lane when the parameter has one. */
export function addAutomationLane(project: Project, trackId: string, paramPath: string): AutoLane {
  const track = getById(project.tracks, trackId);
  const existingLane = findAutomationLane(track, paramPath);
  if (existingLane) return existingLane;
  if (track.automation.length >= LIMITS.automationLaneCount)
    throw new EditRefusedError(LANE_LIMIT_HINT);
  const lane = { paramPath, points: [] };
  track.automation.push(lane);
  return lane;
}

export function removeAutomationLane(project: Project, trackId: string, paramPath: string): void {
  const track = getById(project.tracks, trackId);
  track.automation = track.automation.filter((lane) => lane.paramPath !== paramPath);
  for (const pattern of project.patterns) delete pattern.automationPoints[trackId]?.[paramPath];
}

/** Sorts by row; of two points on one row the later wins. */
export function normalizePoints(points: readonly AutomationPoint[]): AutomationPoint[] {
  const valuesByRow = new Map(points.map(({ row, value }) => [row, value]));
  return [...valuesByRow]
    .map(([row, value]) => ({ row, value }))
    .sort((first, second) => first.row - second.row);
}

export function setPatternLanePoints(
  project: Project,
  { trackId, patternId, paramPath }: LaneAddress,
  points: readonly AutomationPoint[],
): void {
  addAutomationLane(project, trackId, paramPath);
  const { automationPoints } = getById(project.patterns, patternId);
  automationPoints[trackId] = {
    ...automationPoints[trackId],
    [paramPath]: normalizePoints(points),
  };
}

/** The addressed pattern drops its own points, so that it plays the new ones. */
export function setTrackLanePoints(
  project: Project,
  { trackId, patternId, paramPath }: LaneAddress,
  points: readonly AutomationPoint[],
): void {
  addAutomationLane(project, trackId, paramPath).points = normalizePoints(points);
  delete getById(project.patterns, patternId).automationPoints[trackId]?.[paramPath];
}

/** Writes recorded points into the pattern, over those that it plays on the same rows. */
export function recordLanePoints(
  project: Project,
  address: LaneAddress,
  points: readonly AutomationPoint[],
): void {
  const lane = addAutomationLane(project, address.trackId, address.paramPath);
  const playedPoints = getPlayedPoints(
    getById(project.patterns, address.patternId),
    address.trackId,
    lane,
  );
  setPatternLanePoints(project, address, [...cloneData(playedPoints), ...points]);
}
