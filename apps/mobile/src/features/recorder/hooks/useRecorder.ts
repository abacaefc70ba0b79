import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';

import { createRecorder, IDLE_STATE } from '../create-recorder';
import { createPeakAccumulator } from '../peak-accumulator';

/** Unmounting saves a running recording. */
export function useRecorder() {
  const store = useAppStore();
  const { fileStorage } = useServices();
  const peaks = useSharedValue<readonly number[]>([0, 0]);
  const [state, setState] = useState(IDLE_STATE);
  const [accumulator] = useState(createPeakAccumulator);
  const [recorder] = useState(() =>
    createRecorder({
      store,
      fileStorage,
      onStateChange: setState,
      onPeaks(latestPeaks) {
        peaks.set(latestPeaks);
        accumulator.addPeaks(latestPeaks);
      },
    }),
  );
  useEffect(() => recorder.releaseSource, [recorder]);
  return { ...state, recorder, peaks, accumulator };
}
