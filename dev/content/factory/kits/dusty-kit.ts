import { defineEffect, defineEq } from '../../patches';
import {
  createClapLayers,
  createKickLayer,
  createMetalLayer,
  createModalLayer,
  createNoiseLayer,
  createSnareLayer,
  createToneLayer,
} from '../drum-layers';
import type { KitRecipe, PieceRecipe } from '../recipes';

function createTom(hz: number): PieceRecipe {
  return {
    seconds: 0.6,
    layers: [
      createModalLayer({ hz, material: 'skin', brightness: 0.55, decayMs: 520 }),
      createToneLayer({ hz, decayMs: 420, sweepSemitones: 4, sweepMs: 260, gainDb: -5 }),
      createNoiseLayer({ hz: 1800, decayMs: 40, gainDb: -12 }),
    ],
  };
}

/** Several unrelated pitches blur into the dense spectrum of a real cymbal. */
function createCymbalLayers(hz: number, tone: number, decayMs: number) {
  return [1, 1.26, 1.78].map((ratio) =>
    createMetalLayer({ hz: hz * ratio, noise: 0.35, tone, decayMs, gainDb: -5 }),
  );
}

export const DUSTY_KIT: KitRecipe = {
  id: 'dusty',
  prefix: 'Dusty',
  description: 'A live room through an old sampler',
  effects: [
    defineEffect('space', {
      model: 'Room',
      size: 0.3,
      decay: 0.4,
      preDelay: 4,
      lowCut: 160,
      mix: 0.17,
    }),
    defineEffect('tape', { drive: 10, bump: 1.5, wow: 0, flutter: 0, hiss: 0 }),
    defineEffect('lofi', { bits: 12, rate: 26000, antiAlias: 0.6, highCut: 10500 }),
  ],
  pieces: {
    kick: {
      seconds: 0.32,
      layers: [
        createKickLayer({ hz: 62, punch: 0.45, drive: 0.3, decayMs: 280 }),
        createModalLayer({ hz: 82, material: 'skin', brightness: 0.45, decayMs: 160, gainDb: -5 }),
        createNoiseLayer({ hz: 1500, decayMs: 30, gainDb: -13 }),
      ],
    },
    snare: {
      seconds: 0.42,
      layers: [
        createSnareLayer({ hz: 220, snap: 0.6, tone: 0.35, decayMs: 280, gainDb: -2 }),
        createModalLayer({ hz: 294, material: 'skin', brightness: 0.8, decayMs: 300, gainDb: -9 }),
        createNoiseLayer({ hz: 3300, resonance: 0.25, decayMs: 270, attackMs: 3, gainDb: -5 }),
        createNoiseLayer({ hz: 1100, resonance: 0.5, decayMs: 70, gainDb: -5 }),
      ],
      effects: [defineEq({ lowCut: 130 })],
    },
    clap: {
      seconds: 0.36,
      layers: createClapLayers(850, [0, 6, 17, 22, 36], 120),
      effects: [defineEq({ lowCut: 300, highMidGain: 4 })],
    },
    closedHat: {
      seconds: 0.18,
      layers: [
        ...createCymbalLayers(247, 0.5, 140),
        createNoiseLayer({ hz: 900, resonance: 0.5, decayMs: 30, gainDb: -22 }),
      ],
    },
    openHat: { seconds: 0.7, layers: createCymbalLayers(247, 0.4, 1100) },
    rim: {
      name: 'Side Stick',
      seconds: 0.22,
      layers: [
        createModalLayer({ hz: 523, material: 'wood', brightness: 0.85, decayMs: 70 }),
        createNoiseLayer({ hz: 1900, resonance: 0.6, decayMs: 35, gainDb: -2 }),
      ],
    },
    lowTom: createTom(92),
    highTom: createTom(139),
    crash: {
      seconds: 1.9,
      layers: [
        ...createCymbalLayers(196, 0.15, 3000),
        createNoiseLayer({ hz: 3000, decayMs: 2300, attackMs: 20, gainDb: -6 }),
        createModalLayer({ hz: 440, material: 'metal', brightness: 1, decayMs: 1500, gainDb: -18 }),
      ],
    },
    ride: {
      seconds: 1.3,
      layers: [
        ...createCymbalLayers(311, 0.35, 2800),
        createModalLayer({ hz: 2093, material: 'bell', brightness: 1, decayMs: 1200, gainDb: -14 }),
        createNoiseLayer({ hz: 6000, resonance: 0.4, decayMs: 45, gainDb: -1 }),
      ],
    },
    shaker: {
      name: 'Tambourine',
      seconds: 0.32,
      layers: [
        createNoiseLayer({ hz: 6600, resonance: 0.9, decayMs: 240 }),
        createNoiseLayer({ hz: 8900, resonance: 0.9, decayMs: 200, delayMs: 12 }),
        createMetalLayer({ hz: 988, noise: 0.2, tone: 0.7, decayMs: 260, delayMs: 20, gainDb: -6 }),
      ],
    },
    percussion: {
      name: 'Conga',
      seconds: 0.32,
      layers: [
        createModalLayer({ hz: 262, material: 'skin', brightness: 0.35, decayMs: 240 }),
        createNoiseLayer({ hz: 1400, decayMs: 18, gainDb: -10 }),
      ],
    },
  },
};
