import {
  getSteps,
  getTrackLengthRows,
  type Pattern,
  type Section,
  type TimedSection,
  type Track,
} from '@polyrow/project';
import { colors } from '@polyrow/theme';

export const BLOCK_GAP = 2;

const BLOCK_RADIUS = 2;
const DENSITY_LEVEL_COUNT = 4;
const ROWS_PER_NOTE_AT_FULL_DENSITY = 4;
const SILENT_OPACITY = 0.05;
const DIGIT_WIDTH = 7;
const LABEL_GAP = 4;

export type SectionSpan = Pick<TimedSection, 'section' | 'startSeconds' | 'durationSeconds'>;

export type TrackLength = Pick<Track, 'id' | 'lengthRows'>;

interface LaneGeometry {
  top: number;
  height: number;
  pointsPerSecond: number;
}

interface LanePath {
  d: string;
  fill: string;
  fillOpacity: number;
}

export function getBlockWidth({ durationSeconds }: SectionSpan, pointsPerSecond: number): number {
  return Math.max(1, durationSeconds * pointsPerSecond - BLOCK_GAP);
}

/** From 0, for a track that is silent in the section, to 1, in DENSITY_LEVEL_COUNT steps. */
export function getNoteDensity(section: Section, pattern: Pattern, track: TrackLength): number {
  if (section.mutedTrackIds.includes(track.id)) return 0;
  const lengthRows = getTrackLengthRows(pattern, track);
  let noteCount = 0;
  for (const step of getSteps(pattern, track.id)) {
    if (step.row < lengthRows && step.notes.length > 0) noteCount++;
  }
  const density = Math.min(1, (ROWS_PER_NOTE_AT_FULL_DENSITY * noteCount) / lengthRows);
  return Math.ceil(density * DENSITY_LEVEL_COUNT) / DENSITY_LEVEL_COUNT;
}

/** Keeps paths short, and equal when a new tempo scales the song as a whole. */
function roundCoordinate(points: number): number {
  return Math.round(points * 100) / 100;
}

/** A block too narrow for round corners is a plain rectangle, which keeps long songs' paths short. */
function drawBlock(left: number, top: number, width: number, height: number): string {
  if (width < 2 * BLOCK_RADIUS) return `M${left} ${top}h${width}v${height}h${-width}z`;
  const radius = Math.min(BLOCK_RADIUS, height / 2);
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const drawCorner = (x: number, y: number) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return (
    `M${left + radius} ${top}h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}` +
    `h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}z`
  );
}

/** One block per section, joined into one path per note density, however long the song is. */
export function createLanePaths(
  spans: readonly SectionSpan[],
  densities: readonly number[],
  trackColor: string,
  { top, height, pointsPerSecond }: LaneGeometry,
): LanePath[] {
  const blockHeight = height - Math.min(BLOCK_GAP, height / 4);
  const blocksByDensity = new Map<number, string>();
  for (const [index, span] of spans.entries()) {
    const density = densities[index] ?? 0;
    const left = roundCoordinate(span.startSeconds * pointsPerSecond);
    const width = roundCoordinate(getBlockWidth(span, pointsPerSecond));
    const block = drawBlock(left, top, width, blockHeight);
    blocksByDensity.set(density, (blocksByDensity.get(density) ?? '') + block);
  }
  return Array.from(blocksByDensity, ([density, d]) =>
    density === 0
      ? { d, fill: colors.foreground, fillOpacity: SILENT_OPACITY }
      : { d, fill: trackColor, fillOpacity: 0.55 + 0.45 * density },
  );
}

/** The section numbers that fit in width without touching, from the left. */
export function listSectionLabels(
  spans: readonly SectionSpan[],
  pointsPerSecond: number,
  width: number,
) {
  const labels: { sectionId: string; text: string; left: number }[] = [];
  let freeLeft = 0;
  for (const [index, { section, startSeconds }] of spans.entries()) {
    const text = String(index + 1);
    const left = startSeconds * pointsPerSecond;
    const right = left + text.length * DIGIT_WIDTH;
    if (left < freeLeft || right > width) continue;
    labels.push({ sectionId: section.id, text, left });
    freeLeft = right + LABEL_GAP;
  }
  return labels;
}
