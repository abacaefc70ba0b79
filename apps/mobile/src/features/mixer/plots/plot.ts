import { SYNC_DIVISIONS } from '@polyrow/project';
import type { Point } from '@polyrow/ui';

const CURVE_POINT_COUNT = 200;

export interface PlotAxis {
  min: number;
  max: number;
  ticks: readonly { value: number; label: string }[];
}

export interface PlotTrace {
  /** `area` is filled down to the axis, `reference` is grey, and `bars` are thick strokes. */
  style: 'area' | 'line' | 'faint' | 'reference' | 'bars';
  /** Polylines in the units of the axes. */
  lines: Point[][];
}

/** What an effect does with its current parameters. */
export interface EffectPlot {
  title: string;
  detail: string;
  xAxis: PlotAxis;
  yAxis: PlotAxis;
  traces: PlotTrace[];
}

export interface PlotInput {
  params: Readonly<Record<string, number>>;
  getValue: (parameterId: string) => number;
  formatValue: (parameterId: string) => string;
  bpm: number;
}

export function traceFunction(
  style: PlotTrace['style'],
  { min, max }: Pick<PlotAxis, 'min' | 'max'>,
  getY: (x: number) => number,
): PlotTrace {
  const points = Array.from({ length: CURVE_POINT_COUNT + 1 }, (_, index) => {
    const x = min + ((max - min) * index) / CURVE_POINT_COUNT;
    return { x, y: getY(x) };
  });
  return { style, lines: [points] };
}

export function createAxis(
  min: number,
  max: number,
  tickValues: readonly number[],
  unit = '',
): PlotAxis {
  const formatTick = (value: number) => `${value}${unit}`.replace('-', '−');
  return { min, max, ticks: tickValues.map((value) => ({ value, label: formatTick(value) })) };
}

export function formatSeconds(seconds: number): string {
  return seconds < 1 ? `${Number((seconds * 1000).toPrecision(3))} ms` : `${+seconds.toFixed(2)} s`;
}

/** From 0 to maxSeconds, with up to four ticks at round times. */
export function createTimeAxis(maxSeconds: number): PlotAxis {
  const decade = 10 ** Math.floor(Math.log10(maxSeconds / 5));
  const interval = decade * ([1, 2, 5].find((factor) => 5 * factor * decade >= maxSeconds) ?? 10);
  const ticks = [1, 2, 3, 4]
    .map((index) => ({ value: index * interval, label: formatSeconds(index * interval) }))
    .filter(({ value }) => value < 0.93 * maxSeconds);
  return { min: 0, max: maxSeconds, ticks };
}

/** The length of the "sync" division, or freeSeconds while sync is off. */
export function getPeriodSeconds({ getValue, bpm }: PlotInput, freeSeconds: number): number {
  const beats = SYNC_DIVISIONS[getValue('sync')]?.beats ?? 0;
  return beats === 0 ? freeSeconds : (beats * 60) / bpm;
}
