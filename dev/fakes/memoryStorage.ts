import type { KeyValueStorage } from '@/storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  /** The live contents, for inspecting or corrupting them. */
  readonly entries: Map<string, string>;
}

export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
