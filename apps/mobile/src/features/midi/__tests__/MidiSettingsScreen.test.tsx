import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DESK_SYNTH, KEYBOARD } from '../../../../../../dev/fakes/midi-endpoints';
import { buildMidiTrack } from '../../../../../../test/support/engine-midi';
import { buildProject, type TrackOptions } from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import { openProjectInApp, pressControl } from '../../../../../../test/support/project-screen';
import {
  createRealEngineTestServices,
  createTestServices,
  type TestServices,
} from '../../../../../../test/support/test-services';
import type { AudioEngine } from '@polyrow/contracts';

async function openMidiSettings(
  services: TestServices<AudioEngine>,
  fields: Partial<TrackOptions> = {},
) {
  await openProjectInApp(
    buildProject({ tracks: [buildMidiTrack([], fields)] }),
    services as TestServices<never>,
  );
  await pressButton('Project menu');
  await pressButton('MIDI');
}

beforeEach(() => AsyncStorage.clear());

test('switches reach the ports again after a relaunch', async () => {
  await openMidiSettings(createRealEngineTestServices());
  await pressControl('switch', `Input ${KEYBOARD.name}`);
  await pressControl('switch', `Send clock, start and stop to ${DESK_SYNTH.name}`);
  await screen.unmountAsync();
  const services = createRealEngineTestServices();
  const setEnabledInputs = jest.spyOn(services.midiPort, 'setEnabledInputs');
  const setOutputOptions = jest.spyOn(services.midiPort, 'setOutputOptions');

  await openMidiSettings(services);

  expect(setEnabledInputs).toHaveBeenLastCalledWith([]);
  expect(setOutputOptions).toHaveBeenLastCalledWith(
    expect.arrayContaining([{ endpointId: DESK_SYNTH.id, sendsClock: true, latencyOffsetMs: 0 }]),
  );
});

test('a track keeps a port that this device has never seen, also when its channel changes', async () => {
  await openMidiSettings(createRealEngineTestServices(), { midiPortId: 'elsewhere' });

  await pressButton('Channel, 1');
  await pressControl('radio', 'Channel 5');

  expect(screen.getByRole('button', { name: 'Channel, 5' })).toBeOnTheScreen();
  expect(screen.getByText('This track’s port is not connected')).toBeOnTheScreen();
});

test('a 17th lane is disabled, with a hint', async () => {
  const ccLanes = Array.from({ length: 16 }, (_, index) => ({ cc: index + 1, points: [] }));

  await openMidiSettings(createTestServices(), { ccLanes });

  expect(screen.getByRole('button', { name: 'Add lane' })).toBeDisabled();
  expect(screen.getByText('A track holds up to 16 control lanes.')).toBeOnTheScreen();
});

test('a denied Bluetooth permission says what to do', async () => {
  const services = createTestServices();
  jest.spyOn(services.midiPort, 'pairBluetoothDevice').mockResolvedValue('permissionDenied');
  await openMidiSettings(services);

  await pressButton('Pair a Bluetooth device');

  expect(await screen.findByText('Allow it in Settings, then tap Pair again.')).toBeOnTheScreen();
});
