import type { Sound } from '@/features/crate/sound';
import { getSoundPath, hasAudioData } from '@/features/crate/storage/crate-files';
import { reportFailure } from '@/features/notices/notice-actions';
import { startPlayback, stopPlayback } from '@/features/playback/transport-commands';
import type { AppStore } from '@/store/create-store';
import type { FileStorage, InputSession, PeakListener } from '@polyrow/contracts';

import { isInputSource, openSource, type RecordingSource } from './recording-source';
import {
  beginTake,
  finishTake,
  RECORDING_LIMIT_SECONDS,
  type Take,
  type TakeOutcome,
} from './take-commands';

const START_POLL_INTERVAL_MS = 50;

/** "waiting" is for the bar line on which the recording starts. */
export type RecorderPhase = 'idle' | 'arming' | 'armed' | 'waiting' | 'recording' | 'stopping';

export interface RecorderState {
  phase: RecorderPhase;
  input: Pick<InputSession, 'inputName' | 'channelCount'> | null;
}

export interface RecorderSettings {
  source: RecordingSource;
  /** Applies to mixer channels only. */
  isBarAligned: boolean;
}

interface RecorderOptions {
  store: Pick<AppStore, 'dispatch' | 'getState'>;
  fileStorage: FileStorage;
  onStateChange: (state: RecorderState) => void;
  onPeaks: PeakListener;
}

export const IDLE_STATE: RecorderState = { phase: 'idle', input: null };

/** Runs arm, record and stop for one source at a time. Failures are shown, never thrown. */
export function createRecorder({ store, fileStorage, onStateChange, onPeaks }: RecorderOptions) {
  const { dispatch, getState } = store;
  let phase: RecorderPhase = 'idle';
  let session: InputSession | null = null;
  let stopReason: TakeOutcome | null = null;
  let closing = Promise.resolve();
  let armCount = 0;

  function setPhase(nextPhase: RecorderPhase): void {
    phase = nextPhase;
    onStateChange({ phase, input: session });
  }

  function closeSession(closedSession: InputSession): void {
    closing = closedSession
      .close()
      .catch((error) => void dispatch(reportFailure('Could not release the input', error)));
  }

  function disarmSource(): void {
    armCount += 1;
    if (session !== null) closeSession(session);
    session = null;
    setPhase('idle');
  }

  async function armSource({ source, isBarAligned }: RecorderSettings): Promise<void> {
    if (phase !== 'idle') return;
    const armIndex = ++armCount;
    setPhase('arming');
    try {
      await closing;
      const openedSession = await dispatch(openSource(source, isBarAligned, onPeaks));
      if (armIndex !== armCount) return closeSession(openedSession);
      session = openedSession;
      setPhase('armed');
    } catch (error) {
      dispatch(reportFailure('Could not open the input', error));
      if (armIndex === armCount) disarmSource();
    }
  }

  function stopRecording(reason: TakeOutcome = 'complete'): void {
    if (phase !== 'waiting' && phase !== 'recording') return;
    stopReason = reason;
    setPhase('stopping');
    session?.stopRecording();
  }

  /** The engine does not report the bar line on which it starts, but the file grows from there. */
  async function detectStart(take: Take): Promise<void> {
    if (phase !== 'waiting' || !(await hasAudioData(fileStorage, take.id))) return;
    if (phase === 'waiting') setPhase('recording');
  }

  async function streamTake(input: InputSession, take: Take, settings: RecorderSettings) {
    const needsPlayback = !isInputSource(settings.source) && !getState().playback.isPlaying;
    // The capture comes first, or a block rendered in between would take the first bar line.
    const recording = input.recordFile(getSoundPath(take.id));
    if (needsPlayback) dispatch(startPlayback());

    const startTimer = setInterval(() => void detectStart(take), START_POLL_INTERVAL_MS);
    const limitTimer = setTimeout(
      () => stopRecording('limitReached'),
      RECORDING_LIMIT_SECONDS * 1000,
    );
    try {
      const outcome = await recording;
      return stopReason === 'discarded' || outcome === 'complete'
        ? (stopReason ?? outcome)
        : outcome;
    } catch (error) {
      dispatch(reportFailure('The recording failed', error));
      return 'interrupted';
    } finally {
      clearInterval(startTimer);
      clearTimeout(limitTimer);
      if (needsPlayback) dispatch(stopPlayback());
    }
  }

  /** Arms the source if need be. Resolves to the saved sound when the recording has ended. */
  async function recordTake(settings: RecorderSettings): Promise<Sound | null> {
    await armSource(settings);
    if (phase !== 'armed' || session === null) return null;
    const input = session;
    const isBarAligned = settings.isBarAligned && !isInputSource(settings.source);
    stopReason = null;
    setPhase(isBarAligned && getState().playback.isPlaying ? 'waiting' : 'recording');
    try {
      const take = await dispatch(beginTake(settings.source, isBarAligned));
      const outcome = stopReason ?? (await streamTake(input, take, settings));
      return await dispatch(finishTake(take, outcome));
    } catch (error) {
      dispatch(reportFailure('Could not record', error));
      return null;
    } finally {
      disarmSource();
    }
  }

  /** Saves a running recording, and frees the input. */
  function releaseSource(): void {
    if (phase === 'arming' || phase === 'armed') disarmSource();
    else stopRecording();
  }

  return { armSource, recordTake, stopRecording, releaseSource };
}
