import { screen } from '@testing-library/react-native';

import { buildClient, buildUser } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { pressButton, pressTab, signIn } from '../../testing/userActions';
import { clientFileLoaded, selectClientFile, selectClients } from './cacheSlice';
import { refreshClientFile, refreshClientList } from './cacheThunks';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T09:41:00+11:00') }));
afterEach(() => jest.useRealTimers());

function waitForPersistence() {
  return actAndSettle(() => jest.advanceTimersByTime(1000));
}

async function renderPersistedApp(options) {
  const app = await renderApp(options);
  await waitForPersistence();
  return app;
}

async function listWrittenKeys({ services, store }, thunk) {
  const setItem = jest.spyOn(services.storage, 'setItem');
  await actAndSettle(() => store.dispatch(thunk));
  await waitForPersistence();
  return setItem.mock.calls.map(([key]) => key);
}

async function signOutFromSettings() {
  await pressTab('Settings');
  await pressButton('Sign out');
  await waitForPersistence();
}

function buildClients(count) {
  return Array.from({ length: count }, (_, index) => buildClient({ fullName: `Client ${index}` }));
}

test('storage holds no client name in plaintext', async () => {
  const { services } = await renderPersistedApp();

  const keys = await services.storage.getAllKeys();
  const values = await Promise.all(keys.map(key => services.storage.getItem(key)));

  expect(keys).toContain('encrypted/cache/today');
  expect([...keys, ...values].join()).not.toContain('Okafor');
});

test('refreshing one client file writes only its row', async () => {
  const app = await renderPersistedApp();
  const { id } = app.api.data.clients[0];

  expect(await listWrittenKeys(app, refreshClientFile(id))).toEqual([
    `encrypted/cache/clientFile:${id}`,
  ]);
});

test('renaming one client of 600 writes one page of the list', async () => {
  const app = await renderPersistedApp({ api: createFakeApi({ clients: buildClients(600) }) });
  app.api.data.clients[300].fullName = 'Client renamed';

  expect((await listWrittenKeys(app, refreshClientList())).sort()).toEqual([
    'encrypted/cache/clientList',
    'encrypted/cache/clientPage:1',
  ]);
});

test('the client list is whole and in order after an offline restart', async () => {
  const clients = buildClients(600);
  const { setOnline, restartApp } = await renderApp({ api: createFakeApi({ clients }) });
  await setOnline(false);

  const { store } = await restartApp();

  expect(selectClients(store.getState()).map(({ id }) => id)).toEqual(clients.map(({ id }) => id));
});

test('an unreadable row does not lose the other rows', async () => {
  const { services, setOnline, restartApp } = await renderPersistedApp();
  await setOnline(false);
  await services.storage.setItem('encrypted/cache/practice', 'damaged');

  await restartApp();

  expect(screen.getByText('Can record')).toBeOnTheScreen();
});

test('the oldest client file is evicted beyond 40', async () => {
  const { store } = await renderApp({ api: createFakeApi({ clients: [] }) });
  const clients = buildClients(41);

  await actAndSettle(() =>
    clients.forEach((client, updatedAt) =>
      store.dispatch(clientFileLoaded({ ...client, updatedAt })),
    ),
  );

  const evictedClients = clients.filter(({ id }) => !selectClientFile(store.getState(), id));
  expect(evictedClients).toEqual([clients[0]]);
});

test('sign-out deletes the cached rows', async () => {
  const { services } = await renderPersistedApp();

  await signOutFromSettings();

  const keys = await services.storage.getAllKeys();
  expect(keys.filter(key => key.startsWith('encrypted/cache/'))).toEqual([
    'encrypted/cache/_persist',
  ]);
});

test('a response that arrives after sign-out does not reach the next user', async () => {
  const users = [buildUser(), buildUser({ id: 'user-sarah', email: 'sarah@example.com' })];
  const api = createFakeApi({ users });
  const releaseClientFile = api.holdRoute('GET /clients/:id');
  api.holdRoute('POST /auth/logout');
  const { store } = await renderApp({ api });
  await signOutFromSettings();
  api.data.appointments = [];
  await signIn({ email: 'sarah@example.com' });

  await actAndSettle(releaseClientFile);

  expect(selectClientFile(store.getState(), api.data.clients[0].id)).toBeUndefined();
});
