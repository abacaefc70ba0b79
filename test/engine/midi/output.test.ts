import { addCcLane, deleteTrack, setPatternCcPoints, type Project } from '@polyrow/project';

import { DESK_SYNTH, VIRTUAL_OUTPUT } from '../../../dev/fakes/midi-endpoints';
import {
  buildMidiTrack,
  createNoteOff,
  createNoteOn,
  runWithMidi,
  type MidiRig,
} from '../../support/engine-midi';
import {
  buildConstantSampler,
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildStep,
  buildSteps,
  PATTERN_ID,
} from '../../support/engine-projects';
import { findOnsetFrames, ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { measurePeak } from '../../support/signal-analysis';

const CHORD = [60, 64, 67];
const HALF_ROW_FRAMES = ROW_FRAMES / 2;

function buildChordProject(): Project {
  const chordTrack = buildMidiTrack([buildStep(0, { notes: CHORD })], { midiChannel: 3 });
  return buildProject({ tracks: [chordTrack, { instrument: buildConstantSampler() }] });
}

/** Plays the song for frameCount and returns the bytes that were sent. */
async function collectBytes(project: Project, frameCount: number): Promise<number[][]> {
  let bytes: number[][] = [];
  await runWithMidi(project, (rig) => {
    rig.engine.playSong();
    bytes = rig.renderBytes(frameCount);
  });
  return bytes;
}

const createEdit = (applyEdit: (project: Project) => unknown) => (rig: MidiRig) =>
  rig.engine.editProject(applyEdit);

describe('a held chord gets a note-off per note on its original channel', () => {
  test.each<[string, (rig: MidiRig) => unknown]>([
    ['stop', ({ engine }) => engine.stopPlayback()],
    ['mute', createEdit((project) => (project.tracks[0]!.muted = true))],
    ['solo of another track', createEdit((project) => (project.tracks[1]!.solo = true))],
    ['a change of channel', createEdit((project) => (project.tracks[0]!.midiChannel = 9))],
    ['a change of port', createEdit(({ tracks }) => (tracks[0]!.midiPortId = VIRTUAL_OUTPUT.id))],
    ['deleting the track', createEdit((project) => deleteTrack(project, 'track0'))],
    [
      'closing the project',
      async ({ engine }) => {
        engine.applyUpdate({ isReset: true });
        await engine.waitUntilReady();
      },
    ],
  ])('after %s', (_name, interrupt) =>
    runWithMidi(buildChordProject(), async (rig) => {
      rig.engine.playSong();
      expect(rig.renderBytes(ROW_FRAMES)).toEqual(CHORD.map((note) => createNoteOn(note, 3)));

      await interrupt(rig);

      expect(rig.renderMessages(ROW_FRAMES)).toMatchObject(
        CHORD.map((note) => ({ endpointId: DESK_SYNTH.id, bytes: createNoteOff(note, 3) })),
      );
    }),
  );

  test('when the engine closes', () =>
    runWithMidi(buildChordProject(), ({ engine, devices, renderBytes }) => {
      engine.playSong();
      renderBytes(ROW_FRAMES);

      engine.dispose();

      expect(devices.takeSentMessages()).toMatchObject(
        CHORD.map((note) => ({ bytes: createNoteOff(note, 3) })),
      );
    }));
});

test('bank, program and lanes precede the first note, in that order', async () => {
  const ccLanes = [{ cc: 74, points: [{ row: 0, value: 90 }] }];
  const track = buildMidiTrack(buildSteps([0]), { midiBank: 130, midiProgram: 42, ccLanes });
  await runWithMidi(buildProject({ tracks: [track] }), ({ engine, renderBytes }) => {
    renderBytes(HALF_ROW_FRAMES);
    engine.playSong();

    expect(renderBytes(HALF_ROW_FRAMES)).toEqual([
      [0xb0, 0, 1],
      [0xb0, 32, 2],
      [0xc0, 42],
      [0xb0, 74, 90],
      createNoteOn(60),
    ]);
  });
});

test('choosing a program sends it at once', () =>
  runWithMidi(buildProject({ tracks: [buildMidiTrack([])] }), async ({ engine, renderBytes }) => {
    await engine.editProject((project) => (project.tracks[0]!.midiProgram = 7));

    expect(renderBytes(HALF_ROW_FRAMES)).toEqual([[0xc0, 7]]);
  }));

test('a repeated note ends before it starts again', async () => {
  const steps = buildSteps([0, 1], { durationRows: 4 });

  expect(
    await collectBytes(buildProject({ tracks: [buildMidiTrack(steps)] }), 8 * ROW_FRAMES),
  ).toEqual([createNoteOn(60), createNoteOff(60), createNoteOn(60), createNoteOff(60)]);
});

test('a glide overlaps its two notes', async () => {
  const steps = [buildStep(0), buildStep(1, { notes: [67] }, { GLID: 8 })];

  expect(
    await collectBytes(buildProject({ tracks: [buildMidiTrack(steps)] }), 3 * ROW_FRAMES),
  ).toEqual([createNoteOn(60), createNoteOn(67), createNoteOff(60)]);
});

test('PTCH transposes the note and VOL scales its velocity', async () => {
  const steps = [buildStep(0, {}, { PTCH: 140, VOL: 64 })];

  expect(await collectBytes(buildProject({ tracks: [buildMidiTrack(steps)] }), ROW_FRAMES)).toEqual(
    [createNoteOn(72, 1, 64)],
  );
});

test('a lane ramps between its points without repeating a value', async () => {
  const points = [
    { row: 0, value: 10 },
    { row: 4, value: 20 },
  ];
  const track = buildMidiTrack([], { ccLanes: [{ cc: 1, points }] });

  const bytes = await collectBytes(buildProject({ tracks: [track] }), 8 * ROW_FRAMES);

  expect(bytes).toEqual(Array.from({ length: 11 }, (_, index) => [0xb0, 1, 10 + index]));
});

test.each<[string, (rig: MidiRig) => unknown]>([
  ['stop', ({ engine }) => engine.stopPlayback()],
  ['mute', createEdit((project) => (project.tracks[0]!.muted = true))],
  ['the end of the song', ({ renderFrames }) => renderFrames(ROW_FRAMES)],
])('%s releases a pedal that a lane holds down', (_name, interrupt) => {
  const track = buildMidiTrack([], { ccLanes: [{ cc: 64, points: [{ row: 0, value: 127 }] }] });
  return runWithMidi(buildProject({ tracks: [track], rows: 2 }), async (rig) => {
    rig.engine.playSong();
    expect(rig.renderBytes(ROW_FRAMES)).toEqual([[0xb0, 64, 127]]);

    await interrupt(rig);

    expect(rig.renderBytes(HALF_ROW_FRAMES)).toEqual([[0xb0, 64, 0]]);
  });
});

test('16 lanes all play', async () => {
  const ccLanes = Array.from({ length: 16 }, (_, index) => ({
    cc: 70 + index,
    points: [{ row: 0, value: index }],
  }));

  const bytes = await collectBytes(
    buildProject({ tracks: [buildMidiTrack([], { ccLanes })] }),
    ROW_FRAMES,
  );

  expect(bytes).toEqual(ccLanes.map(({ cc }, index) => [0xb0, cc, index]));
});

test("a pattern's own points replace the track's", () =>
  runWithMidi(buildProject({ tracks: [buildMidiTrack([])] }), async ({ engine, renderBytes }) => {
    await engine.editProject((project) => {
      addCcLane(project, 'track0', 1);
      project.tracks[0]!.ccLanes[0]!.points = [{ row: 0, value: 5 }];
      const address = { trackId: 'track0', patternId: PATTERN_ID, cc: 1 };
      setPatternCcPoints(project, address, [{ row: 0, value: 99 }]);
    });
    engine.playSong();

    expect(renderBytes(ROW_FRAMES)).toEqual([[0xb0, 1, 99]]);
  }));

test.each([
  ['no effect', []],
  ['a limiter', [buildEffect('limiter')]],
])('with 20 ms of output latency and %s, a note and a sample agree within 1 ms', (_name, fx) => {
  const steps = buildSteps([3]);
  const tracks = [buildMidiTrack(steps), { instrument: buildImpulseSampler(), steps }];
  const project = buildProject({ tracks, swingPct: 30, master: { fx, volumeDb: 0 } });
  return runWithMidi(project, ({ engine, devices, renderFrames }) => {
    devices.setAudioLatencyMs(20);
    engine.playSong();

    const [onsetFrame] = findOnsetFrames(renderFrames(5 * ROW_FRAMES), 0.1);

    const heardMs = (1000 * onsetFrame!) / SAMPLE_RATE + 20;
    expect(Math.abs(devices.takeSentMessages()[0]!.timeMs - heardMs)).toBeLessThan(1);
  });
});

test('a late audio callback does not move the timestamps', () =>
  runWithMidi(buildProject({ tracks: [buildMidiTrack(buildSteps([1]))] }), (rig) => {
    rig.engine.playSong();
    rig.renderFrames(5760);
    rig.devices.setTimeMs(120 + 8);

    expect(rig.renderMessages(480)[0]!.timeMs).toBeCloseTo(125, 0);
  }));

test("a port's latency offset moves its timestamps", () =>
  runWithMidi(buildProject({ tracks: [buildMidiTrack(buildSteps([2]))] }), (rig) => {
    rig.port.setOutputOptions([
      { endpointId: DESK_SYNTH.id, sendsClock: false, latencyOffsetMs: -15 },
    ]);
    rig.engine.playSong();

    expect(rig.renderMessages(3 * ROW_FRAMES)[0]!.timeMs).toBeCloseTo(250 - 15);
  }));

test('a lost port silences only its tracks', () => {
  const steps = buildSteps([0, 2], { durationRows: 1 });
  const tracks = [
    buildMidiTrack(steps),
    buildMidiTrack(steps, { midiPortId: VIRTUAL_OUTPUT.id }),
    { instrument: buildConstantSampler(), steps: buildSteps([0]) },
  ];
  return runWithMidi(buildProject({ tracks }), ({ engine, devices, renderFrames, renderBytes }) => {
    engine.playSong();
    renderBytes(1.5 * ROW_FRAMES);

    devices.setPluggedIn(DESK_SYNTH.id, false);

    expect(measurePeak(renderFrames(ROW_FRAMES))).toBeGreaterThan(0.1);
    expect(devices.takeSentMessages()).toMatchObject([
      { endpointId: VIRTUAL_OUTPUT.id, bytes: createNoteOn(60) },
    ]);
  });
});

test('a port that returns gets the missed note-off, its program and the next notes', () => {
  const steps = [buildStep(0), buildStep(2, { notes: [62] })];
  const project = buildProject({ tracks: [buildMidiTrack(steps, { midiProgram: 5 })] });
  return runWithMidi(project, ({ engine, devices, renderBytes }) => {
    engine.playSong();
    renderBytes(HALF_ROW_FRAMES);
    devices.setPluggedIn(DESK_SYNTH.id, false);
    renderBytes(ROW_FRAMES);

    devices.setPluggedIn(DESK_SYNTH.id, true);

    expect(renderBytes(ROW_FRAMES)).toEqual([createNoteOff(60), [0xc0, 5], createNoteOn(62)]);
  });
});

test('panic ends the held notes, then silences all 16 channels', () =>
  runWithMidi(buildChordProject(), ({ engine, port, devices, renderBytes }) => {
    engine.playSong();
    renderBytes(ROW_FRAMES);

    port.sendPanic();

    const bytes = devices
      .takeSentMessages()
      .filter(({ endpointId }) => endpointId === DESK_SYNTH.id)
      .map((message) => message.bytes);
    expect(bytes.slice(0, 3)).toEqual(CHORD.map((note) => createNoteOff(note, 3)));
    expect(bytes.filter(([, controller]) => controller === 123)).toHaveLength(16);
  }));

test('an export and a bounce send nothing', () => {
  const track = buildMidiTrack(buildSteps([0]), { kind: 'synth' });
  return runWithMidi(buildProject({ tracks: [track] }), async ({ engine, renderBytes }) => {
    const { peak } = await engine.exportFiles();
    await engine.bounceTrack({
      trackId: 'track0',
      patternId: PATTERN_ID,
      wrapsTail: false,
      path: 'bounce.wav',
    });

    expect(peak).toBeGreaterThan(0.01);
    expect(renderBytes(ROW_FRAMES)).toEqual([]);
  });
});

test('a message is also encoded as a Universal MIDI Packet', () =>
  runWithMidi(buildChordProject(), ({ engine, renderMessages }) => {
    engine.playSong();

    expect(renderMessages(HALF_ROW_FRAMES)[0]!.word).toBe(0x20923c7f);
  }));
