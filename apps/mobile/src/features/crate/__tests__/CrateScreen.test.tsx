import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FACTORY_KITS } from '@/features/factory-sounds/factory-catalog';
import { ServiceError } from '@polyrow/contracts';

import { createTestWav } from '../../../../../../test/support/fake-fetch-audio';
import { pressButton } from '../../../../../../test/support/library-screen';
import { pressControl } from '../../../../../../test/support/project-screen';
import { renderApp } from '../../../../../../test/support/render-app';

async function openCrate() {
  const services = await renderApp();
  await pressButton('New project');
  await pressControl('tab', 'Crate');
  return services;
}

async function openCrateWithSounds() {
  const services = await openCrate();
  services.filePicker.queueSelection(
    ['Zap', 'Tunnel Break'].map((name) => ({ name: `${name}.wav`, bytes: createTestWav() })),
  );
  await pressButton(/^From a file/);
  await screen.findByRole('button', { name: /^Zap,/ });
  return services;
}

test('offline, the web source says "No connection" and does not open', async () => {
  const services = await openCrate();
  await act(async () => services.networkStatus.setConnected(false));
  await pressButton(/^From the web/);
  expect(screen.getAllByText('No connection')).not.toEqual([]);
  expect(screen.queryByLabelText('Web address')).toBeNull();
});

test('a video plays before its audio is extracted', async () => {
  const services = await openCrate();
  services.extractAudio.mockRejectedValue(new ServiceError('noAudioInVideo'));
  services.filePicker.queueSelection([{ name: 'Clip.mp4', bytes: new Uint8Array(64) }]);
  await pressButton(/^From a video/);
  await waitFor(() => expect(services.VideoView).toHaveBeenCalled());
  expect(services.extractAudio).not.toHaveBeenCalled();

  await pressButton('Take the sound');
  expect(await screen.findByText('No audio in video')).toBeTruthy();
});

test('a preview stops when its tab is left', async () => {
  const services = await openCrateWithSounds();
  const playFile = jest.mocked(services.samplePreview.playFile);
  await pressButton(/^Zap,/);
  await waitFor(() => expect(playFile).toHaveBeenCalledTimes(1));
  await pressControl('tab', 'Song');
  expect(playFile.mock.results[0].value).toHaveBeenCalledTimes(1);
});

test('a whole factory kit loads into a new track', async () => {
  const [{ name }] = FACTORY_KITS;
  await openCrate();
  await pressButton(/^Factory sounds/);
  await pressButton(`Load the whole kit: ${name}`);
  await pressButton(/^New track/);
  expect(await screen.findByText(`Loaded ${name}`)).toBeTruthy();
});

test('search hides the sounds that do not match', async () => {
  await openCrateWithSounds();
  await pressButton('Search');
  await fireEventAsync.changeText(screen.getByLabelText('Search sounds'), 'break tun');
  expect(screen.getByRole('button', { name: /^Tunnel Break,/ })).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Zap,/ })).toBeNull();
});
