import type { AudioEngine } from './audio-engine';
import type { FilePicker, FileSharing } from './file-exchange';
import type { FileStorage } from './file-storage';
import type { HardwareKeys } from './hardware-keys';
import type { ExtractAudio, SampleTools } from './sample-tools';

/** Everything that the app needs from the device. The entry point hands it to App. */
export interface Services {
  audioEngine: AudioEngine;
  extractAudio: ExtractAudio;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  hardwareKeys: HardwareKeys;
  sampleTools: SampleTools;
}
