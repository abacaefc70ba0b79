import { toSafeFileName } from '@/features/archive/safe-file-name';
import type { ExportRequest, RenderRange } from '@polyrow/contracts';
import {
  formatListNumber,
  getById,
  getMixerParameterPath,
  getPatternSeconds,
  getSongSeconds,
  type Project,
  type Track,
} from '@polyrow/project';

export interface ExportOptions {
  content: 'mix' | 'stems';
  range: RenderRange;
  sampleRate: number;
  bitDepth: ExportRequest['bitDepth'];
  includeTail: boolean;
  includeReturns: boolean;
}

export interface StemFile {
  source: { kind: 'track'; trackId: string } | { kind: 'return'; returnIndex: 0 | 1 };
  label: string;
  fileName: string;
}

/** Neither a WAV file nor our archives can be larger. */
const MAX_EXPORT_BYTES = 2 ** 32 - 1;

const MAX_TAIL_SECONDS = 30;
const FILE_OVERHEAD_BYTES = 1024;
const RETURNS = [
  { returnIndex: 0, label: 'Return A', sendField: 'sendA' },
  { returnIndex: 1, label: 'Return B', sendField: 'sendB' },
] as const;

export function isRenderedTrack(track: Track): boolean {
  return track.kind !== 'midi';
}

/** The returns that a track sends to, by its stored level, a lane or a macro. */
export function listUsedReturns(project: Project) {
  return RETURNS.filter(({ sendField }) => {
    const path = getMixerParameterPath(sendField);
    return project.tracks.some(
      (track) =>
        track[sendField] > 0 ||
        track.automation.some((lane) => lane.paramPath === path) ||
        track.macros.some((macro) => macro.targetParam === path),
    );
  });
}

export function listStemFiles(project: Project, includeReturns: boolean): StemFile[] {
  const trackStems = project.tracks.flatMap((track, index): StemFile[] =>
    isRenderedTrack(track)
      ? [
          {
            source: { kind: 'track', trackId: track.id },
            label: track.name,
            fileName: `${formatListNumber(index)} ${toSafeFileName(track.name)}.wav`,
          },
        ]
      : [],
  );
  const returnStems = (includeReturns ? listUsedReturns(project) : []).map(
    ({ returnIndex, label }): StemFile => ({
      source: { kind: 'return', returnIndex },
      label,
      fileName: `${formatListNumber(project.tracks.length + returnIndex)} ${label}.wav`,
    }),
  );
  return [...trackStems, ...returnStems];
}

export function createStemPaths(stemFiles: StemFile[], directory: string): ExportRequest['stems'] {
  const stems: ExportRequest['stems'] = { pathsByTrackId: {}, returnPaths: [null, null] };
  for (const { source, fileName } of stemFiles) {
    const path = `${directory}/${fileName}`;
    if (source.kind === 'track') stems.pathsByTrackId[source.trackId] = path;
    else stems.returnPaths[source.returnIndex] = path;
  }
  return stems;
}

export function getRangeSeconds(project: Project, range: RenderRange): number {
  if (range.kind === 'song') return getSongSeconds(project);
  return getPatternSeconds(getById(project.patterns, range.patternId), project.bpm);
}

/** An upper bound for all files together: a tail counts with its greatest length. */
export function estimateExportBytes(project: Project, options: ExportOptions): number {
  const fileCount =
    options.content === 'mix' ? 1 : listStemFiles(project, options.includeReturns).length;
  const seconds =
    getRangeSeconds(project, options.range) + (options.includeTail ? MAX_TAIL_SECONDS : 0);
  const frameBytes = (2 * options.bitDepth) / 8;
  return fileCount * (Math.ceil(seconds * options.sampleRate) * frameBytes + FILE_OVERHEAD_BYTES);
}

/** Says why the export cannot start, or returns null. */
export function findExportProblem(project: Project, options: ExportOptions): string | null {
  if (!project.tracks.some(isRenderedTrack))
    return 'Every track is a MIDI track, so there is no audio.';
  if (estimateExportBytes(project, options) <= MAX_EXPORT_BYTES) return null;
  const container = options.content === 'mix' ? 'A WAV file' : 'The archive of stems';
  return `${container} holds up to 4 GB. Choose 16 bit, a lower sample rate or a shorter range.`;
}
