import { AxiosError } from 'axios';

import { createApiClient } from './client';

const EXPIRED_BODY = { code: 'session_expired', message: 'Session has expired' };

function createClient(adapter, options) {
  return createApiClient({ baseUrl: 'https://api.example.com', adapter, ...options });
}

function createAdapter({ status, data = '', headers = {} }) {
  return async config => {
    const response = { status, data, headers, config };
    if (status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };
}

test('a request carries the token that was current at the call', async () => {
  let token = 'first';
  const apiClient = createClient(createAdapter({ status: 204 }), { getToken: () => token });

  const request = apiClient.get('/today');
  token = 'second';

  expect((await request).config.headers.Authorization).toBe('Bearer first');
});

test('a request has no Authorization header without getToken', async () => {
  const { config } = await createClient(createAdapter({ status: 204 })).get('/today');

  expect(config.headers.toJSON()).not.toHaveProperty('Authorization');
});

test('an error body becomes an ApiError', async () => {
  const data = { code: 'note_exists', message: 'Note exists', details: { noteId: 'note' } };

  const request = createClient(createAdapter({ status: 409, data })).post('/notes');

  await expect(request).rejects.toMatchObject({ name: 'ApiError', status: 409, ...data });
});

test.each([
  [AxiosError.ERR_NETWORK, 'offline'],
  [AxiosError.ECONNABORTED, 'timeout'],
])('%s becomes %s', async (axiosCode, expectedCode) => {
  const apiClient = createClient(config =>
    Promise.reject(new AxiosError('No response', axiosCode, config)),
  );

  await expect(apiClient.get('/today')).rejects.toMatchObject({ code: expectedCode });
});

test.each([
  ['a proxy’s error page', { status: 502, data: 'Bad Gateway' }],
  ['a captive portal’s page', { status: 200, headers: { 'content-type': 'text/html' } }],
])('%s is an unexpected response', async (description, response) => {
  const request = createClient(createAdapter(response)).get('/today');

  await expect(request).rejects.toMatchObject({ code: 'unexpected_response' });
});

test.each([
  ['session_expired', 1],
  ['invalid_code', 0],
])('a 401 with code %s calls onSessionExpired %i times', async (code, expectedCallCount) => {
  const onSessionExpired = jest.fn();
  const adapter = createAdapter({ status: 401, data: { code, message: code } });

  await expect(createClient(adapter, { onSessionExpired }).get('/today')).rejects.toThrow();

  expect(onSessionExpired).toHaveBeenCalledTimes(expectedCallCount);
});

test('a late 401 for an earlier token does not end the new session', async () => {
  let token = 'first';
  const onSessionExpired = jest.fn();
  const adapter = createAdapter({ status: 401, data: EXPIRED_BODY });
  const apiClient = createClient(adapter, { getToken: () => token, onSessionExpired });

  const request = apiClient.get('/today');
  token = 'second';
  await expect(request).rejects.toThrow();

  expect(onSessionExpired).not.toHaveBeenCalled();
});
