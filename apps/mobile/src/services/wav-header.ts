const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 4;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const IEEE_FLOAT_FORMAT = 3;
const UNKNOWN_BYTE_COUNT = 0xffffffff;

export interface PcmFormat {
  sampleRate: number;
  channelCount: number;
}

/** Without dataByteCount, the header describes a stream that runs to the end of the file. */
export function encodeFloatWavHeader(
  { sampleRate, channelCount }: PcmFormat,
  dataByteCount = UNKNOWN_BYTE_COUNT,
): Uint8Array {
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, Math.min(HEADER_BYTE_COUNT - 8 + dataByteCount, UNKNOWN_BYTE_COUNT), true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, IEEE_FLOAT_FORMAT, true);
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return bytes;
}
