export function createFakeKeyValueStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
  };
}
