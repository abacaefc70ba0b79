import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportFailure } from '@/features/notices/notice-actions';
import { parseStoredJson } from '@/features/persistence/storage/parse-stored-json';
import type { AppThunk } from '@/store/types';

import { settingsLoaded, settingsSchema } from './settings-slice';

export const SETTINGS_KEY = 'settings';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const settings = parseStoredJson(settingsSchema, await AsyncStorage.getItem(SETTINGS_KEY));
      if (settings !== null) dispatch(settingsLoaded(settings));
    } catch (error) {
      dispatch(reportFailure('Could not load your settings', error));
    }
  };
}

export function storeSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(getState().settings));
    } catch (error) {
      dispatch(reportFailure('Could not save your settings', error));
    }
  };
}
