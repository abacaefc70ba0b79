import { createAxis, createTimeAxis, formatSeconds, getPeriodSeconds, traceFunction } from './plot';
import type { EffectPlot, PlotAxis, PlotInput } from './plot';

const STEREO_AXIS: PlotAxis = {
  min: -1.25,
  max: 1.25,
  ticks: [
    { value: 1, label: 'L' },
    { value: 0, label: '' },
    { value: -1, label: 'R' },
  ],
};

// The constants below mirror the engine's processors of the same names.
const MAX_DELAY_SECONDS = 4;
const MAX_ECHO_COUNT = 16;
const MIN_ECHO_LEVEL = 0.02;

/** The left channel's echoes point up and the right channel's down. */
export function plotDelay(input: PlotInput): EffectPlot {
  const { getValue, formatValue } = input;
  let seconds = getPeriodSeconds(input, getValue('time') / 1000);
  while (seconds > MAX_DELAY_SECONDS) seconds /= 2;
  const isPingPong = getValue('pingPong') === 1;
  const echoes = Array.from({ length: MAX_ECHO_COUNT }, (_, index) => ({
    x: (index + 1) * seconds,
    level: getValue('feedback') ** index,
  })).filter(({ level }) => level >= MIN_ECHO_LEVEL);
  const bars = echoes.map(({ x, level }, index) => [
    { x, y: isPingPong && index % 2 === 1 ? 0 : level },
    { x, y: isPingPong && index % 2 === 0 ? 0 : -level },
  ]);
  const division = getValue('sync') === 0 ? '' : `${formatValue('sync')} · `;
  return {
    title: 'Echoes',
    detail: `${division}${formatSeconds(seconds)} apart`,
    xAxis: createTimeAxis((Math.max(echoes.length, 4) + 1) * seconds),
    yAxis: STEREO_AXIS,
    traces: [{ style: 'bars', lines: bars }],
  };
}

const REVERB_DECAY_DB = 60;
const TREBLE_DAMPING_FACTOR = 6;

function plotDecay({ getValue, formatValue }: PlotInput, isFrozen: boolean): EffectPlot {
  const [decaySeconds, preDelaySeconds] = [getValue('decay'), getValue('preDelay') / 1000];
  const trebleSeconds = decaySeconds / (1 + TREBLE_DAMPING_FACTOR * getValue('damping') ** 2);
  // The axis changes in steps, so that the slope moves while Decay is turned.
  const maxSeconds = 2 ** Math.ceil(Math.log2(1.05 * (decaySeconds + preDelaySeconds)));
  const traceDecay = (seconds: number) => [
    { x: preDelaySeconds, y: -REVERB_DECAY_DB },
    { x: preDelaySeconds, y: 0 },
    isFrozen ? { x: maxSeconds, y: 0 } : { x: preDelaySeconds + seconds, y: -REVERB_DECAY_DB },
  ];
  return {
    title: 'Decay',
    detail: isFrozen
      ? 'Frozen'
      : `Bass ${formatValue('decay')} · treble ${formatSeconds(trebleSeconds)}`,
    xAxis: createTimeAxis(maxSeconds),
    yAxis: createAxis(-REVERB_DECAY_DB, 6, [-40, -20, 0]),
    traces: [
      { style: 'area', lines: [traceDecay(decaySeconds)] },
      { style: 'faint', lines: [traceDecay(trebleSeconds)] },
    ],
  };
}

export function plotSpace(input: PlotInput): EffectPlot {
  return plotDecay(input, false);
}

export function plotAmbientReverb(input: PlotInput): EffectPlot {
  return plotDecay(input, input.getValue('freeze') === 1);
}

const MAX_SWEEP_MS = 3;
const SWEEP_CORNER_HZ = 1.2;

/** The delay of each voice. The right channel's voices are faint. */
export function plotChorus(input: PlotInput): EffectPlot {
  const { getValue } = input;
  const periodSeconds = getPeriodSeconds(input, 1 / getValue('rate'));
  const sweepMs =
    (MAX_SWEEP_MS * getValue('depth')) / Math.hypot(1, 1 / periodSeconds / SWEEP_CORNER_HZ);
  const delayMs = getValue('delay');
  const xAxis = createTimeAxis(2 ** Math.ceil(Math.log2(1.5 * periodSeconds)));
  const voicePhases = getValue('mode') === 0 ? [0] : [0, 1 / 3, 2 / 3];
  const traceVoice = (style: 'line' | 'faint', phase: number) =>
    traceFunction(style, xAxis, (seconds) => {
      const cycles = seconds / periodSeconds + phase;
      return delayMs + sweepMs * (1 + Math.sin(2 * Math.PI * cycles));
    });
  const centerMs = Math.round(delayMs + sweepMs);
  return {
    title: 'Delay of each voice',
    detail: `One sweep in ${formatSeconds(periodSeconds)}`,
    xAxis,
    yAxis: createAxis(centerMs - 4, centerMs + 4, [centerMs - 2, centerMs, centerMs + 2], ' ms'),
    traces: [
      ...voicePhases.map((phase) => traceVoice('faint', phase + 0.5)),
      ...voicePhases.map((phase) => traceVoice('line', phase)),
    ],
  };
}

const GRAIN_WINDOW_SECONDS = 1.5;
const MAX_GRAIN_OVERLAP = 12;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Evenly scattered from -1 to 1, and the same on every render. */
function getScatter(index: number, irrationalStep: number): number {
  return 2 * ((index * irrationalStep) % 1) - 1;
}

/** Each grain's start, length and place in the stereo field. Reversed grains are faint. */
export function plotGranular(input: PlotInput): EffectPlot {
  const { getValue } = input;
  const sizeSeconds = getValue('size') / 1000;
  const intervalSeconds = Math.max(
    getPeriodSeconds(input, 1 / getValue('density')),
    sizeSeconds / MAX_GRAIN_OVERLAP,
  );
  const irregularity = getValue('sync') === 0 ? 0.5 * getValue('spray') : 0;
  const grains = Array.from({ length: GRAIN_WINDOW_SECONDS / intervalSeconds + 1 }, (_, index) => {
    const x = (index + irregularity * getScatter(index, Math.SQRT2)) * intervalSeconds;
    const y = getValue('spread') * getScatter(index, GOLDEN_RATIO);
    const isReversed = getScatter(index, Math.E) < 2 * getValue('reverse') - 1;
    return { isReversed, line: [x, x + sizeSeconds].map((edge) => ({ x: edge, y })) };
  });
  const listLines = (isReversed: boolean) =>
    grains.filter((grain) => grain.isReversed === isReversed).map(({ line }) => line);
  const rate = `${Number((1 / intervalSeconds).toFixed(1))} a second`;
  return {
    title: 'Grains',
    detail: getValue('freeze') === 1 ? `Frozen · ${rate}` : rate,
    xAxis: createTimeAxis(GRAIN_WINDOW_SECONDS),
    yAxis: STEREO_AXIS,
    traces: [
      { style: 'faint', lines: listLines(true) },
      { style: 'bars', lines: listLines(false) },
    ],
  };
}
