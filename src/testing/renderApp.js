import { act, render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { createFakeServices } from '../../dev/fakes';
import { App } from '../App';
import { writeSavedSession } from '../store/auth/savedSession';
import { createFakeApi } from './fakeApi';
import { createFakeSession } from './fakeAuthRoutes';

const SETTLE_ROUND_COUNT = 4;

/** Runs the promises and effects that are ready. The fakes answer without timers. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => new Promise(jest.requireActual('timers').setImmediate));
  }
}

/** Runs `change`, such as a call to a fake's control, and then everything that it sets off. */
export async function actAndSettle(change) {
  await act(async () => {
    change();
  });
  await settleApp();
}

async function saveSignedInSession(api, keychain) {
  const { sessionId, token, expiresAt, user } = createFakeSession(api.data, api.data.users[0]);
  const session = { id: sessionId, token, expiresAt, clockOffsetMs: 0 };
  await writeSavedSession(keychain, { auth: { user, session }, lock: { failedUnlockCount: 0 } });
}

/**
 * Renders the real app on fake services and a fake API. By default it opens
 * signed in, passes the biometric prompt and shows Today.
 *
 * @param {object} [options]
 * @param {object} [options.fakes] From `createFakeServices`, to arrange them before launch.
 * @param {object} [options.services] Replaces individual services.
 */
export async function renderApp({
  api = createFakeApi(),
  fakes = createFakeServices(),
  services: serviceOverrides,
  isSignedIn = true,
} = {}) {
  const { controls } = fakes;
  const services = { ...fakes.services, apiAdapter: api.adapter, ...serviceOverrides };
  if (isSignedIn) {
    await saveSignedInSession(api, fakes.services.keychain);
  }

  render(<App services={services} />);
  await settleApp();

  return {
    api,
    services,
    controls,
    store: screen.UNSAFE_getByType(StoreProvider).props.store,
    setOnline: isOnline =>
      actAndSettle(() => {
        api.setOffline(!isOnline);
        controls.setConnected(isOnline);
      }),
    /** Backgrounds the app, ends it, and opens it again on the same storage and keychain. */
    async restartApp() {
      await actAndSettle(controls.goToBackground);
      screen.unmount();
      controls.goToForeground();
      return renderApp({ api, fakes, services: serviceOverrides, isSignedIn: false });
    },
  };
}
