import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';

import { getErrorMessage, ServiceError, type NetworkStatus } from '@polyrow/contracts';

import type { Downloader } from './create-fetch-audio';
import { getStorageUri } from './storage-locations';
import { runWrite } from './write-errors';

/** expo-file-system names an HTTP error only in its message, on both platforms. */
const HTTP_ERROR_PATTERN = /response has status|HTTP \d{3}/;

export function createDeviceNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a remote server, and the app makes no request of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const downloadFile: Downloader = (url, path, controls) =>
  runWrite(async () => {
    try {
      await File.downloadFileAsync(url, new File(getStorageUri(path)), controls);
    } catch (cause) {
      const isRefused = HTTP_ERROR_PATTERN.test(getErrorMessage(cause));
      throw isRefused ? new ServiceError('downloadRefused', { cause }) : cause;
    }
  });
