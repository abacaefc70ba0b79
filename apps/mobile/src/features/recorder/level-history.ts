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
  let latestPeak = 0;
  let openBar: { index: number; peak?: number } = { index: 0 };
  const getBarIndex = () => Math.floor(performance.now() / BAR_INTERVAL_MS);

  /** Reports pause during silence and while the app is busy. Such bars hold the latest peak. */
  function closeElapsedBars(): void {
    const index = getBarIndex();
    if (index === openBar.index) return;
    const skippedBars = Array<number>(Math.min(index - openBar.index - 1, MAX_BAR_COUNT)).fill(
      latestPeak,
    );
    bars = [...bars, openBar.peak ?? latestPeak, ...skippedBars].slice(-MAX_BAR_COUNT);
    openBar = { index };
  }

  return {
    addPeaks([left, right]: StereoPeak): void {
      closeElapsedBars();
      latestPeak = Math.max(left, right);
      openBar.peak = Math.max(openBar.peak ?? 0, latestPeak);
      highestPeak = Math.max(highestPeak, latestPeak);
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
      latestPeak = 0;
      openBar = { index: getBarIndex() };
    },
  };
}

export type LevelHistory = ReturnType<typeof createLevelHistory>;
