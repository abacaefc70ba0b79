import { createMacro, type FxSlot, type Step } from '@polyrow/project';

import { countRenderAllocations } from '../../../dev/node-host';
import {
  buildCommandStep,
  buildConstantSampler,
  buildImpulseSampler,
  buildProject,
  buildSampler,
  buildStep,
  buildSteps,
  PATTERN_ID,
} from '../../support/engine-projects';
import {
  findFirstDifference,
  findOnsetFrames,
  MIX_PATH,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
  SAMPLE_RATE,
  sampleRowCentres,
} from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import {
  buildChopper,
  buildOrgan,
  CHOPPER_LATENCY_FRAMES,
  ORGAN_LATENCY_FRAMES,
} from '../../support/plugin-projects';
import {
  computeSpectrum,
  convertNoteToHz,
  measurePeak,
  measurePitchErrorCents,
  measureToneDb,
} from '../../support/signal-analysis';

const getRow = (signal: Float32Array, row: number) =>
  signal.subarray(row * ROW_FRAMES, (row + 1) * ROW_FRAMES);

async function renderOrgan(steps: Step[]): Promise<Float32Array> {
  return (await renderProject(buildProject({ tracks: [{ instrument: buildOrgan(), steps }] })))
    .left;
}

function buildChoppedTone(slot: FxSlot, swingPct = 0) {
  const track = { instrument: buildConstantSampler(0.5), steps: [buildStep(0)], fx: [slot] };
  return buildProject({ swingPct, tracks: [track] });
}

function buildPluginSong() {
  const steps = [
    buildStep(0, { notes: [60, 64, 67], durationRows: 3 }),
    buildStep(5, {}, { RTRG: 3 }),
  ];
  const points = [
    { row: 0, value: 0.1 },
    { row: 15, value: 0.4 },
  ];
  const automation = [{ paramPath: 'instrument.level', points }];
  const fx = [buildChopper({ depth: 0.7, echo: 0.4 })];
  return buildProject({
    swingPct: 30,
    tracks: [{ instrument: buildOrgan(), steps, automation, fx }],
  });
}

describe('notes', () => {
  test('every note of a chord sounds', async () => {
    const left = await renderOrgan([buildStep(0, { notes: [60, 64, 67] })]);

    const spectrum = computeSpectrum(left, SAMPLE_RATE);
    for (const note of [60, 64, 67])
      expect(measureToneDb(spectrum, convertNoteToHz(note))).toBeCloseTo(-12, 0);
  });

  test('a note ends after its length', async () => {
    const left = await renderOrgan([buildStep(0, { durationRows: 2 })]);

    expect(measurePeak(getRow(left, 1))).toBeCloseTo(0.25, 2);
    expect(measurePeak(getRow(left, 3))).toBe(0);
  });

  test('the end of a note does not end a later note on the same key', async () => {
    const left = await renderOrgan([0, 1].map((row) => buildStep(row, { durationRows: 3 })));

    expect(measurePeak(getRow(left, 3).subarray(ROW_FRAMES / 2))).toBeCloseTo(0.25, 2);
  });

  test('velocity reaches the plug-in', async () => {
    const left = await renderOrgan([buildStep(0, { velocity: 64 })]);

    expect(measurePeak(left)).toBeCloseTo((0.25 * 64) / 127, 3);
  });

  test('PTCH moves the held note to another key', async () => {
    const left = await renderOrgan([buildStep(0), buildCommandStep(2, { PTCH: 128 + 7 })]);

    const spectrum = computeSpectrum(left.subarray(4 * ROW_FRAMES), SAMPLE_RATE);
    expect(measureToneDb(spectrum, convertNoteToHz(67))).toBeCloseTo(-12, 0);
    expect(measureToneDb(spectrum, convertNoteToHz(60))).toBeLessThan(-80);
  });

  test('Stop releases the held notes', () =>
    runWithEngine(
      buildProject({ tracks: [{ instrument: buildOrgan(), steps: [buildStep(0)] }] }),
      (engine) => {
        engine.playSong();
        expect(measurePeak(engine.renderAudio(ROW_FRAMES).left)).toBeGreaterThan(0.2);

        engine.stopPlayback();
        engine.renderAudio(ROW_FRAMES);

        expect(measurePeak(engine.renderAudio(ROW_FRAMES).left)).toBe(0);
      },
    ));
});

