import { createMidiPort } from '../create-midi-port';
import { createKeyRegistry } from '../key-registry';
import type { MidiPort as MidiPortSpec } from '../specs/MidiPort.nitro';

function createPort(native: Pick<MidiPortSpec, 'isBluetoothDenied' | 'showBluetoothPairing'>) {
  const hybridObject: Partial<MidiPortSpec> = { ...native, setListeners: jest.fn() };
  return createMidiPort(hybridObject as MidiPortSpec, createKeyRegistry());
}

test('a permission that was denied earlier shows no device list', async () => {
  const showBluetoothPairing = jest.fn();
  const port = createPort({ isBluetoothDenied: () => true, showBluetoothPairing });

  expect(await port.pairBluetoothDevice()).toBe('permissionDenied');
  expect(showBluetoothPairing).not.toHaveBeenCalled();
});

test('a permission that is denied in the device list is reported when it closes', async () => {
  const port = createPort({
    isBluetoothDenied: jest.fn().mockReturnValueOnce(false).mockReturnValue(true),
    showBluetoothPairing: async () => true,
  });

  expect(await port.pairBluetoothDevice()).toBe('permissionDenied');
});
