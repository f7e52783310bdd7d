import { createDecipheriv } from 'node:crypto';

const KEYCHAIN_PREFIX = 'preview:keychain:';
const ENCRYPTED_PREFIX = 'encrypted/';
const FORMAT_PREFIX = 'v1:';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Reads the format in docs/offline.md with Node's cipher, independently of the app's code. */
function decryptRow(encryptionKey, rowKey, row) {
  const bytes = Buffer.from(row.slice(FORMAT_PREFIX.length), 'base64');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    encryptionKey,
    bytes.subarray(0, NONCE_BYTE_COUNT),
  );
  decipher.setAAD(Buffer.from(FORMAT_PREFIX + rowKey.slice(ENCRYPTED_PREFIX.length)));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

/** Returns the app's rows, decrypted, and the names in every other store that a page can write. */
export async function readBrowserStorage(page) {
  const { rows, ...binaryStores } = await page.evaluate(async () => ({
    rows: { ...localStorage, ...sessionStorage },
    databaseNames: (await indexedDB.databases()).map(database => database.name),
    cacheNames: await caches.keys(),
    fileNames: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  }));
  const encryptionKey = Buffer.from(rows[`${KEYCHAIN_PREFIX}storageKey`], 'base64');
  const values = Object.entries(rows)
    .filter(([key]) => !key.startsWith(KEYCHAIN_PREFIX))
    .map(([key, row]) =>
      key.startsWith(ENCRYPTED_PREFIX) ? decryptRow(encryptionKey, key, row) : row,
    );
  return { values, ...binaryStores };
}
