import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';
import {
  defineEnvelope,
  defineLfoRate,
  defineLfoShape,
  defineLfoSync,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
  OSCILLATOR_WAVEFORMS,
  VOICE_MODE_PARAMETER,
} from './common';
import { defineSynthFilter } from './synth-filter';

/** The defaults are the sound of a new project: a warm pluck that suits bass lines and chords. */
export const SUB_PARAMETERS: readonly ParameterDefinition[] = [
  defineChoice('osc1Wave', 'Osc 1 wave', OSCILLATOR_WAVEFORMS),
  defineChoice('osc2Wave', 'Osc 2 wave', OSCILLATOR_WAVEFORMS),
  defineParameter('osc2Pitch', 'Osc 2 pitch', [-24, 24], 0, 'semitones', 'stepped'),
  defineParameter('detune', 'Detune', [0, 50], 6, 'cents'),
  definePercent('oscMix', 'Osc mix', 0.25),
  defineParameter('pulseWidth', 'Pulse width', [0.05, 0.95], 0.5, 'percent'),
  defineChoice('subWave', 'Sub wave', ['Sine', 'Square']),
  definePercent('subLevel', 'Sub level', 0),
  definePercent('noiseLevel', 'Noise', 0),
  ...defineSynthFilter({
    cutoff: 1100,
    resonance: 0.2,
    envelopeSemitones: 32,
    envelope: [0, 450, 0.15, 300],
  }),
  ...defineEnvelope('amp', 'Amp', [2, 700, 0.65, 140]),
  defineLfoShape('lfoShape', 'LFO shape'),
  defineLfoRate('lfoRate', 'LFO rate', 4),
  defineLfoSync('lfoSync', 'LFO sync'),
  defineChoice('lfoTarget', 'LFO target', ['Cutoff', 'Pitch', 'Pulse width', 'Volume', 'Pan']),
  definePercent('lfoDepth', 'LFO depth', 0),
  defineParameter('pitchEnvAmount', 'Pitch env', [-48, 48], 0, 'semitones'),
  VOICE_MODE_PARAMETER,
  GLIDE_PARAMETER,
  LEVEL_PARAMETER,
];
