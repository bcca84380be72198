const LARGEST_VALUE_BYTES = 2 * 1024 * 1024;

/** A key-value store with Android's limits: a total size, and 2 MB a value. */
export function createMemoryStorage() {
  const values = new Map<string, Buffer>();
  const storage = {
    values,
    capacityBytes: Infinity,
    usedBytes: 0,
    keys: async () => [...values.keys()].reverse(),
    get: async (key: string) => values.get(key)?.toString() ?? null,

    async set(key: string, text: string) {
      const value = Buffer.from(text);
      const used = storage.usedBytes + value.length - (values.get(key)?.length ?? 0);
      if (value.length > LARGEST_VALUE_BYTES) throw new Error('Row too big to fit');
      if (used > storage.capacityBytes) throw new Error('database or disk is full');
      values.set(key, value);
      storage.usedBytes = used;
    },

    async remove(keys: string[]) {
      for (const key of keys) {
        storage.usedBytes -= values.get(key)?.length ?? 0;
        values.delete(key);
      }
    },
  };
  return storage;
}
