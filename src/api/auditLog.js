import { TRANSFER_TIMEOUT_MS } from './clientAdmin';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['AuditLogFilter']} filter
 * @param {number | null} cursor The previous page's `nextCursor`.
 * @returns {Promise<Schemas['AuditLogPage']>}
 */
export async function fetchAuditLogPage(apiClient, filter, cursor) {
  const { data } = await apiClient.get('/audit-log', { params: { ...filter, cursor } });
  return data;
}

/**
 * @param {Schemas['AuditLogFilter']} filter
 * @returns {Promise<Blob>}
 */
export async function exportAuditLog(apiClient, filter) {
  const { data } = await apiClient.post('/audit-log/export', filter, {
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}
