/** What the app uses of AsyncStorage. */
export function memoryStorage() {
  const kept = new Map();
  return {
    getItem: async key => kept.get(key) ?? null,
    async setItem(key, value) {
      kept.set(key, value);
    },
    async removeItem(key) {
      kept.delete(key);
    },
    removeMany: async keys => keys.forEach(key => kept.delete(key)),
    getAllKeys: async () => [...kept.keys()],
  };
}
