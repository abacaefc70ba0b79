import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  MATRIX_SLOT_NUMBERS,
  SYNTH_ENGINES,
  type AutoLane,
  type SynthState,
} from '@polyrow/project';

import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import {
  adjustControl,
  openProjectInApp,
  pressControl,
} from '../../../../../../test/support/project-screen';
import { createTestServices } from '../../../../../../test/support/test-services';
import { ENGINE_EDITORS } from '../engines';

async function openSynthEditor(state: Partial<SynthState> = {}, automation: AutoLane[] = []) {
  const project = buildProject({ tracks: [{ instrument: buildSynth(state) }] });
  project.tracks[0].automation = automation;
  const { audioEngine, hardwareKeys } = await openProjectInApp(project, createTestServices());
  await pressControl('tab', 'Sound');
  return {
    audioEngine,
    patternId: project.patterns[0].id,
    pressKeys: async (...codes: string[]) => {
      for (const code of codes) await act(async () => hardwareKeys.sendKey(code));
    },
    startNote: jest.spyOn(audioEngine, 'startNote'),
    stopNote: jest.spyOn(audioEngine, 'stopNote'),
  };
}

/** A query by role takes seconds while the browser lists every preset. */
async function pressText(text: string) {
  await fireEventAsync.press((await screen.findAllByText(text))[0]!);
}

/** The chips follow the rows, which also name their category. */
async function pressCategory(name: string) {
  await fireEventAsync.press((await screen.findAllByText(name)).at(-1)!);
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
    if (label === 'Engines') expect(screen.getByText('Chiptune')).toBeOnTheScreen();
    else expect(screen.getAllByRole('adjustable').length).toBeGreaterThan(0);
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
    await pressCategory('Bell');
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

test('a screen reader plays a note by activating the scope', async () => {
  const { startNote } = await openSynthEditor();
  await fireEventAsync(screen.getByLabelText('Play C-4'), 'accessibilityTap');
  await waitFor(() => expect(startNote).toHaveBeenCalledTimes(1));
});

test('rotation keeps the page', async () => {
  await openSynthEditor({ engine: 'sub' });
  await pressControl('tab', 'Mod');
  await act(async () =>
    Dimensions.set({ window: { width: 844, height: 390, scale: 1, fontScale: 1 } }),
  );
  expect(screen.getByLabelText('LFO rate')).toBeOnTheScreen();
});

describe('a hardware keyboard', () => {
  const MIX_STATE = { engine: 'sub', params: { oscMix: 0.5 } } as const;

  test('changes the knob under the cursor', async () => {
    const { pressKeys } = await openSynthEditor(MIX_STATE);
    await pressKeys('ArrowRight', 'ArrowUp', 'ArrowUp');
    expect(screen.getByLabelText('Osc mix')).toHaveAccessibilityValue({ text: '52%' });
  });

  test('makes one undo step of repeated changes', async () => {
    const { pressKeys } = await openSynthEditor(MIX_STATE);
    await pressKeys('ArrowRight', 'ArrowUp', 'ArrowUp');
    await pressButton(/^Undo/);
    expect(screen.getByLabelText('Osc mix')).toHaveAccessibilityValue({ text: '50%' });
  });

  test('reaches the choices of another page', async () => {
    const { pressKeys } = await openSynthEditor({ engine: 'sub', params: { osc1Wave: 0 } });
    await pressKeys('PageDown', 'ArrowRight', 'ArrowUp');
    expect(screen.getByLabelText(/^Osc 1 wave/)).not.toHaveTextContent(/Saw/);
  });
});

describe('an automated knob', () => {
  async function playCutoffLane() {
    const { audioEngine, patternId } = await openSynthEditor(
      { engine: 'sub', params: { cutoff: 777 } },
      [{ paramPath: 'instrument.cutoff', points: [{ row: 0, value: 333 }] }],
    );
    await act(async () => audioEngine.updateStatus({ isPlaying: true, patternId }));
    return audioEngine;
  }

  test("shows its lane's value during playback", async () => {
    await playCutoffLane();
    await waitFor(() => expect(screen.getByLabelText('Cutoff')).toHaveTextContent(/333 Hz/));
  });

  test('shows its stored value after playback', async () => {
    const audioEngine = await playCutoffLane();
    await act(async () => audioEngine.updateStatus({ isPlaying: false }));
    expect(screen.getByLabelText('Cutoff')).toHaveTextContent(/777 Hz/);
  });
});
