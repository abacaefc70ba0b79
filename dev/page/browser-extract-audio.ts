import { MAX_EXTRACTED_SECONDS } from '@polyrow/audio-engine';
import { ServiceError, type ExtractAudio, type FileStorage } from '@polyrow/contracts';

import { PREVIEW_SAMPLE_RATE } from '../rpc/protocol';
import { encodeWav } from '../storage/encode-wav';
import { readFile, storeTemporaryFile } from '../storage/file-helpers';

const MAX_FRAME_COUNT = MAX_EXTRACTED_SECONDS * PREVIEW_SAMPLE_RATE;

function hasVideoTrack(media: Blob): Promise<boolean> {
  const video = document.createElement('video');
  return new Promise<boolean>((resolve) => {
    video.addEventListener('loadedmetadata', () => resolve(video.videoWidth > 0));
    video.addEventListener('error', () => resolve(false));
    video.src = URL.createObjectURL(media);
  }).finally(() => URL.revokeObjectURL(video.src));
}

async function decodeAudio(media: Blob): Promise<AudioBuffer> {
  const context = new OfflineAudioContext({ length: 1, sampleRate: PREVIEW_SAMPLE_RATE });
  try {
    return await context.decodeAudioData(await media.arrayBuffer());
  } catch (cause) {
    const code = (await hasVideoTrack(media)) ? 'noAudioInVideo' : 'unreadableAudio';
    throw new ServiceError(code, { cause });
  }
}

export function createBrowserExtractAudio(storage: FileStorage): ExtractAudio {
  return async (sourcePath, { onProgress, signal } = {}) => {
    const audio = await decodeAudio(new Blob([await readFile(storage, sourcePath)]));
    if (signal?.aborted) throw new ServiceError('cancelled');
    onProgress?.(0.5);

    const channels = Array.from({ length: audio.numberOfChannels }, (_, channelIndex) =>
      audio.getChannelData(channelIndex).subarray(0, MAX_FRAME_COUNT),
    );
    const wav = encodeWav(channels, audio.sampleRate);
    const { path } = await storeTemporaryFile(storage, 'extracted.wav', wav);
    onProgress?.(1);
    return path;
  };
}
