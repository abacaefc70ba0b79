import type { MidiInputEvent } from '@polyrow/contracts';

import { KEYBOARD, VIRTUAL_INPUT } from '../../../dev/fakes/midi-endpoints';
import {
  buildMidiTrack,
  createNoteOff,
  createNoteOn,
  runWithMidi,
  type MidiRig,
} from '../../support/engine-midi';
import {
  buildConstantSampler,
  buildProject,
  buildSineSampler,
} from '../../support/engine-projects';
import { SAMPLE_RATE } from '../../support/engine-rendering';
import { measurePeak } from '../../support/signal-analysis';

const SETTLING_FRAMES = 4800;
const PEDAL_DOWN = [0xb0, 64, 127];
const PEDAL_UP = [0xb0, 64, 0];

/** The tracks send on channels 1 and 2, so the output shows what the router played on which. */
function runWithEcho(runTest: (rig: MidiRig & { takeEcho(): number[][] }) => unknown) {
  const tracks = [buildMidiTrack([]), buildMidiTrack([], { midiChannel: 2 })];
  return runWithMidi(buildProject({ tracks }), (rig) =>
    runTest({ ...rig, takeEcho: () => rig.renderBytes(480) }),
  );
}

function countRisingZeroCrossings(signal: Float32Array): number {
  return signal.filter((value, index) => value >= 0 && (signal[index - 1] ?? 0) < 0).length;
}

describe('the byte stream', () => {
  const TWO_NOTES = [createNoteOn(60, 1, 100), createNoteOn(64, 1, 90)];

  test.each([
    ['running status', [0x90, 60, 100, 64, 90]],
    ['real-time bytes inside messages', [0x90, 0xf8, 60, 0xfe, 100, 0xfa, 64, 0xf8, 90]],
    ['system exclusive data', [0x90, 60, 100, 0xf0, 1, 2, 3, 0xf7, 5, 6, 0x90, 64, 90]],
    ['a system common message', [0x90, 60, 100, 0xf2, 1, 2, 3, 4, 0x90, 64, 90]],
    ['a two-byte message', [0x90, 60, 100, 0xc0, 1, 2, 0x90, 64, 90]],
    ['stray and truncated data', [7, 8, 0x90, 55, 0x90, 60, 100, 64, 90]],
  ])('may hold %s', (_name, bytes) =>
    runWithEcho(({ playBytes, takeEcho }) => {
      playBytes(...bytes);

      expect(takeEcho()).toEqual(TWO_NOTES);
    }),
  );

  test('may arrive a byte at a time, between the bytes of another input', () =>
    runWithEcho(({ port, devices, playBytes, takeEcho }) => {
      port.setEnabledInputs([KEYBOARD.id, VIRTUAL_INPUT.id]);
      for (const byte of [0x90, 60, 100, 64, 90]) {
        playBytes(byte);
        devices.receiveBytes(VIRTUAL_INPUT.id, [0xf0]);
      }

      expect(takeEcho()).toEqual(TWO_NOTES);
    }));
});

test('Universal MIDI Packets of other types and truncated ones are skipped whole', () =>
  runWithEcho(({ devices, takeEcho }) => {
    const systemExclusive = [0x30060102, 0x20903001];
    devices.receiveWords(KEYBOARD.id, [0x10f80000, ...systemExclusive, 0x21953c64, 0x50000000]);

    expect(takeEcho()).toEqual([createNoteOn(60, 1, 100)]);
  }));

test('with overlapping keys, velocity-0 note-offs and a track change, only held keys sound', () =>
  runWithEcho(({ port, playBytes, takeEcho }) => {
    playBytes(0x90, 60, 127, 64, 127);
    port.setInputTarget({ trackId: 'track1' });
    playBytes(67, 127, 60, 0);
    expect(takeEcho()).toEqual([
      createNoteOn(60),
      createNoteOn(64),
      createNoteOn(67, 2),
      createNoteOff(60),
    ]);

    playBytes(67, 0, 64, 0);
    expect(takeEcho()).toEqual([createNoteOff(67, 2), createNoteOff(64)]);
  }));

