import { z } from 'zod';

import {
  getPlayedSections,
  getSteps,
  getTrackLengthRows,
  type Pattern,
  type Project,
  type Step,
  type Track,
} from '@polyrow/project';

export const PREVIEW_ROW_COUNT = 16;
const MAX_COLUMN_COUNT = 8;
const MIN_LOUD_VELOCITY = 90;

export const PREVIEW_CELLS = { loud: 'X', soft: 'x', held: '|', empty: '.' } as const;

/** One column per track. `cells` has one PREVIEW_CELLS character per row, to the track's length. */
export const patternPreviewSchema = z.array(z.object({ colorIndex: z.int(), cells: z.string() }));

export type PatternPreview = z.infer<typeof patternPreviewSchema>;

type PreviewSource = Pick<Project, 'tracks' | 'instruments'>;

function hasNotes(step: Step): boolean {
  return step.notes.length > 0;
}

function isKitTrack(project: PreviewSource, track: Track): boolean {
  const instrument = project.instruments.find(({ id }) => id === track.instrumentId);
  return instrument?.type === 'sampler' && instrument.state.keyMode !== 'pitched';
}

/** The PREVIEW_CELLS characters of a track's first rowCount rows. */
export function describeTrackRows(
  project: PreviewSource,
  pattern: Pattern,
  track: Track,
  rowCount: number,
): string {
  const stepsByRow = new Map(getSteps(pattern, track.id).map((step) => [step.row, step]));
  const defaultDurationRows = isKitTrack(project, track) ? 0 : Infinity;
  let noteEndRow = 0;
  let cells = '';
  for (let row = 0; row < Math.min(rowCount, getTrackLengthRows(pattern, track)); row++) {
    const step = stepsByRow.get(row);
    if (step?.noteOff) noteEndRow = row;
    if (step !== undefined && hasNotes(step)) {
      noteEndRow = row + (step.durationRows ?? defaultDurationRows);
      cells += step.velocity >= MIN_LOUD_VELOCITY ? PREVIEW_CELLS.loud : PREVIEW_CELLS.soft;
    } else {
      cells += row < noteEndRow ? PREVIEW_CELLS.held : PREVIEW_CELLS.empty;
    }
  }
  return cells;
}

function listPlayingTracks(project: PreviewSource, pattern: Pattern): Track[] {
  return project.tracks.filter((track) => getSteps(pattern, track.id).some(hasNotes));
}

/** All tracks when they fit; otherwise tracks with notes come before empty ones. */
export function listPreviewTracks(
  project: PreviewSource,
  pattern: Pattern,
  maxCount: number,
): Track[] {
  const rankedTracks = new Set([...listPlayingTracks(project, pattern), ...project.tracks]);
  const shownTracks = [...rankedTracks].slice(0, maxCount);
  return project.tracks.filter((track) => shownTracks.includes(track));
}

export function createPatternPreview(project: PreviewSource, pattern: Pattern): PatternPreview {
  return listPreviewTracks(project, pattern, MAX_COLUMN_COUNT).map((track) => ({
    colorIndex: track.colorIndex,
    cells: describeTrackRows(project, pattern, track, PREVIEW_ROW_COUNT),
  }));
}

/** The pattern in which most tracks play; in a tie, one that the song uses. */
export function findFullestPattern(project: Project): Pattern {
  const playedIds = new Set(getPlayedSections(project).map((section) => section.patternId));
  const rankPattern = (pattern: Pattern) =>
    2 * listPlayingTracks(project, pattern).length + Number(playedIds.has(pattern.id));
  return project.patterns.reduce((fullest, pattern) =>
    rankPattern(pattern) > rankPattern(fullest) ? pattern : fullest,
  );
}
