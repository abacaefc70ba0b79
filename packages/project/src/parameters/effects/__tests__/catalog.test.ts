import { BUILT_IN_EFFECT_TYPES } from '../../../model';
import { constrainParameterValue } from '../../definition';
import { EFFECT_CATALOG, EFFECT_PRESETS, getEffectValue } from '..';

describe.each(BUILT_IN_EFFECT_TYPES)('%s', (type) => {
  const { parameters, shortName } = EFFECT_CATALOG[type];

  it('has a short name that fits a tile', () => {
    expect(shortName.length).toBeLessThanOrEqual(8);
  });

  it('has unique parameter ids', () => {
    expect(new Set(parameters.map(({ id }) => id)).size).toBe(parameters.length);
  });

  it('has defaults in range', () => {
    for (const definition of parameters) {
      expect(constrainParameterValue(definition, definition.defaultValue)).toBe(
        definition.defaultValue,
      );
    }
  });

  it('has at least 4 presets with different names', () => {
    expect(new Set(EFFECT_PRESETS[type].map(({ name }) => name)).size).toBeGreaterThanOrEqual(4);
  });

  it('has presets that set only its parameters, in range', () => {
    for (const { params } of EFFECT_PRESETS[type]) {
      for (const [id, value] of Object.entries(params))
        expect(getEffectValue(type, params, id)).toBe(value);
    }
  });
});

describe('getEffectValue', () => {
  it('names an unknown parameter in its error', () => {
    expect(() => getEffectValue('delay', {}, 'ratio')).toThrow('"delay" has no parameter "ratio"');
  });
});
