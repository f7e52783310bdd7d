import { isConnectionError } from '../../api/client';

const MESSAGES = {
  summary_empty: 'Write at least one section before you approve.',
  addendum_empty: 'Write the addendum first.',
  addendum_too_long: 'This is too long for one addendum. Shorten it, and add the rest as another.',
  note_changed: 'The summary changed just then. Read it again, then approve.',
  signature_expired:
    'We couldn’t confirm it’s you. Check the phone’s date and time, then try again.',
  signature_invalid: 'We couldn’t confirm it’s you. Sign out and in again; your writing is kept.',
  biometric_key_required:
    'We couldn’t confirm it’s you. Sign out and in again; your writing is kept.',
  biometric_failed: 'Your face or fingerprint wasn’t recognised. Try again.',
  biometric_unavailable:
    'This needs your face or fingerprint. Lock and unlock the phone, then try again.',
};

/** Explains why an approval or an addendum was not accepted. */
export function getSignedWriteMessage(error) {
  if (isConnectionError(error)) {
    return 'This needs a connection. Your writing is saved, so try again when you’re online.';
  }
  return MESSAGES[error.code] ?? 'That didn’t go through. Your writing is saved; try again.';
}
