import { base64 } from '@scure/base';

const KEY_PREFIX = 'preview:keychain:';
const PRIVATE_KEY_NAME = 'biometricPrivateKey';

// The algorithm that react-native-biometrics uses, so the real server verifies the signatures.
const RSA_PARAMETERS = {
  name: 'RSASSA-PKCS1-v1_5',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
  hash: 'SHA-256',
};

export const BROWSER_SECRET_STORAGE = {
  getItem: name => localStorage.getItem(KEY_PREFIX + name),
  setItem: (name, value) => localStorage.setItem(KEY_PREFIX + name, value),
  removeItem: name => localStorage.removeItem(KEY_PREFIX + name),
};

export const BROWSER_SIGNER = {
  async createKeyPair() {
    const keyPair = await crypto.subtle.generateKey(RSA_PARAMETERS, true, ['sign']);
    const privateKey = await crypto.subtle.exportKey('jwk', keyPair.privateKey);
    BROWSER_SECRET_STORAGE.setItem(PRIVATE_KEY_NAME, JSON.stringify(privateKey));
    return base64.encode(new Uint8Array(await crypto.subtle.exportKey('spki', keyPair.publicKey)));
  },
  deleteKeyPair: async () => BROWSER_SECRET_STORAGE.removeItem(PRIVATE_KEY_NAME),
  async signText(payload) {
    const storedKey = JSON.parse(BROWSER_SECRET_STORAGE.getItem(PRIVATE_KEY_NAME));
    const key = await crypto.subtle.importKey('jwk', storedKey, RSA_PARAMETERS, false, ['sign']);
    const signature = await crypto.subtle.sign(
      RSA_PARAMETERS,
      key,
      new TextEncoder().encode(payload),
    );
    return base64.encode(new Uint8Array(signature));
  },
};
