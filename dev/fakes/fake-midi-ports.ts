import type { NativeAudioEngine } from '@polyrow/audio-engine';
import { MIDI_CONNECTIONS, type MidiEndpoint, type MidiPort } from '@polyrow/contracts';

import { loadHybridObject } from '../node-host';
import { BLUETOOTH_PADS, DEFAULT_ENDPOINTS } from './midi-endpoints';

export interface SentMidiMessage {
  endpointId: string;
  bytes: number[];
  /** The same message as a Universal MIDI Packet. */
  word: number;
  timeMs: number;
}

/** The gear at the far end of the ports. */
export interface FakeMidiDevices {
  setPluggedIn(endpointId: string, isPluggedIn: boolean): void;
  /** Feeds the real router, as Android does. */
  receiveBytes(endpointId: string, bytes: number[]): void;
  /** Feeds the real router with Universal MIDI Packets, as CoreMIDI does. */
  receiveWords(endpointId: string, words: number[]): void;
  /** What the outputs got since the previous call. */
  takeSentMessages(): SentMidiMessage[];
  /** The system's clock stands still between calls. */
  setTimeMs(timeMs: number): void;
  setAudioLatencyMs(latencyMs: number): void;
}

/** audioEngine must be the most recently created engine. Pairing connects BLUETOOTH_PADS. */
export function createFakeMidiPorts(audioEngine: Pick<NativeAudioEngine, 'openMidiPort'>): {
  midiPort: MidiPort;
  midiDevices: FakeMidiDevices;
} {
  const devices = loadHybridObject('MidiDevices');
  const port = audioEngine.openMidiPort();
  const knownEndpoints = new Set<MidiEndpoint>(DEFAULT_ENDPOINTS);
  const unpluggedIds = new Set<string>();

  function reportEndpoints(): void {
    devices.setEndpoints(
      [...knownEndpoints]
        .filter(({ id }) => !unpluggedIds.has(id))
        .map(({ id, name, connection, isInput }) => [
          id,
          name,
          MIDI_CONNECTIONS.indexOf(connection),
          isInput,
        ]),
    );
  }

  reportEndpoints();
  return {
    midiPort: {
      ...port,
      pairBluetoothDevice() {
        knownEndpoints.add(BLUETOOTH_PADS);
        reportEndpoints();
        return port.pairBluetoothDevice();
      },
    },
    midiDevices: {
      setPluggedIn(endpointId, isPluggedIn) {
        if (isPluggedIn) unpluggedIds.delete(endpointId);
        else unpluggedIds.add(endpointId);
        reportEndpoints();
      },
      receiveBytes: (endpointId, bytes) => devices.receiveBytes(endpointId, bytes),
      receiveWords: (endpointId, words) => devices.receiveWords(endpointId, words),
      takeSentMessages: () =>
        devices
          .takeSentMessages()
          .map(([endpointId, bytes, word, timeMs]) => ({ endpointId, bytes, word, timeMs })),
      setTimeMs: (timeMs) => devices.setTimeMs(timeMs),
      setAudioLatencyMs: (latencyMs) => devices.setAudioLatencyMs(latencyMs),
    },
  };
}
