import { screen } from '@testing-library/react-native';

import { forceQuitAndRelaunch, pressButton } from '../../../../../../test/support/library-screen';
import { renderApp } from '../../../../../../test/support/render-app';

test('a dismissed tip stays away after a relaunch', async () => {
  const services = await renderApp();
  await pressButton('New project');
  await pressButton('Dismiss tip');
  await forceQuitAndRelaunch(services);
  await pressButton('New project');
  await screen.findByRole('button', { name: 'Project menu' });
  expect(screen.queryByText(/^Keys write at the cursor/)).toBeNull();
});
