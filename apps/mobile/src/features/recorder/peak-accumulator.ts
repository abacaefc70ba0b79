import type { StereoPeak } from '@polyrow/contracts';

/** Keeps the highest level between two reads, so that a slow display misses no peak. */
export function createPeakAccumulator() {
  let highestPeak = 0;
  return {
    addPeaks([left, right]: StereoPeak): void {
      highestPeak = Math.max(highestPeak, left, right);
    },
    takePeak(): number {
      const peak = highestPeak;
      highestPeak = 0;
      return peak;
    },
  };
}

export type PeakAccumulator = ReturnType<typeof createPeakAccumulator>;
