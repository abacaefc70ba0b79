import { Asset } from 'expo-asset';

import type { FileStorage, Services } from '@polyrow/contracts';

import { replaceFile } from '../storage/file-helpers';
import { createBrowserExtractAudio } from './browser-extract-audio';
import { createBrowserFilePicker, createBrowserFileSharing } from './browser-file-exchange';
import { browserHardwareKeys } from './browser-hardware-keys';
import type { HostConnection } from './host-connection';

export function createPreviewServices(host: HostConnection): Services {
  const fileStorage: FileStorage = host.getService<FileStorage>('fileStorage', {
    async copyAsset(assetModule, destinationPath) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      await replaceFile(fileStorage, destinationPath, new Uint8Array(await response.arrayBuffer()));
    },
  });

  return {
    audioEngine: host.getService<Services['audioEngine']>('audioEngine'),
    extractAudio: createBrowserExtractAudio(fileStorage),
    filePicker: createBrowserFilePicker(fileStorage),
    fileSharing: createBrowserFileSharing(fileStorage),
    fileStorage,
    hardwareKeys: browserHardwareKeys,
    sampleTools: host.getService<Services['sampleTools']>('sampleTools'),
  };
}
