import { TRANSFER_TIMEOUT_MS } from './clientAdmin';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The server detects each option that is omitted.
 * @typedef {object} ImportOptions
 * @property {number} [headerRowNumber] 0 for a file with no header row.
 * @property {Schemas['ImportPreview']['mapping']} [mapping]
 * @property {Schemas['DateOrder']} [dateOrder]
 */

async function postFile(apiClient, path, file, options) {
  const { data } = await apiClient.post(path, file, {
    params: { options: JSON.stringify(options) },
    headers: { 'Content-Type': 'text/csv' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

/**
 * @param {Blob} file
 * @param {ImportOptions} options
 * @returns {Promise<Schemas['ImportPreview']>}
 */
export function previewImport(apiClient, file, options) {
  return postFile(apiClient, '/client-imports/preview', file, options);
}

/**
 * @param {Blob} file
 * @param {ImportOptions} options
 * @returns {Promise<Schemas['ImportResult']>}
 */
export function importClients(apiClient, file, options) {
  return postFile(apiClient, '/client-imports', file, options);
}
