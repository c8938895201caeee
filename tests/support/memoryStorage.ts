import type { KeyValueStorage } from '../../src/types/sync';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, every write rejects, as on a full disk. Removals still succeed. */
  isFull: boolean;
}

/** Pass the `entries` of another storage to get a copy, as a relaunch after a kill would find it. */
export function createMemoryStorage(initialEntries?: Map<string, string>): MemoryStorage {
  const entries = new Map(initialEntries);
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    getItem: async key => entries.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: key => storage.multiRemove([key]),
    getAllKeys: async () => [...entries.keys()].sort(),
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null]),
    async multiSet(newEntries) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      newEntries.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
  return storage;
}
