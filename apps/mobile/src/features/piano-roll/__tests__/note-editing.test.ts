import { undoEdit } from '@/features/project/edit-project';
import { pasteClipboard } from '@/features/tracker/commands/block-commands';
import { moveCursorToRow } from '@/features/tracker/commands/cursor-commands';
import { CHORD_LIMIT_HINT, type NotePosition } from '@polyrow/project';

import {
  createTrackerProject,
  openTrackerSession,
  type TrackerProjectOptions,
} from '../../../../../../test/support/tracker-session';
import { createGeometry, findCenterNote, getLaneTop } from '../geometry';
import * as commands from '../note-commands';
import { createNoteDrag } from '../note-drag';
import type { RollTool } from '../piano-roll-slice';
import { selectRollNotes, selectSelectedNotes } from '../selectors';
import { applyToolAt } from '../tap-command';

jest.useFakeTimers();

const FULL_CHORD = [60, 62, 64, 65, 67, 69];
const geometry = createGeometry({
  lengthRows: 64,
  zoom: 1,
  textScale: 1,
  hasNarrowLanes: false,
  viewport: { width: 346, height: 420 },
  padRange: null,
});

/** row may be fractional: 0.5 is the middle of the first row. */
function getPoint({ row, note }: NotePosition) {
  return { x: row * geometry.rowWidth, y: getLaneTop(geometry, note) + geometry.laneHeight / 2 };
}

function openRoll(steps: NonNullable<TrackerProjectOptions['tracks']>[number], isKit = false) {
  const session = openTrackerSession(createTrackerProject({ tracks: [steps], isKit }));
  const getNotes = () => selectRollNotes(session.getState());
  const getSelectedNotes = () => selectSelectedNotes(session.getState());
  return {
    ...session,
    getNotes,
    getSelectedNotes,
    selectAll: () => session.dispatch(commands.changeNoteSelection(getNotes())),
    tapAt: (tool: RollTool, position: NotePosition) =>
      session.dispatch(applyToolAt(tool, geometry, getPoint(position))),
    dragBetween(tool: RollTool, from: NotePosition, to: NotePosition) {
      const [notes, selectedNotes] = [getNotes(), getSelectedNotes()];
      const context = { geometry, tool, notes, selectedNotes, newNoteVelocity: 100 };
      const drag = createNoteDrag(context, getPoint(from), getPoint(to));
      if (drag !== null) session.dispatch(commands.commitNoteDrag(drag));
    },
  };
}

describe('drawing', () => {
  it('writes a step of the grid', () => {
    const roll = openRoll([]);
    roll.tapAt('draw', { row: 4.5, note: 60 });
    expect(roll.getSteps()).toMatchObject([{ row: 4, notes: [60], durationRows: 1 }]);
  });

  it('builds a chord on the lane next to a note', () => {
    const roll = openRoll([{ row: 0, notes: [60] }]);
    roll.tapAt('draw', { row: 0.5, note: 61 });
    expect(roll.getSteps()).toMatchObject([{ notes: [60, 61] }]);
  });

  it('refuses a seventh chord note with a hint', () => {
    const roll = openRoll([{ row: 0, notes: FULL_CHORD }]);
    roll.tapAt('draw', { row: 0.5, note: 72 });
    expect(roll.notices).toEqual([CHORD_LIMIT_HINT]);
    expect(roll.getUndoCount()).toBe(0);
  });

  it('ignores a tap past the end of the track', () => {
    const roll = openRoll([]);
    roll.tapAt('draw', { row: 64.5, note: 60 });
    expect(roll.getSteps()).toEqual([]);
  });

  it('lets a kit hit ring out', () => {
    const roll = openRoll([], true);
    roll.tapAt('draw', { row: 0.5, note: 36 });
    expect(roll.getSteps()).toMatchObject([{ durationRows: null }]);
  });

  it('ends the note that it auditions', () => {
    const roll = openRoll([]);
    roll.tapAt('draw', { row: 0.5, note: 60 });
    jest.runOnlyPendingTimers();
    expect(roll.audioEngine.stopNote).toHaveBeenCalledWith('track0', 60);
  });
});

