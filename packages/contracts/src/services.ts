import type { ComponentType } from 'react';

import type { AudioEngine } from './audio-engine';
import type { FilePicker, FileSharing } from './file-exchange';
import type { FileStorage } from './file-storage';
import type { HardwareKeys } from './hardware-keys';
import type { MidiPort } from './midi-port';
import type { Microphone } from './microphone';
import type { VideoViewProps, WebViewProps } from './native-views';
import type { FetchAudio, NetworkStatus } from './network';
import type { PluginHost } from './plugin-host';
import type { SamplePreview } from './sample-preview';
import type { ExtractAudio, SampleTools } from './sample-tools';

/** Everything that the app needs from the device. The entry point hands it to App. */
export interface Services {
  audioEngine: AudioEngine;
  extractAudio: ExtractAudio;
  fetchAudio: FetchAudio;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  hardwareKeys: HardwareKeys;
  /**
   * True when the latest press was a secondary click on iPad or Mac, where Gesture Handler reports
   * it as a tap. Elsewhere it is always false, because Gesture Handler tells the buttons apart.
   */
  isSecondaryPress: () => boolean;
  midiPort: MidiPort;
  microphone: Microphone;
  networkStatus: NetworkStatus;
  /** Opens the app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  pluginHost: PluginHost;
  samplePreview: SamplePreview;
  sampleTools: SampleTools;
  VideoView: ComponentType<VideoViewProps>;
  WebView: ComponentType<WebViewProps>;
}
