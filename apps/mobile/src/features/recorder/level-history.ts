import type { StereoPeak } from '@polyrow/contracts';

export const BAR_INTERVAL_MS = 100;
export const MAX_BAR_COUNT = 72;

export interface Levels {
  /** Linear peaks, one for each BAR_INTERVAL_MS, the latest last. */
  bars: readonly number[];
  highestPeak: number;
}

/** Keeps the recent levels of a source, also while no screen shows them. */
export function createLevelHistory() {
  let bars: number[] = [];
  let highestPeak = 0;
  let openBar = { index: 0, peak: 0 };
  const getBarIndex = () => Math.floor(performance.now() / BAR_INTERVAL_MS);

  /** A silent mixer channel reports nothing, so the bars follow the clock. */
  function closeElapsedBars(): void {
    const index = getBarIndex();
    if (index === openBar.index) return;
    const silentBars = Array<number>(Math.min(index - openBar.index - 1, MAX_BAR_COUNT)).fill(0);
    bars = [...bars, openBar.peak, ...silentBars].slice(-MAX_BAR_COUNT);
    openBar = { index, peak: 0 };
  }

  return {
    addPeaks([left, right]: StereoPeak): void {
      closeElapsedBars();
      openBar.peak = Math.max(openBar.peak, left, right);
      highestPeak = Math.max(highestPeak, left, right);
    },
    getLevels(): Levels {
      closeElapsedBars();
      return { bars, highestPeak };
    },
    resetPeak(): void {
      highestPeak = 0;
    },
    clearLevels(): void {
      bars = [];
      highestPeak = 0;
      openBar = { index: getBarIndex(), peak: 0 };
    },
  };
}

export type LevelHistory = ReturnType<typeof createLevelHistory>;
