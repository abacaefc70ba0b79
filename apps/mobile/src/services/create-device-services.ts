import { Linking } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

import {
  createAudioEngine,
  createExtractAudio,
  createPluginHost,
  createSampleTools,
} from '@polyrow/audio-engine';
import type { Services } from '@polyrow/contracts';

import { createFetchAudio } from './create-fetch-audio';
import { observeBackgroundPlayback } from './device-background-playback';
import { deviceFilePicker } from './device-file-picker';
import { deviceFileSharing } from './device-file-sharing';
import { deviceFileStorage } from './device-file-storage';
import { deviceHardwareKeys } from './device-hardware-keys';
import { deviceMicrophone } from './device-microphone';
import { createDeviceNetworkStatus, downloadFile } from './device-network';
import { isSecondaryPress } from './device-pointer-buttons';
import { deviceSamplePreview } from './device-sample-preview';
import { DeviceVideoView } from './DeviceVideoView';
import { DeviceWebView } from './DeviceWebView';
import { createDeviceMidiPort } from './device-midi-port';
import { getStorageRootPath } from './storage-locations';

export function createDeviceServices(): Services {
  const rootPath = getStorageRootPath();
  const audioEngine = createAudioEngine(NitroModules.createHybridObject('AudioEngine'), rootPath);
  observeBackgroundPlayback(audioEngine);
  return {
    audioEngine,
    extractAudio: createExtractAudio(
      () => NitroModules.createHybridObject('AudioExtraction'),
      rootPath,
    ),
    fetchAudio: createFetchAudio(downloadFile, deviceFileStorage),
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    fileStorage: deviceFileStorage,
    hardwareKeys: deviceHardwareKeys,
    isSecondaryPress,
    midiPort: createDeviceMidiPort(audioEngine.openMidiPort()),
    microphone: deviceMicrophone,
    networkStatus: createDeviceNetworkStatus(),
    openSystemSettings: () => Linking.openSettings(),
    pluginHost: createPluginHost(NitroModules.createHybridObject('PluginHost'), audioEngine),
    samplePreview: deviceSamplePreview,
    sampleTools: createSampleTools(NitroModules.createHybridObject('SampleTools'), rootPath),
    VideoView: DeviceVideoView,
    WebView: DeviceWebView,
  };
}
