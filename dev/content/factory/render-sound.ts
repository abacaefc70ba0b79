import {
  createPattern,
  createStep,
  createSynthInstrument,
  createTrack,
  LIMITS,
  type Project,
  type SampleLoop,
} from '@polyrow/project';

import { createContentProject } from '../create-content-project';
import { createEffectChain } from '../patches';
import type { ProjectRenderer } from '../project-renderer';
import type { Channels } from '../wav-codec';
import {
  convertToFrames,
  createSustainLoop,
  mixToMono,
  sliceFrames,
  trimTail,
} from './audio-editing';
import type { Layer, SoundRecipe } from './recipes';

const BPM = 60;
const ROW_MS = 250;
const DELAY_UNITS_PER_ROW = 256;

function createLayerStep({ notes, delayMs = 0 }: Layer) {
  const value = Math.round((delayMs / ROW_MS) * DELAY_UNITS_PER_ROW);
  return createStep({
    row: 0,
    notes,
    velocity: LIMITS.maxVelocity,
    cmds: [{ code: 'DLAY', value }],
  });
}

function createSoundProject({ name, seconds, layers, effects = [] }: SoundRecipe): Project {
  const rows = Math.ceil((seconds * 1000) / ROW_MS) + 1;
  const namedLayers = layers.map((layer, index) => ({ ...layer, id: `layer-${index}` }));
  const cells = Object.fromEntries(
    namedLayers.map((layer) => [layer.id, [createLayerStep(layer)]]),
  );
  return createContentProject({
    name,
    bpm: BPM,
    instruments: namedLayers.map(({ id, synth }) => createSynthInstrument({ id, name: id }, synth)),
    tracks: namedLayers.map(({ id, gainDb = 0, pan = 0 }) =>
      createTrack({ id, name: id, instrumentId: id, lengthRows: rows, volumeDb: gainDb, pan }),
    ),
    patterns: [createPattern({ id: 'sound', name, rows, cells })],
    master: { fx: createEffectChain('master', effects), volumeDb: 0 },
  });
}

export async function renderSound(
  renderProject: ProjectRenderer,
  recipe: SoundRecipe,
): Promise<{ channels: Channels; loop: SampleLoop | null }> {
  const mix = await renderProject(createSoundProject(recipe));
  const frameCount = convertToFrames(recipe.seconds);
  const channels = sliceFrames(recipe.isStereo ? mix : mixToMono(mix), 0, frameCount);
  return recipe.loopStartSeconds === undefined
    ? { channels: trimTail(channels), loop: null }
    : createSustainLoop(channels, recipe.loopStartSeconds);
}
