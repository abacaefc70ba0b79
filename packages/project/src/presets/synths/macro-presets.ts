import type { SynthState } from '../../model';
import { createPresetFactory, type SynthPreset } from './synth-preset';

const LEGATO = { voiceMode: 2, glide: 60 };
const MONO = { voiceMode: 1, ampRelease: 40 };
const SLOW = { ampAttack: 700, ampRelease: 1600 };

function definePreset(
  engineIndex: number,
  name: string,
  category: SynthPreset['category'],
  [control1, control2, control3]: [number, number, number],
  params: SynthState['params'] = {},
): SynthPreset {
  return createPresetFactory('macro', engineIndex)(name, category, {
    control1,
    control2,
    control3,
    ...params,
  });
}

export const MACRO_PRESETS: readonly SynthPreset[] = [
  definePreset(0, 'Rubber Ladder', 'Bass', [0.6, 0.22, 0.62], MONO),
  definePreset(1, 'Pocket Brass', 'Lead', [0.95, 0.15, 0.25], { ...LEGATO, ampAttack: 18 }),
  definePreset(2, 'Solid State Bass', 'Bass', [0, 0.62, 0.45], MONO),
  definePreset(2, 'Thumb Slap', 'Bass', [0.35, 0.6, 0.5], MONO),
  definePreset(2, 'Tunnel Growl', 'Bass', [0.9, 0.66, 0.55], { ...LEGATO, ampRelease: 60 }),
  definePreset(3, 'Platform Tines', 'Keys', [0, 0.48, 0.55], { ampRelease: 320, level: -2 }),
  definePreset(3, 'Basement Organ', 'Keys', [0.6, 0.45, 0.4], {
    ampAttack: 3,
    ampRelease: 40,
    level: -2,
  }),
  definePreset(3, 'Station Chime', 'Bell', [0.9, 0.5, 0.55], { ampRelease: 2400, level: -0.5 }),
  definePreset(4, 'Frosted Glass', 'Pad', [0.35, 0.55, 0.55], { ...SLOW, level: -1 }),
  definePreset(4, 'Wire Choir', 'Pad', [0.9, 0.55, 0.5], SLOW),
  definePreset(5, 'Contour Line', 'Pluck', [0.7, 0.8, 0.55], {
    gateAmount: 1,
    gateDecay: 1100,
    level: 2.5,
  }),
  definePreset(6, 'Velvet Ensemble', 'Pad', [0.55, 0.5, 0.85], {
    ampAttack: 380,
    ampRelease: 1100,
    level: -0.5,
  }),
  definePreset(7, 'Level Select', 'Lead', [0.3, 0.45, 0.8], {
    ampDecay: 500,
    ampSustain: 0.5,
    ampRelease: 30,
  }),
  definePreset(8, 'Tearaway Sync', 'Lead', [0.7, 0.3, 0.2], LEGATO),
  definePreset(9, 'Folded Bongo', 'Pluck', [0.55, 0.3, 0.4], {
    gateAmount: 1,
    gateDecay: 450,
    gateColor: 0.85,
    level: 2,
  }),
  definePreset(10, 'Copper Mallet', 'Bell', [0.5, 0.55, 0.1], {
    gateAmount: 1,
    gateDecay: 1800,
    gateColor: 0.4,
    ampRelease: 1400,
    level: -0.5,
  }),
  definePreset(11, 'Paper Reed', 'Lead', [0.55, 0.5, 0.45], { ...LEGATO, ampAttack: 25 }),
  definePreset(12, 'Overtone Haze', 'Pad', [0.55, 0.45, 0.8], { ...SLOW, level: -3 }),
  definePreset(13, 'Scanline Keys', 'Keys', [0.55, 0.2, 0.8], {
    ampDecay: 1500,
    ampSustain: 0.35,
    level: -1,
  }),
  definePreset(14, 'Minor Echo Stab', 'Keys', [0.25, 0, 0.6], {
    gateAmount: 1,
    gateDecay: 500,
    gateColor: 0.6,
    level: 0,
  }),
  definePreset(15, 'Night Announcer', 'Texture', [0.45, 0.65, 0.55], {
    ampAttack: 15,
    level: -8.5,
  }),
  definePreset(16, 'Hornet Stack', 'Lead', [0.5, 0.2, 0.9], {
    ampAttack: 4,
    ampRelease: 350,
    level: -6,
  }),
  definePreset(17, 'Tunnel Wind', 'Texture', [0.45, 0.65, 1], {
    ampAttack: 1400,
    ampRelease: 2200,
  }),
  definePreset(18, 'Rain On Glass', 'Texture', [0.3, 0.6, 0.7], { ampRelease: 900 }),
  definePreset(19, 'Prepared Wire', 'Pluck', [0.5, 0.75, 0.7], { ampRelease: 700, level: -4.5 }),
  definePreset(20, 'Rosewood Bars', 'Bell', [2 / 3, 0.45, 0.45], { ampRelease: 900, level: -3.5 }),
  definePreset(20, 'Goatskin Drum', 'Drum', [0, 0.35, 0.35], { ampRelease: 500, level: -5.5 }),
  definePreset(21, 'Tight Kick', 'Drum', [0.75, 0.45, 0.3], { voiceMode: 1, level: -5 }),
  definePreset(21, 'Long Boom', 'Drum', [0.35, 0.2, 0.85], { voiceMode: 1, level: -8 }),
  definePreset(22, 'Crack Snare', 'Drum', [0.7, 0.75, 0.5], { voiceMode: 1 }),
  definePreset(23, 'Closed Hat', 'Drum', [0.7, 0.6, 0.36], { voiceMode: 1, level: 7 }),
  definePreset(23, 'Open Hat', 'Drum', [0.3, 0.65, 0.68], { voiceMode: 1, level: 4.5 }),
];
