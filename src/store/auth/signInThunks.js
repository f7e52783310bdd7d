import {
  isChallengeEnded,
  registerBiometricKey,
  submitLogin,
  submitSecondFactor,
} from '../../api/auth';
import { unlocked } from '../lock/lockSlice';
import { promptForSignature, runSystemPrompt } from '../lock/lockThunks';
import {
  getClockOffset,
  passwordAccepted,
  secondFactorAccepted,
  selectChallenge,
  selectEnrollingUser,
  selectSession,
  signedIn,
  signedOut,
} from './authSlice';

export function verifyPassword({ email, password }) {
  return async (dispatch, getState, { apiClient, device }) => {
    const challenge = await submitLogin(apiClient, {
      email,
      password,
      kind: 'phone',
      deviceId: await device.getDeviceId(),
      deviceName: await device.getDeviceName(),
    });
    dispatch(passwordAccepted({ email, challenge }));
  };
}

function verifySecondFactor(proof) {
  return async (dispatch, getState, { apiClient }) => {
    const { challengeId } = selectChallenge(getState());
    try {
      const { user, sessionId, token, expiresAt, serverTime } = await submitSecondFactor(
        apiClient,
        { challengeId, ...proof },
      );
      const clockOffsetMs = getClockOffset(serverTime);
      const session = { id: sessionId, token, expiresAt, clockOffsetMs };
      dispatch(secondFactorAccepted({ user, session }));
    } catch (error) {
      if (!isChallengeEnded(error)) {
        throw error;
      }
      dispatch(signedOut({ reason: error.code }));
    }
  };
}

export function verifyCode(code) {
  return verifySecondFactor({ code });
}

export function verifyPasskey() {
  return async (dispatch, getState, { passkeys }) => {
    const { passkeyOptions } = selectChallenge(getState());
    const passkeyAssertion = await dispatch(
      runSystemPrompt(() => passkeys.getAssertion(passkeyOptions)),
    );
    if (passkeyAssertion) {
      await dispatch(verifySecondFactor({ passkeyAssertion }));
    }
  };
}

/**
 * Registers the biometric key and completes sign-in after one prompt.
 *
 * @param {string} publicKey The same on every retry: a session accepts one key.
 * @returns The status of the biometric prompt.
 */
export function enrolBiometricKey(publicKey) {
  return async (dispatch, getState, { apiClient }) => {
    await registerBiometricKey(apiClient, publicKey);
    const { status, ...approvalSignature } = await dispatch(
      promptForSignature('Finish signing in to Stillnote'),
    );
    const user = selectEnrollingUser(getState());
    if (status === 'success' && user) {
      dispatch(signedIn({ user, session: selectSession(getState()) }));
      dispatch(unlocked(approvalSignature));
    }
    return status;
  };
}
