import FFT from 'fft.js';

export type Signal = Float32Array | Float64Array;

export interface Spectrum {
  /** A sine of amplitude 1 that is centred on a bin reads 1. */
  amplitudes: Float64Array;
  binHz: number;
}

/** A 7-term Blackman-Harris window: side lobes are below -170 dB. */
const WINDOW_COEFFICIENTS = [
  0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803, 0.01081174209837,
  -0.00077658482522, 0.00001388721735,
];
/** Half the width of that window's main lobe. */
const MAIN_LOBE_BINS = 7;

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertNoteToHz(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

export function computeCents(hz: number, referenceHz: number): number {
  return 1200 * Math.log2(hz / referenceHz);
}

export function createSine(
  hz: number,
  frameCount: number,
  sampleRate: number,
  amplitude = 0.5,
): Float32Array {
  return new Float32Array(frameCount).map(
    (_, frame) => amplitude * Math.sin((2 * Math.PI * hz * frame) / sampleRate),
  );
}

/** NaN if any frame is NaN. */
export function measurePeak(signal: Signal): number {
  const { abs, max } = Math;
  let peak = 0;
  for (const value of signal) peak = max(peak, abs(value));
  return peak;
}

export function measureMean(signal: Signal): number {
  let sum = 0;
  for (const value of signal) sum += value;
  return sum / signal.length;
}

/** The RMS level; a full-scale sine reads -3 dB. */
export function measureLevelDb(signal: Signal): number {
  return convertGainToDb(Math.sqrt(measureMean(Float64Array.from(signal).map((x) => x * x))));
}

export function subtractSignals(first: Signal, second: Signal): Float64Array {
  return Float64Array.from(first).map((value, frame) => value - (second[frame] ?? 0));
}

/** The level of first - second, relative to the level of first. */
export function measureDifferenceDb(first: Signal, second: Signal): number {
  return measureLevelDb(subtractSignals(first, second)) - measureLevelDb(first);
}

/** The largest difference between consecutive frames, which exposes clicks. */
export function measureLargestStep(signal: Signal): number {
  return measurePeak(subtractSignals(signal.subarray(1), signal));
}

const windowsBySize = new Map<number, Float64Array>();

function getWindow(size: number): Float64Array {
  const window =
    windowsBySize.get(size) ??
    new Float64Array(size).map((_, frame) =>
      WINDOW_COEFFICIENTS.reduce(
        (sum, weight, order) => sum + weight * Math.cos((2 * Math.PI * order * frame) / size),
        0,
      ),
    );
  windowsBySize.set(size, window);
  return window;
}

/** Analyses the longest power-of-two prefix of the signal. */
export function computeSpectrum(signal: Signal, sampleRate: number): Spectrum {
  const size = 2 ** Math.floor(Math.log2(signal.length));
  const window = getWindow(size);
  const bins = new Float64Array(2 * size);
  new FFT(size).realTransform(
    bins,
    window.map((weight, frame) => weight * (signal[frame] ?? 0)),
  );
  const scale = 2 / (size * measureMean(window));
  const { sqrt } = Math;
  const amplitudes = new Float64Array(size / 2).map(
    (_, bin) => scale * sqrt((bins[2 * bin] ?? 0) ** 2 + (bins[2 * bin + 1] ?? 0) ** 2),
  );
  return { amplitudes, binHz: sampleRate / size };
}

/** The strongest component from minHz to maxHz, interpolated between bins. */
export function findSpectralPeak(
  { amplitudes, binHz }: Spectrum,
  minHz = 0,
  maxHz = Infinity,
): { hz: number; levelDb: number } {
  const getDb = (bin: number) => convertGainToDb((amplitudes[bin] ?? 0) + 1e-30);
  const lastBin = Math.min(Math.ceil(maxHz / binHz), amplitudes.length - 2);
  let peakBin = Math.max(Math.floor(minHz / binHz), 1);
  for (let bin = peakBin; bin <= lastBin; bin++) {
    if ((amplitudes[bin] ?? 0) > (amplitudes[peakBin] ?? 0)) peakBin = bin;
  }
  const [below, centre, above] = [getDb(peakBin - 1), getDb(peakBin), getDb(peakBin + 1)];
  const isLocalMaximum = centre > below && centre > above;
  // A parabola through a bin that removeTones cleared would overshoot.
  const hasNeighbours = amplitudes[peakBin - 1] !== 0 && amplitudes[peakBin + 1] !== 0;
  const offset =
    isLocalMaximum && hasNeighbours ? (0.5 * (below - above)) / (below - 2 * centre + above) : 0;
  return { hz: (peakBin + offset) * binHz, levelDb: centre - 0.25 * (below - above) * offset };
}

/** The peak level of the component at hz; a sine of amplitude 1 reads 0 dB. */
export function measureToneDb(spectrum: Spectrum, hz: number): number {
  return findSpectralPeak(spectrum, hz - spectrum.binHz, hz + spectrum.binHz).levelDb;
}

/** The deviation from expectedHz of the strongest component within half an octave of it. */
export function measurePitchErrorCents(
  signal: Signal,
  sampleRate: number,
  expectedHz: number,
): number {
  const spectrum = computeSpectrum(signal, sampleRate);
  const peak = findSpectralPeak(spectrum, expectedHz / Math.SQRT2, expectedHz * Math.SQRT2);
  return computeCents(peak.hz, expectedHz);
}

export function measureSpectralCentroidHz({ amplitudes, binHz }: Spectrum): number {
  const weighted = amplitudes.map((amplitude, bin) => amplitude * bin * binHz);
  return measureMean(weighted) / measureMean(amplitudes);
}

/** The spectrum without the main lobes of the given tones. */
export function removeTones({ amplitudes, binHz }: Spectrum, tonesHz: number[]): Spectrum {
  const residual = amplitudes.slice();
  for (const hz of tonesHz) {
    const bin = Math.round(hz / binHz);
    residual.fill(0, Math.max(0, bin - MAIN_LOBE_BINS), bin + MAIN_LOBE_BINS + 1);
  }
  return { amplitudes: residual, binHz };
}

/** The power of everything but the given tones, relative to the total power. */
export function measureResidualDb(spectrum: Spectrum, tonesHz: number[]): number {
  return (
    measureLevelDb(removeTones(spectrum, tonesHz).amplitudes) - measureLevelDb(spectrum.amplitudes)
  );
}

/** The power of everything but DC and the harmonics of fundamentalHz, relative to the total. */
export function measureAliasingDb(spectrum: Spectrum, fundamentalHz: number): number {
  const length = Math.ceil((spectrum.amplitudes.length * spectrum.binHz) / fundamentalHz);
  return measureResidualDb(
    spectrum,
    Array.from({ length }, (_, harmonic) => harmonic * fundamentalHz),
  );
}
