/** An in-memory store with the methods of async-storage's default export. */
export function createMemoryStorage() {
  const rows = new Map();
  const readRow = key => rows.get(key) ?? null;
  return {
    getItem: async key => readRow(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readRow(key)])),
    getAllKeys: async () => [...rows.keys()],
    async setItem(key, value) {
      rows.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeItem(key) {
      rows.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => rows.delete(key));
    },
  };
}
