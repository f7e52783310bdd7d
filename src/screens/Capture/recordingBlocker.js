import { hasValidConsent } from '../../utils/consents';

/**
 * Returns the first reason that recording cannot start, or null when it can.
 * `consents`, `availability` and `permission` are null while they are unknown.
 */
export function getRecordingBlocker({
  consents,
  hasConsentRequestFailed,
  consentTime,
  availability,
  permission,
}) {
  if (consents === null) {
    return hasConsentRequestFailed ? 'consentUnknown' : 'checking';
  }
  if (!hasValidConsent(consents, 'recording', consentTime)) {
    return 'noConsent';
  }
  if (availability === null || permission === null) {
    return 'checking';
  }
  if (availability !== 'ready') {
    return availability;
  }
  return permission === 'denied' ? 'permissionDenied' : null;
}
