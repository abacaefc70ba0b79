import { useEffect, useState } from 'react';

import type { RecorderPhase } from '../create-recorder';
import type { PeakAccumulator } from '../peak-accumulator';

const BAR_INTERVAL_MS = 100;
export const MAX_BAR_COUNT = 72;

const EMPTY_HISTORY = { bars: [] as readonly number[], highestPeak: 0, elapsedSeconds: 0 };

/** The levels since the source was armed, or since the recording began. */
export function useLevelHistory(accumulator: PeakAccumulator, phase: RecorderPhase) {
  const isRecording = phase === 'recording' || phase === 'stopping';
  const isOpen = phase !== 'idle' && phase !== 'arming';
  const [history, setHistory] = useState(EMPTY_HISTORY);

  useEffect(() => {
    if (!isOpen) return;
    const startedAtMs = performance.now();
    accumulator.takePeak();
    const timer = setInterval(() => {
      const peak = accumulator.takePeak();
      const elapsedSeconds = isRecording ? (performance.now() - startedAtMs) / 1000 : 0;
      setHistory(({ bars, highestPeak }) => ({
        bars: [...bars.slice(1 - MAX_BAR_COUNT), peak],
        highestPeak: Math.max(highestPeak, peak),
        elapsedSeconds,
      }));
    }, BAR_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setHistory(EMPTY_HISTORY);
    };
  }, [accumulator, isOpen, isRecording]);

  const resetPeak = () => setHistory((latest) => ({ ...latest, highestPeak: 0 }));
  return { ...history, resetPeak };
}
