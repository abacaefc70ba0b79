import type { FactoryManifest } from '@/features/factory-sounds/factory-manifest';
import {
  BUILT_IN_NOTE_TABLES,
  createSamplerInstrument,
  createSynthInstrument,
  createZone,
  FIRST_KIT_NOTE,
  getById,
  MIDDLE_C_NOTE,
  type Instrument,
  type NoteTable,
} from '@polyrow/project';

import { defineSynth, getPreset } from '../patches';
import { FIRST_SLICE_NOTE } from './parts/break';

/** Two beating saws over a steady sine, which keeps the lowest octave even and in mono. */
const REESE = defineSynth('sub', {
  oscMix: 0.42,
  detune: 24,
  subLevel: 0.8,
  filterType: 'Low-pass 24',
  resonance: 0.25,
  drive: 0.25,
  filterEnvAmount: 9,
  filterDecay: 220,
  keyTracking: 0,
  velocityToCutoff: 0,
  lfoSync: '1/8',
  ampAttack: 4,
  ampSustain: 1,
  ampRelease: 50,
  voiceMode: 'Mono',
});

const LEAD = defineSynth('poly2', {
  osc2Wave: 'Pulse',
  osc2PulseWidth: 0.38,
  oscMix: 0.28,
  detune: 7,
  resonance: 0.22,
  keyTracking: 0.3,
  filterEnvAmount: 14,
  filterAttack: 8,
  filterDecay: 380,
  ampAttack: 8,
  ampSustain: 0.75,
  ampRelease: 200,
  lfo1Rate: 5.4,
  lfo1Fade: 450,
  mod1Source: 'LFO 1',
  mod1Target: 'Pitch',
  mod1Amount: 0.07,
  voiceMode: 'Mono',
});

const RISER = getPreset('Noise Riser', {
  cutoff: 500,
  filterAttack: 10000,
  filterEnvAmount: 54,
  ampAttack: 9000,
  ampRelease: 120,
  level: 5,
});

const DOWNSWEEP = getPreset('Noise Riser', {
  filterAttack: 0,
  filterDecay: 4500,
  filterSustain: 0,
  ampAttack: 5,
  ampDecay: 3500,
  ampSustain: 0,
});

/** A zone's sampleId is the id of its factory sound. */
export function createInstruments({ sounds, kits }: FactoryManifest): Instrument[] {
  const createLoopedSampler = (
    id: string,
    soundId: string,
    attackMs: number,
    releaseMs: number,
  ) => {
    const { name, loop } = getById(sounds, soundId);
    return createSamplerInstrument(
      { id, name },
      {
        zones: [createZone({ note: MIDDLE_C_NOTE, sampleId: soundId, loop })],
        ampEnvelope: { attackMs, decayMs: 0, sustainLevel: 1, releaseMs },
      },
    );
  };
  const kit = getById(kits, 'club');
  const kitZones = kit.soundIds.map((sampleId, index) => {
    const { chokeGroup } = getById(sounds, sampleId);
    return createZone({ note: FIRST_KIT_NOTE + index, sampleId, chokeGroup });
  });
  const breakSound = getById(sounds, 'night-break');

  return [
    createSamplerInstrument({ id: 'drums', name: kit.name }, { keyMode: 'kit', zones: kitZones }),
    createSamplerInstrument(
      { id: 'break', name: breakSound.name },
      {
        keyMode: 'slices',
        zones: [createZone({ note: FIRST_SLICE_NOTE, sampleId: breakSound.id })],
        slices: breakSound.cueFrames,
        filter: { model: 'lowpass', cutoff: 20000, res: 0.2, morph: 0 },
      },
    ),
    createSynthInstrument({ id: 'bass', name: 'Tunnel Reese' }, REESE),
    createSynthInstrument(
      { id: 'keys', name: 'Platform Tines' },
      getPreset('Platform Tines', { ampRelease: 260 }),
    ),
    createSynthInstrument(
      { id: 'pad', name: 'Sodium Lights' },
      getPreset('Silk Strings', { unison: 2, ampAttack: 260, ampRelease: 700 }),
    ),
    createSynthInstrument({ id: 'lead', name: 'Last Train' }, LEAD),
    createSynthInstrument(
      { id: 'bells', name: 'Door Chime' },
      getPreset('Glockenspiel', { brightness: 0.55, ampRelease: 700 }),
    ),
    createLoopedSampler('texture', 'air-choir', 12, 500),
    createLoopedSampler('rain', 'night-rain', 400, 900),
    createSynthInstrument({ id: 'riser', name: 'Riser' }, RISER),
    createSynthInstrument({ id: 'downsweep', name: 'Downsweep' }, DOWNSWEEP),
  ];
}

/** In the order of the NTBL values in the parts, from 1. */
const NOTE_TABLE_NAMES = ['Grace note', 'Octave bounce', 'Gate', 'Pitch drop'];

export const NOTE_TABLES: NoteTable[] = NOTE_TABLE_NAMES.map((name) => {
  const table = BUILT_IN_NOTE_TABLES.find((candidate) => candidate.name === name);
  if (table === undefined) throw new Error(`Unknown note table name="${name}"`);
  return { ...table, id: name };
});
