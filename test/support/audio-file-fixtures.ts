// Builds WAV and AIFF files byte by byte, independently of the engine's own writer.

type ByteOrder = 'LE' | 'BE';
type Field = readonly [byteCount: number, value: number];

export const FIXTURE_SAMPLE_RATE = 8000;
/** Exact in every linear format, down to 8 bits. */
export const FIXTURE_LEVELS = [0, 0.5, -0.5, -1, 0.25, 0.75, -0.125, 0.0625];

function packFields(order: ByteOrder, ...fields: Field[]): Buffer {
  return Buffer.concat(
    fields.map(([byteCount, value]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes[`write${value < 0 ? 'Int' : 'UInt'}${order}`](value, 0, byteCount);
      return bytes;
    }),
  );
}

export function buildChunk(
  id: string,
  content: Buffer,
  order: ByteOrder = 'LE',
  declaredByteCount = content.length,
): Buffer {
  const pad = Buffer.alloc(content.length % 2);
  return Buffer.concat([Buffer.from(id), packFields(order, [4, declaredByteCount]), content, pad]);
}

function buildContainer(id: string, formType: string, chunks: Buffer[], order: ByteOrder): Buffer {
  return buildChunk(id, Buffer.concat([Buffer.from(formType), ...chunks]), order);
}

export function encodeIntegers(
  levels: number[],
  byteCount: number,
  order: ByteOrder = 'LE',
): Buffer {
  return packFields(
    order,
    ...levels.map((level): Field => [byteCount, level * 2 ** (8 * byteCount - 1)]),
  );
}

export function encodeFloats(levels: number[], byteCount: 4 | 8, order: ByteOrder = 'LE'): Buffer {
  const bytes = Buffer.alloc(levels.length * byteCount);
  levels.forEach((level, index) =>
    bytes[`write${byteCount === 4 ? 'Float' : 'Double'}${order}`](level, index * byteCount),
  );
  return bytes;
}

interface WavOptions {
  containerId?: 'RIFF' | 'RIFX' | 'RF64';
  formatTag?: number;
  channelCount?: number;
  sampleRate?: number;
  bitCount?: number;
  packetBytes?: number;
  formatExtension?: Buffer;
  data?: Buffer;
  declaredDataBytes?: number;
  chunksBefore?: Buffer[];
  chunksAfter?: Buffer[];
}

/** By default FIXTURE_LEVELS as 16-bit mono. */
export function buildWav(options: WavOptions = {}): Buffer {
  const { containerId = 'RIFF', formatTag = 1, channelCount = 1, bitCount = 16 } = options;
  const { sampleRate = FIXTURE_SAMPLE_RATE, packetBytes = (channelCount * bitCount) / 8 } = options;
  const order = containerId === 'RIFX' ? 'BE' : 'LE';
  const { data = encodeIntegers(FIXTURE_LEVELS, bitCount / 8, order), formatExtension } = options;
  const format = Buffer.concat([
    packFields(order, [2, formatTag], [2, channelCount], [4, sampleRate]),
    packFields(order, [4, sampleRate * packetBytes], [2, packetBytes], [2, bitCount]),
    ...(formatExtension ? [packFields(order, [2, formatExtension.length]), formatExtension] : []),
  ]);
  const chunks = [
    ...(options.chunksBefore ?? []),
    buildChunk('fmt ', format, order),
    buildChunk('data', data, order, options.declaredDataBytes),
    ...(options.chunksAfter ?? []),
  ];
  return buildContainer(containerId, 'WAVE', chunks, order);
}

function packWords(...values: number[]): Buffer {
  return packFields('LE', ...values.map((value): Field => [4, value]));
}

export function buildSamplerChunk(
  rootNote: number,
  loopType: number,
  startFrame: number,
  lastFrame: number,
): Buffer {
  return buildChunk(
    'smpl',
    packWords(0, 0, 0, rootNote, 0, 0, 0, 1, 0, 0, loopType, startFrame, lastFrame, 0, 0),
  );
}

export function buildCueChunk(frames: number[]): Buffer {
  return buildChunk(
    'cue ',
    packWords(frames.length, ...frames.flatMap((frame, id) => [id, 0, 0, 0, 0, frame])),
  );
}

interface AiffOptions {
  compressionId?: string;
  bitCount?: number;
  data?: Buffer;
  frameCount?: number;
  chunks?: Buffer[];
}

