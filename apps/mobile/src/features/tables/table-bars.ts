import { clampValue } from '@polyrow/project';

/** The range and the wording of one field of a table's entries. */
export interface BarScale {
  label: string;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
}

/** The nearest value that scale allows. Rounding removes the binary error of fractional steps. */
export function snapToScale({ min, max, step }: BarScale, value: number): number {
  return clampValue(Number((Math.round(value / step) * step).toFixed(6)) || 0, min, max);
}

/** The distance of value from the top of the graph, from 0 to 1. */
export function getTopFraction({ min, max }: BarScale, value: number): number {
  return clampValue((max - value) / (max - min), 0, 1);
}

/** Sets the bar at endIndex, and those that a fast stroke skipped since startIndex. */
export function drawBars(
  values: readonly number[],
  startIndex: number,
  endIndex: number,
  value: number,
): number[] {
  const isSkipped = (index: number) =>
    index > Math.min(startIndex, endIndex) && index < Math.max(startIndex, endIndex);
  return values.map((previous, index) =>
    index === endIndex || isSkipped(index) ? value : previous,
  );
}
