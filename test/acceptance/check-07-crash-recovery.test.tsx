import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  forceQuitAndRelaunch,
  getCardLabel,
  pressButton,
  renderAppWithProjects,
} from '../support/library-screen';
import { createSong } from '../support/stored-projects';

/** Raises the tempo from 120 to 121 BPM, and quits before the autosave. */
async function editAndForceQuit() {
  const services = await renderAppWithProjects(createSong('Song'));
  await pressButton(getCardLabel('Song'));
  await pressButton('BPM: 120');
  await fireEventAsync(screen.getByRole('adjustable', { name: 'BPM' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  return forceQuitAndRelaunch(services);
}

const findBpmReadout = (bpm: number) => screen.findByRole('button', { name: `BPM: ${bpm}` });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('after a force-quit, Recover is offered and restores the last edit', async () => {
  await editAndForceQuit();
  await pressButton('Recover');
  expect(await findBpmReadout(121)).toBeOnTheScreen();
});

test('with the banner closed, opening the project offers Recover', async () => {
  await editAndForceQuit();
  await pressButton('Hide for now');
  expect(screen.queryByText('Unsaved edits found')).toBeNull();
  await pressButton(getCardLabel('Song'));
  await pressButton(/^Recover/);
  expect(await findBpmReadout(121)).toBeOnTheScreen();
});

test('a closed banner returns at the next launch', async () => {
  const services = await editAndForceQuit();
  await pressButton('Hide for now');
  await forceQuitAndRelaunch(services);
  expect(await screen.findByText('Unsaved edits found')).toBeOnTheScreen();
});

test('discarding the edits takes a confirmation and opens the saved version', async () => {
  await editAndForceQuit();
  await pressButton(getCardLabel('Song'));
  await pressButton(/^Discard edits/);
  expect(screen.getByText('Discard the unsaved edits?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(await findBpmReadout(120)).toBeOnTheScreen();
});

test('recovered edits are not offered again', async () => {
  const services = await editAndForceQuit();
  await pressButton('Recover');
  await findBpmReadout(121);
  await forceQuitAndRelaunch(services);
  expect(await screen.findByRole('button', { name: /^Song, 121 BPM/ })).toBeOnTheScreen();
  expect(screen.queryByText('Unsaved edits found')).toBeNull();
});
