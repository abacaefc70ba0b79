import { PermissionsAndroid, Platform, type PermissionStatus } from 'react-native';

import { createEmptyMidiPort } from '../../../../../dev/fakes/empty-midi-port';
import { createDeviceMidiPort } from '../device-midi-port';

async function pairOnAndroid(apiLevel: number, status: PermissionStatus) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ 'android.permission.BLUETOOTH_SCAN': status } as never);
  const port = createDeviceMidiPort({
    ...createEmptyMidiPort(),
    pairBluetoothDevice: async () => 'closed',
  });
  return { result: await port.pairBluetoothDevice(), permissions: request.mock.lastCall?.[0] };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('API level %i pairs after asking for %j', async (apiLevel, permissions) => {
  expect(await pairOnAndroid(apiLevel, 'granted')).toEqual({ result: 'closed', permissions });
});

test('a refusal shows no device list', async () => {
  expect((await pairOnAndroid(31, 'never_ask_again')).result).toBe('permissionDenied');
});
