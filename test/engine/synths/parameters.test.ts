import fc from 'fast-check';

import {
  convertStageEnvelopeToParams,
  denormalizeParameterValue,
  MATRIX_SLOT_NUMBERS,
  MATRIX_SOURCES,
  type ParameterValues,
  type SynthEngine,
} from '@polyrow/project';

import { buildStep, buildSynth } from '../../support/engine-projects';
import { renderInstrument, renderTrack } from '../../support/instrument-rendering';
import { measureDifferenceDb, measureMean, measurePeak } from '../../support/signal-analysis';
import { SINGLE_MODEL_CASES, SYNTH_CASES } from './synth-cases';

const LFO_SOURCES = [MATRIX_SOURCES.indexOf('LFO 1'), MATRIX_SOURCES.indexOf('LFO 2')];
const EIGHT_SHORT_STAGES = {
  startLevel: 0.5,
  stages: [1, 0.4, 0.9, 0.5, 1, 0.6, 0.9, 0.5].map((level) => [12, level] as const),
  sustainStage: 7,
};

/** Turns on the parts of an engine that its default sound does not use. */
const ACTIVE_PARAMS: Partial<Record<SynthEngine, ParameterValues>> = {
  poly2: {
    osc1Wave: 1,
    osc2Wave: 1,
    unison: 2,
    lfo2Rate: 3,
    ...Object.fromEntries(
      MATRIX_SLOT_NUMBERS.flatMap((number) => [
        [`mod${number}Source`, LFO_SOURCES[number % 2]],
        [`mod${number}Amount`, 0.1],
      ]),
    ),
  },
  pd: {
    vibratoDepth: 30,
    ...convertStageEnvelopeToParams('pitch', EIGHT_SHORT_STAGES),
    ...convertStageEnvelopeToParams('distortion', EIGHT_SHORT_STAGES),
    ...convertStageEnvelopeToParams('amp', EIGHT_SHORT_STAGES),
  },
  sub: { osc2Wave: 1, subLevel: 0.3, lfoDepth: 0.3 },
  resonator: { ampSustain: 0.6 },
  grain: { cutoff: 900, filterEnvAmount: 24, lfoRate: 4, lfoDepth: 0.5 },
};

/** At 240 BPM, two overlapping notes and their releases take a quarter of a second. */
const PHRASE = {
  bpm: 240,
  steps: [
    buildStep(0, { notes: [48], velocity: 90, durationRows: 2 }),
    buildStep(1, { notes: [55], durationRows: 2 }),
  ],
};

describe.each(SINGLE_MODEL_CASES)('$engine', ({ engine, parameters }) => {
  test.each(parameters)('$id changes the sound', async (parameter) => {
    const renderAt = (position: number) => {
      const params = {
        ...ACTIVE_PARAMS[engine],
        [parameter.id]: denormalizeParameterValue(parameter, position),
      };
      return renderInstrument(buildSynth({ engine, params }), PHRASE);
    };
    expect(measureDifferenceDb(await renderAt(0.1), await renderAt(0.7))).toBeGreaterThan(-45);
  });
});

describe.each(SYNTH_CASES)('$engine', ({ engine, parameters }) => {
  test('random parameters give finite, bounded output without DC', async () => {
    const paramsArbitrary = fc.record(
      Object.fromEntries(
        parameters.map((parameter) => [
          parameter.id,
          fc.nat(20).map((step) => denormalizeParameterValue(parameter, step / 20)),
        ]),
      ),
    );
    await fc.assert(
      fc.asyncProperty(paramsArbitrary, fc.integer({ min: 36, max: 127 }), async (params, note) => {
        const { left } = await renderTrack(
          buildSynth({ engine, params: { ...params, level: 0 } }),
          {
            steps: [buildStep(0, { notes: [note] })],
            rows: 6,
          },
        );
        expect(measurePeak(left)).toBeLessThan(4);
        expect(Math.abs(measureMean(left))).toBeLessThan(0.01);
      }),
      { seed: 6, numRuns: 30, endOnFailure: true },
    );
  });
});
