import { createSection, type Project, type SamplerInstrument, type Track } from '@polyrow/project';

import {
  buildConstantSampler,
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildSineSampler,
  buildStep,
  buildSteps,
  PATTERN_ID,
} from '../support/engine-projects';
import {
  findFirstDifference,
  findOnsetFrames,
  joinSignals,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
  sampleRowCentres,
} from '../support/engine-rendering';
import { measureLargestStep, measurePeak, subtractSignals } from '../support/signal-analysis';

type Edit = (project: Project) => void;

const getTrack = (project: Project): Track => project.tracks[0]!;
const getSampler = (project: Project) => project.instruments[0] as SamplerInstrument;

/** Plays project, and applies each edit after another intervalFrames. */
function renderWithEdits(project: Project, edits: Edit[], intervalFrames: number) {
  return runWithEngine(project, async (engine) => {
    engine.playSong();
    const parts = [engine.renderAudio(intervalFrames).left];
    for (const edit of edits) {
      await engine.editProject(edit);
      parts.push(engine.renderAudio(intervalFrames).left);
    }
    return joinSignals(...parts);
  });
}

describe('under a 50 Hz sine', () => {
  // The edit lands near the sine's peak, where a step would be largest.
  const EDIT_FRAME = 39 * 128;
  const LARGEST_SINE_STEP = (0.5 * 2 * Math.PI * 50) / 48000;

  function buildSineProject(): Project {
    const instrument = buildSineSampler(50);
    instrument.state.filter = { model: 'lowpass', cutoff: 5000, res: 0, morph: 0 };
    const fx = [
      buildEffect('limiter', { ceiling: -9 }),
      buildEffect('filter', { cutoff: 80 }),
      buildEffect('saturation', { drive: 6 }, { bypass: true }),
    ];
    return buildProject({
      tracks: [
        { instrument, steps: [buildStep(0)], fx },
        { instrument, steps: [buildStep(0)], volumeDb: -12 },
      ],
    });
  }

  test.each<[string, Edit]>([
    ['volume', (project) => void (getTrack(project).volumeDb = -60)],
    ['pan', (project) => void (getTrack(project).pan = 1)],
    ['a send', (project) => void (getTrack(project).sendA = 1)],
    ['mute', (project) => void (getTrack(project).muted = true)],
    ['solo', (project) => void (project.tracks[1]!.solo = true)],
    ['the master volume', (project) => void (project.master.volumeDb = -20)],
    ['the cutoff', (project) => void (getSampler(project).state.filter.cutoff = 30)],
    ['bypassing an effect', (project) => void (getTrack(project).fx[1]!.bypass = true)],
    ['enabling an effect', (project) => void (getTrack(project).fx[2]!.bypass = false)],
    ['removing an effect with latency', (project) => void getTrack(project).fx.shift()],
    [
      'adding an effect with latency',
      (project) => void project.master.fx.push(buildEffect('limiter')),
    ],
    ['reordering effects', (project) => void getTrack(project).fx.reverse()],
    ['removing a track', (project) => void project.tracks.shift()],
  ])('%s changes the sound without a click', async (_, edit) => {
    const project = buildSineProject();
    const unedited = await renderWithEdits(project, [() => {}], EDIT_FRAME);

    const edited = await renderWithEdits(project, [edit], EDIT_FRAME);

    expect(measurePeak(subtractSignals(edited, unedited))).toBeGreaterThan(0.01);
    expect(measureLargestStep(edited)).toBeLessThan(2.5 * LARGEST_SINE_STEP);
  });

  test("adding and removing a project's only effect does not click", async () => {
    const tracks = [0, 1].map(() => ({ instrument: buildSineSampler(50), steps: [buildStep(0)] }));
    const edits: Edit[] = [
      (project) => void getTrack(project).fx.push(buildEffect('limiter', { ceiling: -12 })),
      (project) => void getTrack(project).fx.pop(),
    ];

    const edited = await renderWithEdits(buildProject({ tracks }), edits, EDIT_FRAME);

    expect(measurePeak(edited.subarray(1.5 * EDIT_FRAME, 2 * EDIT_FRAME))).toBeCloseTo(0.75, 1);
    expect(measureLargestStep(edited)).toBeLessThan(3 * LARGEST_SINE_STEP);
  });
});

