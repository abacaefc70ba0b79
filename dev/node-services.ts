import { createAudioEngine, createSampleTools } from '@polyrow/audio-engine';

import { loadHybridObject } from './node-host';
import { createNodeFileStorage } from './storage/node-file-storage';

/** The services that run in Node, for the preview host and the CLI. Dispose the engine after use. */
export function createNodeServices(rootDirectory: string) {
  const fileStorage = createNodeFileStorage(rootDirectory);
  return {
    fileStorage,
    audioEngine: createAudioEngine(loadHybridObject('AudioEngine'), rootDirectory),
    sampleTools: createSampleTools(loadHybridObject('SampleTools'), rootDirectory),
  };
}
