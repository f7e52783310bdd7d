import { getServerTime, selectSession } from '../auth/authSlice';
import { signOut } from '../auth/authThunks';
import {
  approvalSigned,
  selectApprovalSignature,
  selectCanPrompt,
  selectRemainingUnlockCount,
  systemPromptEnded,
  systemPromptStarted,
  unlockFailed,
  unlocked,
} from './lockSlice';

// The server accepts 5 minutes; the rest is left for the request to arrive.
const SIGNATURE_REUSE_MS = 4.5 * 60 * 1000;

/** Runs `showPrompt`, which raises a system dialog, without that dialog locking the app. */
export function runSystemPrompt(showPrompt) {
  return async dispatch => {
    dispatch(systemPromptStarted());
    let result;
    try {
      result = await showPrompt();
      return result;
    } finally {
      const isAuthenticated = result?.status === 'success';
      dispatch(systemPromptEnded({ isAuthenticated, time: Date.now() }));
    }
  };
}

function runAuthenticationPrompt(showPrompt) {
  return async (dispatch, getState) =>
    selectCanPrompt(getState()) ? dispatch(runSystemPrompt(showPrompt)) : { status: 'cancelled' };
}

/** Resolves to `{status}`, with `signedAt` and `signature` on success. */
export function promptForSignature(promptMessage) {
  return async (dispatch, getState, { biometrics }) => {
    const signedAt = getServerTime(getState());
    const payload = `${selectSession(getState()).id}:${signedAt}`;
    const result = await dispatch(
      runAuthenticationPrompt(() => biometrics.signPayload({ payload, promptMessage })),
    );
    if (result.status === 'keyInvalid') {
      await dispatch(signOut('biometrics_changed'));
    }
    return result.status === 'success' ? { ...result, signedAt } : result;
  };
}

function applyUnlockResult(status, approvalSignature) {
  return async (dispatch, getState) => {
    if (!selectSession(getState())) {
      return;
    }
    if (status === 'success') {
      dispatch(unlocked(approvalSignature));
    } else if (status === 'failed') {
      dispatch(unlockFailed());
      if (selectRemainingUnlockCount(getState()) <= 0) {
        await dispatch(signOut('unlock_failed'));
      }
    }
  };
}

/** Resolves to the status of the prompt. */
export function unlockWithBiometrics() {
  return async dispatch => {
    const { status, ...approvalSignature } = await dispatch(promptForSignature('Unlock Stillnote'));
    await dispatch(applyUnlockResult(status, approvalSignature));
    return status;
  };
}

/** Resolves to the status of the prompt. The passcode produces no signature. */
export function unlockWithPasscode() {
  return async (dispatch, getState, { biometrics }) => {
    const { status } = await dispatch(
      runAuthenticationPrompt(() =>
        biometrics.promptPasscode({ promptMessage: 'Unlock Stillnote' }),
      ),
    );
    await dispatch(applyUnlockResult(status, null));
    return status;
  };
}

/** Reuses the last signature while it is fresh, and otherwise prompts for one. */
export function getApprovalSignature({ forcePrompt = false } = {}) {
  return async (dispatch, getState) => {
    const lastSignature = selectApprovalSignature(getState());
    const isFresh =
      lastSignature !== null &&
      getServerTime(getState()) - lastSignature.signedAt < SIGNATURE_REUSE_MS;
    if (isFresh && !forcePrompt) {
      return { status: 'success', ...lastSignature };
    }

    const result = await dispatch(promptForSignature('Confirm it’s you'));
    const { status, ...approvalSignature } = result;
    if (status === 'success') {
      dispatch(approvalSigned(approvalSignature));
    }
    return result;
  };
}
