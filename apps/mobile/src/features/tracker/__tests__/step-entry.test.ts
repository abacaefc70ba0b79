import { recordToggled } from '@/features/playback/playback-slice';
import { undoEdit } from '@/features/project/edit-project';
import { patternSelected, tabSelected, trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { STOPPED_STATUS } from '@polyrow/contracts';
import { COMMAND_CODES, COMMAND_LIMIT_HINT } from '@polyrow/project';

import {
  createTrackerProject,
  openTrackerSession,
} from '../../../../../../test/support/tracker-session';
import {
  clearSelection,
  copySelection,
  fillSelection,
  openFillSheet,
  pasteClipboard,
} from '../commands/block-commands';
import { extendSelection, moveCursorByTracks, moveCursorToRow } from '../commands/cursor-commands';
import {
  clearCursorField,
  enterCommand,
  enterCommandValue,
  enterVelocity,
  moveToFreeCommandSlot,
} from '../commands/field-commands';
import { pressNote, releaseNote } from '../commands/note-input';
import { startSelection } from '../commands/pointer-commands';
import { selectCursorRow, selectEntryOptions } from '../selectors';
import { entryOptionsChanged } from '../tracker-slice';

const openSession = (options?) => openTrackerSession(createTrackerProject(options));

describe('step entry', () => {
  test('a note is written at the cursor, which advances by the edit step', () => {
    const { dispatch, playChord, getSteps } = openSession();
    dispatch(entryOptionsChanged({ editStepRows: 4 }));
    playChord(60);
    playChord(62);
    expect(getSteps()).toMatchObject([
      { row: 0, notes: [60] },
      { row: 4, notes: [62] },
    ]);
  });

  test("the cursor wraps at the track's end", () => {
    const { dispatch, getState, playChord } = openSession();
    dispatch(moveCursorToRow(63));
    playChord(60);
    expect(selectCursorRow(getState())).toBe(0);
  });

  test('held keys form one chord and one undo step', () => {
    const { playChord, getSteps, getUndoCount } = openSession();
    playChord(64, 60, 67);
    expect(getSteps()).toMatchObject([{ row: 0, notes: [60, 64, 67] }]);
    expect(getUndoCount()).toBe(1);
  });

  test('chord entry builds a chord one key at a time', () => {
    const { dispatch, playChord, getSteps } = openSession();
    dispatch(entryOptionsChanged({ isChordEntry: true }));
    for (const note of [60, 62, 64, 62]) playChord(note);
    expect(getSteps()).toMatchObject([{ row: 0, notes: [60, 64] }]);
  });

  test.each([
    ['a key replaces the note', false, [62]],
    ['a kit pad joins the hit', true, [60, 62]],
  ])('%s on its row', (_, isKit, expectedNotes) => {
    const { playChord, getSteps } = openSession({ tracks: [[{ row: 0, notes: [60] }]], isKit });
    playChord(62);
    expect(getSteps()[0].notes).toEqual(expectedNotes);
  });

  test.each([
    ['while disarmed', recordToggled()],
    ['on another tab', tabSelected('mixer')],
  ])('a key only sounds %s', (_, action) => {
    const { dispatch, playChord, getSteps, audioEngine } = openSession();
    dispatch(action);
    playChord(60);
    expect(audioEngine.startNote).toHaveBeenCalledTimes(1);
    expect(getSteps()).toEqual([]);
  });

  test('a note ends on the track where it started', () => {
    const { dispatch, audioEngine } = openSession({ tracks: [[], []] });
    dispatch(pressNote({ note: 60, status: STOPPED_STATUS }));
    dispatch(trackSelected('track1'));
    dispatch(releaseNote(60));
    expect(audioEngine.stopNote.mock.calls).toEqual([['track0', 60]]);
  });

  test("a device's velocity is written", () => {
    const { dispatch, getSteps } = openSession();
    dispatch(pressNote({ note: 60, velocity: 33, status: STOPPED_STATUS }));
    expect(getSteps()[0].velocity).toBe(33);
  });

  test('scale lock writes and sounds the note below', () => {
    const { dispatch, playChord, getSteps, audioEngine } = openSession();
    dispatch(entryOptionsChanged({ lockedKey: { scaleId: 'minor', rootPitchClass: 0 } }));
    playChord(64);
    expect(getSteps()[0].notes).toEqual([63]);
    expect(audioEngine.stopNote).toHaveBeenCalledWith('track0', 63);
  });

  test("the keys turn to the octave of a new track's notes", () => {
    const { dispatch, getState } = openSession({ tracks: [[], [{ row: 4, notes: [38] }]] });
    dispatch(moveCursorByTracks(1));
    expect(selectEntryOptions(getState()).octave).toBe(2);
  });

  test('erase on an empty row takes back the last note', () => {
    const { dispatch, playChord, getSteps } = openSession();
    playChord(60);
    playChord(62);
    dispatch(clearCursorField());
    expect(getSteps()).toMatchObject([{ notes: [60] }]);
  });
});

describe('remembered values', () => {
  test('a new note takes the last volume entered', () => {
    const { dispatch, playChord, getSteps } = openSession({ tracks: [[{ row: 0, notes: [60] }]] });
    dispatch(enterVelocity(50));
    dispatch(moveCursorToRow(1));
    playChord(62);
    expect(getSteps()[1].velocity).toBe(50);
  });

  test('a new command takes its last value', () => {
    const { dispatch, getSteps } = openSession();
    dispatch(enterCommand('RTRG'));
    dispatch(enterCommandValue(0, 6));
    dispatch(moveCursorToRow(1));
    dispatch(enterCommand('RTRG'));
    expect(getSteps()[1].cmds).toEqual([{ code: 'RTRG', value: 6 }]);
  });
});

test('a 9th command shows a hint', () => {
  const cmds = COMMAND_CODES.slice(0, 8).map((code) => ({ code, value: 1 }));
  const { dispatch, notices } = openSession({ tracks: [[{ row: 0, cmds }]] });
  dispatch(moveToFreeCommandSlot());
  expect(notices).toEqual([COMMAND_LIMIT_HINT]);
});

test('a paste that is wider than the remaining tracks says so', () => {
  const { dispatch, notices } = openSession({ tracks: [[], []] });
  dispatch(extendSelection(0, 1));
  dispatch(copySelection());
  dispatch(trackSelected('track1'));
  dispatch(moveCursorToRow(0));
  dispatch(pasteClipboard('replace'));
  expect(notices).toContain('1 track did not fit past the last track.');
});

test('a fill stays inside a selection that was made on another track', () => {
  const { dispatch, getSteps } = openSession({ tracks: [[], []] });
  const rhythm = { kind: 'interval', intervalRows: 1, offsetRows: 0 } as const;
  dispatch(startSelection({ trackIndex: 1, row: 4 }));
  dispatch(openFillSheet());
  dispatch(fillSelection({ rhythm, note: 60, velocity: 100, isLayered: false }));
  expect(getSteps('track0')).toEqual([]);
  expect(getSteps('track1')).toMatchObject([{ row: 4 }]);
});

describe('undo', () => {
  test('after opening pattern B, restores and shows pattern A', () => {
    const { dispatch, getState, getProject, getSteps, playChord } = openSession();
    playChord(60);
    const patternB = getProject().patterns[1];
    dispatch(patternSelected('patternB'));
    dispatch(undoEdit());
    expect(selectCurrentPattern(getState()).id).toBe('patternA');
    expect(getSteps()).toEqual([]);
    expect(getProject().patterns[1]).toBe(patternB);
  });

  test('moves the cursor to the edit', () => {
    const { dispatch, getState, playChord } = openSession();
    dispatch(moveCursorToRow(40));
    playChord(60);
    dispatch(moveCursorToRow(0));
    dispatch(undoEdit());
    expect(selectCursorRow(getState())).toBe(40);
  });

  test('a paste over 4 tracks is one step', () => {
    const tracks = [60, 61, 62, 63].map((note) => [{ row: 0, notes: [note] }]);
    const { dispatch, getSteps, getUndoCount } = openSession({ tracks });
    dispatch(extendSelection(3, 3));
    dispatch(copySelection());
    dispatch(moveCursorToRow(8));
    dispatch(pasteClipboard('replace'));
    expect(getSteps('track3')[1]).toMatchObject({ row: 8, notes: [63] });
    expect(getUndoCount()).toBe(1);
  });

  test('moving the cursor, copying and clearing empty rows add no step', () => {
    const { dispatch, getUndoCount } = openSession();
    dispatch(moveCursorToRow(4));
    dispatch(clearCursorField());
    dispatch(extendSelection(3, 0));
    dispatch(copySelection());
    dispatch(clearSelection());
    expect(getUndoCount()).toBe(0);
  });
});
