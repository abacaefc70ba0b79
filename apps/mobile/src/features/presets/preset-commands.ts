import AsyncStorage from '@react-native-async-storage/async-storage';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { parseStoredJson } from '@/features/persistence/storage/parse-stored-json';
import type { AppThunk } from '@/store/types';
import { presetSchema, type PresetKind, type PresetOfKind } from '@polyrow/project';

import { presetDeleted, presetsLoaded, presetStored } from './presets-slice';

// One key per preset, so that an unreadable entry neither hides the others nor gets overwritten.
const KEY_PREFIX = 'presets/';

export function loadUserPresets(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const entries = await AsyncStorage.multiGet(keys);
      const presets = entries.flatMap(([, text]) => parseStoredJson(presetSchema, text) ?? []);
      dispatch(presetsLoaded(presets));
      if (presets.length < keys.length)
        dispatch(
          noticeRaised({ tone: 'warning', title: 'Some of your presets could not be read' }),
        );
    } catch (error) {
      dispatch(reportFailure('Could not load your presets', error));
    }
  };
}

/** Saves a new preset, or replaces the one with the same id. Resolves to whether it was saved. */
export function storeUserPreset<Kind extends PresetKind>(
  fields: PresetOfKind<Kind>,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      const preset = presetSchema.parse(fields);
      await AsyncStorage.setItem(KEY_PREFIX + preset.id, JSON.stringify(preset));
      dispatch(presetStored(preset));
      return true;
    } catch (error) {
      dispatch(reportFailure('Could not save the preset', error));
      return false;
    }
  };
}

export function deleteUserPreset(presetId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await AsyncStorage.removeItem(KEY_PREFIX + presetId);
      dispatch(presetDeleted(presetId));
    } catch (error) {
      dispatch(reportFailure('Could not delete the preset', error));
    }
  };
}
