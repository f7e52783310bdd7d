import { TRANSFER_TIMEOUT_MS } from './clientAdmin';

/**
 * @param {import('./schema').components['schemas']['ExportRequest']} request
 * @returns {Promise<Blob>}
 */
export async function exportClientRecord(apiClient, clientId, request) {
  const { data } = await apiClient.post(`/clients/${clientId}/exports`, request, {
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}
