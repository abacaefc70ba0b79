import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import {
  buildImpulseSampler,
  buildProject,
  buildStep,
} from '../../../test/support/engine-projects';
import { findOnsetFrames, ROW_FRAMES } from '../../../test/support/engine-rendering';
import { writeTestSamples } from '../../../test/support/engine-samples';
import { createTemporaryDirectory } from '../../../test/support/test-services';
import { decodeWav } from '../../../test/support/wav-file';

function runRender(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/cli/render.ts', ...commandArguments],
    { encoding: 'utf8' },
  );
}

function writeProjectDirectory() {
  const directory = createTemporaryDirectory();
  const projectDirectory = path.join(directory, 'song');
  const project = buildProject({
    tracks: [
      {
        name: 'Click',
        instrument: buildImpulseSampler(),
        steps: [buildStep(0), buildStep(5)],
        sendA: 0.5,
      },
    ],
  });
  mkdirSync(projectDirectory);
  writeFileSync(path.join(projectDirectory, 'project.json'), JSON.stringify(project));
  writeTestSamples(project.samples, path.join(projectDirectory, 'samples'));
  const sampleName = `samples/${project.samples[0].fileName}`;
  return { directory, projectDirectory, sampleName, outputPath: path.join(directory, 'mix.wav') };
}

test('a project directory renders its mix and stems', () => {
  const { directory, projectDirectory, outputPath } = writeProjectDirectory();
  const stemsDirectory = path.join(directory, 'stems');
  runRender(
    projectDirectory,
    '--output',
    outputPath,
    '--stems-directory',
    stemsDirectory,
    '--include-returns',
  );
  expect(findOnsetFrames(decodeWav(readFileSync(outputPath)).left)).toEqual([0, 5 * ROW_FRAMES]);
  expect(readdirSync(stemsDirectory)).toEqual(['01 Click.wav', '02 Return A.wav']);
});

test('a .trackproj renders at the requested rate and depth', () => {
  const { directory, projectDirectory, sampleName, outputPath } = writeProjectDirectory();
  const entries = ['project.json', sampleName].map((name) => [
    name,
    new Uint8Array(readFileSync(path.join(projectDirectory, name))),
  ]);
  const archivePath = path.join(directory, 'song.trackproj');
  writeFileSync(archivePath, zipSync(Object.fromEntries(entries)));
  runRender(archivePath, '--output', outputPath, '--sample-rate', '44100', '--bit-depth', '16');
  expect(decodeWav(readFileSync(outputPath))).toMatchObject({
    sampleRate: 44100,
    bitDepth: 16,
    frameCount: 88200,
  });
});

test('a missing sample fails with its file name', () => {
  const { projectDirectory, sampleName, outputPath } = writeProjectDirectory();
  rmSync(path.join(projectDirectory, sampleName));
  expect(runRender(projectDirectory, '--output', outputPath)).toMatchObject({
    status: 1,
    stderr: `Could not read audio: ${path.basename(sampleName)}\n`,
  });
});

test('an output that is a file of the project is refused', () => {
  const { projectDirectory, sampleName } = writeProjectDirectory();
  const result = runRender(projectDirectory, '--output', path.join(projectDirectory, sampleName));
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('would overwrite') });
});
