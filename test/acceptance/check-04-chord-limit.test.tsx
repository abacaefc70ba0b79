import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

const FULL_CHORD_LABEL = 'Synth row 0: C-4, D-4, E-4, F-4, G-4, A-4';

test('a 7th note on a step is refused with a hint', async () => {
  const { hardwareKeys } = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'New project' }));
  await screen.findByTestId('tracker-grid');
  for (const code of ['KeyZ', 'KeyX', 'KeyC', 'KeyV', 'KeyB', 'KeyN'])
    act(() => hardwareKeys.sendKey(code));
  expect(screen.getByLabelText(FULL_CHORD_LABEL)).toBeOnTheScreen();

  act(() => hardwareKeys.sendKey('KeyM'));

  expect(await screen.findByText('A chord holds up to 6 notes.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FULL_CHORD_LABEL)).toBeOnTheScreen();
});
