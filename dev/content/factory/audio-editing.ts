import type { SampleLoop } from '@polyrow/project';

import { SAMPLE_RATE, type Channels } from '../wav-codec';

const PEAK_CEILING_DB = -1;
/** Relative to the peak. */
const SILENCE_DB = -54;
const LOUDNESS_WINDOW_SECONDS = 0.05;
const FADE_OUT_FRACTION = 0.3;
/** Longer than one cycle of the lowest pitched sound. */
const LOOP_SEARCH_SECONDS = 0.025;
const LOOP_CROSSFADE_FRACTION = 0.3;

export const convertToFrames = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
const convertToGain = (decibels: number) => 10 ** (decibels / 20);

function mapChannels(
  [first, second]: Channels,
  transform: (signal: Float32Array) => Float32Array,
): Channels {
  return second ? [transform(first), transform(second)] : [transform(first)];
}

function measurePeak(signal: Float32Array): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function sumProducts(first: Float32Array, second: Float32Array): number {
  return first.reduce((sum, sample, frame) => sum + sample * (second[frame] ?? 0), 0);
}

function measureCorrelation(first: Float32Array, second: Float32Array): number {
  const energy = Math.sqrt(sumProducts(first, first) * sumProducts(second, second));
  return sumProducts(first, second) / energy;
}

function measureLoudestRms(signal: Float32Array): number {
  const windowFrames = convertToFrames(LOUDNESS_WINDOW_SECONDS);
  let maxEnergy = 0;
  for (let start = 0; start < signal.length; start += windowFrames / 4) {
    const window = signal.subarray(start, start + windowFrames);
    maxEnergy = Math.max(maxEnergy, sumProducts(window, window));
  }
  return Math.sqrt(maxEnergy / windowFrames);
}

export function mixToMono([left, right = left]: Channels): Channels {
  return [left.map((sample, frame) => (sample + (right[frame] ?? 0)) / 2)];
}

export function sliceFrames(channels: Channels, startFrame: number, endFrame: number): Channels {
  return mapChannels(channels, (signal) => signal.slice(startFrame, endFrame));
}

/** Cuts the inaudible end, and fades what remains to zero. */
export function trimTail(channels: Channels): Channels {
  const threshold = measurePeak(channels[0]) * convertToGain(SILENCE_DB);
  const frameCount = channels[0].findLastIndex((sample) => Math.abs(sample) > threshold) + 1;
  const fadeFrames = frameCount * FADE_OUT_FRACTION;
  return mapChannels(sliceFrames(channels, 0, frameCount), (signal) =>
    signal.map((sample, frame) => {
      const remaining = Math.min(1, (frameCount - 1 - frame) / fadeFrames);
      return sample * Math.sin((remaining * Math.PI) / 2) ** 2;
    }),
  );
}

/** Brings the loudest 50 ms to rmsDb, or as near as the peak allows. */
export function normalizeLoudness(channels: Channels, rmsDb: number): Channels {
  const peak = Math.max(...channels.map(measurePeak));
  if (peak === 0) throw new Error('Cannot normalize a silent signal');
  const rms = Math.max(...channels.map(measureLoudestRms));
  const gain = Math.min(convertToGain(rmsDb) / rms, convertToGain(PEAK_CEILING_DB) / peak);
  return mapChannels(channels, (signal) => signal.map((sample) => sample * gain));
}

/** The loop end near the signal's end whose waveform is most in phase with the loop start. */
function findLoopEnd(signal: Float32Array, start: number, fadeFrames: number): number {
  const leadIn = signal.subarray(start - fadeFrames, start);
  let best = { end: signal.length, correlation: -1 };
  for (let offset = 0; offset < convertToFrames(LOOP_SEARCH_SECONDS); offset++) {
    const end = signal.length - offset;
    const correlation = measureCorrelation(leadIn, signal.subarray(end - fadeFrames, end));
    if (correlation > best.correlation) best = { end, correlation };
  }
  return best.end;
}

/** Fades the signal's end into the audio before start, at constant power for any correlation. */
function crossfadeLoop(signal: Float32Array, start: number, fadeFrames: number): Float32Array {
  const leadIn = signal.subarray(start - fadeFrames, start);
  const ending = signal.subarray(-fadeFrames);
  const correlation = Math.max(0, measureCorrelation(leadIn, ending));
  const blended = ending.map((sample, frame) => {
    const inGain = (frame + 1) / fadeFrames;
    const outGain = 1 - inGain;
    const power = inGain ** 2 + outGain ** 2 + 2 * correlation * inGain * outGain;
    return (outGain * sample + inGain * (leadIn[frame] ?? 0)) / Math.sqrt(power);
  });
  const result = signal.slice();
  result.set(blended, signal.length - fadeFrames);
  return result;
}

/** Makes the audio loop seamlessly from startSeconds to its end. */
export function createSustainLoop(channels: Channels, startSeconds: number) {
  const start = convertToFrames(startSeconds);
  const fadeFrames = Math.round(start * LOOP_CROSSFADE_FRACTION);
  const end = findLoopEnd(channels[0], start, fadeFrames);
  const loop: SampleLoop = { start, end, xfadeMs: 0, pingPong: false };
  const looped = mapChannels(sliceFrames(channels, 0, end), (signal) =>
    crossfadeLoop(signal, start, fadeFrames),
  );
  return { channels: looped, loop };
}
