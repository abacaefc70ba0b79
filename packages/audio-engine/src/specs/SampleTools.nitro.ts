import type { HybridObject } from 'react-native-nitro-modules';

export interface SampleTools extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  readonly blockFrameCount: number;
}
