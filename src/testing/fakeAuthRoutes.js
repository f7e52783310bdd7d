import { v4 as createUuid } from 'uuid';

import { HOUR_MS } from './factories';
import { createHttpError } from './httpError';

export const FAKE_PASSWORD = 'fake-api-password';
export const FAKE_CODE = '246810';

function getServerTime(data, offsetMs = 0) {
  return new Date(Date.now() + data.clockOffsetMs + offsetMs).toISOString();
}

/** Adds a signed-in session to `data`, and returns it as `POST /auth/mfa` does. */
export function createFakeSession(data, user) {
  const session = {
    token: createUuid(),
    sessionId: createUuid(),
    expiresAt: getServerTime(data, 12 * HOUR_MS),
    user,
  };
  data.sessions.push(session);
  return { ...session, serverTime: getServerTime(data) };
}

export const PUBLIC_ROUTES = {
  'POST /auth/login': ({ data, body }) => {
    const user = data.users.find(({ email }) => email === body.email);
    if (!user || body.password !== FAKE_PASSWORD) {
      throw createHttpError(401, 'invalid_credentials');
    }
    return { challengeId: user.id, passkeyOptions: data.passkeyOptions };
  },
  'POST /auth/mfa': ({ data, body }) => {
    if (!body.passkeyAssertion && body.code !== FAKE_CODE) {
      throw createHttpError(401, 'invalid_code');
    }
    const user = data.users.find(({ id }) => id === body.challengeId);
    return createFakeSession(data, user);
  },
};

export const AUTH_ROUTES = {
  'POST /auth/biometric-key': ({ session, body }) => {
    session.publicKey = body.publicKey;
  },
  'GET /auth/session': ({ data, session: { sessionId, expiresAt, user } }) => ({
    sessionId,
    expiresAt,
    user,
    serverTime: getServerTime(data),
  }),
  'POST /auth/logout': ({ data, session }) => {
    data.sessions = data.sessions.filter(other => other !== session);
  },
};
