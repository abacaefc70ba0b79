import { DOWNLOAD_LIMIT_MB, TEMPORARY_DIRECTORY } from '@polyrow/contracts';

import { createNodeFileStorage } from '../../../../../dev/storage/node-file-storage';
import { createTemporaryDirectory } from '../../../../../test/support/test-services';
import {
  createFetchAudio,
  DOWNLOAD_TIMEOUT_MS,
  type DownloadControls,
} from '../create-fetch-audio';

const AUDIO_URL = 'https://sounds.invalid/kick.wav';

/** Starts a download that has written some data and ends when the test says so. */
async function startDownload(url = AUDIO_URL, signal?: AbortSignal) {
  const storage = createNodeFileStorage(createTemporaryDirectory());
  let controls: DownloadControls;
  let finishDownload: () => void;
  const fetchAudio = createFetchAudio(async (_url, path, downloadControls) => {
    controls = downloadControls;
    await storage.writeText(path, 'partial');
    await new Promise<void>((resolve, reject) => {
      finishDownload = resolve;
      controls.signal.addEventListener('abort', reject);
    });
  }, storage);
  const result = fetchAudio(url, { signal }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return {
    result,
    controls,
    finishDownload,
    listFiles: () => storage.listDirectory(TEMPORARY_DIRECTORY),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stalled download times out and leaves no file', async () => {
  const { result, listFiles } = await startDownload();
  await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);
  expect(await result).toMatchObject({ code: 'downloadTimedOut' });
  expect(await listFiles()).toEqual([]);
});

test('a slow download that advances does not time out', async () => {
  const { result, controls, finishDownload } = await startDownload();
  for (const bytesWritten of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS / 2);
    controls.onProgress({ bytesWritten, totalBytes: 3 });
  }
  finishDownload();
  expect(await result).toMatchObject({ name: 'kick.wav' });
});

test.each([
  { bytesWritten: 1, totalBytes: DOWNLOAD_LIMIT_MB * 1e6 + 1 },
  { bytesWritten: DOWNLOAD_LIMIT_MB * 1e6 + 1, totalBytes: -1 },
])('the size limit ends a download at %j', async (progress) => {
  const { result, controls } = await startDownload();
  controls.onProgress(progress);
  expect(await result).toMatchObject({ code: 'downloadTooLarge' });
});

test('a stalled download can be cancelled', async () => {
  const controller = new AbortController();
  const { result } = await startDownload(AUDIO_URL, controller.signal);
  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await result).toMatchObject({ code: 'cancelled' });
});

test.each(['file:///kick.wav', 'data:audio/wav;base64,AA', 'blob:https://sounds.invalid/1'])(
  '%s is refused before any download',
  async (url) => {
    const { result, controls } = await startDownload(url);
    expect(await result).toMatchObject({ code: 'unsupportedLink' });
    expect(controls).toBeUndefined();
  },
);

test("a URL's file name does not reach the path", async () => {
  const { result, finishDownload } = await startDownload(
    'https://sounds.invalid/..%2F..%2Fkick.mp3?a=b',
  );
  finishDownload();
  expect((await result).path).toMatch(/^temporary\/[\w-]+\.mp3$/);
});
