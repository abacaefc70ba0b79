import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseProject } from '@polyrow/project';

import { createHits, DRUM_SAMPLE_RATE } from '../../../test/support/drum-loops';
import { createTemporaryDirectory } from '../../../test/support/test-services';
import { encodeWav } from '../../storage/encode-wav';

function runImport(content: Uint8Array | string, ...options: string[]) {
  const directory = createTemporaryDirectory();
  const inputPath = path.join(directory, 'Break.wav');
  const outputDirectory = path.join(directory, 'project');
  writeFileSync(inputPath, content);
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/cli/import.ts', inputPath, '--output', outputDirectory, ...options],
    { encoding: 'utf8' },
  );
  return { ...result, outputDirectory };
}

test('a loop becomes a project with one sliced sampler track', () => {
  const wav = encodeWav([createHits([1, 1, 1, 1]).signal], DRUM_SAMPLE_RATE);
  const { outputDirectory } = runImport(wav, '--slice', 'transient');

  const text = readFileSync(path.join(outputDirectory, 'project.json'), 'utf8');
  const { tracks, instruments, samples } = parseProject(JSON.parse(text));
  expect(tracks).toMatchObject([{ name: 'Break', kind: 'sampler' }]);
  expect(instruments).toHaveLength(1);
  expect(instruments[0]!.state).toHaveProperty('slices.length', 4);
  expect(existsSync(path.join(outputDirectory, 'samples', samples[0]!.fileName))).toBe(true);
});

test('an unreadable file fails with the message and writes nothing', () => {
  const { status, stderr, outputDirectory } = runImport('RIFF....WAVEnot audio');
  expect({ status, stderr }).toEqual({ status: 1, stderr: 'Could not read audio\n' });
  expect(existsSync(outputDirectory)).toBe(false);
});
