import { encodeFloatWavHeader } from '../../apps/mobile/src/services/wav-header';

/** Encodes channels of equal length as a 32-bit floating-point WAV file. */
export function encodeWav(channels: Float32Array[], sampleRate: number): Uint8Array {
  const dataByteCount = channels.length * (channels[0]?.byteLength ?? 0);
  const header = encodeFloatWavHeader({ sampleRate, channelCount: channels.length }, dataByteCount);
  const bytes = new Uint8Array(header.length + dataByteCount);
  bytes.set(header);

  const samples = new Float32Array(bytes.buffer, header.length);
  channels.forEach((channel, channelIndex) => {
    channel.forEach((sample, frame) => {
      samples[frame * channels.length + channelIndex] = sample;
    });
  });
  return bytes;
}
