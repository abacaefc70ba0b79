import { clampValue, type NoteOffset } from '@polyrow/project';
import type { Point } from '@polyrow/ui';

import {
  areRectanglesOverlapping,
  findNoteAt,
  getNoteRectangle,
  getPositionAt,
  includesPosition,
  TOUCH_REACH,
  type NoteRange,
  type Rectangle,
  type RollGeometry,
  type RollNote,
} from './geometry';
import type { RollTool } from './piano-roll-slice';

const MAX_RESIZE_HANDLE_WIDTH = 18;
const RESIZE_HANDLE_FRACTION = 0.35;

/** What a drag would do if it ended now. The project changes only when it ends. */
export type NoteDrag =
  | { kind: 'move'; notes: RollNote[]; offset: NoteOffset; soundedNote: number }
  | { kind: 'resize'; notes: RollNote[]; addedRows: number }
  | { kind: 'draw'; note: RollNote }
  | { kind: 'select' | 'erase'; notes: RollNote[]; area: Rectangle };

export interface DragContext {
  geometry: RollGeometry;
  tool: RollTool;
  notes: RollNote[];
  selectedNotes: RollNote[];
  newNoteVelocity: number;
}

type RollBounds = NoteRange & { lengthRows: number };

/** Limits offset so that every note starts inside the track and stays on a lane. */
export function clampOffset(
  notes: readonly RollNote[],
  offset: NoteOffset,
  { lengthRows, lowestNote, highestNote }: RollBounds,
): NoteOffset {
  const rows = notes.map(({ row }) => row);
  const pitches = notes.map(({ note }) => note);
  return {
    rows: clampValue(offset.rows, 0 - Math.min(...rows), lengthRows - 1 - Math.max(...rows)),
    semitones: clampValue(
      offset.semitones,
      lowestNote - Math.min(...pitches),
      highestNote - Math.max(...pitches),
    ),
  };
}

export function offsetNote(note: RollNote, { rows, semitones }: NoteOffset): RollNote {
  return { ...note, row: note.row + rows, note: note.note + semitones };
}

export function getResizedLength(note: RollNote, addedRows: number, trackLengthRows: number) {
  return clampValue(Math.round(note.lengthRows + addedRows), 1, trackLengthRows - note.row);
}

function createAreaDrag(context: DragContext, origin: Point, point: Point): NoteDrag {
  const area = {
    x: Math.min(origin.x, point.x),
    y: Math.min(origin.y, point.y),
    width: Math.abs(point.x - origin.x),
    height: Math.abs(point.y - origin.y),
  };
  const notes = context.notes.filter((note) =>
    areRectanglesOverlapping(area, getNoteRectangle(context.geometry, note)),
  );
  return { kind: context.tool === 'erase' ? 'erase' : 'select', notes, area };
}

function createDrawDrag(context: DragContext, origin: Point, point: Point): NoteDrag | null {
  const { geometry, newNoteVelocity } = context;
  const start = getPositionAt(geometry, origin);
  if (start.row >= geometry.lengthRows) return null;
  const coveredRows = getPositionAt(geometry, point).row - start.row + 1;
  const lengthRows = clampValue(coveredRows, 1, geometry.lengthRows - start.row);
  return { kind: 'draw', note: { ...start, lengthRows, velocity: newNoteVelocity } };
}

function isOnResizeHandle(geometry: RollGeometry, note: RollNote, point: Point): boolean {
  const { x, width } = getNoteRectangle(geometry, note);
  return point.x > x + width - Math.min(MAX_RESIZE_HANDLE_WIDTH, width * RESIZE_HANDLE_FRACTION);
}

/** Null for a drag that does nothing. */
export function createNoteDrag(context: DragContext, origin: Point, point: Point): NoteDrag | null {
  const { geometry, tool, selectedNotes } = context;
  const grabbed = findNoteAt(geometry, context.notes, origin, TOUCH_REACH);
  if (tool === 'draw' && grabbed === undefined) return createDrawDrag(context, origin, point);
  if (tool === 'erase' || grabbed === undefined) return createAreaDrag(context, origin, point);

  const notes = includesPosition(selectedNotes, grabbed) ? selectedNotes : [grabbed];
  const rows = Math.round((point.x - origin.x) / geometry.rowWidth);
  const semitones = Math.round((origin.y - point.y) / geometry.laneHeight);
  // A straight vertical drag transposes, even from the handle: short notes are mostly handle.
  if (rows !== 0 && isOnResizeHandle(geometry, grabbed, origin))
    return { kind: 'resize', notes, addedRows: rows };
  const offset = clampOffset(notes, { rows, semitones }, geometry);
  return { kind: 'move', notes, offset, soundedNote: grabbed.note + offset.semitones };
}

export interface ShownNote extends RollNote {
  state: 'normal' | 'selected' | 'erasing';
}

/** The notes as they are drawn while drag is under way. */
export function previewNotes(context: DragContext, drag: NoteDrag | null): ShownNote[] {
  const { notes, selectedNotes, geometry } = context;
  const affectedNotes = drag === null ? selectedNotes : drag.kind === 'draw' ? [] : drag.notes;
  const shownNotes = notes.map((note): ShownNote => {
    // The notes of a chord share one length.
    if (drag?.kind === 'resize' && affectedNotes.some(({ row }) => row === note.row)) {
      const lengthRows = getResizedLength(note, drag.addedRows, geometry.lengthRows);
      return { ...note, lengthRows, state: 'selected' };
    }
    if (!includesPosition(affectedNotes, note)) return { ...note, state: 'normal' };
    if (drag?.kind === 'move') return { ...offsetNote(note, drag.offset), state: 'selected' };
    return { ...note, state: drag?.kind === 'erase' ? 'erasing' : 'selected' };
  });
  return drag?.kind === 'draw' ? [...shownNotes, { ...drag.note, state: 'selected' }] : shownNotes;
}
