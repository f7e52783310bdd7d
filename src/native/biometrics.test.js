import { AppState, NativeModules, Platform } from 'react-native';

import { BACKGROUND_TIMEOUT_MS, biometrics } from './biometrics';

const { ReactNativeBiometrics: nativeModule } = NativeModules;
const SIGN_REQUEST = { payload: 'session:1', promptMessage: 'Unlock' };

const SIGNATURE_FAILURES = Platform.select({
  ios: [
    ['Key not found: -128', 'cancelled'],
    ['Key not found: -25308', 'cancelled'],
    ['Signature error: Error Domain=com.apple.LocalAuthentication Code=-4 "Annulé"', 'cancelled'],
    ['Signature error: Error Domain=com.apple.LocalAuthentication Code=-1 "Failed"', 'failed'],
    ['Key not found: error item authentication failed', 'failed'],
    ['Key not found: error item not found', 'keyInvalid'],
  ],
  android: [
    ['Fingerprint operation canceled.', 'cancelled'],
    ['Too many attempts. Use screen lock instead.', 'failed'],
    ['Error generating signature: Key permanently invalidated', 'keyInvalid'],
    ['Error generating signature: FragmentActivity must not be null.', 'unavailable'],
    ['Error creating signature', 'unavailable'],
  ],
});

test('the sensor type is named', async () => {
  const expectedType = Platform.select({ ios: 'faceId', android: 'biometrics' });

  expect(await biometrics.getSensorType()).toBe(expectedType);
});

test('the key pair accepts biometrics only', async () => {
  await biometrics.createKeyPair();

  expect(nativeModule.createKeys).toHaveBeenCalledWith({ allowDeviceCredentials: false });
});

test('signing returns the signature of the payload', async () => {
  const result = await biometrics.signPayload(SIGN_REQUEST);

  expect(result).toEqual({ status: 'success', signature: 'signed:session:1' });
});

test('signing reports a dismissed prompt as cancelled', async () => {
  nativeModule.createSignature.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await biometrics.signPayload(SIGN_REQUEST)).toEqual({ status: 'cancelled' });
});

test.each(SIGNATURE_FAILURES)('signing maps "%s" to %s', async (message, status) => {
  nativeModule.createSignature.mockRejectedValue(new Error(message));

  expect(await biometrics.signPayload(SIGN_REQUEST)).toEqual({ status });
});

test('signing with an unavailable sensor is not a failed attempt', async () => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available: false });

  expect(await biometrics.signPayload(SIGN_REQUEST)).toEqual({ status: 'unavailable' });
});

test('signing without a key reports an invalid key', async () => {
  nativeModule.biometricKeysExist.mockResolvedValue({ keysExist: false });

  expect(await biometrics.signPayload(SIGN_REQUEST)).toEqual({ status: 'keyInvalid' });
});

test('the passcode prompt accepts device credentials', async () => {
  await biometrics.promptPasscode({ promptMessage: 'Unlock' });

  expect(nativeModule.simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true }),
  );
});

test.each([
  ['Error Domain=com.apple.LocalAuthentication Code=-4', 'cancelled'],
  ['Error displaying local biometric prompt: FragmentActivity must not be null.', 'cancelled'],
  ['Too many attempts. Try again later.', 'failed'],
])('the passcode prompt maps "%s" to %s', async (message, status) => {
  nativeModule.simplePrompt.mockRejectedValue(new Error(message));

  expect(await biometrics.promptPasscode({ promptMessage: 'Unlock' })).toEqual({ status });
});

describe('a translated error', () => {
  function emitAppState(state) {
    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    emitChange(state);
  }

  // iOS includes a code in the message of every cancellation.
  const expectedBackgroundStatus = Platform.select({ ios: 'failed', android: 'cancelled' });

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is a failed attempt if the app stays active', async () => {
    nativeModule.createSignature.mockRejectedValue(new Error('Trop de tentatives.'));

    const result = biometrics.signPayload(SIGN_REQUEST);
    await jest.advanceTimersByTimeAsync(BACKGROUND_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'failed' });
  });

  test(`is ${expectedBackgroundStatus} if the app enters the background just after it`, async () => {
    nativeModule.createSignature.mockRejectedValue(new Error('Opération annulée.'));

    const result = biometrics.signPayload(SIGN_REQUEST);
    await jest.advanceTimersByTimeAsync(BACKGROUND_TIMEOUT_MS - 1);
    emitAppState('background');

    expect(await result).toEqual({ status: expectedBackgroundStatus });
  });

  test(`is ${expectedBackgroundStatus} if it arrives after a return from the background`, async () => {
    nativeModule.simplePrompt.mockImplementation(async () => {
      emitAppState('background');
      emitAppState('active');
      throw new Error('Opération annulée.');
    });

    const result = await biometrics.promptPasscode({ promptMessage: 'Unlock' });

    expect(result).toEqual({ status: expectedBackgroundStatus });
  });
});
