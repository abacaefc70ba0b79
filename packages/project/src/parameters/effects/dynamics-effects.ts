import { defineParameter } from '../definition';
import {
  defineBipolar,
  defineDuration,
  defineFrequency,
  defineLevel,
  defineMix,
  OUTPUT_PARAMETER,
  type EffectDescription,
} from './description';

export const COMPRESSOR: EffectDescription = {
  name: 'Compressor',
  shortName: 'Comp',
  description: 'Evens out levels, or ducks this sound under another track.',
  category: 'Dynamics',
  acceptsSidechain: true,
  reportsGainReduction: true,
  parameters: [
    defineLevel('threshold', 'Threshold', [-60, 0], -20),
    defineParameter('ratio', 'Ratio', [1, 20], 3, 'ratio', 'exponential'),
    defineDuration('attack', 'Attack', [0.1, 200], 10),
    defineDuration('release', 'Release', [10, 2000], 120),
    defineLevel('knee', 'Knee', [0, 24], 6),
    defineFrequency('detectorLowCut', 'Key low cut', [20, 500], 20),
    defineLevel('makeup', 'Makeup', [0, 24], 4),
    defineMix(1),
  ],
};

export const LIMITER: EffectDescription = {
  name: 'Limiter',
  shortName: 'Limiter',
  description: 'Makes a mix louder and keeps every peak under the ceiling.',
  category: 'Dynamics',
  reportsGainReduction: true,
  parameters: [
    defineLevel('gain', 'Gain', [0, 24], 0),
    defineLevel('ceiling', 'Ceiling', [-24, 0], -0.3),
    defineDuration('release', 'Release', [5, 1000], 80),
  ],
};

export const GATE: EffectDescription = {
  name: 'Gate / Expander',
  shortName: 'Gate',
  description: 'Turns down quiet parts, or lets another track open this sound.',
  category: 'Dynamics',
  acceptsSidechain: true,
  reportsGainReduction: true,
  parameters: [
    defineLevel('threshold', 'Threshold', [-80, 0], -30),
    defineParameter('ratio', 'Ratio', [1, 50], 10, 'ratio', 'exponential'),
    defineLevel('range', 'Range', [0, 80], 60),
    defineDuration('attack', 'Attack', [0.1, 100], 0.5),
    defineDuration('hold', 'Hold', [0, 500], 20),
    defineDuration('release', 'Release', [5, 2000], 100),
  ],
};

export const TRANSIENT_DESIGNER: EffectDescription = {
  name: 'Transient Designer',
  shortName: 'Punch',
  description: 'Sharpens or softens each hit, and shortens or lengthens its tail.',
  category: 'Dynamics',
  parameters: [
    defineBipolar('attack', 'Attack', 0.4),
    defineBipolar('sustain', 'Sustain', -0.2),
    defineDuration('length', 'Length', [5, 100], 20),
    OUTPUT_PARAMETER,
  ],
};
