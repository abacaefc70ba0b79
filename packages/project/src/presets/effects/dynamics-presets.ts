import type { EffectPresetsOf } from './effect-preset';

export const DYNAMICS_PRESETS: EffectPresetsOf<'compressor' | 'limiter' | 'gate' | 'transient'> = {
  compressor: [
    {
      name: 'Mix glue',
      params: {
        threshold: -16,
        ratio: 2,
        attack: 30,
        release: 200,
        knee: 10,
        detectorLowCut: 90,
        makeup: 2.5,
      },
    },
    {
      name: 'Drum punch',
      params: { threshold: -22, ratio: 4, attack: 20, release: 70, knee: 3, makeup: 5 },
    },
    {
      name: 'Steady bass',
      params: { threshold: -24, ratio: 5, attack: 6, release: 150, makeup: 7 },
    },
    {
      name: 'Sidechain pump',
      params: { threshold: -30, ratio: 8, attack: 0.5, release: 90, makeup: 0 },
    },
    {
      name: 'Parallel crush',
      params: { threshold: -40, ratio: 20, attack: 0.3, release: 50, makeup: 20, mix: 0.4 },
    },
  ],
  limiter: [
    { name: 'Safety', params: { ceiling: -0.3 } },
    { name: 'Streaming', params: { gain: 3, ceiling: -1, release: 150 } },
    { name: 'Club loud', params: { gain: 8, release: 40 } },
    { name: 'Flattened', params: { gain: 16, ceiling: -3, release: 10 } },
  ],
  gate: [
    {
      name: 'Tight drums',
      params: { threshold: -22, ratio: 50, attack: 0.1, hold: 10, release: 40 },
    },
    {
      name: 'Remove hiss',
      params: { threshold: -52, ratio: 6, range: 40, attack: 2, hold: 60, release: 250 },
    },
    {
      name: 'Gentle expander',
      params: { threshold: -26, ratio: 2, range: 18, attack: 5, hold: 0, release: 180 },
    },
    {
      name: 'Gated reverb',
      params: { threshold: -28, ratio: 50, range: 80, hold: 160, release: 20 },
    },
    {
      name: 'Sidechain chop',
      params: { threshold: -24, ratio: 50, range: 80, attack: 3, hold: 40, release: 30 },
    },
  ],
  transient: [
    { name: 'Snap', params: { attack: 0.7, sustain: 0, length: 10, output: -3 } },
    { name: 'Dry break', params: { attack: 0.2, sustain: -0.8 } },
    { name: 'More room', params: { attack: 0, sustain: 0.6, output: -2 } },
    { name: 'Soft touch', params: { attack: -0.7, sustain: 0.1, length: 40 } },
  ],
};
