import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { expect } from '@playwright/test';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The same counsellor on a second phone, acting directly on the API. */
export async function signInOtherPhone(server, { email, password, code }) {
  let session = null;

  async function callApi(method, routePath, body) {
    const response = await fetch(server.url + routePath, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${session?.token}`,
        // Calls are seconds apart, when the server may be closing the idle connection.
        Connection: 'close',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${method} ${routePath}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : null;
  }

  const write = (method, routePath, body) =>
    callApi(method, routePath, { requestId: randomUUID(), ...body });

  function fetchToday() {
    const range = new URLSearchParams({
      startsAt: new Date(Date.now() - DAY_MS / 4).toISOString(),
      endsAt: new Date(Date.now() + DAY_MS / 2).toISOString(),
    });
    return callApi('GET', `/today?${range}`);
  }

  async function findAppointment(clientName) {
    const { appointments } = await fetchToday();
    return appointments.find(({ client }) => client.fullName.startsWith(clientName));
  }

  /** Returns the note of the client's appointment today, or null. */
  async function fetchNote(clientName) {
    const { noteId } = await findAppointment(clientName);
    return noteId && callApi('GET', `/notes/${noteId}`);
  }

  const device = { kind: 'phone', deviceId: 'other-phone', deviceName: 'Other phone' };
  const { challengeId } = await callApi('POST', '/auth/login', { email, password, ...device });
  session = await callApi('POST', '/auth/mfa', { challengeId, code });

  return {
    findAppointment,
    fetchNote,

    async createNote(clientName, text) {
      return write('POST', '/notes', {
        id: randomUUID(),
        appointmentId: (await findAppointment(clientName)).id,
        version: 0,
        startedAt: new Date().toISOString(),
        state: 'transcribed',
        firstLineIndex: 0,
        lines: [{ text, offsetMs: 0, inputType: 'typed' }],
      });
    },

    async editPlan(clientName, plan) {
      const { id, version, sections } = await fetchNote(clientName);
      await write('PUT', `/notes/${id}/sections`, { version, sections: { ...sections, plan } });
    },

    async discardNote(clientName) {
      const { id, appointment } = await fetchNote(clientName);
      await write('POST', `/notes/${id}/discard`, { appointmentId: appointment.id });
    },

    async approveNote(clientName) {
      const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
      await callApi('POST', '/auth/biometric-key', {
        publicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
      });
      const { id, version } = await fetchNote(clientName);
      const signedAt = Date.now();
      const payload = Buffer.from(`${session.sessionId}:${signedAt}`);
      const signature = sign('sha256', payload, privateKey).toString('base64');
      await write('POST', `/notes/${id}/approve`, { version, signedAt, signature });
    },
  };
}
