import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type PermissionResponse,
} from 'expo-audio';
import { Platform } from 'react-native';

import { ServiceError, type Microphone, type MicrophonePermission } from '@polyrow/contracts';

import { openAndroidInput } from './android-input';
import { openIosInput, recoverIosRecording } from './ios-input';

function convertPermission({ status }: PermissionResponse): MicrophonePermission {
  return status;
}

export const deviceMicrophone: Microphone = {
  getPermission: async () => convertPermission(await getRecordingPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestRecordingPermissionsAsync()),
  async openInput(kind, onPeaks) {
    try {
      return await (Platform.OS === 'ios' ? openIosInput : openAndroidInput)(kind, onPeaks);
    } catch (cause) {
      throw new ServiceError('inputUnavailable', { cause });
    }
  },
  async recoverRecording(path) {
    // Android streams to path itself.
    if (Platform.OS === 'ios') await recoverIosRecording(path);
  },
};
