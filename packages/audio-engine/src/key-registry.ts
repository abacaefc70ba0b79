import type { ChannelRef } from '@polyrow/project';

export const NO_KEY = -1;
export const MASTER_KEY = 2;
export const BUS_COUNT = 3;

/** Gives each id the integer by which the native engine knows it. */
export interface KeyRegistry {
  getKey(id: string | null): number;
  getId(key: number): string | null;
  getChannelKey(channel: ChannelRef): number;
  getControlKey(trackId: string, paramPath: string): number;
}

export function createKeyRegistry(): KeyRegistry {
  const ids: string[] = [];
  const keysById = new Map<string, number>();

  function getKey(id: string | null): number {
    if (id === null) return NO_KEY;
    const existingKey = keysById.get(id);
    if (existingKey !== undefined) return existingKey;
    const key = BUS_COUNT + ids.length;
    ids.push(id);
    keysById.set(id, key);
    return key;
  }

  return {
    getKey,
    getId: (key) => ids[key - BUS_COUNT] ?? null,
    getChannelKey(channel) {
      if (channel.kind === 'track') return getKey(channel.trackId);
      return channel.kind === 'return' ? channel.returnIndex : MASTER_KEY;
    },
    // Any track can automate an effect on a bus, and a held knob wins over all of them.
    getControlKey: (trackId, paramPath) =>
      getKey(paramPath.startsWith('fx.') ? paramPath : `${trackId}/${paramPath}`),
  };
}
