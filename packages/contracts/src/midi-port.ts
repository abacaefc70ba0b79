import type { Unsubscribe } from './operation';

export const MIDI_CONNECTIONS = ['usb', 'bluetooth', 'virtual'] as const;

export type MidiConnection = (typeof MIDI_CONNECTIONS)[number];

/** One direction of a port. Its id stays the same after a reconnection and a relaunch. */
export interface MidiEndpoint {
  id: string;
  name: string;
  connection: MidiConnection;
  isInput: boolean;
}

export type MidiInputMessage =
  | { type: 'noteOn'; note: number; velocity: number }
  /** Arrives when the note ends, which the sustain pedal can delay. */
  | { type: 'noteOff'; note: number }
  | { type: 'controlChange'; controller: number; value: number }
  | { type: 'pitchBend' };

/** channel is from 1 to 16. */
export type MidiInputEvent = MidiInputMessage & { endpointId: string; channel: number };

export interface MidiInputTarget {
  trackId: string;
  /** The note that each of the 128 keys plays. By default, its own. */
  notesByKey?: number[];
}

export interface MidiOutputOptions {
  endpointId: string;
  /** Clock, start and stop. */
  sendsClock: boolean;
  /** Positive values send later. */
  latencyOffsetMs: number;
}

export type BluetoothPairingResult = 'closed' | 'permissionDenied' | 'unavailable';

/** The device's MIDI ports. What a track sends is part of the project, and so of EngineUpdate. */
export interface MidiPort {
  /** Reports the connected endpoints at once, and again after each change. */
  subscribeToEndpoints(listener: (endpoints: MidiEndpoint[]) => void): Unsubscribe;
  /** Reports what the enabled inputs play. The notes are already sounding on the input target. */
  subscribeToInput(listener: (event: MidiInputEvent) => void): Unsubscribe;

  /** An id may name an endpoint that is absent; the setting applies when it returns. */
  setEnabledInputs(endpointIds: string[]): void;
  setOutputOptions(options: MidiOutputOptions[]): void;
  /** Selects the track that the inputs play. Held notes end on the track where they started. */
  setInputTarget(target: MidiInputTarget | null): void;

  /** Ends every note from the inputs and on every channel of every output. */
  sendPanic(): void;
  /** Shows the nearby Bluetooth devices. One that the user connects appears as endpoints. */
  pairBluetoothDevice(): Promise<BluetoothPairingResult>;
}
