export const GENERATED_SAMPLE_RATE = 48000;

const PLUCK_SECONDS = 0.4;
const PLUCK_FREQUENCIES_HZ = [220, 330, 262, 392];

/** A part of an endless series of plucked tones. */
export function generatePlucks(startFrame: number, frameCount: number): Float32Array {
  return Float32Array.from({ length: frameCount }, (_, index) => {
    const seconds = (startFrame + index) / GENERATED_SAMPLE_RATE;
    const pluckIndex = Math.floor(seconds / PLUCK_SECONDS) % PLUCK_FREQUENCIES_HZ.length;
    const ageSeconds = seconds % PLUCK_SECONDS;
    const phase = 2 * Math.PI * (PLUCK_FREQUENCIES_HZ[pluckIndex] ?? 0) * ageSeconds;
    return (0.7 - 0.1 * pluckIndex) * Math.exp(-6 * ageSeconds) * Math.sin(phase);
  });
}
