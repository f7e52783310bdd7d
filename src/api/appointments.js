/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{counsellorId: string, startsAt: string, endsAt: string}} params
 * @returns {Promise<Schemas['CalendarAppointment'][]>}
 */
export async function fetchAppointments(apiClient, params) {
  const { data } = await apiClient.get('/appointments', { params });
  return data;
}

/**
 * @param {Schemas['CreateAppointmentRequest']} request
 * @returns {Promise<Schemas['ChangedAppointments']>}
 */
export async function createAppointments(apiClient, request) {
  const { data } = await apiClient.post('/appointments', request);
  return data;
}

/**
 * @param {Schemas['UpdateAppointmentRequest']} request
 * @returns {Promise<Schemas['ChangedAppointments']>}
 */
export async function updateAppointments(apiClient, appointmentId, request) {
  const { data } = await apiClient.put(`/appointments/${appointmentId}`, request);
  return data;
}

/**
 * @param {Schemas['SeriesScope']} scope
 * @returns {Promise<Schemas['ChangedAppointments']>}
 */
export async function cancelAppointments(apiClient, appointmentId, scope) {
  const { data } = await apiClient.post(`/appointments/${appointmentId}/cancel`, { scope });
  return data;
}

/** @returns {Promise<Schemas['AttentionResponse']>} */
export async function fetchAttentionItems(apiClient) {
  const { data } = await apiClient.get('/attention');
  return data;
}
