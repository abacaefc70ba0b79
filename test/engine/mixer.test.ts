import type { Project } from '@polyrow/project';

import {
  buildConstantSampler,
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildSampler,
  buildStep,
  type ProjectOptions,
  type TrackOptions,
} from '../support/engine-projects';
import {
  findFirstDifference,
  findOnsetFrames,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
} from '../support/engine-rendering';
import { createTestSample } from '../support/engine-samples';
import { createSine, measurePeak } from '../support/signal-analysis';

const steps = [buildStep(0)];

/** The tracks hold 0.5, 0.25 and so on. */
function buildMix(tracks: Partial<TrackOptions>[], options: Partial<ProjectOptions> = {}): Project {
  return buildProject({
    rows: 2,
    ...options,
    tracks: tracks.map((track, index) => ({
      instrument: buildConstantSampler(0.5 ** (index + 1)),
      steps,
      ...track,
    })),
  });
}

async function renderLevels(...parameters: Parameters<typeof buildMix>) {
  const { left, right } = await renderProject(buildMix(...parameters));
  return [left[ROW_FRAMES]!, right[ROW_FRAMES]!] as const;
}

test('a sample at unity passes the whole mixer unchanged', async () => {
  const audio = createSine(1000, 2 * ROW_FRAMES + 1000, 48000);

  const { left, right } = await renderProject(
    buildMix([{ instrument: buildSampler(createTestSample(audio)) }]),
  );

  expect(findFirstDifference(left, audio.subarray(0, left.length))).toBe(-1);
  expect(findFirstDifference(right, left)).toBe(-1);
});

test('track and master volume multiply', async () => {
  const [left] = await renderLevels([{ volumeDb: -6 }], { master: { fx: [], volumeDb: -14 } });

  expect(left).toBeCloseTo(0.05, 5);
});

test('the lowest volume is silence', async () => {
  expect(await renderLevels([{ volumeDb: -60 }, {}])).toEqual([0.25, 0.25]);
});

test.each([-1, -0.4, 0.7, 1])('pan %d keeps the power constant', async (pan) => {
  const [left, right] = await renderLevels([{ pan }]);

  expect(left ** 2 + right ** 2).toBeCloseTo(2 * 0.5 ** 2, 5);
  expect(Math.sign(right - left)).toBe(Math.sign(pan));
});

test('mute silences a track and its sends', async () => {
  expect(await renderLevels([{ muted: true, sendA: 1 }, {}])).toEqual([0.25, 0.25]);
});

test('solo silences the other tracks and leaves the returns audible', async () => {
  expect(await renderLevels([{}, { solo: true, sendB: 0.5 }])).toEqual([0.375, 0.375]);
});

test("sends follow the fader and pass their return's volume", async () => {
  const returns: Project['returns'] = [
    { fx: [], volumeDb: -20 },
    { fx: [], volumeDb: 0 },
  ];

  const [left] = await renderLevels([{ volumeDb: -20, sendA: 1, sendB: 0.5 }], { returns });

  expect(left).toBeCloseTo(0.05 * (1 + 0.1 + 0.5), 5);
});

test('a bypassed effect is bit-exact, latency included', () => {
  const fx = [buildEffect('limiter', { gain: 12 }, { bypass: true })];
  return runWithEngine(buildMix([{ fx }]), (engine) => {
    engine.playSong();

    expect(engine.renderAudio(ROW_FRAMES).left.every((value) => value === 0.5)).toBe(true);
  });
});

test("an instrument can bypass the track's effects, and still follows its fader", async () => {
  const instrument = { ...buildConstantSampler(0.5), bypassTrackEffects: true };
  const fx = [buildEffect('limiter', { ceiling: -24 })];

  const [left] = await renderLevels([{ instrument, fx, volumeDb: -20 }]);

  expect(left).toBeCloseTo(0.05, 5);
});

test('paths with different latencies arrive on the same frame', async () => {
  const instrument = buildImpulseSampler(0.1);
  const createLimiters = (length: number) => Array.from({ length }, () => buildEffect('limiter'));
  const project = buildMix(
    [
      { instrument, fx: createLimiters(3), sendA: 1 },
      { instrument, sendB: 1 },
      { instrument: { ...buildImpulseSampler(0.1), bypassTrackEffects: true } },
    ].map((track) => ({ ...track, steps: [buildStep(1)] })),
    { master: { fx: createLimiters(1), volumeDb: 0 } },
  );
  project.returns[0].fx = createLimiters(2);

  const { left } = await renderProject(project);

  expect(findOnsetFrames(left)).toEqual([ROW_FRAMES]);
  expect(left[ROW_FRAMES]).toBeCloseTo(0.5, 4);
});

test('a muted track still drives a sidechain', async () => {
  const settings = { threshold: -40, ratio: 20, makeup: 0, attack: 1 };
  const fx = [buildEffect('compressor', settings, { sidechainTrackId: 'track1' })];
  const key = buildSampler(createTestSample(createSine(1000, ROW_FRAMES, 48000)));

  const { left } = await renderProject(
    buildMix([{ fx }, { instrument: key, steps: [buildStep(1)], muted: true }]),
  );

  expect(left[ROW_FRAMES / 2]).toBeCloseTo(0.5, 3);
  expect(left[1.5 * ROW_FRAMES]).toBeLessThan(0.05);
});

test('a stored zone gain of 700 dB gives finite output and leaves the other tracks alone', async () => {
  const sample = createTestSample(new Float32Array(64).fill(1));
  const instrument = buildSampler(sample);
  instrument.state.zones[0]!.gainDb = 700;

  const { left } = await renderProject(buildMix([{ instrument, fx: [buildEffect('eq')] }, {}]));

  expect(Number.isFinite(measurePeak(left))).toBe(true);
  expect(left[ROW_FRAMES]).toBeCloseTo(0.25, 2);
});

test('an effect that makes noise of its own is silent until playback starts', () =>
  runWithEngine(buildMix([{ steps: [], fx: [buildEffect('vinyl')] }]), (engine) => {
    expect(measurePeak(engine.renderAudio(ROW_FRAMES).left)).toBe(0);

    engine.playSong();
    expect(measurePeak(engine.renderAudio(ROW_FRAMES).left)).toBeGreaterThan(1e-4);
  }));

test('plug-in slots and MIDI tracks without a host leave the rest playing', async () => {
  const levels = await renderLevels([{ kind: 'midi' }, { fx: [buildEffect('plugin')] }]);

  expect(levels).toEqual([0.25, 0.25]);
});
