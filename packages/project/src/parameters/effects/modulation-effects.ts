import { defineChoice, defineParameter, definePercent } from '../definition';
import {
  defineDuration,
  defineFrequency,
  defineMix,
  defineSync,
  type EffectDescription,
} from './description';

export const CHORUS: EffectDescription = {
  name: 'Chorus',
  shortName: 'Chorus',
  description: 'Thickens and widens the sound with gently detuned copies.',
  category: 'Modulation',
  isSendEffect: true,
  parameters: [
    defineChoice('mode', 'Mode', ['Classic', 'Ensemble']),
    defineFrequency('rate', 'Rate', [0.05, 8], 0.6),
    defineSync('Off'),
    definePercent('depth', 'Depth', 0.5),
    defineDuration('delay', 'Delay', [4, 30], 8),
    defineParameter('feedback', 'Feedback', [-0.9, 0.9], 0, 'percent'),
    definePercent('width', 'Width', 1),
    defineMix(0.5),
  ],
};

export const PHASER: EffectDescription = {
  name: 'Phaser',
  shortName: 'Phaser',
  description: 'Sweeps notches through the sound for a slow swirl.',
  category: 'Modulation',
  parameters: [
    defineChoice('stages', 'Stages', ['4', '8', '12']),
    defineFrequency('rate', 'Rate', [0.02, 10], 0.4),
    defineSync('Off'),
    definePercent('depth', 'Depth', 0.6),
    defineFrequency('center', 'Centre', [100, 6000], 800),
    defineParameter('feedback', 'Feedback', [-0.9, 0.9], 0.4, 'percent'),
    definePercent('spread', 'Spread', 0.4),
    defineMix(1),
  ],
};
