import { getUrlFileName } from '@/services/audio-links';
import { ServiceError, type FetchAudio, type FileStorage } from '@polyrow/contracts';

import { GENERATED_SAMPLE_RATE, generatePlucks } from '../../dev/fakes/generated-audio';
import { encodeWav } from '../../dev/storage/encode-wav';
import { storeTemporaryFile } from '../../dev/storage/file-helpers';

const ERROR_CODES = {
  timeout: 'downloadTimedOut',
  refusal: 'downloadRefused',
  failure: 'downloadFailed',
} as const;

/** "html" is a server that answers with a page instead of audio. */
export type FakeResponse = 'wav' | 'html' | keyof typeof ERROR_CODES;

export interface FakeFetchAudio extends FetchAudio {
  /** The default is "wav". */
  setResponse(response: FakeResponse): void;
}

export function createTestWav(frameCount = GENERATED_SAMPLE_RATE / 2): Uint8Array {
  return encodeWav([generatePlucks(0, frameCount)], GENERATED_SAMPLE_RATE);
}

export function createFakeFetchAudio(storage: FileStorage): FakeFetchAudio {
  let response: FakeResponse = 'wav';
  const fetchAudio: FetchAudio = async (url) => {
    if (response !== 'wav' && response !== 'html') throw new ServiceError(ERROR_CODES[response]);
    const bytes =
      response === 'wav' ? createTestWav() : new TextEncoder().encode('<!doctype html>');
    return storeTemporaryFile(storage, getUrlFileName(url), bytes);
  };
  return Object.assign(fetchAudio, {
    setResponse(newResponse: FakeResponse) {
      response = newResponse;
    },
  });
}
