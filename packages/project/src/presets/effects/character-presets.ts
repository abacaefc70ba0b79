import type { EffectPresetsOf } from './effect-preset';

export const CHARACTER_PRESETS: EffectPresetsOf<'saturation' | 'tape' | 'vinyl' | 'lofi'> = {
  saturation: [
    { name: 'Warmth', params: { curve: 1, drive: 8, tone: -0.1 } },
    { name: 'Drum clip', params: { curve: 2, drive: 9 } },
    { name: 'Bass growl', params: { curve: 1, drive: 24, tone: 0.2, mix: 0.55 } },
    { name: 'Folded', params: { curve: 3, drive: 22, tone: -0.3 } },
    { name: 'Octave fuzz', params: { curve: 4, drive: 28, tone: -0.4, output: 2 } },
  ],
  tape: [
    {
      name: 'Mastering deck',
      params: { speed: 3, drive: 4, bump: 1.5, wow: 0, flutter: 0.05, hiss: 0 },
    },
    { name: 'Hot drums', params: { drive: 16, bump: 4, wow: 0, flutter: 0.1, hiss: 0.1 } },
    { name: 'Cassette', params: { speed: 1, drive: 10, wow: 0.35, flutter: 0.45, hiss: 0.45 } },
    {
      name: 'Found in the attic',
      params: { speed: 0, drive: 13, bump: 1, wow: 0.9, flutter: 0.7, hiss: 0.6 },
    },
  ],
  vinyl: [
    { name: 'New pressing', params: { crackle: 0.15, noise: 0.15, wear: 0.08, warp: 0.05 } },
    { name: 'Dusty crate', params: { crackle: 0.65, noise: 0.4, wear: 0.5 } },
    { name: 'Left in the sun', params: { crackle: 0.3, wear: 0.4, warp: 1 } },
    {
      name: 'Gramophone',
      params: { crackle: 0.85, noise: 0.8, wear: 1, warp: 0.3, speed: 2, output: 2 },
    },
  ],
  lofi: [
    { name: '12-bit sampler', params: { bits: 12, rate: 26040, antiAlias: 0, highCut: 11000 } },
    { name: 'Home computer', params: { bits: 8, rate: 16574, antiAlias: 0, highCut: 4400 } },
    { name: 'Handheld', params: { bits: 4, rate: 8192, antiAlias: 0, highCut: 20000 } },
    {
      name: 'Bad line',
      params: { bits: 7, rate: 5000, jitter: 0.6, antiAlias: 0.8, highCut: 3400 },
    },
  ],
};
