import { sortByNaturalName } from '@/features/samples/import/file-names';

import { getSoundSeconds, type Sound } from './sound';

export interface SoundUse {
  trackName: string;
  color: string;
}

export type SoundUses = ReadonlyMap<string, SoundUse>;

export const SOUND_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'factory', label: 'Factory' },
  { value: 'inUse', label: 'In use' },
  { value: 'loops', label: 'Loops' },
  { value: 'oneShots', label: 'One-shots' },
  { value: 'bounces', label: 'Bounces' },
  { value: 'recordings', label: 'Recordings' },
] as const;

export const SOUND_ORDERS = [
  { value: 'newest', label: 'Newest first' },
  { value: 'name', label: 'Name' },
  { value: 'length', label: 'Shortest first' },
] as const;

export type SoundFilter = (typeof SOUND_FILTERS)[number]['value'];
export type SoundOrder = (typeof SOUND_ORDERS)[number]['value'];

const FILTER_PREDICATES: Record<SoundFilter, (sound: Sound, uses: SoundUses) => boolean> = {
  all: () => true,
  inUse: (sound, uses) => uses.has(sound.id),
  loops: (sound) => sound.isLoop,
  oneShots: (sound) => !sound.isLoop,
  bounces: (sound) => sound.origin === 'bounce',
  recordings: (sound) => sound.origin === 'record',
  factory: (sound) => sound.location === 'factory',
};

const SORTERS: Record<SoundOrder, (sounds: Sound[]) => Sound[]> = {
  newest: (sounds) => sounds.sort((first, second) => second.addedAtMs - first.addedAtMs),
  name: sortByNaturalName,
  length: (sounds) =>
    sounds.sort((first, second) => getSoundSeconds(first) - getSoundSeconds(second)),
};

export interface SoundQuery {
  searchText: string;
  filter: SoundFilter;
  order: SoundOrder;
}

/** A sound matches when its name or category contains every word of searchText. */
export function listSounds(
  sounds: readonly Sound[],
  uses: SoundUses,
  { searchText, filter, order }: SoundQuery,
): Sound[] {
  const words = searchText.toLowerCase().split(/\s+/);
  const matches = sounds.filter((sound) => {
    const text = `${sound.name} ${sound.category ?? ''}`.toLowerCase();
    return FILTER_PREDICATES[filter](sound, uses) && words.every((word) => text.includes(word));
  });
  return SORTERS[order](matches);
}
