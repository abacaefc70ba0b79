import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type {
  FactoryCategory,
  FactoryManifest,
  FactorySoundEntry,
} from '@/features/factory-sounds/factory-manifest';
import { getById } from '@polyrow/project';

import type { ProjectRenderer } from '../project-renderer';
import { encodePcmWav, SAMPLE_RATE, type Channels } from '../wav-codec';
import { normalizeLoudness } from './audio-editing';
import { ANALOG_KIT } from './kits/analog-kit';
import { CLUB_KIT } from './kits/club-kit';
import { DUSTY_KIT } from './kits/dusty-kit';
import { METAL_KIT } from './kits/metal-kit';
import { LOOP_RECIPES } from './loops';
import { PITCHED_RECIPES } from './pitched-sounds';
import { KIT_ROLES, type KitRecipe, type KitRole } from './recipes';
import { renderLoop } from './render-loop';
import { renderSound } from './render-sound';

const KIT_RECIPES = [CLUB_KIT, ANALOG_KIT, DUSTY_KIT, METAL_KIT];
const HAT_CHOKE_GROUP = 1;

const ROLE_DETAILS: Record<KitRole, { name: string; category: FactoryCategory }> = {
  kick: { name: 'Kick', category: 'Kick' },
  snare: { name: 'Snare', category: 'Snare' },
  clap: { name: 'Clap', category: 'Clap' },
  closedHat: { name: 'Closed Hat', category: 'Hat' },
  openHat: { name: 'Open Hat', category: 'Hat' },
  rim: { name: 'Rim', category: 'Percussion' },
  lowTom: { name: 'Low Tom', category: 'Tom' },
  highTom: { name: 'High Tom', category: 'Tom' },
  crash: { name: 'Crash', category: 'Cymbal' },
  ride: { name: 'Ride', category: 'Cymbal' },
  shaker: { name: 'Shaker', category: 'Percussion' },
  percussion: { name: 'Percussion', category: 'Percussion' },
};

/** The level of the loudest 50 ms, chosen so that a kit is balanced at equal velocities. */
const RMS_DB_BY_CATEGORY: Record<FactoryCategory, number> = {
  Kick: -7,
  Snare: -11,
  Clap: -16,
  Hat: -22,
  Tom: -12,
  Cymbal: -21,
  Percussion: -20,
  Loop: -8,
  Bass: -9,
  Keys: -13,
  Pad: -15,
  Bell: -14,
  Texture: -17,
};

export interface FactoryBuild {
  renderProject: ProjectRenderer;
  outputDirectory: string;
}

type SoundDetails = Pick<FactorySoundEntry, 'name' | 'category'> & Partial<FactorySoundEntry>;

function writeSound(build: FactoryBuild, channels: Channels, details: SoundDetails) {
  const id = details.name.toLowerCase().replaceAll(' ', '-');
  const fileName = `factory-${id}.wav`;
  const file = encodePcmWav(normalizeLoudness(channels, RMS_DB_BY_CATEGORY[details.category]));
  writeFileSync(path.join(build.outputDirectory, fileName), file);
  const entry: FactorySoundEntry = {
    id,
    padName: null,
    fileName,
    byteCount: file.length,
    frames: channels[0].length,
    rate: SAMPLE_RATE,
    channels: channels.length,
    rootNote: null,
    loop: null,
    cueFrames: [],
    bpm: null,
    chokeGroup: null,
    ...details,
  };
  return entry;
}

async function buildKit(build: FactoryBuild, kit: KitRecipe) {
  const sounds: FactorySoundEntry[] = [];
  for (const role of KIT_ROLES) {
    const piece = kit.pieces[role];
    const { category } = ROLE_DETAILS[role];
    const padName = piece.name ?? ROLE_DETAILS[role].name;
    const name = `${kit.prefix} ${padName}`;
    const effects = [...(piece.effects ?? []), ...kit.effects];
    const recipe = { ...piece, name, category, effects };
    const { channels } = await renderSound(build.renderProject, recipe);
    const chokeGroup = category === 'Hat' ? HAT_CHOKE_GROUP : null;
    sounds.push(writeSound(build, channels, { name, padName, category, chokeGroup }));
  }
  return { id: kit.id, name: `${kit.prefix} Kit`, description: kit.description, sounds };
}

/** Writes every WAV file. The loops play the kits' files, so the kits come first. */
export async function buildFactorySounds(build: FactoryBuild): Promise<FactoryManifest> {
  const kits = [];
  for (const recipe of KIT_RECIPES) kits.push(await buildKit(build, recipe));
  const sounds = kits.flatMap((kit) => kit.sounds);

  for (const recipe of LOOP_RECIPES) {
    const { name, bpm } = recipe;
    const kitSounds = getById(kits, recipe.kitId).sounds;
    const { channels, cueFrames } = await renderLoop(build.renderProject, recipe, kitSounds);
    sounds.push(writeSound(build, channels, { name, category: 'Loop', bpm, cueFrames }));
  }
  for (const recipe of PITCHED_RECIPES) {
    const { name, category, rootNote = null } = recipe;
    const { channels, loop } = await renderSound(build.renderProject, recipe);
    sounds.push(writeSound(build, channels, { name, category, rootNote, loop }));
  }
  return {
    sounds,
    kits: kits.map(({ sounds: kitSounds, ...kit }) => ({
      ...kit,
      soundIds: kitSounds.map(({ id }) => id),
    })),
  };
}
