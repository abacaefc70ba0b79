import type { Sample, SampleLoop } from '@polyrow/project';

import { SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { createSine } from '../../support/signal-analysis';

/** Every frame differs, so the output shows which frame played. */
export function createRamp(frameCount: number): Float32Array {
  return new Float32Array(frameCount).map((_, frame) => (frame + 1) / 2 ** 16);
}

/** The inverse of createRamp. */
export function decodeRampFrames(signal: Float32Array): number[] {
  return Array.from(signal, (value) => value * 2 ** 16 - 1);
}

export function createSineSample(hz: number, frameCount = SAMPLE_RATE): Sample {
  return createTestSample(createSine(hz, frameCount, SAMPLE_RATE));
}

export function createConstantSample(value: number, frameCount = SAMPLE_RATE): Sample {
  return createTestSample(new Float32Array(frameCount).fill(value));
}

/** A naive saw with a rising level: it has every frequency, and no two periods are equal. */
export function createBrightSignal(frameCount = SAMPLE_RATE): Float32Array {
  return new Float32Array(frameCount).map(
    (_, frame) => ((frame % 217) / 217 - 0.5) * (0.5 + frame / frameCount / 2),
  );
}

export function createLoop(
  start: number,
  end: number,
  fields: Partial<SampleLoop> = {},
): SampleLoop {
  return { start, end, xfadeMs: 0, pingPong: false, ...fields };
}
