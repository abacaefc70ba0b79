import { SAMPLE_RATE, type StereoAudio } from './engine-rendering';

type Biquad = [b0: number, b1: number, b2: number, a1: number, a2: number];

// The K-weighting of ITU-R BS.1770 at 48 kHz.
const SHELF: Biquad = [1.53512486, -2.69169619, 1.19839281, -1.69065929, 0.73248077];
const HIGH_PASS: Biquad = [1, -2, 1, -1.99004745, 0.99007225];
const BLOCK_FRAMES = 0.4 * SAMPLE_RATE;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function applyBiquad(signal: Float32Array, [b0, b1, b2, a1, a2]: Biquad): Float32Array {
  const output = new Float32Array(signal.length);
  let firstState = 0;
  let secondState = 0;
  for (let frame = 0; frame < signal.length; frame++) {
    const input = signal[frame]!;
    const value = b0 * input + firstState;
    firstState = b1 * input - a1 * value + secondState;
    secondState = b2 * input - a2 * value;
    output[frame] = value;
  }
  return output;
}

function convertPowersToLufs(powers: number[]): number {
  return -0.691 + 10 * Math.log10(powers.reduce((sum, power) => sum + power, 0) / powers.length);
}

/** Gated loudness as in ITU-R BS.1770, but over blocks that do not overlap. NaN for silence. */
export function measureLoudnessLufs(audio: StereoAudio): number {
  const left = applyBiquad(applyBiquad(audio.left, SHELF), HIGH_PASS);
  const right = applyBiquad(applyBiquad(audio.right, SHELF), HIGH_PASS);
  const powers: number[] = [];
  for (let start = 0; start + BLOCK_FRAMES <= left.length; start += BLOCK_FRAMES) {
    let energy = 0;
    for (let frame = start; frame < start + BLOCK_FRAMES; frame++)
      energy += left[frame]! * left[frame]! + right[frame]! * right[frame]!;
    powers.push(energy / BLOCK_FRAMES);
  }
  const measureAbove = (gateLufs: number) =>
    convertPowersToLufs(powers.filter((power) => convertPowersToLufs([power]) > gateLufs));
  return measureAbove(measureAbove(ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU);
}
