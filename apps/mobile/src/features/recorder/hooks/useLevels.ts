import { useEffect, useState } from 'react';

import { BAR_INTERVAL_MS, type LevelHistory, type Levels } from '../level-history';

const NO_LEVELS: Levels = { bars: [], highestPeak: 0 };

/** The levels since the source was armed, or since the recording began. */
export function useLevels(history: LevelHistory, isSourceOpen: boolean): Levels {
  const [levels, setLevels] = useState(history.getLevels);
  useEffect(() => {
    if (!isSourceOpen) return;
    const timer = setInterval(() => setLevels(history.getLevels()), BAR_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setLevels(NO_LEVELS);
    };
  }, [history, isSourceOpen]);
  return isSourceOpen ? levels : NO_LEVELS;
}
