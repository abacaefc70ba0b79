import { createPattern, createSection, type Groove } from '@polyrow/project';

import {
  buildImpulseSampler,
  buildProject,
  buildStep,
  buildSteps,
  PATTERN_ID,
  type ProjectOptions,
  type TrackOptions,
} from '../support/engine-projects';
import {
  findFirstDifference,
  findOnsetFrames,
  joinSignals,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
} from '../support/engine-rendering';
import { buildBusyProject } from '../support/engine-songs';
import { measurePeak } from '../support/signal-analysis';

const instrument = buildImpulseSampler();

async function renderOnsets(track: Partial<TrackOptions>, options: Partial<ProjectOptions> = {}) {
  const project = buildProject({ ...options, tracks: [{ instrument, ...track }] });
  return findOnsetFrames((await renderProject(project)).left);
}

function buildGroove(offsets: number[], velocityScale = 1): Groove {
  const entries = offsets.map((offsetRows) => ({ offsetRows, velocityScale }));
  return { id: 'groove', name: 'Groove', entries };
}

test.each([44100, 48000])('no onset drifts in 6 minutes at 174 BPM and %d Hz', (sampleRate) => {
  const project = buildProject({
    bpm: 174,
    rows: 1,
    tracks: [{ instrument: buildImpulseSampler(0.5, sampleRate), steps: [buildStep(0)] }],
  });
  const rowFrames = (sampleRate * 60) / 174 / 4;
  const minuteFrames = 60 * sampleRate;
  return runWithEngine(
    project,
    (engine) => {
      engine.playSong({ source: { kind: 'pattern', patternId: PATTERN_ID } });
      const onsetFrames = [0, 1, 2, 3, 4, 5].flatMap((minute) =>
        findOnsetFrames(engine.renderFrames(minuteFrames)).map(
          (index) => minute * minuteFrames + index / 2,
        ),
      );

      expect(onsetFrames).toHaveLength(6 * 174 * 4);
      const errors = onsetFrames.map((frame, row) => Math.abs(frame - row * rowFrames));
      expect(Math.max(...errors)).toBeLessThanOrEqual(0.5);
    },
    { sampleRate },
  );
});

test('buffers of 64, 128, 441 and 1,024 frames give identical output', async () => {
  const frameCount = 48000;
  const project = buildBusyProject();
  const renderInBuffers = (bufferFrames: number) =>
    runWithEngine(project, (engine) => {
      engine.playSong();
      const length = Math.ceil(frameCount / bufferFrames);
      const buffers = Array.from({ length }, () => engine.renderFrames(bufferFrames));
      return joinSignals(...buffers).subarray(0, 2 * frameCount);
    });
  const reference = await renderInBuffers(128);

  expect(measurePeak(reference)).toBeGreaterThan(0.1);
  for (const bufferFrames of [64, 441, 1024]) {
    expect(findFirstDifference(await renderInBuffers(bufferFrames), reference)).toBe(-1);
  }
});

test('swing 50 at 120 BPM puts row 1 at 156.25 ms and row 2 at 250 ms', async () => {
  const onsets = await renderOnsets({ steps: buildSteps([0, 1, 2]) }, { swingPct: 50 });

  expect(onsets.map((frame) => frame / 48)).toEqual([0, 156.25, 250]);
});

test("swing counts rows from the section's start, not the track's", async () => {
  const onsets = await renderOnsets(
    { steps: [buildStep(0)], lengthRows: 3 },
    { swingPct: 50, rows: 8 },
  );

  expect(onsets).toEqual([0, 3.25 * ROW_FRAMES, 6 * ROW_FRAMES]);
});

test("a track's phase runs on through repeats and resets in the next section", async () => {
  const arrangement = [
    createSection({ id: 'first', name: 'First', patternId: PATTERN_ID, repeats: 3 }),
    createSection({ id: 'second', name: 'Second', patternId: PATTERN_ID }),
  ];
  const project = buildProject({ rows: 64, arrangement, tracks: [{ instrument, lengthRows: 12 }] });

  await runWithEngine(project, (engine) => {
    engine.playSong();
    const startRows = [0, 1, 2, 3].map(() => {
      engine.renderFrames(ROW_FRAMES / 2);
      const [row] = engine.readStatus().trackRows;
      engine.renderFrames(63.5 * ROW_FRAMES);
      return row;
    });

    expect(startRows).toEqual([0, 4, 8, 0]);
  });
});

test('a groove replaces swing and can start a row early, also across a repeat', async () => {
  const onsets = await renderOnsets(
    { steps: buildSteps([0, 1]), grooveId: 'groove' },
    { swingPct: 75, rows: 2, repeats: 2, grooves: [buildGroove([-0.25, 0.125])] },
  );

  expect(onsets.map((frame) => frame / ROW_FRAMES)).toEqual([0, 1.125, 1.75, 3.125]);
});

test('a groove scales the velocity', async () => {
  const project = buildProject({
    grooves: [buildGroove([0], 0.5)],
    tracks: [{ instrument, grooveId: 'groove', steps: [buildStep(0)] }],
  });

  expect((await renderProject(project)).left[0]).toBeCloseTo(0.5 * 0.25);
});

test('a section plays at its own tempo and rows per beat', async () => {
  const cells = { track0: buildSteps([0, 1]) };
  const patterns = [createPattern({ id: 'triplets', name: 'T', rows: 2, rowsPerBeat: 3, cells })];
  const arrangement = [
    createSection({ id: 'first', name: 'First', patternId: 'triplets', bpm: 60 }),
    createSection({ id: 'second', name: 'Second', patternId: PATTERN_ID }),
  ];

  const onsets = await renderOnsets(
    { steps: buildSteps([0, 1]) },
    { rows: 2, patterns, arrangement },
  );

  expect(onsets).toEqual([0, 16000, 32000, 38000]);
});

test("a pattern's own track length overrides the track's", async () => {
  const project = buildProject({ rows: 8, tracks: [{ instrument, steps: buildSteps([0, 5]) }] });
  project.patterns[0]!.lengthRowsByTrackId = { track0: 3 };

  const onsets = findOnsetFrames((await renderProject(project)).left);

  expect(onsets.map((frame) => frame / ROW_FRAMES)).toEqual([0, 3, 6]);
});

test('a live tempo change keeps the position within the row and does not drift', () => {
  const project = buildProject({ rows: 1, tracks: [{ instrument, steps: [buildStep(0)] }] });
  return runWithEngine(project, async (engine) => {
    engine.playSong({ source: { kind: 'pattern', patternId: PATTERN_ID } });
    engine.renderFrames(2560);
    await engine.editProject((draft) => void (draft.bpm = 174));
    const onsets = findOnsetFrames(engine.renderAudio(20 * 48000).left);

    // The transport had scheduled one more block at the old tempo.
    const rowFrames = (48000 * 15) / 174;
    const firstOnset = 128 + (1 - (2560 + 128) / ROW_FRAMES) * rowFrames;
    expect(onsets).toEqual(onsets.map((_, row) => Math.round(firstOnset + row * rowFrames)));
    expect(onsets.length).toBeGreaterThan(200);
  });
});
