import {
  BUILT_IN_EFFECT_TYPES,
  EFFECT_PRESETS,
  SYNTH_PRESETS,
  type FxSlot,
  type Instrument,
  type Project,
} from '@polyrow/project';

import {
  buildEffect,
  buildProject,
  buildSampler,
  buildStep,
  buildSynth,
} from '../../support/engine-projects';
import { createTestSample } from '../../support/engine-samples';
import { buildBusyProject, SAMPLER_VARIANTS } from '../../support/engine-songs';
import { createSine } from '../../support/signal-analysis';
import { createTemporaryDirectory } from '../../support/test-services';
import { DURATION_SECONDS, runDriver, type Preset } from './drivers';
import { encodeVersions, writeRecording } from './recording';

/** Emulated ARM64 is slow, so the short form renders little more than a phrase. */
const FRAME_COUNT = 800 * Math.max(10, DURATION_SECONDS);

interface NamedProject {
  name: string;
  project: Project;
}

/** Its notes start, glide and end within 7,200 frames, at both ends of the keyboard. */
export function buildPhrase(instrument: Instrument, fx: FxSlot[] = []): Project {
  const steps = [
    buildStep(0, { notes: [24, 60] }),
    buildStep(1, { notes: [67] }, { GLID: 1 }),
    buildStep(2, { notes: [61, 115], durationRows: 0.5 }),
  ];
  return buildProject({ bpm: 300, tracks: [{ instrument, steps, fx }] });
}

export function createStereoSample() {
  const channels = [220, 331].map((hz) => createSine(hz, 9000, 44100));
  return createTestSample(channels, 44100);
}

/** A project for each synth preset, sampler variant and effect preset, and one that mixes them. */
function listCatalogProjects(): NamedProject[] {
  const sample = createStereoSample();
  return [
    { name: 'mix', project: buildBusyProject() },
    ...SYNTH_PRESETS.map(({ name, state }) => ({
      name: `${state.engine}: ${name}`,
      project: buildPhrase(buildSynth(state)),
    })),
    ...SAMPLER_VARIANTS.map(({ name, state }) => ({
      name: `sampler: ${name}`,
      project: buildPhrase(buildSampler(sample, state)),
    })),
    ...BUILT_IN_EFFECT_TYPES.flatMap((type) =>
      EFFECT_PRESETS[type].map(({ name, params }) => ({
        name: `${type}: ${name}`,
        project: buildPhrase(buildSampler(sample), [buildEffect(type, params)]),
      })),
    ),
  ];
}

export const CATALOG_PROJECTS = listCatalogProjects();

export function renderCatalog(preset: Preset, driverName = 'render_hash') {
  const directory = createTemporaryDirectory();
  const updates = CATALOG_PROJECTS.flatMap(({ project }) => encodeVersions([project], directory));
  const lines = runDriver(preset, driverName, [writeRecording(updates, directory), FRAME_COUNT]);
  return lines.map(([hash, peak], index) => ({ name: CATALOG_PROJECTS[index]!.name, hash, peak }));
}
