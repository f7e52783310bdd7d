import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import {
  pressButton,
  signIn,
  submitBothFactors,
  submitPassword,
  typeText,
} from '../../testing/userActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSignedOut(options) {
  return renderApp({ isSignedIn: false, ...options });
}

function queryToday() {
  return screen.queryByRole('heading', { name: 'Today' });
}

describe('password', () => {
  test('an invalid email is refused without a request', async () => {
    const { api } = await renderSignedOut();

    await submitPassword({ email: 'hannah' });

    expect(screen.getByText(/^Enter an email like/)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test('wrong credentials show an error and keep the email', async () => {
    await renderSignedOut();

    await submitPassword({ password: 'wrong' });

    expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('hannah@example.com');
  });

  test('a locked account shows when to try again', async () => {
    const { api } = await renderSignedOut();
    const details = { lockedUntil: '2027-01-12T09:56:00+11:00' };
    api.failNext('POST /auth/login', { status: 423, code: 'account_locked', details });

    await submitPassword();

    expect(screen.getByText(/locked after 5 failed attempts.*9:56 am/)).toBeOnTheScreen();
  });

  test('an unreachable server says that sign-in needs a connection', async () => {
    const { api } = await renderSignedOut();
    api.setOffline(true);

    await submitPassword();

    expect(screen.getByText('Sign-in needs a connection')).toBeOnTheScreen();
  });

  test('a valid password leads to the second factor, not to Today', async () => {
    await renderSignedOut();

    await submitPassword();

    expect(screen.getByText('Enter your 6-digit code')).toBeOnTheScreen();
    expect(queryToday()).toBeNull();
  });
});

describe('second factor', () => {
  test('a wrong code shows an error and empties the field', async () => {
    await renderSignedOut();
    await submitPassword();

    await typeText('6-digit code', '000000');

    expect(screen.getByText(/^That code didn’t work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('a code pasted with a space is accepted', async () => {
    await renderSignedOut();
    await submitPassword();

    await typeText('6-digit code', '246 810');

    expect(screen.getByText('One last step')).toBeOnTheScreen();
  });

  test('an expired challenge returns to the password', async () => {
    const { api } = await renderSignedOut();
    api.failNext('POST /auth/mfa', { status: 401, code: 'challenge_expired' });

    await submitBothFactors();

    expect(screen.getByText('That took too long. Enter your password again.')).toBeOnTheScreen();
  });

  test('a visit to the authenticator app keeps the step', async () => {
    const { controls } = await renderSignedOut();
    await submitPassword();

    await actAndSettle(controls.goToBackground);
    await actAndSettle(controls.goToForeground);

    expect(screen.getByText('Enter your 6-digit code')).toBeOnTheScreen();
  });
});

describe('passkey', () => {
  async function renderPasskeyStep({ assertion, passkeyOptions = { challenge: 'abc' } }) {
    const passkeys = { isSupported: () => true, getAssertion: async () => assertion };
    const app = await renderSignedOut({
      api: createFakeApi({ passkeyOptions }),
      services: { passkeys },
    });
    await submitPassword();
    return app;
  }

  test('the assertion is sent in place of a code', async () => {
    const { api } = await renderPasskeyStep({ assertion: { id: 'credential' } });

    await pressButton('Use a passkey instead');

    expect(api.getRequests('POST /auth/mfa')[0].body.passkeyAssertion).toEqual({
      id: 'credential',
    });
    expect(screen.getByText('One last step')).toBeOnTheScreen();
  });

  test('a cancelled prompt sends nothing', async () => {
    const { api } = await renderPasskeyStep({ assertion: null });

    await pressButton('Use a passkey instead');

    expect(api.getRequests('POST /auth/mfa')).toEqual([]);
  });

  test('an account without a passkey is not offered one', async () => {
    await renderPasskeyStep({ passkeyOptions: null });

    expect(screen.queryByRole('button', { name: 'Use a passkey instead' })).toBeNull();
  });
});

describe('biometric enrolment', () => {
  test('registers the public key and reaches Today after one prompt', async () => {
    const { api, controls } = await renderSignedOut();

    await signIn();

    expect(api.data.sessions[0].publicKey).toBe('public-key');
    expect(controls.getPromptCount()).toBe(1);
    expect(queryToday()).toBeOnTheScreen();
  });

  test('a retry after a failed prompt does not create a second key', async () => {
    const fakes = createFakeServices();
    const createKeyPair = jest.spyOn(fakes.services.biometrics, 'createKeyPair');
    fakes.controls.setBiometricResult('failed');
    await renderSignedOut({ fakes });
    await signIn();

    fakes.controls.setBiometricResult('success');
    await pressButton('Turn on Face ID');

    expect(createKeyPair).toHaveBeenCalledTimes(1);
    expect(queryToday()).toBeOnTheScreen();
  });

  test('a phone without biometrics is offered its settings', async () => {
    const { controls } = await renderSignedOut();
    controls.setSensorType(null);
    await submitBothFactors();

    await pressButton('Open Settings');

    expect(controls.getOpenedUrls()).toEqual(['app-settings:']);
  });

  test('biometrics set up in the meantime are found on return', async () => {
    const { controls } = await renderSignedOut();
    controls.setSensorType(null);
    await submitBothFactors();

    await actAndSettle(controls.goToBackground);
    controls.setSensorType('touchId');
    await actAndSettle(controls.goToForeground);

    expect(screen.getByRole('button', { name: 'Turn on Touch ID' })).toBeOnTheScreen();
  });

  test('a restart before enrolment returns to Sign-in', async () => {
    const { restartApp } = await renderSignedOut();
    await submitBothFactors();

    await restartApp();

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
