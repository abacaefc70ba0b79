import {
  createTrack,
  DEFAULT_ROW_COUNT,
  getById,
  LIMITS,
  type Instrument,
  type Project,
  type Track,
} from '../model';
import { EditRefusedError } from './edit-refused-error';

export const TRACK_LIMIT_HINT = `A project holds up to ${LIMITS.trackCount} tracks.`;

export function addInstrument(project: Project, instrument: Instrument): void {
  if (project.instruments.length >= LIMITS.instrumentCount) {
    throw new EditRefusedError(`A project holds up to ${LIMITS.instrumentCount} instruments.`);
  }
  project.instruments.push(instrument);
}

export function setTrackInstrument(project: Project, trackId: string, instrumentId: string): void {
  const track = getById(project.tracks, trackId);
  track.instrumentId = instrumentId;
  track.kind = getById(project.instruments, instrumentId).type;
}

function findUnusedColorIndex(project: Project): number {
  const usedIndexes = new Set(project.tracks.map((track) => track.colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex++;
  return colorIndex;
}

/** By default the track is appended, takes an unused colour and is as long as the first pattern. */
export function addTrack(
  project: Project,
  fields: Pick<Track, 'id' | 'name'> & Partial<Track>,
  trackIndex = project.tracks.length,
): void {
  if (project.tracks.length >= LIMITS.trackCount) throw new EditRefusedError(TRACK_LIMIT_HINT);
  const track = createTrack({
    colorIndex: findUnusedColorIndex(project),
    lengthRows: project.patterns[0]?.rows ?? DEFAULT_ROW_COUNT,
    ...fields,
  });
  project.tracks.splice(trackIndex, 0, track);
  if (track.instrumentId !== null) setTrackInstrument(project, track.id, track.instrumentId);
}

export function toggleTrackMute(project: Project, trackId: string): void {
  const track = getById(project.tracks, trackId);
  track.muted = !track.muted;
}

export function toggleTrackSolo(project: Project, trackId: string): void {
  const track = getById(project.tracks, trackId);
  track.solo = !track.solo;
}