describe('the transport', () => {
  test.each([0, 60])(
    'a tempo-synced plug-in stays on the straight grid at %d percent swing',
    async (swingPct) => {
      const { left } = await renderProject(buildChoppedTone(buildChopper({ depth: 1 }), swingPct));

      const silence = left.map((value) => Number(value === 0));
      const chopFrames = findOnsetFrames(silence).filter((frame) => frame > 0);
      expect(chopFrames).toEqual([1, 3, 5, 7, 9, 11, 13, 15].map((row) => row * ROW_FRAMES));
    },
  );

  test('a tempo-synced plug-in follows the tempo', async () => {
    const project = { ...buildChoppedTone(buildChopper({ depth: 1 })), bpm: 60 };

    const { left } = await renderProject(project);

    expect(sampleRowCentres(left, 6)).toEqual([0.5, 0.5, 0, 0, 0.5, 0.5]);
  });
});

describe('latency compensation', () => {
  const impulseTrack = () => ({ instrument: buildImpulseSampler(0.25), steps: buildSteps([1]) });

  test('a track without the effect is delayed to meet it', () =>
    runWithEngine(
      buildProject({ tracks: [impulseTrack(), { ...impulseTrack(), fx: [buildChopper()] }] }),
      (engine) => {
        engine.playSong();

        const { left } = engine.renderAudio(2 * ROW_FRAMES);

        expect(findOnsetFrames(left)).toEqual([ROW_FRAMES + CHOPPER_LATENCY_FRAMES]);
        expect(measurePeak(left)).toBeCloseTo(0.5, 5);
      },
    ));

  test('other tracks are delayed to meet an instrument', () =>
    runWithEngine(
      buildProject({ tracks: [impulseTrack(), { instrument: buildOrgan() }] }),
      (engine) => {
        engine.playSong();

        const { left } = engine.renderAudio(2 * ROW_FRAMES);

        expect(findOnsetFrames(left)).toEqual([ROW_FRAMES + ORGAN_LATENCY_FRAMES]);
      },
    ));

  test('an exported note starts on its frame', async () => {
    const track = { instrument: buildOrgan(), steps: buildSteps([1]), fx: [buildChopper()] };

    const { left } = await renderProject(buildProject({ tracks: [track] }));

    expect(findOnsetFrames(left)[0]).toBe(ROW_FRAMES);
  });
});

describe('parameters', () => {
  test('a stored value applies on top of the state', async () => {
    const { left } = await renderProject(buildChoppedTone(buildChopper({ gain: 0.5 })));

    expect(left[ROW_FRAMES]).toBeCloseTo(0.25, 5);
  });

  test('a lane moves a parameter', async () => {
    const project = buildChoppedTone(buildChopper());
    const points = [
      { row: 0, value: 0 },
      { row: 8, value: 1 },
    ];
    project.tracks[0]!.automation = [{ paramPath: 'fx.chopper.gain', points }];

    const { left } = await renderProject(project);

    expect(left[2 * ROW_FRAMES]).toBeCloseTo(0.125, 2);
    expect(left[10 * ROW_FRAMES]).toBeCloseTo(0.5, 5);
  });

  test('a macro sets a parameter', async () => {
    const project = buildProject({ tracks: [{ instrument: buildOrgan(), steps: [buildStep(0)] }] });
    const macro = {
      ...createMacro(0),
      targetParam: 'instrument.level',
      min: 0,
      max: 1,
      value: 0.6,
    };
    project.tracks[0]!.macros[0] = macro;

    const { left } = await renderProject(project);

    expect(measurePeak(left)).toBeCloseTo(0.6, 2);
  });
});

