import { selectChannelIdentity } from '@/features/mixer/channels';
import { selectTracks } from '@/features/project/selectors';
import type { AppThunk, RootState } from '@/store/types';
import {
  type InputKind,
  type InputSession,
  type PeakListener,
  type PlaybackStatus,
  type StereoPeak,
} from '@polyrow/contracts';
import type { ChannelRef } from '@polyrow/project';

export type InputSource = { kind: InputKind };
export type RecordingSource = InputSource | ChannelRef;

const SILENCE: StereoPeak = [0, 0];
const INPUT_NAMES: Record<InputKind, string> = { microphone: 'Mic', interface: 'Interface' };

export function isInputSource(source: RecordingSource): source is InputSource {
  return source.kind === 'microphone' || source.kind === 'interface';
}

export function selectSourceName(state: RootState, source: RecordingSource): string {
  return isInputSource(source)
    ? INPUT_NAMES[source.kind]
    : selectChannelIdentity(state, source).name;
}

function getChannelPeaks(status: PlaybackStatus, channel: ChannelRef, state: RootState) {
  if (channel.kind === 'master') return status.masterPeak;
  if (channel.kind === 'return') return status.returnPeaks[channel.returnIndex];
  return status.trackPeaks[selectTracks(state).findIndex(({ id }) => id === channel.trackId)];
}

/** Presents a mixer channel as an input, so that the recorder treats all sources alike. */
function openChannel(
  channel: ChannelRef,
  isBarAligned: boolean,
  onPeaks: PeakListener,
): AppThunk<InputSession> {
  return (_dispatch, getState, { audioEngine }) => {
    const unsubscribe = audioEngine.subscribeToStatus((status) =>
      onPeaks(getChannelPeaks(status, channel, getState()) ?? SILENCE),
    );
    return {
      inputName: selectSourceName(getState(), channel),
      channelCount: 2,
      recordFile: async (path) =>
        (await audioEngine.captureChannel({ channel, path, isBarAligned })).outcome,
      stopRecording: () => audioEngine.stopCapture(),
      close: async () => unsubscribe(),
    };
  };
}

export function openSource(
  source: RecordingSource,
  isBarAligned: boolean,
  onPeaks: PeakListener,
): AppThunk<Promise<InputSession>> {
  return async (dispatch, _getState, { microphone }) =>
    isInputSource(source)
      ? microphone.openInput(source.kind, onPeaks)
      : dispatch(openChannel(source, isBarAligned, onPeaks));
}
