import type { ProjectSortOrder } from '@/features/settings/settings-slice';

import type { LibraryEntry } from './library-entry';

type CompareEntries = (first: LibraryEntry, second: LibraryEntry) => number;

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const getLastEditMs = (entry: LibraryEntry) => entry.unsavedEditAtMs ?? entry.updatedAtMs;
const getDurationSeconds = (entry: LibraryEntry) =>
  entry.status === 'ready' ? entry.summary.durationSeconds : 0;
const getBpm = (entry: LibraryEntry) =>
  entry.status === 'ready' ? entry.summary.bpm : Number.MAX_SAFE_INTEGER;

const COMPARATORS: Record<ProjectSortOrder, CompareEntries> = {
  lastEdited: (first, second) => getLastEditMs(second) - getLastEditMs(first),
  name: (first, second) => nameCollator.compare(first.name, second.name),
  duration: (first, second) => getDurationSeconds(second) - getDurationSeconds(first),
  tempo: (first, second) => getBpm(first) - getBpm(second),
};

/** Lower case and without accents, so that "cafe" finds "Café". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The entries whose name holds every word of query, in sortOrder. */
export function listEntries(
  entries: readonly LibraryEntry[],
  query: string,
  sortOrder: ProjectSortOrder,
): LibraryEntry[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return entries
    .filter(({ name }) => words.every((word) => normalizeSearchText(name).includes(word)))
    .sort(
      (first, second) =>
        COMPARATORS[sortOrder](first, second) || COMPARATORS.lastEdited(first, second),
    );
}