describe('rendering to a file', () => {
  test.each([1, 4])('an export on %d threads equals playback', (threadCount) =>
    runWithEngine(buildPluginSong(), async (engine) => {
      await engine.exportFiles({ threadCount });
      const exported = engine.readAudio(MIX_PATH).left;
      const latencyFrames = ORGAN_LATENCY_FRAMES + CHOPPER_LATENCY_FRAMES;

      engine.playSong();
      const played = engine.renderAudio(exported.length).left.subarray(latencyFrames);

      expect(measurePeak(exported)).toBeGreaterThan(0.1);
      expect(findFirstDifference(exported.subarray(0, played.length), played)).toBe(-1);
    }),
  );

  test('an export at another sample rate keeps the pitch', () =>
    runWithEngine(
      buildProject({ tracks: [{ instrument: buildOrgan(), steps: [buildStep(0)] }] }),
      async (engine) => {
        await engine.exportFiles({ sampleRate: 44100 });

        const { left } = engine.readAudio(MIX_PATH);
        expect(Math.abs(measurePitchErrorCents(left, 44100, convertNoteToHz(60)))).toBeLessThan(2);
      },
    ));

  test('"Include tail" holds the echoes', async () => {
    const track = {
      instrument: buildImpulseSampler(),
      steps: buildSteps([15]),
      fx: [buildChopper({ echo: 0.5 })],
    };

    const { left } = await renderProject(buildProject({ tracks: [track] }), { includeTail: true });

    expect(left[21 * ROW_FRAMES]).toBeCloseTo(0.5 ** 4, 5);
  });

  test('a bounce holds the plug-ins’ sound from its first frame', () =>
    runWithEngine(buildPluginSong(), async (engine) => {
      const path = 'bounce.wav';
      await engine.bounceTrack({ trackId: 'track0', patternId: PATTERN_ID, tail: 'cut', path });

      const { left } = engine.readAudio(path);
      expect(left).toHaveLength(16 * ROW_FRAMES);
      expect(findOnsetFrames(left)[0]).toBe(0);
    }));
});

test('a second Stop silences a plug-in’s tail, also for the next note', () => {
  const track = {
    instrument: buildImpulseSampler(),
    steps: buildSteps([0]),
    fx: [buildChopper({ echo: 0.3 })],
  };
  return runWithEngine(buildProject({ tracks: [track] }), (engine) => {
    engine.playSong();
    expect(measurePeak(engine.renderAudio(ROW_FRAMES).left)).toBeGreaterThan(0.4);

    engine.stopPlayback();
    engine.stopPlayback();
    expect(measurePeak(engine.renderAudio(4 * SAMPLE_RATE).left)).toBe(0);
    engine.startNote({ trackId: 'track0', note: 60, velocity: 127 });

    expect(findOnsetFrames(engine.renderAudio(2 * ROW_FRAMES).left)).toHaveLength(1);
  });
});

test('the audio thread does not allocate for plug-ins', () =>
  runWithEngine(buildPluginSong(), async (engine) => {
    engine.playSong();
    expect(countRenderAllocations(8 * ROW_FRAMES)).toBe(0);

    await engine.editProject((project) => {
      project.tracks[0]!.fx = [];
      project.tracks[0]!.instrumentId = null;
    });

    expect(countRenderAllocations(4 * ROW_FRAMES)).toBe(0);
  }));

test('a mono effect gets the mean of both channels, and its output is centered', () => {
  const channels = [0.5, 0.25].map((level) => new Float32Array(ROW_FRAMES).fill(level));
  const instrument = buildSampler(createTestSample(channels));
  const project = buildProject({ tracks: [{ instrument, steps: [buildStep(0)] }] });
  return runWithEngine(project, async (engine) => {
    engine.pluginControls.setMono(true);
    await engine.editProject((draft) => void draft.tracks[0]!.fx.push(buildChopper()));
    engine.playSong();

    const { left, right } = engine.renderAudio(ROW_FRAMES);

    expect([left[ROW_FRAMES / 2], right[ROW_FRAMES / 2]]).toEqual([0.375, 0.375]);
  });
});