test('edits to other steps and tracks never move or drop a note', async () => {
  const instrument = buildImpulseSampler();
  const steps = [...buildSteps([0, 1, 2, 3]), buildStep(4, {}, { RTRG: 8, DLAY: 100 })];
  const project = buildProject({
    swingPct: 40,
    tracks: [
      { instrument, steps },
      { instrument, muted: true },
    ],
  });
  const editsInTurn: Edit[] = [
    (draft) => void (draft.patterns[0]!.cells.track0![5] = buildStep(15, { velocity: 0 })),
    (draft) => void draft.tracks.reverse(),
    (draft) => void (draft.patterns[0]!.cells.track1 = buildSteps([1, 2])),
    (draft) => void (getSampler(draft).state.zones[0]!.chokeGroup = draft.patterns[0]!.rows),
    (draft) => void (draft.patterns[0]!.rows += 1),
  ];
  const edits = Array.from({ length: 139 }, (_, index) => editsInTurn[index % editsInTurn.length]!);

  const edited = await renderWithEdits(project, edits, 256);

  const expected = (await renderProject(project)).left.subarray(0, edited.length);
  expect(findOnsetFrames(expected)).toHaveLength(12);
  expect(findFirstDifference(edited, expected)).toBe(-1);
});

test('a step that is added ahead of the playhead plays, and a removed one does not', async () => {
  const tracks = [{ instrument: buildImpulseSampler(), steps: buildSteps([0, 2]) }];
  const moveStep: Edit = (draft) => void (draft.patterns[0]!.cells.track0![1]!.row = 3);

  const left = await renderWithEdits(buildProject({ tracks }), [moveStep, () => {}], 9000);

  expect(findOnsetFrames(left)).toEqual([0, 3 * ROW_FRAMES]);
});

test('a sounding note outlives the replacement of its instrument, until the next note', async () => {
  const tracks = [{ instrument: buildConstantSampler(0.5), steps: buildSteps([0, 2]) }];
  const silenceZone: Edit = (draft) => void (getSampler(draft).state.zones[0]!.gainDb = -20);

  const left = await renderWithEdits(buildProject({ tracks }), [silenceZone, () => {}], ROW_FRAMES);

  expect(sampleRowCentres(left, 3)).toEqual([0.5, 0.5, expect.closeTo(0.05, 4)]);
});

test('a reverb keeps its tail while the effect before it is removed', async () => {
  const fx = [buildEffect('eq'), buildEffect('space', { decay: 6, mix: 1 })];
  const tracks = [{ instrument: buildImpulseSampler(), steps: [buildStep(0)], fx }];
  const removeEq: Edit = (draft) => void getTrack(draft).fx.shift();

  const left = await renderWithEdits(buildProject({ tracks }), [removeEq], 12800);

  expect(measurePeak(left.subarray(20000))).toBeGreaterThan(1e-4);
});

test('deleting the playing section moves on to the next one', () => {
  const arrangement = ['first', 'second'].map((id) =>
    createSection({ id, name: id, patternId: PATTERN_ID }),
  );
  const tracks = [{ instrument: buildImpulseSampler() }];
  return runWithEngine(buildProject({ tracks, arrangement }), async (engine) => {
    engine.playSong();
    engine.renderFrames(2.5 * ROW_FRAMES);
    await engine.editProject((draft) => void draft.arrangement.shift());
    engine.renderFrames(ROW_FRAMES);

    expect(engine.readStatus()).toMatchObject({ sectionId: 'second', patternRow: 0 });
  });
});

test('opening another project stops playback with a fade', () => {
  const tracks = [{ instrument: buildConstantSampler(), steps: [buildStep(0)] }];
  return runWithEngine(buildProject({ tracks }), async (engine) => {
    engine.playSong();
    const before = engine.renderAudio(1280).left;
    await engine.editProject((draft) => void (draft.id = 'other'));
    const after = engine.renderAudio(1280).left;

    expect(measureLargestStep(joinSignals(before, after))).toBeLessThan(0.01);
    expect(after.at(-1)).toBe(0);
    expect(engine.readStatus().isPlaying).toBe(false);
  });
});

test('a sample that cannot be read is reported, and the other tracks play', () => {
  const tracks = [0.5, 0.25].map((value) => ({
    instrument: buildConstantSampler(value),
    steps: [buildStep(0)],
  }));
  const project = buildProject({ tracks });
  project.samples[0] = { ...project.samples[0]!, id: 'lost', fileName: 'lost.wav' };
  getSampler(project).state.zones[0]!.sampleId = 'lost';

  return runWithEngine(project, async (engine) => {
    engine.playSong();

    expect(await engine.waitUntilReady()).toEqual(['lost']);
    expect(engine.renderAudio(128).left[0]).toBe(0.25);
  });
});
