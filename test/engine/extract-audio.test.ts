import { setImmediate } from 'node:timers/promises';

import { createExtractAudio, MAX_EXTRACTED_SECONDS } from '@polyrow/audio-engine';
import { LIMITS } from '@polyrow/project';

import { loadHybridObject } from '../../dev/node-host';
import { encodeWav } from '../../dev/storage/encode-wav';
import { readFile, replaceFile } from '../../dev/storage/file-helpers';
import { createTestServices } from '../support/test-services';

// The Node host decodes WAV where a phone uses its system decoder. The rest is the phone's code.
const SAMPLE_RATE = 8000;

async function prepareExtraction(sourceBytes: Uint8Array) {
  const { fileStorage, rootDirectory, sampleTools } = createTestServices();
  await replaceFile(fileStorage, 'source', sourceBytes);
  const extractAudio = createExtractAudio(() => loadHybridObject('AudioExtraction'), rootDirectory);
  return { extractAudio, fileStorage, sampleTools };
}

function createSilence(seconds: number): Uint8Array {
  return encodeWav([new Float32Array(seconds * SAMPLE_RATE)], SAMPLE_RATE);
}

test('keeps the samples of both channels', async () => {
  const channels = [Float32Array.of(0.25, 0.5), Float32Array.of(-0.25, -0.5)];
  const { extractAudio, fileStorage } = await prepareExtraction(encodeWav(channels, SAMPLE_RATE));

  const bytes = await readFile(fileStorage, await extractAudio('source'));

  expect([...new Float32Array(bytes.slice(-16).buffer)]).toEqual([0.25, -0.25, 0.5, -0.5]);
});

test('stops just past the import limit', async () => {
  const { extractAudio, sampleTools } = await prepareExtraction(
    createSilence(LIMITS.importSeconds + 30),
  );

  const { frameCount } = await sampleTools.repairWav(await extractAudio('source'));

  expect(frameCount).toBe(MAX_EXTRACTED_SECONDS * SAMPLE_RATE);
});

test('reports rising progress that ends at 1', async () => {
  const { extractAudio } = await prepareExtraction(createSilence(5));
  const fractions: number[] = [];

  await extractAudio('source', { onProgress: (fraction) => fractions.push(fraction) });
  await setImmediate();

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('leaves no file when it is cancelled', async () => {
  const { extractAudio, fileStorage } = await prepareExtraction(
    createSilence(LIMITS.importSeconds),
  );
  const controller = new AbortController();

  const extraction = extractAudio('source', { signal: controller.signal });
  controller.abort();

  await expect(extraction).rejects.toMatchObject({ code: 'cancelled' });
  expect(await fileStorage.listDirectory('temporary')).toEqual([]);
});

test('rejects a file that is not audio', async () => {
  const { extractAudio } = await prepareExtraction(new Uint8Array(100));

  await expect(extractAudio('source')).rejects.toMatchObject({ code: 'unreadableAudio' });
});
