import {
  createFactorySample,
  type FactorySoundEntry,
} from '@/features/factory-sounds/factory-manifest';
import {
  createPattern,
  createSamplerInstrument,
  createSection,
  createStep,
  createTrack,
  createZone,
  LIMITS,
  MIDDLE_C_NOTE,
  type Project,
  type Step,
} from '@polyrow/project';

import { createContentProject } from '../create-content-project';
import { createEffectChain } from '../patches';
import type { ProjectRenderer } from '../project-renderer';
import { convertToFrames, sliceFrames } from './audio-editing';
import { KIT_ROLES, type KitRole, type LoopRecipe } from './recipes';

/** Two bars of sixteenths. */
const ROW_COUNT = 32;
const ROWS_PER_BEAT = 4;
const PANS_BY_ROLE: Partial<Record<KitRole, number>> = {
  closedHat: 0.2,
  openHat: 0.2,
  ride: -0.25,
  shaker: -0.35,
  percussion: 0.3,
  lowTom: -0.2,
  highTom: 0.2,
};

function parseLane(lane: string): Step[] {
  const symbols = [...lane.replaceAll(' ', '')];
  if (symbols.length !== ROW_COUNT)
    throw new Error(`lane="${lane}" has ${symbols.length} rows, expected ${ROW_COUNT}`);
  return symbols.flatMap((symbol, row) => {
    if (symbol === '.') return [];
    if (symbol === '-') return createStep({ row, noteOff: true });
    // The engine squares velocity, so this makes the digit proportional to the gain.
    const velocity = Math.round(LIMITS.maxVelocity * Math.sqrt(Number(symbol) / 9));
    return createStep({ row, notes: [MIDDLE_C_NOTE], velocity });
  });
}

function createLoopProject(recipe: LoopRecipe, kitSounds: readonly FactorySoundEntry[]): Project {
  const parts = KIT_ROLES.flatMap((role, index) => {
    const [lane, sound] = [recipe.lanes[role], kitSounds[index]];
    return lane && sound ? { id: role, sound, steps: parseLane(lane) } : [];
  });
  const cells = Object.fromEntries(parts.map(({ id, steps }) => [id, steps]));
  return createContentProject({
    name: recipe.name,
    bpm: recipe.bpm,
    swingPct: recipe.swingPct,
    samples: parts.map(({ sound }) => createFactorySample(sound, sound.id)),
    instruments: parts.map(({ id, sound }) =>
      createSamplerInstrument(
        { id, name: id },
        { keyMode: 'kit', zones: [createZone({ note: MIDDLE_C_NOTE, sampleId: sound.id })] },
      ),
    ),
    tracks: parts.map(({ id }) =>
      createTrack({
        id,
        name: id,
        kind: 'sampler',
        instrumentId: id,
        lengthRows: ROW_COUNT,
        pan: PANS_BY_ROLE[id] ?? 0,
      }),
    ),
    patterns: [createPattern({ id: 'loop', name: 'Loop', rows: ROW_COUNT, cells })],
    arrangement: [createSection({ id: 'loop', name: 'Loop', patternId: 'loop', repeats: 2 })],
    master: { fx: createEffectChain('master', recipe.effects), volumeDb: 0 },
  });
}

function getRowFrame({ bpm, swingPct }: LoopRecipe, row: number): number {
  const swingRows = row % 2 === 1 ? swingPct / 200 : 0;
  return convertToFrames(((row + swingRows) * 60) / bpm / ROWS_PER_BEAT);
}

/** Keeps the second of two passes, which starts with the tail of its own end. */
export async function renderLoop(
  renderProject: ProjectRenderer,
  recipe: LoopRecipe,
  kitSounds: readonly FactorySoundEntry[],
) {
  const mix = await renderProject(createLoopProject(recipe, kitSounds));
  const startFrame = getRowFrame(recipe, ROW_COUNT);
  const hits = Object.values(recipe.lanes)
    .flatMap(parseLane)
    .filter((step) => !step.noteOff);
  const cueFrames = [...new Set(hits.map(({ row }) => row))]
    .sort((first, second) => first - second)
    .map((row) => getRowFrame(recipe, ROW_COUNT + row) - startFrame);
  return { channels: sliceFrames(mix, startFrame, getRowFrame(recipe, 2 * ROW_COUNT)), cueFrames };
}
