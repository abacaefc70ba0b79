import { Asset } from 'expo-asset';

import { createFetchAudio } from '@/services/create-fetch-audio';
import type { FileStorage, Services } from '@polyrow/contracts';

import { createFakeMicrophone, type FakeMicrophone } from '../fakes/fake-microphone';
import { createFakeNetworkStatus, type FakeNetworkStatus } from '../fakes/fake-network-status';
import { createFakeDownloader } from '../fakes/fake-website';
import { FakeWebView } from '../fakes/FakeWebView';
import { replaceFile } from '../storage/file-helpers';
import { createBrowserExtractAudio } from './browser-extract-audio';
import { createBrowserFilePicker, createBrowserFileSharing } from './browser-file-exchange';
import { browserHardwareKeys } from './browser-hardware-keys';
import { createBrowserSamplePreview } from './browser-sample-preview';
import { BrowserVideoView } from './BrowserVideoView';
import type { HostConnection } from './host-connection';

export interface PreviewServices extends Services {
  microphone: FakeMicrophone;
  networkStatus: FakeNetworkStatus;
}

export function createPreviewServices(host: HostConnection): PreviewServices {
  const fileStorage: FileStorage = host.getService<FileStorage>('fileStorage', {
    async copyAsset(assetModule, destinationPath) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      await replaceFile(fileStorage, destinationPath, new Uint8Array(await response.arrayBuffer()));
    },
  });

  return {
    audioEngine: host.getService<Services['audioEngine']>('audioEngine'),
    extractAudio: createBrowserExtractAudio(fileStorage),
    fetchAudio: createFetchAudio(createFakeDownloader(fileStorage), fileStorage),
    filePicker: createBrowserFilePicker(fileStorage),
    fileSharing: createBrowserFileSharing(fileStorage),
    fileStorage,
    hardwareKeys: browserHardwareKeys,
    isSecondaryPress: () => false,
    midiPort: host.getService<Services['midiPort']>('midiPort'),
    microphone: createFakeMicrophone(fileStorage, { isFreeRunning: true }),
    networkStatus: createFakeNetworkStatus(),
    openSystemSettings: async () => window.alert('Press F9 to change the simulated permission.'),
    pluginHost: host.getService<Services['pluginHost']>('pluginHost'),
    samplePreview: createBrowserSamplePreview(fileStorage),
    sampleTools: host.getService<Services['sampleTools']>('sampleTools'),
    VideoView: BrowserVideoView,
    WebView: FakeWebView,
  };
}
