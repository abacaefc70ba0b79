import AsyncStorage from '@react-native-async-storage/async-storage';

import { launchStore, relaunchStore } from '../../../../../../test/support/launch-store';
import { settingsChanged, settingsSlice } from '../settings-slice';
import { SETTINGS_KEY } from '../settings-storage';

const defaults = settingsSlice.getInitialState();

beforeEach(() => AsyncStorage.clear());

test('a changed setting survives a relaunch', async () => {
  const app = await launchStore();
  app.dispatch(settingsChanged({ valueFormat: 'decimal' }));
  expect((await relaunchStore(app)).getState().settings.valueFormat).toBe('decimal');
});

test('an invalid stored field takes its default and the others stay', async () => {
  await AsyncStorage.setItem(SETTINGS_KEY, '{"valueFormat":"octal","isHapticsEnabled":false}');
  const { getState } = await launchStore();
  expect(getState().settings).toEqual({ ...defaults, isHapticsEnabled: false });
});

test('unreadable stored settings give the defaults', async () => {
  await AsyncStorage.setItem(SETTINGS_KEY, '{"valueFor');
  expect((await launchStore()).getState().settings).toEqual(defaults);
});
