import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { HOUR_MS, MINUTE_MS } from '../../testing/factories';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { pressButton, pressTab } from '../../testing/userActions';
import { recordingActivityChanged } from '../recordingSlice';

const NOW = Date.parse('2027-01-12T08:00:00+11:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function queryExpiryNotice() {
  return screen.queryByText(/^Your sign-in has ended/);
}

function skipToTime(time) {
  jest.setSystemTime(time - MINUTE_MS);
  return actAndSettle(() => jest.advanceTimersByTime(MINUTE_MS));
}

describe('expiry', () => {
  test('the session ends after 12 hours, offline too', async () => {
    const { setOnline } = await renderApp();
    await setOnline(false);

    await skipToTime(NOW + 12 * HOUR_MS + MINUTE_MS);

    expect(queryExpiryNotice()).toBeOnTheScreen();
  });

  test('the session continues just before 12 hours', async () => {
    await renderApp();

    await skipToTime(NOW + 12 * HOUR_MS - MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a launch after 12 hours goes to Sign-in without a prompt', async () => {
    const { controls, restartApp } = await renderApp();
    jest.setSystemTime(NOW + 13 * HOUR_MS);

    await restartApp();

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(controls.getPromptCount()).toBe(1);
  });

  test('a 401 signs out', async () => {
    const { api } = await renderApp();
    api.data.sessions = [];

    await pressTab('Clients');

    expect(queryExpiryNotice()).toBeOnTheScreen();
  });

  test.each([
    ['the 12 hours', () => skipToTime(NOW + 13 * HOUR_MS)],
    [
      'a 401',
      api => {
        api.data.sessions = [];
        return pressTab('Clients');
      },
    ],
  ])('%s during a recording signs out only after it stops', async (cause, expireSession) => {
    const { api, store } = await renderApp();
    await actAndSettle(() => store.dispatch(recordingActivityChanged(true)));
    await expireSession(api);
    expect(queryExpiryNotice()).toBeNull();

    await actAndSettle(() => store.dispatch(recordingActivityChanged(false)));

    expect(queryExpiryNotice()).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the token and deletes it from the keychain', async () => {
    const { api, services } = await renderApp();

    await pressTab('Settings');
    await pressButton('Sign out');

    expect(api.data.sessions).toEqual([]);
    expect(await services.keychain.getSecret('session')).toBeNull();
  });

  test('does not wait for the server', async () => {
    const { api } = await renderApp();
    api.holdRoute('POST /auth/logout');

    await pressTab('Settings');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  test('a failed keychain read offers Retry and keeps the session', async () => {
    const fakes = createFakeServices();
    jest
      .spyOn(fakes.services.keychain, 'getSecret')
      .mockRejectedValueOnce(new Error('Keychain busy'));
    await renderApp({ fakes });

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  async function restartWithoutEncryptionKey() {
    const { services, restartApp } = await renderApp();
    await services.keychain.deleteSecret('storageKey');
    return restartApp();
  }

  test('a missing encryption key erases nothing by itself', async () => {
    const { services } = await restartWithoutEncryptionKey();

    expect(screen.getByText(/^The key that protects your notes/)).toBeOnTheScreen();
    expect(await services.storage.getAllKeys()).toContain('encrypted/cache/today');
  });

  test('a confirmed erase after a missing key leads to Sign-in', async () => {
    await restartWithoutEncryptionKey();

    await pressButton('Erase and sign in again');
    await pressButton('Erase');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
