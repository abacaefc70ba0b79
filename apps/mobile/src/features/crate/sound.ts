import { z } from 'zod';

import type { ImportedAudio } from '@/features/samples/import/import-audio-file';
import { SAMPLE_ORIGINS, type Sample, type SampleSource } from '@polyrow/project';

const MIN_LOOP_SECONDS = 3;
const LOOP_NAME_PATTERN = /loop|break|bpm/i;

const frameSchema = z.int().nonnegative();

/** What the crate stores beside a sound's WAV file. */
export const soundDetailsSchema = z.object({
  name: z.string().min(1),
  /** 0 until a recording has been finished. */
  frames: frameSchema,
  rate: z.int().positive(),
  channels: z.literal([1, 2]),
  origin: z.enum(SAMPLE_ORIGINS),
  isLoop: z.boolean(),
  addedAtMs: z.number(),
  rootNote: z.int().nullable(),
  loop: z
    .object({ start: frameSchema, end: frameSchema, xfadeMs: z.number(), pingPong: z.boolean() })
    .nullable(),
  cueFrames: z.array(frameSchema).readonly(),
  /** The project sample that the sound was copied from. */
  sourceSampleId: z.string().nullable(),
});

export type SoundDetails = z.infer<typeof soundDetailsSchema>;

export interface Sound extends SoundDetails {
  id: string;
  /** "project" is a sample of the open project that the crate does not hold. */
  location: 'crate' | 'project' | 'factory';
  path: string;
  /** 0 for a project's sample. */
  byteCount: number;
  /** The bundled file of a factory sound, which is copied to path on first use. */
  assetModule?: number;
  category?: string;
}

export const DEFAULT_SOUND_DETAILS: SoundDetails = {
  name: 'Recovered sound',
  frames: 0,
  rate: 48000,
  channels: 2,
  origin: 'file',
  isLoop: false,
  addedAtMs: 0,
  rootNote: null,
  loop: null,
  cueFrames: [],
  sourceSampleId: null,
};

export function getSoundSeconds({ frames, rate }: Pick<Sample, 'frames' | 'rate'>): number {
  return frames / rate;
}

/** A first guess, which the user can change. */
function isLikelyLoop(sample: Sample): boolean {
  return (
    sample.origin === 'bounce' ||
    LOOP_NAME_PATTERN.test(sample.name) ||
    getSoundSeconds(sample) >= MIN_LOOP_SECONDS
  );
}

export function describeSample(sample: Sample): SoundDetails {
  const { name, frames, rate, channels, origin } = sample;
  const isLoop = isLikelyLoop(sample);
  return { ...DEFAULT_SOUND_DETAILS, name, frames, rate, channels, origin, isLoop };
}

export function describeImportedAudio(audio: ImportedAudio): SoundDetails {
  const { sample, rootNote, loop, cueFrames } = audio;
  return { ...describeSample(sample), rootNote, loop, cueFrames };
}

/** A sound's copy in a project keeps this name, which links the two. */
export function getSoundFileName({ path }: Sound): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function isCopyOfSound(sample: Sample, sound: Sound): boolean {
  if (sample.frames !== sound.frames) return false;
  return sample.id === sound.sourceSampleId || sample.fileName === getSoundFileName(sound);
}

export function createSampleSource(sound: Sound, sampleId: string): SampleSource {
  const { name, frames, rate, channels, origin, rootNote, loop, cueFrames } = sound;
  const fileName = getSoundFileName(sound);
  const inCrate = sound.location !== 'project';
  const sample = { id: sampleId, name, fileName, frames, rate, channels, origin, inCrate };
  return { sample, rootNote, cueFrames, loop: loop && { ...loop } };
}
