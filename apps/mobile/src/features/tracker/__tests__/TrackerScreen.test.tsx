import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { editProject } from '@/features/project/edit-project';
import { settingsChanged } from '@/features/settings/settings-slice';
import { TRACK_LIMIT_HINT } from '@polyrow/project';

import { renderTracker } from '../../../../../../test/support/render-tracker';
import { createTrackerProject } from '../../../../../../test/support/tracker-session';
import { leaveEditorMode } from '../commands/back-command';

const CELL_LABEL = /^track\d+ row \d+:/;
const PLAYING_STATUS = { isPlaying: true, patternId: 'patternA' };

const renderTracks = (...tracks) => renderTracker(createTrackerProject({ tracks }));

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('rendering', () => {
  test('only the cells near the viewport are rendered', async () => {
    await renderTracks(...Array(16).fill([]));
    expect(screen.getAllByLabelText(CELL_LABEL).length).toBeLessThan((16 * 64) / 4);
  });

  test('an edit renders only its row', async () => {
    const steps = [2, 4, 6].map((row) => ({ row, notes: [60] }));
    const { typeKey } = await renderTracks(steps, steps);
    const listCellProps = () => screen.getAllByLabelText(CELL_LABEL).map((cell) => cell.props);
    const previousProps = new Set(listCellProps());
    typeKey('KeyX');
    const renderedProps = listCellProps().filter((props) => !previousProps.has(props));
    expect(renderedProps.map((props) => props['aria-label'])).toEqual(['track0 row 0: D-4']);
  });

  test('a fader move renders no cell', async () => {
    const { dispatch } = await renderTracks([{ row: 2, notes: [60] }]);
    const getCellProps = () => screen.getByLabelText('track0 row 2: C-4').props;
    const previousProps = getCellProps();
    act(() => void dispatch(editProject('Volume', ({ tracks }) => void (tracks[0].volumeDb = -6))));
    expect(getCellProps()).toBe(previousProps);
  });

  test('each playhead moves to its own row without a render', async () => {
    const { services, onRender } = await renderTracks([], []);
    await act(async () => services.audioEngine.updateStatus(PLAYING_STATUS));
    onRender.mockClear();
    await act(async () => {
      services.audioEngine.updateStatus({ trackRows: [13, 1], trackPeaks: [[1, 1]] });
      jest.advanceTimersByTime(50);
    });
    expect(screen.getByTestId('playhead-0')).toHaveAnimatedStyle({
      transform: [{ translateY: 13 * 24 }],
    });
    expect(screen.getByTestId('playhead-1')).toHaveAnimatedStyle({
      transform: [{ translateY: 24 }],
    });
    expect(onRender).not.toHaveBeenCalled();
  });

  test("the playhead's number follows the measured height of the lines", async () => {
    const { services } = await renderTracks([]);
    const numbers = screen.getByTestId('playhead-numbers', { includeHiddenElements: true });
    const lineCount = numbers.props.children.split('\n').length;
    fireEvent(numbers, 'layout', {
      nativeEvent: { layout: { width: 32, height: lineCount * 24.25 } },
    });
    await act(async () => services.audioEngine.updateStatus(PLAYING_STATUS));
    await act(async () => {
      services.audioEngine.updateStatus({ trackRows: [12] });
      jest.advanceTimersByTime(50);
    });
    expect(numbers).toHaveAnimatedStyle({ transform: [{ translateY: -12 * 24.25 }] });
  });

  test("rows past a track's length show the length instead of cells", async () => {
    const project = createTrackerProject();
    project.tracks[0].lengthRows = 12;
    await renderTracker(project);
    expect(screen.getAllByLabelText(CELL_LABEL)).toHaveLength(12);
    expect(screen.getByLabelText('The track loops after 12 rows')).toBeOnTheScreen();
  });
});

describe('hardware keyboard', () => {
  test.each([
    ['QWERTY', ['z', 'm', 'q', 'y']],
    ['QWERTZ', ['y', 'm', 'q', 'z']],
    ['AZERTY', ['w', ',', 'a', 'y']],
  ])('the same physical keys write the same notes on %s', async (_, characters) => {
    const { typeKey, getSteps } = await renderTracks([]);
    ['KeyZ', 'KeyM', 'KeyQ', 'KeyY'].forEach((code, index) =>
      typeKey(code, { character: characters[index] }),
    );
    expect(getSteps().flatMap(({ notes }) => notes)).toEqual([60, 71, 72, 81]);
  });

  test('a key that is held through an octave change ends its own note', async () => {
    const { services, typeKey, audioEngine } = await renderTracks([]);
    act(() => services.hardwareKeys.sendKey('KeyZ'));
    typeKey('BracketRight');
    act(() => services.hardwareKeys.sendKey('KeyZ', { isDown: false }));
    expect(audioEngine.stopNote.mock.calls).toEqual([['track0', 60]]);
  });

  test('two hexadecimal digits set a volume as one undo step', async () => {
    const { typeKeys, getSteps, getUndoCount } = await renderTracks([{ row: 0, notes: [60] }]);
    typeKeys('ArrowRight', 'ArrowRight', 'Digit4', 'KeyC');
    expect(getSteps()).toMatchObject([{ notes: [60], velocity: 0x4c }]);
    expect(getUndoCount()).toBe(1);
  });

  test('decimal values take three digits', async () => {
    const { dispatch, typeKeys, getSteps } = await renderTracks([{ row: 0, notes: [60] }]);
    act(() => void dispatch(settingsChanged({ valueFormat: 'decimal' })));
    typeKeys('ArrowRight', 'ArrowRight', 'Digit1', 'Digit1', 'Digit2');
    expect(getSteps()[0].velocity).toBe(112);
  });

  test('a letter and two digits write a command', async () => {
    const { typeKeys, getSteps } = await renderTracks([]);
    typeKeys('ArrowRight', 'ArrowRight', 'ArrowRight', 'KeyC', 'KeyC', 'Digit0');
    expect(getSteps()[0].cmds).toEqual([{ code: 'CHNC', value: 0xc0 }]);
  });

  test('a Shift selection is cut and pasted into the next track', async () => {
    const { typeKey, getSteps } = await renderTracks([{ row: 1, notes: [60] }], []);
    typeKey('ArrowDown', { hasShift: true });
    typeKey('KeyX', { hasCommand: true });
    typeKey('Tab');
    typeKey('KeyV', { hasCommand: true });
    expect(getSteps('track0')).toEqual([]);
    expect(getSteps('track1')).toMatchObject([{ row: 1, notes: [60] }]);
  });

  test('keys do nothing while a sheet is open', async () => {
    const { typeKey, typeKeys, getSteps } = await renderTracks([{ row: 0, notes: [60] }]);
    typeKey('KeyF', { hasCommand: true });
    typeKeys('KeyX', 'Backspace');
    expect(getSteps()).toMatchObject([{ notes: [60] }]);
  });
});

