/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export async function submitLogin(apiClient, credentials) {
  const { data } = await apiClient.post('/auth/login', credentials);
  return data;
}

/**
 * @param {Schemas['SecondFactorRequest']} secondFactor
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export async function submitSecondFactor(apiClient, secondFactor) {
  const { data } = await apiClient.post('/auth/mfa', secondFactor);
  return data;
}

/** @param {string} publicKey Base64 SPKI. */
export async function registerBiometricKey(apiClient, publicKey) {
  await apiClient.post('/auth/biometric-key', { publicKey });
}

/** @returns {Promise<Schemas['SessionResponse']>} */
export async function fetchSession(apiClient) {
  const { data } = await apiClient.get('/auth/session');
  return data;
}

export async function submitLogout(apiClient) {
  await apiClient.post('/auth/logout');
}

/** True if `error` from `submitSecondFactor` makes the challenge unusable, so sign-in must restart. */
export function isChallengeEnded(error) {
  return error.code === 'challenge_expired' || error.code === 'account_locked';
}
