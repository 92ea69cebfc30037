import { KeyValueStorage } from './keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** Set these to make calls reject. */
  readonly rejects: { reads: boolean; writes: boolean };
}

/** Storage in a map, for tests. */
export function createMemoryStorage(
  items = new Map<string, string>(),
): MemoryStorage {
  const rejects = { reads: false, writes: false };
  const check = (kind: keyof typeof rejects): void => {
    if (rejects[kind]) {
      throw new Error(`Storage rejects ${kind}`);
    }
  };
  return {
    items,
    rejects,
    async getItem(key) {
      check('reads');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      check('writes');
      items.set(key, value);
    },
    async removeItem(key) {
      check('writes');
      items.delete(key);
    },
  };
}
