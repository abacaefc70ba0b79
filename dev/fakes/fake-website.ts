import { getUrlFileName } from '@/services/audio-links';
import type { Downloader } from '@/services/create-fetch-audio';
import { ServiceError, type FileStorage } from '@polyrow/contracts';

import { encodeWav } from '../storage/encode-wav';
import { replaceFile } from '../storage/file-helpers';
import { GENERATED_SAMPLE_RATE, generatePlucks } from './generated-audio';

const SECONDS_BY_FILE_NAME: Record<string, number> = { 'Pluck.wav': 0.4, 'Pluck Loop.wav': 3.2 };
const REFUSED_FILE_NAME = 'Refused.wav';
const STALLED_FILE_NAME = 'Never answers.wav';

export const FAKE_AUDIO_URLS = [
  ...Object.keys(SECONDS_BY_FILE_NAME),
  REFUSED_FILE_NAME,
  STALLED_FILE_NAME,
].map((fileName) => `https://sounds.invalid/${encodeURIComponent(fileName)}`);

/** Serves generated files by name and makes no request. Any other name is refused. */
export function createFakeDownloader(storage: FileStorage): Downloader {
  return async (url, path, { signal, onProgress }) => {
    const fileName = getUrlFileName(url);
    if (fileName === STALLED_FILE_NAME) {
      await new Promise((_, reject) => signal.addEventListener('abort', reject));
    }
    const seconds = SECONDS_BY_FILE_NAME[fileName];
    if (seconds === undefined) throw new ServiceError('downloadRefused');
    const samples = generatePlucks(0, seconds * GENERATED_SAMPLE_RATE);
    const wav = encodeWav([samples], GENERATED_SAMPLE_RATE);
    await replaceFile(storage, path, wav);
    onProgress({ bytesWritten: wav.length, totalBytes: wav.length });
  };
}
