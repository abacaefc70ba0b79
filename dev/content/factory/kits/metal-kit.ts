import { defineEffect, defineEq } from '../../patches';
import {
  createClapLayers,
  createFmLayer,
  createKickLayer,
  createMetalLayer,
  createModalLayer,
  createNoiseLayer,
  createSnareLayer,
  createToneLayer,
} from '../drum-layers';
import type { KitRecipe, PieceRecipe } from '../recipes';

const CRUSHER = defineEffect('lofi', {
  bits: 7,
  rate: 7400,
  antiAlias: 0,
  highCut: 14000,
  mix: 0.7,
});
const PIPE = defineEffect('delay', {
  sync: 'Off',
  time: 7,
  feedback: 0.72,
  highCut: 9000,
  mix: 0.4,
});
const WAVEFOLDER = defineEffect('saturation', { curve: 'Fold', drive: 16, mix: 0.45 });

function createTom(name: string, hz: number): PieceRecipe {
  return {
    name,
    seconds: 0.55,
    layers: [
      createToneLayer({ hz, decayMs: 380, sweepSemitones: 19, sweepMs: 70 }),
      createModalLayer({
        hz: 2 * hz,
        material: 'metal',
        brightness: 0.8,
        decayMs: 600,
        gainDb: -3,
      }),
    ],
    effects: [WAVEFOLDER],
  };
}

export const METAL_KIT: KitRecipe = {
  id: 'metal',
  prefix: 'Metal',
  description: 'Pipes, zaps and broken circuits',
  effects: [defineEq({ lowCut: 25, highCut: 16000 })],
  pieces: {
    kick: {
      seconds: 0.45,
      layers: [
        createKickLayer({ hz: 52, punch: 1, drive: 0.85, decayMs: 480 }),
        createFmLayer({
          hz: 104,
          amount: 0.7,
          ratio: 0.62,
          feedback: 0.4,
          decayMs: 110,
          gainDb: -8,
        }),
      ],
      effects: [WAVEFOLDER],
    },
    snare: {
      seconds: 0.4,
      layers: [
        createSnareLayer({ hz: 247, snap: 0.85, tone: 0.6, decayMs: 240 }),
        createModalLayer({ hz: 415, material: 'metal', brightness: 1, decayMs: 380, gainDb: -7 }),
      ],
      effects: [defineEffect('saturation', { curve: 'Hard', drive: 14 }), CRUSHER],
    },
    clap: {
      seconds: 0.4,
      layers: createClapLayers(1900, [0, 16, 28, 37, 43], 110),
      effects: [PIPE, CRUSHER],
    },
    closedHat: {
      seconds: 0.07,
      layers: [
        createFmLayer({ hz: 2960, amount: 0.85, ratio: 0.58, feedback: 0.7, decayMs: 55 }),
        createNoiseLayer({ hz: 9000, decayMs: 40, gainDb: -3 }),
      ],
      effects: [defineEffect('filter', { mode: 'High-pass', cutoff: 5000 })],
    },
    openHat: {
      seconds: 0.45,
      layers: [
        createMetalLayer({ hz: 740, noise: 0.05, tone: 0.55, decayMs: 650 }),
        createFmLayer({
          hz: 2960,
          amount: 0.85,
          ratio: 0.58,
          feedback: 0.7,
          decayMs: 380,
          gainDb: -8,
        }),
      ],
      effects: [PIPE, defineEffect('filter', { mode: 'High-pass', cutoff: 3500 })],
    },
    rim: {
      name: 'Glitch',
      seconds: 0.1,
      layers: [2349, 1175, 3136, 784].map((hz, index) =>
        createToneLayer({
          hz,
          decayMs: 22,
          wave: 'Pulse',
          delayMs: 17 * index,
          gainDb: -2 * index,
        }),
      ),
      effects: [CRUSHER],
    },
    lowTom: createTom('Barrel', 73),
    highTom: createTom('Pipe', 156),
    crash: {
      name: 'Sheet',
      seconds: 1.7,
      layers: [
        createModalLayer({ hz: 185, material: 'metal', brightness: 1, decayMs: 2200, gainDb: -6 }),
        createModalLayer({ hz: 523, material: 'bell', brightness: 1, decayMs: 1800, gainDb: -6 }),
        createMetalLayer({ hz: 139, noise: 0.15, tone: 0, decayMs: 2600 }),
      ],
      effects: [WAVEFOLDER, defineEffect('phaser', { rate: 0.7, center: 2400, feedback: 0.7 })],
    },
    ride: {
      name: 'Anvil',
      seconds: 0.9,
      layers: [
        createModalLayer({ hz: 1245, material: 'metal', brightness: 1, decayMs: 1000 }),
        createModalLayer({ hz: 1760, material: 'bell', brightness: 0.9, decayMs: 700, gainDb: -4 }),
        createNoiseLayer({ hz: 5000, decayMs: 20, gainDb: -4 }),
      ],
    },
    shaker: {
      name: 'Static',
      seconds: 0.14,
      layers: [createNoiseLayer({ hz: 4500, resonance: 0.6, attackMs: 25, decayMs: 110 })],
      effects: [defineEffect('lofi', { bits: 4, rate: 11000, jitter: 0.6, antiAlias: 0 })],
    },
    percussion: {
      name: 'Zap',
      seconds: 0.2,
      layers: [createToneLayer({ hz: 196, decayMs: 190, sweepSemitones: 48, sweepMs: 130 })],
      effects: [WAVEFOLDER],
    },
  },
};
