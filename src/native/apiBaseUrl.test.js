import { getApiBaseUrl } from './apiBaseUrl';

test('a release build uses HTTPS', () => {
  const baseUrl = getApiBaseUrl({ apiHost: 'notes.example.com', isDebugBuild: false });

  expect(baseUrl).toBe('https://notes.example.com');
});

test.each([undefined, '', 'http://notes.example.com', 'notes.example.com/api'])(
  'a release build refuses the host %p',
  apiHost => {
    expect(() => getApiBaseUrl({ apiHost, isDebugBuild: false })).toThrow('STILLNOTE_API_HOST');
  },
);

test('a debug build defaults to the dev server on localhost', () => {
  expect(getApiBaseUrl({ apiHost: '', isDebugBuild: true })).toBe('http://localhost:8000');
});

test('a debug build uses the dev server on the configured host', () => {
  const baseUrl = getApiBaseUrl({ apiHost: 'laptop.local', isDebugBuild: true });

  expect(baseUrl).toBe('http://laptop.local:8000');
});
