import { defineEffect, defineEq } from '../../patches';
import {
  createClapLayers,
  createKickLayer,
  createMetalLayer,
  createNoiseLayer,
  createSnareLayer,
  createToneLayer,
} from '../drum-layers';
import type { KitRecipe, PieceRecipe } from '../recipes';

function createTom(hz: number, decayMs: number): PieceRecipe {
  return {
    seconds: decayMs / 1000,
    layers: [
      createToneLayer({ hz, decayMs, sweepSemitones: 4, sweepMs: 160 }),
      createNoiseLayer({ hz: 500, decayMs: 90, gainDb: -26 }),
    ],
  };
}

export const ANALOG_KIT: KitRecipe = {
  id: 'analog',
  prefix: 'Analog',
  description: 'A deep, round drum machine',
  effects: [defineEffect('saturation', { curve: 'Soft', drive: 4 })],
  pieces: {
    kick: {
      seconds: 1.1,
      layers: [createKickLayer({ hz: 49, punch: 0.35, drive: 0.18, decayMs: 1700 })],
    },
    snare: {
      seconds: 0.3,
      layers: [
        createSnareLayer({ hz: 175, snap: 0.35, tone: 0.55, decayMs: 280 }),
        createNoiseLayer({ hz: 5500, decayMs: 220, gainDb: -10 }),
      ],
    },
    clap: {
      seconds: 0.45,
      layers: createClapLayers(1000, [0, 11, 22, 33], 400),
      effects: [defineEq({ lowCut: 500, highCut: 7000 })],
    },
    closedHat: {
      seconds: 0.09,
      layers: [createMetalLayer({ hz: 208, noise: 0, tone: 0.78, decayMs: 95 })],
      effects: [defineEq({ lowCut: 1000, highCut: 13000 })],
    },
    openHat: {
      seconds: 0.6,
      layers: [createMetalLayer({ hz: 208, noise: 0, tone: 0.74, decayMs: 900 })],
      effects: [defineEq({ lowCut: 1000, highCut: 13000 })],
    },
    rim: {
      seconds: 0.06,
      layers: [
        createToneLayer({ hz: 1661, decayMs: 28 }),
        createToneLayer({ hz: 466, decayMs: 40, wave: 'Pulse', gainDb: -6 }),
      ],
      effects: [defineEq({ lowCut: 350, highCut: 9000 })],
    },
    lowTom: createTom(82, 650),
    highTom: createTom(147, 450),
    crash: {
      seconds: 1.7,
      layers: [
        createMetalLayer({ hz: 208, noise: 0.05, tone: 0.2, decayMs: 1500 }),
        createMetalLayer({ hz: 262, noise: 0.1, tone: 0.7, decayMs: 3000 }),
      ],
      effects: [defineEq({ lowCut: 900, highCut: 12000 })],
    },
    ride: {
      seconds: 0.9,
      layers: [
        createMetalLayer({ hz: 587, noise: 0, tone: 0.5, decayMs: 1700, gainDb: -5 }),
        createMetalLayer({ hz: 587, noise: 0.3, tone: 0.7, decayMs: 90 }),
      ],
      effects: [defineEq({ lowCut: 1000, highCut: 12000 })],
    },
    shaker: {
      name: 'Maraca',
      seconds: 0.07,
      layers: [createNoiseLayer({ hz: 9500, resonance: 0.3, attackMs: 18, decayMs: 40 })],
    },
    percussion: {
      name: 'Cowbell',
      seconds: 0.45,
      layers: [554, 831].flatMap((hz) => [
        createToneLayer({ hz, decayMs: 45, wave: 'Pulse' }),
        createToneLayer({ hz, decayMs: 480, wave: 'Pulse', gainDb: -8 }),
      ]),
      effects: [defineEq({ lowCut: 600, highCut: 2600 })],
    },
  },
};
