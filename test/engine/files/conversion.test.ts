import { LIMITS } from '@polyrow/project';

import { readFile } from '../../../dev/storage/file-helpers';
import {
  AUDIO_VARIANTS,
  buildAiff,
  buildAiffLoopChunks,
  buildCueChunk,
  buildSamplerChunk,
  buildWav,
  encodeFloats,
  encodeIntegers,
  FIXTURE_LEVELS,
  FIXTURE_SAMPLE_RATE,
} from '../../support/audio-file-fixtures';
import { CONVERTED_PATH, convertSource, SOURCE_PATH, storeSource } from './source-file';

const buildSilence = (frameCount: number, sampleRate: number) =>
  buildWav({ sampleRate, data: Buffer.alloc(2 * frameCount) });

describe('formats', () => {
  test.each(AUDIO_VARIANTS)('$name decodes exactly', async ({ bytes, expectedLevels }) => {
    const { audio, channels } = await convertSource(bytes);
    expect(audio).toMatchObject({ sampleRate: FIXTURE_SAMPLE_RATE, channelCount: 1 });
    expect([...channels[0]!.subarray(0, expectedLevels.length)]).toEqual(expectedLevels);
  });

  test('a chunk after RF64 audio is not read as audio', async () => {
    const { bytes } = AUDIO_VARIANTS.find(({ name }) => name === 'RF64')!;
    expect((await convertSource(bytes)).audio.frameCount).toBe(FIXTURE_LEVELS.length);
  });

  test('stereo keeps its channels apart', async () => {
    const { channels } = await convertSource(
      buildWav({ channelCount: 2, data: encodeIntegers([0.5, -0.25], 2) }),
    );
    expect(channels.map(([level]) => level)).toEqual([0.5, -0.25]);
  });

  test('the lowest bit of a 24-bit file survives', async () => {
    const { channels } = await convertSource(
      buildWav({ bitCount: 24, data: encodeIntegers([2 ** -23], 3) }),
    );
    expect(channels[0]![0]).toBe(2 ** -23);
  });

  test('the centre of a 5.1 file reaches both sides equally', async () => {
    const data = encodeIntegers([0, 0, 0.5, 0, 0, 0], 2);
    const [left, right] = (await convertSource(buildWav({ channelCount: 6, data }))).channels;
    expect(left![0]).toBeGreaterThan(0);
    expect(right).toEqual(left);
  });

  test('non-finite floats become silence', async () => {
    const data = encodeFloats([NaN, Infinity, 0.5], 4);
    const { channels } = await convertSource(buildWav({ formatTag: 3, bitCount: 32, data }));
    expect([...channels[0]!]).toEqual([0, 0, 0.5]);
  });
});

describe('metadata', () => {
  const convertChunks = async (...chunksAfter: Buffer[]) =>
    (await convertSource(buildWav({ chunksAfter }))).audio;

  test('a WAV loop has an inclusive end', async () => {
    expect(await convertChunks(buildSamplerChunk(45, 0, 1, 6))).toMatchObject({
      rootNote: 45,
      loop: { startFrame: 1, endFrame: 7, isPingPong: false },
    });
  });

  test('the markers of an AIFF loop are a loop, not cues', async () => {
    const { audio } = await convertSource(buildAiff({ chunks: buildAiffLoopChunks(57, 1, 7) }));
    expect(audio).toMatchObject({
      rootNote: 57,
      loop: { startFrame: 1, endFrame: 7, isPingPong: true },
      cueFrames: [],
    });
  });

  test('root note 0 means no root note', async () => {
    expect((await convertChunks(buildSamplerChunk(0, 0, 1, 6))).rootNote).toBeNull();
  });

  test.each([
    ['of one frame', buildSamplerChunk(60, 0, 0, 0)],
    ['past the end', buildSamplerChunk(60, 0, 0, 100)],
    ['of an unknown type', buildSamplerChunk(60, 1024, 1, 6)],
  ])('a loop %s is ignored', async (_, chunk) => {
    expect((await convertChunks(chunk)).loop).toBeNull();
  });

  test('cues are sorted, distinct and inside the audio', async () => {
    expect((await convertChunks(buildCueChunk([5, 2, 5, 99]))).cueFrames).toEqual([2, 5]);
  });
});

describe('limits and failures', () => {
  test('conversion stops at 10 minutes', async () => {
    const { audio } = await convertSource(buildSilence(1000 * LIMITS.importSeconds + 1, 1000));
    expect(audio).toMatchObject({ frameCount: 1000 * LIMITS.importSeconds, isTruncated: true });
  });

  test.each([
    ['empty', Buffer.alloc(0)],
    ['without frames', buildSilence(0, 8000)],
    ['without channels', buildWav({ channelCount: 0 })],
    ['with a rate of 0', buildWav({ sampleRate: 0 })],
    ['with an unknown codec', buildWav({ formatTag: 0x31 })],
    ['cut off in its header', buildAiff().subarray(0, 30)],
  ])('a file %s is unreadable and leaves no output', async (_, bytes) => {
    const { sampleTools, fileStorage } = await storeSource(bytes);
    await expect(sampleTools.convertAudio(SOURCE_PATH, CONVERTED_PATH)).rejects.toThrow(
      'Could not read audio',
    );
    expect(await fileStorage.getEntry(CONVERTED_PATH)).toBeNull();
  });

  test('cancelling leaves no output', async () => {
    const { sampleTools, fileStorage } = await storeSource(buildSilence(20_000_000, 48000));
    const controller = new AbortController();
    const conversion = sampleTools.convertAudio(SOURCE_PATH, CONVERTED_PATH, controller);
    controller.abort();
    await expect(conversion).rejects.toMatchObject({ code: 'cancelled' });
    expect(await fileStorage.getEntry(CONVERTED_PATH)).toBeNull();
  });
});

describe('repair', () => {
  test('an interrupted file gets the header of a finished one', async () => {
    const partialFrame = Buffer.alloc(1);
    const unfinished = Buffer.concat([buildWav({ declaredDataBytes: 0xffffffff }), partialFrame]);
    const { sampleTools, fileStorage } = await storeSource(unfinished.fill(0xff, 4, 8));
    await sampleTools.repairWav(SOURCE_PATH);
    expect(Buffer.from(await readFile(fileStorage, SOURCE_PATH))).toEqual(buildWav());
  });

  test('a finished file stays unchanged', async () => {
    const bytes = buildWav({ chunksAfter: [buildCueChunk([2])] });
    const { sampleTools, fileStorage } = await storeSource(bytes);
    await sampleTools.repairWav(SOURCE_PATH);
    expect(Buffer.from(await readFile(fileStorage, SOURCE_PATH))).toEqual(bytes);
  });
});
