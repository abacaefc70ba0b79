import { getSyncIndex } from '../../parameters/effects/description';
import type { EffectPresetsOf } from './effect-preset';

export const TONE_PRESETS: EffectPresetsOf<'eq' | 'filter'> = {
  eq: [
    {
      name: 'Clean up',
      params: {
        lowCut: 80,
        lowGain: 0,
        lowMidFrequency: 300,
        lowMidGain: -3,
        highMidGain: 0,
        highGain: 0,
      },
    },
    {
      name: 'Kick weight',
      params: {
        lowCut: 25,
        lowShape: 1,
        lowFrequency: 60,
        lowGain: 5,
        lowWidth: 1.1,
        lowMidFrequency: 320,
        lowMidGain: -6,
        lowMidWidth: 1.3,
        highMidFrequency: 3500,
        highMidGain: 4,
        highGain: 0,
        output: -2,
      },
    },
    {
      name: 'Reese bite',
      params: {
        lowCut: 28,
        lowShape: 1,
        lowFrequency: 62,
        lowGain: 5.5,
        lowWidth: 1.2,
        lowMidFrequency: 320,
        lowMidGain: -6,
        lowMidWidth: 1,
        highMidFrequency: 1800,
        highMidGain: 7.5,
        highMidWidth: 1.2,
        highGain: -4,
        output: -1.5,
      },
    },
    {
      name: 'Air',
      params: {
        lowGain: 0,
        lowMidGain: 0,
        highMidGain: 0,
        highFrequency: 11000,
        highGain: 5,
        highWidth: 2.5,
      },
    },
    {
      name: 'Telephone',
      params: {
        lowCut: 450,
        highCut: 3200,
        lowGain: 0,
        lowMidGain: 0,
        highMidFrequency: 1600,
        highMidGain: 7,
        highGain: -9,
      },
    },
  ],
  filter: [
    { name: 'Next door', params: { cutoff: 320, resonance: 0.1 } },
    { name: 'Thin out', params: { mode: 1, cutoff: 500, resonance: 0.3 } },
    { name: 'Auto-wah', params: { mode: 2, slope: 0, cutoff: 300, resonance: 0.6, envelope: 0.7 } },
    {
      name: 'Wobble',
      params: { cutoff: 600, resonance: 0.5, depth: 0.7, sync: getSyncIndex('1/8') },
    },
    {
      name: 'Slow tide',
      params: { slope: 0, cutoff: 1400, resonance: 0.45, depth: 0.6, sync: getSyncIndex('4 bars') },
    },
  ],
};
