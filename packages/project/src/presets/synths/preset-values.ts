// Names for the option indices and parameter groups that presets share.

export const WAVE = { saw: 0, pulse: 1, triangle: 2, sine: 3 };
export const FILTER = { lowPass12: 0, lowPass24: 1, bandPass: 2, highPass: 3 };
export const VOICES = { poly: 0, mono: 1, legato: 2 };
export const LFO_SHAPE = { sine: 0, triangle: 1, saw: 2, square: 3, random: 4 };
export const LFO_SYNC = { twoBars: 2, bar: 3, quarter: 5, eighth: 7, sixteenth: 9 };

export function createEnvelope(
  idPrefix: 'amp' | 'filter',
  attackMs: number,
  decayMs: number,
  sustainLevel: number,
  releaseMs: number,
): Record<string, number> {
  return {
    [`${idPrefix}Attack`]: attackMs,
    [`${idPrefix}Decay`]: decayMs,
    [`${idPrefix}Sustain`]: sustainLevel,
    [`${idPrefix}Release`]: releaseMs,
  };
}
