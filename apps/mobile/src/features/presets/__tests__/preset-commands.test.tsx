import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSamplerState } from '@polyrow/project';

import { launchStore } from '../../../../../../test/support/launch-store';
import { deleteUserPreset, loadUserPresets, storeUserPreset } from '../preset-commands';

const PRESET = {
  id: 'preset',
  kind: 'synth',
  name: 'Mine',
  state: { engine: 'sub', engineIndex: 0, params: { cutoff: 500 } },
};

async function loadPresetsAfterRelaunch() {
  const app = await launchStore();
  await app.dispatch(loadUserPresets());
  return app.getState().presets.userPresets;
}

beforeEach(() => AsyncStorage.clear());

test('a saved preset is there after a relaunch', async () => {
  await (await launchStore()).dispatch(storeUserPreset(PRESET));
  expect(await loadPresetsAfterRelaunch()).toEqual([PRESET]);
});

test('a deleted preset is gone after a relaunch', async () => {
  const app = await launchStore();
  await app.dispatch(storeUserPreset(PRESET));
  await app.dispatch(deleteUserPreset(PRESET.id));
  expect(await loadPresetsAfterRelaunch()).toEqual([]);
});

test('an unreadable preset does not hide the others', async () => {
  await AsyncStorage.setItem('presets/damaged', '{');
  await (await launchStore()).dispatch(storeUserPreset(PRESET));
  expect(await loadPresetsAfterRelaunch()).toEqual([PRESET]);
});

test("a sampler preset holds none of the project's samples", async () => {
  await (
    await launchStore()
  ).dispatch(storeUserPreset({ ...PRESET, kind: 'sampler', state: createSamplerState() }));
  expect((await loadPresetsAfterRelaunch())[0].state).not.toHaveProperty('zones');
});
