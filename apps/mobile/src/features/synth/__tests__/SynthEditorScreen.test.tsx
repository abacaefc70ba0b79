import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MATRIX_SLOT_NUMBERS, SYNTH_ENGINES, type SynthState } from '@polyrow/project';

import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import {
  adjustControl,
  openProjectInApp,
  pressControl,
} from '../../../../../../test/support/project-screen';
import { createTestServices } from '../../../../../../test/support/test-services';
import { ENGINE_EDITORS } from '../engines';

async function openSynthEditor(state: Partial<SynthState> = {}) {
  const project = buildProject({ tracks: [{ instrument: buildSynth(state) }] });
  const { audioEngine } = await openProjectInApp(project, createTestServices());
  await pressControl('tab', 'Sound');
  return {
    startNote: jest.spyOn(audioEngine, 'startNote'),
    stopNote: jest.spyOn(audioEngine, 'stopNote'),
  };
}

/** A query by role takes seconds while the browser lists every preset. */
async function pressText(text: string) {
  await fireEventAsync.press((await screen.findAllByText(text))[0]!);
}

async function openPresetBrowser() {
  await pressButton(/^Instrument:/);
  await pressButton(/^Browse presets/);
}

async function submitName(name: string, buttonName: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(buttonName);
}

async function savePresetAndOpenItsMenu(name: string) {
  await pressButton('Save preset');
  await submitName(name, 'Save');
  await openPresetBrowser();
  await pressText('Yours');
  await pressButton(`Edit ${name}`);
}

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 1, fontScale: 1 } });
  await AsyncStorage.clear();
});

test.each(SYNTH_ENGINES)('every page of %s has a control', async (engine) => {
  await openSynthEditor({ engine, params: engine === 'poly2' ? { mod1Source: 1 } : {} });
  for (const { label } of ENGINE_EDITORS[engine].pages) {
    await pressControl('tab', label);
    expect(screen.getAllByRole('adjustable').length).toBeGreaterThan(0);
  }
});

test("choosing an engine shows that engine's controls", async () => {
  await openSynthEditor();
  await pressButton('Reso');
  expect(screen.getByRole('adjustable', { name: 'Structure' })).toBeOnTheScreen();
});

test('undo brings back the sound from before an engine switch', async () => {
  await openSynthEditor({ params: { cutoff: 333 } });
  await pressButton('Grain');
  await pressButton(/^Undo/);
  expect(screen.getByRole('adjustable', { name: 'Cutoff' })).toHaveAccessibilityValue({
    text: '333 Hz',
  });
});

test('holding the scope plays a note until it is let go', async () => {
  const { startNote, stopNote } = await openSynthEditor();
  const scope = screen.getByRole('button', { name: 'Play C-4' });
  await fireEventAsync(scope, 'pressIn');
  expect(startNote).toHaveBeenCalledWith(expect.objectContaining({ note: 60 }));
  await fireEventAsync(scope, 'pressOut');
  expect(stopNote).toHaveBeenCalledWith('track0', 60);
});

describe('presets', () => {
  test('a bass preset is auditioned with a low note, which then ends', async () => {
    const { startNote, stopNote } = await openSynthEditor();
    await openPresetBrowser();
    await pressText('Deep Reese');
    await waitFor(() => expect(stopNote).toHaveBeenCalledWith('track0', 36));
    expect(startNote).toHaveBeenCalledWith(expect.objectContaining({ note: 36 }));
  });

  test('a category hides the presets of the others', async () => {
    await openSynthEditor();
    await openPresetBrowser();
    await pressText('Bell');
    expect(screen.getByText('Temple Bell')).toBeOnTheScreen();
    expect(screen.queryByText('Deep Reese')).toBeNull();
  });

  test('a changed preset is marked as edited', async () => {
    await openSynthEditor();
    await pressButton('Next preset');
    await adjustControl('Drive', 'increment');
    expect(screen.getByText(/^Preset 1 of \d+ · edited$/)).toBeOnTheScreen();
  });

  test('a saved preset can be renamed', async () => {
    await openSynthEditor();
    await savePresetAndOpenItsMenu('Mine');
    await pressButton('Rename');
    await submitName('Ours', 'Rename');
    expect(await screen.findByRole('button', { name: 'Edit Ours' })).toBeOnTheScreen();
  });

  test('a saved preset can be deleted', async () => {
    await openSynthEditor();
    await savePresetAndOpenItsMenu('Mine');
    await pressButton('Delete preset');
    await pressButton('Delete');
    expect(await screen.findByText(/^Presets that you save appear here/)).toBeOnTheScreen();
  });
});

describe('the modulation matrix', () => {
  async function openMatrix(routeCount: number) {
    const entries = MATRIX_SLOT_NUMBERS.slice(0, routeCount).map((number) => [
      `mod${number}Source`,
      1,
    ]);
    await openSynthEditor({ engine: 'poly2', params: Object.fromEntries(entries) });
    await pressControl('tab', 'Matrix');
  }

  test('adding a route is one undo step', async () => {
    await openMatrix(0);
    await pressButton('Add route');
    expect(screen.getByText('1 of 8 routes in use')).toBeOnTheScreen();
    await pressButton(/^Undo/);
    expect(screen.getByText('0 of 8 routes in use')).toBeOnTheScreen();
  });

  test('a full matrix offers a new route only after one is removed', async () => {
    await openMatrix(8);
    expect(screen.queryByRole('button', { name: 'Add route' })).toBeNull();
    await pressButton('Remove route 3');
    expect(screen.getByRole('button', { name: 'Add route' })).toBeOnTheScreen();
  });
});

test("a point of a stage envelope changes that stage's level", async () => {
  await openSynthEditor({ engine: 'pd' });
  await pressControl('tab', 'Amp');
  await adjustControl('Amp envelope, point 2', 'decrement');
  expect(screen.getByRole('adjustable', { name: 'Level' })).toHaveAccessibilityValue({
    text: '95%',
  });
});
