import {
  SYNTH_PARAMETERS,
  type ParameterDefinition,
  type ParameterValues,
  type SynthEngine,
} from '@polyrow/project';

import { buildStep, buildSynth } from '../../support/engine-projects';
import { SAMPLE_RATE } from '../../support/engine-rendering';
import { renderInstrument } from '../../support/instrument-rendering';
import { computeSpectrum, measureDifferenceDb, type Spectrum } from '../../support/signal-analysis';

export interface SynthCase {
  engine: SynthEngine;
  parameters: readonly ParameterDefinition[];
}

export const SYNTH_CASES = Object.entries(SYNTH_PARAMETERS).map(
  ([engine, parameters]) => ({ engine, parameters }) as SynthCase,
);

/** The macro synth's pitch and controls differ by engineIndex, so it has its own tests of them. */
export const SINGLE_MODEL_CASES = SYNTH_CASES.filter(({ engine }) => engine !== 'macro');

/** Turns off what detunes an engine's default sound on purpose. */
const STEADY_PARAMS: Partial<Record<SynthEngine, ParameterValues>> = {
  poly2: { detune: 0 },
  pd: { detune: 0 },
  sub: { detune: 0 },
  grain: { detune: 0, spread: 0 },
};

export function buildSteadySynth(engine: SynthEngine, params: ParameterValues = {}) {
  return buildSynth({ engine, params: { ...STEADY_PARAMS[engine], ...params } });
}

export function renderSynthNote(
  engine: SynthEngine,
  params: ParameterValues,
  { note = 57, rows = 4, sampleRate = SAMPLE_RATE } = {},
): Promise<Float32Array> {
  return renderInstrument(buildSteadySynth(engine, params), {
    steps: [buildStep(0, { notes: [note] })],
    rows,
    sampleRate,
  });
}

/** The spectrum of a third of a second, after the attack has settled. */
export async function renderSettledSpectrum(
  engine: SynthEngine,
  params: ParameterValues,
  { note = 57, sampleRate = SAMPLE_RATE } = {},
): Promise<Spectrum> {
  const left = await renderSynthNote(engine, params, { note, sampleRate });
  return computeSpectrum(left.subarray(4096), sampleRate);
}

/** The option indices of a choice, with their labels. */
export function listOptions(engine: SynthEngine, parameterId: string) {
  const options = SYNTH_PARAMETERS[engine]?.find(({ id }) => id === parameterId)?.options ?? [];
  return options.map((label, index) => ({ label, index }));
}

/** The smallest relative difference between any two of the signals. */
export function measureSmallestDifferenceDb(signals: Float32Array[]): number {
  return Math.min(
    ...signals.flatMap((signal, index) =>
      signals.slice(index + 1).map((other) => measureDifferenceDb(signal, other)),
    ),
  );
}
