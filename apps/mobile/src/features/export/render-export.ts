import { writeZip } from '@/features/archive/zip/write-zip';
import { toSafeFileName } from '@/features/archive/safe-file-name';
import {
  TEMPORARY_DIRECTORY,
  type OperationOptions,
  type RenderResult,
  type Services,
} from '@polyrow/contracts';
import { getById, type Project } from '@polyrow/project';

import { createStemPaths, listStemFiles, type ExportOptions } from './export-plan';

type ExportServices = Pick<Services, 'audioEngine' | 'fileStorage'>;

/** A receiving app may read a file after the sheet closes, so it stays until the next export. */
const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;

export interface ExportedFile {
  label: string;
  path: string;
  trackId: string | null;
}

export interface RenderedExport extends RenderResult {
  files: ExportedFile[];
  /** Where packStems puts the archive; null for a mix. */
  archivePath: string | null;
}

function getExportName(project: Project, { range }: ExportOptions): string {
  const suffix =
    range.kind === 'pattern' ? ` - ${getById(project.patterns, range.patternId).name}` : '';
  return toSafeFileName(project.name + suffix);
}

/** Renders the project, which the engine must hold, into a new temporary directory. */
export async function renderExport(
  { audioEngine, fileStorage }: ExportServices,
  project: Project,
  options: ExportOptions,
  operation: OperationOptions,
): Promise<RenderedExport> {
  await fileStorage.deleteEntry(EXPORT_DIRECTORY);
  // Waveforms are cached by path, so no two exports share one.
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}`;
  const name = getExportName(project, options);
  const mixPath = options.content === 'mix' ? `${directory}/${name}.wav` : null;
  const stemFiles = mixPath === null ? listStemFiles(project, options.includeReturns) : [];
  const stems = mixPath === null ? createStemPaths(stemFiles, directory) : null;

  const { range, sampleRate, bitDepth, includeTail } = options;
  const result = await audioEngine.exportAudio(
    { range, sampleRate, bitDepth, includeTail, mixPath, stems, threadCount: null },
    operation,
  );
  if (mixPath !== null)
    return {
      ...result,
      files: [{ label: 'Mix', path: mixPath, trackId: null }],
      archivePath: null,
    };
  const files = stemFiles.map(({ label, fileName, source }) => ({
    label,
    path: `${directory}/${fileName}`,
    trackId: source.kind === 'track' ? source.trackId : null,
  }));
  return { ...result, files, archivePath: `${directory}/${name} stems.zip` };
}

export function packStems(
  { fileStorage }: ExportServices,
  files: ExportedFile[],
  archivePath: string,
  operation: OperationOptions,
): Promise<void> {
  const sources = files.map(({ path }) => ({ name: path.slice(path.lastIndexOf('/') + 1), path }));
  return writeZip(fileStorage, sources, archivePath, operation);
}
