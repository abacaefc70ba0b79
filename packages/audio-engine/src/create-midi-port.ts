import {
  createEventSource,
  MIDI_CONNECTIONS,
  type MidiEndpoint,
  type MidiInputEvent,
  type MidiInputMessage,
  type MidiPort,
} from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';

import type { KeyRegistry } from './key-registry';
import type { MidiPort as MidiPortSpec, NativeMidiEndpoint } from './specs/MidiPort.nitro';

const NOTE_OFF_STATUS = 0x80;
const NOTE_ON_STATUS = 0x90;
const CONTROL_CHANGE_STATUS = 0xb0;
const UNCHANGED_NOTES = Array.from({ length: LIMITS.maxNote + 1 }, (_, note) => note);

function decodeEndpoint(endpoint: NativeMidiEndpoint): MidiEndpoint {
  return { ...endpoint, connection: MIDI_CONNECTIONS[endpoint.connection] ?? 'usb' };
}

/** The router reports only these four types. */
function decodeMessage(status: number, data1: number, data2: number): MidiInputMessage {
  switch (status & 0xf0) {
    case NOTE_ON_STATUS:
      return { type: 'noteOn', note: data1, velocity: data2 };
    case NOTE_OFF_STATUS:
      return { type: 'noteOff', note: data1 };
    case CONTROL_CHANGE_STATUS:
      return { type: 'controlChange', controller: data1, value: data2 };
    default:
      return { type: 'pitchBend' };
  }
}

export function createMidiPort(hybridObject: MidiPortSpec, keys: KeyRegistry): MidiPort {
  const endpointChanges = createEventSource<MidiEndpoint[]>();
  const inputEvents = createEventSource<MidiInputEvent>();
  hybridObject.setListeners(
    (endpoints) => endpointChanges.emitEvent(endpoints.map(decodeEndpoint)),
    (endpointId, status, data1, data2) =>
      inputEvents.emitEvent({
        ...decodeMessage(status, data1, data2),
        endpointId,
        channel: (status & 0x0f) + 1,
      }),
  );

  return {
    subscribeToEndpoints(listener) {
      listener(hybridObject.getEndpoints().map(decodeEndpoint));
      return endpointChanges.addListener(listener);
    },
    subscribeToInput: inputEvents.addListener,
    setEnabledInputs: (endpointIds) => hybridObject.setEnabledInputs(endpointIds),
    setOutputOptions: (options) => hybridObject.setOutputOptions(options),
    setInputTarget: (target) =>
      hybridObject.setInputTarget(
        keys.getKey(target?.trackId ?? null),
        target?.notesByKey ?? UNCHANGED_NOTES,
      ),
    sendPanic: () => hybridObject.sendPanic(),
    async pairBluetoothDevice() {
      if (hybridObject.isBluetoothDenied()) return 'permissionDenied';
      if (!(await hybridObject.showBluetoothPairing())) return 'unavailable';
      // The list asks for the permission when it first opens.
      return hybridObject.isBluetoothDenied() ? 'permissionDenied' : 'closed';
    },
  };
}
