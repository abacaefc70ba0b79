import {
  BUILT_IN_EFFECT_TYPES,
  EFFECT_PRESETS,
  SYNTH_PRESETS,
  type BuiltInEffectType,
  type FxSlot,
  type Instrument,
  type Project,
} from '@polyrow/project';

import { buildEffect, buildSampler, buildStep, buildSynth } from './engine-projects';
import { createTestSample } from './engine-samples';
import { SAMPLER_VARIANTS } from './engine-songs';
import { createSine } from './signal-analysis';

/** choice is any natural number, and selects the edit's target and value. */
export type ProjectEdit = (project: Project, choice: number) => unknown;

export function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length]!;
}

function buildPresetEffect(type: BuiltInEffectType, choice: number): FxSlot {
  return buildEffect(type, pickItem(EFFECT_PRESETS[type], choice).params);
}

function assignInstrument(project: Project, instrument: Instrument, choice: number): void {
  project.instruments.push(instrument);
  pickItem(project.tracks, choice).instrumentId = instrument.id;
}

export const changeSynthPreset: ProjectEdit = (project, choice) => {
  const synths = project.instruments.filter((instrument) => instrument.type === 'synth');
  const synth = pickItem(synths, choice);
  const presets = SYNTH_PRESETS.filter(({ state }) => state.engine === synth.state.engine);
  synth.state = pickItem(presets, choice).state;
};

export const changeEffectPreset: ProjectEdit = (project, choice) => {
  const slots = [...project.tracks, ...project.returns].flatMap((channel) => channel.fx);
  const slot = pickItem(slots, choice);
  if (slot.type !== 'plugin') slot.params = pickItem(EFFECT_PRESETS[slot.type], choice).params;
};

/** Edits of buildBusyProject that are valid in any order. */
export const PROJECT_EDITS: readonly ProjectEdit[] = [
  changeSynthPreset,
  changeEffectPreset,
  (project, choice) => (project.bpm = 100 + (choice % 128)),
  (project, choice) => pickItem(project.tracks, choice).fx.reverse(),
  (project, choice) => pickItem(project.tracks, choice).fx.shift(),
  (project, choice) => {
    const effect = buildPresetEffect(pickItem(BUILT_IN_EFFECT_TYPES, choice), choice);
    project.master.fx = [effect, ...project.master.fx.slice(0, 2)];
  },
  (project) => project.tracks.length > 4 && project.tracks.pop(),
  (project) => project.tracks.reverse(),
  (project, choice) => {
    assignInstrument(project, buildSynth(pickItem(SYNTH_PRESETS, choice).state), choice);
  },
  (project, choice) => {
    const sample = createTestSample(createSine(100 + choice, 9000, 44100), 44100);
    const { state } = pickItem(SAMPLER_VARIANTS, choice);
    project.samples.push(sample);
    assignInstrument(project, buildSampler(sample, state), choice);
  },
  (project, choice) => {
    const step = buildStep(0, { notes: [40, 44, 47, 52, 56, 59] }, { RTRG: choice % 256 });
    project.patterns[0]!.cells[pickItem(project.tracks, choice).id] = [step];
  },
];
