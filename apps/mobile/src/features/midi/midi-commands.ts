import { randomUUID } from 'expo-crypto';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import type { BluetoothPairingResult } from '@polyrow/contracts';
import { addMidiTrack, setTrackMidiOutput } from '@polyrow/project';

import { selectDefaultOutputId } from './selectors';

/** Resolves to null after a failure, which it has reported. */
export function pairBluetoothDevice(): AppThunk<Promise<BluetoothPairingResult | null>> {
  return async (dispatch, _getState, { midiPort }) => {
    try {
      return await midiPort.pairBluetoothDevice();
    } catch (error) {
      dispatch(reportFailure('Could not look for Bluetooth devices', error));
      return null;
    }
  };
}

export function sendPanic(): AppThunk {
  return (dispatch, _getState, { midiPort }) => {
    midiPort.sendPanic();
    dispatch(noticeRaised({ tone: 'info', title: 'All MIDI notes off' }));
  };
}

/** Null stops the selected track from sending. A track without a port takes the default one. */
export function changeMidiChannel(midiChannel: number | null): AppThunk {
  return (dispatch, getState) => {
    const track = selectCurrentTrack(getState());
    const defaultPortId = midiChannel === null ? null : selectDefaultOutputId(getState());
    const fields = { midiChannel, midiPortId: track.midiPortId ?? defaultPortId };
    dispatch(
      editProject('MIDI channel', (project) => setTrackMidiOutput(project, track.id, fields)),
    );
  };
}

/** Choosing a port also switches the selected track's output on. */
export function changeMidiPort(midiPortId: string): AppThunk {
  return (dispatch, getState) => {
    const track = selectCurrentTrack(getState());
    const fields = { midiPortId, midiChannel: track.midiChannel ?? 1 };
    dispatch(editProject('MIDI port', (project) => setTrackMidiOutput(project, track.id, fields)));
  };
}

export function addAndSelectMidiTrack(): AppThunk {
  return (dispatch, getState) => {
    const fields = {
      id: randomUUID(),
      midiPortId: selectDefaultOutputId(getState()),
      lengthRows: selectCurrentPattern(getState()).rows,
    };
    const isAdded = dispatch(editProject('Add track', (project) => addMidiTrack(project, fields)));
    if (isAdded) dispatch(trackSelected(fields.id));
  };
}
