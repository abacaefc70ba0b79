import {
  createCompressorCurve,
  createGateCurve,
  createLimiterCurve,
  createSaturationCurve,
  type LevelCurve,
} from '@polyrow/project';

import { createAxis, createTimeAxis, traceFunction } from './plot';
import type { EffectPlot, PlotInput } from './plot';

const HEADROOM_DB = 9;
const SAMPLE_AXIS = createAxis(-1, 1, [-0.5, 0, 0.5]);

function plotLevelCurve(curve: LevelCurve, minDb: number, kneeDb: number, detail: string) {
  const tickValues = [0.75, 0.5, 0.25].map((fraction) => fraction * minDb);
  const axis = createAxis(minDb, HEADROOM_DB, [...tickValues, 0]);
  const kneeLine = [axis.min, axis.max].map((y) => ({ x: kneeDb, y }));
  return {
    title: 'Level in and out, dB',
    detail,
    xAxis: axis,
    yAxis: axis,
    traces: [
      traceFunction('reference', axis, (inputDb) => inputDb),
      { style: 'faint', lines: [kneeLine] },
      traceFunction('area', axis, curve),
    ],
  } satisfies EffectPlot;
}

export function plotCompressor({ params, getValue, formatValue }: PlotInput): EffectPlot {
  const detail = `${formatValue('ratio')} above ${formatValue('threshold')}`;
  return plotLevelCurve(createCompressorCurve(params), -60, getValue('threshold'), detail);
}

export function plotGate({ params, getValue, formatValue }: PlotInput): EffectPlot {
  const detail = `Closes below ${formatValue('threshold')}`;
  return plotLevelCurve(createGateCurve(params), -80, getValue('threshold'), detail);
}

export function plotLimiter({ params, getValue, formatValue }: PlotInput): EffectPlot {
  const kneeDb = getValue('ceiling') - getValue('gain');
  const detail = `Peaks stop at ${formatValue('ceiling')}`;
  return plotLevelCurve(createLimiterCurve(params), -36, kneeDb, detail);
}

export function plotSaturation({ params, formatValue }: PlotInput): EffectPlot {
  return {
    title: 'Signal in and out',
    detail: `${formatValue('curve')}, driven by ${formatValue('drive')}`,
    xAxis: SAMPLE_AXIS,
    yAxis: SAMPLE_AXIS,
    traces: [
      traceFunction('reference', SAMPLE_AXIS, (input) => input),
      traceFunction('line', SAMPLE_AXIS, createSaturationCurve(params)),
    ],
  };
}

const TEST_TONE_HZ = 220;

/** One cycle of a sine, held and quantized. Jitter and the filters are left out. */
export function plotLoFi({ getValue, formatValue }: PlotInput): EffectPlot {
  const xAxis = createTimeAxis(1 / TEST_TONE_HZ);
  const [rateHz, levelCount] = [getValue('rate'), 2 ** (getValue('bits') - 1)];
  const getTone = (seconds: number) => 0.85 * Math.sin(2 * Math.PI * TEST_TONE_HZ * seconds);
  const frames = Array.from({ length: Math.ceil(xAxis.max * rateHz) }, (_, index) => index);
  const steps = frames.flatMap((frame) => {
    const y = Math.round(getTone(frame / rateHz) * levelCount) / levelCount;
    return [frame, frame + 1].map((edge) => ({ x: edge / rateHz, y }));
  });
  return {
    title: `A ${TEST_TONE_HZ} Hz tone`,
    detail: `${formatValue('bits')} at ${formatValue('rate')}`,
    xAxis,
    yAxis: createAxis(-1.1, 1.1, [-0.5, 0, 0.5]),
    traces: [traceFunction('reference', xAxis, getTone), { style: 'line', lines: [steps] }],
  };
}

const TEST_HIT = { peakDb: -12, decayDbPerSecond: 80, seconds: 0.4 };
// As in the engine's TransientDesigner.cpp.
const MAX_ATTACK_DB = 14;
const MAX_SUSTAIN_DB = 18;
const SUSTAIN_LENGTH_RATIO = 12;

export function plotTransientDesigner({ getValue, formatValue }: PlotInput): EffectPlot {
  const { peakDb, decayDbPerSecond } = TEST_HIT;
  const xAxis = createTimeAxis(TEST_HIT.seconds);
  const attackSeconds = getValue('length') / 1000;
  const sustainSeconds = SUSTAIN_LENGTH_RATIO * attackSeconds;
  const getInputDb = (seconds: number) => peakDb - decayDbPerSecond * seconds;
  const getOutputDb = (seconds: number) => {
    const attackDb = MAX_ATTACK_DB * Math.exp(-seconds / attackSeconds);
    const lagDb = decayDbPerSecond * sustainSeconds * (1 - Math.exp(-seconds / sustainSeconds));
    const sustainDb = Math.min(MAX_SUSTAIN_DB, lagDb);
    const gainDb = getValue('attack') * attackDb + getValue('sustain') * sustainDb;
    return getInputDb(seconds) + gainDb + getValue('output');
  };
  return {
    title: 'The shape of a hit',
    detail: `Attack ${formatValue('attack')} · sustain ${formatValue('sustain')}`,
    xAxis,
    yAxis: createAxis(-54, 6, [-36, -24, -12, 0]),
    traces: [
      traceFunction('reference', xAxis, getInputDb),
      traceFunction('area', xAxis, getOutputDb),
    ],
  };
}
