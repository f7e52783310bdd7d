import { fetchSession, submitLogout } from '../../api/auth';
import { MAX_FAILED_UNLOCK_COUNT } from '../lock/lockSlice';
import {
  clockOffsetMeasured,
  getClockOffset,
  getServerTime,
  selectSession,
  sessionExpired,
  signedIn,
  signedOut,
} from './authSlice';
import { deleteSavedSession, readSavedSession } from './savedSession';

/**
 * Signs out at once, with or without a connection. Pending writes are kept.
 *
 * @param {string | null} reason Null when the user chose to sign out.
 */
export function signOut(reason = null) {
  return async (dispatch, getState, { apiClient, biometrics, keychain }) => {
    if (selectSession(getState())) {
      // Not awaited: a token that cannot be revoked now expires by itself.
      submitLogout(apiClient).catch(() => {});
    }
    dispatch(signedOut({ reason }));
    await Promise.allSettled([deleteSavedSession(keychain), biometrics.deleteKeyPair()]);
  };
}

/** Enforces the session's lifetime without asking the server. */
export function checkSessionExpiry() {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    if (session && getServerTime(getState()) >= Date.parse(session.expiresAt)) {
      dispatch(sessionExpired());
    }
  };
}

export function restoreSession() {
  return async (dispatch, getState, { keychain }) => {
    const savedSession = await readSavedSession(keychain);
    if (savedSession === null) {
      dispatch(signedOut({ reason: null }));
    } else if (savedSession.failedUnlockCount >= MAX_FAILED_UNLOCK_COUNT) {
      await dispatch(signOut('unlock_failed'));
    } else {
      dispatch(signedIn(savedSession));
      dispatch(checkSessionExpiry());
    }
  };
}

export function refreshClockOffset() {
  return async (dispatch, getState, { apiClient }) => {
    const { serverTime } = await fetchSession(apiClient);
    dispatch(clockOffsetMeasured(getClockOffset(serverTime)));
  };
}
