import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';
import { defineEnvelope } from './common';

interface SynthFilterDefaults {
  cutoff: number;
  resonance: number;
  envelopeSemitones: number;
  envelope: Parameters<typeof defineEnvelope>[2];
}

/** In the order of the native SynthFilter's parameters. */
export function defineSynthFilter(defaults: SynthFilterDefaults): ParameterDefinition[] {
  return [
    defineChoice('filterType', 'Filter', ['Low-pass 12', 'Low-pass 24', 'Band-pass', 'High-pass']),
    defineParameter('cutoff', 'Cutoff', [20, 20000], defaults.cutoff, 'hz', 'exponential'),
    definePercent('resonance', 'Resonance', defaults.resonance),
    definePercent('drive', 'Drive', 0),
    defineParameter(
      'filterEnvAmount',
      'Filter env',
      [-96, 96],
      defaults.envelopeSemitones,
      'semitones',
    ),
    definePercent('keyTracking', 'Key tracking', 0.5),
    definePercent('velocityToCutoff', 'Velocity', 0.35),
    ...defineEnvelope('filter', 'Filter', defaults.envelope),
  ];
}
