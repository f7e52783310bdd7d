import { screen } from '@testing-library/react-native';

import {
  DAY_MS,
  MINUTE_MS,
  buildClient,
  buildConsent,
  buildRiskScreen,
  buildSummary,
  getIsoTime,
} from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { openClientFile, pressButton, pressTab, signIn } from '../../testing/userActions';

const NOW = Date.parse('2027-01-12T09:41:00+11:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function renderWithClient(overrides) {
  return renderApp({ api: createFakeApi({ clients: [buildClient(overrides)] }) });
}

test('the header shows pronouns and age', async () => {
  await renderWithClient();

  await openClientFile();

  expect(screen.getByText('she/her · 47 years')).toBeOnTheScreen();
});

test('a revoked consent shows its date and its effect', async () => {
  const revokedConsent = buildConsent({ revoked: true, revokedAt: getIsoTime(-9 * DAY_MS) });
  await renderWithClient({ consents: [revokedConsent] });

  await openClientFile({ tab: 'Consents' });

  expect(screen.getByText('Revoked 3 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^Sessions can’t be recorded/)).toBeOnTheScreen();
});

test('ratings are plotted from oldest to newest', async () => {
  const summaries = ['high', 'none'].map((rating, index) =>
    buildSummary({
      riskScreen: buildRiskScreen({ rating }),
      sessionStartsAt: getIsoTime(-(index + 1) * DAY_MS),
    }),
  );
  await renderWithClient({ summaries });

  await openClientFile({ tab: 'Summaries' });

  const [older, newer] = screen.getAllByRole('img', { name: /Jan/ });
  expect(older).toHaveAccessibleName('10 Jan: none');
  expect(newer).toHaveAccessibleName('11 Jan: high');
});

test('opening a prefetched file online fetches it again, for the audit log', async () => {
  const { api } = await renderWithClient();

  await openClientFile();

  expect(api.getRequests('GET /clients/:id')).toHaveLength(2);
});

test('the file of a client booked today opens offline', async () => {
  const { setOnline } = await renderWithClient();
  await setOnline(false);

  await openClientFile();

  expect(screen.getByText('Ada Okafor (sister), 0491 570 006')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Last updated 9:41 am.')).toBeOnTheScreen();
});

test('an offline view is audited later with its real time', async () => {
  const { api, setOnline } = await renderWithClient();
  await setOnline(false);
  await openClientFile();
  await actAndSettle(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  await setOnline(true);

  expect(api.data.viewEvents).toMatchObject([
    { entity: 'client', entityId: api.data.clients[0].id, at: new Date(NOW).toISOString() },
  ]);
});

test('a file that was never cached says so offline, and audits no view', async () => {
  const { api, setOnline } = await renderApp({ api: createFakeApi({ appointments: [] }) });
  await setOnline(false);

  await openClientFile();
  expect(screen.getByText(/^This file isn’t saved on this phone yet/)).toBeOnTheScreen();
  await setOnline(true);

  expect(api.data.viewEvents).toEqual([]);
});

describe('a view whose fetch has no answer', () => {
  async function openFileWithoutAnswer() {
    const app = await renderWithClient();
    app.api.holdRoute('GET /clients/:id');
    await openClientFile();
    return app;
  }

  test('is audited after a kill', async () => {
    const { api, restartApp } = await openFileWithoutAnswer();

    await restartApp();

    expect(api.data.viewEvents).toMatchObject([{ entityId: api.data.clients[0].id }]);
  });

  test('is not reported while the server may still audit the fetch', async () => {
    const { api } = await openFileWithoutAnswer();

    expect(api.data.viewEvents).toEqual([]);
  });
});

test('a view whose fetch fails after sign-out is audited at the next sign-in', async () => {
  const { api } = await renderWithClient();
  const releaseRoute = api.holdRoute('GET /clients/:id');
  await openClientFile();
  await pressButton('Back');
  await pressTab('Settings');
  await pressButton('Sign out');
  await actAndSettle(releaseRoute);

  await signIn();

  expect(api.data.viewEvents).toMatchObject([{ entityId: api.data.clients[0].id }]);
});

test('losing and regaining the connection with a file open audits no further view', async () => {
  const { api, setOnline } = await renderApp({ api: createFakeApi({ appointments: [] }) });
  await openClientFile();

  await setOnline(false);
  await setOnline(true);

  expect(api.getRequests('GET /clients/:id')).toHaveLength(1);
  expect(api.data.viewEvents).toEqual([]);
});

test('a file that was never cached loads on reconnection', async () => {
  const { setOnline } = await renderApp({ api: createFakeApi({ appointments: [] }) });
  await setOnline(false);
  await openClientFile();

  await setOnline(true);

  expect(screen.getByText('Emergency contact')).toBeOnTheScreen();
});
