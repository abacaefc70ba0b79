import { unpackProjectArchive } from '@/features/archive/unpack-project-archive';
import { createStemPaths, findExportProblem, listStemFiles } from '@/features/export/export-plan';
import { loadProjectDirectory } from '@/features/persistence/storage/project-file';
import { PROJECT_FILE_NAME, SAMPLES_DIRECTORY_NAME } from '@/features/project/project-paths';
import { ServiceError, type ExportRequest } from '@polyrow/contracts';
import { getById, type Project } from '@polyrow/project';
import { createSequencer } from '@polyrow/sequencer';

import { parseRenderArguments } from './render-arguments';
import { runCommand, type CommandContext } from './run-command';

async function openProject(
  { services: { fileStorage }, temporaryDirectory }: CommandContext,
  inputPath: string,
) {
  const entry = await fileStorage.getEntry(inputPath);
  if (entry === null) throw new ServiceError('fileNotFound');
  if (entry.isDirectory)
    return { project: await loadProjectDirectory(fileStorage, inputPath), directory: inputPath };
  const directory = `${temporaryDirectory}/project`;
  const { project } = await unpackProjectArchive(fileStorage, inputPath, directory);
  return { project, directory };
}

function assertInputIsKept(
  inputPath: string,
  project: Project,
  { mixPath, stems }: ExportRequest,
): void {
  const inputPaths = new Set([
    inputPath,
    `${inputPath}/${PROJECT_FILE_NAME}`,
    ...project.samples.map(({ fileName }) => `${inputPath}/${SAMPLES_DIRECTORY_NAME}/${fileName}`),
  ]);
  const outputPaths = [
    mixPath,
    ...Object.values(stems?.pathsByTrackId ?? {}),
    ...(stems?.returnPaths ?? []),
  ];
  if (outputPaths.some((outputPath) => outputPath !== null && inputPaths.has(outputPath))) {
    throw new Error('The output would overwrite a file of the project.');
  }
}

void runCommand(async (context) => {
  const { audioEngine } = context.services;
  const { inputPath, stemsDirectory, includeReturns, ...options } = parseRenderArguments();
  const { project, directory } = await openProject(context, inputPath);

  // Stems are separate files here, so only the size of one file is limited.
  const problem = findExportProblem(project, { ...options, includeReturns, content: 'mix' });
  if (problem !== null) throw new Error(problem);
  const stems =
    stemsDirectory === null
      ? null
      : createStemPaths(listStemFiles(project, includeReturns), stemsDirectory);
  const request = { ...options, stems };
  assertInputIsKept(inputPath, project, request);

  audioEngine.applyUpdate(
    createSequencer().compileChanges(project, `${directory}/${SAMPLES_DIRECTORY_NAME}`),
  );
  const missingFileNames = (await audioEngine.waitUntilReady()).map(
    (id) => getById(project.samples, id).fileName,
  );
  if (missingFileNames.length > 0)
    throw new Error(`Could not read audio: ${missingFileNames.join(', ')}`);

  const { outcome, peak } = await audioEngine.exportAudio(request);
  if (outcome === 'storageFull') throw new ServiceError('storageFull');
  if (peak > 1)
    console.error(`The audio clips: its peak is +${(20 * Math.log10(peak)).toFixed(1)} dB.`);
});
