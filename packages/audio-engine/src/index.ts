export { convertNativeError } from './convert-native-error';
export {
  createAudioEngine,
  type AudioEngineSpec,
  type NativeAudioEngine,
} from './create-audio-engine';
export { createSampleTools } from './create-sample-tools';
