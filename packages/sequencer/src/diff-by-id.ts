export interface ListDiff<Item> {
  /** New and changed items, each with its previous version. */
  changes: { item: Item; previous: Item | undefined }[];
  removedIds: string[];
}

/** Compares by reference. Items that kept their index, as most do, need no lookup. */
export function diffById<Item extends { id: string }>(
  previousItems: readonly Item[],
  items: readonly Item[],
): ListDiff<Item> {
  if (previousItems === items) return { changes: [], removedIds: [] };
  const displacedById = new Map<string, Item>();
  const candidates: Item[] = [];
  const count = Math.max(previousItems.length, items.length);
  for (let index = 0; index < count; index++) {
    const previous = previousItems[index];
    const item = items[index];
    if (previous === item) continue;
    if (previous !== undefined) displacedById.set(previous.id, previous);
    if (item !== undefined) candidates.push(item);
  }
  const changes = candidates
    .map((item) => ({ item, previous: displacedById.get(item.id) }))
    .filter(({ item, previous }) => item !== previous);
  for (const item of candidates) displacedById.delete(item.id);
  return { changes, removedIds: [...displacedById.keys()] };
}
