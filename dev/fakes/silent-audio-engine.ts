import {
  createEventSource,
  ServiceError,
  STOPPED_STATUS,
  type AudioEngine,
  type FileStorage,
  type OperationOptions,
  type PlaybackStatus,
  type RenderResult,
} from '@polyrow/contracts';

import { encodeWav } from '../storage/encode-wav';
import { replaceFile } from '../storage/file-helpers';

const SAMPLE_RATE = 48000;
const FILE_FRAME_COUNT = 4800;

export interface SilentAudioEngine extends AudioEngine {
  readonly sampleRate: number;
  renderFrames(frameCount: number): Float32Array;
  /** Changes the status and reports it. Positions do not advance by themselves. */
  updateStatus(changes: Partial<PlaybackStatus>): void;
  dispose(): void;
}

function ignoreCommand(): void {}

/** For tests of screens. It follows the transport commands, and every file it renders is silent. */
export function createSilentAudioEngine(storage: FileStorage): SilentAudioEngine {
  const statusEvents = createEventSource<PlaybackStatus>();
  let status = STOPPED_STATUS;
  let finishCapture = ignoreCommand;

  function updateStatus(changes: Partial<PlaybackStatus>): void {
    status = { ...status, ...changes };
    statusEvents.emitEvent(status);
  }

  async function writeSilence(
    paths: (string | null)[],
    sampleRate: number,
    { onProgress, signal }: OperationOptions = {},
  ): Promise<RenderResult> {
    if (signal?.aborted) throw new ServiceError('cancelled');
    const silence = new Float32Array(FILE_FRAME_COUNT);
    for (const path of paths) {
      if (path !== null)
        await replaceFile(storage, path, encodeWav([silence, silence], sampleRate));
    }
    onProgress?.(1);
    return { frameCount: FILE_FRAME_COUNT, sampleRate, peak: 0, outcome: 'complete' };
  }

  return {
    sampleRate: SAMPLE_RATE,
    renderFrames: (frameCount) => new Float32Array(2 * frameCount),
    updateStatus,
    dispose: ignoreCommand,

    applyUpdate: ignoreCommand,
    waitUntilReady: async () => [],
    startPlayback: ({ source, startRow }) =>
      updateStatus({
        isPlaying: true,
        sectionId: source.kind === 'song' ? source.sectionId : null,
        patternId: source.kind === 'pattern' ? source.patternId : null,
        patternRow: startRow,
      }),
    stopPlayback: () => updateStatus(STOPPED_STATUS),
    setSongLoopMode: ignoreCommand,
    setCue: (pendingCue) => updateStatus({ pendingCue }),
    setMetronomeEnabled: ignoreCommand,
    startNote: ignoreCommand,
    stopNote: ignoreCommand,
    setParameterHeld: ignoreCommand,
    subscribeToStatus: statusEvents.addListener,
    setProbe: ignoreCommand,

    exportAudio({ mixPath, stems, sampleRate }, options) {
      const stemPaths = stems ? [...Object.values(stems.pathsByTrackId), ...stems.returnPaths] : [];
      return writeSilence([mixPath, ...stemPaths], sampleRate, options);
    },
    bounceTrack: ({ path }, options) => writeSilence([path], SAMPLE_RATE, options),
    async captureChannel({ path }) {
      await new Promise<void>((resolve) => {
        finishCapture = resolve;
      });
      return writeSilence([path], SAMPLE_RATE);
    },
    stopCapture: () => finishCapture(),
  };
}
