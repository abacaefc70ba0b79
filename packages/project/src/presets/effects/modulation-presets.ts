import { getSyncIndex } from '../../parameters/effects/description';
import type { EffectPresetsOf } from './effect-preset';

export const MODULATION_PRESETS: EffectPresetsOf<'chorus' | 'phaser'> = {
  chorus: [
    { name: 'Poly synth', params: { rate: 0.5, depth: 0.65, delay: 4 } },
    { name: 'String machine', params: { mode: 1, rate: 0.7, depth: 0.75, mix: 0.75 } },
    { name: 'Doubler', params: { rate: 0.2, depth: 0.4, delay: 26, mix: 0.4 } },
    { name: 'Jet', params: { rate: 0.12, depth: 0.8, delay: 4, feedback: 0.75, width: 0.5 } },
    { name: 'Vibrato', params: { rate: 5, depth: 0.5, delay: 4, width: 0.6, mix: 1 } },
  ],
  phaser: [
    { name: 'Stomp box', params: { rate: 0.7, feedback: 0.15, spread: 0 } },
    {
      name: 'Slow swirl',
      params: { stages: 1, sync: getSyncIndex('4 bars'), depth: 0.8, feedback: 0.55, spread: 0.6 },
    },
    { name: 'Deep space', params: { stages: 2, rate: 0.08, depth: 0.9, feedback: 0.8, spread: 1 } },
    {
      name: 'Bubbles',
      params: { sync: getSyncIndex('1/8'), depth: 0.4, center: 1300, feedback: -0.7 },
    },
  ],
};
