const UNKNOWN_VALUE = Symbol('unknown value');

/**
 * Keeps the storage rows under `prefix` equal to `getRows()`, one operation at a
 * time. Values are compared by reference, so an unchanged row costs no write.
 *
 * The mirror deletes only rows that it wrote or was told to track. A failed read
 * therefore cannot cause the loss of a row.
 *
 * @param {object} options
 * @param {() => Map<string, unknown>} options.getRows Rows in the order that they must be written.
 */
export function createRowMirror({ encryptedStorage, prefix, getRows }) {
  const storedRows = new Map();
  let lastOperation = Promise.resolve();
  let queuedSave = null;

  function enqueueOperation(operation) {
    const promise = lastOperation.then(operation);
    lastOperation = promise.catch(() => {});
    return promise;
  }

  async function writeChanges() {
    const rows = getRows();
    for (const [key, value] of rows) {
      if (storedRows.get(key) !== value) {
        // A write that reports a failure may still have changed the row.
        storedRows.set(key, UNKNOWN_VALUE);
        await encryptedStorage.setItem(prefix + key, JSON.stringify(value));
        storedRows.set(key, value);
      }
    }
    const removedKeys = [...storedRows.keys()].filter(key => !rows.has(key));
    for (const key of removedKeys.sort()) {
      storedRows.set(key, UNKNOWN_VALUE);
      await encryptedStorage.removeItem(prefix + key);
      storedRows.delete(key);
    }
  }

  async function readRow(key) {
    try {
      return JSON.parse(await encryptedStorage.getItem(prefix + key));
    } catch (error) {
      if (error.code === 'row_unreadable') {
        return null;
      }
      throw error;
    }
  }

  async function readUntrackedRows() {
    const keys = (await encryptedStorage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length))
      .filter(key => !storedRows.has(key));
    const rows = new Map();
    for (const key of keys) {
      rows.set(key, await readRow(key));
    }
    return rows;
  }

  return {
    /**
     * Writes changed rows, then deletes removed rows in key order. Stops and rejects
     * at the first failure. Calls made during a save share the next save.
     */
    save() {
      queuedSave ??= enqueueOperation(() => {
        queuedSave = null;
        return writeChanges();
      });
      return queuedSave;
    },

    /**
     * Passes the untracked rows to `onLoad` before any later save runs. The value of
     * an unreadable row is null.
     */
    load(onLoad) {
      return enqueueOperation(async () => onLoad(await readUntrackedRows()));
    },

    /** Makes later saves update or delete the row. */
    trackRow(key, value = UNKNOWN_VALUE) {
      storedRows.set(key, value);
    },
  };
}
