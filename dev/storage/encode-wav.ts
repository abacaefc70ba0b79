const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 4;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const IEEE_FLOAT_FORMAT = 3;

/** Encodes channels of equal length as a 32-bit floating-point WAV file. */
export function encodeWav(channels: Float32Array[], sampleRate: number): Uint8Array {
  const bytesPerFrame = channels.length * BYTES_PER_SAMPLE;
  const dataByteCount = (channels[0]?.length ?? 0) * bytesPerFrame;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, IEEE_FLOAT_FORMAT, true);
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);

  const samples = new Float32Array(bytes.buffer, HEADER_BYTE_COUNT);
  channels.forEach((channel, channelIndex) => {
    channel.forEach((sample, frame) => {
      samples[frame * channels.length + channelIndex] = sample;
    });
  });
  return bytes;
}
