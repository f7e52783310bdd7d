import { screen } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildNote } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';
import { getHeading, pressNoteRow } from './testing/sessionActions';

const NOTE_ROUTE = 'GET /notes/:id';
const SERVER_ERROR = { status: 500, code: 'internal_error' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Today lists the note, but its prefetch failed. */
async function renderAppWithUnloadedNote() {
  const client = buildClient();
  const appointment = buildAppointment({ client, status: 'done' });
  const notes = [buildNote({ appointment })];
  const api = createFakeApi({ clients: [client], appointments: [appointment], notes });
  api.failNext(NOTE_ROUTE, SERVER_ERROR);
  return renderApp({ api });
}

test('shows a skeleton while the note loads', async () => {
  const { api } = await renderAppWithUnloadedNote();
  api.holdRoute(NOTE_ROUTE);

  await pressNoteRow();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads a note that failed to load', async () => {
  const { api } = await renderAppWithUnloadedNote();
  api.failNext(NOTE_ROUTE, SERVER_ERROR);
  await pressNoteRow();

  await pressButton('Retry');

  expect(getHeading('Your rating')).toBeOnTheScreen();
});

test('offline says that the note needs a connection', async () => {
  const { setOnline } = await renderAppWithUnloadedNote();
  await setOnline(false);

  await pressNoteRow();

  expect(getHeading('This note needs a connection')).toBeOnTheScreen();
});

test('says when the note was discarded on another phone', async () => {
  const { api } = await renderAppWithUnloadedNote();
  api.data.notes[0].state = 'discarded';

  await pressNoteRow();

  expect(getHeading('This note was discarded')).toBeOnTheScreen();
});
