import {
  createUniqueName,
  getById,
  LIMITS,
  type CcLane,
  type Pattern,
  type Project,
  type Track,
} from '../model';
import { normalizePoints } from './automation/lanes';
import { EditRefusedError } from './edit-refused-error';
import { fitTrackToPatterns } from './structure';
import { addTrack } from './tracks';

export const CC_LANE_LIMIT_HINT = `A track holds up to ${LIMITS.ccLaneCount} control lanes.`;

export const MIDI_CHANNELS = Array.from(
  { length: LIMITS.midiChannelCount },
  (_, index) => index + 1,
);

export type MidiOutputFields = Pick<
  Track,
  'midiPortId' | 'midiChannel' | 'midiBank' | 'midiProgram'
>;

export interface CcLaneAddress {
  trackId: string;
  patternId: string;
  cc: number;
}

/** The track has no instrument, fills every pattern, and takes its port's first unused channel. */
export function addMidiTrack(
  project: Project,
  fields: Pick<Track, 'id' | 'midiPortId' | 'lengthRows'>,
): void {
  const usedChannels = project.tracks
    .filter(({ midiPortId }) => midiPortId === fields.midiPortId)
    .map(({ midiChannel }) => midiChannel);
  const midiChannel = MIDI_CHANNELS.find((channel) => !usedChannels.includes(channel)) ?? 1;
  const name = createUniqueName('MIDI', project.tracks);
  addTrack(project, { ...fields, name, kind: 'midi', midiChannel });
  fitTrackToPatterns(project, fields.id);
}

export function setTrackMidiOutput(
  project: Project,
  trackId: string,
  fields: Partial<MidiOutputFields>,
): void {
  Object.assign(getById(project.tracks, trackId), fields);
}

function getCcLane(track: Track, cc: number): CcLane {
  const lane = track.ccLanes.find((candidate) => candidate.cc === cc);
  if (lane === undefined) throw new Error(`Track id="${track.id}" has no lane for cc=${cc}`);
  return lane;
}

function requireUnusedController(track: Track, cc: number): void {
  if (track.ccLanes.some((lane) => lane.cc === cc))
    throw new EditRefusedError(`CC ${cc} already has a lane on this track.`);
}

/** The points that play in pattern: its own, or else the lane's. */
export function getPlayedCcPoints(
  pattern: Pattern,
  trackId: string,
  lane: CcLane,
): CcLane['points'] {
  const ownPoints = pattern.ccPoints[trackId]?.[lane.cc];
  return ownPoints?.length ? ownPoints : lane.points;
}

export function addCcLane(project: Project, trackId: string, cc: number): void {
  const track = getById(project.tracks, trackId);
  if (track.ccLanes.length >= LIMITS.ccLaneCount) throw new EditRefusedError(CC_LANE_LIMIT_HINT);
  requireUnusedController(track, cc);
  track.ccLanes.push({ cc, points: [] });
}

export function removeCcLane(project: Project, trackId: string, cc: number): void {
  const track = getById(project.tracks, trackId);
  track.ccLanes = track.ccLanes.filter((lane) => lane.cc !== cc);
  for (const pattern of project.patterns) delete pattern.ccPoints[trackId]?.[cc];
}

/** The lane keeps its points in every pattern. */
export function setCcLaneController(
  project: Project,
  trackId: string,
  cc: number,
  nextCc: number,
): void {
  if (nextCc === cc) return;
  const track = getById(project.tracks, trackId);
  requireUnusedController(track, nextCc);
  getCcLane(track, cc).cc = nextCc;
  for (const { ccPoints } of project.patterns) {
    const pointsByController = ccPoints[trackId];
    if (pointsByController?.[cc] === undefined) continue;
    pointsByController[nextCc] = pointsByController[cc];
    delete pointsByController[cc];
  }
}

export function setPatternCcPoints(
  project: Project,
  { trackId, patternId, cc }: CcLaneAddress,
  points: CcLane['points'],
): void {
  const { ccPoints } = getById(project.patterns, patternId);
  ccPoints[trackId] = { ...ccPoints[trackId], [cc]: normalizePoints(points) };
}

/** The addressed pattern drops its own points, so that it plays the new ones. */
export function setTrackCcPoints(
  project: Project,
  { trackId, patternId, cc }: CcLaneAddress,
  points: CcLane['points'],
): void {
  getCcLane(getById(project.tracks, trackId), cc).points = normalizePoints(points);
  delete getById(project.patterns, patternId).ccPoints[trackId]?.[cc];
}
