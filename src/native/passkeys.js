import { Passkey } from 'react-native-passkey';

async function getAssertion(passkeyOptions) {
  try {
    const assertion = await Passkey.get(passkeyOptions);
    // WebAuthn requires rawId and type, which the library declares as optional.
    return { rawId: assertion.id, type: 'public-key', ...assertion };
  } catch (failure) {
    // The library rejects with a plain object, not an Error.
    if (failure.error === 'UserCancelled') {
      return null;
    }
    throw new Error(`Passkey assertion failed with ${failure.error}: ${failure.message}`);
  }
}

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  getAssertion,
};
