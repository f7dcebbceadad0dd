/** Small JSON values by key, on AsyncStorage. */
export function createKeyValue({ asyncStorage }) {
  return {
    read: async key => JSON.parse(await asyncStorage.getItem(key)),
    write: (key, value) => asyncStorage.setItem(key, JSON.stringify(value)),
    remove: key => asyncStorage.removeItem(key),
  };
}
