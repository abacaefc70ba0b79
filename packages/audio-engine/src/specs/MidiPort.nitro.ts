import type { HybridObject } from 'react-native-nitro-modules';

export interface NativeMidiEndpoint {
  id: string;
  name: string;
  /** An index in MIDI_CONNECTIONS. */
  connection: number;
  isInput: boolean;
}

export interface NativeMidiOutputOptions {
  endpointId: string;
  sendsClock: boolean;
  latencyOffsetMs: number;
}

/** AudioEngine.openMidiPort creates it. */
export interface MidiPort extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  getEndpoints(): NativeMidiEndpoint[];
  setListeners(
    onEndpoints: (endpoints: NativeMidiEndpoint[]) => void,
    onInput: (endpointId: string, status: number, data1: number, data2: number) => void,
  ): void;
  setEnabledInputs(endpointIds: string[]): void;
  setInputTarget(trackKey: number, notesByKey: number[]): void;
  setOutputOptions(options: NativeMidiOutputOptions[]): void;
  sendPanic(): void;
  /** Resolves to true when the list closes, or to false when Bluetooth is unavailable. */
  showBluetoothPairing(): Promise<boolean>;
  /** Always false on Android, where the app requests the permissions before pairing. */
  isBluetoothDenied(): boolean;
}
