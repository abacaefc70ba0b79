import { defineEffect, defineEq, defineMacroSynth, getPreset } from '../patches';
import { createNoiseLayer } from './drum-layers';
import type { SoundRecipe } from './recipes';

const C2 = 36;
const C3 = 48;
const C4 = 60;
const C5 = 72;

export const PITCHED_RECIPES: readonly SoundRecipe[] = [
  {
    name: 'Warm Sub',
    category: 'Bass',
    rootNote: C2,
    seconds: 0.9,
    loopStartSeconds: 0.5,
    layers: [{ synth: getPreset('Pure Sub'), notes: [C2] }],
    effects: [defineEffect('saturation', { curve: 'Tube', drive: 10 }), defineEq({ lowCut: 20 })],
  },
  {
    name: 'Reese Bass',
    category: 'Bass',
    rootNote: C2,
    seconds: 2.4,
    loopStartSeconds: 0.5,
    layers: [
      { synth: getPreset('Deep Reese', { subLevel: 0, cutoff: 1800 }), notes: [C2] },
      { synth: getPreset('Pure Sub'), notes: [C2], gainDb: -8 },
    ],
    effects: [defineEffect('saturation', { curve: 'Soft', drive: 10 })],
  },
  {
    name: 'Tine Keys',
    category: 'Keys',
    rootNote: C4,
    seconds: 2.4,
    layers: [
      { synth: getPreset('Platform Tines', { control2: 0.62 }), notes: [C4] },
      { synth: getPreset('Reed Piano'), notes: [C4], gainDb: -10 },
    ],
    effects: [defineEffect('tape', { drive: 6, wow: 0.1, hiss: 0 })],
  },
  {
    name: 'Marimba',
    category: 'Keys',
    rootNote: C4,
    seconds: 1.1,
    layers: [
      { synth: getPreset('Rosewood Marimba'), notes: [C4] },
      createNoiseLayer({ hz: 1500, decayMs: 12, gainDb: -24 }),
    ],
  },
  {
    name: 'Minor Ninth Stab',
    category: 'Keys',
    rootNote: C4,
    seconds: 0.9,
    layers: [
      {
        synth: getPreset('Classic Poly', { ampDecay: 600, ampSustain: 0, filterDecay: 300 }),
        notes: [C3, C4, C4 + 3, C4 + 7, C4 + 10, C4 + 14],
      },
    ],
    effects: [
      defineEffect('space', { model: 'Plate', decay: 0.9, mix: 0.2 }),
      defineEffect('lofi', { bits: 12, rate: 22050 }),
    ],
  },
  {
    name: 'Glass Bell',
    category: 'Bell',
    rootNote: C5,
    seconds: 2,
    layers: [
      { synth: getPreset('Vibraphone'), notes: [C5] },
      { synth: getPreset('Station Chime'), notes: [C5], gainDb: -9 },
    ],
  },
  {
    name: 'Tape Strings',
    category: 'Pad',
    rootNote: C4,
    seconds: 3,
    loopStartSeconds: 1.2,
    isStereo: true,
    layers: [
      { synth: getPreset('Silk Strings', { ampAttack: 180 }), notes: [C4] },
      { synth: getPreset('Velvet Ensemble', { ampAttack: 180 }), notes: [C4], gainDb: -5 },
    ],
    effects: [defineEffect('tape', { wow: 0.15, hiss: 0 })],
  },
  {
    name: 'Air Choir',
    category: 'Pad',
    rootNote: C4,
    seconds: 3.2,
    loopStartSeconds: 1.4,
    isStereo: true,
    layers: [
      { synth: getPreset('Distant Choir', { ampAttack: 250 }), notes: [C4] },
      {
        synth: defineMacroSynth('Vowel speech', [0, 0.55, 0], { ampAttack: 250 }),
        notes: [C4],
        gainDb: -8,
      },
    ],
    effects: [
      defineEffect('chorus', { mode: 'Ensemble' }),
      defineEffect('space', { decay: 1.6, lowCut: 200, mix: 0.35 }),
    ],
  },
  {
    name: 'Night Rain',
    category: 'Texture',
    seconds: 3.6,
    loopStartSeconds: 0.6,
    isStereo: true,
    layers: [
      { synth: defineMacroSynth('Particle noise', [0.5, 0.7, 0.3]), notes: [88], pan: -0.7 },
      { synth: defineMacroSynth('Particle noise', [0.45, 0.7, 0.35]), notes: [93], pan: 0.7 },
      { synth: defineMacroSynth('Filtered noise', [0.5, 0.05, 1]), notes: [76], gainDb: -16 },
    ],
    effects: [
      defineEffect('space', { decay: 1, mix: 0.35 }),
      defineEq({ lowCut: 300, highCut: 11000 }),
    ],
  },
];
