import { fireEventAsync, screen } from '@testing-library/react-native';

import { getCardLabel, pressButton, renderAppWithProjects } from '../support/library-screen';
import { createSong } from '../support/stored-projects';

async function requestDeletion() {
  const services = await renderAppWithProjects(createSong('Song', ['kick.wav']));
  await fireEventAsync(await screen.findByLabelText(getCardLabel('Song')), 'longPress');
  await pressButton('Delete');
  await screen.findByText('Delete this project?');
  return services;
}

test('a confirmed deletion removes the project from the browser, and its directory', async () => {
  const { fileStorage } = await requestDeletion();
  await pressButton('Delete');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(await fileStorage.listDirectory('projects')).toEqual([]);
});

test('nothing is deleted without the confirmation', async () => {
  const { fileStorage } = await requestDeletion();
  await pressButton('Keep');
  expect(await fileStorage.listDirectory('projects')).toHaveLength(1);
});
