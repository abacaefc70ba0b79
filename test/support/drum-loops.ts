export const DRUM_SAMPLE_RATE = 48000;

export interface DrumLoop {
  signal: Float32Array;
  onsetFrames: number[];
}

/** Returns a drum's level at a time, given white noise and that noise high-passed. */
export type DrumVoice = (seconds: number, noise: number, brightNoise: number) => number;

const ROW_SECONDS = 0.125;
const LEAD_IN_SECONDS = 0.25;
const ATTACK_FRAMES = 24;
const MAX_HIT_SECONDS = 5;

const getDecay = (seconds: number, timeConstant: number) => Math.exp(-seconds / timeConstant);

function getSweep(seconds: number, endHz: number, depthHz: number, timeConstant: number): number {
  const cycles = endHz * seconds + depthHz * timeConstant * (1 - getDecay(seconds, timeConstant));
  return Math.sin(2 * Math.PI * cycles);
}

const DRUMS = {
  kick: (time, noise) =>
    getSweep(time, 50, 110, 0.025) * getDecay(time, 0.16) + 0.2 * noise * getDecay(time, 0.003),
  snare: (time, noise) =>
    0.5 * getSweep(time, 185, 0, 1) * getDecay(time, 0.06) + 0.6 * noise * getDecay(time, 0.07),
  tom: (time, noise) =>
    0.8 * getSweep(time, 110, 50, 0.04) * getDecay(time, 0.25) +
    0.15 * noise * getDecay(time, 0.005),
  closedHat: (time, _noise, brightNoise) => 0.25 * brightNoise * getDecay(time, 0.02),
  openHat: (time, _noise, brightNoise) => 0.25 * brightNoise * getDecay(time, 0.2),
  crash: (time, noise, brightNoise) => (0.1 * noise + 0.2 * brightNoise) * getDecay(time, 0.6),
} satisfies Record<string, DrumVoice>;

export type DrumRole = keyof typeof DRUMS;

/** A linear congruential generator of values from 0 to 1. */
export function createRandomSource(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function addHit(
  signal: Float32Array,
  startFrame: number,
  frameCount: number,
  gain: number,
  voice: DrumVoice,
  drawRandom: () => number,
): void {
  const { min } = Math;
  let previousNoise = 0;
  for (let frame = 0; frame < min(frameCount, signal.length - startFrame); frame++) {
    const noise = 2 * drawRandom() - 1;
    const level = voice(frame / DRUM_SAMPLE_RATE, noise, (noise - previousNoise) / 2);
    signal[startFrame + frame]! += gain * min(1, frame / ATTACK_FRAMES) * level;
    previousNoise = noise;
  }
}

/** One short noise burst for each gain, a row apart, after a silent lead-in. */
export function createHits(gains: readonly number[]): DrumLoop {
  const rowFrames = ROW_SECONDS * DRUM_SAMPLE_RATE;
  const onsetFrames = gains.map((_, index) => (index + 1) * rowFrames + 7 * index);
  const signal = new Float32Array((gains.length + 2) * rowFrames);
  onsetFrames.forEach((frame, index) =>
    addHit(signal, frame, rowFrames, gains[index]!, DRUMS.closedHat, createRandomSource(1)),
  );
  return { signal, onsetFrames };
}

function listRowRoles(bar: number, row: number): DrumRole[] {
  const isFill = bar % 4 === 3 && row >= 13;
  const candidates: [boolean, DrumRole][] = [
    [row === 0 || row === 10 || (row === 7 && bar % 2 === 1), 'kick'],
    [row === 4 || row === 12, 'snare'],
    [row === 0 && bar % 4 === 0, 'crash'],
    [isFill, 'tom'],
    [!isFill && row % 2 === 0, row === 14 ? 'openHat' : 'closedHat'],
  ];
  return candidates.filter(([isPlayed]) => isPlayed).map(([, role]) => role);
}

/** A beat at 120 BPM with loose timing, cymbals that ring on, and ghost notes 18 to 24 dB down. */
export function createDrumLoop(
  barCount: number,
  seed: number,
  selectVoice = (role: DrumRole): DrumVoice => DRUMS[role],
): DrumLoop {
  const drawRandom = createRandomSource(seed);
  const signal = new Float32Array((barCount * 16 * ROW_SECONDS + 1) * DRUM_SAMPLE_RATE);
  const onsetFrames: number[] = [];
  for (let row = 0; row < barCount * 16; row++) {
    const roles = listRowRoles(Math.floor(row / 16), row % 16);
    const isGhost = roles.length === 0;
    if (isGhost && drawRandom() >= 0.5) continue;
    const seconds = LEAD_IN_SECONDS + row * ROW_SECONDS + (drawRandom() - 0.5) * 0.012;
    const startFrame = Math.round(seconds * DRUM_SAMPLE_RATE);
    onsetFrames.push(startFrame);
    for (const role of isGhost ? (['snare'] as const) : roles) {
      const gainDb = isGhost ? -18 - 6 * drawRandom() : -4 * drawRandom();
      addHit(
        signal,
        startFrame,
        MAX_HIT_SECONDS * DRUM_SAMPLE_RATE,
        0.5 * 10 ** (gainDb / 20),
        selectVoice(role),
        drawRandom,
      );
    }
  }
  return { signal, onsetFrames };
}

/** Onsets are more than two tolerances apart, so each matches at most one detection. */
export function computeFMeasure(
  onsetFrames: readonly number[],
  detectedFrames: readonly number[],
  toleranceFrames: number,
): number {
  const matchCount = onsetFrames.filter((onset) =>
    detectedFrames.some((detected) => Math.abs(detected - onset) <= toleranceFrames),
  ).length;
  return (2 * matchCount) / (onsetFrames.length + detectedFrames.length);
}
