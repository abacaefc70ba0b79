import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  forceQuitAndRelaunch,
  getCardLabel,
  pressButton,
  renderAppWithProjects,
} from '../../../../../../test/support/library-screen';
import { renderApp } from '../../../../../../test/support/render-app';
import { createSong, listFilesRecursively } from '../../../../../../test/support/stored-projects';
import { createTestServices } from '../../../../../../test/support/test-services';

async function submitName(name: string) {
  await pressButton('Options for Song');
  await pressButton('Rename');
  await fireEventAsync.changeText(screen.getByLabelText('Project name'), name);
  await pressButton('Rename');
}

test('a card shows the name, tempo, duration and modified date', async () => {
  await renderAppWithProjects(createSong('Song'));
  expect(await screen.findByLabelText(/^Song, 120 BPM · 0:08, 1[01] January/)).toBeOnTheScreen();
});

test('a renamed project is listed under its trimmed name', async () => {
  await renderAppWithProjects(createSong('Song'));
  await submitName('  Night Drive ');
  expect(await screen.findByLabelText(getCardLabel('Night Drive'))).toBeOnTheScreen();
});

test.each([' ', 'x'.repeat(61)])('the name "%s" is refused beside the field', async (name) => {
  await renderAppWithProjects(createSong('Song'));
  await submitName(name);
  expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
});

test('search narrows the list', async () => {
  await renderAppWithProjects(createSong('Low Orbit'), createSong('Paper Lanterns'));
  await pressButton('Search projects');
  await fireEventAsync.changeText(screen.getByPlaceholderText('Search projects'), 'orb');
  expect(screen.getByText('Low Orbit')).toBeOnTheScreen();
  expect(screen.queryByText('Paper Lanterns')).toBeNull();
});

test('rotation keeps the sort sheet open', async () => {
  const setWindow = (width: number, height: number) =>
    act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
  await setWindow(390, 844);
  await renderAppWithProjects(createSong('Song'));
  await pressButton(/^Sort by/);
  await setWindow(844, 390);
  expect(screen.getByText('Longest first')).toBeOnTheScreen();
});

test('a damaged project says so, and a tap names the cause', async () => {
  const song = createSong('Song');
  const services = await renderAppWithProjects(song);
  await screen.findByText('Song');
  await services.fileStorage.writeText(`projects/${song.id}/project.json`, '{');
  await forceQuitAndRelaunch(services);
  await pressButton(/^Song, Damaged/);
  expect(screen.getByText(/project.json is not UTF-8 JSON/)).toBeOnTheScreen();
});

test('a project that a power loss emptied is restored from its backup, with its samples', async () => {
  const song = createSong('Song', ['kick.wav']);
  const services = await renderAppWithProjects(song);
  await screen.findByText('Song');
  const directory = `projects/${song.id}`;
  await services.fileStorage.copyFile(
    `${directory}/project.json`,
    `${directory}/project.backup.json`,
  );
  await services.fileStorage.writeText(`${directory}/project.json`, '');
  await forceQuitAndRelaunch(services);
  await pressButton(/^Song, Damaged/);
  await pressButton(/^Restore the earlier version/);
  await screen.findByRole('button', { name: getCardLabel('Song 2') });
  const files = listFilesRecursively(services.rootDirectory);
  expect(files.filter((name) => name.endsWith('kick.wav'))).toHaveLength(2);
});

test('a list that cannot be read can be tried again', async () => {
  const services = createTestServices();
  const listing = jest
    .spyOn(services.fileStorage, 'listDirectory')
    .mockRejectedValue(new Error('EIO'));
  await renderApp(services);
  await screen.findByRole('button', { name: 'Try again' });
  listing.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
