import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../../test/support/render-app';

test('Settings leads to the full text of a bundled license', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Open-source software'));
  fireEvent.press(await screen.findByText('@expo-google-fonts/roboto'));
  expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeTruthy();
});
