import { getSyncIndex, SYNC_DIVISIONS } from '@polyrow/project';

import {
  countFrames,
  createImpulse,
  createSilence,
  createTone,
  joinSignals,
  measurePeakDb,
  measureResponseDb,
  sliceSeconds,
} from './effect-signals';
import { renderEffect } from './render-effect';

const FREE_ECHOES = { sync: getSyncIndex('Off'), time: 100, mix: 1 };

function findFirstSoundFrame(signal: Float32Array): number {
  return signal.findIndex((value) => value !== 0);
}

describe('delay', () => {
  it.each([5, 123.4, 1000])('echoes after %d ms, to the frame', async (time) => {
    const { left } = await renderEffect('delay', { ...FREE_ECHOES, time }, createImpulse(1.01));

    expect(findFirstSoundFrame(left)).toBe(countFrames(time / 1000));
    expect(left[countFrames(time / 1000)]).toBe(0.5);
  });

  it.each(SYNC_DIVISIONS.slice(1, getSyncIndex('1 bar') + 1))(
    'echoes after $label at 174 BPM, to the frame',
    async ({ label, beats }) => {
      const seconds = (beats * 60) / 174;

      const { left } = await renderEffect(
        'delay',
        { sync: getSyncIndex(label), mix: 1 },
        createImpulse(seconds + 0.01),
        { bpm: 174 },
      );

      expect(findFirstSoundFrame(left)).toBe(countFrames(seconds));
    },
  );

  it('halves a synced time that is longer than 4 seconds', async () => {
    const { left } = await renderEffect(
      'delay',
      { sync: getSyncIndex('1 bar'), mix: 1 },
      createImpulse(2.5),
      { bpm: 50 },
    );

    expect(findFirstSoundFrame(left)).toBe(countFrames(2.4));
  });

  it('scales each repeat by the feedback', async () => {
    const { left } = await renderEffect(
      'delay',
      { ...FREE_ECHOES, feedback: 0.5 },
      createImpulse(0.4),
    );

    expect(measureResponseDb(sliceSeconds(left, 0.3, 0.4), 1000)).toBeCloseTo(-12, 0);
  });

  it('filters the repeats', async () => {
    const params = { ...FREE_ECHOES, feedback: 0.9, lowCut: 500, highCut: 2000 };

    const repeat = sliceSeconds(
      (await renderEffect('delay', params, createImpulse(0.3))).left,
      0.2,
      0.3,
    );

    expect(measureResponseDb(repeat, 1000)).toBeGreaterThan(-3);
    expect(measureResponseDb(repeat, 100)).toBeLessThan(-24);
    expect(measureResponseDb(repeat, 10000)).toBeLessThan(-24);
  });

  it('alternates sides in ping-pong mode', async () => {
    const { left, right } = await renderEffect(
      'delay',
      { ...FREE_ECHOES, pingPong: 1 },
      createImpulse(0.4),
    );

    const listEchoes = (signal: Float32Array) =>
      [0.1, 0.2, 0.3].map((time) => measurePeakDb(signal, time, time + 0.05) > -60);
    expect(listEchoes(left)).toEqual([true, false, true]);
    expect(listEchoes(right)).toEqual([false, true, false]);
  });

  it('ducks the echoes only while the input sounds', async () => {
    const input = joinSignals(createTone(1000, 1.2, -6), createSilence(1));

    const { left } = await renderEffect(
      'delay',
      { ...FREE_ECHOES, time: 1000, feedback: 0, duck: 1 },
      input,
    );

    expect(measurePeakDb(left, 1.05, 1.15)).toBeLessThan(-24);
    expect(measurePeakDb(left, 2.1, 2.2)).toBeGreaterThan(-7);
  });
});
