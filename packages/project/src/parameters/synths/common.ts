import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';

/** In the order of the native Waveform. */
export const OSCILLATOR_WAVEFORMS = ['Saw', 'Pulse', 'Triangle', 'Sine'] as const;

export const VOICE_MODE_PARAMETER = defineChoice('voiceMode', 'Voices', ['Poly', 'Mono', 'Legato']);
export const GLIDE_PARAMETER = defineParameter('glide', 'Glide', [0, 2000], 0, 'ms', 'cubic');
export const LEVEL_PARAMETER = defineParameter('level', 'Level', [-24, 12], 0, 'db');

/** Defines <idPrefix>Attack, Decay, Sustain and Release, as the native readEnvelope reads them. */
export function defineEnvelope(
  idPrefix: string,
  labelPrefix: string,
  [attackMs, decayMs, sustainLevel, releaseMs]: readonly [number, number, number, number],
): [ParameterDefinition, ParameterDefinition, ParameterDefinition, ParameterDefinition] {
  const defineTime = (stage: string, defaultMs: number) =>
    defineParameter(
      `${idPrefix}${stage}`,
      `${labelPrefix} ${stage.toLowerCase()}`,
      [0, 10000],
      defaultMs,
      'ms',
      'cubic',
    );
  return [
    defineTime('Attack', attackMs),
    defineTime('Decay', decayMs),
    definePercent(`${idPrefix}Sustain`, `${labelPrefix} sustain`, sustainLevel),
    defineTime('Release', releaseMs),
  ];
}

export function defineLfoRate(id: string, label: string, defaultHz: number): ParameterDefinition {
  return defineParameter(id, label, [0.02, 40], defaultHz, 'hz', 'exponential');
}

/** The options are in the order of the native LfoShape. */
export function defineLfoShape(id: string, label: string): ParameterDefinition {
  return defineChoice(id, label, ['Sine', 'Triangle', 'Saw', 'Square', 'Random']);
}

/** The options are in the order of the native kLfoSyncBeats. */
export function defineLfoSync(id: string, label: string): ParameterDefinition {
  return defineChoice(id, label, [
    'Off',
    '4 bars',
    '2 bars',
    '1 bar',
    '1/2',
    '1/4',
    '1/8 dotted',
    '1/8',
    '1/8 triplet',
    '1/16',
    '1/16 triplet',
    '1/32',
    '1/64',
  ]);
}
