import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';
import { defineLfoRate, GLIDE_PARAMETER, LEVEL_PARAMETER, VOICE_MODE_PARAMETER } from './common';
import { defineStageEnvelope } from './stage-envelope';

/** In the order of the native DistortedWaveform. */
export const PD_WAVEFORMS = [
  'Saw',
  'Square',
  'Pulse',
  'Double sine',
  'Saw-pulse',
  'Reso saw',
  'Reso triangle',
  'Reso trapezoid',
] as const;

export const PD_PARAMETERS: readonly ParameterDefinition[] = [
  defineChoice('line1Wave', 'Line 1 wave', PD_WAVEFORMS),
  definePercent('line1Distortion', 'Distortion 1', 0.8),
  defineChoice('line2Wave', 'Line 2 wave', PD_WAVEFORMS, PD_WAVEFORMS.indexOf('Reso saw')),
  definePercent('line2Distortion', 'Distortion 2', 0.75),
  defineParameter('line2Pitch', 'Line 2 pitch', [-24, 48], 0, 'semitones', 'stepped'),
  defineParameter('line2Speed', 'Line 2 speed', [0.25, 16], 1, 'ratio', 'exponential'),
  defineParameter('detune', 'Detune', [0, 50], 6, 'cents'),
  definePercent('lineMix', 'Line mix', 0.35),
  defineChoice('lineMode', 'Line 2 mode', ['Mix', 'Ring', 'Noise']),
  definePercent('velocityToDistortion', 'Velocity', 0.5),
  defineParameter('pitchRange', 'Pitch range', [0, 48], 12, 'semitones', 'stepped'),
  defineLfoRate('vibratoRate', 'Vibrato rate', 5.5),
  defineParameter('vibratoDepth', 'Vibrato', [0, 200], 0, 'cents', 'cubic'),
  ...defineStageEnvelope('pitch', 'Pitch', -1, {
    startLevel: 0,
    stages: [
      [60, 0],
      [240, 0],
    ],
    sustainStage: 1,
  }),
  ...defineStageEnvelope('distortion', 'Distortion', 0, {
    startLevel: 0.6,
    stages: [
      [12, 1],
      [160, 0.65],
      [700, 0.4],
      [400, 0.1],
    ],
    sustainStage: 3,
  }),
  ...defineStageEnvelope('amp', 'Amp', 0, {
    startLevel: 0,
    stages: [
      [3, 1],
      [600, 0.85],
      [320, 0],
    ],
    sustainStage: 2,
  }),
  VOICE_MODE_PARAMETER,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
];
