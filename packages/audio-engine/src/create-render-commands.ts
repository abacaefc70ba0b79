import type {
  AudioEngine,
  ExportRequest,
  OperationOptions,
  RenderResult,
} from '@polyrow/contracts';

import { MASTER_KEY, NO_KEY, type KeyRegistry } from './key-registry';
import { runNativeOperation } from './run-native-operation';
import type { AudioEngine as AudioEngineSpec, NativeRenderResult } from './specs/AudioEngine.nitro';

type RenderCommands = Pick<AudioEngine, 'exportAudio' | 'bounceTrack' | 'captureChannel'>;
type JobStarter = (
  jobId: number,
  onProgress: (fraction: number) => void,
) => Promise<NativeRenderResult>;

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

  async function runJob(startJob: JobStarter, options?: OperationOptions): Promise<RenderResult> {
    const jobId = ++latestJobId;
    const { isStorageFull, ...result } = await runNativeOperation(
      {
        start: (reportProgress) => startJob(jobId, reportProgress),
        cancel: () => getNative().cancelJob(jobId),
      },
      options,
    );
    return { ...result, outcome: isStorageFull ? 'storageFull' : 'complete' };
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
      runJob(() =>
        getNative().captureChannel(keys.getChannelKey(channel), resolvePath(path), isBarAligned),
      ),
  };
}
