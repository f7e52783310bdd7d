/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClientListItem'][]>} */
export async function fetchClients(apiClient) {
  const { data } = await apiClient.get('/clients');
  return data;
}

/**
 * The server audits each call as a view of the file.
 *
 * @returns {Promise<Schemas['ClientFile']>}
 */
export async function fetchClientFile(apiClient, clientId) {
  const { data } = await apiClient.get(`/clients/${clientId}`);
  return data;
}
