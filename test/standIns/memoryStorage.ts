// A KeyValueStorage over a Map, with faults that a test can switch on.

export function createMemoryStorage(initialEntries = {}) {
  const storage = {
    entries: new Map(Object.entries(initialEntries)),
    /** Every write fails with this error while it is set. */
    writeError: null,
    /** A read that includes one of these keys fails. */
    failingKeys: new Set(),
    /** Called after each key that is written or removed. */
    onWrite: () => undefined,

    getAllKeys: async () => [...storage.entries.keys()],
    async multiGet(keys) {
      if (keys.some((key) => storage.failingKeys.has(key))) throw new Error('disk I/O error');
      return keys.map((key) => [key, storage.entries.get(key) ?? null]);
    },
    async multiSet(entries) {
      if (storage.writeError) throw storage.writeError;
      for (const [key, value] of entries) {
        storage.entries.set(key, value);
        storage.onWrite(key);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.entries.delete(key);
        storage.onWrite(key);
      }
    },
  };
  return storage;
}
