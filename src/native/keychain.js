import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'stillnote';
const SERVICE_PREFIX = 'au.com.stillnote.app.';
const INSTALL_MARKER_KEY = 'installed';

// iOS keeps keychain items when the app is deleted, but not its storage. Storage with no row at
// all therefore means a new install, and no encrypted row can depend on the deleted key.
async function clearSecretsAfterReinstall(storage) {
  const storageKeys = await storage.getAllKeys();
  if (storageKeys.length > 0) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  for (const service of services.filter(name => name.startsWith(SERVICE_PREFIX))) {
    await resetGenericPassword({ service });
  }
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function createKeychain(storage) {
  let installCheck = null;

  function runInstallCheck() {
    installCheck ??= clearSecretsAfterReinstall(storage).catch(error => {
      installCheck = null;
      throw error;
    });
    return installCheck;
  }

  // The check must read the storage before the app writes to it. After a failure, the next
  // keychain call repeats the check and reports its error.
  runInstallCheck().catch(() => {});

  return {
    async getSecret(name) {
      await runInstallCheck();
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + name });
      return credentials ? credentials.password : null;
    },

    async setSecret(name, value) {
      await runInstallCheck();
      const isSaved = await setGenericPassword(ACCOUNT_NAME, value, {
        service: SERVICE_PREFIX + name,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!isSaved) {
        throw new Error(`The keychain did not save the secret "${name}"`);
      }
    },

    async deleteSecret(name) {
      await runInstallCheck();
      await resetGenericPassword({ service: SERVICE_PREFIX + name });
    },
  };
}
