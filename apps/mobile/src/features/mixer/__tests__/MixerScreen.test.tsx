import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { editProject, undoEdit } from '@/features/project/edit-project';
import {
  addAutomationLane,
  BUILT_IN_EFFECT_TYPES,
  createEffectSlot,
  EFFECT_CATALOG,
  EFFECT_LIMIT_HINT,
  EFFECT_PRESETS,
} from '@polyrow/project';

import { performGesture, setLayout } from '../../../../../../test/support/gestures';
import { renderMixer } from '../../../../../../test/support/render-mixer';

jest.useFakeTimers();

async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

function incrementControl(label: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('the mixer', () => {
  it('undoes a fader drag through 100 values in one step', async () => {
    const mixer = await renderMixer();
    await setLayout(screen.getByLabelText('track0 volume'), 44, 220);
    const events = Array.from({ length: 101 }, (_, translationY) => ({ translationY }));
    await performGesture('track0 volume-drag', [{ translationY: 0 }, ...events]);
    expect(mixer.getTrack().volumeDb).toBeLessThan(-20);

    act(() => mixer.dispatch(undoEdit()));

    expect(mixer.getTrack().volumeDb).toBe(0);
    expect(mixer.getUndoCount()).toBe(0);
  });

  it('changes the master volume by 1 dB for a screen reader', async () => {
    const mixer = await renderMixer();
    fireEvent(screen.getByLabelText('Master volume'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(mixer.getProject().master.volumeDb).toBe(-1);
  });

  it('mutes a track', async () => {
    const mixer = await renderMixer();
    await pressControl('Mute track0');
    expect(mixer.getTrack().muted).toBe(true);
  });

  it('sets the send of the selected track', async () => {
    const mixer = await renderMixer();
    await pressControl('track1 channel');
    incrementControl('Send B');
    expect(mixer.getProject().tracks.map(({ sendB }) => sendB)).toEqual([0, 0.05]);
  });

  it('adds an effect to the selected return and opens its editor', async () => {
    await renderMixer();
    await pressControl('Return B channel');
    await pressControl('Add effect');
    await pressControl('Add Delay');
    expect(screen.getByText('Return B · effect 1 of 1')).toBeOnTheScreen();
  });

  it('explains why a ninth effect cannot be added', async () => {
    const mixer = await renderMixer(Array(8).fill({ type: 'tape' }));
    await pressControl('Add effect');
    expect(mixer.notices).toEqual([{ tone: 'warning', title: EFFECT_LIMIT_HINT }]);
  });

  it('shows the volume that a lane plays', async () => {
    const mixer = await renderMixer();
    const patternId = mixer.getProject().patterns[0].id;
    const addLane = editProject('Lane', (project) => {
      addAutomationLane(project, 'track0', 'mixer.volumeDb').points = [{ row: 0, value: -17 }];
    });
    act(() => void mixer.dispatch(addLane));
    act(() => mixer.audioEngine.updateStatus({ isPlaying: true, patternId }));
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByText('−17.0', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('reaches the master fader with arrow keys', async () => {
    const mixer = await renderMixer();
    for (const code of ['ArrowLeft', 'ArrowDown', 'ArrowDown'])
      act(() => mixer.hardwareKeys.sendKey(code));
    expect(mixer.getProject().master.volumeDb).toBe(-1);
  });

  it('keeps the effect picker open through a rotation', async () => {
    await renderMixer();
    await pressControl('Add effect');
    act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));
    expect(screen.getByLabelText('Add Tape')).toBeOnTheScreen();
  });

  it("finds the lane of a return's effect on a track that is not selected", async () => {
    const mixer = await renderMixer();
    const addLane = editProject('Lane', (project) => {
      project.returns[0].fx = [createEffectSlot({ id: 'echo', type: 'delay' })];
      addAutomationLane(project, 'track1', 'fx.echo.mix');
    });
    act(() => void mixer.dispatch(addLane));
    await pressControl('Return A channel');
    await pressControl('Delay');
    expect(screen.getByLabelText('Mix')).toHaveAccessibilityValue({ text: /automated/ });
  });

  it('shows the DSP load', async () => {
    const mixer = await renderMixer();
    act(() => mixer.audioEngine.updateStatus({ dspLoad: 0.37 }));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByText('DSP 37%')).toBeOnTheScreen();
  });

  it('lists a plug-in by its name', async () => {
    const plugin = { componentId: 'a', name: 'Valley Verb', stateBlob: '', available: false };
    await renderMixer([{ type: 'plugin', plugin }]);
    await pressControl('Valley Verb');
    expect(screen.getByLabelText('Valley Verb on')).toBeOnTheScreen();
  });
});

describe('the effect editor', () => {
  async function openEditor(type: (typeof BUILT_IN_EFFECT_TYPES)[number]) {
    const mixer = await renderMixer([{ type }]);
    const setProbe = jest.spyOn(mixer.audioEngine, 'setProbe');
    await pressControl(EFFECT_CATALOG[type].name);
    return { ...mixer, setProbe, getSlot: () => mixer.getTrack().fx[0] };
  }

  it.each([[0], [8]])('opens each of the 8 effects from index %d', async (firstIndex) => {
    const types = BUILT_IN_EFFECT_TYPES.slice(firstIndex, firstIndex + 8);
    await renderMixer(types.map((type) => ({ type })));
    for (const [index, type] of types.entries()) {
      fireEvent.press(screen.getByLabelText(EFFECT_CATALOG[type].name));
      expect(screen.getByText(`track0 · effect ${index + 1} of 8`)).toBeOnTheScreen();
    }
  });

  it('probes its channel', async () => {
    const { setProbe } = await openEditor('eq');
    expect(setProbe).toHaveBeenLastCalledWith({ kind: 'track', trackId: 'track0' });
  });

  it('sets the frequency and the gain of an EQ band in one undo step', async () => {
    const editor = await openEditor('eq');
    await setLayout(screen.getByTestId('equalizer-graph'), 300, 262);
    const lowBand = { x: 65, y: 107 };
    await performGesture('equalizer-drag', [lowBand, lowBand, { x: 80, y: 80 }, { x: 100, y: 40 }]);

    expect(editor.getSlot().params.lowFrequency).toBeCloseTo(200, -1);
    expect(editor.getSlot().params.lowGain).toBeCloseTo(12, 0);
    expect(editor.getUndoCount()).toBe(1);
  });

  it('bypasses the effect', async () => {
    const editor = await openEditor('tape');
    await pressControl('Tape on');
    expect(editor.getSlot().bypass).toBe(true);
  });

  it('chooses a sidechain track', async () => {
    const editor = await openEditor('compressor');
    await pressControl(/^Sidechain/);
    await pressControl('track1');
    expect(editor.getSlot().sidechainTrackId).toBe('track1');
  });

  it('shows the gain reduction', async () => {
    const editor = await openEditor('compressor');
    act(() => editor.audioEngine.updateStatus({ gainReductionsDb: { slot0: 9 } }));
    await act(() => jest.advanceTimersByTimeAsync(50));
    expect(screen.getByTestId('gain-reduction')).toHaveAnimatedStyle({
      transform: [{ scaleX: 0.5 }],
    });
  });

  it('hides Time while the delay follows the tempo', async () => {
    await openEditor('delay');
    expect(screen.queryByLabelText('Time')).toBeNull();
  });

  it('loads a factory preset', async () => {
    const editor = await openEditor('space');
    const [preset] = EFFECT_PRESETS.space;
    await pressControl('Preset, Default');
    await pressControl(preset.name);
    expect(editor.getSlot().params).toEqual(preset.params);
  });

  it('names the settings after the preset that the user saves', async () => {
    await openEditor('tape');
    incrementControl('Drive');
    expect(screen.getByLabelText('Preset, Custom')).toBeOnTheScreen();
    await pressControl('Save preset');
    fireEvent(screen.getByDisplayValue('My Tape'), 'submitEditing');
    expect(await screen.findByLabelText('Preset, My Tape')).toBeOnTheScreen();
  });

  it('adds a lane with Automate', async () => {
    const editor = await openEditor('tape');
    await pressControl('Automate');
    await pressControl('Wow');
    expect(editor.getTrack().automation).toMatchObject([{ paramPath: 'fx.slot0.wow' }]);
  });

  it('copies the effect to another track', async () => {
    const editor = await openEditor('tape');
    await pressControl('Options for Tape');
    await pressControl('Copy to another channel');
    await pressControl(/^track1/);
    expect(editor.getProject().tracks[1].fx).toMatchObject([{ type: 'tape' }]);
  });

  it('leads back to the mixer after the last effect is removed', async () => {
    await openEditor('tape');
    await pressControl('Options for Tape');
    await pressControl('Remove');
    expect(screen.getByText('Back to the mixer')).toBeOnTheScreen();
  });
});
