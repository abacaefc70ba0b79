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

const CLIPPER = defineEffect('saturation', { curve: 'Soft', drive: 12 });
const PLATE = defineEffect('space', {
  model: 'Plate',
  size: 0.3,
  decay: 0.6,
  preDelay: 5,
  lowCut: 400,
  mix: 0.14,
});
const CYMBAL_EQ = defineEq({ lowCut: 600, highCut: 15000 });

function createTom(hz: number): PieceRecipe {
  return {
    seconds: 0.45,
    layers: [
      createToneLayer({ hz, decayMs: 420, sweepSemitones: 10, sweepMs: 190 }),
      createToneLayer({ hz: 1.6 * hz, decayMs: 200, sweepSemitones: 10, sweepMs: 190, gainDb: -9 }),
      createNoiseLayer({ hz: 2500, decayMs: 45, gainDb: -12 }),
    ],
    effects: [CLIPPER],
  };
}

export const CLUB_KIT: KitRecipe = {
  id: 'club',
  prefix: 'Club',
  description: 'Tight, bright and punchy',
  effects: [],
  pieces: {
    kick: {
      seconds: 0.24,
      layers: [
        createKickLayer({ hz: 58, punch: 0.8, drive: 0.5, decayMs: 340 }),
        createNoiseLayer({ hz: 3800, decayMs: 16, gainDb: -10 }),
      ],
      effects: [defineEq({ lowCut: 30, lowMidFrequency: 380, lowMidGain: -4 })],
    },
    snare: {
      seconds: 0.36,
      layers: [
        createSnareLayer({ hz: 208, snap: 0.6, tone: 0.7, decayMs: 330 }),
        createToneLayer({ hz: 208, decayMs: 110, sweepSemitones: 12, sweepMs: 25, gainDb: -4 }),
        createNoiseLayer({ hz: 2600, resonance: 0.3, decayMs: 190, gainDb: -5, delayMs: 3 }),
      ],
      effects: [CLIPPER, PLATE, defineEq({ lowCut: 120, highCut: 14000 })],
    },
    clap: {
      seconds: 0.42,
      layers: createClapLayers(1350, [0, 9, 19, 27], 210),
      effects: [CLIPPER, PLATE, defineEq({ lowCut: 450, highFrequency: 5000, highGain: 3 })],
    },
    closedHat: {
      seconds: 0.12,
      layers: [createMetalLayer({ hz: 330, noise: 0.6, tone: 0.72, decayMs: 120 })],
      effects: [CYMBAL_EQ],
    },
    openHat: {
      seconds: 0.55,
      layers: [
        createMetalLayer({ hz: 330, noise: 0.5, tone: 0.66, decayMs: 750 }),
        createMetalLayer({ hz: 440, noise: 0.2, tone: 0.8, decayMs: 550, gainDb: -6 }),
      ],
      effects: [CYMBAL_EQ],
    },
    rim: {
      seconds: 0.12,
      layers: [
        createToneLayer({ hz: 494, decayMs: 60, wave: 'Triangle' }),
        createToneLayer({ hz: 1047, decayMs: 40, gainDb: -3 }),
        createNoiseLayer({ hz: 3500, decayMs: 14, gainDb: -4 }),
      ],
      effects: [CLIPPER, defineEq({ lowCut: 250 })],
    },
    lowTom: createTom(87),
    highTom: createTom(131),
    crash: {
      seconds: 1.9,
      layers: [
        createMetalLayer({ hz: 277, noise: 0.45, tone: 0.3, decayMs: 3000 }),
        createMetalLayer({ hz: 415, noise: 0.3, tone: 0.55, decayMs: 2600, gainDb: -3 }),
        createNoiseLayer({ hz: 4200, decayMs: 2400, attackMs: 12, gainDb: -5 }),
        createNoiseLayer({ hz: 1200, decayMs: 500, gainDb: -12 }),
      ],
      effects: [defineEq({ lowCut: 350, highCut: 13000 })],
    },
    ride: {
      seconds: 1.1,
      layers: [
        createMetalLayer({ hz: 370, noise: 0.2, tone: 0.5, decayMs: 2200, gainDb: -4 }),
        createModalLayer({
          hz: 2794,
          material: 'bell',
          brightness: 0.9,
          decayMs: 900,
          gainDb: -14,
        }),
        createNoiseLayer({ hz: 8000, decayMs: 40, gainDb: -6 }),
      ],
      effects: [CYMBAL_EQ],
    },
    shaker: {
      seconds: 0.13,
      layers: [createNoiseLayer({ hz: 7000, resonance: 0.35, attackMs: 14, decayMs: 105 })],
      effects: [defineEq({ lowCut: 1000, highCut: 14000 })],
    },
    percussion: {
      name: 'Block',
      seconds: 0.25,
      layers: [createModalLayer({ hz: 698, material: 'wood', brightness: 0.7, decayMs: 130 })],
      effects: [PLATE],
    },
  },
};
