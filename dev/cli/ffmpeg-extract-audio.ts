import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { MAX_EXTRACTED_SECONDS } from '@polyrow/audio-engine/src/create-extract-audio';
import { ServiceError, type ExtractAudio } from '@polyrow/contracts';

const NO_AUDIO_STREAM_PATTERN = /matches no streams/;

/**
 * Stands in for a phone's system decoder. Paths are relative to the file system's root. Without
 * ffmpeg on PATH, every file is unreadable.
 */
export function createFfmpegExtractAudio(temporaryDirectory: string): ExtractAudio {
  return async (sourcePath) => {
    const destinationPath = `${temporaryDirectory}/${randomUUID()}.wav`;
    const { status, stderr, error } = spawnSync(
      'ffmpeg',
      [
        ...['-nostdin', '-loglevel', 'error', '-protocol_whitelist', 'file'],
        ...['-i', `file:/${sourcePath}`, '-map', '0:a:0', '-t', String(MAX_EXTRACTED_SECONDS)],
        ...['-codec:a', 'pcm_f32le', `file:/${destinationPath}`],
      ],
      { encoding: 'utf8' },
    );
    if (status === 0) return destinationPath;
    const hasNoAudio = error === undefined && NO_AUDIO_STREAM_PATTERN.test(stderr);
    throw new ServiceError(hasNoAudio ? 'noAudioInVideo' : 'unreadableAudio', { cause: error });
  };
}
