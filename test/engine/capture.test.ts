import type { ChannelRef } from '@polyrow/project';

import {
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildStep,
  PATTERN_ID,
} from '../support/engine-projects';
import { findOnsetFrames, ROW_FRAMES, runWithEngine } from '../support/engine-rendering';

const CAPTURE_PATH = 'capture.wav';
const LOOP = { source: { kind: 'pattern', patternId: PATTERN_ID } } as const;

const project = buildProject({
  tracks: [
    { instrument: buildImpulseSampler(0.5), steps: [buildStep(0)], sendA: 0.5 },
    { instrument: buildImpulseSampler(0.125), steps: [buildStep(0)] },
  ],
});

test.each<[ChannelRef, number]>([
  [{ kind: 'track', trackId: 'track1' }, 0.125],
  [{ kind: 'return', returnIndex: 0 }, 0.25],
  [{ kind: 'master' }, 0.875],
])('%j is recorded without the metronome', (channel, expectedPeak) =>
  runWithEngine(project, async (engine) => {
    const capturing = engine.captureChannel({ channel, path: CAPTURE_PATH, isBarAligned: false });
    engine.setMetronomeEnabled(true);
    engine.playSong();
    engine.renderFrames(12800);
    engine.stopCapture();

    expect(await capturing).toMatchObject({ frameCount: 12800, peak: expectedPeak });
    expect(findOnsetFrames(engine.readAudio(CAPTURE_PATH).left)).toEqual([0]);
  }),
);

test('a bar-aligned capture runs from bar line to bar line, whatever the latency', () => {
  const master = { fx: [buildEffect('limiter')], volumeDb: 0 };
  return runWithEngine({ ...project, master }, async (engine) => {
    engine.playSong(LOOP);
    engine.renderFrames(3 * ROW_FRAMES);
    const channel = { kind: 'master' } as const;
    const capturing = engine.captureChannel({ channel, path: CAPTURE_PATH, isBarAligned: true });
    engine.renderFrames(32 * ROW_FRAMES);
    engine.stopCapture();
    engine.renderFrames(16 * ROW_FRAMES);

    expect((await capturing).frameCount).toBe(32 * ROW_FRAMES);
    expect(findOnsetFrames(engine.readAudio(CAPTURE_PATH).left)).toEqual([0, 16 * ROW_FRAMES]);
  });
});

test('a capture ends when the engine is disposed', () =>
  runWithEngine(project, async (engine) => {
    const channel = { kind: 'master' } as const;
    const capturing = engine.captureChannel({ channel, path: CAPTURE_PATH, isBarAligned: true });
    engine.playSong(LOOP);
    engine.renderFrames(1280);
    engine.dispose();

    expect((await capturing).frameCount).toBe(1280);
  }));

test('a bar-aligned capture that is requested while stopped starts with the first note', () =>
  runWithEngine(project, async (engine) => {
    const channel = { kind: 'master' } as const;
    const capturing = engine.captureChannel({ channel, path: CAPTURE_PATH, isBarAligned: true });
    engine.renderFrames(1280);
    engine.playSong(LOOP);
    engine.renderFrames(8 * ROW_FRAMES);
    engine.stopCapture();
    engine.renderFrames(16 * ROW_FRAMES);

    expect((await capturing).frameCount).toBe(16 * ROW_FRAMES);
    expect(findOnsetFrames(engine.readAudio(CAPTURE_PATH).left)).toEqual([0]);
  }));
