import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ContextType, ReactElement } from 'react';
import { Provider } from 'react-redux';

import { PlaybackProvider } from '@/features/playback/provider';
import { projectOpened } from '@/features/project/project-slice';
import { selectProject } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStore } from '@/store/create-store';
import { assignMacro, getSteps } from '@polyrow/project';

import { KEYBOARD } from '../../../../../../dev/fakes/midi-endpoints';
import { buildMidiTrack, createNoteOn } from '../../../../../../test/support/engine-midi';
import { buildProject } from '../../../../../../test/support/engine-projects';
import { ROW_FRAMES } from '../../../../../../test/support/engine-rendering';
import { createRealEngineTestServices } from '../../../../../../test/support/test-services';
import { MacroLearnRow } from '../components/MacroLearnRow';
import { MidiInputEffects } from '../components/MidiInputEffects';
import { initializeMidi } from '../midi-synchronization';

const FOCUSED_NAVIGATION = {
  isFocused: () => true,
  addListener: () => () => {},
} as unknown as ContextType<typeof NavigationContext>;

/** Two MIDI tracks on channels 1 and 2, each with its pan on macro 1, on the real engine. */
async function openSession(content: ReactElement = <MidiInputEffects isPageOpen={false} />) {
  const services = createRealEngineTestServices();
  const store = createAppStore(services);
  const project = buildProject({
    tracks: [buildMidiTrack([]), buildMidiTrack([], { midiChannel: 2 })],
  });
  for (const { id } of project.tracks) assignMacro(project, id, 0, 'mixer.pan');
  store.dispatch(projectOpened(project));
  await store.dispatch(initializeMidi());
  await renderAsync(
    <ServicesContext value={services}>
      <Provider store={store}>
        <PlaybackProvider>
          <NavigationContext value={FOCUSED_NAVIGATION}>{content}</NavigationContext>
        </PlaybackProvider>
      </Provider>
    </ServicesContext>,
  );

  /** Resolves when JavaScript has handled the bytes, which a centred pitch bend follows. */
  const playBytes = (...bytes: number[]) =>
    act(async () => {
      await new Promise<void>((resolve) => {
        const unsubscribe = services.midiPort.subscribeToInput(({ type }) => {
          if (type !== 'pitchBend') return;
          unsubscribe();
          resolve();
        });
        services.midiDevices.receiveBytes(KEYBOARD.id, [...bytes, 0xe0, 0, 64]);
      });
    });

  async function renderNoteOns(): Promise<number[][]> {
    await services.audioEngine.waitUntilReady();
    services.audioEngine.renderFrames(480);
    const messages = services.midiDevices.takeSentMessages();
    return messages.map(({ bytes }) => bytes).filter(([status = 0]) => status >> 4 === 0x9);
  }

  const getProject = () => selectProject(store.getState());
  const getTrackSteps = () => getSteps(getProject().patterns[0]!, 'track0');
  return { ...services, store, playBytes, renderNoteOns, getProject, getTrackSteps };
}

async function learnKnob(controller: number) {
  const session = await openSession(
    <>
      <MidiInputEffects isPageOpen={false} />
      <MacroLearnRow macroIndex={0} />
    </>,
  );
  await fireEventAsync.press(screen.getByRole('button', { name: 'Learn' }));
  await session.playBytes(0xb0, controller, 1);
  const getMacroValues = () => session.getProject().tracks.map(({ macros }) => macros[0]!.value);
  return { ...session, getMacroValues };
}

beforeEach(() => AsyncStorage.clear());

test('a chord is one step with its velocity, and the next note follows it', async () => {
  const { playBytes, getTrackSteps } = await openSession();

  await playBytes(0x90, 60, 80, 64, 80, 60, 0, 64, 0, 67, 30, 67, 0);

  expect(getTrackSteps()).toMatchObject([
    { row: 0, notes: [60, 64], velocity: 80 },
    { row: 1, notes: [67], velocity: 30 },
  ]);
});

test('the pedal joins separate keys into a chord', async () => {
  const { playBytes, getTrackSteps } = await openSession();

  await playBytes(0xb0, 64, 127, 0x90, 60, 80, 60, 0, 64, 80, 64, 0, 0xb0, 64, 0);

  expect(getTrackSteps()).toMatchObject([{ row: 0, notes: [60, 64] }]);
});

test('an entered note sounds once', async () => {
  const { playBytes, renderNoteOns } = await openSession();

  await playBytes(...createNoteOn(60));

  expect(await renderNoteOns()).toEqual([createNoteOn(60)]);
});

test('the keyboard follows the selected track', async () => {
  const { store, playBytes, renderNoteOns } = await openSession();
  await act(async () => void store.dispatch(trackSelected('track1')));

  await playBytes(...createNoteOn(60));

  expect(await renderNoteOns()).toEqual([createNoteOn(60, 2)]);
});

test('nothing is entered while a page covers the grid', async () => {
  const { playBytes, getTrackSteps } = await openSession(<MidiInputEffects isPageOpen />);

  await playBytes(0x90, 60, 80, 60, 0);

  expect(getTrackSteps()).toEqual([]);
});

test('during playback, a chord is recorded at the playhead', async () => {
  const { audioEngine, playBytes, getTrackSteps } = await openSession();
  await audioEngine.waitUntilReady();
  const source = { kind: 'song', sectionId: null } as const;
  audioEngine.startPlayback({ source, startRow: 0, countInBeats: 0, randomSeed: 0 });
  audioEngine.renderFrames(4.25 * ROW_FRAMES);
  // The position must not advance with the time that the test takes.
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  await act(() => new Promise((resolve) => audioEngine.subscribeToStatus(resolve)));

  await playBytes(0x90, 60, 70, 67, 70);

  clock.mockRestore();
  expect(getTrackSteps()).toMatchObject([{ row: 4, notes: [60, 67], velocity: 70 }]);
});

test('Learn names the knob that was turned', async () => {
  await learnKnob(74);

  expect(screen.getByText('CC 74 · channel 1')).toBeOnTheScreen();
});

test('only the learned knob moves the macro, on the selected track', async () => {
  const { playBytes, getMacroValues } = await learnKnob(74);

  await playBytes(0xb0, 74, 127, 75, 0, 0xb1, 74, 0);

  expect(getMacroValues()).toEqual([1, 0.5]);
});

test('a turn of a learned knob is one undo step', async () => {
  const { store, playBytes } = await learnKnob(74);

  await playBytes(0xb0, 74, 10, 74, 20, 74, 30);

  expect(store.getState().project.undoStack).toHaveLength(1);
});
