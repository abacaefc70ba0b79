import type { PlaybackStatus } from '@polyrow/contracts';
import { createSection } from '@polyrow/project';

import { matchNumbers } from '../support/engine-matchers';
import {
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildSineSampler,
  buildStep,
  PATTERN_ID,
} from '../support/engine-projects';
import { ROW_FRAMES, runWithEngine } from '../support/engine-rendering';

const steps = [buildStep(0)];
const impulseProject = buildProject({
  rows: 4,
  tracks: [
    { instrument: buildImpulseSampler(0.5), steps, pan: -1, lengthRows: 3 },
    { instrument: buildImpulseSampler(0.25), steps, sendB: 0.5 },
  ],
  arrangement: [
    createSection({ id: 'first', name: 'First', patternId: PATTERN_ID }),
    createSection({ id: 'second', name: 'Second', patternId: PATTERN_ID, repeats: 2 }),
  ],
});

test('the position names the section, the repeat and every row', () =>
  runWithEngine(impulseProject, (engine) => {
    engine.playSong();
    engine.renderFrames(9.5 * ROW_FRAMES);

    expect(engine.readStatus()).toMatchObject({
      isPlaying: true,
      sectionId: 'second',
      patternId: PATTERN_ID,
      repeatIndex: 1,
      patternRow: 1,
      sectionRowPosition: expect.closeTo(5.5, 1),
      rowsPerSecond: 8,
      songSeconds: expect.closeTo(9.5 / 8, 2),
      trackRows: [2, 1],
    });
  }));

test("the position allows for the effects' latency", () => {
  const fx = Array.from({ length: 8 }, () => buildEffect('limiter'));
  return runWithEngine({ ...impulseProject, master: { fx, volumeDb: 0 } }, (engine) => {
    engine.playSong();
    engine.renderFrames(ROW_FRAMES + 200);

    expect(engine.readStatus().patternRow).toBe(0);
  });
});

test('the meters hold a single-frame peak until it is read', () =>
  runWithEngine(impulseProject, (engine) => {
    engine.playSong();
    for (let count = 0; count < 10; count++) engine.renderFrames(128);

    expect(engine.readStatus()).toMatchObject({
      trackPeaks: [matchNumbers([0.5 * Math.SQRT2, 0]), [0.25, 0.25]],
      returnPeaks: [
        [0, 0],
        [0.125, 0.125],
      ],
      masterPeak: matchNumbers([0.5 * Math.SQRT2 + 0.375, 0.375]),
    });
    engine.renderFrames(128);
    expect(engine.readStatus().masterPeak).toEqual([0, 0]);
  }));

describe('the probe', () => {
  const limiter = buildEffect('limiter', { ceiling: -12 });
  const project = buildProject({
    tracks: [{ instrument: buildSineSampler(1000), steps, fx: [limiter], volumeDb: -20 }],
  });

  const readProbedStatus = () =>
    runWithEngine(project, (engine) => {
      engine.setProbe({ kind: 'track', trackId: 'track0' });
      engine.playSong();
      engine.renderFrames(2 * ROW_FRAMES);
      return engine.readStatus();
    });

  test('shows the waveform after the effects and before the fader', async () => {
    const { scope } = await readProbedStatus();

    expect(scope).toHaveLength(1024);
    expect(Math.max(...scope)).toBeCloseTo(0.25, 2);
  });

  test('shows a tone in its band at its level', async () => {
    const { spectrumDb } = await readProbedStatus();

    const toneBand = Math.floor((64 * Math.log(1000 / 20)) / Math.log(1000));
    expect(spectrumDb.indexOf(Math.max(...spectrumDb))).toBe(toneBand);
    expect(Math.abs(spectrumDb[toneBand]! + 12)).toBeLessThan(1.5);
  });

  test("shows each effect's gain reduction", async () => {
    const { gainReductionsDb } = await readProbedStatus();

    expect(gainReductionsDb).toEqual({ [limiter.id]: expect.closeTo(6, 0) });
  });
});

describe('a listener', () => {
  afterEach(() => jest.useRealTimers());

  test('gets reports while playing, one when idle, and then none', () =>
    runWithEngine(impulseProject, (engine) => {
      jest.useFakeTimers();
      const reports: PlaybackStatus[] = [];
      engine.subscribeToStatus((status) => reports.push(status));
      const advanceFrame = () => {
        engine.renderFrames(768);
        jest.advanceTimersByTime(16);
      };
      engine.playSong();
      advanceFrame();
      advanceFrame();
      engine.stopPlayback();
      for (let count = 0; count < 5; count++) advanceFrame();
      jest.useRealTimers();

      expect(reports.map((status) => status.isPlaying)).toEqual([true, true, false]);
    }));

  test('gets no more reports once a noise effect has fallen silent after Stop', () => {
    const master = { fx: [buildEffect('vinyl')], volumeDb: 0 };
    return runWithEngine({ ...impulseProject, master }, (engine) => {
      jest.useFakeTimers();
      engine.subscribeToStatus(() => {});
      engine.playSong();
      engine.renderFrames(ROW_FRAMES);
      engine.stopPlayback();
      engine.renderFrames(6 * 48000);
      jest.advanceTimersByTime(16);

      expect(jest.getTimerCount()).toBe(0);
    });
  });
});

test('a call after dispose throws', () =>
  runWithEngine(impulseProject, (engine) => {
    engine.dispose();

    expect(() => engine.stopPlayback()).toThrow('disposed');
  }));
