import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { rollVisibilityChanged } from '@/features/tracker/tracker-slice';
import { createSamplerInstrument, createZone, type Project } from '@polyrow/project';

import { performGesture, setLayout } from '../../../../../../test/support/gestures';
import { renderTracker } from '../../../../../../test/support/render-tracker';
import { createTrackerProject } from '../../../../../../test/support/tracker-session';

jest.useFakeTimers();

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

const createOneNoteProject = () =>
  createTrackerProject({ tracks: [[{ row: 2, notes: [60], durationRows: 2 }]] });

function createKitProject(): Project {
  const project = createTrackerProject({ tracks: [[{ row: 0, notes: [36] }]], isKit: true });
  const zones = [createZone({ note: 36, sampleId: 'kick' })];
  project.instruments[1] = createSamplerInstrument(
    { id: 'kit', name: 'Kit' },
    { keyMode: 'kit', zones },
  );
  project.samples.push({
    id: 'kick',
    name: 'Kick',
    fileName: 'kick.wav',
    frames: 100,
    rate: 48000,
    channels: 1,
    origin: 'file',
    inCrate: false,
  });
  return project;
}

async function renderRoll(project = createOneNoteProject()) {
  const tracker = await renderTracker(project);
  act(() => void tracker.dispatch(rollVisibilityChanged(true)));
  await setLayout(screen.getByTestId('piano-roll'), 390, 524);
  await act(() => jest.advanceTimersByTimeAsync(50));
  return tracker;
}

function performAction(label: string | RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a screen reader hears the pitch, row, length and velocity of a note', async () => {
  await renderRoll();
  expect(screen.getByLabelText('C-4, row 2, 2 rows long, velocity 100')).toBeOnTheScreen();
});

test('a screen reader transposes a note', async () => {
  const roll = await renderRoll();
  performAction(/^C-4, row 2/, 'transposeUp');
  expect(roll.getSteps()).toMatchObject([{ notes: [61] }]);
});

test('a screen reader adds a note from a key', async () => {
  const roll = await renderRoll(createTrackerProject());
  performAction('E-4 key', 'addNote');
  expect(roll.getSteps()).toMatchObject([{ row: 0, notes: [64] }]);
});

test('a key sounds without writing', async () => {
  const roll = await renderRoll();
  fireEvent(screen.getByLabelText('E-4 key'), 'pressIn');
  expect(roll.audioEngine.startNote).toHaveBeenCalledWith(expect.objectContaining({ note: 64 }));
  expect(roll.getUndoCount()).toBe(0);
});

test('the lanes of a kit carry the names of its samples', async () => {
  await renderRoll(createKitProject());
  expect(screen.getByLabelText('Kick key')).toBeOnTheScreen();
});

test('the arrow keys move the selected notes', async () => {
  const roll = await renderRoll();
  roll.typeKey('KeyA', { hasCommand: true });
  roll.typeKeys('ArrowRight', 'ArrowUp');
  expect(roll.getSteps()).toMatchObject([{ row: 3, notes: [61] }]);
});

test('a roll that was closed leaves the keys to the grid', async () => {
  const { dispatch, typeKey, store } = await renderRoll();
  act(() => void dispatch(rollVisibilityChanged(false)));
  typeKey('ArrowRight');
  expect(store.getState().tracker.cursor).toMatchObject({ row: 0, field: 'instrument' });
});

test('the stepper lengthens the selected note', async () => {
  const roll = await renderRoll();
  performAction(/^C-4, row 2/, 'activate');
  fireEvent.press(screen.getByLabelText('Increase Note length'));
  expect(roll.getSteps()).toMatchObject([{ durationRows: 3 }]);
});

test("VoiceOver's double tap selects a note", async () => {
  await renderRoll();
  fireEvent(screen.getByLabelText(/^C-4, row 2/), 'accessibilityTap');
  expect(screen.getByLabelText(/^C-4, row 2/)).toBeSelected();
});

test('the up arrow selects the note at the cursor, and then transposes it', async () => {
  const roll = await renderRoll();
  roll.typeKeys('ArrowRight', 'ArrowRight', 'ArrowUp', 'ArrowUp');
  expect(roll.getSteps()).toMatchObject([{ row: 2, notes: [61] }]);
});

test('the note sheet moves notes without a drag', async () => {
  const roll = await renderRoll();
  for (const label of ['Edit notes', 'Select all', 'Increase Octave', 'Increase Start row'])
    fireEvent.press(await screen.findByRole('button', { name: label }));
  expect(roll.getSteps()).toMatchObject([{ row: 3, notes: [72] }]);
});

test('a velocity drag is one undo step', async () => {
  const roll = await renderRoll();
  await performGesture(
    'velocity-drag',
    [20, 20, 30, 40, 45].map((y) => ({ x: 55, y })),
  );
  expect(roll.getSteps()).toMatchObject([{ velocity: 64 }]);
  expect(roll.getUndoCount()).toBe(1);
});

test('a pinch widens the notes', async () => {
  await renderRoll();
  await performGesture(
    'roll-pinch',
    [1, 1, 1.5, 2].map((scale) => ({ scale })),
  );
  expect(screen.getByLabelText(/^C-4, row 2/)).toHaveStyle({ width: 100 });
});

test('the playhead moves without a React render', async () => {
  const roll = await renderRoll();
  const status = { isPlaying: true, patternId: 'patternA' };
  const playRow = async (row: number) => {
    act(() => roll.services.audioEngine.updateStatus({ ...status, trackRows: [row] }));
    await act(() => jest.advanceTimersByTimeAsync(50));
  };
  await playRow(0);
  roll.onRender.mockClear();

  await playRow(3);

  expect(screen.getByTestId('roll-playhead')).toHaveAnimatedStyle({
    transform: [{ translateX: 75 }],
  });
  expect(roll.onRender).not.toHaveBeenCalled();
});
