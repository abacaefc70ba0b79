import { parseStoredJson } from '@/features/persistence/storage/parse-stored-json';
import { isServiceError, type FileStorage, type Services } from '@polyrow/contracts';

import { DEFAULT_SOUND_DETAILS, soundDetailsSchema, type Sound, type SoundDetails } from '../sound';

// A sound is two files: <id>.wav, and <id>.jsonl, whose last valid line holds its details. Lines are
// only appended and no index exists, so a crash or a damaged file affects one change of one sound.
const CRATE_DIRECTORY = 'crate';
const FILE_NAME_PATTERN = /^(.+)\.(?:wav|jsonl)$/;

type CrateServices = Pick<Services, 'fileStorage' | 'microphone' | 'sampleTools'>;

export function getSoundPath(id: string): string {
  return `${CRATE_DIRECTORY}/${id}.wav`;
}

function getDetailsPath(id: string): string {
  return `${CRATE_DIRECTORY}/${id}.jsonl`;
}

export function writeDetails(fileStorage: FileStorage, id: string, details: SoundDetails) {
  // The line break comes first, to end a line that a crash has cut off.
  const line = `\n${JSON.stringify(soundDetailsSchema.parse(details))}`;
  return fileStorage.appendText(getDetailsPath(id), line);
}

async function readDetails(fileStorage: FileStorage, id: string): Promise<SoundDetails | null> {
  const text = await fileStorage.readText(getDetailsPath(id)).catch(() => '');
  const versions = text
    .split('\n')
    .flatMap((line) => parseStoredJson(soundDetailsSchema, line) ?? []);
  return versions.pop() ?? null;
}

/** The audio goes first: without it the sound is gone, while without details it is recovered. */
export async function deleteSoundFiles(fileStorage: FileStorage, id: string): Promise<void> {
  await fileStorage.deleteEntry(getSoundPath(id));
  await fileStorage.deleteEntry(getDetailsPath(id));
}

async function findSound(fileStorage: FileStorage, id: string, details: SoundDetails) {
  const path = getSoundPath(id);
  const entry = await fileStorage.getEntry(path);
  if (entry === null || details.frames === 0) {
    await deleteSoundFiles(fileStorage, id);
    return null;
  }
  return { ...details, id, location: 'crate', path, byteCount: entry.byteCount } satisfies Sound;
}

/** Moves the finished WAV file at sourcePath into the crate. */
export async function storeSound(
  fileStorage: FileStorage,
  id: string,
  sourcePath: string,
  details: SoundDetails,
): Promise<Sound | null> {
  const datedDetails = { ...details, addedAtMs: Date.now() };
  await writeDetails(fileStorage, id, datedDetails);
  await fileStorage.moveEntry(sourcePath, getSoundPath(id));
  return findSound(fileStorage, id, datedDetails);
}

/** A file that is no larger holds at most a header. */
const MAX_EMPTY_WAV_BYTE_COUNT = 4096;

export async function hasAudioData(fileStorage: FileStorage, id: string): Promise<boolean> {
  const entry = await fileStorage.getEntry(getSoundPath(id));
  return (entry?.byteCount ?? 0) > MAX_EMPTY_WAV_BYTE_COUNT;
}

/** Repairs and measures the sound's WAV file. One without audio is deleted, and gives null. */
export async function finishSound(
  { fileStorage, sampleTools }: CrateServices,
  id: string,
  details: SoundDetails,
): Promise<Sound | null> {
  if (!(await hasAudioData(fileStorage, id))) return findSound(fileStorage, id, details);
  const { frameCount, sampleRate, channelCount } = await sampleTools.repairWav(getSoundPath(id));
  const measured = { ...details, frames: frameCount, rate: sampleRate, channels: channelCount };
  await writeDetails(fileStorage, id, measured).catch((error) => {
    // The audio is safe, and the next launch measures it again.
    if (!isServiceError(error, 'storageFull')) throw error;
  });
  return findSound(fileStorage, id, measured);
}

export interface CrateContent {
  sounds: Sound[];
  /** The names of the sounds that had to be repaired. */
  recoveredNames: string[];
  /** Sounds that could not be read. Their audio stays on disk. */
  unreadableCount: number;
}

async function readSound(services: CrateServices, id: string, content: CrateContent) {
  const { fileStorage, microphone } = services;
  const details = await readDetails(fileStorage, id);
  if (details !== null && details.frames > 0) return findSound(fileStorage, id, details);

  if ((await fileStorage.getEntry(getSoundPath(id))) === null) {
    await microphone.recoverRecording(getSoundPath(id));
  }
  const fallback = { ...DEFAULT_SOUND_DETAILS, addedAtMs: Date.now() };
  const sound = await finishSound(services, id, details ?? fallback);
  if (sound !== null) content.recoveredNames.push(sound.name);
  return sound;
}

export async function readCrate(services: CrateServices): Promise<CrateContent> {
  const entries = await services.fileStorage.listDirectory(CRATE_DIRECTORY);
  const ids = new Set(entries.flatMap(({ name }) => FILE_NAME_PATTERN.exec(name)?.[1] ?? []));
  const content: CrateContent = { sounds: [], recoveredNames: [], unreadableCount: 0 };
  for (const id of ids) {
    try {
      const sound = await readSound(services, id, content);
      if (sound !== null) content.sounds.push(sound);
    } catch (error) {
      content.unreadableCount += 1;
      // Renamed, so that it is reported once.
      if (isServiceError(error, 'unreadableAudio')) {
        await services.fileStorage.moveEntry(getSoundPath(id), `${getSoundPath(id)}.unreadable`);
      }
    }
  }
  return content;
}
