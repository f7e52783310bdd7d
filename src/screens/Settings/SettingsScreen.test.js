import { screen } from '@testing-library/react-native';

import { startNote } from '../../store/notes';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { pressButton, pressByRole, pressTab } from '../../testing/userActions';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T09:41:00+11:00') }));
afterEach(() => jest.useRealTimers());

async function renderWithPendingWrite() {
  const { api, store, setOnline } = await renderApp();
  await setOnline(false);
  await actAndSettle(() => store.dispatch(startNote({ appointment: api.data.appointments[0] })));
  await pressTab('Settings');
}

async function renderWithSpeech(availability) {
  const app = await renderApp();
  app.controls.setSpeechAvailability(availability);
  await pressTab('Settings');
  return app;
}

test('shows the account and the last sync', async () => {
  await renderApp();

  await pressTab('Settings');

  expect(screen.getByText('Riverbend Counselling')).toBeOnTheScreen();
  expect(screen.getByText('Today, 9:41 am')).toBeOnTheScreen();
});

test('counts pending writes', async () => {
  await renderWithPendingWrite();

  expect(screen.getByText('1 change waiting to send')).toBeOnTheScreen();
});

test('sign-out with pending writes can be cancelled at the warning', async () => {
  await renderWithPendingWrite();

  await pressButton('Sign out');
  await pressButton('Stay signed in');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('sign-out with pending writes proceeds once confirmed', async () => {
  await renderWithPendingWrite();

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('the appearance survives a restart', async () => {
  const { restartApp } = await renderApp();
  await pressTab('Settings');
  await pressByRole('radio', 'Dark');

  await restartApp();
  await pressTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('downloading the speech model makes speech ready', async () => {
  await renderWithSpeech('modelRequired');

  await pressButton('Download speech model');

  expect(await screen.findByText('Ready', {}, { timeout: 60000, interval: 500 })).toBeOnTheScreen();
});

test('a failed download says so and can be repeated', async () => {
  const { services } = await renderWithSpeech('modelRequired');
  services.recognizer.downloadModel = jest.fn().mockRejectedValue(new Error('No connection'));

  await pressButton('Download speech model');

  expect(screen.getByText(/^The download didn’t finish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download speech model' })).toBeEnabled();
});

describe('a download that the recognizer never completes', () => {
  async function startEndlessDownload() {
    const app = await renderWithSpeech('modelRequired');
    app.services.recognizer.downloadModel = () => new Promise(() => {});
    await pressButton('Download speech model');
    return app;
  }

  test('ends when the model is found to be ready', async () => {
    const { controls } = await startEndlessDownload();

    controls.setSpeechAvailability('ready');
    await actAndSettle(() => jest.advanceTimersByTime(2000));

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test('can be repeated after 30 seconds without progress', async () => {
    await startEndlessDownload();

    await actAndSettle(() => jest.advanceTimersByTime(30000));

    expect(screen.getByRole('button', { name: 'Download speech model' })).toBeEnabled();
  });
});

test('a phone without on-device speech is told to type notes', async () => {
  await renderWithSpeech('unsupportedSystem');

  expect(screen.getByText(/You can type your notes\.$/)).toBeOnTheScreen();
});