test('a key sounds an instrument, with its velocity, until it is released', () =>
  runWithMidi(buildProject({ tracks: [{ instrument: buildConstantSampler(0.5) }] }), (rig) => {
    rig.playBytes(0x90, 60, 64);
    expect(rig.renderFrames(SETTLING_FRAMES).at(-1)).toBeCloseTo(0.5 * (64 / 127) ** 2);

    rig.playBytes(0x80, 60, 0);
    expect(rig.renderFrames(SAMPLE_RATE).at(-1)).toBe(0);
  }));

test('the pedal holds released keys, and its release spares the keys that are down', () =>
  runWithEcho(({ playBytes, takeEcho }) => {
    playBytes(...PEDAL_DOWN, 0x90, 60, 127, 60, 0, 64, 127);
    expect(takeEcho()).toEqual([createNoteOn(60), createNoteOn(64)]);

    playBytes(...PEDAL_UP);
    expect(takeEcho()).toEqual([createNoteOff(60)]);
  }));

test.each([
  ['held', [0x90, 60, 127, 0xe0, 127, 127]],
  ['new', [0xe0, 127, 127, 0x90, 60, 127]],
])('a full pitch bend raises a %s note by two semitones', (_name, bytes) =>
  runWithMidi(buildProject({ tracks: [{ instrument: buildSineSampler(1000) }] }), (rig) => {
    rig.playBytes(...bytes);
    rig.renderFrames(SETTLING_FRAMES);

    const frequencyHz = countRisingZeroCrossings(rig.renderFrames(SAMPLE_RATE));

    expect(Math.abs(frequencyHz - 1000 * 2 ** (2 / 12))).toBeLessThan(2);
  }),
);

test("wheels reach a MIDI track's channel, and a track change centres the bend", () =>
  runWithEcho(({ port, playBytes, takeEcho }) => {
    playBytes(0xe5, 0, 100, 0xb5, 1, 33);
    port.setInputTarget({ trackId: 'track1' });

    expect(takeEcho()).toEqual([
      [0xe0, 0, 100],
      [0xb0, 1, 33],
      [0xe0, 0, 64],
    ]);
  }));

test('two keys that the scale lock maps to one note end it with the second', () =>
  runWithEcho(({ port, playBytes, takeEcho }) => {
    port.setInputTarget({ trackId: 'track0', notesByKey: Array<number>(128).fill(60) });
    playBytes(0x90, 60, 127, 61, 127);
    takeEcho();

    playBytes(60, 0);
    expect(takeEcho()).toEqual([]);
    playBytes(61, 0);
    expect(takeEcho()).toEqual([createNoteOff(60)]);
  }));

test.each<[string, (rig: MidiRig) => void]>([
  ['unplugging', ({ devices }) => devices.setPluggedIn(KEYBOARD.id, false)],
  ['disabling', ({ port }) => port.setEnabledInputs([])],
])('%s an input ends its sustained notes', (_name, removeInput) =>
  runWithEcho((rig) => {
    rig.playBytes(...PEDAL_DOWN, ...createNoteOn(60));
    rig.takeEcho();

    removeInput(rig);

    expect(rig.takeEcho()).toEqual([createNoteOff(60)]);
  }),
);

test('a disabled input plays nothing', () =>
  runWithEcho(({ devices, takeEcho }) => {
    devices.receiveBytes(VIRTUAL_INPUT.id, createNoteOn(60));

    expect(takeEcho()).toEqual([]);
  }));

test('a key that was played while the audio stream was paused stays silent', () =>
  runWithMidi(buildProject({ tracks: [{ instrument: buildConstantSampler() }] }), (rig) => {
    rig.playBytes(...createNoteOn(60));
    rig.devices.setTimeMs(5000);

    expect(measurePeak(rig.renderFrames(SETTLING_FRAMES))).toBe(0);
  }));

test('JavaScript is told what was played', () =>
  runWithEcho(async ({ port, playBytes }) => {
    const received = new Promise<MidiInputEvent>((resolve) => port.subscribeToInput(resolve));

    playBytes(...createNoteOn(65, 10, 80));

    expect(await received).toEqual({
      type: 'noteOn',
      note: 65,
      velocity: 80,
      channel: 10,
      endpointId: KEYBOARD.id,
    });
  }));
