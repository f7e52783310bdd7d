import ReactNativeBiometrics from 'react-native-biometrics';

const SENSOR_TYPES = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'biometrics' };

// The library rejects with the system's message and no stable code, so the message is matched.
// On iOS, -128 is errSecUserCanceled and -25308 is errSecInteractionNotAllowed. The LAError codes
// are userCancel (-2), userFallback (-3), systemCancel (-4), appCancel (-9), notInteractive (-1004).
const FAILURE_PATTERNS = [
  { status: 'keyInvalid', pattern: /item not found|permanently invalidated/i },
  { status: 'cancelled', pattern: /cancel|timed? ?out|: -(128|25308)$|Code=-(2|3|4|9|1004)\b/i },
  // Android prefixes errors that it raises before the prompt appears.
  { status: 'unavailable', pattern: /^Error generating signature/ },
];

// The passcode cannot sign on Android, so the key accepts biometrics only.
const biometricsOnly = new ReactNativeBiometrics({ allowDeviceCredentials: false });
const biometricsOrPasscode = new ReactNativeBiometrics({ allowDeviceCredentials: true });

function getFailureStatus(error) {
  return FAILURE_PATTERNS.find(({ pattern }) => pattern.test(error.message))?.status ?? 'failed';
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

async function signPayload({ payload, promptMessage }) {
  try {
    // A sensor that is locked out or turned off must not count as a failed attempt.
    if ((await getSensorType()) === null) {
      return { status: 'unavailable' };
    }
    const { keysExist } = await biometricsOnly.biometricKeysExist();
    if (!keysExist) {
      return { status: 'keyInvalid' };
    }
    const { success, signature } = await biometricsOnly.createSignature({ payload, promptMessage });
    return success ? { status: 'success', signature } : { status: 'cancelled' };
  } catch (error) {
    return { status: getFailureStatus(error) };
  }
}

async function promptPasscode({ promptMessage }) {
  try {
    const { success } = await biometricsOrPasscode.simplePrompt({ promptMessage });
    return { status: success ? 'success' : 'cancelled' };
  } catch (error) {
    return { status: getFailureStatus(error) === 'cancelled' ? 'cancelled' : 'failed' };
  }
}

export const biometrics = {
  getSensorType,
  createKeyPair,
  deleteKeyPair,
  signPayload,
  promptPasscode,
};
