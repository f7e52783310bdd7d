/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{startsAt: string, endsAt: string}} dayRange The device's day, as ISO times.
 * @returns {Promise<Schemas['Today']>}
 */
export async function fetchToday(apiClient, dayRange) {
  const { data } = await apiClient.get('/today', { params: dayRange });
  return data;
}
