import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestWav } from '../../../../../../test/support/fake-fetch-audio';
import { pressButton } from '../../../../../../test/support/library-screen';
import { openSamplerEditor } from '../../../../../../test/support/open-sampler';

async function openRecorderFromSampler() {
  const services = await openSamplerEditor([{ name: 'Kick.wav', bytes: createTestWav() }]);
  await pressButton('Record a sample');
  return services;
}

/** Returns with 0.2 s recorded and the take still running. */
async function startTakeFromSampler() {
  const services = await openRecorderFromSampler();
  await pressButton('Start recording');
  await waitFor(async () =>
    expect(await services.fileStorage.listDirectory('crate')).toHaveLength(2),
  );
  await act(async () => services.microphone.emitFrames(9600));
  return services;
}

test('a take that a sampler asked for is loaded into it', async () => {
  await startTakeFromSampler();
  await pressButton('Stop and save');
  expect(await screen.findByText('Sampler · 0.20 s')).toBeTruthy();
});

test('a take continues outside the Recorder until its bar stops it', async () => {
  const { microphone } = await startTakeFromSampler();
  await pressButton('Close');
  await act(async () => microphone.emitFrames(9600));
  await pressButton('Stop and save');
  expect(await screen.findByText('Sampler · 0.40 s')).toBeTruthy();
});

test('closing the project saves a running take', async () => {
  await startTakeFromSampler();
  await pressButton('Close project');
  expect(await screen.findByText('Saved Mic take 1 to the Crate')).toBeTruthy();
});

test('leaving the Recorder frees an input that is only armed', async () => {
  const { microphone } = await openRecorderFromSampler();
  await pressButton('Arm');
  await screen.findByText('Listening');
  await pressButton('Close');
  await waitFor(() => expect(microphone.isInputOpen()).toBe(false));
});

test('a full-scale input lights the clip light', async () => {
  const { microphone } = await openRecorderFromSampler();
  const openInput = jest.spyOn(microphone, 'openInput');
  await pressButton('Arm');
  await screen.findByText('Listening');
  const [, reportPeaks] = openInput.mock.calls[0];
  await act(async () => reportPeaks([0.2, 1]));
  expect(await screen.findByRole('button', { name: /^Clipped/ })).toBeTruthy();
});
