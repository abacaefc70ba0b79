import type { Patch } from 'immer';

type Path = Patch['path'];
type JsonRecord = Record<string, unknown>;

function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function diffRecords(previous: JsonRecord, next: JsonRecord, path: Path, patches: Patch[]): void {
  for (const key in previous) {
    if (!(key in next)) patches.push({ op: 'remove', path: [...path, key] });
  }
  for (const key in next) {
    if (previous[key] === next[key]) continue;
    if (key in previous) diffValues(previous[key], next[key], [...path, key], patches);
    else patches.push({ op: 'add', path: [...path, key], value: next[key] });
  }
}

/** Keeps the items that both lists start and end with, so that an insertion shifts nothing. */
function spliceList(previous: unknown[], next: unknown[], path: Path, patches: Patch[]): void {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start++;
  while (
    start < previousEnd &&
    start < nextEnd &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  if (start === 0 && nextEnd === next.length) {
    patches.push({ op: 'replace', path, value: next });
    return;
  }
  for (let index = previousEnd - 1; index >= start; index--) {
    patches.push({ op: 'remove', path: [...path, index] });
  }
  for (let index = start; index < nextEnd; index++) {
    patches.push({ op: 'add', path: [...path, index], value: next[index] });
  }
}

function diffLists(previous: unknown[], next: unknown[], path: Path, patches: Patch[]): void {
  if (previous.length !== next.length) return spliceList(previous, next, path, patches);
  for (let index = 0; index < next.length; index++) {
    if (previous[index] !== next[index])
      diffValues(previous[index], next[index], [...path, index], patches);
  }
}

function diffValues(previous: unknown, next: unknown, path: Path, patches: Patch[]): void {
  if (Array.isArray(previous) && Array.isArray(next)) diffLists(previous, next, path, patches);
  else if (isRecord(previous) && isRecord(next)) diffRecords(previous, next, path, patches);
  else patches.push({ op: 'replace', path, value: next });
}

/**
 * The Immer patches that turn previous into next, which are JSON data at path; none when they are
 * equal. Shared objects are skipped. Immer's own patches would repeat every pattern after a deleted one.
 */
export function createPatches(previous: unknown, next: unknown, path: Path = []): Patch[] {
  const patches: Patch[] = [];
  diffValues(previous, next, path, patches);
  return patches;
}
