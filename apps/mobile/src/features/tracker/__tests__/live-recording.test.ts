import { projectClosed } from '@/features/project/project-slice';
import { settingsChanged } from '@/features/settings/settings-slice';
import { STOPPED_STATUS } from '@polyrow/contracts';
import { addSection } from '@polyrow/project';

import {
  createTrackerProject,
  openTrackerSession,
} from '../../../../../../test/support/tracker-session';
import { pressNote, releaseNote } from '../commands/note-input';

// At 120 BPM.
const ROW_MS = 125;

function startRecording(project = createTrackerProject()) {
  const session = openTrackerSession(project);
  function pressAt(timeMs: number, note = 60, statusChanges = {}) {
    const status = {
      ...STOPPED_STATUS,
      isPlaying: true,
      patternId: 'patternA',
      rowsPerSecond: 1000 / ROW_MS,
      sectionRowPosition: timeMs / ROW_MS,
      ...statusChanges,
    };
    session.dispatch(pressNote({ note, status }));
  }
  function getRecordedSteps() {
    jest.runAllTimers();
    return session.getSteps();
  }
  return { ...session, pressAt, getRecordedSteps };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['20 ms before row 4', 4 * ROW_MS - 20, 4],
  ['20 ms after row 4', 4 * ROW_MS + 20, 4],
  ["20 ms before the loop's end", 64 * ROW_MS - 20, 0],
  ['in the third pass of the loop', 133 * ROW_MS, 5],
])('a note %s lands on the nearest row', (_, timeMs, expectedRow) => {
  const { pressAt, getRecordedSteps } = startRecording();
  pressAt(timeMs);
  expect(getRecordedSteps()).toMatchObject([{ row: expectedRow, notes: [60], cmds: [] }]);
});

test('an early note is heard once: it is not in the pattern when its row plays', () => {
  const { dispatch, pressAt, getSteps, audioEngine } = startRecording();
  pressAt(64 * ROW_MS - 20);
  dispatch(releaseNote(60));
  jest.advanceTimersByTime(20);
  expect(audioEngine.startNote).toHaveBeenCalledTimes(1);
  expect(getSteps()).toEqual([]);
});

test('a held note is recorded with its length, as one undo step', () => {
  const { dispatch, pressAt, getRecordedSteps, getUndoCount } = startRecording();
  pressAt(4 * ROW_MS);
  jest.advanceTimersByTime(3 * ROW_MS - 10);
  dispatch(releaseNote(60));
  expect(getRecordedSteps()).toMatchObject([{ row: 4, durationRows: 3 }]);
  expect(getUndoCount()).toBe(1);
});

test('notes held on one row form a chord', () => {
  const { pressAt, getRecordedSteps } = startRecording();
  pressAt(4 * ROW_MS - 20, 60);
  jest.advanceTimersByTime(30);
  pressAt(4 * ROW_MS + 10, 64);
  expect(getRecordedSteps()).toMatchObject([{ row: 4, notes: [60, 64] }]);
});

test('a kit hit joins its row and has no length', () => {
  const project = createTrackerProject({ tracks: [[{ row: 4, notes: [36] }]], isKit: true });
  const { dispatch, pressAt, getRecordedSteps } = startRecording(project);
  pressAt(4 * ROW_MS, 42);
  dispatch(releaseNote(42));
  expect(getRecordedSteps()).toMatchObject([{ notes: [36, 42], durationRows: null }]);
});

test('an unquantized note keeps its timing in a delay command', () => {
  const { dispatch, pressAt, getRecordedSteps } = startRecording();
  dispatch(settingsChanged({ isRecordingQuantized: false }));
  pressAt(4.75 * ROW_MS);
  expect(getRecordedSteps()).toMatchObject([{ row: 4, cmds: [{ code: 'DLAY', value: 192 }] }]);
});

test('the nearest row follows the swing', () => {
  const { pressAt, getRecordedSteps } = startRecording({ ...createTrackerProject(), swingPct: 75 });
  pressAt(1.6 * ROW_MS);
  expect(getRecordedSteps()).toMatchObject([{ row: 1 }]);
});

test('a short track records on its own phase', () => {
  const project = createTrackerProject();
  project.tracks[0].lengthRows = 12;
  const { pressAt, getRecordedSteps } = startRecording(project);
  pressAt(16 * ROW_MS);
  expect(getRecordedSteps()).toMatchObject([{ row: 4 }]);
});

test("a note just before a section's end goes into the next section's pattern", () => {
  const project = createTrackerProject();
  addSection(project, 'second', 'patternB');
  const { pressAt, getProject } = startRecording(project);
  pressAt(64 * ROW_MS - 20, 60, { sectionId: project.arrangement[0].id });
  jest.runAllTimers();
  expect(getProject().patterns[1].cells.track0).toMatchObject([{ row: 0 }]);
});

test('a note during the count-in only sounds', () => {
  const { pressAt, getRecordedSteps } = startRecording();
  pressAt(-8 * ROW_MS, 60, { isCountingIn: true });
  expect(getRecordedSteps()).toEqual([]);
});

test('a note that is pending when the project closes is dropped', () => {
  const { dispatch, pressAt } = startRecording();
  pressAt(4 * ROW_MS - 20);
  dispatch(projectClosed());
  expect(() => jest.runAllTimers()).not.toThrow();
});
