import { screen, waitFor } from '@testing-library/react-native';

import { buildProject, buildStep, buildSynth } from '../support/engine-projects';
import { ROW_FRAMES } from '../support/engine-rendering';
import { pressButton } from '../support/library-screen';
import { openProjectInApp, pressControl } from '../support/project-screen';
import { createRealEngineTestServices } from '../support/test-services';

async function openRecorderWithoutMicrophone() {
  const services = createRealEngineTestServices();
  services.microphone.setPermission('denied');
  const steps = [buildStep(0, { durationRows: 4 })];
  await openProjectInApp(buildProject({ tracks: [{ instrument: buildSynth(), steps }] }), services);
  await pressControl('tab', 'Crate');
  await pressButton(/^Record(,|$)/);
  await screen.findByText('Microphone access is off');
  return services;
}

test('the microphone and interface sources are disabled', async () => {
  await openRecorderWithoutMicrophone();
  expect(screen.getByRole('radio', { name: 'Mic' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Interface' })).toBeDisabled();
});

test('the banner opens the system settings', async () => {
  const { openSystemSettings } = await openRecorderWithoutMicrophone();
  await pressButton('Open Settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('recording from the master still works', async () => {
  const { audioEngine, sampleTools } = await openRecorderWithoutMicrophone();
  const captureChannel = jest.spyOn(audioEngine, 'captureChannel');
  await audioEngine.waitUntilReady();
  await pressControl('radio', 'Master');
  await pressControl('switch', 'Start and stop on the bar');
  await pressButton('Arm');
  await pressButton('Start recording');
  await waitFor(() => expect(captureChannel).toHaveBeenCalled());
  audioEngine.renderFrames(4 * ROW_FRAMES);
  await pressButton('Stop and save');

  expect(await screen.findByText('Master take 1')).toBeTruthy();
  const [{ path }] = captureChannel.mock.calls[0];
  const [, maximum] = await sampleTools.readPeaks(path, 0, 4 * ROW_FRAMES, 1);
  expect(maximum).toBeGreaterThan(0.01);
});
