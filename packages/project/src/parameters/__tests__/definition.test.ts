import fc from 'fast-check';

import {
  defineParameter,
  denormalizeParameterValue,
  formatParameterValue,
  MIXER_PARAMETERS,
  normalizeParameterValue,
} from '../..';

const cutoff = defineParameter('cutoff', 'Cutoff', [20, 20000], 1000, 'hz', 'exponential');

test.each(['linear', 'exponential', 'cubic'])('the %s curve is invertible', (curve) => {
  const definition = { ...cutoff, curve };
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (position) => {
      const value = denormalizeParameterValue(definition, position);
      expect(normalizeParameterValue(definition, value)).toBeCloseTo(position, 5);
    }),
    { seed: 1 },
  );
});

test.each([
  [cutoff, 1240, '1.2 kHz'],
  [MIXER_PARAMETERS.volumeDb, -3, '−3 dB'],
  [MIXER_PARAMETERS.volumeDb, 0.01, '0 dB'],
  [MIXER_PARAMETERS.sendA, 0.125, '13%'],
  [MIXER_PARAMETERS.pan, -0.5, 'L50'],
])('a value is shown in its unit (%#)', (definition, value, expectedText) => {
  expect(formatParameterValue(definition, value)).toBe(expectedText);
});
