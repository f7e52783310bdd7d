/**
 * A redux-persist storage engine that keeps each top-level key of the state in
 * its own encrypted row, and encrypts only the rows whose value changed.
 * It exchanges objects, so `serialize` and `deserialize` must be false.
 */
export function createCacheStorage(encryptedStorage) {
  const storedValues = new Map();
  let lastWrite = Promise.resolve();

  async function listRowKeys(storageKey) {
    const rowKeys = await encryptedStorage.getAllKeys();
    return rowKeys.filter(rowKey => rowKey.startsWith(`${storageKey}/`));
  }

  async function writeRows(storageKey, state) {
    const rows = new Map(
      Object.entries(state).map(([stateKey, value]) => [`${storageKey}/${stateKey}`, value]),
    );
    // Removals come first, so that one user's rows never sit beside another's.
    for (const rowKey of await listRowKeys(storageKey)) {
      if (!rows.has(rowKey)) {
        storedValues.delete(rowKey);
        await encryptedStorage.removeItem(rowKey);
      }
    }
    for (const [rowKey, value] of rows) {
      if (storedValues.get(rowKey) !== value) {
        await encryptedStorage.setItem(rowKey, JSON.stringify(value));
        storedValues.set(rowKey, value);
      }
    }
  }

  function setItem(storageKey, state) {
    // redux-persist mutates and reuses the object that it passes.
    const snapshot = { ...state };
    const write = () => writeRows(storageKey, snapshot);
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  async function getItem(storageKey) {
    const state = {};
    // A row that cannot be read is left out, and fetched from the server again.
    await Promise.allSettled(
      (await listRowKeys(storageKey)).map(async rowKey => {
        const value = JSON.parse(await encryptedStorage.getItem(rowKey));
        state[rowKey.slice(storageKey.length + 1)] = value;
        storedValues.set(rowKey, value);
      }),
    );
    return state;
  }

  return { getItem, setItem, removeItem: storageKey => setItem(storageKey, {}) };
}
