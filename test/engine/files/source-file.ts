import { readFile, replaceFile } from '../../../dev/storage/file-helpers';
import { createTestServices } from '../../support/test-services';
import { decodeWav } from '../../support/wav-file';

export const SOURCE_PATH = 'source';
export const CONVERTED_PATH = 'converted/sample.wav';

/** Returns real sample tools whose storage holds bytes at SOURCE_PATH. */
export async function storeSource(bytes: Uint8Array) {
  const services = createTestServices();
  await replaceFile(services.fileStorage, SOURCE_PATH, bytes);
  return services;
}

/** The engine writes 16-bit and 24-bit integers, and 32-bit floats. */
function readChannels(bytes: Uint8Array, channelCount: number): Float32Array[] {
  const { bitDepth, frameCount } = decodeWav(bytes);
  const file = Buffer.from(bytes);
  const dataOffset = file.indexOf('data') + 8;
  return Array.from({ length: channelCount }, (_, channel) =>
    new Float32Array(frameCount).map((_level, frame) => {
      const offset = dataOffset + ((frame * channelCount + channel) * bitDepth) / 8;
      if (bitDepth === 32) return file.readFloatLE(offset);
      return file.readIntLE(offset, bitDepth / 8) / 2 ** (bitDepth - 1);
    }),
  );
}

export async function convertSource(bytes: Uint8Array) {
  const { sampleTools, fileStorage } = await storeSource(bytes);
  const audio = await sampleTools.convertAudio(SOURCE_PATH, CONVERTED_PATH);
  const channels = readChannels(await readFile(fileStorage, CONVERTED_PATH), audio.channelCount);
  return { audio, channels };
}
