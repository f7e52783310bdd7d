const SECRET_NAME = 'session';

/**
 * Rejects when the keychain cannot be read, which is not the same as signed out.
 *
 * @returns {Promise<{user: object, session: object, failedUnlockCount: number} | null>}
 */
export async function readSavedSession(keychain) {
  const secret = await keychain.getSecret(SECRET_NAME);
  return secret === null ? null : JSON.parse(secret);
}

export function writeSavedSession(keychain, { auth, lock }) {
  return keychain.setSecret(
    SECRET_NAME,
    JSON.stringify({
      user: auth.user,
      session: auth.session,
      failedUnlockCount: lock.failedUnlockCount,
    }),
  );
}

export function deleteSavedSession(keychain) {
  return keychain.deleteSecret(SECRET_NAME);
}
