import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { serializeProject } from '@/features/persistence/storage/serialize-project';
import { PROJECT_FILE_NAME, SAMPLES_DIRECTORY_NAME } from '@/features/project/project-paths';
import { DEFAULT_SENSITIVITY } from '@/features/sampler/sampler-view';
import { TRUNCATION_MESSAGE } from '@/features/samples/import/describe-import';
import { importAudioFile, type ImportedAudio } from '@/features/samples/import/import-audio-file';
import { ServiceError } from '@polyrow/contracts';
import {
  createProject,
  deleteInstrument,
  LIMITS,
  loadSamplesIntoTrack,
  sliceAtTransients,
  type Project,
} from '@polyrow/project';

import { createFfmpegExtractAudio } from './ffmpeg-extract-audio';
import { runCommand, toStoragePath } from './run-command';

const USAGE =
  'Usage: npm run -s import -- <audio file> --output <project directory> [--slice transient]';

function parseImportArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' }, slice: { type: 'string' } },
  });
  const [input, ...extraInputs] = positionals;
  if (!input || extraInputs.length > 0 || !values.output) throw new Error(USAGE);
  if (values.slice !== undefined && values.slice !== 'transient')
    throw new Error(`--slice must be transient, not "${values.slice}".`);
  return {
    file: { name: path.basename(input), path: toStoragePath(input) },
    outputDirectory: toStoragePath(values.output),
    isSliced: values.slice !== undefined,
  };
}

/** A new project whose only track and instrument is a sampler. */
function buildSamplerProject(audio: ImportedAudio, transientFrames: number[] | null): Project {
  const project = createProject(audio.sample.name, randomUUID, new Date());
  const defaultInstrumentIds = project.instruments.map(({ id }) => id);
  for (const track of project.tracks) loadSamplesIntoTrack(project, track.id, [audio], randomUUID);
  for (const id of defaultInstrumentIds) deleteInstrument(project, id);
  if (transientFrames !== null) {
    for (const { id } of project.instruments) sliceAtTransients(project, id, transientFrames);
  }
  return project;
}

void runCommand(async ({ services, temporaryDirectory }) => {
  const { fileStorage, sampleTools } = services;
  const { file, outputDirectory, isSliced } = parseImportArguments();
  const inputEntry = await fileStorage.getEntry(file.path);
  if (inputEntry === null) throw new ServiceError('fileNotFound');
  const projectPath = `${outputDirectory}/${PROJECT_FILE_NAME}`;
  if ((await fileStorage.getEntry(projectPath)) !== null)
    throw new Error('The output directory already holds a project.');

  // The output directory stays untouched until the audio has been read.
  const audio = await importAudioFile(
    { ...services, extractAudio: createFfmpegExtractAudio(temporaryDirectory) },
    file,
    { destinationDirectory: temporaryDirectory, createId: randomUUID },
  );
  const { frames, fileName } = audio.sample;
  const transientFrames = isSliced
    ? await sampleTools.detectTransients(
        audio.path,
        DEFAULT_SENSITIVITY,
        LIMITS.sliceCount,
        0,
        frames,
      )
    : null;
  const project = buildSamplerProject(audio, transientFrames);

  await fileStorage.copyFile(
    audio.path,
    `${outputDirectory}/${SAMPLES_DIRECTORY_NAME}/${fileName}`,
  );
  await fileStorage.writeText(projectPath, serializeProject(project));
  if (audio.isTruncated) console.error(TRUNCATION_MESSAGE);
});
