/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PracticeResponse']>} */
export async function fetchPractice(apiClient) {
  const { data } = await apiClient.get('/practice');
  return data;
}
