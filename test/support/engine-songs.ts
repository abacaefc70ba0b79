import {
  BUILT_IN_EFFECT_TYPES,
  FILTER_MODELS,
  INTERPOLATIONS,
  LFO_SHAPES,
  MODULATION_DESTINATIONS,
  SAMPLER_MODES,
  STRETCH_MODES,
  SYNTH_PARAMETERS,
  type SamplerState,
  type SynthEngine,
} from '@polyrow/project';

import {
  buildEffect,
  buildProject,
  buildSampler,
  buildSineSampler,
  buildStep,
  buildSteps,
  buildSynth,
} from './engine-projects';
import { createTestSample } from './engine-samples';
import { createSine } from './signal-analysis';

/** One sampler setting for each of its code paths. They suit a sample of at least 4,000 frames. */
export const SAMPLER_VARIANTS: readonly { name: string; state: Partial<SamplerState> }[] = [
  ...SAMPLER_MODES.map((mode) => ({ name: mode, state: { mode, bitDepth: 12, rateHz: 26000 } })),
  ...INTERPOLATIONS.map((interp) => ({ name: `${interp} interpolation`, state: { interp } })),
  ...FILTER_MODELS.map((model) => ({
    name: `${model} filter`,
    state: { filter: { model, cutoff: 900, res: 0.6, morph: 0.4 } },
  })),
  ...STRETCH_MODES.map((stretchMode) => ({
    name: `${stretchMode} stretch`,
    state: { stretchMode, stretchBars: 0.25 },
  })),
  ...[false, true].map((pingPong) => ({
    name: pingPong ? 'ping-pong loop' : 'forward loop',
    state: { loop: { start: 500, end: 3000, xfadeMs: 5, pingPong } },
  })),
  ...LFO_SHAPES.map((shape) => ({
    name: `${shape} LFO`,
    state: {
      lfo: { shape, rateHz: 15, syncRows: null },
      mods: MODULATION_DESTINATIONS.map((dest) => ({ source: 'lfo' as const, dest, amount: 0.2 })),
    },
  })),
  { name: 'reverse', state: { reverse: true } },
  { name: 'slices', state: { keyMode: 'slices', slices: [0, 1000, 2000, 3000] } },
];

/** Every instrument and effect, with random commands, a groove, lanes, sends and a sidechain. */
export function buildBusyProject() {
  const kit = buildSampler(
    [80, 300, 2000].map((hz) => createTestSample(createSine(hz, 3000, 44100), 44100)),
    { keyMode: 'kit' },
  );
  const synths = (Object.keys(SYNTH_PARAMETERS) as SynthEngine[]).map((engine) =>
    buildSynth({ engine }),
  );
  const melodicInstruments = [buildSineSampler(220), ...synths];
  const melodicTracks = melodicInstruments.map((instrument, index) => ({
    instrument,
    lengthRows: 5 + index,
    pan: index / 4 - 0.75,
    sendA: 0.3,
    sendB: 0.2,
    steps: [
      buildStep(0, { notes: [48 + index, 55, 64], durationRows: 2.5 }, { CHNC: 220 }),
      buildStep(2, { notes: [50 + index] }, { GLID: 4, DLAY: 77 }),
      buildStep(4, { notes: [67] }, { RTRG: 3, RVOL: 40, NTBL: 1 }),
    ],
    fx: BUILT_IN_EFFECT_TYPES.filter(
      (_, typeIndex) => typeIndex % melodicInstruments.length === index,
    )
      .slice(0, 8)
      .map((type) => buildEffect(type, {}, { sidechainTrackId: 'track0' })),
  }));
  const panPoints = [
    { row: 0, value: -1 },
    { row: 15, value: 1 },
  ];
  return buildProject({
    bpm: 174,
    swingPct: 30,
    tracks: [
      {
        instrument: kit,
        grooveId: 'groove',
        automation: [{ paramPath: 'mixer.pan', points: panPoints }],
        steps: [...buildSteps([0, 3, 8]), buildStep(12, {}, { RSMP: 0, RTRG: 4 })],
      },
      ...melodicTracks,
    ],
    grooves: [
      {
        id: 'groove',
        name: 'Groove',
        entries: [
          { offsetRows: 0, velocityScale: 1 },
          { offsetRows: -0.2, velocityScale: 0.8 },
        ],
      },
    ],
    noteTables: [
      {
        id: 'table',
        name: 'Table',
        entries: [0, 7, 12].map((transposeSemitones) => ({ transposeSemitones, velocityScale: 1 })),
        entriesPerRow: 3,
        loopStartIndex: 0,
      },
    ],
    returns: [
      { fx: [buildEffect('space', { mix: 1 })], volumeDb: -3 },
      { fx: [buildEffect('delay', { mix: 1 }), buildEffect('limiter')], volumeDb: -6 },
    ],
    master: { fx: [buildEffect('limiter')], volumeDb: 0 },
  });
}
