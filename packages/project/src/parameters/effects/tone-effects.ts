import { defineChoice, defineParameter, definePercent } from '../definition';
import {
  defineBipolar,
  defineFrequency,
  defineLevel,
  defineMix,
  defineSync,
  OUTPUT_PARAMETER,
  type EffectDescription,
} from './description';

function describeEqBand(prefix: string, label: string, defaultHz: number, defaultDb: number) {
  return {
    label,
    frequency: defineFrequency(`${prefix}Frequency`, `${label} frequency`, [20, 20000], defaultHz),
    gain: defineLevel(`${prefix}Gain`, `${label} gain`, [-18, 18], defaultDb),
    width: defineParameter(
      `${prefix}Width`,
      `${label} width`,
      [0.1, 4],
      1.9,
      'octaves',
      'exponential',
    ),
  };
}

const EQ_SHAPES = ['Shelf', 'Bell'];

/** The bands from low to high. A band without a shape parameter is always a bell. */
export const EQ_BANDS = [
  {
    ...describeEqBand('low', 'Low', 90, 2),
    shape: defineChoice('lowShape', 'Low shape', EQ_SHAPES),
  },
  { ...describeEqBand('lowMid', 'Low mid', 350, -1.5), shape: null },
  { ...describeEqBand('highMid', 'High mid', 2500, 1), shape: null },
  {
    ...describeEqBand('high', 'High', 9000, 2),
    shape: defineChoice('highShape', 'High shape', EQ_SHAPES),
  },
] as const;

/** Off at its minimum. */
export const EQ_LOW_CUT = defineFrequency('lowCut', 'Low cut', [10, 1000], 10);
/** Off at its maximum. */
export const EQ_HIGH_CUT = defineFrequency('highCut', 'High cut', [1000, 22000], 22000);

export const PROGRAM_EQ: EffectDescription = {
  name: 'Program EQ',
  shortName: 'EQ',
  description: 'Shapes the tone with four bands, a low cut and a high cut.',
  category: 'Tone',
  parameters: [
    ...EQ_BANDS.flatMap(({ frequency, gain, width }) => [frequency, gain, width]),
    ...EQ_BANDS.flatMap(({ shape }) => shape ?? []),
    EQ_LOW_CUT,
    EQ_HIGH_CUT,
    OUTPUT_PARAMETER,
  ],
};

export const FILTER: EffectDescription = {
  name: 'Filter',
  shortName: 'Filter',
  description: 'A resonant filter that can sweep in time or follow the playing.',
  category: 'Tone',
  parameters: [
    defineChoice('mode', 'Mode', ['Low-pass', 'High-pass', 'Band-pass', 'Notch']),
    defineChoice('slope', 'Slope', ['12 dB', '24 dB'], 1),
    defineFrequency('cutoff', 'Cutoff', [20, 20000], 1500),
    definePercent('resonance', 'Resonance', 0.25),
    defineBipolar('envelope', 'Envelope', 0),
    definePercent('depth', 'LFO depth', 0),
    defineFrequency('rate', 'LFO rate', [0.02, 20], 1),
    defineSync('1 bar'),
    defineMix(1),
  ],
};
