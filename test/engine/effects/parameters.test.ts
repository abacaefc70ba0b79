import {
  BUILT_IN_EFFECT_TYPES,
  denormalizeParameterValue,
  EFFECT_CATALOG,
  normalizeParameterValue,
  type BuiltInEffectType,
  type ParameterDefinition,
  type ParameterValues,
} from '@polyrow/project';

import { measureDifferenceDb, measureLevelDb, measurePeak } from '../../support/signal-analysis';
import { countFrames, createHits, createTone, sliceSeconds } from './effect-signals';
import { renderEffect } from './render-effect';

/** Settings under which no parameter is switched off by another. */
const ACTIVE_PARAMS: Partial<Record<BuiltInEffectType, ParameterValues>> = {
  limiter: { gain: 12 },
  gate: { threshold: -16, hold: 0, release: 20 },
  filter: { depth: 0.3, sync: 0 },
  delay: { sync: 0, time: 60 },
  ambientReverb: { size: 0, preDelay: 0 },
};

const PARAMETER_CASES = BUILT_IN_EFFECT_TYPES.flatMap((type) =>
  EFFECT_CATALOG[type].parameters.map((definition) => ({ type, id: definition.id, definition })),
);

/** The end of the range that is further from the parameter's value in params. */
function getDistantValue(definition: ParameterDefinition, params: ParameterValues): number {
  const position = normalizeParameterValue(
    definition,
    params[definition.id] ?? definition.defaultValue,
  );
  return denormalizeParameterValue(definition, position < 0.5 ? 1 : 0);
}

/** The largest second difference: tiny for a low sine, and as large as any jump in it. */
function measureRoughness(signal: Float32Array): number {
  return measurePeak(
    signal
      .subarray(2)
      .map((value, frame) => value - 2 * (signal[frame + 1] ?? 0) + (signal[frame] ?? 0)),
  );
}

const HITS = createHits(0.4);

describe.each(BUILT_IN_EFFECT_TYPES.filter((type) => type !== 'limiter'))(
  '%s at its defaults',
  (type) => {
    it('is audible, at about the loudness of its input', async () => {
      const input = createHits(0.75, 0.4);

      const { left } = await renderEffect(type, {}, input);

      expect(measureDifferenceDb(input, left)).toBeGreaterThan(-30);
      // The filter removes most of the power of white noise.
      expect(Math.abs(measureLevelDb(left) - measureLevelDb(input))).toBeLessThan(
        type === 'filter' ? 14 : 8,
      );
    });
  },
);

describe.each(PARAMETER_CASES)('$type $id', ({ type, id, definition }) => {
  const params = ACTIVE_PARAMS[type] ?? {};
  const changedParams = { [id]: getDistantValue(definition, params) };

  it('changes the sound', async () => {
    const original = await renderEffect(type, params, HITS);
    const changed = await renderEffect(type, { ...params, ...changedParams }, HITS);

    const differenceDb = Math.max(
      measureDifferenceDb(original.left, changed.left),
      measureDifferenceDb(original.right, changed.right),
    );
    expect(differenceDb).toBeGreaterThan(-50);
  });

  it('does not click when it jumps under a low sine', async () => {
    const input = createTone(110, 0.4, -12);
    const quietParams = { ...params, ...(type === 'vinyl' && { crackle: 0 }) };
    const change = { frame: countFrames(0.3), params: changedParams };

    const { left } = await renderEffect(type, quietParams, input, { change });
    const settled = await renderEffect(type, { ...quietParams, ...changedParams }, input);

    const steadyRoughness = Math.max(
      measureRoughness(sliceSeconds(left, 0.2, 0.29)),
      measureRoughness(sliceSeconds(settled.left, 0.2, 0.39)),
    );
    expect(measureRoughness(sliceSeconds(left, 0.29, 0.39))).toBeLessThan(
      2 * steadyRoughness + 0.005,
    );
  });
});