const EXTENDED_FLOAT_8000 = Buffer.from('400bfa00000000000000', 'hex');

/** By default FIXTURE_LEVELS as 16-bit mono. */
export function buildAiff(options: AiffOptions = {}): Buffer {
  const { compressionId, bitCount = 16, frameCount = FIXTURE_LEVELS.length, chunks = [] } = options;
  const { data = encodeIntegers(FIXTURE_LEVELS, bitCount / 8, 'BE') } = options;
  const common = Buffer.concat([
    packFields('BE', [2, 1], [4, frameCount], [2, bitCount]),
    EXTENDED_FLOAT_8000,
    Buffer.from(compressionId ? `${compressionId}\0\0` : ''),
  ]);
  const sound = Buffer.concat([Buffer.alloc(8), data]);
  return buildContainer(
    'FORM',
    compressionId ? 'AIFC' : 'AIFF',
    [buildChunk('COMM', common, 'BE'), ...chunks, buildChunk('SSND', sound, 'BE')],
    'BE',
  );
}

/** An INST chunk with a ping-pong sustain loop, and the MARK chunk that it refers to. */
export function buildAiffLoopChunks(
  rootNote: number,
  startFrame: number,
  endFrame: number,
): Buffer[] {
  const instrument = packFields(
    'BE',
    [1, rootNote],
    [3, 0],
    [4, 0],
    [2, 2],
    [2, 1],
    [2, 2],
    [6, 0],
  );
  const markers = packFields(
    'BE',
    [2, 2],
    [2, 1],
    [4, startFrame],
    [2, 0],
    [2, 2],
    [4, endFrame],
    [2, 0],
  );
  return [buildChunk('INST', instrument, 'BE'), buildChunk('MARK', markers, 'BE')];
}

function buildExtensibleWav(subformatTag: number, bitCount: number, data: Buffer): Buffer {
  const guidTail = Buffer.from('00001000800000aa00389b71', 'hex');
  const formatExtension = Buffer.concat([
    packFields('LE', [2, bitCount], [4, 0], [4, subformatTag]),
    guidTail,
  ]);
  return buildWav({ formatTag: 0xfffe, bitCount, data, formatExtension });
}

const UNKNOWN_SIZE = 0xffffffff;
const UNSIGNED_BYTES = Buffer.from(FIXTURE_LEVELS.map((level) => 128 + 128 * level));
const G711_CODES = Buffer.from([0x00, 0x2a, 0x80, 0xaa, 0xd5, 0xff]);
const A_LAW_VALUES = [-5504, -32256, 5504, 32256, 8, 848];
const MU_LAW_VALUES = [-32124, -5372, 32124, 5372, 716, 0];
/** The nibbles 7, 7, 15, 0, 1, 2, 3, 4, and their values after a start at 0 with the lowest step. */
const IMA_NIBBLES = Buffer.from([0x77, 0x0f, 0x21, 0x43]);
const IMA_VALUES = [11, 41, -22, -13, 11, 48, 94, 150];

const convertInt16 = (values: number[]) => values.map((value) => value / 32768);

export interface AudioVariant {
  name: string;
  bytes: Buffer;
  /** The first frames of the file's only channel. */
  expectedLevels: number[];
}

function defineVariant(name: string, bytes: Buffer, expectedLevels = FIXTURE_LEVELS): AudioVariant {
  return { name, bytes, expectedLevels };
}

