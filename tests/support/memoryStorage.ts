/** A `KeyValueStorage` and a `SecureStorage` over one map, which tests can inspect. */
export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async (values: Record<string, string>) =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async (keys: string[]) => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
  };
}
