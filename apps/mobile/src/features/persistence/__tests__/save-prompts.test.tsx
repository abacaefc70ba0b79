import { act, screen } from '@testing-library/react-native';

import { loadStoredProject } from '@/features/library/storage/project-directories';
import { listHiddenSteps } from '@polyrow/project';

import {
  getCardLabel,
  pressButton,
  renderAppWithProjects,
} from '../../../../../../test/support/library-screen';
import { createSong } from '../../../../../../test/support/stored-projects';

async function pressSaveShortcutWithHiddenStep() {
  const song = createSong('Song');
  song.tracks[0].lengthRows = 16;
  const services = await renderAppWithProjects(song);
  await pressButton(getCardLabel('Song'));
  await screen.findByRole('button', { name: 'Close project' });
  await act(async () =>
    services.hardwareKeys.sendKey('KeyS', { character: 's', hasCommand: true }),
  );
  await screen.findByText('Keep the hidden rows?');
  return { ...services, projectId: song.id };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('Cmd+S asks about hidden rows, and Discard saves without them', async () => {
  const { fileStorage, projectId } = await pressSaveShortcutWithHiddenStep();
  await pressButton('Discard');
  await screen.findByText('Saved');
  expect(listHiddenSteps(await loadStoredProject(fileStorage, projectId))).toEqual([]);
});

test('a full disk shows a banner until a retry succeeds', async () => {
  const { fileStorage } = await pressSaveShortcutWithHiddenStep();
  fileStorage.setDiskFull(true);
  await pressButton('Discard');
  expect(await screen.findByText('This device is out of space')).toBeOnTheScreen();
  fileStorage.setDiskFull(false);
  await pressButton('Retry');
  expect(screen.queryByText('This device is out of space')).toBeNull();
});
