/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['IntakeFormListItem'][]>} */
export async function fetchIntakeForms(apiClient, clientId) {
  const { data } = await apiClient.get('/intake-forms', { params: { clientId } });
  return data;
}

/** @returns {Promise<Schemas['IntakeFormDetail']>} */
export async function fetchIntakeForm(apiClient, formId) {
  const { data } = await apiClient.get(`/intake-forms/${formId}`);
  return data;
}

/** @returns {Promise<Schemas['IntakeLink']>} */
export async function createIntakeLink(apiClient, clientId) {
  const { data } = await apiClient.post('/intake-forms', { clientId });
  return data;
}

export async function cancelIntakeLink(apiClient, formId) {
  await apiClient.post(`/intake-forms/${formId}/cancel`);
}

export async function acceptIntakeForm(apiClient, formId) {
  await apiClient.post(`/intake-forms/${formId}/accept`);
}

export async function dismissIntakeForm(apiClient, formId) {
  await apiClient.post(`/intake-forms/${formId}/dismiss`);
}

/**
 * Needs no session. `token` travels in the body to stay out of access logs.
 * @returns {Promise<Schemas['BlankIntakeForm']>}
 */
export async function openIntakeLink(apiClient, token) {
  const { data } = await apiClient.post('/intake/open', { token });
  return data;
}

/** @param {Schemas['IntakeAnswers']} answers */
export async function submitIntakeAnswers(apiClient, token, answers) {
  await apiClient.post('/intake/submit', { token, answers });
}
