import { createAudioEngine, createSampleTools } from '@polyrow/audio-engine';

import { createFakePlugins } from './fakes/fake-plugins';
import { loadHybridObject } from './node-host';
import { createNodeFileStorage } from './storage/node-file-storage';

/** The services that run in Node, for the preview host and the CLI. Dispose the engine after use. */
export function createNodeServices(rootDirectory: string) {
  const fileStorage = createNodeFileStorage(rootDirectory);
  const audioEngine = createAudioEngine(loadHybridObject('AudioEngine'), rootDirectory);
  return {
    fileStorage,
    audioEngine,
    ...createFakePlugins(audioEngine),
    sampleTools: createSampleTools(loadHybridObject('SampleTools'), rootDirectory),
  };
}
