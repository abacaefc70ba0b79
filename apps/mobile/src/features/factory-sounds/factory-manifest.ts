import { z } from 'zod';

import { zoneSchema, type Sample } from '@polyrow/project';

export const FACTORY_CATEGORIES = [
  'Kick',
  'Snare',
  'Clap',
  'Hat',
  'Tom',
  'Cymbal',
  'Percussion',
  'Loop',
  'Bass',
  'Keys',
  'Pad',
  'Bell',
  'Texture',
] as const;

const soundEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A kit piece's name without its kit's, which fits on a pad. Null for other sounds. */
  padName: z.string().nullable(),
  category: z.enum(FACTORY_CATEGORIES),
  /** The same in assets/factory and in a project's samples directory. */
  fileName: z.string(),
  byteCount: z.int(),
  frames: z.int(),
  rate: z.int(),
  channels: z.literal([1, 2]),
  rootNote: z.int().nullable(),
  /** The sustain loop of a pitched sound. */
  loop: zoneSchema.shape.loop,
  /** The first frame of each hit of a drum loop. */
  cueFrames: z.array(z.int()),
  bpm: z.number().nullable(),
  chokeGroup: z.int().nullable(),
});

const kitEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  /** In the order of the pads. */
  soundIds: z.array(z.string()),
});

/** The format of assets/factory/manifest.json, which `npm run build:content` writes. */
export const factoryManifestSchema = z.object({
  sounds: z.array(soundEntrySchema),
  kits: z.array(kitEntrySchema),
});

export type FactoryCategory = (typeof FACTORY_CATEGORIES)[number];
export type FactorySoundEntry = z.infer<typeof soundEntrySchema>;
export type FactoryKitEntry = z.infer<typeof kitEntrySchema>;
export type FactoryManifest = z.infer<typeof factoryManifestSchema>;

export function createFactorySample(sound: FactorySoundEntry, sampleId: string): Sample {
  const { name, fileName, frames, rate, channels } = sound;
  return { id: sampleId, name, fileName, frames, rate, channels, origin: 'file', inCrate: true };
}

export function applyPadName(sound: FactorySoundEntry): FactorySoundEntry {
  return { ...sound, name: sound.padName ?? sound.name };
}
