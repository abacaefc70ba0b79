import { getSnapshot } from './draft-snapshot';

export function moveListItem<Item>(items: Item[], fromIndex: number, toIndex: number): void {
  items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
}

export function getIndexById(items: readonly { id: string }[], id: string): number {
  const index = items.findIndex((item) => item.id === id);
  if (index < 0) throw new Error(`No item has id="${id}"`);
  return index;
}

/** A deep, mutable copy of project data, also of a draft. */
export function cloneData<Data>(data: Data): Data {
  return JSON.parse(JSON.stringify(getSnapshot(data)));
}

/** Like cloneData, for a copy that the edit leaves unchanged: frozen data is shared instead. */
export function shareOrCloneData<Data>(data: Data): Data {
  const snapshot = getSnapshot(data);
  return Object.isFrozen(snapshot) ? snapshot : cloneData(snapshot);
}
