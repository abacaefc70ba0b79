import { createSaturationCurve, EFFECT_CATALOG } from '@polyrow/project';

import {
  computeSpectrum,
  findSpectralPeak,
  measureDifferenceDb,
  measureLevelDb,
  measurePeak,
  removeTones,
} from '../../support/signal-analysis';
import {
  createImpulse,
  createSilence,
  createTone,
  joinSignals,
  measureComponentDb,
  measurePeakDb,
  measurePitchRangeCents,
  measureResponseDb,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

describe('saturation', () => {
  const curves = (EFFECT_CATALOG.saturation.parameters[0]?.options ?? []).map((name, curve) => ({
    name,
    curve,
  }));

  it.each(curves)('makes the harmonics of its drawn $name curve', async ({ curve }) => {
    const params = { curve, drive: 18, mix: 0.8, output: -2 };
    const input = createTone(200, 0.6, -6);
    const drawn = input.map(createSaturationCurve(params));

    const { left } = await renderEffect('saturation', params, input);

    for (const hz of [200, 400, 600, 800, 1000]) {
      const [measuredDb, drawnDb] = [left, drawn].map((signal) =>
        Math.max(measureComponentDb(signal, hz, 0.25), -80),
      );
      expect(measuredDb).toBeCloseTo(drawnDb ?? NaN, 0);
    }
  });

  it.each(curves)(
    'keeps audible aliases of a 2.5 kHz tone under -60 dBFS with the $name curve',
    async ({ curve }) => {
      const hz = 2489;
      const harmonicsHz = [0, 1, 2, 3, 4, 5, 6, 7].map((harmonic) => harmonic * hz);

      const { left } = await renderEffect(
        'saturation',
        { curve, drive: 18 },
        createTone(hz, 0.6, -6),
      );

      const aliases = removeTones(
        computeSpectrum(sliceSeconds(left, 0.25, 0.6), SAMPLE_RATE),
        harmonicsHz,
      );
      expect(findSpectralPeak(aliases, 20, 18000).levelDb).toBeLessThan(-60);
    },
  );

  it('is flat within 0.3 dB up to 16 kHz while it does not saturate', async () => {
    const { left } = await renderEffect(
      'saturation',
      { curve: 2, drive: 0 },
      joinSignals(createSilence(0.01), createImpulse(0.01)),
    );

    for (const hz of [100, 5000, 10000, 16000])
      expect(Math.abs(measureResponseDb(left, hz))).toBeLessThan(0.3);
  });

  it('keeps the channels independent when a mono input turns stereo', async () => {
    const monoPart = createTone(330, 0.05, -6);
    const leftInput = joinSignals(monoPart, createTone(500, 0.05, -6));
    const rightInput = joinSignals(monoPart, createTone(700, 0.05, -6));

    const stereo = await renderEffect('saturation', {}, leftInput, { rightInput });
    const rightAlone = await renderEffect('saturation', {}, rightInput);

    expect(measurePeak(stereo.right)).toBeGreaterThan(0.1);
    expect(stereo.right).toEqual(rightAlone.left);
  });

  it.each([0, 12, 36])('keeps a -12 dB tone within 3 dB at a drive of %d dB', async (drive) => {
    const { left } = await renderEffect('saturation', { drive }, createTone(200, 0.1, -12));

    expect(Math.abs(measureRmsDb(left, 0, 0.1) + 15)).toBeLessThan(3);
  });
});

describe('tape', () => {
  const clean = { drive: 0, bump: 0, wow: 0, flutter: 0, hiss: 0 };

  it('adds the third harmonic when driven', async () => {
    const { left } = await renderEffect('tape', { ...clean, drive: 18 }, createTone(300, 0.3, -6));

    expect(measureComponentDb(left, 900, 0.1)).toBeGreaterThan(-30);
  });

  it('raises the bass at 90 Hz by the head bump at 15 ips', async () => {
    const { left } = await renderEffect(
      'tape',
      { ...clean, speed: 2, bump: 5 },
      createTone(90, 0.4, -30),
    );

    expect(measurePeakDb(left, 0.3, 0.4)).toBeCloseTo(-25, 0);
  });

  it('loses treble at a low speed', async () => {
    const { left } = await renderEffect(
      'tape',
      { ...clean, speed: 0 },
      createTone(14000, 0.1, -30),
    );

    expect(measurePeakDb(left, 0.05, 0.1)).toBeLessThan(-42);
  });

  it.each(['wow', 'flutter'])('bends the pitch with %s', async (parameterId) => {
    const { left } = await renderEffect(
      'tape',
      { ...clean, [parameterId]: 1 },
      createTone(1000, 1.2, -20),
    );

    expect(measurePitchRangeCents(sliceSeconds(left, 0.2, 1.2))).toBeGreaterThan(12);
  });

  it('hisses between notes', async () => {
    const { left } = await renderEffect('tape', { hiss: 1 }, createSilence(0.2));

    expect(measureRmsDb(left, 0.1, 0.2)).toBeGreaterThan(-50);
  });
});

describe('vinyl', () => {
  const clean = { crackle: 0, noise: 0, wear: 0, warp: 0 };

  it('crackles in sparse ticks', async () => {
    const { left } = await renderEffect('vinyl', { ...clean, crackle: 0.6 }, createSilence(1));

    expect(measurePeakDb(left, 0, 1) - measureLevelDb(left)).toBeGreaterThan(25);
  });

  it('loses treble with wear', async () => {
    const { left } = await renderEffect(
      'vinyl',
      { ...clean, wear: 1 },
      createTone(10000, 0.1, -20),
    );

    expect(measurePeakDb(left, 0.05, 0.1)).toBeLessThan(-38);
  });

  it('bends the pitch with warp', async () => {
    const { left } = await renderEffect('vinyl', { ...clean, warp: 1 }, createTone(1000, 2, -20));

    expect(measurePitchRangeCents(sliceSeconds(left, 0.2, 2))).toBeGreaterThan(20);
  });
});

describe('lo-fi', () => {
  const clean = { bits: 16, rate: 48000, antiAlias: 0, highCut: 20000 };

  it('rounds to the levels of its bit depth', async () => {
    const { left } = await renderEffect('lofi', { ...clean, bits: 3 }, createTone(100, 0.02, -1));

    expect(measurePeak(left)).toBe(1);
    expect(left.every((value) => Number.isInteger(4 * value))).toBe(true);
  });

  it('mirrors a tone at its sample rate', async () => {
    const { left } = await renderEffect(
      'lofi',
      { ...clean, rate: 7000 },
      createTone(5000, 0.2, -6),
    );

    expect(findSpectralPeak(computeSpectrum(left, SAMPLE_RATE)).hz).toBeCloseTo(2000, -1);
  });

  it('suppresses the mirrored tone when smoothed', async () => {
    const { left } = await renderEffect(
      'lofi',
      { ...clean, rate: 7000, antiAlias: 1 },
      createTone(5000, 0.2, -6),
    );

    expect(measureComponentDb(left, 2000, 0)).toBeLessThan(-18);
  });

  it('is clean at its highest settings', async () => {
    const input = createTone(1000, 0.1, -6);

    expect(
      measureDifferenceDb(input, (await renderEffect('lofi', clean, input)).left),
    ).toBeLessThan(-85);
  });
});
