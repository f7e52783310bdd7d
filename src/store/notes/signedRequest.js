import { NoteError } from '../../services/sync/errors';
import { refreshClockOffset } from '../auth/authThunks';
import { getApprovalSignature } from '../lock/lockThunks';

const SIGNATURE_ERROR_CODES = ['signature_expired', 'signature_invalid'];

function signAndSubmit(submit, forcePrompt) {
  return async dispatch => {
    const { status, signedAt, signature } = await dispatch(getApprovalSignature({ forcePrompt }));
    if (status === 'cancelled') {
      return null;
    }
    if (status !== 'success') {
      const code = status === 'failed' ? 'biometric_failed' : 'biometric_unavailable';
      throw new NoteError(code, `The biometric prompt ended with status "${status}"`);
    }
    return submit({ signedAt, signature });
  };
}

/**
 * Calls `submit` with a biometric signature, and once more with a new one if the server refuses
 * it. Resolves to the result of `submit`, or to null if the prompt was cancelled.
 */
export function submitSignedRequest(submit) {
  return async dispatch => {
    try {
      return await dispatch(signAndSubmit(submit, false));
    } catch (error) {
      if (!SIGNATURE_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      await dispatch(refreshClockOffset());
      return dispatch(signAndSubmit(submit, true));
    }
  };
}
