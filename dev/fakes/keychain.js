/** @param secretStorage a store with `getItem`, `setItem` and `removeItem` */
export function createFakeKeychain(secretStorage) {
  return {
    getSecret: async name => secretStorage.getItem(name),
    setSecret: async (name, value) => secretStorage.setItem(name, value),
    deleteSecret: async name => secretStorage.removeItem(name),
  };
}
