import { screen } from '@testing-library/react-native';

import { buildClient } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { pressTab, typeText } from '../../testing/userActions';

const CLIENTS = [buildClient(), buildClient({ fullName: 'Wendy Clarke', status: 'closed' })];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderClients(clients = CLIENTS) {
  const app = await renderApp({ api: createFakeApi({ clients }) });
  await pressTab('Clients');
  return app;
}

test('the header counts only active clients', async () => {
  await renderClients();

  expect(screen.getByText('1 active')).toBeOnTheScreen();
});

test('two clients of one name are told apart by date of birth', async () => {
  await renderClients([
    buildClient({ fullName: 'Sam Roy', dateOfBirth: '1980-03-04' }),
    buildClient({ fullName: 'Sam Roy', dateOfBirth: '1990-03-04' }),
  ]);

  expect(screen.getByRole('button', { name: /^Sam Roy, Born 4 Mar 1990/ })).toBeOnTheScreen();
});

test('a search narrows the list, offline too', async () => {
  const { setOnline } = await renderClients();
  await setOnline(false);

  await typeText('Search by name', 'wen');

  expect(screen.getByRole('button', { name: /^Wendy Clarke.*Closed$/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Maya Okafor/ })).toBeNull();
});

test('a search without a match says so', async () => {
  await renderClients();

  await typeText('Search by name', 'zzz');

  expect(screen.getByText('No matching clients')).toBeOnTheScreen();
});

test('a practice without clients points to the web app', async () => {
  await renderClients([]);

  expect(screen.getByText(/^Add or import clients in the Stillnote web app/)).toBeOnTheScreen();
});
