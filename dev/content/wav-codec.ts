export const SAMPLE_RATE = 48000;

/** One or two signals of equal length. */
export type Channels = [Float32Array] | [Float32Array, Float32Array];

const HEADER_BYTE_COUNT = 44;
const PCM_FORMAT = 1;
const PCM_BYTE_COUNT = 2;
const PCM_FULL_SCALE = 32767;

/** Decodes a 32-bit stereo file that the engine exported. */
export function decodeFloatWav(bytes: Uint8Array): Channels {
  const file = Buffer.from(bytes);
  const dataOffset = file.indexOf('data') + 8;
  const length = file.readUInt32LE(dataOffset - 4) / 8;
  const readChannel = (channelIndex: number) =>
    Float32Array.from({ length }, (_, frame) =>
      file.readFloatLE(dataOffset + 8 * frame + 4 * channelIndex),
    );
  return [readChannel(0), readChannel(1)];
}

/** Encodes 16-bit PCM without dither, so that a sound ends in digital silence. */
export function encodePcmWav(channels: Channels): Buffer {
  const frameByteCount = channels.length * PCM_BYTE_COUNT;
  const dataByteCount = channels[0].length * frameByteCount;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(channels.length, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * frameByteCount, 28);
  file.writeUInt16LE(frameByteCount, 32);
  file.writeUInt16LE(8 * PCM_BYTE_COUNT, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  channels.forEach((channel, channelIndex) => {
    channel.forEach((sample, frame) => {
      const offset = HEADER_BYTE_COUNT + frame * frameByteCount + channelIndex * PCM_BYTE_COUNT;
      file.writeInt16LE(Math.round(sample * PCM_FULL_SCALE), offset);
    });
  });
  return file;
}
