import { DeviceEventEmitter } from 'react-native';

import { createNetwork } from './network';

async function subscribeToNetwork() {
  const changes = [];
  createNetwork('https://notes.example.com').subscribe(isConnected => changes.push(isConnected));
  await jest.advanceTimersByTimeAsync(0);
  return changes;
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 204 }));
});

test('reachability is checked against the API and no other host', async () => {
  await subscribeToNetwork();

  const urls = new Set(global.fetch.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://notes.example.com/health']);
});

test('a subscriber first receives the current state, once', async () => {
  expect(await subscribeToNetwork()).toEqual([true]);
});

test('losing the network is reported', async () => {
  const changes = await subscribeToNetwork();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });

  expect(changes).toEqual([true, false]);
});

test('a captive portal counts as offline until the API answers', async () => {
  global.fetch.mockResolvedValue({ status: 200 });
  const changes = await subscribeToNetwork();

  global.fetch.mockResolvedValue({ status: 204 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(changes).toEqual([true, false, true]);
});
