import { defineChoice, defineParameter, definePercent } from '../definition';
import {
  defineDuration,
  defineFrequency,
  defineMix,
  defineSwitch,
  defineSync,
  type EffectDescription,
} from './description';

export const DELAY: EffectDescription = {
  name: 'Delay',
  shortName: 'Delay',
  description: 'Echoes in time with the song, straight or bouncing left and right.',
  category: 'Space',
  isSendEffect: true,
  parameters: [
    defineSync('1/8 dot', '1 bar'),
    defineDuration('time', 'Time', [5, 4000], 375),
    defineParameter('feedback', 'Feedback', [0, 0.98], 0.4, 'percent'),
    defineSwitch('pingPong', 'Ping-pong'),
    defineFrequency('lowCut', 'Low cut', [20, 2000], 150),
    defineFrequency('highCut', 'High cut', [500, 20000], 6000),
    definePercent('duck', 'Duck', 0),
    defineMix(0.25),
  ],
};

export const SPACE: EffectDescription = {
  name: 'Space',
  shortName: 'Space',
  description: 'Puts the sound in a room, a plate or a hall.',
  category: 'Space',
  isSendEffect: true,
  parameters: [
    defineChoice('model', 'Model', ['Room', 'Plate', 'Hall'], 2),
    definePercent('size', 'Size', 0.5),
    defineParameter('decay', 'Decay', [0.2, 12], 2, 'seconds', 'exponential'),
    defineDuration('preDelay', 'Pre-delay', [0, 250], 15),
    definePercent('damping', 'Damping', 0.5),
    defineFrequency('lowCut', 'Low cut', [20, 1000], 100),
    definePercent('width', 'Width', 1),
    defineMix(0.25),
  ],
};

export const AMBIENT_REVERB: EffectDescription = {
  name: 'Ambient Reverb',
  shortName: 'Ambient',
  description: 'A long, drifting wash with a shimmer that climbs above the notes.',
  category: 'Space',
  isSendEffect: true,
  parameters: [
    defineParameter('decay', 'Decay', [1, 60], 8, 'seconds', 'exponential'),
    definePercent('size', 'Size', 0.6),
    defineDuration('preDelay', 'Pre-delay', [0, 250], 30),
    definePercent('damping', 'Damping', 0.4),
    definePercent('modulation', 'Drift', 0.4),
    definePercent('shimmer', 'Shimmer', 0.3),
    defineChoice('interval', 'Interval', ['Fifth', 'Octave', 'Octave + fifth'], 1),
    defineFrequency('lowCut', 'Low cut', [20, 1000], 150),
    defineSwitch('freeze', 'Freeze'),
    defineMix(0.4),
  ],
};

export const GRANULAR: EffectDescription = {
  name: 'Granular',
  shortName: 'Grains',
  description: 'Scatters the sound into grains that you can pitch, reverse and freeze.',
  category: 'Space',
  isSendEffect: true,
  parameters: [
    defineDuration('size', 'Size', [10, 500], 120),
    defineFrequency('density', 'Density', [1, 100], 20),
    defineSync('Off', '1/4'),
    defineParameter('pitch', 'Pitch', [-24, 24], 0, 'semitones', 'stepped'),
    defineDuration('position', 'Position', [0, 2000], 100),
    definePercent('spray', 'Spray', 0.3),
    definePercent('reverse', 'Reverse', 0.2),
    definePercent('spread', 'Spread', 0.6),
    defineParameter('feedback', 'Feedback', [0, 0.9], 0.2, 'percent'),
    defineSwitch('freeze', 'Freeze'),
    defineMix(0.5),
  ],
};
