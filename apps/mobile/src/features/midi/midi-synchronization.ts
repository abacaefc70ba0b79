import AsyncStorage from '@react-native-async-storage/async-storage';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { parseStoredJson } from '@/features/persistence/storage/parse-stored-json';
import type { AppStartListening, AppThunk, RootState } from '@/store/types';
import type { Unsubscribe } from '@polyrow/contracts';

import { endpointsChanged, midiSettingsLoaded, midiSettingsSchema } from './midi-slice';
import { selectMidiSettings, selectOutputPorts, type ListedPort } from './selectors';

const MIDI_SETTINGS_KEY = 'midiSettings';

/** Loads the port settings, and then follows the ports until the result is called. */
export function initializeMidi(): AppThunk<Promise<Unsubscribe>> {
  return async (dispatch, _getState, { midiPort }) => {
    try {
      const text = await AsyncStorage.getItem(MIDI_SETTINGS_KEY);
      const settings = parseStoredJson(midiSettingsSchema, text);
      if (settings !== null) dispatch(midiSettingsLoaded(settings));
    } catch (error) {
      dispatch(reportFailure('Could not load your MIDI settings', error));
    }
    return midiPort.subscribeToEndpoints((endpoints) => dispatch(endpointsChanged(endpoints)));
  };
}

function applyMidiSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { midiPort }) => {
    const settings = selectMidiSettings(getState());
    midiPort.setEnabledInputs(
      settings.ports.filter((port) => port.isInput && port.isEnabled).map(({ id }) => id),
    );
    midiPort.setOutputOptions(
      selectOutputPorts(getState()).map(({ id, sendsClock, latencyOffsetMs }) => ({
        endpointId: id,
        sendsClock,
        latencyOffsetMs,
      })),
    );
    try {
      await AsyncStorage.setItem(MIDI_SETTINGS_KEY, JSON.stringify(settings));
    } catch (error) {
      dispatch(reportFailure('Could not save your MIDI settings', error));
    }
  };
}

/** The outputs that were lost since previousState, and that the open project sends to. */
function listLostOutputs(state: RootState, previousState: RootState): ListedPort[] {
  const tracks = state.project.current?.tracks ?? [];
  return selectOutputPorts(state).filter(
    ({ id, isConnected }) =>
      !isConnected &&
      previousState.midi.connectedIds.includes(id) &&
      tracks.some((track) => track.midiPortId === id && track.midiChannel !== null),
  );
}

export function startMidiSynchronization(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectMidiSettings(state) !== selectMidiSettings(previousState),
    effect: (_action, { dispatch }) => dispatch(applyMidiSettings()),
  });
  startListening({
    actionCreator: endpointsChanged,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      for (const { name } of listLostOutputs(getState(), getOriginalState())) {
        const detail = 'Its tracks play again when it is back.';
        dispatch(noticeRaised({ tone: 'warning', title: `${name} disconnected`, detail }));
      }
    },
  });
}
