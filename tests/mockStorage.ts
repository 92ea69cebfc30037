/** Android reads back at most this much of one value, and a larger write rolls back. */
const CAP = 2 * 1024 * 1024;

/** Storage in a map, as a phone's behaves. */
export function mockStorage(items = new Map()) {
  const rejects = { reads: false, writes: false };
  const check = kind => {
    if (rejects[kind]) {
      throw new Error(`Storage rejects ${kind}`);
    }
  };
  return {
    items,
    rejects,
    async getAllKeys() {
      check('reads');
      return [...items.keys()].sort(() => -1);
    },
    async getMany(keys) {
      check('reads');
      return Object.fromEntries(keys.map(key => [key, items.get(key) ?? null]));
    },
    async setMany(entries) {
      check('writes');
      if (Object.values(entries).some(text => text.length > CAP)) {
        throw new Error('Row too big');
      }
      Object.entries(entries).forEach(([key, text]) => items.set(key, text));
    },
    async removeMany(keys) {
      check('writes');
      keys.forEach(key => items.delete(key));
    },
  };
}

/** A fixture's keys as the texts that are stored. */
export const textsOf = fixture =>
  Object.fromEntries(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
