/** @typedef {import('./schema').components['schemas']} Schemas */

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const TRANSFER_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * @param {Schemas['ClientDetails']} details
 * @returns {Promise<Schemas['CreatedClient']>}
 */
export async function createClient(apiClient, details) {
  const { data } = await apiClient.post('/clients', details);
  return data;
}

/** @param {Schemas['ClientUpdate']} changes Omitted fields keep their values. */
export async function updateClient(apiClient, clientId, changes) {
  await apiClient.patch(`/clients/${clientId}`, changes);
}

/** @param {Schemas['ConsentGrant']} grant */
export async function grantConsent(apiClient, clientId, grant) {
  await apiClient.post(`/clients/${clientId}/consents`, grant);
}

/** @param {Schemas['ConsentKind']} kind */
export async function revokeConsent(apiClient, clientId, kind) {
  await apiClient.post(`/clients/${clientId}/consents/${kind}/revoke`);
}

/** @returns {Promise<Schemas['SummaryPage']>} */
export async function fetchSummaryPage(apiClient, clientId, offset) {
  const { data } = await apiClient.get(`/clients/${clientId}/summaries`, {
    params: { offset },
  });
  return data;
}

/** @param {{title: string, file: Blob}} document */
export async function uploadDocument(apiClient, clientId, { title, file }) {
  await apiClient.post(`/clients/${clientId}/documents`, file, {
    headers: {
      'Content-Type': 'application/octet-stream',
      'Document-Title': encodeURIComponent(title),
    },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
