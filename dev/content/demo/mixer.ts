import { createMacro, LIMITS, type Bus, type Macro, type Track } from '@polyrow/project';

import { createEffectChain, defineEffect, defineEq, type Effect } from '../patches';

export const TRACK_IDS = [
  'drums',
  'break',
  'bass',
  'keys',
  'pad',
  'lead',
  'bells',
  'texture',
] as const;

export type TrackId = (typeof TRACK_IDS)[number];

type MacroRow = [name: string, targetParam: string, min: number, max: number, value: number];

interface Channel
  extends Pick<Track, 'name' | 'volumeDb'>, Partial<Pick<Track, 'pan' | 'sendA' | 'sendB'>> {
  effects: Effect[];
  macros: MacroRow[];
}

/** The threshold is above the hats, so only kicks and snares duck the track. */
function createDucker(ratio: number, releaseMs: number): Effect {
  const settings = { threshold: -18, ratio, attack: 0.5, release: releaseMs, makeup: 0 };
  return { ...defineEffect('compressor', settings), sidechainTrackId: 'drums' };
}

// Only the kick and the bass reach below 130 Hz.
const CHANNELS: Record<TrackId, Channel> = {
  drums: {
    name: 'Drums',
    volumeDb: -3.5,
    sendA: 0.05,
    effects: [
      defineEffect('filter', { mode: 'High-pass', slope: '12 dB', cutoff: 20, resonance: 0.1 }),
      defineEq({ highMidFrequency: 2800, highMidGain: 1.5 }),
    ],
    macros: [
      ['Thin out', 'fx.drums-filter.cutoff', 20, 900, 0],
      ['Ring', 'fx.drums-filter.resonance', 0.1, 0.8, 0],
      ['Crush', 'instrument.rateHz', 48000, 4000, 0],
      ['Dub', 'mixer.sendB', 0, 0.7, 0],
    ],
  },
  break: {
    name: 'Break',
    volumeDb: -8.5,
    sendA: 0.06,
    effects: [defineEq({ lowCut: 240, highFrequency: 7000, highGain: 3 })],
    macros: [
      ['Filter', 'instrument.cutoff', 500, 20000, 1],
      ['Crush', 'instrument.rateHz', 48000, 5000, 0],
    ],
  },
  bass: {
    name: 'Bass',
    volumeDb: -2.5,
    effects: [
      defineEffect('saturation', { curve: 'Soft', drive: 14, mix: 0.5 }),
      defineEq({
        lowCut: 28,
        lowMidFrequency: 260,
        lowMidGain: -3,
        highMidFrequency: 900,
        highMidGain: 4,
        output: 6,
      }),
      createDucker(3.5, 45),
    ],
    macros: [
      ['Growl', 'instrument.cutoff', 160, 3600, 0.45],
      ['Wobble', 'instrument.lfoDepth', 0, 0.55, 0],
      ['Detune', 'instrument.detune', 0, 48, 0.5],
      ['Dirt', 'fx.bass-saturation.drive', 8, 32, 0.25],
    ],
  },
  keys: {
    name: 'Keys',
    volumeDb: -5,
    pan: -0.1,
    sendA: 0.25,
    sendB: 0.18,
    effects: [
      defineEq({ lowCut: 170, lowMidGain: -2, highMidGain: 2 }),
      defineEffect('chorus', { depth: 0.35, mix: 0.35 }),
    ],
    macros: [
      ['Tines', 'instrument.control2', 0.3, 0.9, 0.7],
      ['Swirl', 'fx.keys-chorus.depth', 0, 1, 0.35],
    ],
  },
  pad: {
    name: 'Pad',
    volumeDb: -3.5,
    sendA: 0.4,
    effects: [
      defineEq({ lowCut: 190, lowMidFrequency: 420, lowMidGain: -3 }),
      createDucker(2.5, 160),
    ],
    macros: [
      ['Glow', 'instrument.cutoff', 450, 7000, 0.6],
      ['Pump', 'fx.pad-compressor.threshold', -6, -36, 0.4],
    ],
  },
  lead: {
    name: 'Lead',
    volumeDb: -3.5,
    sendA: 0.28,
    sendB: 0.3,
    effects: [defineEq({ lowCut: 260 })],
    macros: [
      ['Bright', 'instrument.cutoff', 500, 5000, 0.65],
      ['Echo', 'mixer.sendB', 0, 0.9, 0.33],
      ['Vibrato', 'instrument.mod1Amount', 0, 0.14, 0.5],
    ],
  },
  bells: {
    name: 'Bells',
    volumeDb: -7.5,
    pan: 0.15,
    sendA: 0.35,
    sendB: 0.35,
    effects: [],
    macros: [['Damp', 'instrument.damping', 0.1, 0.7, 0.25]],
  },
  texture: {
    name: 'Texture',
    volumeDb: -10,
    sendA: 0.45,
    sendB: 0.2,
    effects: [defineEq({ lowCut: 280 })],
    macros: [['Distance', 'mixer.sendA', 0, 1, 0.45]],
  },
};

function createMacros(rows: readonly MacroRow[]): Macro[] {
  return Array.from({ length: LIMITS.macroCount }, (_, index) => {
    const row = rows[index];
    if (row === undefined) return createMacro(index);
    const [name, targetParam, min, max, value] = row;
    return { name, targetParam, min, max, value };
  });
}

export function getChannelSettings(trackId: TrackId) {
  const { effects, macros, ...settings } = CHANNELS[trackId];
  return { ...settings, fx: createEffectChain(trackId, effects), macros: createMacros(macros) };
}

export const RETURNS: [Bus, Bus] = [
  {
    volumeDb: 0,
    fx: createEffectChain('reverb', [
      defineEffect('space', {
        model: 'Hall',
        size: 0.7,
        decay: 3.2,
        preDelay: 28,
        lowCut: 260,
        mix: 1,
      }),
    ]),
  },
  {
    volumeDb: 0,
    fx: createEffectChain('echo', [
      defineEffect('delay', {
        sync: '1/8 dot',
        pingPong: 1,
        feedback: 0.45,
        lowCut: 380,
        highCut: 4500,
        mix: 1,
      }),
    ]),
  },
];

export const MASTER: Bus = {
  volumeDb: 0,
  fx: createEffectChain('master', [
    defineEffect('limiter', { gain: 1.5, ceiling: -1.5, release: 60 }),
  ]),
};
