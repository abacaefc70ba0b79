import { getSyncIndex } from '../../parameters/effects/description';
import type { EffectPresetsOf } from './effect-preset';

export const SPACE_PRESETS: EffectPresetsOf<'delay' | 'space' | 'ambientReverb' | 'granular'> = {
  delay: [
    { name: 'Slapback', params: { sync: getSyncIndex('Off'), time: 95, feedback: 0.08, mix: 0.3 } },
    {
      name: 'Ping-pong eighths',
      params: { sync: getSyncIndex('1/8'), feedback: 0.55, pingPong: 1, mix: 0.3 },
    },
    { name: 'Dub', params: { feedback: 0.82, lowCut: 280, highCut: 2400, mix: 0.35 } },
    {
      name: 'Behind the lead',
      params: { sync: getSyncIndex('1/4'), feedback: 0.45, duck: 0.7, mix: 0.35 },
    },
    {
      name: 'Metal pipe',
      params: { sync: getSyncIndex('Off'), time: 11, feedback: 0.85, highCut: 12000, mix: 0.35 },
    },
  ],
  space: [
    { name: 'Drum room', params: { model: 0, size: 0.4, decay: 0.5, preDelay: 0, damping: 0.4 } },
    { name: 'Chamber', params: { model: 0, size: 1, decay: 1.3, preDelay: 10 } },
    {
      name: 'Bright plate',
      params: { model: 1, decay: 1.8, preDelay: 25, damping: 0.2, lowCut: 200 },
    },
    { name: 'Concert hall', params: { size: 0.7, decay: 2.6, preDelay: 25, mix: 0.3 } },
    { name: 'Cathedral', params: { size: 1, decay: 7, preDelay: 45, damping: 0.65, mix: 0.35 } },
  ],
  ambientReverb: [
    { name: 'Soft cloud', params: { decay: 6, shimmer: 0, modulation: 0.5 } },
    { name: 'Halo', params: { decay: 12, damping: 0.2, shimmer: 0.75, lowCut: 250, mix: 0.5 } },
    { name: 'Rising fifths', params: { decay: 10, shimmer: 0.6, interval: 0 } },
    {
      name: 'Deep cave',
      params: { decay: 18, size: 1, damping: 0.9, modulation: 0.2, shimmer: 0, lowCut: 40 },
    },
    { name: 'Endless', params: { decay: 50, size: 0.9, modulation: 0.7, shimmer: 0.15, mix: 0.6 } },
  ],
  granular: [
    {
      name: 'Haze',
      params: { size: 280, density: 24, position: 200, spray: 0.8, spread: 1, feedback: 0.4 },
    },
    {
      name: 'Octave sparkle',
      params: {
        size: 90,
        density: 16,
        pitch: 12,
        spray: 0.6,
        spread: 0.9,
        feedback: 0.45,
        mix: 0.35,
      },
    },
    {
      name: 'Backwards',
      params: { size: 450, density: 4.5, position: 0, spray: 0.1, reverse: 1, feedback: 0.1 },
    },
    {
      name: 'Stutter',
      params: {
        size: 70,
        sync: getSyncIndex('1/16'),
        position: 250,
        spray: 0,
        reverse: 0,
        spread: 0.3,
        feedback: 0.5,
        mix: 0.6,
      },
    },
    { name: 'Undertow', params: { size: 220, density: 14, pitch: -12, spray: 0.4, mix: 0.45 } },
  ],
};
