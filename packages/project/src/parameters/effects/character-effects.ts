import { defineChoice, defineParameter, definePercent } from '../definition';
import {
  defineBipolar,
  defineFrequency,
  defineLevel,
  defineMix,
  OUTPUT_PARAMETER,
  type EffectDescription,
} from './description';

export const SATURATION: EffectDescription = {
  name: 'Saturation',
  shortName: 'Saturate',
  description: 'Adds harmonics, from gentle warmth to folded fuzz.',
  category: 'Character',
  parameters: [
    defineChoice('curve', 'Curve', ['Soft', 'Tube', 'Hard', 'Fold', 'Octave']),
    defineLevel('drive', 'Drive', [0, 36], 12),
    defineBipolar('tone', 'Tone', 0),
    defineMix(1),
    OUTPUT_PARAMETER,
  ],
};

export const TAPE: EffectDescription = {
  name: 'Tape',
  shortName: 'Tape',
  description: 'Rounds off peaks and adds the low bump, wobble and hiss of a tape machine.',
  category: 'Character',
  parameters: [
    defineChoice('speed', 'Speed', ['3¾ ips', '7½ ips', '15 ips', '30 ips'], 2),
    defineLevel('drive', 'Drive', [0, 24], 8),
    defineLevel('bump', 'Head bump', [0, 6], 2.5),
    definePercent('wow', 'Wow', 0.2),
    definePercent('flutter', 'Flutter', 0.2),
    definePercent('hiss', 'Hiss', 0.2),
    OUTPUT_PARAMETER,
  ],
};

export const VINYL: EffectDescription = {
  name: 'Vinyl',
  shortName: 'Vinyl',
  description: 'The crackle, dull grooves and warp of a well-played record.',
  category: 'Character',
  parameters: [
    definePercent('crackle', 'Crackle', 0.4),
    definePercent('noise', 'Noise', 0.25),
    definePercent('wear', 'Wear', 0.35),
    definePercent('warp', 'Warp', 0.25),
    defineChoice('speed', 'Speed', ['33⅓ rpm', '45 rpm', '78 rpm']),
    OUTPUT_PARAMETER,
  ],
};

export const LO_FI: EffectDescription = {
  name: 'Lo-fi',
  shortName: 'Lo-fi',
  description: 'The grit of early samplers: fewer bits and a lower sample rate.',
  category: 'Character',
  parameters: [
    defineParameter('bits', 'Bits', [2, 16], 8, 'bits', 'stepped'),
    defineFrequency('rate', 'Rate', [500, 48000], 11025),
    definePercent('jitter', 'Jitter', 0),
    definePercent('antiAlias', 'Smooth', 0.3),
    defineFrequency('highCut', 'High cut', [500, 20000], 12000),
    defineMix(1),
  ],
};
