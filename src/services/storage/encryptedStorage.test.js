import { createFakeKeychain } from '../../../dev/fakes/keychain';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createEncryptedStorage } from './encryptedStorage';

function createDevice() {
  return { storage: createMemoryStorage(), keychain: createFakeKeychain(createMemoryStorage()) };
}

async function createDeviceWithRow() {
  const device = createDevice();
  await createEncryptedStorage(device).setItem('row', 'Nguyễn said 🙂');
  return device;
}

test('a value is readable after a restart', async () => {
  const device = await createDeviceWithRow();

  expect(await createEncryptedStorage(device).getItem('row')).toBe('Nguyễn said 🙂');
});

test('a row holds a format version and no plaintext', async () => {
  const { storage } = await createDeviceWithRow();

  const [version, payload] = (await storage.getItem('encrypted/row')).split(':');

  expect(version).toBe('v1');
  expect(atob(payload)).not.toContain('said');
});

test('the same value encrypts differently each time', async () => {
  const device = await createDeviceWithRow();
  const firstRow = await device.storage.getItem('encrypted/row');

  await createEncryptedStorage(device).setItem('row', 'Nguyễn said 🙂');

  expect(await device.storage.getItem('encrypted/row')).not.toBe(firstRow);
});

test('a missing row reads as null', async () => {
  expect(await createEncryptedStorage(createDevice()).getItem('row')).toBeNull();
});

test('a value moved to another row is unreadable', async () => {
  const device = await createDeviceWithRow();
  await device.storage.setItem('encrypted/other', await device.storage.getItem('encrypted/row'));

  await expect(createEncryptedStorage(device).getItem('other')).rejects.toMatchObject({
    code: 'row_unreadable',
  });
});

test('a row with an unknown format version is unreadable', async () => {
  const device = await createDeviceWithRow();
  const row = await device.storage.getItem('encrypted/row');
  await device.storage.setItem('encrypted/row', row.replace('v1:', 'v2:'));

  await expect(createEncryptedStorage(device).getItem('row')).rejects.toThrow('format version');
});

test('concurrent first writes share one key', async () => {
  const device = createDevice();
  const encryptedStorage = createEncryptedStorage(device);

  await Promise.all([encryptedStorage.setItem('a', '1'), encryptedStorage.setItem('b', '2')]);

  const restarted = createEncryptedStorage(device);
  expect([await restarted.getItem('a'), await restarted.getItem('b')]).toEqual(['1', '2']);
});

test('a failed keychain read is retried and keeps the key', async () => {
  const device = await createDeviceWithRow();
  jest.spyOn(device.keychain, 'getSecret').mockRejectedValueOnce(new Error('Keychain is locked'));
  const encryptedStorage = createEncryptedStorage(device);

  await expect(encryptedStorage.open()).rejects.toThrow('Keychain is locked');

  expect(await encryptedStorage.getItem('row')).toBe('Nguyễn said 🙂');
});

test('open rejects while storage is unreadable', async () => {
  const device = await createDeviceWithRow();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('Database is locked'));

  await expect(createEncryptedStorage(device).open()).rejects.toThrow('Database is locked');
});

test('no key is created while encrypted rows exist', async () => {
  const device = await createDeviceWithRow();
  await device.keychain.deleteSecret('storageKey');

  await expect(createEncryptedStorage(device).open()).rejects.toMatchObject({
    code: 'key_missing',
  });
  expect(await device.keychain.getSecret('storageKey')).toBeNull();
});

test('no key is created when the rows cannot be listed', async () => {
  const device = createDevice();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('Database is locked'));

  await expect(createEncryptedStorage(device).open()).rejects.toThrow('Database is locked');

  expect(await device.keychain.getSecret('storageKey')).toBeNull();
});

test('erase recovers from a missing key and keeps unencrypted rows', async () => {
  const device = await createDeviceWithRow();
  await device.storage.setItem('preferences', 'dark');
  await device.keychain.deleteSecret('storageKey');
  const encryptedStorage = createEncryptedStorage(device);

  await encryptedStorage.erase();
  await encryptedStorage.open();

  expect(await device.storage.getAllKeys()).toEqual(['preferences']);
});
