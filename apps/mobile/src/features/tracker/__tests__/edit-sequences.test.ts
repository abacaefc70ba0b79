import fc from 'fast-check';

import { editProject, redoEdit, undoEdit } from '@/features/project/edit-project';
import { patternSelected } from '@/features/selection/selection-slice';
import { STOPPED_STATUS } from '@polyrow/contracts';
import { COMMAND_CODES, moveNotes, parseProject, setTrackLength } from '@polyrow/project';

import {
  createTrackerProject,
  openTrackerSession,
} from '../../../../../../test/support/tracker-session';
import * as blocks from '../commands/block-commands';
import * as cursor from '../commands/cursor-commands';
import * as fields from '../commands/field-commands';
import { pressNote, releaseNote } from '../commands/note-input';
import { selectCursorAddress, selectCursorStep } from '../selectors';

const RUN_OPTIONS = { seed: 20270110, numRuns: 100 };
const integer = (min: number, max: number) => fc.integer({ min, max });
const note = fc.oneof(integer(58, 66), fc.constantFrom(0, 127));

function moveCursorNotes(rows: number, semitones: number) {
  return (dispatch, getState) => {
    const address = selectCursorAddress(getState());
    const notes = selectCursorStep(getState())?.notes ?? [];
    const positions = notes.map((pitch) => ({ row: address.row, note: pitch }));
    dispatch(
      editProject('Move', (project) => moveNotes(project, address, positions, { rows, semitones })),
    );
  };
}

const action = fc.oneof(
  { weight: 4, arbitrary: note.map((pitch) => pressNote({ note: pitch, status: STOPPED_STATUS })) },
  { weight: 3, arbitrary: note.map(releaseNote) },
  { weight: 2, arbitrary: fc.constantFrom(...COMMAND_CODES).map(fields.enterCommand) },
  fc
    .tuple(integer(0, 8), integer(-9, 300))
    .map(([at, value]) => fields.enterCommandValue(at, value)),
  integer(-9, 200).map((velocity) => fields.enterVelocity(velocity)),
  integer(-5, 5).map(cursor.moveCursorByRows),
  integer(-1, 1).map(cursor.moveCursorByTracks),
  fc.tuple(integer(-9, 9), integer(-2, 2)).map((size) => cursor.extendSelection(...size)),
  fc.tuple(integer(-3, 3), integer(-3, 3)).map((offset) => moveCursorNotes(...offset)),
  integer(-24, 24).map(blocks.transposeSelection),
  integer(1, 128).map((rows) =>
    editProject('Length', (draft) => setTrackLength(draft, 'track1', rows)),
  ),
  fc.constantFrom('patternA', 'patternB').map((id) => patternSelected(id)),
  fc.tuple(note, integer(1, 7), fc.boolean()).map(([pitch, hitCount, isLayered]) => {
    const rhythm = { kind: 'euclidean', hitCount, cycleRows: 8, offsetRows: 1 } as const;
    return blocks.fillSelection({ rhythm, note: pitch, velocity: 90, isLayered });
  }),
  {
    weight: 8,
    arbitrary: fc.constantFrom(
      fields.enterNoteOff(),
      fields.enterInstrument('kit'),
      fields.moveToFreeCommandSlot(),
      cursor.expandSelection(),
      blocks.copySelection(),
      blocks.cutSelection(),
      blocks.clearSelection(),
      blocks.pasteClipboard('replace'),
      blocks.pasteClipboard('mix'),
      blocks.duplicateSelection(),
      blocks.insertSelectedRows(),
      blocks.deleteSelectedRows(),
      blocks.interpolateSelection(),
      blocks.reverseSelection(),
      blocks.humanizeSelection('volume'),
      blocks.humanizeSelection('timing'),
      undoEdit(),
      redoEdit(),
    ),
  },
);
const actions = fc.array(action, { minLength: 30, maxLength: 80 });

function runActions(sequence) {
  const initialProject = createTrackerProject({ tracks: [[], [], []] });
  const session = openTrackerSession(initialProject);
  sequence.forEach((step) => session.dispatch(step));
  return { ...session, initialProject };
}

// Humanize draws its seed from Math.random.
beforeAll(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));

test('any sequence of edits leaves a project that loads unchanged', () => {
  const property = fc.property(actions, (sequence) => {
    const project = runActions(sequence).getProject();
    expect(parseProject(JSON.parse(JSON.stringify(project)))).toEqual(project);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('any sequence of edits undoes to the start and redoes to the end', () => {
  const property = fc.property(actions, (sequence) => {
    const { dispatch, getProject, getUndoCount, initialProject } = runActions(sequence);
    const editedProject = getProject();
    const stepCount = getUndoCount();
    for (let count = 0; count < stepCount; count++) dispatch(undoEdit());
    expect(getProject()).toEqual(initialProject);
    for (let count = 0; count < stepCount; count++) dispatch(redoEdit());
    expect(getProject()).toEqual(editedProject);
  });
  fc.assert(property, RUN_OPTIONS);
});
