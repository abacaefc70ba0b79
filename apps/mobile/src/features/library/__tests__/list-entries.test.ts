import type { LibraryEntry } from '../library-entry';
import { listEntries } from '../list-entries';

function createEntry(name: string, updatedAtMs: number, bpm: number, durationSeconds: number) {
  const summary = { bpm, durationSeconds, preview: [] };
  return { status: 'ready', id: name, name, updatedAtMs, summary } as LibraryEntry;
}

const entries = [
  createEntry('Beat 10', 3, 170, 30),
  createEntry('Café Night', 2, 90, 10),
  createEntry('beat 2', 1, 120, 20),
];

test.each([
  ['lastEdited', ['Beat 10', 'Café Night', 'beat 2']],
  ['name', ['beat 2', 'Beat 10', 'Café Night']],
  ['duration', ['Beat 10', 'beat 2', 'Café Night']],
  ['tempo', ['Café Night', 'beat 2', 'Beat 10']],
] as const)('sorts by %s', (sortOrder, expectedNames) => {
  expect(listEntries(entries, '', sortOrder).map(({ name }) => name)).toEqual(expectedNames);
});

test('search ignores case, accents and word order', () => {
  expect(listEntries(entries, ' NIGHT cafe', 'name')).toEqual([entries[1]]);
});

test('search treats special characters as text', () => {
  expect(listEntries(entries, '.*(', 'name')).toEqual([]);
});
