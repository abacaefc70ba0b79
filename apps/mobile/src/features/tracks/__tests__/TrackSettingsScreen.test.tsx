import { act, screen } from '@testing-library/react-native';

import { SYNTH_PARAMETERS } from '@polyrow/project';

import {
  buildProject,
  buildStep,
  buildSynth,
  PATTERN_ID,
} from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import {
  adjustControl,
  openProjectInApp,
  pressControl,
} from '../../../../../../test/support/project-screen';
import { createTestServices } from '../../../../../../test/support/test-services';

async function openTrackSettings(trackFields = {}, trackCount = 1) {
  const tracks = Array.from({ length: trackCount }, () => ({
    instrument: buildSynth(),
    ...trackFields,
  }));
  const services = await openProjectInApp(buildProject({ tracks }), createTestServices());
  act(() => services.hardwareKeys.sendKey('Enter', { hasCommand: true }));
  await screen.findByText('Track settings');
  return services;
}

async function assignResonanceMacro() {
  await pressButton('Assign Macro 1');
  await pressButton(/^Target/);
  await pressButton('Resonance');
  await pressButton('Close sheet');
}

test('shortening the track says how many steps it hides', async () => {
  await openTrackSettings({ steps: [buildStep(15)] });
  await adjustControl('Track length', 'decrement');
  expect(screen.getByText('1 later step is hidden')).toBeOnTheScreen();
});

test("an assigned macro shows its target's name and value", async () => {
  await openTrackSettings({ instrument: buildSynth({ params: { resonance: 0.4 } }) });
  await assignResonanceMacro();
  expect(screen.getByRole('adjustable', { name: 'Resonance' })).toHaveAccessibilityValue({
    text: '40%',
  });
});

test("a macro's range is set without a drag", async () => {
  await openTrackSettings();
  await assignResonanceMacro();
  await pressButton('Edit targets');
  await pressButton('Decrease To');
  expect(screen.getByRole('adjustable', { name: 'To' })).toHaveAccessibilityValue({ text: '99%' });
});

test('a knob move while recording writes a lane', async () => {
  const { audioEngine } = await openTrackSettings();
  await assignResonanceMacro();
  await pressControl('switch', 'Record knob moves');
  act(() => audioEngine.updateStatus({ isPlaying: true, patternId: PATTERN_ID, trackRows: [5] }));
  await adjustControl('Resonance', 'increment');
  expect(screen.getByText('1 of 12 lanes')).toBeOnTheScreen();
});

test('a knob move while only playing writes no lane', async () => {
  const { audioEngine } = await openTrackSettings();
  await assignResonanceMacro();
  act(() => audioEngine.updateStatus({ isPlaying: true, patternId: PATTERN_ID, trackRows: [5] }));
  await adjustControl('Resonance', 'increment');
  expect(screen.getByText('0 of 12 lanes')).toBeOnTheScreen();
});

test('a 13th lane shows the limit', async () => {
  const automation = SYNTH_PARAMETERS.sub
    .slice(0, 12)
    .map(({ id }) => ({ paramPath: `instrument.${id}`, points: [] }));
  await openTrackSettings({ automation });
  await pressButton('Add lane');
  expect(await screen.findByText('A track holds up to 12 automation lanes.')).toBeOnTheScreen();
});

test('Remove deletes only the lanes whose controls the track does not have', async () => {
  const paths = ['instrument.absentParameter', 'mixer.pan'];
  await openTrackSettings({ automation: paths.map((paramPath) => ({ paramPath, points: [] })) });
  await screen.findByText('1 unused lane');
  await pressButton('Remove');
  expect(screen.getByText('1 of 12 lanes')).toBeOnTheScreen();
  expect(screen.queryByText('1 unused lane')).toBeNull();
});

describe('a lane', () => {
  const points = [
    { row: 2, value: 0.5 },
    { row: 3, value: 1 },
  ];
  const openLane = () => openTrackSettings({ automation: [{ paramPath: 'mixer.sendA', points }] });
  const getPoint = (number: number) => screen.getByLabelText(`Send A automation, point ${number}`);

  test('its steppers move the selected point', async () => {
    await openLane();
    await adjustControl('Point row', 'decrement');
    await adjustControl('Point value', 'increment');
    expect(getPoint(1)).toHaveAccessibilityValue({ text: '51% at 01' });
  });

  test('the keys move a point no further than its neighbour', async () => {
    const { hardwareKeys } = await openLane();
    act(() => hardwareKeys.sendKey('ArrowRight', { hasShift: true }));
    act(() => hardwareKeys.sendKey('ArrowLeft', { hasAlt: true }));
    act(() => hardwareKeys.sendKey('ArrowDown', { hasAlt: true }));
    expect(getPoint(2)).toHaveAccessibilityValue({ text: '99% at 03' });
  });
});

test('a built-in groove becomes the groove of the track', async () => {
  await openTrackSettings();
  await pressButton(/^Groove/);
  await pressButton(/^Triplet shuffle/);
  expect(screen.getByRole('radio', { name: 'Triplet shuffle' })).toBeChecked();
});

test('with 16 tracks, bouncing to a new track is disabled with a hint', async () => {
  await openTrackSettings({}, 16);
  await pressButton('Bounce in place');
  expect(await screen.findByRole('radio', { name: /^Add a new track/ })).toBeDisabled();
  expect(screen.getByText('A project holds up to 16 tracks.')).toBeOnTheScreen();
});

test('deleting the track leaves the other one', async () => {
  await openTrackSettings({}, 2);
  await pressButton(/^Track, Name/);
  await pressButton(/^Delete track/);
  expect(await screen.findByText('Track 2')).toBeOnTheScreen();
  expect(screen.queryByText('Track 1')).toBeNull();
});
