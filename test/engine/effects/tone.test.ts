import {
  createEqResponse,
  createFilterResponse,
  EFFECT_PRESETS,
  getSyncIndex,
} from '@polyrow/project';

import { measureLargestError } from '../../support/instrument-rendering';
import {
  createImpulse,
  createNoise,
  createSilence,
  createTone,
  measurePeakDb,
  measureResponseDb,
} from './effect-signals';
import { renderEffect } from './render-effect';

const FREQUENCIES_HZ = [30, 62, 150, 320, 700, 1000, 1800, 3500, 8000, 14000, 19000];

/** The largest difference between a drawn curve and a measured one, above -60 dB. */
function measureCurveErrorDb(response: Float32Array, getDrawnDb: (hz: number) => number): number {
  const audibleHz = FREQUENCIES_HZ.filter((hz) => getDrawnDb(hz) > -60);
  return Math.max(
    ...audibleHz.map((hz) => Math.abs(measureResponseDb(response, hz) - getDrawnDb(hz))),
  );
}

describe('program EQ', () => {
  const extremeParams = {
    lowGain: -18,
    lowWidth: 0.1,
    lowMidGain: 18,
    lowMidWidth: 4,
    highShape: 1,
    highGain: 18,
    highFrequency: 18000,
  };

  it.each([...EFFECT_PRESETS.eq, { name: 'extreme settings', params: extremeParams }])(
    'is within 0.1 dB of its drawn curve with $name',
    async ({ params }) => {
      const { left } = await renderEffect('eq', { ...params, output: 0 }, createImpulse(0.3));

      expect(measureCurveErrorDb(left, createEqResponse(params))).toBeLessThan(0.1);
    },
  );

  it('filters a mono signal as it filters one channel of a stereo signal', async () => {
    const input = createNoise(0.1, 0.1);

    const mono = await renderEffect('eq', extremeParams, input);
    const stereo = await renderEffect('eq', extremeParams, input, {
      rightInput: createSilence(0.1),
    });

    expect(measurePeakDb(mono.left, 0, 0.1)).toBeGreaterThan(-20);
    expect(measureLargestError(mono.left, stereo.left)).toBeLessThan(1e-4);
  });

  it('passes the input unchanged with every band at 0 dB', async () => {
    const input = createTone(440, 0.1, -6);

    const { left } = await renderEffect(
      'eq',
      { lowGain: 0, lowMidGain: 0, highMidGain: 0, highGain: 0 },
      input,
    );

    expect(left).toEqual(input);
  });
});

describe('filter', () => {
  it.each(
    [0, 1, 2, 3].flatMap((mode) => [
      { mode, slope: 0, resonance: 0.8, mix: 1 },
      { mode, slope: 1, resonance: 0.3, mix: 0.7 },
    ]),
  )('is within 0.1 dB of its drawn curve with %j', async (params) => {
    const { left } = await renderEffect('filter', params, createImpulse(0.1));

    expect(measureCurveErrorDb(left, createFilterResponse(params))).toBeLessThan(0.1);
  });

  it('opens further for a louder input with a positive envelope', async () => {
    const measureGainDb = async (inputDb: number) => {
      const { left } = await renderEffect(
        'filter',
        { cutoff: 300, envelope: 1 },
        createTone(3000, 0.2, inputDb),
      );
      return measurePeakDb(left, 0.1, 0.2) - inputDb;
    };

    expect(await measureGainDb(-3)).toBeGreaterThan((await measureGainDb(-40)) + 40);
  });

  it('sweeps once per synced division', async () => {
    const params = { cutoff: 1000, resonance: 0, depth: 1, sync: getSyncIndex('1/4') };

    const { left } = await renderEffect('filter', params, createTone(2000, 1, -6), { bpm: 120 });

    const isOpen = [0.125, 0.375, 0.625, 0.875].map(
      (time) => measurePeakDb(left, time, time + 0.01) > -12,
    );
    expect(isOpen).toEqual([true, false, true, false]);
  });
});