describe('dragging', () => {
  it('moves a note in pitch and time, with its commands', () => {
    const cmds = [{ code: 'RTRG' as const, value: 3 }];
    const roll = openRoll([{ row: 0, notes: [60], durationRows: 2, cmds }]);
    roll.dragBetween('draw', { row: 0.5, note: 60 }, { row: 3.5, note: 64 });
    expect(roll.getSteps()).toMatchObject([{ row: 3, notes: [64], durationRows: 2, cmds }]);
  });

  it('keeps the length of a note that ended at a note-off', () => {
    const roll = openRoll([
      { row: 2, notes: [60] },
      { row: 5, noteOff: true },
    ]);
    roll.dragBetween('draw', { row: 2.5, note: 60 }, { row: 3.5, note: 60 });
    expect(roll.getNotes()).toMatchObject([{ row: 3, lengthRows: 3 }]);
  });

  it('stops a selection at the start of the track', () => {
    const roll = openRoll([2, 6].map((row) => ({ row, notes: [60], durationRows: 1 })));
    roll.selectAll();
    roll.dragBetween('select', { row: 6.3, note: 60 }, { row: 0.3, note: 60 });
    expect(roll.getSteps().map(({ row }) => row)).toEqual([0, 4]);
  });

  it('refuses to drop a note on a full chord', () => {
    const roll = openRoll([
      { row: 0, notes: FULL_CHORD },
      { row: 4, notes: [72] },
    ]);
    roll.dragBetween('draw', { row: 4.5, note: 72 }, { row: 0.5, note: 72 });
    expect(roll.notices).toEqual([CHORD_LIMIT_HINT]);
    expect(roll.getUndoCount()).toBe(0);
  });

  it('resizes a note by its right edge, past a note-off', () => {
    const roll = openRoll([
      { row: 0, notes: [60] },
      { row: 2, noteOff: true },
    ]);
    roll.dragBetween('draw', { row: 1.9, note: 60 }, { row: 5.9, note: 60 });
    expect(roll.getSteps()).toMatchObject([{ row: 0, durationRows: 6 }]);
  });

  it('selects the notes that a marquee touches', () => {
    const roll = openRoll([2, 4, 9].map((row) => ({ row, notes: [60], durationRows: 1 })));
    roll.dragBetween('select', { row: 1, note: 64 }, { row: 6, note: 58 });
    expect(roll.getSelectedNotes().map(({ row }) => row)).toEqual([2, 4]);
  });

  it('undoes an erasing sweep in one step', () => {
    const roll = openRoll([2, 4, 9].map((row) => ({ row, notes: [60], durationRows: 1 })));
    roll.dragBetween('erase', { row: 0, note: 60 }, { row: 12, note: 60 });
    expect(roll.getSteps()).toEqual([]);
    roll.dispatch(undoEdit());
    expect(roll.getSteps()).toHaveLength(3);
  });
});

describe('a selection', () => {
  it('grows with each tap of the Select tool', () => {
    const roll = openRoll([{ row: 0, notes: [60, 64, 67] }]);
    roll.tapAt('select', { row: 0.5, note: 60 });
    roll.tapAt('select', { row: 0.5, note: 67 });
    expect(roll.getSelectedNotes().map(({ note }) => note)).toEqual([60, 67]);
  });

  it('is duplicated directly after itself', () => {
    const roll = openRoll([0, 2].map((row) => ({ row, notes: [60], durationRows: 2 })));
    roll.dispatch(commands.repeatNotes(roll.getNotes()));
    expect(roll.getSteps().map(({ row }) => row)).toEqual([0, 2, 4, 6]);
  });

  it('is not duplicated past the end of the track', () => {
    const roll = openRoll([{ row: 62, notes: [60], durationRows: 2 }]);
    roll.dispatch(commands.repeatNotes(roll.getNotes()));
    expect(roll.notices).toEqual(['The copy would not fit in the track.']);
  });

  it('is pasted at the cursor without the rest of its chord', () => {
    const roll = openRoll([{ row: 2, notes: [60, 64], durationRows: 1 }]);
    roll.dispatch(commands.copyNotes(roll.getNotes().slice(1)));
    roll.dispatch(moveCursorToRow(8));
    roll.dispatch(pasteClipboard('mix'));
    expect(roll.getSteps()[1]).toMatchObject({ row: 8, notes: [64] });
  });

  it('never gets a silent velocity', () => {
    const roll = openRoll([100, 20].map((velocity, row) => ({ row, notes: [60], velocity })));
    roll.dispatch(commands.shiftVelocities(roll.getNotes(), -50));
    expect(roll.getSteps().map(({ velocity }) => velocity)).toEqual([50, 1]);
  });
});

test("a range taller than the viewport opens on the cursor's note", () => {
  const notes = [30, 90].map((note, row) => ({ row, note, lengthRows: 1, velocity: 100 }));
  const visibleLaneCount = 10;
  expect(Math.abs(findCenterNote(notes, 1, visibleLaneCount) - 90)).toBeLessThan(
    visibleLaneCount / 2,
  );
});
