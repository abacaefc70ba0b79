import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';

import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import { openProjectInApp, pressControl } from '../../../../../../test/support/project-screen';
import { createTestServices } from '../../../../../../test/support/test-services';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const LANDSCAPE_WINDOW = { ...PHONE_WINDOW, width: 844, height: 390 };

function openWorkspace() {
  Dimensions.set({ window: PHONE_WINDOW });
  const project = buildProject({ tracks: [{ instrument: buildSynth() }] });
  return openProjectInApp(project, createTestServices());
}

/** Makes the platform Android, and returns a function that presses its back button. */
function mockBackButton() {
  const handlers = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return () => act(async () => void handlers.some((handler) => handler()));
}

afterEach(() => jest.restoreAllMocks());

test('a tab keeps its state while another is shown', async () => {
  await openWorkspace();
  await pressControl('tab', 'Song');
  await pressControl('radio', 'Solos');
  await pressControl('tab', 'Pattern');
  await pressControl('tab', 'Song');
  expect(screen.getByRole('radio', { name: 'Solos' })).toBeChecked();
});

test('only the shown tab plays a hardware key', async () => {
  const { audioEngine, hardwareKeys } = await openWorkspace();
  const startNote = jest.spyOn(audioEngine, 'startNote');
  await pressControl('tab', 'Song');
  await pressControl('tab', 'Crate');
  act(() => hardwareKeys.sendKey('KeyZ'));
  expect(startNote).not.toHaveBeenCalled();
});

test('an open piano roll takes no key while its tab is hidden', async () => {
  const { hardwareKeys } = await openWorkspace();
  await pressControl('radio', 'Roll');
  await pressControl('tab', 'Crate');
  act(() => hardwareKeys.sendKey('ArrowRight'));
  await pressControl('tab', 'Pattern');
  expect(screen.getByLabelText('Cursor')).toHaveAccessibilityValue({ text: 'Row 0' });
});

test('a sheet of the transport stays open through a rotation', async () => {
  await openWorkspace();
  await pressButton(/^BPM/);
  act(() => Dimensions.set({ window: LANDSCAPE_WINDOW }));
  expect(screen.getByRole('heading', { name: 'Tempo and swing' })).toBeOnTheScreen();
});

test("Android's back button returns to Pattern before it closes the project", async () => {
  const pressBack = mockBackButton();
  await openWorkspace();
  await pressControl('tab', 'Song');
  await pressBack();
  expect(screen.getByRole('tab', { name: 'Pattern' })).toBeSelected();
});
