import type { HybridObject } from 'react-native-nitro-modules';

/** One run of the system's decoder. Paths are absolute. The work runs on Nitro's thread pool. */
export interface AudioExtraction extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  extractAudio(
    sourcePath: string,
    destinationPath: string,
    maxSeconds: number,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  cancelExtraction(): void;
}
