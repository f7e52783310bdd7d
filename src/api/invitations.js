/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OpenInvitationResponse']>} */
export async function openInvitation(apiClient, token) {
  const { data } = await apiClient.post('/invitations/open', { token });
  return data;
}

/**
 * Also starts a web session.
 *
 * @param {Schemas['AcceptInvitationRequest']} request
 */
export async function acceptInvitation(apiClient, request) {
  await apiClient.post('/invitations/accept', request);
}
