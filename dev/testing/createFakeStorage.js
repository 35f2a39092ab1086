function createFakeDatabase(entries, checkWrite) {
  const getValue = key => entries.get(key) ?? null;

  async function setMany(values) {
    checkWrite();
    Object.entries(values).forEach(([key, value]) => entries.set(key, value));
  }

  async function removeMany(keys) {
    checkWrite();
    keys.forEach(key => entries.delete(key));
  }

  return {
    getItem: async key => getValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    getAllKeys: async () => [...entries.keys()],
    setItem: (key, value) => setMany({[key]: value}),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    clear: () => removeMany([...entries.keys()]),
  };
}

/** AsyncStorage databases in memory. A write is atomic, as it is on the phone. */
export function createFakeStorage() {
  const databases = new Map();
  let isWriteFailing = false;

  function checkWrite() {
    if (isWriteFailing) {
      throw new Error('Storage write failed: database or disk is full');
    }
  }

  return {
    databases,
    openDatabase(name) {
      if (!databases.has(name)) {
        databases.set(name, new Map());
      }
      return createFakeDatabase(databases.get(name), checkWrite);
    },
    setWriteFailing(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
