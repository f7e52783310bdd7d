/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Counsellor'][]>} */
export async function fetchCounsellors(apiClient) {
  const { data } = await apiClient.get('/counsellors');
  return data;
}

/** @returns {Promise<Schemas['TeamMember'][]>} */
export async function fetchTeam(apiClient) {
  const { data } = await apiClient.get('/team');
  return data;
}

/**
 * @param {Schemas['InviteMemberRequest']} member
 * @returns {Promise<Schemas['InvitationLink']>}
 */
export async function inviteMember(apiClient, member) {
  const { data } = await apiClient.post('/team', member);
  return data;
}

/** @returns {Promise<Schemas['InvitationLink']>} */
export async function reinviteMember(apiClient, userId) {
  const { data } = await apiClient.post(`/team/${userId}/reinvite`);
  return data;
}

export async function deactivateMember(apiClient, userId) {
  await apiClient.post(`/team/${userId}/deactivate`);
}

export async function unlockMember(apiClient, userId) {
  await apiClient.post(`/team/${userId}/unlock`);
}

export async function setMemberAdmin(apiClient, userId, isPracticeAdmin) {
  await apiClient.put(`/team/${userId}/admin`, { isPracticeAdmin });
}

/**
 * @param {Schemas['DialableCrisisLine'][]} crisisLines
 * @returns {Promise<Schemas['PracticeResponse']>}
 */
export async function replaceCrisisLines(apiClient, crisisLines) {
  const { data } = await apiClient.put('/practice/crisis-lines', { crisisLines });
  return data;
}
