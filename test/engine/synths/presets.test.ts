import { constrainParameterValue, listSynthParameters, SYNTH_PRESETS } from '@polyrow/project';

import { measureChordPeak, measureNoteLevelDb } from './preset-levels';
import { SYNTH_CASES } from './synth-cases';

const NOMINAL_LEVEL_DB = -20;
const LEVEL_TOLERANCE_DB = 5;

test('every preset has its own name', () => {
  expect(new Set(SYNTH_PRESETS.map(({ name }) => name)).size).toBe(SYNTH_PRESETS.length);
});

test.each(SYNTH_CASES)('$engine has at least 12 presets', ({ engine }) => {
  expect(SYNTH_PRESETS.filter(({ state }) => state.engine === engine).length).toBeGreaterThan(11);
});

describe.each(SYNTH_PRESETS)('$name', (preset) => {
  test('sets only parameters of its engine, within their ranges', () => {
    const { params } = preset.state;
    const validEntries = listSynthParameters(preset.state)
      .filter(({ id }) => id in params)
      .map((parameter) => [
        parameter.id,
        constrainParameterValue(parameter, params[parameter.id]!),
      ]);
    expect(params).toEqual(Object.fromEntries(validEntries));
  });

  test('is as loud as the other presets', async () => {
    const levelDb = await measureNoteLevelDb(preset);
    expect(Math.abs(levelDb - NOMINAL_LEVEL_DB)).toBeLessThan(LEVEL_TOLERANCE_DB);
  });

  test('does not clip on a 6-note chord', async () => {
    expect(await measureChordPeak(preset)).toBeLessThan(1);
  });
});
