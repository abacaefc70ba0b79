import {
  ServiceError,
  type AudioEngine,
  type ExportRequest,
  type OperationOptions,
  type RenderResult,
} from '@polyrow/contracts';

import { convertNativeError } from './convert-native-error';
import { MASTER_KEY, NO_KEY, type KeyRegistry } from './key-registry';
import type { AudioEngine as AudioEngineSpec, NativeRenderResult } from './specs/AudioEngine.nitro';

type RenderCommands = Pick<AudioEngine, 'exportAudio' | 'bounceTrack' | 'captureChannel'>;
type JobStarter = (
  jobId: number,
  onProgress: (fraction: number) => void,
) => Promise<NativeRenderResult>;

async function waitForResult(start: () => Promise<NativeRenderResult>): Promise<RenderResult> {
  try {
    const { isStorageFull, ...result } = await start();
    return { ...result, outcome: isStorageFull ? 'storageFull' : 'complete' };
  } catch (error) {
    throw convertNativeError(error);
  }
}

function listExportFiles({ mixPath, stems }: ExportRequest, keys: KeyRegistry) {
  const files = [
    { key: MASTER_KEY, path: mixPath },
    ...(stems?.returnPaths ?? []).map((path, key) => ({ key, path })),
    ...Object.entries(stems?.pathsByTrackId ?? {}).map(([id, path]) => ({
      key: keys.getKey(id),
      path,
    })),
  ];
  return files.flatMap(({ key, path }) => (path === null ? [] : [{ key, path }]));
}

export function createRenderCommands(
  getNative: () => AudioEngineSpec,
  keys: KeyRegistry,
  resolvePath: (path: string) => string,
): RenderCommands {
  let latestJobId = 0;

  async function runJob(startJob: JobStarter, { onProgress, signal }: OperationOptions = {}) {
    if (signal?.aborted) throw new ServiceError('cancelled');
    const jobId = ++latestJobId;
    const cancelJob = () => getNative().cancelJob(jobId);
    signal?.addEventListener('abort', cancelJob);
    try {
      return await waitForResult(() => startJob(jobId, (fraction) => onProgress?.(fraction)));
    } finally {
      signal?.removeEventListener('abort', cancelJob);
    }
  }

  return {
    exportAudio(request, options) {
      const files = listExportFiles(request, keys);
      const nativeRequest = {
        patternKey: request.range.kind === 'song' ? NO_KEY : keys.getKey(request.range.patternId),
        channelKeys: files.map((file) => file.key),
        paths: files.map((file) => resolvePath(file.path)),
        sampleRate: request.sampleRate,
        bitDepth: request.bitDepth,
        includeTail: request.includeTail,
        threadCount: request.threadCount ?? 0,
      };
      return runJob(
        (jobId, onProgress) => getNative().exportAudio(jobId, nativeRequest, onProgress),
        options,
      );
    },
    bounceTrack(request, options) {
      const nativeRequest = {
        trackKey: keys.getKey(request.trackId),
        patternKey: keys.getKey(request.patternId),
        wrapsTail: request.tail === 'wrap',
        path: resolvePath(request.path),
      };
      return runJob(
        (jobId, onProgress) => getNative().bounceTrack(jobId, nativeRequest, onProgress),
        options,
      );
    },
    captureChannel: ({ channel, path, isBarAligned }) =>
      waitForResult(() =>
        getNative().captureChannel(keys.getChannelKey(channel), resolvePath(path), isBarAligned),
      ),
  };
}
