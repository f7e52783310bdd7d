/**
 * Reports views of cached records. The server ignores an event id that it already has.
 *
 * @param {import('axios').AxiosInstance} apiClient
 * @param {import('./schema').components['schemas']['OfflineView'][]} events
 */
export async function submitViewEvents(apiClient, events) {
  await apiClient.post('/audit/views', { events });
}