export const AUDIO_VARIANTS: AudioVariant[] = [
  defineVariant('WAV 8-bit', buildWav({ bitCount: 8, data: UNSIGNED_BYTES })),
  ...[16, 24, 32].map((bitCount) => defineVariant(`WAV ${bitCount}-bit`, buildWav({ bitCount }))),
  ...([4, 8] as const).map((size) =>
    defineVariant(
      `WAV ${8 * size}-bit float`,
      buildWav({ formatTag: 3, bitCount: 8 * size, data: encodeFloats(FIXTURE_LEVELS, size) }),
    ),
  ),
  defineVariant(
    'WAV extensible 24-bit',
    buildExtensibleWav(1, 24, encodeIntegers(FIXTURE_LEVELS, 3)),
  ),
  defineVariant('WAV extensible float', buildExtensibleWav(3, 32, encodeFloats(FIXTURE_LEVELS, 4))),
  defineVariant(
    'WAV 12 bits in 16',
    buildWav({ bitCount: 12, packetBytes: 2, data: encodeIntegers(FIXTURE_LEVELS, 2) }),
  ),
  defineVariant(
    'WAV with an odd-sized chunk',
    buildWav({ chunksBefore: [buildChunk('ID3 ', Buffer.alloc(3))] }),
  ),
  defineVariant(
    'WAV with a loop and cues',
    buildWav({ chunksAfter: [buildSamplerChunk(45, 0, 1, 6), buildCueChunk([0, 4])] }),
  ),
  defineVariant('WAV of unknown size', buildWav({ declaredDataBytes: UNKNOWN_SIZE })),
  defineVariant('RIFX 24-bit', buildWav({ containerId: 'RIFX', bitCount: 24 })),
  defineVariant(
    'RIFX float',
    buildWav({
      containerId: 'RIFX',
      formatTag: 3,
      bitCount: 32,
      data: encodeFloats(FIXTURE_LEVELS, 4, 'BE'),
    }),
  ),
  defineVariant(
    'RF64',
    buildWav({
      containerId: 'RF64',
      declaredDataBytes: UNKNOWN_SIZE,
      chunksBefore: [buildChunk('ds64', packWords(0, 0, 2 * FIXTURE_LEVELS.length, 0, 0, 0, 0))],
      chunksAfter: [buildChunk('LIST', Buffer.alloc(4))],
    }),
  ),
  defineVariant(
    'WAV A-law',
    buildWav({ formatTag: 6, bitCount: 8, data: G711_CODES }),
    convertInt16(A_LAW_VALUES),
  ),
  defineVariant(
    'WAV mu-law',
    buildWav({ formatTag: 7, bitCount: 8, data: G711_CODES }),
    convertInt16(MU_LAW_VALUES),
  ),
  defineVariant(
    'WAV IMA ADPCM',
    buildWav({
      formatTag: 0x11,
      bitCount: 4,
      packetBytes: 8,
      formatExtension: packFields('LE', [2, 9]),
      data: Buffer.concat([Buffer.alloc(4), IMA_NIBBLES]),
    }),
    convertInt16([0, ...IMA_VALUES]),
  ),
  defineVariant(
    'WAV Microsoft ADPCM',
    buildWav({
      formatTag: 2,
      bitCount: 4,
      packetBytes: 8,
      formatExtension: packFields('LE', [2, 4], [2, 2], [2, 256], [2, 0], [2, 512], [2, -256]),
      data: packFields('LE', [1, 1], [2, 16], [2, 200], [2, 100], [1, 0x2f]),
    }),
    convertInt16([100, 200, 332, 448]),
  ),
  ...[8, 16, 24, 32].map((bitCount) =>
    defineVariant(`AIFF ${bitCount}-bit`, buildAiff({ bitCount })),
  ),
  defineVariant('AIFF with a loop', buildAiff({ chunks: buildAiffLoopChunks(57, 1, 7) })),
  defineVariant('AIFC uncompressed', buildAiff({ compressionId: 'NONE' })),
  defineVariant(
    'AIFC sowt',
    buildAiff({ compressionId: 'sowt', data: encodeIntegers(FIXTURE_LEVELS, 2) }),
  ),
  defineVariant('AIFC raw', buildAiff({ compressionId: 'raw ', data: UNSIGNED_BYTES })),
  ...([4, 8] as const).map((size) =>
    defineVariant(
      `AIFC fl${8 * size}`,
      buildAiff({ compressionId: `fl${8 * size}`, data: encodeFloats(FIXTURE_LEVELS, size, 'BE') }),
    ),
  ),
  defineVariant(
    'AIFC A-law',
    buildAiff({ compressionId: 'ALAW', data: G711_CODES }),
    convertInt16(A_LAW_VALUES),
  ),
  defineVariant(
    'AIFC mu-law',
    buildAiff({ compressionId: 'ulaw', data: G711_CODES }),
    convertInt16(MU_LAW_VALUES),
  ),
  defineVariant(
    'AIFC ima4',
    buildAiff({
      compressionId: 'ima4',
      frameCount: 1,
      data: Buffer.concat([Buffer.alloc(2), IMA_NIBBLES, Buffer.alloc(28)]),
    }),
    convertInt16(IMA_VALUES),
  ),
];
