import { readFileSync } from 'node:fs';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { getSongSeconds } from '@polyrow/project';

import { buildProject, buildStep, buildSynth } from '../support/engine-projects';
import { pressButton } from '../support/library-screen';
import { openProjectInApp, pressControl } from '../support/project-screen';
import { measurePeak } from '../support/signal-analysis';
import { createRealEngineTestServices } from '../support/test-services';
import { decodeWav } from '../support/wav-file';

test('three tracks export as three WAV files of the song length, in the share sheet', async () => {
  const tracks = ['Bass', 'Lead/Solo', 'Pad'].map((name, index) => ({
    name,
    instrument: buildSynth(),
    steps: [buildStep(4 * index)],
  }));
  const project = buildProject({ tracks });
  const { fileSharing, rootDirectory } = await openProjectInApp(
    project,
    createRealEngineTestServices(),
  );

  await pressButton('Project menu');
  await pressButton(/^Export audio/);
  await pressControl('radio', 'Stems');
  await pressButton(/^Export 3 stems/);
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1), { timeout: 20000 });

  const files = unzipSync(
    new Uint8Array(readFileSync(path.join(rootDirectory, fileSharing.sharedFiles[0].path))),
  );
  expect(Object.keys(files)).toEqual(['01 Bass.wav', '02 Lead-Solo.wav', '03 Pad.wav']);
  for (const stem of Object.values(files).map(decodeWav)) {
    expect(measurePeak(stem.left)).toBeGreaterThan(0.05);
    expect(stem.frameCount / stem.sampleRate).toBe(getSongSeconds(project));
  }
});
