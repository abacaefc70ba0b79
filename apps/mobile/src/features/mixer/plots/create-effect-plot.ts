import { formatEffectValue, getEffectValue, type ParameterValues } from '@polyrow/project';

import * as levelPlots from './level-plots';
import type { EffectPlot } from './plot';
import * as timePlots from './time-plots';

const PLOTTERS = {
  compressor: levelPlots.plotCompressor,
  gate: levelPlots.plotGate,
  limiter: levelPlots.plotLimiter,
  saturation: levelPlots.plotSaturation,
  lofi: levelPlots.plotLoFi,
  transient: levelPlots.plotTransientDesigner,
  delay: timePlots.plotDelay,
  space: timePlots.plotSpace,
  ambientReverb: timePlots.plotAmbientReverb,
  chorus: timePlots.plotChorus,
  granular: timePlots.plotGranular,
};

/** The other effects are shown as a frequency response. */
export type PlottedEffectType = keyof typeof PLOTTERS;

export function createEffectPlot(
  type: PlottedEffectType,
  params: ParameterValues,
  bpm: number,
): EffectPlot {
  const getValue = (parameterId: string) => getEffectValue(type, params, parameterId);
  const formatValue = (parameterId: string) => formatEffectValue(type, params, parameterId);
  return PLOTTERS[type]({ params, getValue, formatValue, bpm });
}
