/** A second-order section, as in the engine's FilterSection.hpp. */
export interface FilterSection {
  warpedFrequency: number;
  damping: number;
  inputGain: number;
  bandGain: number;
  lowGain: number;
}

export type SectionShape =
  'lowPass' | 'highPass' | 'bandPass' | 'notch' | 'bell' | 'lowShelf' | 'highShelf';

export interface SectionSettings {
  shape: SectionShape;
  hz: number;
  q: number;
  gainDb?: number;
}

export function warpFrequency(hz: number, sampleRate: number): number {
  return Math.tan(Math.PI * Math.min(hz / sampleRate, 0.49));
}

function designSection(settings: SectionSettings, sampleRate: number): FilterSection {
  const { shape, hz, q, gainDb = 0 } = settings;
  const amplitude = 10 ** (gainDb / 40);
  const gain = amplitude * amplitude;
  const warpedFrequency = warpFrequency(hz, sampleRate);
  const identity = { warpedFrequency, damping: 1 / q, inputGain: 1, bandGain: 0, lowGain: 0 };
  switch (shape) {
    case 'lowPass':
      return { ...identity, inputGain: 0, lowGain: 1 };
    case 'highPass':
      return { ...identity, bandGain: -1 / q, lowGain: -1 };
    case 'bandPass':
      return { ...identity, inputGain: 0, bandGain: 1 / q };
    case 'notch':
      return { ...identity, bandGain: -1 / q };
    case 'bell':
      return { ...identity, damping: 1 / (q * amplitude), bandGain: (gain - 1) / (q * amplitude) };
    case 'lowShelf':
      return {
        ...identity,
        warpedFrequency: warpedFrequency / Math.sqrt(amplitude),
        bandGain: (amplitude - 1) / q,
        lowGain: gain - 1,
      };
    case 'highShelf':
      return {
        ...identity,
        warpedFrequency: warpedFrequency * Math.sqrt(amplitude),
        inputGain: gain,
        bandGain: (amplitude - gain) / q,
        lowGain: 1 - gain,
      };
  }
}

type Complex = readonly [real: number, imaginary: number];

function multiplyComplex([a, b]: Complex, [c, d]: Complex): Complex {
  return [a * c - b * d, a * d + b * c];
}

function evaluateSection(section: FilterSection, warpedFrequency: number): Complex {
  const ratio = warpedFrequency / section.warpedFrequency;
  const [real, imaginary] = [1 - ratio * ratio, section.damping * ratio];
  const power = real * real + imaginary * imaginary;
  const [filteredReal, filteredImaginary] = multiplyComplex(
    [section.lowGain, section.bandGain * ratio],
    [real / power, -imaginary / power],
  );
  return [section.inputGain + filteredReal, filteredImaginary];
}

/** Maps a frequency in Hz to a gain in dB. */
export type FrequencyResponse = (hz: number) => number;

const RESPONSE_FLOOR_DB = -120;

/** The response of the sections in series times wetGain, plus the input times dryGain. */
export function createCascadeResponse(
  settings: readonly SectionSettings[],
  sampleRate: number,
  wetGain = 1,
  dryGain = 0,
): FrequencyResponse {
  const sections = settings.map((section) => designSection(section, sampleRate));
  return (hz) => {
    const warpedFrequency = warpFrequency(hz, sampleRate);
    const [real, imaginary] = sections.reduce<Complex>(
      (product, section) => multiplyComplex(product, evaluateSection(section, warpedFrequency)),
      [wetGain, 0],
    );
    return Math.max(20 * Math.log10(Math.hypot(real + dryGain, imaginary)), RESPONSE_FLOOR_DB);
  };
}
