import type { PresetChoice } from '@/features/presets/components/PresetSheet';
import {
  createSamplerState,
  SAMPLER_MODE_DEFAULTS,
  type Envelope,
  type PresetState,
  type SamplerState,
} from '@polyrow/project';

type SamplerPresetState = PresetState<'sampler'>;

function definePreset(
  category: string,
  name: string,
  detail: string,
  changes: Partial<SamplerPresetState>,
): PresetChoice<SamplerPresetState> {
  const { bitDepth, rateHz, interp } = SAMPLER_MODE_DEFAULTS[changes.mode ?? 'modern'];
  const { zones, slices, loop, keyMode, stretchBars, ...state } = createSamplerState({
    bitDepth,
    rateHz,
    interp,
    ...changes,
  });
  return { category, name, detail, state };
}

function createEnvelope(
  attackMs: number,
  decayMs: number,
  sustainLevel: number,
  releaseMs: number,
): Envelope {
  return { attackMs, decayMs, sustainLevel, releaseMs };
}

function createFilter(
  model: SamplerState['filter']['model'],
  cutoff: number,
  res: number,
  morph = 0,
): SamplerState['filter'] {
  return { model, cutoff, res, morph };
}

export const SAMPLER_PRESETS: readonly PresetChoice<SamplerPresetState>[] = [
  definePreset('Drums', 'Clean', 'The sample as it is', {}),
  definePreset('Drums', 'Tight', 'Shortens every hit', {
    ampEnvelope: createEnvelope(0, 180, 0, 20),
  }),
  definePreset('Drums', 'Dynamic', 'Softer hits are darker', {
    filter: createFilter('lowpass', 1200, 0.1),
    mods: [{ source: 'vel', dest: 'cutoff', amount: 0.55 }],
  }),
  definePreset('Drums', 'Top loop', 'Leaves room for a kick and a bass', {
    filter: createFilter('highpass', 320, 0.15),
  }),
  definePreset('Vintage', 'Boom bap', '12 bits and a rolled-off top', {
    mode: 'vintageA',
    filter: createFilter('ladder', 9000, 0.1),
  }),
  definePreset('Vintage', 'Jungle', 'A rack sampler with its metallic stretch', {
    mode: 'vintageC',
    stretchMode: 'cyclic',
  }),
  definePreset('Vintage', 'Worn keys', '8 bits with a slow waver', {
    mode: 'vintageB',
    ampEnvelope: createEnvelope(8, 0, 1, 350),
    lfo: { shape: 'sine', rateHz: 0.7, syncRows: null },
    mods: [{ source: 'lfo', dest: 'pitch', amount: 0.006 }],
  }),
  definePreset('Vintage', 'Game console', '5 bits at 8 kHz', {
    bitDepth: 5,
    rateHz: 8000,
    interp: 'none',
  }),
  definePreset('Keys', 'Pluck', 'A filter that snaps shut', {
    filter: createFilter('ladder', 350, 0.35),
    ampEnvelope: createEnvelope(0, 900, 0, 200),
    modEnvelope: createEnvelope(0, 220, 0, 200),
    mods: [
      { source: 'env', dest: 'cutoff', amount: 0.6 },
      { source: 'note', dest: 'cutoff', amount: 0.3 },
    ],
  }),
  definePreset('Keys', 'Slow pad', 'Fades in and drifts', {
    filter: createFilter('lowpass', 2400, 0.2),
    ampEnvelope: createEnvelope(700, 0, 1, 1800),
    lfo: { shape: 'triangle', rateHz: 0.2, syncRows: null },
    mods: [
      { source: 'lfo', dest: 'cutoff', amount: 0.15 },
      { source: 'lfo', dest: 'pan', amount: 0.3 },
    ],
  }),
  definePreset('Motion', 'Wobble', 'A resonant sweep every two rows', {
    filter: createFilter('ladder', 600, 0.55),
    lfo: { shape: 'sine', rateHz: 4, syncRows: 2 },
    mods: [{ source: 'lfo', dest: 'cutoff', amount: 0.3 }],
  }),
  definePreset('Motion', 'Vowels', 'Talks its way through a bar', {
    filter: createFilter('formant', 2000, 0.5, 0.5),
    lfo: { shape: 'triangle', rateHz: 0.5, syncRows: 16 },
    mods: [{ source: 'lfo', dest: 'morph', amount: 0.5 }],
  }),
  definePreset('Motion', 'Jet', 'A slowly moving comb', {
    filter: createFilter('comb', 500, 0.55),
    lfo: { shape: 'sine', rateHz: 0.25, syncRows: null },
    mods: [{ source: 'lfo', dest: 'cutoff', amount: 0.2 }],
  }),
  definePreset('Motion', 'Rewind', 'Backward, with a soft start', {
    reverse: true,
    ampEnvelope: createEnvelope(30, 0, 1, 60),
  }),
];
