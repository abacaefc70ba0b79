import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';

import { ArmedEffects } from './components/ArmedEffects';
import { createRecorder, IDLE_STATE, type Recorder, type RecorderState } from './create-recorder';
import { createLevelHistory, type LevelHistory } from './level-history';
import { isInputSource } from './recording-source';

interface RecorderContextValue extends RecorderState {
  recorder: Recorder;
  peaks: SharedValue<readonly number[]>;
  levelHistory: LevelHistory;
  isScreenVisible: boolean;
  setIsScreenVisible: (isVisible: boolean) => void;
}

const RecorderContext = createContext<RecorderContextValue | null>(null);

/** Lasts as long as the open project, and so can a take. Unmounting saves a running take. */
export function RecorderProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const { fileStorage } = useServices();
  const peaks = useSharedValue<readonly number[]>([0, 0]);
  const [state, setState] = useState(IDLE_STATE);
  const [isScreenVisible, setIsScreenVisible] = useState(false);
  const [levelHistory] = useState(createLevelHistory);
  const [recorder] = useState(() =>
    createRecorder({
      store,
      fileStorage,
      onStateChange(nextState) {
        if (nextState.phase !== 'stopping') levelHistory.clearLevels();
        if (nextState.phase === 'idle') peaks.set([0, 0]);
        setState(nextState);
      },
      onPeaks(latestPeaks) {
        peaks.set(latestPeaks);
        levelHistory.addPeaks(latestPeaks);
      },
    }),
  );
  useEffect(() => recorder.releaseSource, [recorder]);

  return (
    <RecorderContext
      value={{ ...state, recorder, peaks, levelHistory, isScreenVisible, setIsScreenVisible }}
    >
      {children}
      {state.settings && <ArmedEffects isInput={isInputSource(state.settings.source)} />}
    </RecorderContext>
  );
}

export function useRecorder(): RecorderContextValue {
  const value = use(RecorderContext);
  if (value === null) throw new Error('useRecorder requires a RecorderProvider');
  return value;
}
