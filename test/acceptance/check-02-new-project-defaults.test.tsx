import { screen } from '@testing-library/react-native';

import { loadStoredProject } from '@/features/library/storage/project-directories';

import { pressButton } from '../support/library-screen';
import { renderApp } from '../support/render-app';

test('New opens a project with 1 track, a 64-row pattern and 120 BPM', async () => {
  const { fileStorage } = await renderApp();
  await screen.findByText('No projects yet');

  await pressButton('New project');

  expect(await screen.findByRole('button', { name: 'BPM: 120' })).toBeOnTheScreen();
  const [directory] = await fileStorage.listDirectory('projects');
  expect(await loadStoredProject(fileStorage, directory.name)).toMatchObject({
    bpm: 120,
    tracks: [{ lengthRows: 64 }],
    patterns: [{ rows: 64 }],
  });
});
