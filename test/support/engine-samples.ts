import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Sample } from '@polyrow/project';

const WAV_HEADER_BYTES = 44;
const IEEE_FLOAT_FORMAT = 3;

const testSamplesById = new Map<string, { sample: Sample; channels: Float32Array[] }>();

/** Registers generated audio. A test engine writes its file when a project uses the sample. */
export function createTestSample(audio: Float32Array | Float32Array[], rate = 48000): Sample {
  const channels = Array.isArray(audio) ? audio : [audio];
  const id = `sample${testSamplesById.size}`;
  const sample: Sample = {
    id,
    name: id,
    fileName: `${id}.wav`,
    frames: channels[0]!.length,
    rate,
    channels: channels.length === 2 ? 2 : 1,
    origin: 'file',
    inCrate: false,
  };
  testSamplesById.set(id, { sample, channels });
  return sample;
}

export function findTestSample(sampleId: string): Sample | undefined {
  return testSamplesById.get(sampleId)?.sample;
}

function encodeFloatWav(channels: Float32Array[], rate: number): Buffer {
  const frameCount = channels[0]!.length;
  const interleaved = new Float32Array(frameCount * channels.length);
  channels.forEach((channel, channelIndex) => {
    for (let frame = 0; frame < frameCount; frame++) {
      interleaved[frame * channels.length + channelIndex] = channel[frame]!;
    }
  });
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF');
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + interleaved.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(IEEE_FLOAT_FORMAT, 20);
  header.writeUInt16LE(channels.length, 22);
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate * channels.length * 4, 28);
  header.writeUInt16LE(channels.length * 4, 32);
  header.writeUInt16LE(32, 34);
  header.write('data', 36);
  header.writeUInt32LE(interleaved.byteLength, 40);
  return Buffer.concat([header, Buffer.from(interleaved.buffer)]);
}

/** Skips samples that createTestSample did not make. */
export function writeTestSamples(samples: readonly Sample[], directory: string): void {
  for (const { id, fileName, rate } of samples) {
    const channels = testSamplesById.get(id)?.channels;
    if (channels === undefined) continue;
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, fileName), encodeFloatWav(channels, rate));
  }
}
