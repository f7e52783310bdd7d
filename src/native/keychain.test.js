import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';

import { createKeychain } from './keychain';

const { RNAsyncStorage: storageModule, RNKeychainManager: keychainModule } = NativeModules;

function launchApp() {
  return createKeychain(AsyncStorage);
}

test('a secret survives a restart', async () => {
  await launchApp().setSecret('session', 'token');

  expect(await launchApp().getSecret('session')).toBe('token');
});

test('a secret is bound to this device', async () => {
  await launchApp().setSecret('session', 'token');

  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
});

test('a deleted secret reads as null', async () => {
  const keychain = launchApp();
  await keychain.setSecret('session', 'token');

  await keychain.deleteSecret('session');

  expect(await keychain.getSecret('session')).toBeNull();
});

test('a failed read rejects and does not report a missing secret', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(new Error('Device is locked'));

  await expect(launchApp().getSecret('key')).rejects.toThrow('Device is locked');
});

test('a write that the keychain declines rejects', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(launchApp().setSecret('key', 'value')).rejects.toThrow('did not save');
});

test('a reinstall clears the secrets of the previous install', async () => {
  await launchApp().setSecret('session', 'token');
  storageModule.rows.clear();

  expect(await launchApp().getSecret('session')).toBeNull();
});

test('a key is kept while any row exists', async () => {
  await launchApp().setSecret('key', 'value');
  storageModule.rows.clear();
  storageModule.rows.set('notes/1', 'ciphertext');

  expect(await launchApp().getSecret('key')).toBe('value');
});

test('a key is kept when the storage cannot be listed', async () => {
  await launchApp().setSecret('key', 'value');
  storageModule.legacy_getAllKeys.mockRejectedValueOnce(new Error('Storage is unavailable'));
  const keychain = launchApp();

  await expect(keychain.getSecret('key')).rejects.toThrow('Storage is unavailable');
  expect(await keychain.getSecret('key')).toBe('value');
});
