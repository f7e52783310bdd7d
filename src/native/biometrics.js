import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

import { appState } from './appState';

const SENSOR_TYPES = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'biometrics' };
// Android can reject a prompt this long before it reports the background state.
export const BACKGROUND_TIMEOUT_MS = 500;

// The library rejects with the system's message and no stable code, so the message is matched.
// On iOS, -128 is errSecUserCanceled and -25308 is errSecInteractionNotAllowed. The LAError codes
// are userCancel (-2), userFallback (-3), systemCancel (-4), appCancel (-9), notInteractive (-1004).
const FAILURE_PATTERNS = [
  { status: 'keyInvalid', pattern: /item not found|permanently invalidated/i },
  { status: 'cancelled', pattern: /cancel|timed? ?out|: -(128|25308)$|Code=-(2|3|4|9|1004)\b/i },
  // The library's own errors on Android, which are never translated.
  { status: 'unavailable', pattern: /^Error (checking|creating|detecting|displaying|generating) / },
  { status: 'failed', pattern: /too many attempts/i },
];

// The passcode cannot sign on Android, so the key accepts biometrics only.
const biometricsOnly = new ReactNativeBiometrics({ allowDeviceCredentials: false });
const biometricsOrPasscode = new ReactNativeBiometrics({ allowDeviceCredentials: true });

// Android translates its messages. The system cancels a prompt when the app enters the background,
// which identifies a cancellation in any language.
async function getFailureStatus(error, enteredBackground) {
  const match = FAILURE_PATTERNS.find(({ pattern }) => pattern.test(error.message));
  if (match || Platform.OS === 'ios') {
    return match?.status ?? 'failed';
  }
  return new Promise(resolve => {
    const timer = setTimeout(resolve, BACKGROUND_TIMEOUT_MS, 'failed');
    enteredBackground.then(() => {
      clearTimeout(timer);
      resolve('cancelled');
    });
  });
}

/** Resolves to the result of `showPrompt`, or to `{status}` if it rejects. */
async function runPrompt(showPrompt) {
  let unsubscribe;
  const enteredBackground = new Promise(resolve => {
    unsubscribe = appState.subscribe(state => {
      if (state === 'background') {
        resolve();
      }
    });
  });
  try {
    return await showPrompt();
  } catch (error) {
    return { status: await getFailureStatus(error, enteredBackground) };
  } finally {
    unsubscribe();
  }
}

async function getSensorType() {
  const { available, biometryType } = await biometricsOnly.isSensorAvailable();
  return available ? SENSOR_TYPES[biometryType] : null;
}

async function createKeyPair() {
  const { publicKey } = await biometricsOnly.createKeys();
  return publicKey;
}

async function deleteKeyPair() {
  await biometricsOnly.deleteKeys();
}

function signPayload({ payload, promptMessage }) {
  return runPrompt(async () => {
    // A sensor that is reported as locked out or turned off must not count as a failed attempt.
    if ((await getSensorType()) === null) {
      return { status: 'unavailable' };
    }
    const { keysExist } = await biometricsOnly.biometricKeysExist();
    if (!keysExist) {
      return { status: 'keyInvalid' };
    }
    const { success, signature } = await biometricsOnly.createSignature({ payload, promptMessage });
    return success ? { status: 'success', signature } : { status: 'cancelled' };
  });
}

async function promptPasscode({ promptMessage }) {
  const { status } = await runPrompt(async () => {
    const { success } = await biometricsOrPasscode.simplePrompt({ promptMessage });
    return { status: success ? 'success' : 'cancelled' };
  });
  return { status: status === 'success' || status === 'failed' ? status : 'cancelled' };
}

export const biometrics = {
  getSensorType,
  createKeyPair,
  deleteKeyPair,
  signPayload,
  promptPasscode,
};
