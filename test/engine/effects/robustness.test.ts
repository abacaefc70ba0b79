import fc from 'fast-check';

import {
  BUILT_IN_EFFECT_TYPES,
  denormalizeParameterValue,
  EFFECT_CATALOG,
  EFFECT_PRESETS,
  type BuiltInEffectType,
} from '@polyrow/project';

import { measureDifferenceDb, measureLevelDb, measurePeak } from '../../support/signal-analysis';
import {
  countFrames,
  createHits,
  createImpulse,
  createSilence,
  joinSignals,
  measurePeakDb,
} from './effect-signals';
import { renderEffect } from './render-effect';

/** Four EQ bands and the output, each at +18 dB, are the most gain that any effect offers. */
const MAX_PEAK = 10 ** (90 / 20);
const MAX_PEAK_WITHOUT_EQ = 50;

/** Positions on the parameters' curves, with both ends as likely as any other position. */
function createParamsArbitrary(type: BuiltInEffectType) {
  const position = fc.integer({ min: 0, max: 6 }).map((step) => step / 6);
  return fc.record(
    Object.fromEntries(
      EFFECT_CATALOG[type].parameters.map((definition) => [
        definition.id,
        fc.noBias(position).map((value) => denormalizeParameterValue(definition, value)),
      ]),
    ),
  );
}

describe.each(BUILT_IN_EFFECT_TYPES)('%s', (type) => {
  const input = createHits(0.5);

  it('stays finite and bounded with random parameters', async () => {
    const paramsArbitrary = createParamsArbitrary(type);

    await fc.assert(
      fc.asyncProperty(paramsArbitrary, paramsArbitrary, async (params, changedParams) => {
        const change = { frame: countFrames(0.25), params: changedParams };
        const { left, right } = await renderEffect(type, params, input, { change });
        expect(measurePeak(joinSignals(left, right))).toBeLessThan(
          type === 'eq' ? MAX_PEAK : MAX_PEAK_WITHOUT_EQ,
        );
      }),
      { seed: 1, numRuns: 6 },
    );
  });

  it('renders the same frames every time', async () => {
    const first = await renderEffect(type, {}, input);
    const second = await renderEffect(type, {}, input);

    expect(measureDifferenceDb(first.left, second.left)).toBe(-Infinity);
  });

  it('has presets that are neither silent nor much louder than the input', async () => {
    for (const { params } of EFFECT_PRESETS[type]) {
      const gainDb =
        measureLevelDb((await renderEffect(type, params, input)).left) - measureLevelDb(input);

      expect(gainDb).toBeGreaterThan(-25);
      expect(gainDb).toBeLessThan(10);
    }
  });
});

describe('latency', () => {
  it.each([
    { type: 'limiter', params: {} },
    { type: 'saturation', params: {} },
    { type: 'tape', params: { speed: 3, wow: 0, flutter: 0, hiss: 0 } },
    { type: 'vinyl', params: { crackle: 0, noise: 0, wear: 0, warp: 0 } },
  ] as const)('of $type is compensated to the frame', async ({ type, params }) => {
    const { left } = await renderEffect(
      type,
      params,
      joinSignals(createSilence(0.01), createImpulse(0.01, 0.05)),
    );

    expect(left.indexOf(measurePeak(left))).toBe(countFrames(0.01));
  });
});

describe('tail', () => {
  it.each([
    { type: 'delay', params: { sync: 0, time: 4000, mix: 1 }, seconds: 4 },
    { type: 'space', params: { preDelay: 250, size: 1, mix: 1 }, seconds: 0.25 },
    { type: 'ambientReverb', params: { preDelay: 250, size: 1, mix: 1 }, seconds: 0.35 },
    { type: 'granular', params: { position: 2000, spray: 0, reverse: 0, mix: 1 }, seconds: 2 },
  ] as const)(
    'of $type outlasts the longest silence before its sound',
    async ({ type, params, seconds }) => {
      const input = joinSignals(createHits(0.05), createSilence(seconds + 0.1));

      const { left } = await renderEffect(type, params, input);

      expect(measurePeakDb(left, seconds, seconds + 0.1)).toBeGreaterThan(-40);
    },
  );
});

describe('time invariance', () => {
  // Dynamics processors measure levels in groups of 8 frames, so a shift changes them slightly.
  it.each([
    { type: 'eq', limitDb: -100 },
    { type: 'filter', limitDb: -100 },
    { type: 'saturation', limitDb: -100 },
    { type: 'delay', limitDb: -100 },
    { type: 'space', limitDb: -100 },
    { type: 'compressor', limitDb: -40 },
  ] as const)('gives $type the same output for a later input', async ({ type, limitDb }) => {
    const input = joinSignals(createHits(0.25), createSilence(0.25));
    const shift = new Float32Array(1237);

    const early = await renderEffect(type, {}, joinSignals(shift, input));
    const late = await renderEffect(type, {}, joinSignals(shift, shift, input));

    expect(measureDifferenceDb(early.left, late.left.subarray(shift.length))).toBeLessThan(limitDb);
  });
});
