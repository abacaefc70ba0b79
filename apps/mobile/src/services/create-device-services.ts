import { NitroModules } from 'react-native-nitro-modules';

import { createAudioEngine, createExtractAudio, createSampleTools } from '@polyrow/audio-engine';
import type { Services } from '@polyrow/contracts';

import { deviceFilePicker } from './device-file-picker';
import { deviceFileSharing } from './device-file-sharing';
import { deviceFileStorage } from './device-file-storage';
import { deviceHardwareKeys } from './device-hardware-keys';
import { getStorageRootPath } from './storage-locations';

export function createDeviceServices(): Services {
  const rootPath = getStorageRootPath();
  return {
    audioEngine: createAudioEngine(NitroModules.createHybridObject('AudioEngine'), rootPath),
    extractAudio: createExtractAudio(
      () => NitroModules.createHybridObject('AudioExtraction'),
      rootPath,
    ),
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    fileStorage: deviceFileStorage,
    hardwareKeys: deviceHardwareKeys,
    sampleTools: createSampleTools(NitroModules.createHybridObject('SampleTools'), rootPath),
  };
}
