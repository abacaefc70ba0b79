export interface WavFile {
  sampleRate: number;
  bitDepth: number;
  frameCount: number;
  /** The first channel, from -1 to 1. */
  left: Float32Array;
}

/** Decodes an exported integer WAV file, independently of the engine's reader. */
export function decodeWav(bytes: Uint8Array): WavFile {
  const file = Buffer.from(bytes);
  const formatOffset = file.indexOf('fmt ') + 8;
  const frameBytes = file.readUInt16LE(formatOffset + 12);
  const bitDepth = file.readUInt16LE(formatOffset + 14);
  const dataOffset = file.indexOf('data') + 8;
  const frameCount = file.readUInt32LE(dataOffset - 4) / frameBytes;
  const left = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame] =
      file.readIntLE(dataOffset + frame * frameBytes, bitDepth / 8) / 2 ** (bitDepth - 1);
  }
  return { sampleRate: file.readUInt32LE(formatOffset + 4), bitDepth, frameCount, left };
}
