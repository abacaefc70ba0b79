import type { MidiPort } from '@polyrow/contracts';
import type { Project, Step } from '@polyrow/project';

import {
  createFakeMidiPorts,
  type FakeMidiDevices,
  type SentMidiMessage,
} from '../../dev/fakes/fake-midi-ports';
import { DESK_SYNTH, KEYBOARD } from '../../dev/fakes/midi-endpoints';
import { buildSynth, type TrackOptions } from './engine-projects';
import { joinSignals, runWithEngine, SAMPLE_RATE, type TestEngine } from './engine-rendering';

const CALLBACK_FRAMES = 480;

export interface MidiRig {
  engine: TestEngine;
  port: MidiPort;
  devices: FakeMidiDevices;
  /** Renders in device-sized callbacks while the system's clock follows; returns the left channel. */
  renderFrames(frameCount: number): Float32Array;
  /** Renders, then returns what the outputs got since the previous call. */
  renderMessages(frameCount: number): SentMidiMessage[];
  /** The same, with only the bytes. */
  renderBytes(frameCount: number): number[][];
  /** Sends bytes from the keyboard. */
  playBytes(...bytes: number[]): void;
}

/** A track that sends to the desk synth on channel 1, unless fields says otherwise. */
export function buildMidiTrack(steps: Step[], fields: Partial<TrackOptions> = {}): TrackOptions {
  const output = { midiPortId: DESK_SYNTH.id, midiChannel: 1 };
  return { instrument: buildSynth(), kind: 'midi', ...output, steps, ...fields };
}

/** The keyboard is enabled and plays "track0". The clock starts at 0 ms. */
export function runWithMidi(project: Project, runTest: (rig: MidiRig) => unknown): Promise<void> {
  return runWithEngine(project, async (engine) => {
    const { midiPort: port, midiDevices: devices } = createFakeMidiPorts(engine);
    port.setEnabledInputs([KEYBOARD.id]);
    port.setInputTarget({ trackId: 'track0' });
    let renderedFrameCount = 0;

    function renderFrames(frameCount: number): Float32Array {
      const signals: Float32Array[] = [];
      for (let remaining = frameCount; remaining > 0; remaining -= CALLBACK_FRAMES) {
        const signal = engine.renderAudio(Math.min(remaining, CALLBACK_FRAMES)).left;
        signals.push(signal);
        renderedFrameCount += signal.length;
        devices.setTimeMs((1000 * renderedFrameCount) / SAMPLE_RATE);
      }
      return joinSignals(...signals);
    }

    function renderMessages(frameCount: number): SentMidiMessage[] {
      renderFrames(frameCount);
      return devices.takeSentMessages();
    }

    await runTest({
      engine,
      port,
      devices,
      renderFrames,
      renderMessages,
      renderBytes: (frameCount) => renderMessages(frameCount).map(({ bytes }) => bytes),
      playBytes: (...bytes) => devices.receiveBytes(KEYBOARD.id, bytes),
    });
  });
}

/** channel is from 1 to 16. */
export const createNoteOn = (note: number, channel = 1, velocity = 127) => [
  0x8f + channel,
  note,
  velocity,
];
export const createNoteOff = (note: number, channel = 1) => [0x7f + channel, note, 64];
