import type { MidiPort } from '@polyrow/contracts';

function ignoreCall(): void {}

/** A device without MIDI ports, to go with the silent engine. */
export function createEmptyMidiPort(): MidiPort {
  return {
    subscribeToEndpoints(listener) {
      listener([]);
      return ignoreCall;
    },
    subscribeToInput: () => ignoreCall,
    setEnabledInputs: ignoreCall,
    setOutputOptions: ignoreCall,
    setInputTarget: ignoreCall,
    sendPanic: ignoreCall,
    pairBluetoothDevice: async () => 'unavailable',
  };
}
