import { browserSupportsWebAuthn, startAuthentication } from '@simplewebauthn/browser';

export const BROWSER_PASSKEYS = {
  isSupported: browserSupportsWebAuthn,
  async getAssertion(optionsJSON) {
    try {
      return await startAuthentication({ optionsJSON });
    } catch (error) {
      if (error.name === 'NotAllowedError') {
        return null;
      }
      throw error;
    }
  },
};
