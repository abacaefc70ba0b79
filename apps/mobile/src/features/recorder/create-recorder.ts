import type { Sound } from '@/features/crate/sound';
import { getSoundPath, hasAudioData } from '@/features/crate/storage/crate-files';
import { loadSoundsIntoTrack } from '@/features/crate/track-commands';
import { reportFailure } from '@/features/notices/notice-actions';
import { startPlayback, stopPlayback } from '@/features/playback/transport-commands';
import type { AppStore } from '@/store/create-store';
import type { FileStorage, InputSession, PeakListener, Unsubscribe } from '@polyrow/contracts';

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
  /** Null while idle. */
  settings: RecorderSettings | null;
  /** The value of performance.now() at the take's first frame. */
  startedAtMs: number | null;
}

export interface RecorderSettings {
  source: RecordingSource;
  /** Applies to mixer channels only. */
  isBarAligned: boolean;
  /** The track that gets the take, besides the crate. */
  targetTrackId?: string;
}

export interface SavedTake {
  sound: Sound;
  isLoadedIntoTrack: boolean;
}

interface RecorderOptions {
  store: Pick<AppStore, 'dispatch' | 'getState'>;
  fileStorage: FileStorage;
  onStateChange: (state: RecorderState) => void;
  onPeaks: PeakListener;
}

export const IDLE_STATE: RecorderState = {
  phase: 'idle',
  input: null,
  settings: null,
  startedAtMs: null,
};

export function isTakeRunning(phase: RecorderPhase): boolean {
  return phase === 'waiting' || phase === 'recording' || phase === 'stopping';
}

/** Runs arm, record and stop for one source at a time. Failures are shown, never thrown. */
export function createRecorder({ store, fileStorage, onStateChange, onPeaks }: RecorderOptions) {
  const { dispatch, getState } = store;
  let phase: RecorderPhase = 'idle';
  let session: InputSession | null = null;
  let stopReason: TakeOutcome | null = null;
  let closing = Promise.resolve();
  let armCount = 0;
  let armedSettings: RecorderSettings | null = null;
  let startedAtMs: number | null = null;
  const takeListeners = new Set<(take: SavedTake) => void>();

  function setPhase(nextPhase: RecorderPhase): void {
    phase = nextPhase;
    if (phase !== 'stopping') startedAtMs = phase === 'recording' ? performance.now() : null;
    onStateChange({ phase, input: session, settings: armedSettings, startedAtMs });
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
    armedSettings = null;
    setPhase('idle');
  }

  async function armSource(settings: RecorderSettings): Promise<void> {
    if (phase !== 'idle') return;
    const armIndex = ++armCount;
    const { source, isBarAligned } = settings;
    armedSettings = settings;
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

  async function recordSound(settings: RecorderSettings) {
    await armSource(settings);
    if (phase !== 'armed' || session === null) return null;
    const input = session;
    const isBarAligned = settings.isBarAligned && !isInputSource(settings.source);
    stopReason = null;
    setPhase(isBarAligned && getState().playback.isPlaying ? 'waiting' : 'recording');
    try {
      const take = await dispatch(beginTake(settings.source, isBarAligned));
      const outcome = stopReason ?? (await streamTake(input, take, settings));
      const sound = await dispatch(finishTake(take, outcome));
      return sound && { sound, outcome };
    } catch (error) {
      dispatch(reportFailure('Could not record', error));
      return null;
    } finally {
      disarmSource();
    }
  }

  /** Arms the source if need be. Resolves to the saved sound when the recording has ended. */
  async function recordTake(settings: RecorderSettings): Promise<Sound | null> {
    const projectId = getState().project.current?.id;
    const result = await recordSound(settings);
    if (result === null) return null;
    const { sound, outcome } = result;
    const project = getState().project.current;
    const track = project?.tracks.find(({ id }) => id === settings.targetTrackId);
    // A take that was cut short replaces nothing, and its warning stays on screen.
    const isLoadedIntoTrack =
      outcome === 'complete' &&
      track !== undefined &&
      project?.id === projectId &&
      (await dispatch(loadSoundsIntoTrack(track.id, [sound])));
    takeListeners.forEach((listener) => listener({ sound, isLoadedIntoTrack }));
    return sound;
  }

  function subscribeToTakes(listener: (take: SavedTake) => void): Unsubscribe {
    takeListeners.add(listener);
    return () => void takeListeners.delete(listener);
  }

  /** Frees the input, unless a take is running. */
  function cancelArming(): void {
    if (phase === 'arming' || phase === 'armed') disarmSource();
  }

  /** Saves a running recording, and frees the input. */
  function releaseSource(): void {
    cancelArming();
    stopRecording();
  }

  return { armSource, recordTake, stopRecording, cancelArming, releaseSource, subscribeToTakes };
}

export type Recorder = ReturnType<typeof createRecorder>;
