import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Project } from '@polyrow/project';
import { createSequencer } from '@polyrow/sequencer';

import type { CommandContext } from '../cli/run-command';
import { decodeFloatWav, SAMPLE_RATE, type Channels } from './wav-codec';

/** Renders the song, without its tail, in stereo. */
export type ProjectRenderer = (project: Project) => Promise<Channels>;

/** samplesDirectory is a storage path. */
export function createProjectRenderer(
  { services: { audioEngine }, temporaryDirectory }: CommandContext,
  samplesDirectory: string,
): ProjectRenderer {
  const sequencer = createSequencer();
  const mixPath = `${temporaryDirectory}/mix.wav`;
  return async (project) => {
    audioEngine.applyUpdate(sequencer.compileChanges(project, samplesDirectory));
    const missingIds = await audioEngine.waitUntilReady();
    if (missingIds.length > 0) throw new Error(`Could not read sampleIds=${missingIds.join()}`);
    await audioEngine.exportAudio({
      range: { kind: 'song' },
      mixPath,
      stems: null,
      sampleRate: SAMPLE_RATE,
      bitDepth: 32,
      includeTail: false,
      threadCount: 1,
    });
    return decodeFloatWav(readFileSync(path.resolve(path.sep, mixPath)));
  };
}
