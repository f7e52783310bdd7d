import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, randomBytes } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';

const KEY_SECRET_NAME = 'storageKey';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const ROW_KEY_PREFIX = 'encrypted/';
const FORMAT_PREFIX = 'v1:';

class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}

// The row's key is associated data, so a value moved to another row does not decrypt.
function createCipher(encryptionKey, nonce, key) {
  return gcm(encryptionKey, nonce, utf8.decode(FORMAT_PREFIX + key));
}

function encryptRow(encryptionKey, key, value) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipher(encryptionKey, nonce, key);
  const ciphertext = cipher.encrypt(utf8.decode(value));
  return FORMAT_PREFIX + base64.encode(concatBytes(nonce, ciphertext));
}

function decryptRow(encryptionKey, key, row) {
  if (!row.startsWith(FORMAT_PREFIX)) {
    throw new StorageError('row_unreadable', `Row "${key}" has an unknown format version`);
  }
  try {
    const bytes = base64.decode(row.slice(FORMAT_PREFIX.length));
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const cipher = createCipher(encryptionKey, nonce, key);
    return utf8.encode(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT)));
  } catch {
    throw new StorageError('row_unreadable', `Row "${key}" failed authentication`);
  }
}

/**
 * A string store with AES-256-GCM values and a key held in the keychain.
 * Row keys are stored in plaintext, so they must not contain client data.
 */
export function createEncryptedStorage({ storage, keychain }) {
  let keyPromise = null;

  async function getAllKeys() {
    const rowKeys = await storage.getAllKeys();
    return rowKeys
      .filter(rowKey => rowKey.startsWith(ROW_KEY_PREFIX))
      .map(rowKey => rowKey.slice(ROW_KEY_PREFIX.length));
  }

  async function loadOrCreateKey() {
    const secret = await keychain.getSecret(KEY_SECRET_NAME);
    if (secret !== null) {
      return base64.decode(secret);
    }
    // A new key would make existing rows unreadable even if the old key became available again.
    if ((await getAllKeys()).length > 0) {
      throw new StorageError(
        'key_missing',
        `Encrypted rows exist, but the keychain has no "${KEY_SECRET_NAME}"`,
      );
    }
    const encryptionKey = randomBytes(KEY_BYTE_COUNT);
    await keychain.setSecret(KEY_SECRET_NAME, base64.encode(encryptionKey));
    return encryptionKey;
  }

  function getKey() {
    keyPromise ??= loadOrCreateKey().catch(error => {
      keyPromise = null;
      throw error;
    });
    return keyPromise;
  }

  return {
    getAllKeys,

    /** Rejects unless both the keychain and storage are readable. A failed call can be repeated. */
    async open() {
      await getKey();
      await getAllKeys();
    },

    async getItem(key) {
      const encryptionKey = await getKey();
      const row = await storage.getItem(ROW_KEY_PREFIX + key);
      return row === null ? null : decryptRow(encryptionKey, key, row);
    },

    async setItem(key, value) {
      const row = encryptRow(await getKey(), key, value);
      await storage.setItem(ROW_KEY_PREFIX + key, row);
    },

    async removeItem(key) {
      // Awaited as in setItem, so that a removal cannot overtake an earlier write.
      await getKey();
      await storage.removeItem(ROW_KEY_PREFIX + key);
    },

    /** Deletes every encrypted row. The only recovery from `key_missing`. */
    async erase() {
      const keys = await getAllKeys();
      await storage.removeMany(keys.map(key => ROW_KEY_PREFIX + key));
    },
  };
}
