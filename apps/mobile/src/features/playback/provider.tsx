import { dequal } from 'dequal/lite';
import { createContext, use, useEffect, useRef, type PropsWithChildren } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { STOPPED_STATUS, type PlaybackStatus } from '@polyrow/contracts';

import { transportChanged, type TransportSummary } from './playback-slice';

interface PlaybackContextValue {
  /** For worklets: playheads and meters follow it without a React render. */
  status: SharedValue<PlaybackStatus>;
  /** For event handlers: the latest status, with sectionRowPosition advanced to this moment. */
  getCurrentStatus: () => PlaybackStatus;
}

const PlaybackContext = createContext<PlaybackContextValue | null>(null);

function summarizeTransport(status: PlaybackStatus): TransportSummary {
  return {
    isPlaying: status.isPlaying,
    playingSectionId: status.sectionId,
    playingPatternId: status.patternId,
    pendingCue: status.pendingCue,
  };
}

export function PlaybackProvider({ children }: PropsWithChildren) {
  const { audioEngine } = useServices();
  const dispatch = useAppDispatch();
  const status = useSharedValue(STOPPED_STATUS);
  const latestReport = useRef({ status: STOPPED_STATUS, receivedAtMs: 0 });

  useEffect(
    () =>
      audioEngine.subscribeToStatus((nextStatus) => {
        const previousSummary = summarizeTransport(latestReport.current.status);
        const summary = summarizeTransport(nextStatus);
        latestReport.current = { status: nextStatus, receivedAtMs: performance.now() };
        status.set(nextStatus);
        if (!dequal(summary, previousSummary)) dispatch(transportChanged(summary));
      }),
    [audioEngine, dispatch, status],
  );

  function getCurrentStatus(): PlaybackStatus {
    const { status: latest, receivedAtMs } = latestReport.current;
    const elapsedRows = ((performance.now() - receivedAtMs) / 1000) * latest.rowsPerSecond;
    return { ...latest, sectionRowPosition: latest.sectionRowPosition + elapsedRows };
  }

  return <PlaybackContext value={{ status, getCurrentStatus }}>{children}</PlaybackContext>;
}

/** Reports a stopped status while its screen is not visible, so that nothing hidden animates. */
export function VisiblePlaybackProvider({ children }: PropsWithChildren) {
  const { status: liveStatus, getCurrentStatus } = usePlaybackStatus();
  const isVisible = useIsScreenVisible();
  const status = useDerivedValue(() => (isVisible ? liveStatus.get() : STOPPED_STATUS));
  return <PlaybackContext value={{ status, getCurrentStatus }}>{children}</PlaybackContext>;
}

export function usePlaybackStatus(): PlaybackContextValue {
  const value = use(PlaybackContext);
  if (value === null) throw new Error('usePlaybackStatus requires a PlaybackProvider');
  return value;
}
