import { measureDifferenceDb } from '../../support/signal-analysis';
import {
  countFrames,
  createImpulse,
  createNoise,
  createTone,
  measurePitchRangeCents,
  measureResponseDb,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

describe('chorus', () => {
  it('delays its copy by the delay time', async () => {
    const { left } = await renderEffect(
      'chorus',
      { depth: 0, delay: 10, mix: 1 },
      createImpulse(0.02),
    );

    expect(left[countFrames(0.01)]).toBeCloseTo(0.5, 3);
  });

  it('detunes its copy', async () => {
    const { left } = await renderEffect('chorus', { rate: 1, mix: 1 }, createTone(1000, 1.1, -6));

    expect(measurePitchRangeCents(sliceSeconds(left, 0.1, 1.1))).toBeCloseTo(25, -1);
  });

  it.each([0, 1])('widens a mono input in mode %d', async (mode) => {
    const { left, right } = await renderEffect('chorus', { mode }, createNoise(0.5, 0.5));

    expect(measureDifferenceDb(left, right)).toBeGreaterThan(-6);
  });
});

describe('phaser', () => {
  it.each([4, 8, 12])('cuts one notch per two of its %d stages', async (stageCount) => {
    const params = { stages: stageCount / 4 - 1, depth: 0, feedback: 0, center: 500 };
    // A notch lies where the stages turn the phase by an odd multiple of 180 degrees.
    const notchesHz = Array.from(
      { length: stageCount / 2 },
      (_, index) => 500 * Math.tan(((2 * index + 1) * Math.PI) / (2 * stageCount)),
    );

    const { left } = await renderEffect('phaser', params, createImpulse(0.1));

    expect(measureResponseDb(left, 500)).toBeCloseTo(3, 1);
    for (const hz of notchesHz) expect(measureResponseDb(left, hz)).toBeLessThan(-25);
  });

  it('sweeps both channels together without spread', async () => {
    const input = createNoise(0.1, 0.5);

    const { left, right } = await renderEffect('phaser', { spread: 0 }, input);

    expect(measureDifferenceDb(input, left)).toBeGreaterThan(-12);
    expect(left).toEqual(right);
  });
});
