import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

test('a fresh install shows no user projects, the demo and New', async () => {
  await renderApp();
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open demo' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'New project' })).toBeEnabled();
});
