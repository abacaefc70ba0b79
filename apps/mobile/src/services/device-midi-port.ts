import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { MidiPort } from '@polyrow/contracts';

const ANDROID_12_API_LEVEL = 31;

/** Before Android 12, a Bluetooth scan counts as access to the location. */
function listBluetoothPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** On iOS, the system's device list asks by itself. */
async function requestBluetoothPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const results = await PermissionsAndroid.requestMultiple(
    listBluetoothPermissions(Platform.Version),
  );
  return Object.values(results).every((result) => result === 'granted');
}

export function createDeviceMidiPort(nativePort: MidiPort): MidiPort {
  return {
    ...nativePort,
    pairBluetoothDevice: async () =>
      (await requestBluetoothPermissions()) ? nativePort.pairBluetoothDevice() : 'permissionDenied',
  };
}
