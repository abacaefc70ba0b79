import type { Instrument, Step } from '@polyrow/project';

import { buildProject, buildStep, type ProjectOptions } from './engine-projects';
import { renderProject, type RenderOptions, type StereoAudio } from './engine-rendering';
import { measurePeak, subtractSignals, type Signal } from './signal-analysis';

const SILENCE_PEAK = 1e-5;

export interface InstrumentRenderOptions
  extends RenderOptions, Pick<ProjectOptions, 'rows' | 'bpm'> {
  /** By default, one C-4 at full velocity that lasts to the end. */
  steps?: Step[];
}

/** Renders one track for 4 rows, unless options says otherwise. The result may be silent. */
export function renderTrack(
  instrument: Instrument,
  { steps = [buildStep(0)], rows = 4, bpm = 120, ...options }: InstrumentRenderOptions = {},
): Promise<StereoAudio> {
  return renderProject(buildProject({ tracks: [{ instrument, steps }], rows, bpm }), options);
}

/** Returns the left channel of renderTrack; throws if it is silent or not finite. */
export async function renderInstrument(
  instrument: Instrument,
  options?: InstrumentRenderOptions,
): Promise<Float32Array> {
  const { left } = await renderTrack(instrument, options);
  const peak = measurePeak(left);
  if (!(peak > SILENCE_PEAK && peak < Infinity))
    throw new Error(`Expected sound, got peak=${peak}`);
  return left;
}

/** The largest difference over the length of actual; expected is silent after its end. */
export function measureLargestError(actual: Signal, expected: Signal): number {
  return measurePeak(subtractSignals(actual, expected));
}
