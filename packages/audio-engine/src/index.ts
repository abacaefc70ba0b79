export { convertNativeError } from './convert-native-error';
export {
  createAudioEngine,
  type AudioEngineSpec,
  type NativeAudioEngine,
} from './create-audio-engine';
export { createExtractAudio, MAX_EXTRACTED_SECONDS } from './create-extract-audio';
export { createPluginHost } from './create-plugin-host';
export { createSampleTools } from './create-sample-tools';
