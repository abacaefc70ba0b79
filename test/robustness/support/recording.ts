import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { produce } from 'immer';

import { encodeUpdate } from '@polyrow/audio-engine/src/encode-update';
import { createKeyRegistry } from '@polyrow/audio-engine/src/key-registry';
import type { Project } from '@polyrow/project';
import { createSequencer } from '@polyrow/sequencer';

import { writeTestSamples } from '../../support/engine-samples';

export type EncodedUpdate = ReturnType<typeof encodeUpdate>;

const SAMPLES_DIRECTORY_NAME = 'samples';

/** The project, followed by its version after each edit. */
export function listVersions(
  project: Project,
  edits: readonly ((draft: Project) => unknown)[],
): Project[] {
  const versions = [project];
  for (const applyEdit of edits) {
    versions.push(produce(versions.at(-1)!, (draft) => void applyEdit(draft)));
  }
  return versions;
}

/** The updates that the app sends for these versions of a project. Writes the samples' files. */
export function encodeVersions(versions: readonly Project[], directory: string): EncodedUpdate[] {
  const samples = new Set(versions.flatMap((version) => version.samples));
  writeTestSamples([...samples], path.join(directory, SAMPLES_DIRECTORY_NAME));
  const sequencer = createSequencer();
  const keys = createKeyRegistry();
  return versions.map((version) =>
    encodeUpdate(sequencer.compileChanges(version, SAMPLES_DIRECTORY_NAME), keys, (samplePath) =>
      path.join(directory, samplePath),
    ),
  );
}

/** Writes the file that readRecording in cpp/Recording.cpp reads, and returns its path. */
export function writeRecording(updates: readonly EncodedUpdate[], directory: string): string {
  const recordingPath = path.join(directory, 'recording');
  const chunks = updates.flatMap(({ values, strings }) => [
    Buffer.from(`${values.byteLength / Float64Array.BYTES_PER_ELEMENT} ${strings.length}\n`),
    Buffer.from(values),
    ...strings.map((text) => Buffer.from(`${text}\n`)),
  ]);
  writeFileSync(recordingPath, Buffer.concat(chunks));
  return recordingPath;
}

export function recordVersions(versions: readonly Project[], directory: string): string {
  return writeRecording(encodeVersions(versions, directory), directory);
}
