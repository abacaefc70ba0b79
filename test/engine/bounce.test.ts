import type { BounceRequest } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import {
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildStep,
  buildSynth,
  PATTERN_ID,
  type TrackOptions,
} from '../support/engine-projects';
import {
  findFirstDifference,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
} from '../support/engine-rendering';
import { convertGainToDb, measurePeak, subtractSignals } from '../support/signal-analysis';

const LOOP_FRAMES = 16 * ROW_FRAMES;

const track: TrackOptions = {
  instrument: buildSynth(),
  steps: [buildStep(0, { durationRows: 2 }), buildStep(14, { notes: [67], durationRows: 3 })],
  fx: [buildEffect('delay', { feedback: 0.5 }), buildEffect('limiter')],
};

function bounceTrack(project: Project, tail: BounceRequest['tail'], sampleRate?: number) {
  const request = { trackId: 'track0', patternId: PATTERN_ID, tail, path: 'bounce.wav' };
  return runWithEngine(
    project,
    async (engine) => {
      await engine.bounceTrack(request);
      return engine.readAudio(request.path).left;
    },
    { sampleRate },
  );
}

test.each(['wrap', 'cut'] as const)(
  '16 rows at 174 BPM and 44.1 kHz are 60,828 frames with the tail set to %s',
  async (tail) => {
    const bounced = await bounceTrack(buildProject({ bpm: 174, tracks: [track] }), tail, 44100);

    expect(measurePeak(bounced)).toBeGreaterThan(0.05);
    expect(bounced).toHaveLength(60828);
  },
);

test("a cut bounce equals the source's first pass", async () => {
  const project = buildProject({ tracks: [track], repeats: 2 });
  const source = (await renderProject(project)).left.subarray(0, LOOP_FRAMES);

  expect(measurePeak(source)).toBeGreaterThan(0.05);
  expect(findFirstDifference(await bounceTrack(project, 'cut'), source)).toBe(-1);
});

test("a wrapped bounce equals the source's settled loop", async () => {
  const project = buildProject({ tracks: [track], repeats: 8 });
  const source = (await renderProject(project)).left.subarray(6 * LOOP_FRAMES, 7 * LOOP_FRAMES);

  const bounced = await bounceTrack(project, 'wrap');

  expect(measurePeak(source)).toBeGreaterThan(0.05);
  expect(convertGainToDb(measurePeak(subtractSignals(bounced, source)))).toBeLessThan(-80);
});

test("a bounce has the track's length, not the pattern's", async () => {
  const project = buildProject({ tracks: [{ ...track, lengthRows: 20 }] });

  expect(await bounceTrack(project, 'cut')).toHaveLength(20 * ROW_FRAMES);
});

test('a bounce ignores volume, pan, mute, the master and the other tracks', async () => {
  const steps = [buildStep(0)];
  const project = buildProject({
    tracks: [
      { instrument: buildImpulseSampler(0.5), steps, volumeDb: -20, pan: 1, muted: true },
      { instrument: buildImpulseSampler(0.25), steps, solo: true },
    ],
    master: { fx: [buildEffect('limiter', { ceiling: -24 })], volumeDb: -6 },
  });

  expect((await bounceTrack(project, 'cut'))[0]).toBe(0.5);
});

test('both tail choices make the same random draws', async () => {
  const steps = Array.from({ length: 16 }, (_, row) => buildStep(row, {}, { CHNC: 128 }));
  const project = buildProject({ tracks: [{ instrument: buildImpulseSampler(), steps }] });

  const cut = await bounceTrack(project, 'cut');

  expect(measurePeak(cut)).toBe(0.5);
  expect(findFirstDifference(await bounceTrack(project, 'wrap'), cut)).toBe(-1);
});
