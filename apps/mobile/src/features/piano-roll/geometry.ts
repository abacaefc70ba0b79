import { clampValue, LIMITS, type NotePosition } from '@polyrow/project';
import type { Point, Size } from '@polyrow/ui';

const ROW_WIDTH = 25;
const LANE_HEIGHTS = { regular: 21, narrow: 16, min: 14, max: 32, pad: 30, maxPad: 44 };
/** Room after the track's end for its length label. */
const END_MARGIN = 50;
/** How far outside a note a finger may land and still take it. */
export const TOUCH_REACH = 14;

export interface RollNote extends NotePosition {
  lengthRows: number;
  velocity: number;
}

export interface Rectangle extends Point, Size {}

export interface NoteRange {
  lowestNote: number;
  highestNote: number;
}

/** Rows run from left to right. A lane is the strip of one note; the highest is at the top. */
export interface RollGeometry extends NoteRange, Size {
  textScale: number;
  rowWidth: number;
  laneHeight: number;
  lengthRows: number;
}

interface GeometryOptions {
  lengthRows: number;
  zoom: number;
  /** Rows and lanes grow with the note names that they hold. */
  textScale: number;
  hasNarrowLanes: boolean;
  viewport: Size;
  /** The notes that a kit needs lanes for. Null shows every note. */
  padRange: NoteRange | null;
}

function layOutLanes({ zoom, textScale, hasNarrowLanes, viewport, padRange }: GeometryOptions) {
  if (padRange === null) {
    const height = (hasNarrowLanes ? LANE_HEIGHTS.narrow : LANE_HEIGHTS.regular) * Math.sqrt(zoom);
    const laneHeight = Math.round(
      clampValue(height, LANE_HEIGHTS.min, LANE_HEIGHTS.max) * textScale,
    );
    return { laneHeight, lowestNote: 0, highestNote: LIMITS.maxNote };
  }
  const padCount = padRange.highestNote - padRange.lowestNote + 1;
  const minHeight = (hasNarrowLanes ? LANE_HEIGHTS.regular : LANE_HEIGHTS.pad) * textScale;
  const laneHeight = clampValue(viewport.height / padCount, minHeight, LANE_HEIGHTS.maxPad);
  // A small kit gets empty lanes above it, so that the lanes fill the viewport.
  const laneCount = Math.max(padCount, Math.round(viewport.height / laneHeight));
  const highestNote = Math.min(LIMITS.maxNote, padRange.lowestNote + laneCount - 1);
  return {
    laneHeight: Math.max(viewport.height / laneCount, minHeight),
    lowestNote: highestNote - laneCount + 1,
    highestNote,
  };
}

export function createGeometry(options: GeometryOptions): RollGeometry {
  const { lengthRows, zoom, textScale, viewport } = options;
  const lanes = layOutLanes(options);
  const endMargin = END_MARGIN * textScale;
  const fittedRowWidth = (viewport.width - endMargin) / lengthRows;
  const rowWidth = zoom * clampValue(fittedRowWidth, ROW_WIDTH * textScale, 2 * ROW_WIDTH);
  return {
    ...lanes,
    textScale,
    rowWidth,
    lengthRows,
    width: Math.max(viewport.width, lengthRows * rowWidth + endMargin),
    height: (lanes.highestNote - lanes.lowestNote + 1) * lanes.laneHeight,
  };
}

export function getLaneTop(geometry: RollGeometry, note: number): number {
  'worklet';
  return (geometry.highestNote - note) * geometry.laneHeight;
}

export function getNoteRectangle(geometry: RollGeometry, note: RollNote): Rectangle {
  'worklet';
  return {
    x: note.row * geometry.rowWidth,
    y: getLaneTop(geometry, note.note),
    width: note.lengthRows * geometry.rowWidth,
    height: geometry.laneHeight,
  };
}

/** The note nearest to point, if it is at most reach away. Of overlapping notes, the later wins. */
export function findNoteAt(
  geometry: RollGeometry,
  notes: readonly RollNote[],
  point: Point,
  reach: number,
): RollNote | undefined {
  'worklet';
  const distances = notes.map((note) => {
    const { x, y, width, height } = getNoteRectangle(geometry, note);
    return Math.hypot(
      Math.max(x - point.x, 0, point.x - x - width),
      Math.max(y - point.y, 0, point.y - y - height),
    );
  });
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= reach ? notes[distances.lastIndexOf(nearestDistance)] : undefined;
}

/** The row is not limited to the track's length. */
export function getPositionAt(geometry: RollGeometry, { x, y }: Point): NotePosition {
  const { rowWidth, laneHeight, lowestNote, highestNote } = geometry;
  return {
    row: Math.max(0, Math.floor(x / rowWidth)),
    note: clampValue(highestNote - Math.floor(y / laneHeight), lowestNote, highestNote),
  };
}

export function areRectanglesOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

export function listRowsIn(geometry: RollGeometry, { x, width }: Rectangle): number[] {
  const lastRow = Math.min(geometry.lengthRows - 1, Math.floor((x + width) / geometry.rowWidth));
  return listIntegers(Math.floor(x / geometry.rowWidth), lastRow);
}

export function listLaneNotesIn(geometry: RollGeometry, { y, height }: Rectangle): number[] {
  const getNoteAt = (top: number) => getPositionAt(geometry, { x: 0, y: top }).note;
  return listIntegers(getNoteAt(y + height), getNoteAt(y));
}

export function includesPosition(
  positions: readonly NotePosition[],
  { row, note }: NotePosition,
): boolean {
  return positions.some((position) => position.row === row && position.note === note);
}

export function isBlackKey(note: number): boolean {
  return [1, 3, 6, 8, 10].includes(note % 12);
}

/** The middle of the notes' range, but near enough to the note at cursorRow to show it. */
export function findCenterNote(
  notes: readonly RollNote[],
  cursorRow: number,
  visibleLaneCount: number,
): number | undefined {
  const cursorNote =
    notes.find(({ row, lengthRows }) => row + lengthRows > cursorRow) ?? notes.at(-1);
  if (cursorNote === undefined) return undefined;
  const pitches = notes.map(({ note }) => note);
  const middle = (Math.min(...pitches) + Math.max(...pitches)) / 2;
  const reach = Math.max(0, visibleLaneCount / 2 - 1.5);
  return clampValue(middle, cursorNote.note - reach, cursorNote.note + reach);
}