describe('keypad', () => {
  test('the command editor says what the value means', async () => {
    await renderTracks([{ row: 0, notes: [60] }]);
    fireEvent.press(screen.getByRole('radio', { name: 'FX' }));
    fireEvent.press(screen.getByRole('button', { name: 'Chance' }));
    expect(screen.getByText('Plays 50% of the time')).toBeOnTheScreen();
  });

  test('a command that the instrument cannot use says why', async () => {
    await renderTracks([{ row: 0, notes: [60], cmds: [{ code: 'REV', value: 1 }] }]);
    fireEvent.press(screen.getByRole('radio', { name: 'FX' }));
    expect(screen.getByText('Needs a sampler')).toBeOnTheScreen();
  });

  test('a step can play another instrument', async () => {
    const { typeKey, getSteps } = await renderTracks([{ row: 0, notes: [60] }]);
    typeKey('ArrowRight');
    fireEvent.press(screen.getByRole('button', { name: 'Instrument 2, Kit' }));
    expect(getSteps()[0].instrumentId).toBe('kit');
  });

  test('an empty kit offers to load samples', async () => {
    await renderTracker(createTrackerProject({ isKit: true }));
    expect(screen.getByRole('button', { name: 'Load folder' })).toBeOnTheScreen();
  });

  test('a screen reader can place the cursor and enter a note', async () => {
    const { activateElement } = await renderTracks([]);
    activateElement('track0 row 5: empty');
    activateElement('E-4');
    expect(screen.getByLabelText('track0 row 5: E-4')).toBeOnTheScreen();
  });
});

describe('screen reader', () => {
  const getCursor = () => screen.getByRole('adjustable', { name: 'Grid cursor' });
  const performAction = (actionName: string) =>
    fireEvent(getCursor(), 'accessibilityAction', { nativeEvent: { actionName } });

  test('a downward swipe reads the next row', async () => {
    await renderTracks([{ row: 1, notes: [60], velocity: 40 }]);
    performAction('decrement');
    expect(getCursor()).toHaveAccessibilityValue({ text: 'Row 1, C-4, volume 40, in track0' });
  });

  test("the cursor's actions edit a field", async () => {
    const { getSteps } = await renderTracks([{ row: 0, notes: [60], velocity: 40 }]);
    ['Next field', 'Next field', 'Raise the value'].forEach(performAction);
    expect(getSteps()).toMatchObject([{ notes: [60], velocity: 41 }]);
  });

  test("VoiceOver's double tap places the cursor on a cell's note", async () => {
    await renderTracks([]);
    fireEvent(screen.getByLabelText('track0 row 5: empty'), 'accessibilityTap');
    expect(getCursor()).toHaveAccessibilityValue({ text: 'Row 5, empty, in track0' });
  });
});

test.each([
  [0.8, 24],
  [2, 29],
])('at a text scale of %d, rows are %d points high', async (fontScale, height) => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale } });
  await renderTracks([]);
  expect(screen.getByLabelText('track0 row 2: empty')).toHaveStyle({ height, top: 2 * height });
  act(() => Dimensions.set({ window }));
});

test("the keys start on the octave of the track's notes", async () => {
  await renderTracks([{ row: 4, notes: [38] }]);
  expect(screen.getByRole('button', { name: 'D-2' })).toBeOnTheScreen();
});

test('Back ends a selection before it leaves the project', async () => {
  const { dispatch, typeKey } = await renderTracks([]);
  typeKey('ArrowDown', { hasShift: true });
  const results = await act(async () => [dispatch(leaveEditorMode()), dispatch(leaveEditorMode())]);
  expect(results).toEqual([true, false]);
});

test('a long press and drag selects a block across tracks', async () => {
  await renderTracks([], []);
  act(() =>
    fireGestureHandler(getByGestureTestId('grid-long-press'), [
      { state: State.ACTIVE, x: 20, y: 2 * 24 },
      { state: State.ACTIVE, x: 230, y: 6 * 24 },
    ]),
  );
  expect(screen.getByText('5 rows')).toBeOnTheScreen();
  expect(screen.getByText('2 tracks')).toBeOnTheScreen();
});

test('a 17th track shows a hint', async () => {
  const { notices } = await renderTracks(...Array(16).fill([]));
  fireEvent.press(screen.getByRole('button', { name: 'Add track' }));
  expect(notices).toEqual([TRACK_LIMIT_HINT]);
});
