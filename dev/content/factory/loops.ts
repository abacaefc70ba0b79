import { defineEffect, defineEq, type Effect } from '../patches';
import type { LoopRecipe } from './recipes';

/** A room, squeezed so that it swells between the hits as it does on a sampled record. */
function createBreakEffects(roomMix: number, tapeDriveDb: number): Effect[] {
  return [
    defineEffect('space', {
      model: 'Room',
      size: 0.45,
      decay: 0.6,
      preDelay: 8,
      lowCut: 200,
      mix: roomMix,
    }),
    defineEffect('compressor', {
      threshold: -22,
      ratio: 4,
      attack: 6,
      release: 70,
      makeup: 7,
      mix: 0.6,
    }),
    // Wow and flutter would move the hits off their slice points.
    defineEffect('tape', { drive: tapeDriveDb, bump: 1, wow: 0, flutter: 0, hiss: 0.1 }),
    defineEq({ lowCut: 35, highMidFrequency: 3200, highMidGain: 2 }),
  ];
}

// prettier-ignore
export const LOOP_RECIPES: readonly LoopRecipe[] = [
  {
    name: 'Night Break',
    bpm: 170,
    swingPct: 12,
    kitId: 'dusty',
    lanes: {
      kick:      '9.6. .... ..87 ....  8.6. .... ..8. ....',
      snare:     '.... 9..3 .4.. 9..3  .... 9..3 .4.2 ..9.',
      ride:      '3.2. 3.2. 3.2. 3.2.  3.2. 3.2. 3.2. 3.2.',
      closedHat: '7.6. 7.7. 7.6. 7.7.  7.6. 7.7. 7... 7.6.',
      openHat:   '.... .... .... ....  .... .... ..6. -...',
    },
    effects: createBreakEffects(0.2, 10),
  },
  {
    name: 'Basement Funk',
    bpm: 96,
    swingPct: 24,
    kitId: 'dusty',
    lanes: {
      kick:      '9..5 ..7. ..8. .5..  9.6. ...6 ..8. ....',
      snare:     '.... 9..1 .2.1 9..1  .1.. 9.1. .2.. 9.12',
      closedHat: '8.53 8.5. 8.5. 8...  8.53 8.5. 8... 8.5.',
      openHat:   '.... .... .... ..7.  -... .... ..6. -...',
      shaker:    '.... 5... .... 5...  .... 5... .... 5...',
    },
    effects: createBreakEffects(0.16, 8),
  },
  {
    name: 'Warehouse Shuffle',
    bpm: 132,
    swingPct: 44,
    kitId: 'club',
    lanes: {
      kick:       '9... .... ..8. ....  9... ...6 ..8. ....',
      snare:      '.... 6..1 .... 6...  .... 6... .1.. 6..2',
      clap:       '.... 8... .... 8...  .... 8... .... 8...',
      closedHat:  '..84 ..8. .4.. ...4  ..84 ..8. .4.. ....',
      openHat:    '.... .... ..6. -.6-  .... .... ..6. -.6-',
      rim:        '.... ...6 .... .5..  .4.. .... ...6 ....',
      shaker:     '3.5. 3.53 3.5. 3.53  3.5. 3.53 3.5. 3.53',
      percussion: '...5 .... .... ....  ...5 .... .... .4..',
    },
    effects: createBreakEffects(0.1, 5),
  },
  {
    name: 'Scrapyard Beat',
    bpm: 140,
    swingPct: 0,
    kitId: 'metal',
    lanes: {
      kick:       '8..6 ..7. .... ..5.  8... ..7. ...6 ....',
      snare:      '.... .... 9..1 ....  ..1. .... 9... .2.3',
      closedHat:  '8.5. 8453 8.5. 8.54  8.5. 8453 8.5. 8...',
      openHat:    '.... .... .... ....  -... .... .... ..7.',
      rim:        '.... 7... .... .6..  .... .6.. .... ....',
      highTom:    '.... .... ..3. ....  ...3 .... .... ....',
      ride:       '.... .... .... 5...  .... .... ..4. ....',
      percussion: '.... .... .... ....  .... 7... .... 8...',
    },
    effects: createBreakEffects(0.14, 7),
  },
];
