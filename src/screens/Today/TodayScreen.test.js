import { fireEvent, screen } from '@testing-library/react-native';

import { startNote, stopNote } from '../../store/notes';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  buildAppointment,
  buildClient,
  buildConsent,
  buildNote,
  buildSummary,
  getIsoTime,
} from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp, settleApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';

const NOW = Date.parse('2027-01-12T09:41:00+11:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function renderToday(data) {
  return renderApp({ api: createFakeApi(data) });
}

function renderWithAppointmentAt(offsetMs) {
  const client = buildClient();
  const appointments = [buildAppointment({ client, startsAt: getIsoTime(offsetMs) })];
  return renderToday({ clients: [client], appointments });
}

function renderWithNote(overrides) {
  const client = buildClient({ fullName: 'Liam Walsh' });
  const appointment = buildAppointment({ client, startsAt: getIsoTime(-DAY_MS) });
  const notes = [buildNote({ appointment, ...overrides })];
  return renderToday({ clients: [client], appointments: [appointment], notes });
}

describe('next session', () => {
  test('shows its start and both consents', async () => {
    await renderWithAppointmentAt(19 * MINUTE_MS);

    expect(screen.getByText('Next session · in 19 min')).toBeOnTheScreen();
    expect(screen.getByText('Can record')).toBeOnTheScreen();
    expect(screen.getByText('Can draft')).toBeOnTheScreen();
  });

  test('shows an expired recording consent', async () => {
    const consents = [buildConsent({ expiresAt: getIsoTime(-DAY_MS) })];

    await renderToday({ clients: [buildClient({ consents })] });

    expect(screen.getByText('No recording consent')).toBeOnTheScreen();
  });

  test('shows a consent revoked since the prefetch after an unlock', async () => {
    const { api, restartApp } = await renderToday();
    api.data.clients[0].consents = [];
    await actAndSettle(() => jest.advanceTimersByTime(MINUTE_MS));

    await restartApp();

    expect(screen.getByText('No recording consent')).toBeOnTheScreen();
  });

  test('reveals the last plan and rating only on a tap', async () => {
    await renderToday({ clients: [buildClient({ summaries: [buildSummary()] })] });
    expect(screen.queryByText('Risk: low')).toBeNull();

    await pressButton('Last session, 5 Jan');

    expect(screen.getByText('Risk: low')).toBeOnTheScreen();
    expect(screen.getByText('Keep a sleep diary for a week.')).toBeOnTheScreen();
  });

  test('audits the view of the last plan', async () => {
    const summary = buildSummary();
    const { api } = await renderToday({ clients: [buildClient({ summaries: [summary] })] });

    await pressButton('Last session, 5 Jan');
    await actAndSettle(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(api.data.viewEvents).toMatchObject([{ entity: 'note', entityId: summary.id }]);
  });
});

describe('empty and finished days', () => {
  test('an empty calendar points to the web app', async () => {
    const { controls } = await renderToday({ clients: [] });

    await pressButton('Open the web app');

    expect(controls.getOpenedUrls()).toEqual(['https://api.example.com/app/']);
  });

  test('a free day does not call the calendar empty', async () => {
    await renderWithAppointmentAt(DAY_MS);

    expect(screen.getByText(/^Nothing is booked for today/)).toBeOnTheScreen();
  });

  test('a finished day counts the sessions without notes', async () => {
    await renderWithAppointmentAt(-2 * HOUR_MS);

    expect(screen.getByText(/^1 session has no notes/)).toBeOnTheScreen();
  });

  test('pulling to refresh shows a new appointment', async () => {
    const { api } = await renderToday({ appointments: [] });
    api.data.appointments.push(buildAppointment({ client: api.data.clients[0] }));

    fireEvent(screen.getByTestId('schedule'), 'refresh');
    await settleApp();

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('notes', () => {
  test('an earlier day’s note says what it needs next', async () => {
    await renderWithNote();

    expect(
      screen.getByRole('button', { name: 'Liam Walsh, Yesterday, 9:41 am, Needs rating' }),
    ).toBeOnTheScreen();
  });

  test('a note awaiting its summary opens offline', async () => {
    const { setOnline } = await renderWithNote();
    await setOnline(false);

    await pressButton(/^Liam Walsh/);

    expect(screen.getByText('Hopelessness')).toBeOnTheScreen();
  });

  test('an unfinished recording offers to resume or finish', async () => {
    await renderWithNote({ state: 'recording' });

    expect(screen.getByRole('button', { name: 'Resume or finish' })).toBeOnTheScreen();
  });

  test('a note made offline is marked as on this phone only', async () => {
    const { api, store, setOnline } = await renderToday();
    await setOnline(false);

    await actAndSettle(() => {
      const noteId = store.dispatch(startNote({ appointment: api.data.appointments[0] }));
      store.dispatch(stopNote(noteId));
    });

    expect(screen.getByRole('button', { name: /On this phone only/ })).toBeOnTheScreen();
  });
});

describe('cache', () => {
  test('the day shows after unlock while the server has not answered', async () => {
    const { api, restartApp } = await renderToday();
    api.holdRoute('GET /today');

    await restartApp();

    expect(screen.getByText('Can record')).toBeOnTheScreen();
  });

  test('offline, the day shows when it was last updated', async () => {
    const { setOnline, restartApp } = await renderToday();
    await setOnline(false);
    jest.setSystemTime(NOW + 20 * MINUTE_MS);

    await restartApp();

    expect(screen.getByText('You’re offline. Last updated 9:41 am.')).toBeOnTheScreen();
  });

  test('an earlier day’s schedule is not shown as today', async () => {
    jest.setSystemTime(Date.parse('2027-01-12T23:50:00+11:00'));
    const { setOnline } = await renderToday();
    await setOnline(false);

    await actAndSettle(() => jest.advanceTimersByTime(15 * MINUTE_MS));

    expect(screen.queryByText('Maya Okafor')).toBeNull();
    expect(screen.getByText(/^Today’s schedule isn’t saved/)).toBeOnTheScreen();
  });

  test('a failed refresh keeps the cached day and offers Retry', async () => {
    const { api, restartApp } = await renderToday();
    api.setOffline(true);

    await restartApp();

    expect(screen.getByText('Couldn’t refresh. Last updated 9:41 am.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test.each(['GET /today', 'GET /clients/:id'])(
    'a failed %s is retried without a tap',
    async route => {
      const api = createFakeApi();
      api.failNext(route, { status: 503, code: 'unavailable' });
      await renderApp({ api });

      await actAndSettle(() => jest.advanceTimersByTime(MINUTE_MS));

      expect(screen.getByText('Can record')).toBeOnTheScreen();
    },
  );

  test('a failed first load offers Retry', async () => {
    const api = createFakeApi();
    api.failNext('GET /today', { status: 500, code: 'internal_error' });
    await renderApp({ api });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  test('an unlock does not fetch, and so audit, a recently prefetched file again', async () => {
    const { api, restartApp } = await renderToday();

    await restartApp();

    expect(api.getRequests('GET /clients/:id')).toHaveLength(1);
  });
});

describe('sign-in expiry', () => {
  test('warns when the last session ends after the sign-in', async () => {
    await renderWithAppointmentAt(11.5 * HOUR_MS);

    expect(screen.getByText(/^Your sign-in ends at 9:41 pm/)).toBeOnTheScreen();
  });

  test('does not warn when the last session ends first', async () => {
    await renderWithAppointmentAt(11 * HOUR_MS);

    expect(screen.queryByText(/^Your sign-in ends/)).toBeNull();
  });
});
