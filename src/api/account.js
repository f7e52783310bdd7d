/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ChangePasswordRequest']} request */
export async function changePassword(apiClient, request) {
  await apiClient.put('/account/password', request);
}

/** @returns {Promise<Schemas['SignedInDevice'][]>} */
export async function fetchDevices(apiClient) {
  const { data } = await apiClient.get('/account/sessions');
  return data;
}

export async function signOutDevice(apiClient, sessionId) {
  await apiClient.delete(`/account/sessions/${sessionId}`);
}

/** @returns {Promise<Schemas['PasskeyResponse'][]>} */
export async function fetchPasskeys(apiClient) {
  const { data } = await apiClient.get('/account/passkeys');
  return data;
}

/** @returns {Promise<object>} The WebAuthn creation options. */
export async function startPasskeyRegistration(apiClient, password) {
  const { data } = await apiClient.post('/account/passkeys/options', { password });
  return data;
}

/** @param {Schemas['RegisterPasskeyRequest']} request */
export async function registerPasskey(apiClient, request) {
  await apiClient.post('/account/passkeys', request);
}

export async function removePasskey(apiClient, passkeyId) {
  await apiClient.delete(`/account/passkeys/${passkeyId}`);
}
