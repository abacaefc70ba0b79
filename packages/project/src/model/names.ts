import { LIMITS } from './limits';

/** Returns name, or name with the lowest free number from 2 on: "Drop", "Drop 2", "Drop 3". */
export function createUniqueName(name: string, items: readonly { name: string }[]): string {
  const usedNames = new Set(items.map((item) => item.name));
  const stem = name.replace(/ \d+$/, '').slice(0, LIMITS.nameLength - ' 1000'.length);
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number++) candidate = `${stem} ${number}`;
  return candidate;
}

/** Patterns, instruments, tracks and note tables are shown counted from 1, with two digits. */
export function formatListNumber(index: number): string {
  return String(index + 1).padStart(2, '0');
}

/** True for a name that the app gave to a new track or instrument. */
export function isDefaultName(name: string): boolean {
  return /^(Track|Synth|Sampler|Instrument)( \d+)?$/.test(name);
}

/** "1 row", "2 rows". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
