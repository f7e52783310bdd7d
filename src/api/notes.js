/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./schema').components['schemas']} Schemas */

// Longer than the server's 60 s deadline, so that its own error arrives first.
const DRAFT_TIMEOUT_MS = 70000;

/**
 * @param {ApiClient} apiClient
 * @param {string} noteId
 * @returns {Promise<Schemas['Note']>}
 */
export async function fetchNote(apiClient, noteId) {
  const { data } = await apiClient.get(`/notes/${noteId}`);
  return data;
}

/**
 * Creates the note or appends lines to it.
 *
 * @param {ApiClient} apiClient
 * @param {Schemas['TranscriptRequest']} body
 * @returns {Promise<Schemas['WriteResult']>}
 */
export async function submitLines(apiClient, body) {
  const { data } = await apiClient.post('/notes', body);
  return data;
}

/**
 * @param {ApiClient} apiClient
 * @param {Schemas['RiskScreenRequest']} body
 * @returns {Promise<Schemas['WriteResult']>}
 */
export async function submitRiskScreen(apiClient, body) {
  const { data } = await apiClient.post('/risk', body);
  return data;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} noteId
 * @param {Schemas['SectionsRequest']} body
 * @returns {Promise<Schemas['WriteResult']>}
 */
export async function submitSections(apiClient, noteId, body) {
  const { data } = await apiClient.put(`/notes/${noteId}/sections`, body);
  return data;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} noteId
 * @param {Schemas['VersionedRequest']} body
 * @returns {Promise<Schemas['Note']>}
 */
export async function requestDraft(apiClient, noteId, body) {
  const { data } = await apiClient.post(`/notes/${noteId}/draft`, body, {
    timeout: DRAFT_TIMEOUT_MS,
  });
  return data;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} noteId
 * @param {Schemas['ApprovalRequest']} body
 * @returns {Promise<Schemas['Summary']>}
 */
export async function submitApproval(apiClient, noteId, body) {
  const { data } = await apiClient.post(`/notes/${noteId}/approve`, body);
  return data;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} noteId
 * @param {Schemas['AddendumRequest']} body
 * @returns {Promise<Schemas['Summary']>}
 */
export async function submitAddendum(apiClient, noteId, body) {
  const { data } = await apiClient.post(`/notes/${noteId}/addenda`, body);
  return data;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} noteId
 * @param {Schemas['DiscardRequest']} body
 * @returns {Promise<Schemas['WriteResult']>}
 */
export async function submitDiscard(apiClient, noteId, body) {
  const { data } = await apiClient.post(`/notes/${noteId}/discard`, body);
  return data;
}
